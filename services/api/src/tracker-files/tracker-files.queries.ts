import { Injectable } from '@nestjs/common';
import { appLinks } from '@rung/shared/links';
import type {
  ContactInput,
  InterviewInput,
  OfferInput,
  OfferStatus,
  OpportunityStatus,
  TaskInput,
} from '@rung/shared/opportunities';
import { type SQL, sql } from 'drizzle-orm';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import { withMilestones } from '../opportunities/insights.queries';
import { termsOf } from '../opportunities/offer-terms';
import {
  interviews,
  offers,
  opportunityContacts,
  opportunityTasks,
} from '../opportunities/opportunities.tables';
import { reminderFor } from '../opportunities/reminder-times';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { inBatches } from '../platform/in-batches';
import { Settings } from '../platform/settings';
import type { Stored } from './record-cells';
import type { JobIdentity } from './same-job';
import type { TrackerField } from './tracker-columns';

/** What hangs on a job. An import makes each a private record, whoever made it first. */
export interface JobRecords {
  tasks: TaskInput[];
  contacts: ContactInput[];
  interviews: InterviewInput[];
  offer: (OfferInput & { status: OfferStatus }) | null;
}

interface Unwritten {
  status: OpportunityStatus;
  tasks: Stored<TaskInput>[];
  contacts: Stored<ContactInput>[];
  interviews: Stored<InterviewInput>[];
  offerDeadline: string | null;
}
export type ExportRow = Unwritten &
  Record<Exclude<TrackerField, 'pay' | keyof Unwritten>, string | number | boolean | null>;

// PostgreSQL takes 65,535 parameters in a statement.
const ROWS_PER_INSERT = 2000;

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
        case when o.vacancy_id is null then o.source else 'Rung' end as source, array_to_string(o.tags, ', ') as tags,
        array(select json_build_object('title', title, 'done', done, 'dueAt', due_at)
          from opportunity_tasks where opportunity_id = o.id order by created_at, id) as tasks,
        array(select json_build_object('name', name, 'role', role, 'email', email, 'phone', phone)
          from opportunity_contacts where opportunity_id = o.id order by created_at, id) as contacts,
        array(select json_build_object('startsAt', starts_at, 'minutes', minutes, 'place', place, 'note', note)
          from interviews where opportunity_id = o.id and status = 'scheduled' order by starts_at, id) as interviews,
        f.amount as "offerAmount", f.currency as "offerCurrency", f.period as "offerPeriod", initcap(f.status) as "offerStatus",
        f.start_date as "offerStartDate", to_json(f.deadline) as "offerDeadline", f.note as "offerNote"
      from (${withMilestones(userId)}) o left join applications a on a.id = o.application_id
        left join lateral (select * from offers where opportunity_id = o.id order by id desc limit 1) f on true
      order by o.id`);
  }

  async addRecords(jobs: { id: string; records: JobRecords }[]): Promise<void> {
    const onEach = <Row>(rowsOf: (records: JobRecords) => Row[]): (Row & { opportunityId: string })[] =>
      jobs.flatMap(({ id, records }) => rowsOf(records).map((row) => ({ ...row, opportunityId: id })));

    const tasks = onEach((records) =>
      records.tasks.map((task) => ({
        ...task,
        remindAt: task.done ? null : reminderFor('task', task.dueAt),
      })),
    );
    const meetings = onEach((records) =>
      records.interviews.map((interview) => ({
        ...interview,
        status: 'scheduled' as const,
        remindAt: reminderFor('interview', interview.startsAt),
      })),
    );
    const terms = onEach(({ offer }) =>
      offer
        ? [
            {
              ...termsOf(offer),
              status: offer.status,
              ...(offer.status !== 'open' && { remindAt: null, closedAt: now() }),
            },
          ]
        : [],
    );
    await this.insert(opportunityTasks, tasks);
    await this.insert(
      opportunityContacts,
      onEach((records) => records.contacts),
    );
    await this.insert(interviews, meetings);
    await this.insert(offers, terms);
  }

  private async insert<Table extends PgTable>(table: Table, rows: PgInsertValue<Table>[]): Promise<void> {
    for (const batch of inBatches(rows, ROWS_PER_INSERT)) await this.db.orm.insert(table).values(batch);
  }
}
