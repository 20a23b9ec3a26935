import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, stampColumn } from '../platform/database/columns';
import { memberColumn } from '../profiles/profiles.tables';

export const passwords = pgTable('passwords', {
  userId: memberColumn().primaryKey(),
  hash: text().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: memberColumn(),
    /** That of the newest refresh token that has been used. */
    generation: integer().notNull().default(0),
    expiresAt: instantColumn().notNull(),
    createdAt: stampColumn(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
export type SessionRow = typeof sessions.$inferSelect;
