import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { fileColumn, files } from '../media/media.tables';
import { idColumn, stampColumn } from '../platform/database/columns';
import { memberColumn } from '../profiles/profiles.tables';

export const threads = pgTable(
  'threads',
  {
    id: idColumn(),
    /** The two members, lower id first, so that a pair has one thread. */
    firstId: memberColumn(),
    secondId: memberColumn(),
    lastSeq: integer().notNull().default(0),
  },
  (table) => [
    unique().on(table.firstId, table.secondId),
    index().on(table.secondId),
    check('threads_ordered', sql`${table.firstId} < ${table.secondId}`),
  ],
);

/** One member's side of a thread. */
export const threadSides = pgTable(
  'thread_sides',
  {
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    otherId: uuid().notNull(),
    /** False while a thread that the other member started has no message. */
    listed: boolean().notNull(),
    unreadCount: integer().notNull().default(0),
    updatedAt: stampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.userId] }),
    index().on(table.userId, table.updatedAt, table.threadId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: idColumn(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    senderId: uuid().notNull(),
    clientId: text(),
    text: text(),
    imageUrl: fileColumn('image_id').references(() => files.url, { onDelete: 'set null' }),
    createdAt: stampColumn(),
  },
  (table) => [
    unique().on(table.threadId, table.seq),
    unique().on(table.threadId, table.senderId, table.clientId),
    index('messages_image_id_index')
      .on(table.imageUrl)
      .where(sql`${table.imageUrl} is not null`),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
