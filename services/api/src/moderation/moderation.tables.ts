import { REPORT_TARGETS } from '@rung/shared/moderation';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { organizations } from '../organizations/organizations.tables';
import { idColumn, stampColumn } from '../platform/database/columns';
import { memberColumn, members } from '../profiles/profiles.tables';

export const moderators = pgTable('moderators', { userId: memberColumn().primaryKey() });

/** Open reports only: a verdict deletes every report about its target. */
export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    reporterId: uuid().references(() => members.id, { onDelete: 'set null' }),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    /** Who is behind the target: a member or an organization. */
    userId: uuid().references(() => members.id, { onDelete: 'cascade' }),
    orgId: uuid().references(() => organizations.id, { onDelete: 'cascade' }),
    excerpt: text().notNull(),
    targetPath: text().notNull(),
    reason: text().notNull(),
    createdAt: stampColumn(),
  },
  (table) => [
    unique().on(table.targetId, table.reporterId),
    index().on(table.createdAt, table.id),
    index().on(table.userId),
    index().on(table.reporterId),
  ],
);
export type ReportRow = typeof reports.$inferSelect;

/** Vacancies and organizations that a moderator removed. Neither can be open again. */
export const takedowns = pgTable('takedowns', { targetId: uuid().primaryKey(), createdAt: stampColumn() });
