import type { CandidateCriteria } from '@rung/shared/candidates';
import { type NotNull, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  type PgUUIDBuilderInitial,
  primaryKey,
  real,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { organizations } from '../organizations/organizations.tables';
import { idColumn, stampColumn } from '../platform/database/columns';
import { fields, memberColumn } from '../profiles/profiles.tables';
import { tsvectorColumn } from '../text';
import { vacancies } from '../vacancies/vacancies.tables';

type Owner = NotNull<PgUUIDBuilderInitial<''>>;

const organizationColumn = (): Owner =>
  uuid()
    .notNull()
    .references(() => organizations.id, { onDelete: 'cascade' });

const vacancyColumn = (): Owner =>
  uuid()
    .notNull()
    .references(() => vacancies.id, { onDelete: 'cascade' });

/** One row for each field of each member, made only from what the profile shows. Preferences never touch it. */
export const candidateEntries = pgTable(
  'candidate_entries',
  {
    fieldId: uuid()
      .primaryKey()
      .references(() => fields.id, { onDelete: 'cascade' }),
    userId: memberColumn(),
    /** The same for all of a member's fields. */
    editedAt: stampColumn(),
    place: smallint().notNull(),
    /** As of `editedAt`. While a role is ongoing, the time since then counts too. */
    years: real().notNull(),
    ongoing: boolean().notNull(),
    lexemes: tsvectorColumn().notNull(),
    /** How to spell each filter's lexeme. */
    labels: jsonb().$type<Record<string, string>>().notNull(),
  },
  (table) => [
    index().on(table.editedAt, table.userId),
    index().on(table.userId),
    index().using('gin', table.lexemes).with({ gin_pending_list_limit: 256 }),
  ],
);
export type CandidateEntry = typeof candidateEntries.$inferInsert;

/** When an admin first saw a member among a vacancy's matches. */
export const candidateSightings = pgTable(
  'candidate_sightings',
  { vacancyId: vacancyColumn(), viewerId: memberColumn(), userId: memberColumn(), createdAt: stampColumn() },
  (table) => [
    primaryKey({ columns: [table.viewerId, table.vacancyId, table.userId] }),
    index().on(table.userId),
    index().on(table.vacancyId),
  ],
);

/** "Not a fit", which holds for the whole team. */
export const setAsideCandidates = pgTable(
  'set_aside_candidates',
  { vacancyId: vacancyColumn(), userId: memberColumn() },
  (table) => [primaryKey({ columns: [table.vacancyId, table.userId] }), index().on(table.userId)],
);

export const candidateLists = pgTable(
  'candidate_lists',
  { id: idColumn(), orgId: organizationColumn(), name: text().notNull(), createdAt: stampColumn() },
  (table) => [uniqueIndex('candidate_lists_name_index').on(table.orgId, sql`lower(${table.name})`)],
);
export type CandidateListRow = typeof candidateLists.$inferSelect;

export const listedCandidates = pgTable(
  'listed_candidates',
  {
    listId: uuid()
      .notNull()
      .references(() => candidateLists.id, { onDelete: 'cascade' }),
    userId: memberColumn(),
    /** The field to show them under, for as long as it exists and is in discovery. */
    fieldId: uuid().notNull(),
    createdAt: stampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.listId] }),
    index().on(table.listId, table.createdAt, table.userId),
  ],
);

export const candidateNotes = pgTable(
  'candidate_notes',
  {
    id: idColumn(),
    orgId: organizationColumn(),
    userId: memberColumn(),
    authorId: memberColumn(),
    text: text().notNull(),
    createdAt: stampColumn(),
  },
  (table) => [index().on(table.userId, table.orgId, table.createdAt), index().on(table.authorId)],
);
export type CandidateNoteRow = typeof candidateNotes.$inferSelect;

/** An admin's own, because what a search finds depends on who is looking. */
export const candidateSearches = pgTable(
  'candidate_searches',
  {
    id: idColumn(),
    orgId: organizationColumn(),
    adminId: memberColumn(),
    criteria: jsonb().$type<CandidateCriteria>().notNull(),
    alerts: boolean().notNull().default(true),
    nextCheckAt: stampColumn(),
    createdAt: stampColumn(),
  },
  (table) => [
    index().on(table.adminId, table.orgId),
    index()
      .on(table.nextCheckAt)
      .where(sql`${table.alerts}`),
  ],
);
export type CandidateSearchRow = typeof candidateSearches.$inferSelect;

/** The members that a saved search has already found. */
export const knownCandidates = pgTable(
  'known_candidates',
  {
    searchId: uuid()
      .notNull()
      .references(() => candidateSearches.id, { onDelete: 'cascade' }),
    userId: memberColumn(),
  },
  (table) => [primaryKey({ columns: [table.searchId, table.userId] }), index().on(table.userId)],
);
