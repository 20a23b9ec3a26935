import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { GroupInput } from '@rung/shared/groups';
import { Database } from '../platform/database/database';
import { Hook } from '../platform/hook';
import { againstRule, forbidden, found, notFound } from '../platform/http/refusals';
import { MemberService } from '../profiles/members.service';
import { ProfileHooks } from '../profiles/profile-hooks';
import { type GroupMemberView, GroupQueries, type GroupView } from './groups.queries';
import type { GroupRow } from './groups.tables';

@Injectable()
export class GroupService {
  readonly created = new Hook<GroupRow>();

  constructor(
    private readonly db: Database,
    private readonly queries: GroupQueries,
    private readonly members: MemberService,
    profiles: ProfileHooks,
  ) {
    profiles.leaving.listen(async ({ userId }) => {
      for (const groupId of await queries.idsJoinedBy(userId)) await this.leave(userId, groupId);
    });
  }

  async create(userId: string, input: GroupInput): Promise<GroupView> {
    const group = await this.queries.insert(input);
    await this.created.run(group);
    return this.join(userId, group.id);
  }

  async get(userId: string, id: string): Promise<GroupView> {
    return found(await this.queries.byId(userId, id), 'group');
  }

  joinedBy(userId: string, query: PageQuery): Promise<Page<GroupView>> {
    return this.queries.joinedBy(userId, query);
  }

  async suggestedTo(userId: string, query: PageQuery): Promise<Page<GroupView>> {
    const { fields, interests } = await this.members.withFields(userId);
    return this.queries.suggestedTo(userId, [...fields.map(({ name }) => name), ...interests], query);
  }

  async membersOf(userId: string, id: string, query: PageQuery): Promise<Page<GroupMemberView>> {
    await this.get(userId, id);
    return this.queries.membersOf(id, query);
  }

  async refuseOutsider(userId: string, id: string): Promise<void> {
    if (!(await this.get(userId, id)).role) throw forbidden('Join this group to take part in it.');
  }

  async join(userId: string, id: string): Promise<GroupView> {
    const group = await this.held(userId, id);
    if (group.role) return group;
    if (await this.queries.isBanned(id, userId))
      throw forbidden("This group's owner removed you, so you cannot rejoin.");
    await this.queries.addMember(id, userId);
    if (!group.ownerId) await this.queries.setOwner(id, userId);
    return this.get(userId, id);
  }

  async leave(userId: string, id: string): Promise<GroupView> {
    const { role } = await this.held(userId, id);
    if (role) await this.queries.removeMember(id, userId);
    if (role === 'owner') {
      const [heir] = (await this.queries.membersOf(id, { limit: 1 })).items;
      await this.queries.setOwner(id, heir?.id ?? null);
    }
    return this.get(userId, id);
  }

  async removeMember(ownerId: string, id: string, userId: string): Promise<void> {
    if ((await this.held(ownerId, id)).role !== 'owner')
      throw forbidden("Only the group's owner can do this.");
    if (userId === ownerId) throw againstRule('own_membership', 'Leave the group instead.');
    if (!(await this.get(userId, id)).role) throw notFound('member');
    await this.queries.removeMember(id, userId);
    await this.queries.ban(id, userId);
  }

  /** The group, with changes to its membership taking turns until the transaction ends. */
  private async held(userId: string, id: string): Promise<GroupView> {
    await this.db.lock(`group ${id}`);
    return this.get(userId, id);
  }
}
