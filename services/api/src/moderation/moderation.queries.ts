import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { organizations } from '../organizations/organizations.tables';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import { members } from '../profiles/profiles.tables';
import { moderators, type ReportRow, reports, takedowns } from './moderation.tables';

export type ReportView = ReportRow & { authorName: string };

const oldestFirst = new TimeOrder(reports.createdAt, reports.id, 'oldest');

@Injectable()
export class ModerationQueries {
  constructor(private readonly db: Database) {}

  async isModerator(userId: string): Promise<boolean> {
    return (await this.db.orm.$count(moderators, eq(moderators.userId, userId))) > 0;
  }

  async setModerator(userId: string, moderator: boolean): Promise<void> {
    if (moderator) await this.db.orm.insert(moderators).values({ userId }).onConflictDoNothing();
    else await this.db.orm.delete(moderators).where(eq(moderators.userId, userId));
  }

  /** A member's second report of the same thing replaces the reason of their first. */
  async save(report: typeof reports.$inferInsert): Promise<ReportRow> {
    return onlyRow(
      await this.db.orm
        .insert(reports)
        .values(report)
        .onConflictDoUpdate({
          target: [reports.targetId, reports.reporterId],
          set: { reason: report.reason },
        })
        .returning(),
    );
  }

  async queue(query: PageQuery): Promise<Page<ReportView>> {
    const rows = await this.db.orm
      .select({
        ...getTableColumns(reports),
        authorName: sql<string>`coalesce(${members.displayName}, ${organizations.name})`,
      })
      .from(reports)
      .leftJoin(members, eq(members.id, reports.userId))
      .leftJoin(organizations, eq(organizations.id, reports.orgId))
      .where(oldestFirst.after(query))
      .orderBy(...oldestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, creationOf);
  }

  /** Takes a report off the queue, with every other about the same thing. */
  async close(id: string): Promise<ReportRow | undefined> {
    const [report] = await this.db.orm.delete(reports).where(eq(reports.id, id)).returning();
    if (report) await this.db.orm.delete(reports).where(eq(reports.targetId, report.targetId));
    return report;
  }

  async takeDown(targetId: string): Promise<void> {
    await this.db.orm.insert(takedowns).values({ targetId }).onConflictDoNothing();
  }

  async anyTakenDown(targetIds: string[]): Promise<boolean> {
    return (await this.db.orm.$count(takedowns, inArray(takedowns.targetId, targetIds))) > 0;
  }
}
