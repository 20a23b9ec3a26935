import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { stampColumn } from '../platform/database/columns';
import { memberColumn } from '../profiles/profiles.tables';
import { vacancies } from '../vacancies/vacancies.tables';

/** The vacancies of which a member said "Not for me". */
export const dismissedJobs = pgTable(
  'dismissed_jobs',
  {
    userId: memberColumn(),
    vacancyId: uuid()
      .notNull()
      .references(() => vacancies.id, { onDelete: 'cascade' }),
    createdAt: stampColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.vacancyId] }), index().on(table.vacancyId)],
);
