import { Injectable } from '@nestjs/common';
import type { RemindedKind } from '@rung/shared/opportunities';
import { sql } from 'drizzle-orm';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';

export interface DueReminder {
  kind: RemindedKind;
  at: string;
  taskTitle: string | null;
  opportunityId: string;
  userId: string;
  displayName: string;
  title: string;
  organization: string;
  vacancyId: string | null;
  /** Set, with `adminIds`, for an interview that the employer arranged. */
  applicationId: string | null;
  adminIds: string[];
}

@Injectable()
export class ReminderQueries {
  constructor(private readonly db: Database) {}

  /** Claims every reminder that is due, and gives those that still matter. */
  claimDue(): Promise<DueReminder[]> {
    const time = now();
    return this.db.rows(sql`
      with i as (update interviews set remind_at = null where remind_at <= ${time} returning *),
        f as (update offers set remind_at = null where remind_at <= ${time} returning *),
        t as (update opportunity_tasks set remind_at = null where remind_at <= ${time} returning *),
        due as (
          select 'interview' as kind, opportunity_id, starts_at as at, null as task_title, application_id, org_id
          from i where status = 'scheduled' and starts_at > ${time}
          union all
          select 'offer', opportunity_id, deadline, null, null, null from f where status = 'open' and deadline > ${time}
          union all
          select 'task', opportunity_id, due_at, title, null, null from t
        )
      select due.kind, to_json(due.at) as at, due.task_title as "taskTitle", due.application_id as "applicationId",
        o.id as "opportunityId", o.user_id as "userId", o.vacancy_id as "vacancyId", o.title, o.organization,
        m.display_name as "displayName",
        array(select user_id::text from organization_admins where org_id = due.org_id) as "adminIds"
      from due join opportunities o on o.id = due.opportunity_id join members m on m.id = o.user_id
      where due.application_id is not null
        or not o.archived and (due.kind = 'task' or o.status in ('submitted', 'viewed', 'shortlisted'))`);
  }
}
