import { MEDIA_TYPES, MEDIA_URL_PREFIX } from '@rung/shared/media';
import { boolean, customType, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { stampColumn } from '../platform/database/columns';

export function fileIdOf(url: string): string {
  return url.slice(MEDIA_URL_PREFIX.length);
}

export function fileUrlOf(id: string): string {
  return MEDIA_URL_PREFIX + id;
}

/** A file's id in the database and its URL in TypeScript. Every use of a file is a foreign key to `files.url`. */
export const fileColumn = customType<{ data: string; driverData: string }>({
  dataType: () => 'uuid',
  toDriver: fileIdOf,
  fromDriver: fileUrlOf,
});

export const files = pgTable(
  'files',
  {
    url: fileColumn('id').primaryKey(),
    /** Null once the uploader has left and the file, such as a logo, belongs to something that stays. */
    ownerId: uuid(),
    type: text({ enum: MEDIA_TYPES }).notNull(),
    contentType: text().notNull(),
    name: text().notNull(),
    bytes: integer().notNull(),
    width: integer(),
    height: integer(),
    isPublic: boolean().notNull().default(false),
    createdAt: stampColumn(),
  },
  (table) => [index().on(table.ownerId)],
);
export type StoredFile = typeof files.$inferSelect;
