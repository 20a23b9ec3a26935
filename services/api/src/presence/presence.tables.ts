import { SIGHT_KINDS } from '@rung/shared/presence';
import { sql } from 'drizzle-orm';
import { boolean, check, date, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { posts } from '../posts/posts.tables';
import { entries, memberColumn } from '../profiles/profiles.tables';

/** That someone saw a member or their post on a day. The viewer is kept only so that they count once. */
export const presenceSights = pgTable(
  'presence_sights',
  {
    userId: memberColumn(),
    day: date().notNull(),
    kind: text({ enum: SIGHT_KINDS }).notNull(),
    /** The post, or else the member. */
    subjectId: uuid().notNull(),
    viewerId: memberColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.day, table.kind, table.subjectId, table.viewerId] }),
    index().on(table.viewerId),
    index().using('brin', table.day),
  ],
);

export const featuredPicks = pgTable(
  'featured_picks',
  {
    userId: memberColumn(),
    place: smallint().notNull(),
    postId: uuid().references(() => posts.id, { onDelete: 'cascade' }),
    entryId: uuid().references(() => entries.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.place] }),
    index().on(table.postId),
    index().on(table.entryId),
    check('featured_picks_one_item', sql`(${table.postId} is null) <> (${table.entryId} is null)`),
  ],
);

export const publicProfiles = pgTable('public_profiles', {
  userId: memberColumn().primaryKey(),
  /** It stays the member's while the page is off, so that nobody else can take over their links. */
  handle: text().notNull().unique(),
  enabled: boolean().notNull(),
  fieldIds: uuid().array().notNull(),
});
export type PublicProfileRow = typeof publicProfiles.$inferSelect;
