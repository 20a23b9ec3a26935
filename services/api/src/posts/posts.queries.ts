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
import { QueryVariants } from '../platform/database/query-variants';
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

const reader = sql.placeholder('userId');
const own = sql<boolean>`coalesce(${posts.userId} = ${reader}, ${administeredBy(reader, posts.orgId)})`;
const visible = and(or(not(posts.removed), own), notBlocked(reader, posts.authorId));

const viewColumns = {
  ...getTableColumns(posts),
  authorType: sql<Post['authorType']>`case when ${posts.orgId} is null then 'user' else 'org' end`,
  author: {
    name: sql<string>`coalesce(${members.displayName}, ${organizations.name})`,
    headline: sql<string>`coalesce(${members.headline}, '')`,
    imageUrl: sql`coalesce(${members.photoUrl}, ${organizations.logoUrl})`.mapWith(members.photoUrl),
  },
  groupName: groups.name,
  media: mediaOfPost,
  liked: sql<boolean>`exists (select from ${likes} where ${likes.postId} = ${posts.id} and ${likes.userId} = ${reader})`,
  own,
  removable: sql<boolean>`coalesce(${groups.ownerId} = ${reader}, false)`,
};

/** Takes the newest few of each source through its index, so the cost does not grow with all posts. */
function inFeed(count: number, after?: SQL): SQL {
  const newestOf = (sources: SQL, column: typeof posts.groupId | typeof posts.authorId): SQL => sql`
    select newest.* from (${sources}) source (id) cross join lateral (
      select ${posts.id}, ${posts.createdAt} from ${posts}
      where ${and(sql`${column} = source.id`, visible, after)}
      order by ${sql.join(newestFirst.columns, sql`, `)} limit ${count}) newest`;
  const authors = sql`
    select target_id from ${follows} where follower_id = ${reader}
    union select ${reader}::uuid
    union select ${organizations.id} from ${organizations} where ${administeredBy(reader, organizations.id)}`;
  const joined = sql`select group_id from ${groupMembers} where user_id = ${reader}`;
  return sql`${posts.id} = any(array(
    select id from (${newestOf(authors, posts.authorId)} union ${newestOf(joined, posts.groupId)}) merged
    order by created_at desc, id desc limit ${count}))`;
}

const SOURCE_COLUMNS = { post: posts.id, group: posts.groupId, author: posts.authorId };
type Source = keyof typeof SOURCE_COLUMNS | 'feed';

@Injectable()
export class PostQueries {
  private readonly views;

  constructor(private readonly db: Database) {
    this.views = new QueryVariants(
      'post_views',
      ({ source, count }: { source: Source; count: number }, after) => {
        const chosen =
          source === 'feed' ? inFeed(count, after) : eq(SOURCE_COLUMNS[source], sql.placeholder('id'));
        return db.orm
          .select(viewColumns)
          .from(posts)
          .leftJoin(members, eq(members.id, posts.userId))
          .leftJoin(organizations, eq(organizations.id, posts.orgId))
          .leftJoin(groups, eq(groups.id, posts.groupId))
          .where(and(chosen, visible, after))
          .orderBy(...newestFirst.columns)
          .limit(count);
      },
    );
  }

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
    const [post] = await this.views.run({ source: 'post', count: 1 }, { userId, id });
    return post;
  }

  feed(userId: string, query: PageQuery): Promise<Page<PostView>> {
    return this.page('feed', { userId }, query);
  }

  inGroup(userId: string, groupId: string, query: PageQuery): Promise<Page<PostView>> {
    return this.page('group', { userId, id: groupId }, query);
  }

  byAuthor(userId: string, authorId: string, query: PageQuery): Promise<Page<PostView>> {
    return this.page('author', { userId, id: authorId }, query);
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

  private async page(
    source: Source,
    values: { userId: string; id?: string },
    query: PageQuery,
  ): Promise<Page<PostView>> {
    const rows = await this.views.run({ source, count: query.limit + 1 }, values, newestFirst.after(query));
    return cutPage(rows, query, creationOf);
  }
}
