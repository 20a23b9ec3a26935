import { Injectable } from '@nestjs/common';
import { DEFAULT_WEEKLY_GOAL, INSIGHT_WEEKS, type Insights } from '@rung/shared/opportunities';
import { type SQL, sql } from 'drizzle-orm';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { weeklyGoals } from './opportunities.tables';

const MAX_RATES = 8;

/** The member's opportunities, each with the stages that it ever reached. A hire counts as an offer. */
export function withMilestones(userId: string): SQL {
  const movedTo = (statuses: SQL): SQL =>
    sql`exists (select from opportunity_moves m where m.opportunity_id = o.id and m.status in (${statuses}))`;
  return sql`
    select o.*, reached.*, reached.interviewed or reached.offered or o.imported_reply or a.replied_at is not null
      or ${movedTo(sql`'shortlisted', 'rejected'`)} as heard_back
    from opportunities o left join applications a on a.id = o.application_id, lateral (
      select ${movedTo(sql`'hired'`)} as hired,
        o.imported_interview or exists (select from interviews i where i.opportunity_id = o.id and i.status = 'scheduled') as interviewed,
        o.imported_offer or ${movedTo(sql`'hired'`)} or exists (select from offers f where f.opportunity_id = o.id) as offered
    ) reached
    where o.user_id = ${userId}`;
}

const replyRatesBy = (name: SQL): SQL => sql`array(
  select json_build_object('name', min(${name}), 'applied', count(*), 'heardBack', count(*) filter (where heard_back))
  from applied group by lower(${name}) order by count(*) desc, min(${name}) limit ${MAX_RATES})`;

@Injectable()
export class InsightQueries {
  constructor(private readonly db: Database) {}

  async of(userId: string, timeZone: string): Promise<Insights> {
    const weekOf = (time: SQL): SQL => sql`date_trunc('week', ${time} at time zone ${timeZone})::date`;
    return onlyRow(
      await this.db.rows<Insights>(sql`
        with applied as (select *, ${weekOf(sql`applied_at`)} as week from (${withMilestones(userId)}) own where status <> 'saved')
        select
          coalesce((select weekly_goal from weekly_goals where user_id = ${userId}), ${DEFAULT_WEEKLY_GOAL}) as "weeklyGoal",
          (select json_build_object('applied', count(*), 'heardBack', count(*) filter (where heard_back),
            'interviewed', count(*) filter (where interviewed), 'offered', count(*) filter (where offered),
            'hired', count(*) filter (where hired)) from applied) as funnel,
          array(select json_build_object('startsOn', monday, 'applied', (select count(*) from applied where week = monday))
            from (select ${weekOf(sql`${now()}::timestamptz`)} - 7 * ago as monday
              from generate_series(0, ${INSIGHT_WEEKS - 1}::int) ago) mondays order by monday) as weeks,
          ${replyRatesBy(sql`coalesce(field_name, 'No field')`)} as "byField",
          ${replyRatesBy(sql`case when vacancy_id is null then coalesce(source, 'Not stated') else 'Rung' end`)} as "bySource"`),
    );
  }

  async setGoal(userId: string, weeklyGoal: number): Promise<void> {
    await this.db.orm
      .insert(weeklyGoals)
      .values({ userId, weeklyGoal })
      .onConflictDoUpdate({ target: weeklyGoals.userId, set: { weeklyGoal } });
  }
}
