import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { and, eq, inArray, not, type SQL } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { Inserter } from '../platform/database/inserter';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import {
  type DeviceTokenRow,
  deviceTokens,
  type NotificationRow,
  notifications,
} from './notifications.tables';

const UNREAD_COUNTED = 100;
const newestFirst = new TimeOrder(notifications.createdAt, notifications.id);

function unreadOf(userId: string, targetPath?: string): SQL | undefined {
  return and(
    eq(notifications.userId, userId),
    not(notifications.read),
    targetPath ? eq(notifications.targetPath, targetPath) : undefined,
  );
}

@Injectable()
export class NotificationQueries {
  private readonly inserter;

  constructor(private readonly db: Database) {
    this.inserter = new Inserter(db, notifications);
  }

  insert(rows: (typeof notifications.$inferInsert)[]): Promise<NotificationRow[]> {
    return this.inserter.addAndRead(rows);
  }

  async page(userId: string, query: PageQuery): Promise<Page<NotificationRow>> {
    const rows = await this.db.orm
      .select()
      .from(notifications)
      .where(and(eq(notifications.userId, userId), newestFirst.after(query)))
      .orderBy(...newestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, creationOf);
  }

  unreadCount(userId: string): Promise<number> {
    const unread = this.db.orm.select({ id: notifications.id }).from(notifications).where(unreadOf(userId));
    return this.db.orm.$count(unread.limit(UNREAD_COUNTED).as('unread'));
  }

  async markRead(userId: string, id: string): Promise<NotificationRow | undefined> {
    const [row] = await this.db.orm
      .update(notifications)
      .set({ read: true })
      .where(and(eq(notifications.id, id), eq(notifications.userId, userId)))
      .returning();
    return row;
  }

  async markEveryRead(userId: string, targetPath?: string): Promise<void> {
    await this.db.orm.update(notifications).set({ read: true }).where(unreadOf(userId, targetPath));
  }

  /** Gives the members who had any unread. */
  async markReadFor(userIds: string[], targetPath: string): Promise<string[]> {
    const { userId, read } = notifications;
    const marked = await this.db.orm
      .update(notifications)
      .set({ read: true })
      .where(and(inArray(userId, userIds), not(read), eq(notifications.targetPath, targetPath)))
      .returning({ userId });
    return marked.map((row) => row.userId);
  }

  async removeUnread(userId: string, type: NotificationRow['type'], targetPath: string): Promise<void> {
    await this.db.orm
      .delete(notifications)
      .where(and(unreadOf(userId, targetPath), eq(notifications.type, type)));
  }

  async saveDevice(device: DeviceTokenRow): Promise<void> {
    await this.db.orm
      .insert(deviceTokens)
      .values(device)
      .onConflictDoUpdate({ target: deviceTokens.token, set: device });
  }
}
