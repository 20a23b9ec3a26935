import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { GroupInput, GroupRole } from '@rung/shared/groups';
import type { MemberSummary } from '@rung/shared/profiles';
import { and, desc, eq, getTableColumns, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { onlyRow } from '../platform/database/only-row';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import { pageByRank } from '../platform/database/ranked-paging';
import { members, memberSummaryColumns } from '../profiles/profiles.tables';
import { groupBans, groupMembers, type GroupRow, groups } from './groups.tables';

export type GroupView = GroupRow & { role: GroupRole | null };
export type GroupMemberView = MemberSummary & { role: GroupRole; joinedAt: Date };

const newestFirst = new TimeOrder(groups.createdAt, groups.id);
const longestStanding = new TimeOrder(groupMembers.joinedAt, groupMembers.userId, 'oldest');

function membershipOf(userId: string, groupId: string | typeof groups.id): SQL | undefined {
  return and(eq(groupMembers.groupId, groupId), eq(groupMembers.userId, userId));
}

@Injectable()
export class GroupQueries {
  constructor(private readonly db: Database) {}

  async insert(input: GroupInput): Promise<GroupRow> {
    return onlyRow(await this.db.orm.insert(groups).values(input).returning());
  }

  async byId(userId: string, id: string): Promise<GroupView | undefined> {
    const [group] = await this.views(userId, eq(groups.id, id), [], 1);
    return group;
  }

  async joinedBy(userId: string, query: PageQuery): Promise<Page<GroupView>> {
    const joined = and(isNotNull(groupMembers.role), newestFirst.after(query));
    return cutPage(await this.views(userId, joined, newestFirst.columns, query.limit + 1), query, creationOf);
  }

  async idsJoinedBy(userId: string): Promise<string[]> {
    const rows = await this.db.orm.select().from(groupMembers).where(eq(groupMembers.userId, userId));
    return rows.map(({ groupId }) => groupId).toSorted();
  }

  /** Groups that name one of the topics come first, then the largest. */
  suggestedTo(userId: string, topics: string[], query: PageQuery): Promise<Page<GroupView>> {
    const named = sql`(select count(*) from unnest(${sql.param(topics)}::text[]) topic
      where strpos(lower(${groups.name} || ' ' || ${groups.description}), lower(topic)) > 0)`;
    const open = and(
      isNull(groupMembers.role),
      sql`${groups.id} not in (select group_id from ${groupBans} where user_id = ${userId})`,
    );
    const order = [desc(named), desc(groups.memberCount), desc(groups.id)];
    return pageByRank(query, (offset, limit) => this.views(userId, open, order, limit, offset));
  }

  async membersOf(groupId: string, query: PageQuery): Promise<Page<GroupMemberView>> {
    const rows = await this.db.orm
      .select({ ...memberSummaryColumns, role: groupMembers.role, joinedAt: groupMembers.joinedAt })
      .from(groupMembers)
      .innerJoin(members, eq(members.id, groupMembers.userId))
      .where(and(eq(groupMembers.groupId, groupId), longestStanding.after(query)))
      .orderBy(...longestStanding.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, ({ joinedAt, id }) => [joinedAt, id]);
  }

  async addMember(groupId: string, userId: string): Promise<void> {
    await this.db.orm.insert(groupMembers).values({ groupId, userId, role: 'member' });
    await this.countMembers(groupId, 1);
  }

  async removeMember(groupId: string, userId: string): Promise<void> {
    await this.db.orm.delete(groupMembers).where(membershipOf(userId, groupId));
    await this.countMembers(groupId, -1);
  }

  async setOwner(groupId: string, ownerId: string | null): Promise<void> {
    await this.db.orm.update(groups).set({ ownerId }).where(eq(groups.id, groupId));
    if (ownerId)
      await this.db.orm.update(groupMembers).set({ role: 'owner' }).where(membershipOf(ownerId, groupId));
  }

  async ban(groupId: string, userId: string): Promise<void> {
    await this.db.orm.insert(groupBans).values({ groupId, userId }).onConflictDoNothing();
  }

  async isBanned(groupId: string, userId: string): Promise<boolean> {
    return (
      (await this.db.orm.$count(
        groupBans,
        and(eq(groupBans.groupId, groupId), eq(groupBans.userId, userId)),
      )) > 0
    );
  }

  private async countMembers(groupId: string, change: number): Promise<void> {
    await this.db.orm
      .update(groups)
      .set({ memberCount: sql`${groups.memberCount} + ${change}` })
      .where(eq(groups.id, groupId));
  }

  private views(
    userId: string,
    condition: SQL | undefined,
    order: SQL[],
    limit: number,
    offset = 0,
  ): Promise<GroupView[]> {
    return this.db.orm
      .select({ ...getTableColumns(groups), role: groupMembers.role })
      .from(groups)
      .leftJoin(groupMembers, membershipOf(userId, groups.id))
      .where(condition)
      .orderBy(...order)
      .limit(limit)
      .offset(offset);
  }
}
