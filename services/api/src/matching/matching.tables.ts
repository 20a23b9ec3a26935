import type { Match } from '@rung/shared/matching';
import { EMPLOYMENT_TYPES } from '@rung/shared/vacancies';
import {
  bigint,
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  json,
  type PgBigInt53BuilderInitial,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { type NotNull, sql } from 'drizzle-orm';
import { applications } from '../applications/applications.tables';
import { fields } from '../profiles/profiles.tables';
import { vacancies } from '../vacancies/vacancies.tables';

function fingerprintColumn(): NotNull<PgBigInt53BuilderInitial<''>> {
  return bigint({ mode: 'number' }).notNull();
}

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
const transactionId = customType<{ data: string }>({ dataType: () => 'xid8' });

/** What a `Mirror` reads. An update must set `writtenIn` again. */
const mirroredColumns = {
  postings: bytes()
    .notNull()
    .default(sql`''`),
  writtenIn: transactionId()
    .notNull()
    .default(sql`pg_current_xact_id()`),
};

/** Each distinct title is indexed once, however many fields and vacancies have it. No text is kept. */
export const indexedTitles = pgTable(
  'indexed_titles',
  {
    title: fingerprintColumn().primaryKey(),
    edition: fingerprintColumn(),
    ...mirroredColumns,
  },
  (table) => [index().on(table.writtenIn)],
);

export const indexedFields = pgTable(
  'indexed_fields',
  {
    item: integer().primaryKey().generatedAlwaysAsIdentity(),
    fieldId: uuid()
      .notNull()
      .unique()
      .references(() => fields.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    /** Of what was read, so that an unchanged field is left alone. */
    content: fingerprintColumn(),
    edition: fingerprintColumn(),
    ...mirroredColumns,
  },
  (table) => [index().on(table.userId), index().on(table.writtenIn)],
);

/** Exactly the open vacancies. Items rise in the order of publishing. */
export const indexedVacancies = pgTable(
  'indexed_vacancies',
  {
    item: integer().primaryKey().generatedAlwaysAsIdentity(),
    vacancyId: uuid()
      .notNull()
      .unique()
      .references(() => vacancies.id, { onDelete: 'cascade' }),
    title: fingerprintColumn(),
    /** Its words, with a space before and after each. */
    place: text().notNull(),
    remote: boolean().notNull(),
    type: text({ enum: EMPLOYMENT_TYPES }).notNull(),
    yearlyPay: doublePrecision(),
    currency: text(),
    /** The main names of the skills that it lists, or else mentions. */
    skills: text().array().notNull(),
    /** The skills that it mentions, in its own words, since reading an ad is the slow part of matching it. */
    mentioned: text().array().notNull().default([]),
    /** Of its employer, title and place. */
    listing: fingerprintColumn().default(0),
    edition: fingerprintColumn(),
    ...mirroredColumns,
  },
  (table) => [index().on(table.writtenIn)],
);

/** The match of what each applicant sent. Call `ApplicationFits.refresh` before ordering by it. */
export const applicationFits = pgTable(
  'application_fits',
  {
    applicationId: uuid()
      .primaryKey()
      .references(() => applications.id, { onDelete: 'cascade' }),
    vacancyId: uuid().notNull(),
    score: doublePrecision().notNull(),
    match: json().$type<Match>(),
    /** Of what the vacancy asked for when this was scored. */
    demand: fingerprintColumn(),
  },
  (table) => [
    index('application_fits_scores_index').on(
      table.vacancyId,
      table.demand,
      table.applicationId,
      table.score,
    ),
  ],
);
