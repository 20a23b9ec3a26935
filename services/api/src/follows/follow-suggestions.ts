import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { SuggestedOrganization, SuggestedPerson } from '@rung/shared/follows';
import { and, desc, isNotNull, ne, not, type SQL, sql } from 'drizzle-orm';
import {
  administeredBy,
  organizations,
  organizationSummaryColumns,
} from '../organizations/organizations.tables';
import { Database } from '../platform/database/database';
import { pageByRank } from '../platform/database/ranked-paging';
import { members, memberSummaryColumns } from '../profiles/profiles.tables';

function notFollowedBy(userId: string, targetId: SQL): SQL {
  return sql`not exists (select from follows f where f.follower_id = ${userId} and f.target_id = ${targetId})`;
}

function reasonFor(sharedFields: string[], mutual: number): string {
  const reasons = [
    sharedFields.length > 0 && `Also in ${sharedFields.join(', ')}`,
    mutual > 0 && `Followed by ${mutual} ${mutual === 1 ? 'person' : 'people'} you follow`,
  ];
  return reasons.filter(Boolean).join(' · ') || 'New on Rung';
}

@Injectable()
export class FollowSuggestions {
  constructor(private readonly db: Database) {}

  people(userId: string, query: PageQuery): Promise<Page<SuggestedPerson>> {
    const sharedFields = sql<string[]>`array(
      select theirs.name from fields theirs join fields mine on lower(mine.name) = lower(theirs.name)
      where theirs.user_id = ${members}.id and mine.user_id = ${userId})`;
    const mutual = sql<number>`(
      select count(*)::int from follows theirs join follows mine on mine.target_id = theirs.follower_id
      where theirs.target_id = ${members}.id and mine.follower_id = ${userId})`;
    return pageByRank(query, async (offset, limit) => {
      const rows = await this.db.orm
        .select({ ...memberSummaryColumns, sharedFields, mutual })
        .from(members)
        .where(
          and(
            ne(members.id, userId),
            isNotNull(members.onboardedAt),
            notFollowedBy(userId, sql`${members}.id`),
          ),
        )
        .orderBy(desc(sql`cardinality(${sharedFields}) + ${mutual}`), desc(members.id))
        .offset(offset)
        .limit(limit);
      return rows.map((row) => ({ ...row, reason: reasonFor(row.sharedFields, row.mutual) }));
    });
  }

  organizations(userId: string, query: PageQuery): Promise<Page<SuggestedOrganization>> {
    const open = sql<number>`(
      select count(*)::int from vacancies v where v.org_id = ${organizations}.id and v.status = 'open')`;
    return pageByRank(query, async (offset, limit) => {
      const rows = await this.db.orm
        .select({ ...organizationSummaryColumns, open })
        .from(organizations)
        .where(
          and(not(administeredBy(userId, organizations.id)), notFollowedBy(userId, sql`${organizations}.id`)),
        )
        .orderBy(desc(open), desc(organizations.id))
        .offset(offset)
        .limit(limit);
      return rows.map((row) => ({
        ...row,
        reason: row.open > 0 ? `${row.open} open ${row.open === 1 ? 'vacancy' : 'vacancies'}` : 'New on Rung',
      }));
    });
  }
}
