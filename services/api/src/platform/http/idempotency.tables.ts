import { index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { stampColumn } from '../database/columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    /** The address, so that a key never answers for another request. */
    target: text().notNull(),
    answer: json(),
    createdAt: stampColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key, table.target] }), index().on(table.createdAt)],
);
