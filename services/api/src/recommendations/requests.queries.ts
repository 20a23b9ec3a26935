import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { MemberSummary } from '@rung/shared/profiles';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { notBlocked } from '../blocks/blocks.tables';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import { fields, members, memberSummaryColumns } from '../profiles/profiles.tables';
import { recommendationRequests as requests, type RequestRow } from './recommendations.tables';

export type RequestView = RequestRow & { from: MemberSummary; fieldName: string };

const newestFirst = new TimeOrder(requests.createdAt, requests.id);

@Injectable()
export class RequestQueries {
  constructor(private readonly db: Database) {}

  async insert(request: typeof requests.$inferInsert): Promise<RequestRow> {
    return onlyRow(await this.db.orm.insert(requests).values(request).returning());
  }

  async sentTo(userId: string, id: string): Promise<RequestView | undefined> {
    const [request] = await this.views(userId, eq(requests.id, id), 1);
    return request;
  }

  async incoming(userId: string, query: PageQuery): Promise<Page<RequestView>> {
    return cutPage(await this.views(userId, newestFirst.after(query), query.limit + 1), query, creationOf);
  }

  pendingBetween(fromUserId: string, toUserId: string): Promise<RequestRow[]> {
    return this.db.orm
      .select()
      .from(requests)
      .where(
        and(
          eq(requests.fromUserId, fromUserId),
          eq(requests.toUserId, toUserId),
          eq(requests.status, 'pending'),
        ),
      )
      .orderBy(requests.createdAt);
  }

  /** Whether the request was still pending. */
  async settle(id: string, status: 'written' | 'declined'): Promise<boolean> {
    const { rowCount } = await this.db.orm
      .update(requests)
      .set({ status })
      .where(and(eq(requests.id, id), eq(requests.status, 'pending')));
    return rowCount === 1;
  }

  async moveField(fieldId: string, heirId: string): Promise<void> {
    await this.db.orm.update(requests).set({ fieldId: heirId }).where(eq(requests.fieldId, fieldId));
  }

  private views(toUserId: string, condition: SQL | undefined, limit: number): Promise<RequestView[]> {
    return this.db.orm
      .select({ ...getTableColumns(requests), from: memberSummaryColumns, fieldName: fields.name })
      .from(requests)
      .innerJoin(members, eq(members.id, requests.fromUserId))
      .innerJoin(fields, eq(fields.id, requests.fieldId))
      .where(and(eq(requests.toUserId, toUserId), notBlocked(toUserId, requests.fromUserId), condition))
      .orderBy(...newestFirst.columns)
      .limit(limit);
  }
}
