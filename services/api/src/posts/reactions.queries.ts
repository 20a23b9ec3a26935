import { Injectable } from '@nestjs/common';
import { type Page, type PageQuery, recordId } from '@rung/shared/core';
import type { MemberSummary } from '@rung/shared/profiles';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { notBlocked } from '../blocks/blocks.tables';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { cutPage, readCursor } from '../platform/database/paging';
import { members, memberSummaryColumns } from '../profiles/profiles.tables';
import { type CommentRow, comments, likes, posts } from './posts.tables';

export type CommentView = CommentRow & { author: MemberSummary };

// Ids rise with time, so this orders threads by their first comment.
const threadId = sql`coalesce(${comments.parentId}, ${comments.id})`;
const threadPosition = z.tuple([recordId, recordId]);

/** Likes and comments. Each change moves the post's count by the rows that it really touched. */
@Injectable()
export class ReactionQueries {
  constructor(private readonly db: Database) {}

  /** Whether the like is new. */
  async addLike(postId: string, userId: string): Promise<boolean> {
    const added = await this.db.orm
      .insert(likes)
      .values({ postId, userId })
      .onConflictDoNothing()
      .returning();
    await this.count('likeCount', added, 1);
    return added.length > 0;
  }

  /** The member's like of one post, or all their likes. */
  async removeLikes(userId: string, postId?: string): Promise<void> {
    const theirs = and(eq(likes.userId, userId), postId ? eq(likes.postId, postId) : undefined);
    await this.count('likeCount', await this.db.orm.delete(likes).where(theirs).returning(), -1);
  }

  async addComment(comment: typeof comments.$inferInsert): Promise<CommentRow> {
    const added = await this.db.orm.insert(comments).values(comment).returning();
    await this.count('commentCount', added, 1);
    return onlyRow(added);
  }

  removeComment(id: string): Promise<void> {
    return this.removeComments(eq(comments.id, id));
  }

  removeCommentsBy(authorId: string): Promise<void> {
    return this.removeComments(eq(comments.authorId, authorId));
  }

  async comment(id: string): Promise<CommentRow | undefined> {
    const [comment] = await this.db.orm.select().from(comments).where(eq(comments.id, id));
    return comment;
  }

  async commentsOn(userId: string, postId: string, query: PageQuery): Promise<Page<CommentView>> {
    const last = query.cursor ? readCursor(query.cursor, threadPosition) : undefined;
    const rows = await this.db.orm
      .select({ ...getTableColumns(comments), author: memberSummaryColumns })
      .from(comments)
      .innerJoin(members, eq(members.id, comments.authorId))
      .where(
        and(
          eq(comments.postId, postId),
          notBlocked(userId, comments.authorId),
          last && sql`(${threadId}, ${comments.id}) > (${last[0]}::uuid, ${last[1]}::uuid)`,
        ),
      )
      .orderBy(threadId, comments.id)
      .limit(query.limit + 1);
    return cutPage(rows, query, ({ parentId, id }) => [parentId ?? id, id]);
  }

  private async removeComments(condition: SQL): Promise<void> {
    await this.count('commentCount', await this.db.orm.delete(comments).where(condition).returning(), -1);
  }

  private async count(
    counter: 'likeCount' | 'commentCount',
    rows: { postId: string }[],
    sign: 1 | -1,
  ): Promise<void> {
    if (rows.length === 0) return;
    const postIds = sql`${sql.param(rows.map(({ postId }) => postId))}::uuid[]`;
    await this.db.orm
      .update(posts)
      .set({
        [counter]: sql`${posts[counter]} + ${sign} * cardinality(array_positions(${postIds}, ${posts.id}))`,
      })
      .where(sql`${posts.id} = any(${postIds})`);
  }
}
