import {
  DEFAULT_REPLY_DAYS,
  EMPLOYMENT_TYPES,
  PAY_PERIODS,
  type Question,
  VACANCY_STATUSES,
} from '@rung/shared/vacancies';
import { getTableColumns, sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { organizations, organizationSummaryColumns } from '../organizations/organizations.tables';
import { idColumn, instantColumn, stampColumn } from '../platform/database/columns';

export const vacancies = pgTable(
  'vacancies',
  {
    id: idColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    title: text().notNull(),
    description: text().notNull().default(''),
    requirements: text().notNull().default(''),
    fieldTags: text().array().notNull().default([]),
    location: text().notNull().default(''),
    remote: boolean().notNull().default(false),
    type: text({ enum: EMPLOYMENT_TYPES }).notNull().default('full'),
    salaryMin: doublePrecision(),
    salaryMax: doublePrecision(),
    currency: text(),
    salaryPeriod: text({ enum: PAY_PERIODS }).notNull().default('year'),
    mustHave: text().array().notNull().default([]),
    niceToHave: text().array().notNull().default([]),
    minYears: doublePrecision(),
    replyDays: integer().notNull().default(DEFAULT_REPLY_DAYS),
    questions: jsonb().$type<Question[]>().notNull().default([]),
    questionsLocked: boolean().notNull().default(false),
    status: text({ enum: VACANCY_STATUSES }).notNull().default('draft'),
    publishedAt: instantColumn(),
    closesAt: instantColumn(),
    /** Applications that have not been withdrawn. */
    applicantCount: integer().notNull().default(0),
    /** Set by an import, which knows by it that a row is already here. */
    importKey: text(),
    createdAt: stampColumn(),
  },
  (table) => [
    index().on(table.orgId, table.createdAt, table.id),
    uniqueIndex()
      .on(table.orgId, table.importKey)
      .where(sql`${table.importKey} is not null`),
    index('vacancies_closing_index')
      .on(table.closesAt)
      .where(sql`${table.status} = 'open' and ${table.closesAt} is not null`),
  ],
);
export type VacancyRow = typeof vacancies.$inferSelect;
export type NewVacancy = typeof vacancies.$inferInsert;

/** Selects a `Vacancy`, from `vacancies` joined with `organizations`. */
export const vacancyColumns = { ...getTableColumns(vacancies), organization: organizationSummaryColumns };

const { description, requirements, ...shortColumns } = vacancyColumns;

/** Selects a `VacancySummary` from the same join, leaving the long texts unread. */
export const vacancySummaryColumns = shortColumns;
