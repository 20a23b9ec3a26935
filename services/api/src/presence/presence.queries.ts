import { Injectable } from '@nestjs/common';
import type { PresenceFigures, PresenceMeasure } from '@rung/shared/presence';
import type { MemberSummary } from '@rung/shared/profiles';
import { desc, eq, type SQL, sql } from 'drizzle-orm';
import { notBlocked } from '../blocks/blocks.tables';
import { follows } from '../follows/follows.tables';
import { Database } from '../platform/database/database';
import { comments, likes, posts } from '../posts/posts.tables';
import { entries, fields, members, memberSummaryColumns } from '../profiles/profiles.tables';
import { recommendationRequests, recommendations } from '../recommendations/recommendations.tables';
import { presenceSights } from './presence.tables';

const BEST_POSTS = 3;
const RECOMMENDERS = 5;
const FOLLOWERS_READ = 500;

export interface DayCount {
  measure: PresenceMeasure;
  day: string;
  count: number;
}

export interface Recommender extends MemberSummary {
  workplace: string | null;
  field: string | null;
  mutual: boolean;
}

const dayOfCreation = sql`(created_at at time zone 'UTC')::date`;

/** A table of `measure, day, subject_id`. Someone who likes a post and comments twice in a day has reacted once. */
function eventsSince(userId: string, since: string): SQL {
  const ownPosts = sql`(select id from ${posts} where user_id = ${userId})`;
  return sql`(
    select kind as measure, day, subject_id from ${presenceSights} where user_id = ${userId} and day >= ${since}
    union all
    select 'reactions', day, post_id from (
      select post_id, user_id, ${dayOfCreation} as day from ${likes} where post_id in ${ownPosts}
      union select post_id, author_id, ${dayOfCreation} from ${comments} where post_id in ${ownPosts}) reactions
    where user_id <> ${userId} and day >= ${since})`;
}

@Injectable()
export class PresenceQueries {
  constructor(private readonly db: Database) {}

  /** Followers count on the day that they followed, or on `since` if that was earlier. */
  dayCounts(userId: string, since: string): Promise<DayCount[]> {
    return this.db.rows(sql`
      select measure, to_char(day, 'YYYY-MM-DD') as day, count(*)::int from (
        select measure, day from ${eventsSince(userId, since)} events
        union all
        select 'followers', greatest(${dayOfCreation}, ${since}::date) from ${follows} where target_id = ${userId}) counted
      group by measure, counted.day`);
  }

  bestPosts(userId: string, since: string): Promise<PresenceFigures['bestPosts']> {
    return this.db.rows(sql`
      select p.id, left(p.text, 200) as text, to_json(p.created_at) as "createdAt",
        count(*) filter (where measure = 'postViews')::int as views,
        count(*) filter (where measure = 'reactions')::int as reactions
      from ${eventsSince(userId, since)} events join ${posts} p on p.id = events.subject_id and not p.removed
      group by p.id order by reactions desc, views desc, p.id desc limit ${BEST_POSTS}`);
  }

  /** Followers who have neither been asked nor written: colleagues first, then peers, then mutual follows. */
  recommenders(userId: string): Promise<Recommender[]> {
    const ties = sql`(
      select follower_id as id,
        (select min(mine.organization) from ${entries} mine join ${entries} theirs
            on theirs.org_id = mine.org_id or lower(theirs.organization) = lower(mine.organization)
          where mine.user_id = ${userId} and theirs.user_id = follower_id
            and mine.kind = 'experience' and theirs.kind = 'experience') as workplace,
        (select min(mine.name) from ${fields} mine join ${fields} theirs on lower(theirs.name) = lower(mine.name)
          where mine.user_id = ${userId} and theirs.user_id = follower_id) as field,
        exists (select from ${follows} back where back.follower_id = ${userId} and back.target_id = latest.follower_id) as mutual
      from (select follower_id from ${follows} where target_id = ${userId}
        order by created_at desc limit ${FOLLOWERS_READ}) latest
      where ${notBlocked(userId, sql`follower_id`)} and follower_id not in (
        select author_id from ${recommendations} where subject_id = ${userId}
        union all select to_user_id from ${recommendationRequests} where from_user_id = ${userId})
      offset 0) ties`;
    return this.db.orm
      .select({
        ...memberSummaryColumns,
        workplace: sql<string | null>`ties.workplace`,
        field: sql<string | null>`ties.field`,
        mutual: sql<boolean>`ties.mutual`,
      })
      .from(members)
      .innerJoin(ties, eq(members.id, sql`ties.id`))
      .orderBy(sql`ties.workplace is null, ties.field is null, not ties.mutual`, desc(members.id))
      .limit(RECOMMENDERS);
  }
}
