import { REQUEST_STATUSES } from '@rung/shared/recommendations';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, stampColumn } from '../platform/database/columns';
import { fields, memberColumn } from '../profiles/profiles.tables';

export const recommendationRequests = pgTable(
  'recommendation_requests',
  {
    id: idColumn(),
    fromUserId: memberColumn(),
    toUserId: memberColumn(),
    fieldId: uuid()
      .notNull()
      .references(() => fields.id, { onDelete: 'cascade' }),
    message: text(),
    status: text({ enum: REQUEST_STATUSES }).notNull().default('pending'),
    createdAt: stampColumn(),
  },
  (table) => [
    index().on(table.toUserId, table.createdAt, table.id),
    index().on(table.fromUserId, table.toUserId),
    index().on(table.fieldId),
  ],
);
export type RequestRow = typeof recommendationRequests.$inferSelect;

export const recommendations = pgTable(
  'recommendations',
  {
    id: idColumn(),
    authorId: memberColumn(),
    subjectId: memberColumn(),
    fieldId: uuid()
      .notNull()
      .references(() => fields.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    visible: boolean().notNull().default(true),
    createdAt: stampColumn(),
  },
  (table) => [
    index().on(table.subjectId, table.createdAt, table.id),
    index().on(table.authorId),
    index().on(table.fieldId),
    check('recommendations_not_self', sql`${table.authorId} <> ${table.subjectId}`),
  ],
);
export type RecommendationRow = typeof recommendations.$inferSelect;
