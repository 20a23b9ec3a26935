import { GROUP_ROLES } from '@rung/shared/groups';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, stampColumn } from '../platform/database/columns';
import { memberColumn, members } from '../profiles/profiles.tables';

export const groups = pgTable(
  'groups',
  {
    id: idColumn(),
    name: text().notNull(),
    description: text().notNull(),
    /** Null only while the group is empty; whoever joins next owns it. */
    ownerId: uuid().references(() => members.id, { onDelete: 'set null' }),
    memberCount: integer().notNull().default(0),
    createdAt: stampColumn(),
  },
  (table) => [index().on(table.ownerId)],
);
export type GroupRow = typeof groups.$inferSelect;

export const groupMembers = pgTable(
  'group_members',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    userId: memberColumn(),
    role: text({ enum: GROUP_ROLES }).notNull(),
    joinedAt: stampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.groupId] }),
    index().on(table.groupId, table.joinedAt, table.userId),
  ],
);

/** Those whom the owner removed. */
export const groupBans = pgTable(
  'group_bans',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    userId: memberColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.groupId] })],
);
