import { AUDIENCES, ENTRY_KINDS } from '@rung/shared/profiles';
import { type NotNull, sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  type PgUUIDBuilderInitial,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { fileColumn, files } from '../media/media.tables';
import { idColumn, instantColumn, stampColumn } from '../platform/database/columns';

export const members = pgTable(
  'members',
  {
    id: idColumn(),
    /** Trimmed and in lower case. */
    email: text().notNull().unique(),
    displayName: text().notNull().default('New member'),
    headline: text().notNull().default(''),
    photoUrl: fileColumn('photo_id').references(() => files.url, { onDelete: 'set null' }),
    interests: text().array().notNull().default([]),
    audience: text({ enum: AUDIENCES }).notNull().default('seeker'),
    location: text(),
    summary: text(),
    links: text().array().notNull().default([]),
    phone: text(),
    contactEmail: text(),
    onboardedAt: instantColumn(),
    createdAt: stampColumn(),
  },
  (table) => [
    index('members_photo_id_index')
      .on(table.photoUrl)
      .where(sql`${table.photoUrl} is not null`),
  ],
);
export type MemberRow = typeof members.$inferSelect;

/** A member whose row this is; it goes when their account does. */
export function memberColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => members.id, { onDelete: 'cascade' });
}

/** Selects a `MemberSummary`. */
export const memberSummaryColumns = {
  id: members.id,
  displayName: members.displayName,
  headline: members.headline,
  photoUrl: members.photoUrl,
};

export const fields = pgTable(
  'fields',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    order: integer().notNull(),
  },
  (table) => [
    uniqueIndex('fields_user_id_name_index').on(table.userId, sql`lower(${table.name})`),
    index('fields_name_index').on(sql`lower(${table.name})`, table.userId),
  ],
);
export type FieldRow = typeof fields.$inferSelect;

export const entries = pgTable(
  'entries',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    fieldId: uuid()
      .notNull()
      .references(() => fields.id, { onDelete: 'cascade' }),
    kind: text({ enum: ENTRY_KINDS }).notNull(),
    title: text().notNull(),
    organization: text(),
    /** Set when the member picked an organization that is here. */
    orgId: uuid(),
    startDate: text(),
    endDate: text(),
    description: text(),
    fileUrl: fileColumn('file_id').references(() => files.url, { onDelete: 'set null' }),
    order: integer().notNull(),
  },
  (table) => [
    index().on(table.fieldId, table.order),
    index().on(table.userId),
    index('entries_file_id_index')
      .on(table.fileUrl)
      .where(sql`${table.fileUrl} is not null`),
  ],
);
export type EntryRow = typeof entries.$inferSelect;
