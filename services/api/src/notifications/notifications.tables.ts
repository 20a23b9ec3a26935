import type { NotificationType } from '@rung/shared/notifications';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../accounts/accounts.tables';
import { idColumn, stampColumn } from '../platform/database/columns';
import { memberColumn, members } from '../profiles/profiles.tables';

export const notifications = pgTable(
  'notifications',
  {
    id: idColumn(),
    userId: memberColumn(),
    /** The member whom the text names, if any. The notification goes when their account does. */
    actorId: uuid().references(() => members.id, { onDelete: 'cascade' }),
    type: text().$type<NotificationType>().notNull(),
    text: text().notNull(),
    targetPath: text().notNull(),
    read: boolean().notNull().default(false),
    createdAt: stampColumn(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.userId, table.targetPath)
      .where(sql`not ${table.read}`),
    index().on(table.actorId),
  ],
);
export type NotificationRow = typeof notifications.$inferSelect;

export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    userId: memberColumn(),
    /** A device that signs out is no longer the member's. */
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.sessionId)],
);
export type DeviceTokenRow = typeof deviceTokens.$inferSelect;
