import { FOLLOW_TARGETS } from '@rung/shared/follows';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { stampColumn } from '../platform/database/columns';
import { memberColumn } from '../profiles/profiles.tables';

export const follows = pgTable(
  'follows',
  {
    followerId: memberColumn(),
    targetType: text({ enum: FOLLOW_TARGETS }).notNull(),
    /** A member or an organization; ids never collide. */
    targetId: uuid().notNull(),
    createdAt: stampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.targetId] }),
    index().on(table.targetId, table.createdAt),
    check('follows_not_self', sql`${table.followerId} <> ${table.targetId}`),
  ],
);
