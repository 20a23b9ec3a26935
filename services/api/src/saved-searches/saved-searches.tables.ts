import type { JobCriteria } from '@rung/shared/jobs';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, stampColumn } from '../platform/database/columns';
import { memberColumn } from '../profiles/profiles.tables';
import { vacancies } from '../vacancies/vacancies.tables';

export const savedSearches = pgTable(
  'saved_searches',
  {
    id: idColumn(),
    userId: memberColumn(),
    criteria: jsonb().$type<JobCriteria>().notNull(),
    alerts: boolean().notNull().default(true),
    /** A vacancy that was published before this is not news. */
    newSince: stampColumn(),
    nextCheckAt: stampColumn(),
    createdAt: stampColumn(),
  },
  (table) => [
    uniqueIndex('saved_searches_distinct_index').on(table.userId, table.criteria),
    index('saved_searches_due_index')
      .on(table.nextCheckAt)
      .where(sql`${table.alerts}`),
  ],
);
export type SavedSearchRow = typeof savedSearches.$inferSelect;

/** What a member has been told of, by any of their searches. */
export const alertedVacancies = pgTable(
  'alerted_vacancies',
  {
    userId: memberColumn(),
    vacancyId: uuid()
      .notNull()
      .references(() => vacancies.id, { onDelete: 'cascade' }),
    createdAt: stampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.vacancyId] }),
    index().on(table.createdAt),
    index().on(table.vacancyId),
  ],
);
