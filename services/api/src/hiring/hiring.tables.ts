import type { Decision } from '@rung/shared/applications';
import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { applications } from '../applications/applications.tables';
import { organizations } from '../organizations/organizations.tables';
import { idColumn, instantColumn, stampColumn } from '../platform/database/columns';
import { memberColumn } from '../profiles/profiles.tables';
import { vacancies } from '../vacancies/vacancies.tables';

// Notes and ratings stay out of `applications`, so that nothing which an applicant reads can change with them.
export const teamNotes = pgTable(
  'team_notes',
  {
    id: idColumn(),
    applicationId: uuid()
      .notNull()
      .references(() => applications.id, { onDelete: 'cascade' }),
    authorId: memberColumn(),
    text: text().notNull(),
    createdAt: stampColumn(),
  },
  (table) => [index().on(table.applicationId, table.createdAt), index().on(table.authorId)],
);

export const teamRatings = pgTable(
  'team_ratings',
  {
    applicationId: uuid()
      .notNull()
      .references(() => applications.id, { onDelete: 'cascade' }),
    authorId: memberColumn(),
    stars: smallint().notNull(),
  },
  (table) => [primaryKey({ columns: [table.applicationId, table.authorId] }), index().on(table.authorId)],
);

export const messageTemplates = pgTable(
  'message_templates',
  {
    id: idColumn(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id, { onDelete: 'cascade' }),
    decision: text().$type<Decision>().notNull(),
    label: text().notNull(),
    text: text().notNull(),
    savedAt: stampColumn(),
  },
  (table) => [uniqueIndex().on(table.orgId, table.decision, table.label)],
);
export type MessageTemplateRow = typeof messageTemplates.$inferSelect;

/** Who has been counted as viewing a vacancy. Rows go once their day (in UTC) is over. */
export const vacancyViewers = pgTable(
  'vacancy_viewers',
  { day: date().notNull(), vacancyId: uuid().notNull(), userId: memberColumn() },
  (table) => [primaryKey({ columns: [table.day, table.vacancyId, table.userId] }), index().on(table.userId)],
);

export const vacancyViews = pgTable('vacancy_views', {
  vacancyId: uuid()
    .primaryKey()
    .references(() => vacancies.id, { onDelete: 'cascade' }),
  views: integer().notNull(),
});

/** Running totals of an organization's replies that have fallen due, so that reading them is one look-up. */
export const replyRecords = pgTable('reply_records', {
  orgId: uuid()
    .primaryKey()
    .references(() => organizations.id, { onDelete: 'cascade' }),
  due: integer().notNull(),
  onTime: integer().notNull(),
});

export const hiringDigests = pgTable('hiring_digests', {
  userId: memberColumn().primaryKey(),
  compiledAt: instantColumn().notNull(),
});
