import { Injectable } from '@nestjs/common';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { applications } from '../applications/applications.tables';
import { SCORE_PARTS } from '../matching/compare';
import type { Topic } from '../matching/demand';
import { spacedWords } from '../matching/match-indexer';
import { indexedVacancies } from '../matching/matching.tables';
import { scoredVacancies, titlesNear } from '../matching/scoring-sql';
import { Database } from '../platform/database/database';
import type { Preferences } from '../preferences/preferences.service';
import { vacancies } from '../vacancies/vacancies.tables';
import type { Vector } from '../vocabulary/vectors';
import { dismissedJobs } from './suggested-jobs.tables';

export interface Taste {
  topics: Topic[];
  skills: Vector;
  /** The sum of the titles that were "Not for me". */
  aversion: Vector;
  preferences: Preferences;
}

export interface Suggestion {
  id: string;
  skills: string[];
}

/** Preferences reorder the list within runs of this many, so that a page never reads every related vacancy. */
const RUN = 2000;
/** What is left of a score when a vacancy goes against a preference. */
const KEPT = { elsewhere: 0.7, otherType: 0.8, underpaid: 0.5 };
const AVERSION = { each: 0.2, most: 0.6, titles: 20 };
const LEAST_SIMILAR = 0.15;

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

  suggested(userId: string, taste: Taste, offset: number, limit: number): Promise<Suggestion[]> {
    return this.db.rows<Suggestion>(sql`
      select vacancy_id as id, skills
      from (
        select *, (row_number() over (order by points desc, item desc) - 1) / ${RUN} as run from (
          select * from ${scoredVacancies(taste.topics, taste.skills)} scored
          where item not in (select item from ${indexedVacancies} where vacancy_id = any(array(
            select vacancy_id from ${applications} where user_id = ${userId} and status <> 'withdrawn'
            union all select vacancy_id from ${dismissedJobs} where user_id = ${userId})))
          order by points desc, item desc limit ${Math.ceil((offset + limit) / RUN) * RUN}) leaders) ranked
        cross join lateral (select * from ${indexedVacancies} where item = ranked.item offset 0) vacancy
        left join ${titlesNear(taste.aversion, LEAST_SIMILAR)} averse using (title)
      order by run,
        points * ${keptFor(taste.preferences)}
          * (1 - least(${AVERSION.most}::float8, ${AVERSION.each}::float8 * coalesce(averse.near, 0))) desc,
        ranked.item desc
      offset ${offset} limit ${limit}`);
  }

  async similar(
    id: string,
    topics: Topic[],
    skills: Vector,
    offset: number,
    limit: number,
  ): Promise<string[]> {
    const rows = await this.db.rows<{ id: string }>(sql`
      select vacancy_id as id from (
        select * from ${scoredVacancies(topics, skills, LEAST_SIMILAR)} scored
        where points >= ${LEAST_SIMILAR * SCORE_PARTS}::float8
          and item not in (select item from ${indexedVacancies} where vacancy_id = ${id})
        order by points desc, item desc offset ${offset} limit ${limit}) nearest join ${indexedVacancies} using (item)
      order by points desc, item desc`);
    return rows.map((row) => row.id);
  }

  async lastDismissedTitles(userId: string): Promise<string[]> {
    const rows = await this.db.orm
      .select({ title: vacancies.title })
      .from(dismissedJobs)
      .innerJoin(vacancies, eq(vacancies.id, dismissedJobs.vacancyId))
      .where(eq(dismissedJobs.userId, userId))
      .orderBy(desc(dismissedJobs.createdAt), dismissedJobs.vacancyId)
      .limit(AVERSION.titles);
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
