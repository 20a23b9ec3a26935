import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { MemberSummary } from '@rung/shared/profiles';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import { members, memberSummaryColumns } from '../profiles/profiles.tables';
import { blocks, notBlocked, suspensions } from './blocks.tables';

const newestFirst = new TimeOrder(blocks.createdAt, blocks.blockedId);
const latestSuspended = new TimeOrder(suspensions.createdAt, suspensions.userId);

@Injectable()
export class BlockQueries {
  constructor(private readonly db: Database) {}

  async insert(blockerId: string, blockedId: string): Promise<void> {
    await this.db.orm.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
  }

  async remove(blockerId: string, blockedId: string): Promise<void> {
    await this.db.orm
      .delete(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
  }

  async mayReach(userId: string, otherId: string): Promise<boolean> {
    const open = notBlocked(userId, sql`${otherId}::uuid`);
    return onlyRow(await this.db.rows<{ open: boolean }>(sql`select ${open} as open`)).open;
  }

  async blockedBy(userId: string, query: PageQuery): Promise<Page<MemberSummary>> {
    const rows = await this.db.orm
      .select({ ...memberSummaryColumns, createdAt: blocks.createdAt })
      .from(blocks)
      .innerJoin(members, eq(members.id, blocks.blockedId))
      .where(and(eq(blocks.blockerId, userId), newestFirst.after(query)))
      .orderBy(...newestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, creationOf);
  }

  async suspended(query: PageQuery): Promise<Page<MemberSummary>> {
    const rows = await this.db.orm
      .select({ ...memberSummaryColumns, createdAt: suspensions.createdAt })
      .from(suspensions)
      .innerJoin(members, eq(members.id, suspensions.userId))
      .where(latestSuspended.after(query))
      .orderBy(...latestSuspended.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, creationOf);
  }

  async suspend(userId: string): Promise<void> {
    await this.db.orm.insert(suspensions).values({ userId }).onConflictDoNothing();
  }

  async reinstate(userId: string): Promise<void> {
    await this.db.orm.delete(suspensions).where(eq(suspensions.userId, userId));
  }

  async isSuspended(userId: string): Promise<boolean> {
    return (await this.db.orm.$count(suspensions, eq(suspensions.userId, userId))) > 0;
  }
}
