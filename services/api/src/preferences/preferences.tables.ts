import { EMPLOYMENT_TYPES } from '@rung/shared/vacancies';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { memberColumn } from '../profiles/profiles.tables';

/** A member without a row has the defaults. An employer's query reads it only through an `EmployerView`. */
export const preferences = pgTable(
  'preferences',
  {
    userId: memberColumn().primaryKey(),
    openToWork: boolean().notNull().default(false),
    discoverable: boolean().notNull().default(true),
    places: text().array().notNull().default([]),
    remote: boolean().notNull().default(false),
    types: text({ enum: EMPLOYMENT_TYPES }).array().notNull().default([]),
    minPay: doublePrecision(),
    currency: text(),
    hiddenFromOrgIds: uuid().array().notNull().default([]),
    hiddenFieldIds: uuid().array().notNull().default([]),
    /** Where the member works now, as `workplaceKeys` gives it. */
    workplaces: text().array().notNull().default([]),
  },
  (table) => [
    index('preferences_open_index')
      .on(table.userId)
      .where(sql`${table.openToWork}`),
    index('preferences_withheld_index')
      .on(table.userId)
      .where(sql`not ${table.discoverable} or ${table.hiddenFieldIds} <> '{}'`),
  ],
);
export type PreferenceRow = typeof preferences.$inferSelect;

/** The condition that a member has left neither discovery nor taken this field out of it. */
export function inDiscovery(userId: SQLWrapper, fieldId: SQLWrapper): SQL<boolean> {
  // The first test repeats the index's own, so that only the few members who withhold anything are read.
  return sql`not exists (
    select from ${preferences} withheld
    where (not withheld.discoverable or withheld.hidden_field_ids <> '{}') and withheld.user_id = ${userId}
      and (not withheld.discoverable or ${fieldId} = any(withheld.hidden_field_ids)))`;
}
