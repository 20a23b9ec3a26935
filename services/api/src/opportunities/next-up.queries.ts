import { Injectable } from '@nestjs/common';
import {
  CLOSING_SOON_DAYS,
  FOLLOW_UP_AFTER_DAYS,
  GONE_COLD_DAYS,
  type StepKind,
} from '@rung/shared/opportunities';
import { addDays, subDays } from 'date-fns';
import { type SQL, sql } from 'drizzle-orm';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';

export interface Step {
  kind: StepKind;
  id: string;
  at: string | null;
  detail: string | null;
  title: string;
  party: string;
}
export type OwnStep = Step & { opportunityId: string; vacancyId: string | null };
export type AdminStep = Step & { vacancyId: string; applicationId: string };

const stillAhead = (): SQL => sql`i.starts_at + i.minutes * interval '1 minute' > ${now()}`;
const hasTimeToPick = (): SQL => sql`i.slots[cardinality(i.slots)]::timestamptz > ${now()}`;

/** Every step ahead on the chosen opportunities. What has a time comes first, then invitations, then waiting. */
function stepsOf(chosen: SQL): SQL {
  const time = now();
  return sql`
    with own as (
      select o.*, a.reply_due_at, a.replied_at,
        o.status in ('submitted', 'viewed', 'shortlisted') and a.stepped_back_at is null as live
      from opportunities o left join applications a on a.id = o.application_id
      where ${chosen} and not o.archived
    ), arranged as (
      select o.id as opportunity_id, i.id, 'interview' as kind, i.starts_at as at, i.place as detail
      from own o join interviews i on i.opportunity_id = o.id
      where o.live and i.status = 'scheduled' and ${stillAhead()}
      union all
      select o.id, i.id, 'pick_time', i.slots[1]::timestamptz, null
      from own o join interviews i on i.opportunity_id = o.id where i.status = 'proposed' and ${hasTimeToPick()}
      union all
      select o.id, f.id, 'offer', f.deadline, null
      from own o join offers f on f.opportunity_id = o.id
      where o.live and f.status = 'open' and (f.deadline is null or f.deadline > ${time})
    ), steps as (
      select *, 0 as rank from arranged
      union all
      select o.id, t.id, 'task', t.due_at, t.title, 0
      from own o join opportunity_tasks t on t.opportunity_id = o.id where not t.done
      union all
      select o.id, o.id, 'closing', v.closes_at, null, 0 from own o join vacancies v on v.id = o.vacancy_id
      where o.status = 'saved' and v.status = 'open' and v.closes_at between ${time} and ${addDays(time, CLOSING_SOON_DAYS)}
      union all
      select o.id, o.id, 'invitation', o.invited_at, null, 1 from own o join vacancies v on v.id = o.vacancy_id
      where o.invited_at > coalesce(o.applied_at, '-infinity') and v.status = 'open'
      union all
      select o.id, o.id, 'follow_up', silence.since, null, 2
      from own o, lateral (
        select greatest(o.applied_at, o.followed_up_at, o.replied_at,
          case when o.status = 'shortlisted' then o.moved_at end,
          (select max(coalesce(i.starts_at, i.created_at)) from interviews i where i.opportunity_id = o.id),
          (select max(coalesce(f.closed_at, f.created_at)) from offers f where f.opportunity_id = o.id)) as since
      ) silence
      where o.live and silence.since between ${subDays(time, GONE_COLD_DAYS)} and ${subDays(time, FOLLOW_UP_AFTER_DAYS)}
        and (o.replied_at is not null or o.reply_due_at is null or o.reply_due_at < ${time})
        and o.id not in (select opportunity_id from arranged)
      union all
      select o.id, o.id, 'reply_due', o.reply_due_at, null, 3 from own o
      where o.live and o.replied_at is null and o.reply_due_at is not null
    )
    select s.kind, s.id, to_json(s.at) as at, s.detail, s.rank, s.at as due,
      o.id as "opportunityId", o.vacancy_id as "vacancyId", o.title, o.organization as party
    from steps s join own o on o.id = s.opportunity_id`;
}

const mostPressingFirst = sql`order by rank, due nulls last, id, kind`;

@Injectable()
export class NextUpQueries {
  constructor(private readonly db: Database) {}

  ofOpportunities(ids: string[]): Promise<OwnStep[]> {
    return this.db.rows(
      sql`select * from (${stepsOf(sql`o.id = any(${sql.param(ids)}::uuid[])`)}) steps ${mostPressingFirst}`,
    );
  }

  /** Leaves out waiting for a reply, which asks nothing of the member. */
  ofApplicant(userId: string, offset: number, limit: number): Promise<OwnStep[]> {
    return this.db.rows(sql`
      select * from (${stepsOf(sql`o.user_id = ${userId}`)}) steps where kind <> 'reply_due'
      ${mostPressingFirst} limit ${limit} offset ${offset}`);
  }

  /** Reads only what has an `application_id`, so never a member's private record. Answers come first. */
  ofAdmin(userId: string, offset: number, limit: number): Promise<AdminStep[]> {
    return this.db.rows(sql`
      with shortlisted as (
        select a.id, a.vacancy_id, a.user_id, a.stepped_back_at
        from organization_admins own join applications a on a.org_id = own.org_id
        where own.user_id = ${userId} and a.status = 'shortlisted'
      ), latest_offers as (
        select distinct on (f.application_id) f.* from shortlisted a join offers f on f.application_id = a.id
        order by f.application_id, f.id desc
      ), steps as (
        select a.id as application_id, i.id, 'interview' as kind, i.starts_at as due, i.place as detail, 1 as rank
        from shortlisted a join interviews i on i.application_id = a.id where i.status = 'scheduled' and ${stillAhead()}
        union all
        select a.id, i.id, 'times_declined', null, null, 0
        from shortlisted a join interviews i on i.application_id = a.id
        where i.status = 'declined' and a.stepped_back_at is null
          and not exists (select from interviews later where later.application_id = a.id and later.id > i.id)
          and not exists (select from latest_offers f where f.application_id = a.id)
        union all
        select f.application_id, f.id, 'offer_accepted', f.closed_at, null, 0 from latest_offers f where f.status = 'accepted'
        union all
        select a.id, a.id, case when f.status = 'declined' then 'offer_declined' else 'stepped_back' end, a.stepped_back_at, null, 0
        from shortlisted a left join latest_offers f on f.application_id = a.id where a.stepped_back_at is not null
      )
      select * from (
        select s.kind, s.id, to_json(s.due) as at, s.detail, s.rank, s.due, v.title, m.display_name as party,
          a.vacancy_id as "vacancyId", a.id as "applicationId"
        from steps s join shortlisted a on a.id = s.application_id
          join vacancies v on v.id = a.vacancy_id join members m on m.id = a.user_id
      ) steps ${mostPressingFirst} limit ${limit} offset ${offset}`);
  }
}
