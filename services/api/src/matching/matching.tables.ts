import { EMPLOYMENT_TYPES } from '@rung/shared/vacancies';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  type PgBigInt53BuilderInitial,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { NotNull } from 'drizzle-orm';
import { applications } from '../applications/applications.tables';
import { fields } from '../profiles/profiles.tables';
import { vacancies } from '../vacancies/vacancies.tables';

function fingerprintColumn(): NotNull<PgBigInt53BuilderInitial<''>> {
  return bigint({ mode: 'number' }).notNull();
}

/** Each distinct title is indexed once, however many fields and vacancies have it. No text is kept. */
export const indexedTitles = pgTable('indexed_titles', {
  title: fingerprintColumn().primaryKey(),
  edition: fingerprintColumn(),
});

// A postings table's key holds all its columns, so that ranking reads the index alone.

export const titlePostings = pgTable(
  'title_postings',
  { feature: fingerprintColumn(), title: fingerprintColumn(), weight: doublePrecision().notNull() },
  (table) => [primaryKey({ columns: [table.feature, table.title, table.weight] })],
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
    /** Main names where the vocabulary has them, whether listed or shown in an entry's text. */
    skills: text().array().notNull(),
    /** Read it through `yearsIn`. */
    tenure: integer().notNull(),
    /** Of what was read, so that an unchanged field is left alone. */
    content: fingerprintColumn(),
    edition: fingerprintColumn(),
  },
  (table) => [index().on(table.userId), index().using('gin', table.skills)],
);

export const fieldPostings = pgTable(
  'field_postings',
  {
    feature: fingerprintColumn(),
    item: integer()
      .notNull()
      .references(() => indexedFields.item, { onDelete: 'cascade' }),
    weight: doublePrecision().notNull(),
    tenure: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.feature, table.item, table.weight, table.tenure] }),
    index().on(table.item),
  ],
);

/** Exactly the open vacancies. Items rise in the order of publishing. */
export const indexedVacancies = pgTable('indexed_vacancies', {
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
  edition: fingerprintColumn(),
});

export const vacancyPostings = pgTable(
  'vacancy_postings',
  {
    feature: fingerprintColumn(),
    item: integer()
      .notNull()
      .references(() => indexedVacancies.item, { onDelete: 'cascade' }),
    weight: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.feature, table.item, table.weight] }), index().on(table.item)],
);

/** The score of what each applicant sent. Call `ApplicationFits.refresh` before ordering by it. */
export const applicationFits = pgTable(
  'application_fits',
  {
    applicationId: uuid()
      .primaryKey()
      .references(() => applications.id, { onDelete: 'cascade' }),
    vacancyId: uuid().notNull(),
    score: doublePrecision().notNull(),
    /** Of what the vacancy asked for when this was scored. */
    demand: fingerprintColumn(),
  },
  (table) => [index().on(table.vacancyId, table.score, table.applicationId)],
);
