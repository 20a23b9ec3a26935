import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { fileColumn, files } from '../media/media.tables';
import { idColumn, instantColumn, stampColumn } from '../platform/database/columns';
import { fields, memberColumn } from '../profiles/profiles.tables';

export const cvs = pgTable(
  'cvs',
  {
    id: idColumn(),
    userId: memberColumn(),
    url: fileColumn('file_id')
      .notNull()
      .references(() => files.url, { onDelete: 'cascade' }),
    name: text().notNull(),
    lastUsedAt: instantColumn(),
    createdAt: stampColumn(),
  },
  (table) => [index().on(table.userId), uniqueIndex('cvs_file_id_index').on(table.url)],
);

export const defaultCvs = pgTable(
  'default_cvs',
  {
    fieldId: uuid()
      .primaryKey()
      .references(() => fields.id, { onDelete: 'cascade' }),
    cvId: uuid()
      .notNull()
      .references(() => cvs.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.cvId)],
);
