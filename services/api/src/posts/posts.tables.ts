import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { groups } from '../groups/groups.tables';
import { fileColumn, files } from '../media/media.tables';
import { organizations } from '../organizations/organizations.tables';
import { idColumn, stampColumn } from '../platform/database/columns';
import { memberColumn, members } from '../profiles/profiles.tables';

export const posts = pgTable(
  'posts',
  {
    id: idColumn(),
    /** The author is a member or an organization, never both. */
    userId: uuid().references(() => members.id, { onDelete: 'cascade' }),
    orgId: uuid().references(() => organizations.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(user_id, org_id)`),
    groupId: uuid().references(() => groups.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    likeCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    removed: boolean().notNull().default(false),
    createdAt: stampColumn(),
  },
  (table) => [
    index().on(table.authorId, table.createdAt, table.id),
    index().on(table.groupId, table.createdAt, table.id),
    index().on(table.userId),
    check('posts_one_author', sql`(${table.userId} is null) <> (${table.orgId} is null)`),
  ],
);
export type PostRow = typeof posts.$inferSelect;

export const postFiles = pgTable(
  'post_files',
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    fileUrl: fileColumn('file_id')
      .notNull()
      .references(() => files.url),
  },
  (table) => [primaryKey({ columns: [table.postId, table.position] }), index().on(table.fileUrl)],
);

export const likes = pgTable(
  'likes',
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    userId: memberColumn(),
    createdAt: stampColumn(),
  },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.userId)],
);

export const comments = pgTable(
  'comments',
  {
    id: idColumn(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    authorId: memberColumn(),
    parentId: uuid(),
    text: text().notNull(),
    createdAt: stampColumn(),
  },
  (table) => [
    // Other people's replies outlive the comment that they answered.
    foreignKey({ columns: [table.parentId], foreignColumns: [table.id] }).onDelete('set null'),
    index('comments_thread_index').on(table.postId, sql`coalesce(${table.parentId}, ${table.id})`, table.id),
    index().on(table.parentId),
    index().on(table.authorId),
  ],
);
export type CommentRow = typeof comments.$inferSelect;
