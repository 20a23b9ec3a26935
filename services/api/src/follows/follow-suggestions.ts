import { Injectable } from '@nestjs/common';
import { counted, type Page, type PageQuery } from '@rung/shared/core';
import type { SuggestedOrganization, SuggestedPerson } from '@rung/shared/follows';
import { desc, eq, not, type SQL, sql } from 'drizzle-orm';
import { notBlocked } from '../blocks/blocks.tables';
import {
  administeredBy,
  organizations,
  organizationSummaryColumns,
} from '../organizations/organizations.tables';
import { Database } from '../platform/database/database';
import { pageByRank } from '../platform/database/ranked-paging';
import { fields, members, memberSummaryColumns } from '../profiles/profiles.tables';
import { vacancies } from '../vacancies/vacancies.tables';
import { follows } from './follows.tables';

// Bounds on what one request reads, so that its cost does not grow with the network.
const PER_FIELD = 5000;
const FOLLOWED_READ = 200;
const NEWCOMERS = 400;
const LATEST_VACANCIES = 1000;

function notFollowedBy(userId: string, targetId: SQL): SQL {
  return sql`${targetId} not in (select target_id from ${follows} where follower_id = ${userId})`;
}

function reasonToFollow(sharedFields: string[], mutual: number): string {
  const reasons = [
    sharedFields.length > 0 && `Also in ${sharedFields.join(', ')}`,
    mutual > 0 && `Followed by ${counted(mutual, 'person', 'people')} you follow`,
  ];
  return reasons.filter(Boolean).join(' · ') || 'Recently joined';
}

@Injectable()
export class FollowSuggestions {
  constructor(private readonly db: Database) {}

  /** A point for each shared field and each mutual follow. Newcomers fill the rest of the list. */
  people(userId: string, query: PageQuery): Promise<Page<SuggestedPerson>> {
    const ties = sql`
      select theirs.user_id as id, mine.name as field, 0 as mutual
      from ${fields} mine cross join lateral (
        select user_id from ${fields} where lower(name) = lower(mine.name)
        order by user_id desc limit ${PER_FIELD}) theirs
      where mine.user_id = ${userId}
      union all
      select theirs.target_id, null, 1
      from (select target_id from ${follows} where follower_id = ${userId} and target_type = 'user'
        order by created_at desc limit ${FOLLOWED_READ}) mine
      cross join lateral (select target_id from ${follows}
        where follower_id = mine.target_id and target_type = 'user' limit ${FOLLOWED_READ}) theirs
      union all
      (select id, null, 0 from ${members} where onboarded_at is not null order by id desc limit ${NEWCOMERS})`;

    return pageByRank(query, async (offset, limit) => {
      const ranked = sql`(
        select id, count(field) + sum(mutual) as score, sum(mutual)::int as mutual,
          array_remove(array_agg(field), null) as shared
        from (${ties}) ties
        where id <> ${userId} and ${notFollowedBy(userId, sql`id`)} and ${notBlocked(userId, sql`id`)}
        group by id order by score desc, id desc offset ${offset} limit ${limit}) ranked`;
      const rows = await this.db.orm
        .select({
          ...memberSummaryColumns,
          shared: sql<string[]>`ranked.shared`,
          mutual: sql<number>`ranked.mutual`,
        })
        .from(members)
        .innerJoin(ranked, eq(members.id, sql`ranked.id`))
        .orderBy(sql`ranked.score desc`, desc(members.id));
      return rows.map((row) => ({ ...row, reason: reasonToFollow(row.shared, row.mutual) }));
    });
  }

  /** Those lately hiring in the member's fields come first, then those hiring at all. */
  organizations(userId: string, query: PageQuery): Promise<Page<SuggestedOrganization>> {
    const signs = sql`
      select latest.org_id as id, 1 as hiring, (
        select min(mine.name) from ${fields} mine, unnest(latest.field_tags) tag
        where mine.user_id = ${userId} and lower(tag) = lower(mine.name)) as field
      from (select org_id, field_tags from ${vacancies} where status = 'open'
        order by id desc limit ${LATEST_VACANCIES}) latest
      union all
      (select id, 0, null from ${organizations} order by id desc limit ${NEWCOMERS})`;
    const ranked = sql`(
      select id, count(field) as score, sum(hiring)::int as hiring, min(field) as field
      from (${signs}) signs where ${notFollowedBy(userId, sql`id`)} group by id) ranked`;

    return pageByRank(query, async (offset, limit) => {
      const rows = await this.db.orm
        .select({
          ...organizationSummaryColumns,
          hiring: sql<number>`ranked.hiring`,
          field: sql<string | null>`ranked.field`,
        })
        .from(organizations)
        .innerJoin(ranked, eq(organizations.id, sql`ranked.id`))
        .where(not(administeredBy(userId, organizations.id)))
        .orderBy(sql`ranked.score desc, ranked.hiring desc`, desc(organizations.id))
        .offset(offset)
        .limit(limit);
      return rows.map((row) => ({
        ...row,
        reason: row.field ? `Hiring in ${row.field}` : row.hiring > 0 ? 'Hiring now' : 'Recently joined',
      }));
    });
  }
}
