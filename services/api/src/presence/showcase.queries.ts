import { Injectable } from '@nestjs/common';
import type { FeaturedItem } from '@rung/shared/presence';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { notBlocked, suspensions } from '../blocks/blocks.tables';
import { Database } from '../platform/database/database';
import { posts } from '../posts/posts.tables';
import { entries } from '../profiles/profiles.tables';
import { featuredPicks, type PublicProfileRow, publicProfiles } from './presence.tables';

const OPTIONS_OF_EACH_KIND = 30;

/** A table of what a member may feature. A post in a group stays in its group. */
function featurable(userId: string): SQL {
  return sql`(
    select id, 'achievement' as kind, title as text, left(coalesce(description, organization), 200) as detail
    from ${entries} where user_id = ${userId} and kind = 'achievement'
    union all
    select id, 'post', left(text, 200), null from ${posts} where user_id = ${userId} and group_id is null and not removed)`;
}

@Injectable()
export class ShowcaseQueries {
  constructor(private readonly db: Database) {}

  featured(viewerId: string, userId: string): Promise<FeaturedItem[]> {
    return this.db.rows(sql`
      select item.* from ${featuredPicks} pick join ${featurable(userId)} item on item.id in (pick.post_id, pick.entry_id)
      where pick.user_id = ${userId} and ${notBlocked(viewerId, sql`pick.user_id`)} order by pick.place`);
  }

  /** The newest of each kind, and whatever is featured now. */
  options(userId: string): Promise<FeaturedItem[]> {
    return this.db.rows(sql`
      select id, kind, text, detail from (
        select *, row_number() over (partition by kind order by id desc) as age from ${featurable(userId)} item) aged
      where age <= ${OPTIONS_OF_EACH_KIND}
        or id in (select coalesce(post_id, entry_id) from ${featuredPicks} where user_id = ${userId})
      order by kind, age`);
  }

  /** Gives how many of the ids were the member's to feature. */
  async feature(userId: string, ids: string[]): Promise<number> {
    await this.db.lock(`featuring ${userId}`);
    await this.db.orm.delete(featuredPicks).where(eq(featuredPicks.userId, userId));
    const picks = await this.db.rows(sql`
      insert into ${featuredPicks} (user_id, place, post_id, entry_id)
      select ${userId}, place, case when kind = 'post' then id end, case when kind <> 'post' then id end
      from unnest(${sql.param(ids)}::uuid[]) with ordinality asked(id, place) join ${featurable(userId)} item using (id)
      returning place`);
    return picks.length;
  }

  async pageOf(userId: string): Promise<PublicProfileRow | undefined> {
    return (await this.db.orm.select().from(publicProfiles).where(eq(publicProfiles.userId, userId)))[0];
  }

  /** Whose address this is. Others who want it wait from here. */
  async holderOf(handle: string): Promise<string | undefined> {
    await this.db.lock(`handle ${handle}`);
    return (await this.db.orm.select().from(publicProfiles).where(eq(publicProfiles.handle, handle)))[0]
      ?.userId;
  }

  async savePage(page: PublicProfileRow): Promise<void> {
    await this.db.orm
      .insert(publicProfiles)
      .values(page)
      .onConflictDoUpdate({ target: publicProfiles.userId, set: page });
  }

  async openPage(handle: string): Promise<PublicProfileRow | undefined> {
    const inGoodStanding = sql`${publicProfiles.userId} not in (select user_id from ${suspensions})`;
    const [page] = await this.db.orm
      .select()
      .from(publicProfiles)
      .where(and(eq(publicProfiles.handle, handle), eq(publicProfiles.enabled, true), inGoodStanding));
    return page;
  }
}
