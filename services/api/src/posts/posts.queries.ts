import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { Post, PostMedia } from '@rung/shared/posts';
import { and, eq, getTableColumns, not, or, type SQL, sql } from 'drizzle-orm';
import { notBlocked } from '../blocks/blocks.tables';
import { follows } from '../follows/follows.tables';
import { groupMembers, groups } from '../groups/groups.tables';
import { files, fileUrlOf } from '../media/media.tables';
import { administeredBy, organizations } from '../organizations/organizations.tables';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import { members } from '../profiles/profiles.tables';
import { likes, postFiles, type PostRow, posts } from './posts.tables';

export type PostView = PostRow & Omit<Post, 'createdAt'>;

const newestFirst = new TimeOrder(posts.createdAt, posts.id);

const mediaOfPost = sql`array(
  select json_build_object('url', f.id, 'type', f.type, 'width', f.width, 'height', f.height)
  from ${postFiles} used join ${files} f on f.id = used.file_id
  where used.post_id = ${posts.id} order by used.position)`.mapWith((media: PostMedia[]) =>
  media.map((file) => ({ ...file, url: fileUrlOf(file.url) })),
);

function writtenBy(userId: string): SQL<boolean> {
  return sql`coalesce(${posts.userId} = ${userId}, ${administeredBy(userId, posts.orgId)})`;
}

function visibleTo(userId: string): SQL | undefined {
  return and(or(not(posts.removed), writtenBy(userId)), notBlocked(userId, posts.authorId));
}

@Injectable()
export class PostQueries {
  constructor(private readonly db: Database) {}

  async insert(post: typeof posts.$inferInsert, fileUrls: string[]): Promise<string> {
    const { id: postId } = onlyRow(await this.db.orm.insert(posts).values(post).returning());
    if (fileUrls.length > 0) {
      await this.db.orm
        .insert(postFiles)
        .values(fileUrls.map((fileUrl, position) => ({ postId, position, fileUrl })));
    }
    return postId;
  }

  async byId(userId: string, id: string): Promise<PostView | undefined> {
    const [post] = await this.views(userId, eq(posts.id, id), 1);
    return post;
  }

  /** Takes the newest few of each source through its index, so the cost does not grow with all posts. */
  feed(userId: string, query: PageQuery): Promise<Page<PostView>> {
    const newestOf = (sources: SQL, column: typeof posts.groupId | typeof posts.authorId): SQL => sql`
      select newest.* from (${sources}) source (id) cross join lateral (
        select ${posts.id}, ${posts.createdAt} from ${posts}
        where ${and(sql`${column} = source.id`, visibleTo(userId), newestFirst.after(query))}
        order by ${sql.join(newestFirst.columns, sql`, `)} limit ${query.limit + 1}) newest`;
    const authors = sql`
      select target_id from ${follows} where follower_id = ${userId}
      union select ${userId}::uuid
      union select ${organizations.id} from ${organizations} where ${administeredBy(userId, organizations.id)}`;
    const joined = sql`select group_id from ${groupMembers} where user_id = ${userId}`;
    const chosen = sql`${posts.id} = any(array(
      select id from (${newestOf(authors, posts.authorId)} union ${newestOf(joined, posts.groupId)}) merged
      order by created_at desc, id desc limit ${query.limit + 1}))`;
    return this.page(userId, chosen, query);
  }

  inGroup(userId: string, groupId: string, query: PageQuery): Promise<Page<PostView>> {
    return this.page(userId, eq(posts.groupId, groupId), query);
  }

  byAuthor(userId: string, authorId: string, query: PageQuery): Promise<Page<PostView>> {
    return this.page(userId, eq(posts.authorId, authorId), query);
  }

  async fileUrlsOf(id: string): Promise<string[]> {
    const rows = await this.db.orm.select().from(postFiles).where(eq(postFiles.postId, id));
    return rows.map(({ fileUrl }) => fileUrl);
  }

  async markRemoved(id: string): Promise<void> {
    await this.db.orm.update(posts).set({ removed: true }).where(eq(posts.id, id));
  }

  async erase(id: string): Promise<void> {
    await this.db.orm.delete(posts).where(eq(posts.id, id));
  }

  private async page(userId: string, condition: SQL, query: PageQuery): Promise<Page<PostView>> {
    return cutPage(
      await this.views(userId, and(condition, newestFirst.after(query)), query.limit + 1),
      query,
      creationOf,
    );
  }

  private views(userId: string, condition: SQL | undefined, limit: number): Promise<PostView[]> {
    return this.db.orm
      .select({
        ...getTableColumns(posts),
        authorType: sql<Post['authorType']>`case when ${posts.orgId} is null then 'user' else 'org' end`,
        author: {
          name: sql<string>`coalesce(${members.displayName}, ${organizations.name})`,
          headline: sql<string>`coalesce(${members.headline}, '')`,
          imageUrl: sql`coalesce(${members.photoUrl}, ${organizations.logoUrl})`.mapWith(members.photoUrl),
        },
        groupName: groups.name,
        media: mediaOfPost,
        liked: sql<boolean>`exists (select from ${likes} where ${likes.postId} = ${posts.id} and ${likes.userId} = ${userId})`,
        own: writtenBy(userId),
        removable: sql<boolean>`coalesce(${groups.ownerId} = ${userId}, false)`,
      })
      .from(posts)
      .leftJoin(members, eq(members.id, posts.userId))
      .leftJoin(organizations, eq(organizations.id, posts.orgId))
      .leftJoin(groups, eq(groups.id, posts.groupId))
      .where(and(condition, visibleTo(userId)))
      .orderBy(...newestFirst.columns)
      .limit(limit);
  }
}
