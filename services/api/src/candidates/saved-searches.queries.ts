import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { and, eq, lte, type SQL, sql } from 'drizzle-orm';
import { administeredBy, organizationAdmins } from '../organizations/organizations.tables';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import { candidateSearches, type CandidateSearchRow, knownCandidates } from './candidates.tables';

const newestFirst = new TimeOrder(candidateSearches.createdAt, candidateSearches.id);

/** A search sleeps while whoever saved it is not an admin of its organization. */
function savedBy(adminId: string): SQL | undefined {
  return and(eq(candidateSearches.adminId, adminId), administeredBy(adminId, candidateSearches.orgId));
}

@Injectable()
export class SavedCandidateSearchQueries {
  constructor(private readonly db: Database) {}

  /** The admin's other saves wait from here. */
  lock(adminId: string): Promise<void> {
    return this.db.lock(`candidate searches ${adminId}`);
  }

  async insert(search: typeof candidateSearches.$inferInsert): Promise<CandidateSearchRow> {
    return onlyRow(await this.db.orm.insert(candidateSearches).values(search).returning());
  }

  async page(adminId: string, orgId: string, query: PageQuery): Promise<Page<CandidateSearchRow>> {
    const rows = await this.db.orm
      .select()
      .from(candidateSearches)
      .where(and(savedBy(adminId), eq(candidateSearches.orgId, orgId), newestFirst.after(query)))
      .orderBy(...newestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, creationOf);
  }

  async byId(adminId: string, id: string): Promise<CandidateSearchRow | undefined> {
    const own = and(eq(candidateSearches.id, id), savedBy(adminId));
    return (await this.db.orm.select().from(candidateSearches).where(own))[0];
  }

  async update(id: string, changes: Partial<CandidateSearchRow>): Promise<void> {
    await this.db.orm.update(candidateSearches).set(changes).where(eq(candidateSearches.id, id));
  }

  async remove(id: string): Promise<void> {
    await this.db.orm.delete(candidateSearches).where(eq(candidateSearches.id, id));
  }

  /** At most one search whose check is due, which other nodes pass by until the transaction ends. */
  claimDue(): Promise<CandidateSearchRow[]> {
    const awake = sql`${candidateSearches.alerts} and exists (select from ${organizationAdmins} admin
      where admin.org_id = ${candidateSearches.orgId} and admin.user_id = ${candidateSearches.adminId})`;
    return this.db.orm
      .select()
      .from(candidateSearches)
      .where(and(awake, lte(candidateSearches.nextCheckAt, now())))
      .limit(1)
      .for('update', { skipLocked: true });
  }

  /** Records that a search has found these members, and gives those whom it had not found before. */
  async remember(searchId: string, userIds: string[]): Promise<Set<string>> {
    const fresh = await this.db.rows<{ userId: string }>(sql`
      insert into ${knownCandidates} (search_id, user_id)
      select ${searchId}, unnest(${sql.param(userIds)}::uuid[])
      on conflict do nothing returning user_id as "userId"`);
    return new Set(fresh.map(({ userId }) => userId));
  }
}
