import {
  type AdSnapshot,
  APPLICATION_STATUSES,
  type ProfileSnapshot,
  type ScreeningAnswer,
} from '@rung/shared/applications';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { fileColumn, files } from '../media/media.tables';
import { organizations } from '../organizations/organizations.tables';
import { idColumn, instantColumn, stampColumn } from '../platform/database/columns';
import { fields, memberColumn, members } from '../profiles/profiles.tables';
import { vacancies } from '../vacancies/vacancies.tables';

export const applications = pgTable(
  'applications',
  {
    id: idColumn(),
    vacancyId: uuid()
      .notNull()
      .references(() => vacancies.id),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    userId: memberColumn(),
    fieldId: uuid().references(() => fields.id, { onDelete: 'set null' }),
    fieldName: text().notNull(),
    coverNote: text(),
    cvUrl: fileColumn('cv_id').references(() => files.url),
    cvName: text(),
    answers: jsonb().$type<ScreeningAnswer[]>().notNull().default([]),
    status: text({ enum: APPLICATION_STATUSES }).notNull().default('submitted'),
    replyDueAt: instantColumn().notNull(),
    repliedAt: instantColumn(),
    /** When a shortlisted applicant said no, to the job or to its offer. */
    steppedBackAt: instantColumn(),
    /** When the admins are to be reminded to reply. Null once they have been, or need not be. */
    remindAt: instantColumn(),
    /** Whether the reply has fallen due and gone into the organization's record. */
    replyTallied: boolean().notNull().default(false),
    toldOfClosing: boolean().notNull().default(false),
    createdAt: stampColumn(),
    /** The applicant can read this, so only a change of status may touch it. */
    updatedAt: stampColumn(),
  },
  (table) => [
    uniqueIndex('applications_one_live_index')
      .on(table.userId, table.vacancyId)
      .where(sql`${table.status} <> 'withdrawn'`),
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.vacancyId, table.createdAt, table.id),
    index().on(table.vacancyId, table.status, table.userId),
    // It holds all that the hiring overview reads.
    index('applications_workload_index').on(
      table.orgId,
      table.status,
      table.vacancyId,
      table.userId,
      table.replyDueAt,
      table.repliedAt,
    ),
    index('applications_cv_id_index')
      .on(table.cvUrl)
      .where(sql`${table.cvUrl} is not null`),
    index().on(table.fieldId),
    index()
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
    index()
      .on(table.replyDueAt)
      .where(sql`not ${table.replyTallied}`),
  ],
);
export type ApplicationRow = typeof applications.$inferSelect;

/** What was sent and what it answered. Apart from `applications`, so that lists read narrow rows. */
export const applicationSnapshots = pgTable('application_snapshots', {
  applicationId: uuid()
    .primaryKey()
    .references(() => applications.id, { onDelete: 'cascade' }),
  snapshot: jsonb().$type<ProfileSnapshot>().notNull(),
  ad: jsonb().$type<AdSnapshot>().notNull(),
  searchText: text().notNull().default(''),
});
export type Snapshots = Omit<typeof applicationSnapshots.$inferSelect, 'applicationId' | 'searchText'>;

/** The CV and certificates that went with an application: they are kept, and its admins may open them. */
export const applicationFiles = pgTable(
  'application_files',
  {
    fileUrl: fileColumn('file_id')
      .notNull()
      .references(() => files.url),
    applicationId: uuid()
      .notNull()
      .references(() => applications.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.fileUrl, table.applicationId] }), index().on(table.applicationId)],
);

export const applicationMoves = pgTable(
  'application_moves',
  {
    id: idColumn(),
    applicationId: uuid()
      .notNull()
      .references(() => applications.id, { onDelete: 'cascade' }),
    status: text({ enum: APPLICATION_STATUSES }).notNull(),
    actorId: uuid().references(() => members.id, { onDelete: 'set null' }),
    createdAt: stampColumn(),
  },
  (table) => [index().on(table.applicationId, table.createdAt), index().on(table.actorId)],
);
export type ApplicationMoveRow = typeof applicationMoves.$inferSelect;
