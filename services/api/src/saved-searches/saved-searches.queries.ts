import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { JobCriteria } from '@rung/shared/jobs';
import { and, eq, lt, lte, type SQL, sql } from 'drizzle-orm';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import { alertedVacancies, savedSearches, type SavedSearchRow } from './saved-searches.tables';

const newestFirst = new TimeOrder(savedSearches.createdAt, savedSearches.id);

function ownSearch(userId: string, id: string): SQL | undefined {
  return and(eq(savedSearches.id, id), eq(savedSearches.userId, userId));
}

@Injectable()
export class SavedSearchQueries {
  constructor(private readonly db: Database) {}

  /** The new search, or the same one that the member already had. */
  async save(userId: string, criteria: JobCriteria): Promise<SavedSearchRow> {
    return onlyRow(
      await this.db.orm
        .insert(savedSearches)
        .values({ userId, criteria })
        .onConflictDoUpdate({ target: [savedSearches.userId, savedSearches.criteria], set: { criteria } })
        .returning(),
    );
  }

  count(userId: string): Promise<number> {
    return this.db.orm.$count(savedSearches, eq(savedSearches.userId, userId));
  }

  async page(userId: string, query: PageQuery): Promise<Page<SavedSearchRow>> {
    const rows = await this.db.orm
      .select()
      .from(savedSearches)
      .where(and(eq(savedSearches.userId, userId), newestFirst.after(query)))
      .orderBy(...newestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, creationOf);
  }

  async byId(userId: string, id: string): Promise<SavedSearchRow | undefined> {
    const [search] = await this.db.orm.select().from(savedSearches).where(ownSearch(userId, id));
    return search;
  }

  async update(id: string, changes: Partial<SavedSearchRow>): Promise<void> {
    await this.db.orm.update(savedSearches).set(changes).where(eq(savedSearches.id, id));
  }

  async remove(userId: string, id: string): Promise<SavedSearchRow | undefined> {
    const [search] = await this.db.orm.delete(savedSearches).where(ownSearch(userId, id)).returning();
    return search;
  }

  /** A search whose check is due, locked until the transaction ends. Other nodes pass it by. */
  async claimDue(): Promise<SavedSearchRow | undefined> {
    const [search] = await this.db.orm
      .select()
      .from(savedSearches)
      .where(and(sql`${savedSearches.alerts}`, lte(savedSearches.nextCheckAt, now())))
      .orderBy(savedSearches.nextCheckAt)
      .limit(1)
      .for('update', { skipLocked: true });
    return search;
  }

  /** Records that the member is told of these vacancies, and counts those that they had not been told of. */
  async markAlerted(userId: string, vacancyIds: string[]): Promise<number> {
    if (vacancyIds.length === 0) return 0;
    const { rowCount } = await this.db.orm
      .insert(alertedVacancies)
      .values(vacancyIds.map((vacancyId) => ({ userId, vacancyId })))
      .onConflictDoNothing();
    return rowCount ?? 0;
  }

  async forgetAlertsBefore(time: Date): Promise<void> {
    await this.db.orm.delete(alertedVacancies).where(lt(alertedVacancies.createdAt, time));
  }
}
