import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { appLinks } from '@rung/shared/links';
import { MAX_TEAM_SIZE } from '@rung/shared/organizations';
import { BlockService } from '../blocks/blocks.service';
import { NotificationService } from '../notifications/notifications.service';
import type { OrganizationWithAdmins } from '../organizations/organizations.queries';
import { OrganizationService } from '../organizations/organizations.service';
import { Database } from '../platform/database/database';
import { againstRule, found } from '../platform/http/refusals';
import { LiveEvents } from '../platform/live-events';
import { type RateLimit, RateLimits } from '../platform/rate-limits';
import { MemberService } from '../profiles/members.service';
import { type InvitationRecord, TeamQueries, type TeamRecord } from './teams.queries';

const INVITATIONS: RateLimit = { name: 'team-invitations', times: 100, perSeconds: 24 * 3600 };

/** What an open app must read again when someone joins or leaves a team. */
const TEAM_PATHS = [
  '/organizations',
  '/team-invitations',
  '/vacancies',
  '/applications',
  '/hiring',
  '/candidates',
];

@Injectable()
export class TeamService {
  constructor(
    private readonly db: Database,
    private readonly queries: TeamQueries,
    private readonly organizations: OrganizationService,
    private readonly members: MemberService,
    private readonly blocks: BlockService,
    private readonly notifications: NotificationService,
    private readonly live: LiveEvents,
    private readonly limits: RateLimits,
  ) {}

  async team(adminId: string, orgId: string): Promise<TeamRecord> {
    await this.organizations.administered(adminId, orgId);
    return this.queries.team(orgId);
  }

  invitationsFor(userId: string, query: PageQuery): Promise<Page<InvitationRecord>> {
    return this.queries.invitationsFor(userId, query);
  }

  async invite(inviterId: string, orgId: string, userId: string): Promise<TeamRecord> {
    await this.takeTurn(orgId);
    const { name, adminIds } = await this.organizations.administered(inviterId, orgId);
    const { displayName } = await this.members.get(userId);
    await this.blocks.refuseIfBlocked(inviterId, userId);
    const { admins, invited } = await this.queries.team(orgId);
    if (adminIds.includes(userId)) throw againstRule('already_admin', `${displayName} is already an admin.`);
    if (invited.some(({ id }) => id === userId))
      throw againstRule('already_invited', `${displayName} is already invited.`);
    if (admins.length + invited.length >= MAX_TEAM_SIZE) {
      throw againstRule('team_full', `A team can have up to ${MAX_TEAM_SIZE} people.`);
    }
    await this.limits.spend(INVITATIONS, inviterId);
    await this.queries.invite({ orgId, userId, inviterId });
    await this.notifications.notifyAfresh(userId, {
      type: 'organization.invited',
      text: `${(await this.members.get(inviterId)).displayName} invited you to be an admin of ${name}.`,
      targetPath: appLinks.organization(orgId),
      actorId: inviterId,
    });
    this.live.publish([userId], 'stale', { paths: TEAM_PATHS });
    return this.queries.team(orgId);
  }

  async answer(userId: string, orgId: string, accepted: boolean): Promise<OrganizationWithAdmins> {
    await this.takeTurn(orgId);
    const { inviterId } = found(await this.queries.takeInvitation(orgId, userId), 'invitation');
    if (accepted) await this.queries.addAdmin(orgId, userId);
    const organization = await this.organizations.get(orgId);
    const { displayName } = await this.members.get(userId);
    await this.notifications.notify(accepted ? organization.adminIds : [inviterId], {
      type: accepted ? 'organization.joined' : 'organization.declined',
      text: `${displayName} ${accepted ? 'is now' : 'declined to be'} an admin of ${organization.name}.`,
      targetPath: appLinks.team(orgId),
      actorId: userId,
    });
    this.live.publish(organization.adminIds, 'stale', { paths: TEAM_PATHS });
    return organization;
  }

  async remove(adminId: string, orgId: string, userId: string): Promise<void> {
    await this.takeTurn(orgId);
    const { name, adminIds } = await this.organizations.administered(adminId, orgId);
    if (adminIds.every((id) => id === userId)) {
      throw againstRule('last_admin', 'An organization needs an admin. Invite another before you leave.');
    }
    await this.queries.remove(orgId, userId);
    if (adminIds.includes(userId)) {
      await this.notifications.notify([userId], {
        type: 'organization.removed',
        text: `You are no longer an admin of ${name}.`,
        targetPath: appLinks.organization(orgId),
        actorId: adminId,
      });
    }
    this.live.publish([...adminIds, userId], 'stale', { paths: TEAM_PATHS });
  }

  /** So that two admins who remove each other at once cannot both succeed. */
  private takeTurn(orgId: string): Promise<void> {
    return this.db.lock(`team:${orgId}`);
  }
}
