import { Injectable } from '@nestjs/common';
import type { ProfileSnapshot } from '@rung/shared/applications';
import type { Match } from '@rung/shared/matching';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { ApplicationHooks } from '../applications/application-hooks';
import { applications, applicationSnapshots } from '../applications/applications.tables';
import { Database } from '../platform/database/database';
import { Inserter } from '../platform/database/inserter';
import type { VacancyRow } from '../vacancies/vacancies.tables';
import { Matcher } from './matcher';
import { applicationFits } from './matching.tables';

/** Scoring holds up every other request, so it is done a few at a time. */
const BATCH = 100;

interface Sent {
  id: string;
  createdAt: Date;
  snapshot: ProfileSnapshot;
}

/** Keeps `applicationFits`, so that thousands of applicants can be listed and ordered by fit in the database. */
@Injectable()
export class ApplicationFits {
  private readonly refreshing = new Map<string, Promise<void>>();
  private readonly inserter;

  constructor(
    private readonly db: Database,
    private readonly matcher: Matcher,
    hooks: ApplicationHooks,
  ) {
    this.inserter = new Inserter(db, applicationFits, {
      target: applicationFits.applicationId,
      set: { score: sql`excluded.score`, match: sql`excluded.match`, demand: sql`excluded.demand` },
    });
    hooks.submitted.listen(({ vacancy, application, snapshot }) =>
      this.score(vacancy, [{ ...application, snapshot }]),
    );
  }

  /** Scores those rows that have no stored match. */
  async completed<Row extends { id: string; match: Match | null }>(
    vacancy: VacancyRow,
    rows: Row[],
  ): Promise<(Row & { match: Match })[]> {
    const fresh = await this.rescore(
      vacancy,
      rows.flatMap(({ id, match }) => (match ? [] : id)),
    );
    return rows.flatMap((row) => {
      const match = row.match ?? fresh.get(row.id);
      return match ? [{ ...row, match }] : [];
    });
  }

  /** Brings all of a vacancy's up to date. Requests that come meanwhile wait for the same work. */
  refresh(vacancy: VacancyRow): Promise<void> {
    const key = `${vacancy.id} ${this.matcher.demandKey(vacancy)}`;
    const work =
      this.refreshing.get(key) ?? this.rescoreStale(vacancy).finally(() => this.refreshing.delete(key));
    this.refreshing.set(key, work);
    return work;
  }

  private async rescoreStale(vacancy: VacancyRow): Promise<void> {
    const applied = eq(applications.vacancyId, vacancy.id);
    const current = and(
      eq(applicationFits.vacancyId, vacancy.id),
      eq(applicationFits.demand, this.matcher.demandKey(vacancy)),
    );
    const rows = await this.db.rows<{ id: string }>(sql`
      select id from (
        select id from ${applications} where ${applied}
        except select application_id from ${applicationFits} where ${current}) stale
      where ${this.db.orm.$count(applications, applied)} > ${this.db.orm.$count(applicationFits, current)}`);
    const ids = rows.map(({ id }) => id);
    while (ids.length > 0) await this.rescore(vacancy, ids.splice(0, BATCH));
  }

  private async rescore(vacancy: VacancyRow, ids: string[]): Promise<Map<string, Match>> {
    if (ids.length === 0) return new Map();
    const sent = await this.db.orm
      .select({
        id: applications.id,
        createdAt: applications.createdAt,
        snapshot: applicationSnapshots.snapshot,
      })
      .from(applications)
      .innerJoin(applicationSnapshots, eq(applicationSnapshots.applicationId, applications.id))
      .where(inArray(applications.id, ids))
      .orderBy(applications.id);
    return sent.length > 0 ? this.score(vacancy, sent) : new Map();
  }

  private async score(vacancy: VacancyRow, sent: Sent[]): Promise<Map<string, Match>> {
    const matches = new Map(
      sent.map(({ id, snapshot, createdAt }) => [id, this.matcher.match(vacancy, snapshot, createdAt)]),
    );
    const scoredFor = { vacancyId: vacancy.id, demand: this.matcher.demandKey(vacancy) };
    await this.inserter.add(
      Array.from(matches, ([applicationId, match]) => ({
        ...scoredFor,
        applicationId,
        match,
        score: match.score,
      })),
    );
    return matches;
  }
}
