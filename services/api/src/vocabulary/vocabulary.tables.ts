import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { stampColumn } from '../platform/database/columns';
import type { Release } from './release';

/** What `rung import-vocabulary` added. A newer release of a source replaces the older. */
export const vocabularyReleases = pgTable('vocabulary_releases', {
  source: text().primaryKey(),
  content: jsonb().$type<Release>().notNull(),
  importedAt: stampColumn(),
});
