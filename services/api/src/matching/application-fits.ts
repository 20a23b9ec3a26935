import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, ne, or, type SQL, sql } from 'drizzle-orm';
import { ApplicationHooks } from '../applications/application-hooks';
import { applications, applicationSnapshots } from '../applications/applications.tables';
import { Database } from '../platform/database/database';
import type { VacancyRow } from '../vacancies/vacancies.tables';
import { Matcher } from './matcher';
import { applicationFits } from './matching.tables';

const BATCH = 500;

/** Keeps `applicationFits`, so that thousands of applicants can be ordered by fit in the database. */
@Injectable()
export class ApplicationFits {
  constructor(
    private readonly db: Database,
    private readonly matcher: Matcher,
    hooks: ApplicationHooks,
  ) {
    hooks.submitted.listen(({ vacancy, application }) =>
      this.score(vacancy, eq(applications.id, application.id)),
    );
  }

  /** Scores again those that were scored before the vacancy or the vocabulary last changed. */
  async refresh(vacancy: VacancyRow): Promise<void> {
    const stale = or(
      isNull(applicationFits.demand),
      ne(applicationFits.demand, this.matcher.demandKey(vacancy)),
    );
    const rows = await this.db.orm
      .select({ id: applications.id })
      .from(applications)
      .leftJoin(
        applicationFits,
        and(eq(applicationFits.vacancyId, vacancy.id), eq(applicationFits.applicationId, applications.id)),
      )
      .where(and(eq(applications.vacancyId, vacancy.id), stale));
    const ids = rows.map(({ id }) => id);
    while (ids.length > 0) await this.score(vacancy, inArray(applications.id, ids.splice(0, BATCH)));
  }

  private async score(vacancy: VacancyRow, which: SQL): Promise<void> {
    const sent = await this.db.orm
      .select({ id: applications.id, at: applications.createdAt, snapshot: applicationSnapshots.snapshot })
      .from(applications)
      .innerJoin(applicationSnapshots, eq(applicationSnapshots.applicationId, applications.id))
      .where(which)
      .orderBy(applications.id);
    if (sent.length === 0) return;
    const demand = this.matcher.demandKey(vacancy);
    const fits = sent.map(({ id, at, snapshot }) => ({
      applicationId: id,
      vacancyId: vacancy.id,
      score: this.matcher.match(vacancy, snapshot, at).score,
      demand,
    }));
    await this.db.orm
      .insert(applicationFits)
      .values(fits)
      .onConflictDoUpdate({
        target: applicationFits.applicationId,
        set: { score: sql`excluded.score`, demand },
      });
  }
}
