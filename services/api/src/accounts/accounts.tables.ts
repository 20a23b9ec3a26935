import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, stampColumn } from '../platform/database/columns';
import { members } from '../profiles/profiles.tables';

export const passwords = pgTable('passwords', {
  userId: uuid()
    .primaryKey()
    .references(() => members.id, { onDelete: 'cascade' }),
  hash: text().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    /** That of the newest refresh token that has been used. */
    generation: integer().notNull().default(0),
    expiresAt: instantColumn().notNull(),
    createdAt: stampColumn(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
export type SessionRow = typeof sessions.$inferSelect;
