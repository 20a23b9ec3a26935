import { Injectable } from '@nestjs/common';
import type { OpportunityStatus } from '@rung/shared/opportunities';
import { type SQL, sql } from 'drizzle-orm';
import { withMilestones } from '../opportunities/insights.queries';
import { Database } from '../platform/database/database';
import { Settings } from '../platform/settings';
import type { JobIdentity } from './same-job';
import type { TrackerField } from './tracker-columns';
import { appLinks } from '@rung/shared/links';

export type ExportRow = Record<Exclude<TrackerField, 'pay' | 'status'>, string | number | boolean | null> & {
  status: OpportunityStatus;
};

const dayOf = (instant: SQL, timeZone: string): SQL =>
  sql`to_char(${instant} at time zone ${timeZone}, 'YYYY-MM-DD')`;

@Injectable()
export class TrackerFileQueries {
  /** A job's own link, or the address of its vacancy here. */
  private readonly link: SQL;

  constructor(
    private readonly db: Database,
    settings: Settings,
  ) {
    this.link = sql`coalesce(o.url, ${settings.publicUrl + appLinks.job('')} || o.vacancy_id)`;
  }

  tracked(userId: string, timeZone: string): Promise<JobIdentity[]> {
    return this.db.rows(sql`
      select title, organization, status, location, null as notes, ${this.link} as url, ${dayOf(sql`applied_at`, timeZone)} as "appliedOn"
      from opportunities o where user_id = ${userId}`);
  }

  everything(userId: string, timeZone: string): Promise<ExportRow[]> {
    return this.db.rows(sql`
      select o.title, o.organization, o.location, o.currency, o.starred, o.archived, o.notes, o.description,
        o.interviewed, o.offered, o.heard_back as "heardBack", o.field_name as "fieldName",
        o.salary_min as "salaryMin", o.salary_max as "salaryMax", o.salary_period as "salaryPeriod",
        case when a.stepped_back_at is not null and o.status <> 'hired' then 'withdrawn' else o.status end as status,
        case when o.status <> 'saved' then ${dayOf(sql`o.applied_at`, timeZone)} end as "appliedAt",
        ${dayOf(sql`o.created_at`, timeZone)} as "savedAt", ${this.link} as url,
        case when o.vacancy_id is null then o.source else 'Rung' end as source, array_to_string(o.tags, ', ') as tags
      from (${withMilestones(userId)}) o left join applications a on a.id = o.application_id
      order by o.id`);
  }
}
