import { Injectable } from '@nestjs/common';
import type { SearchHit, SearchKind } from '@rung/shared/search';
import { formatPlace } from '@rung/shared/vacancies';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { notBlocked } from '../blocks/blocks.tables';
import { groups } from '../groups/groups.tables';
import { organizations } from '../organizations/organizations.tables';
import { Database } from '../platform/database/database';
import { fields, members } from '../profiles/profiles.tables';
import { inOrderOf } from '../search-index/in-order';
import type { SearchDocument } from '../search-index/lexemes';
import { vacancies } from '../vacancies/vacancies.tables';

type Described = Omit<SearchHit, 'kind'>;

@Injectable()
export class SearchQueries {
  private readonly describers: Record<SearchKind, (ids: string[], userId: string) => Promise<Described[]>> = {
    person: (ids, userId) =>
      this.db.orm
        .select({
          id: members.id,
          title: members.displayName,
          subtitle: members.headline,
          imageUrl: members.photoUrl,
        })
        .from(members)
        .where(and(inArray(members.id, ids), notBlocked(userId, members.id))),

    organization: (ids) =>
      this.db.orm
        .select({
          id: organizations.id,
          title: organizations.name,
          subtitle: sql<string>`coalesce(${organizations.location}, left(${organizations.description}, 120))`,
          imageUrl: organizations.logoUrl,
        })
        .from(organizations)
        .where(inArray(organizations.id, ids)),

    job: async (ids) => {
      const rows = await this.db.orm
        .select({
          id: vacancies.id,
          title: vacancies.title,
          location: vacancies.location,
          remote: vacancies.remote,
          employer: organizations.name,
          imageUrl: organizations.logoUrl,
        })
        .from(vacancies)
        .innerJoin(organizations, eq(organizations.id, vacancies.orgId))
        .where(inArray(vacancies.id, ids));
      return rows.map((row) => ({
        ...row,
        subtitle: [row.employer, formatPlace(row)].filter(Boolean).join(' · '),
      }));
    },

    group: async (ids) => {
      const rows = await this.db.orm
        .select({ id: groups.id, title: groups.name, count: groups.memberCount })
        .from(groups)
        .where(inArray(groups.id, ids));
      return rows.map(({ count, ...row }) => ({
        ...row,
        subtitle: count === 1 ? '1 member' : `${count} members`,
        imageUrl: null,
      }));
    },
  };

  constructor(private readonly db: Database) {}

  /** The records that the member may see, in the order of `ids`. */
  async hits(kind: SearchKind, ids: string[], userId: string): Promise<SearchHit[]> {
    if (ids.length === 0) return [];
    return inOrderOf(ids, await this.describers[kind](ids, userId)).map((hit) => ({ ...hit, kind }));
  }

  /** Only what any member can read on the profile's header, and nothing before onboarding. */
  async memberDocuments(userIds: string[]): Promise<SearchDocument[]> {
    const rows = await this.db.orm
      .select({ member: members, fieldNames: sql<string>`coalesce(string_agg(${fields.name}, ', '), '')` })
      .from(members)
      .leftJoin(fields, eq(fields.userId, members.id))
      .where(and(inArray(members.id, userIds), isNotNull(members.onboardedAt)))
      .groupBy(members.id);
    return rows.map(({ member, fieldNames }) => ({
      id: member.id,
      listedAt: member.createdAt,
      title: member.displayName,
      headings: [member.headline, fieldNames, member.location ?? ''],
      text: '',
    }));
  }
}
