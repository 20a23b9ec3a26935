import { type AnyPgColumn, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { groups } from '../groups/groups.tables';
import { organizations } from '../organizations/organizations.tables';
import { instantColumn } from '../platform/database/columns';
import { members } from '../profiles/profiles.tables';
import { tsvectorColumn } from '../text';
import { vacancies } from '../vacancies/vacancies.tables';

/** One row for each record that can be found. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- only Drizzle can spell a table's type
function entriesTable(name: string, recordId: AnyPgColumn) {
  return pgTable(
    name,
    {
      id: uuid()
        .primaryKey()
        .references(() => recordId, { onDelete: 'cascade' }),
      listedAt: instantColumn().notNull(),
      /** What a minimum is compared with: a vacancy's yearly pay. */
      amount: doublePrecision().notNull(),
      lexemes: tsvectorColumn().notNull(),
    },
    (table) => [
      index().on(table.listedAt, table.id),
      // Every search reads the whole pending list, so it is kept far below the usual 4 MB.
      index().using('gin', table.lexemes).with({ gin_pending_list_limit: 256 }),
    ],
  );
}
export type EntriesTable = ReturnType<typeof entriesTable>;

export const vacancySearchEntries = entriesTable('vacancy_search_entries', vacancies.id);
export const memberSearchEntries = entriesTable('member_search_entries', members.id);
export const organizationSearchEntries = entriesTable('organization_search_entries', organizations.id);
export const groupSearchEntries = entriesTable('group_search_entries', groups.id);

/** What a typo may be corrected to. Words are never removed, so those of profiles are never added. */
export const knownWords = pgTable('known_words', { word: text().primaryKey() }, (table) => [
  index().using('btree', table.word.op('text_pattern_ops')),
]);
