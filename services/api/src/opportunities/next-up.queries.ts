import { Injectable } from '@nestjs/common';
import {
  CLOSING_SOON_DAYS,
  FOLLOW_UP_AFTER_DAYS,
  GONE_COLD_DAYS,
  type StepKind,
} from '@rung/shared/opportunities';
import { type SQL, sql } from 'drizzle-orm';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { givenIds } from '../platform/database/given-ids';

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

const time = sql`${sql.placeholder('now')}::timestamptz`;
const days = (count: number): SQL => sql.raw(`interval '${count} days'`);
const stillAhead = sql`i.starts_at + i.minutes * interval '1 minute' > ${time}`;
const hasTimeToPick = sql`i.slots[cardinality(i.slots)]::timestamptz > ${time}`;

/**
 * Every step ahead on the chosen opportunities. What has a time comes first, then invitations, then waiting.
 * Each opportunity looks up its own, so the plan is the same just after an import, when the statistics are stale.
 */
function stepsOf(chosen: SQL): SQL {
  const live = sql`o.status in ('submitted', 'viewed', 'shortlisted') and a.stepped_back_at is null`;
  return sql`
    select s.kind, s.id, to_json(s.at) as at, s.detail, s.rank, s.at as due,
      o.id as "opportunityId", o.vacancy_id as "vacancyId", o.title, o.organization as party
    from opportunities o left join applications a on a.id = o.application_id, lateral (
      with arranged as (
        select i.id, 'interview' as kind, i.starts_at as at, i.place as detail from interviews i
        where i.opportunity_id = o.id and ${live} and i.status = 'scheduled' and ${stillAhead}
        union all
        select i.id, 'pick_time', i.slots[1]::timestamptz, null from interviews i
        where i.opportunity_id = o.id and i.status = 'proposed' and ${hasTimeToPick}
        union all
        select f.id, 'offer', f.deadline, null from offers f
        where f.opportunity_id = o.id and ${live} and f.status = 'open' and (f.deadline is null or f.deadline > ${time})
      )
      select *, 0 as rank from arranged
      union all
      select t.id, 'task', t.due_at, t.title, 0 from opportunity_tasks t where t.opportunity_id = o.id and not t.done
      union all
      select o.id, 'closing', v.closes_at, null, 0 from vacancies v
      where v.id = o.vacancy_id and v.status = 'open' and o.status = 'saved'
        and v.closes_at between ${time} and ${time} + ${days(CLOSING_SOON_DAYS)}
      union all
      select o.id, 'invitation', o.invited_at, null, 1 from vacancies v
      where v.id = o.vacancy_id and v.status = 'open' and o.invited_at > coalesce(o.applied_at, '-infinity')
      union all
      select o.id, 'follow_up', since, null, 2 from greatest(
        o.applied_at, o.followed_up_at, a.replied_at, case when o.status = 'shortlisted' then o.moved_at end,
        (select max(coalesce(i.starts_at, i.created_at)) from interviews i where i.opportunity_id = o.id),
        (select max(coalesce(f.closed_at, f.created_at)) from offers f where f.opportunity_id = o.id)) since
      where ${live} and since between ${time} - ${days(GONE_COLD_DAYS)} and ${time} - ${days(FOLLOW_UP_AFTER_DAYS)}
        and (a.id is null or a.replied_at is not null or a.reply_due_at < ${time}) and not exists (select from arranged)
      union all
      select o.id, 'reply_due', a.reply_due_at, null, 3 where ${live} and a.id is not null and a.replied_at is null
    ) s
    where ${chosen} and not o.archived`;
}

/** Of the follow-ups, the freshest is the likeliest to be answered. */
const mostPressingFirst = sql`order by rank, case when kind = 'follow_up' then due end desc, due nulls last, id, kind`;

const member = sql.placeholder('userId');
const onePage = sql`${mostPressingFirst} limit ${sql.placeholder('limit')} offset ${sql.placeholder('offset')}`;

/** Reads only what has an `application_id`, so never a member's private record. Answers come first. */
const adminSteps = sql`
  select * from (
    select s.kind, s.id, to_json(s.due) as at, s.detail, s.rank, s.due,
      a.vacancy_id as "vacancyId", a.id as "applicationId",
      (select title from vacancies where id = a.vacancy_id),
      (select display_name from members where id = a.user_id) as party
    from organization_admins own join applications a on a.org_id = own.org_id
      left join lateral (select * from offers where application_id = a.id order by id desc limit 1) f on true,
      lateral (
        select i.id, 'interview' as kind, i.starts_at as due, i.place as detail, 1 as rank from interviews i
        where i.application_id = a.id and i.status = 'scheduled' and ${stillAhead}
        union all
        select i.id, 'times_declined', null, null, 0
        from (select * from interviews where application_id = a.id order by id desc limit 1) i
        where i.status = 'declined' and a.stepped_back_at is null and f.id is null
        union all
        select f.id, 'offer_accepted', f.closed_at, null, 0 where f.status = 'accepted'
        union all
        select a.id, case when f.status = 'declined' then 'offer_declined' else 'stepped_back' end, a.stepped_back_at, null, 0
        where a.stepped_back_at is not null
      ) s
    where own.user_id = ${member} and a.status = 'shortlisted'
  ) steps ${onePage}`;

@Injectable()
export class NextUpQueries {
  // Prepared, because planning these takes longer than running them.
  private readonly byOpportunities;
  private readonly byApplicant;
  private readonly byAdmin;

  constructor(db: Database) {
    const listed = sql`o.id = any(${givenIds()})`;
    this.byOpportunities = db.prepare<OwnStep>(
      'steps_of_opportunities',
      sql`select * from (${stepsOf(listed)}) steps ${mostPressingFirst}`,
    );
    this.byApplicant = db.prepare<OwnStep>(
      'steps_of_applicant',
      sql`select * from (${stepsOf(sql`o.user_id = ${member}`)}) steps where kind <> 'reply_due' ${onePage}`,
    );
    this.byAdmin = db.prepare<AdminStep>('steps_of_admin', adminSteps);
  }

  ofOpportunities(ids: string[]): Promise<OwnStep[]> {
    return this.byOpportunities({ ids, now: now() });
  }

  /** Leaves out waiting for a reply, which asks nothing of the member. */
  ofApplicant(userId: string, offset: number, limit: number): Promise<OwnStep[]> {
    return this.byApplicant({ userId, offset, limit, now: now() });
  }

  ofAdmin(userId: string, offset: number, limit: number): Promise<AdminStep[]> {
    return this.byAdmin({ userId, offset, limit, now: now() });
  }
}
