import { Injectable } from '@nestjs/common';
import type { CandidateList } from '@rung/shared/candidates';
import type { Page, PageQuery } from '@rung/shared/core';
import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import type { EmployerView } from '../preferences/employer-view';
import { shownField } from './candidate-conditions';
import type { FoundField } from './candidate-search.queries';
import { type CandidateListRow, candidateLists, listedCandidates } from './candidates.tables';

const newestFirst = new TimeOrder(candidateLists.createdAt, candidateLists.id);
const latestAdded = new TimeOrder(listedCandidates.createdAt, listedCandidates.userId);

@Injectable()
export class CandidateListQueries {
  constructor(private readonly db: Database) {}

  /** An organization's lists. Other changes to them wait from here, so that their names and number hold. */
  async lockAll(orgId: string): Promise<CandidateListRow[]> {
    await this.db.lock(`candidate lists ${orgId}`);
    return this.db.orm.select().from(candidateLists).where(eq(candidateLists.orgId, orgId));
  }

  async page(view: EmployerView, query: PageQuery): Promise<Page<CandidateList>> {
    const size = sql<number>`(select count(*)::int from ${listedCandidates} listed
      where listed.list_id = ${candidateLists}.id
        and ${shownField(view, sql`listed.user_id`, sql`listed.field_id`)} is not null)`;
    const rows = await this.db.orm
      .select({ ...getTableColumns(candidateLists), size })
      .from(candidateLists)
      .where(and(eq(candidateLists.orgId, view.orgId), newestFirst.after(query)))
      .orderBy(...newestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, creationOf);
  }

  async byId(id: string): Promise<CandidateListRow | undefined> {
    const [list] = await this.db.orm.select().from(candidateLists).where(eq(candidateLists.id, id));
    return list;
  }

  async insert(orgId: string, name: string): Promise<CandidateListRow> {
    return onlyRow(await this.db.orm.insert(candidateLists).values({ orgId, name }).returning());
  }

  async rename(id: string, name: string): Promise<void> {
    await this.db.orm.update(candidateLists).set({ name }).where(eq(candidateLists.id, id));
  }

  async remove(id: string): Promise<void> {
    await this.db.orm.delete(candidateLists).where(eq(candidateLists.id, id));
  }

  /** Those who have left discovery are not shown, and come back if they return to it. */
  async candidates(view: EmployerView, listId: string, query: PageQuery): Promise<Page<FoundField>> {
    const fieldId = shownField(view, sql`${listedCandidates}.user_id`, sql`${listedCandidates}.field_id`);
    const rows = await this.db.orm
      .select({ ...getTableColumns(listedCandidates), fieldId: sql<string>`${fieldId}` })
      .from(listedCandidates)
      .where(and(eq(listedCandidates.listId, listId), isNotNull(fieldId), latestAdded.after(query)))
      .orderBy(...latestAdded.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, ({ createdAt, userId }) => [createdAt, userId]);
  }

  async add(listId: string, candidate: FoundField): Promise<void> {
    await this.db.orm
      .insert(listedCandidates)
      .values({ listId, ...candidate })
      .onConflictDoNothing();
  }

  async drop(listId: string, userId: string): Promise<void> {
    await this.db.orm
      .delete(listedCandidates)
      .where(and(eq(listedCandidates.listId, listId), eq(listedCandidates.userId, userId)));
  }
}
