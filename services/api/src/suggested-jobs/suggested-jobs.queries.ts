import { Injectable } from '@nestjs/common';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { applications } from '../applications/applications.tables';
import { spacedWords } from '../matching/match-indexer';
import { indexedVacancies } from '../matching/matching.tables';
import { itemsOf, type Scored } from '../matching/ranking/scores';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import type { Preferences } from '../preferences/preferences.service';
import { vacancies } from '../vacancies/vacancies.tables';
import { dismissedJobs } from './suggested-jobs.tables';

export interface Suggestible {
  title: number;
  listing: number;
  /** What the member's preferences leave of its score. */
  kept: number;
}

/** What is left of a score when a vacancy goes against a preference. */
const KEPT = { elsewhere: 0.7, otherType: 0.8, underpaid: 0.5 };
const DISMISSED_READ = 20;

function keptFor({ places, remote, types, minPay, currency }: Preferences): SQL {
  const patterns = places.map((place) => `%${spacedWords(place.split(',')[0] ?? place)}%`);
  const unless = (wanted: boolean, met: SQL, kept: number): SQL =>
    wanted ? sql`case when ${met} then 1 else ${kept}::float8 end` : sql`1`;
  return sql`${unless(places.length > 0 || remote, sql`place like any(${sql.param(patterns)}::text[]) or (remote and ${remote})`, KEPT.elsewhere)}
    * ${unless(types.length > 0, sql`type = any(${sql.param(types)}::text[])`, KEPT.otherType)}
    * ${unless(minPay !== null, sql`coalesce(yearly_pay >= ${minPay}::float8, true) or coalesce(currency <> ${currency}::text, false)`, KEPT.underpaid)}`;
}

@Injectable()
export class SuggestedJobQueries {
  constructor(private readonly db: Database) {}

  /** By item, those that are still open and that the member has neither applied to nor dismissed. */
  async suggestible(
    userId: string,
    leaders: Scored[],
    preferences: Preferences,
  ): Promise<Map<number, Suggestible>> {
    // As one JSON value, which is read several times quicker than a thousand rows.
    const { found } = onlyRow(
      await this.db.rows<{ found: [number, number, number, number][] | null }>(sql`
        select json_agg(json_build_array(item, title, listing, ${keptFor(preferences)})) as found
        from ${indexedVacancies}
        where item = any(array(select unnest(${sql.param(itemsOf(leaders))}::int[]))) and vacancy_id not in (
          select vacancy_id from ${applications} where user_id = ${userId} and status <> 'withdrawn'
          union all select vacancy_id from ${dismissedJobs} where user_id = ${userId})`),
    );
    return new Map(found?.map(([item, title, listing, kept]) => [item, { title, listing, kept }]));
  }

  async lastDismissedTitles(userId: string): Promise<string[]> {
    const rows = await this.db.orm
      .select({ title: vacancies.title })
      .from(dismissedJobs)
      .innerJoin(vacancies, eq(vacancies.id, dismissedJobs.vacancyId))
      .where(eq(dismissedJobs.userId, userId))
      .orderBy(desc(dismissedJobs.createdAt), dismissedJobs.vacancyId)
      .limit(DISMISSED_READ);
    return rows.map(({ title }) => title);
  }

  async dismiss(userId: string, vacancyId: string): Promise<void> {
    await this.db.orm.insert(dismissedJobs).values({ userId, vacancyId }).onConflictDoNothing();
  }

  async restore(userId: string, vacancyId: string): Promise<void> {
    await this.db.orm
      .delete(dismissedJobs)
      .where(and(eq(dismissedJobs.userId, userId), eq(dismissedJobs.vacancyId, vacancyId)));
  }
}
