import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import {
  type InvitationInput,
  INVITATIONS_PER_DAY,
  type InvitationsInput,
  type InvitationsReport,
} from '@rung/shared/invitations';
import { appLinks } from '@rung/shared/links';
import type { MemberSummary } from '@rung/shared/profiles';
import { subHours } from 'date-fns';
import { ApplicationHooks } from '../applications/application-hooks';
import { BlockService } from '../blocks/blocks.service';
import { NotificationService } from '../notifications/notifications.service';
import { TrackingService } from '../opportunities/tracking.service';
import { OrganizationService } from '../organizations/organizations.service';
import { now } from '../platform/clock';
import { againstRule, found, notFound, Refusal } from '../platform/http/refusals';
import { LiveEvents } from '../platform/live-events';
import { RateLimits } from '../platform/rate-limits';
import type { EmployerView } from '../preferences/employer-view';
import { PreferenceService } from '../preferences/preferences.service';
import type { VacancyBrief, VacancyRecord } from '../vacancies/vacancies.queries';
import { VacancyService } from '../vacancies/vacancies.service';
import { InvitationQueries, type ReceivedQuery, type SentInvitationRow } from './invitations.queries';
import type { InvitationRow } from './invitations.tables';

type Received = InvitationRow & { sender: MemberSummary | null; vacancy: VacancyBrief };

@Injectable()
export class InvitationService {
  constructor(
    private readonly queries: InvitationQueries,
    private readonly blocks: BlockService,
    private readonly limits: RateLimits,
    private readonly live: LiveEvents,
    private readonly notifications: NotificationService,
    private readonly organizations: OrganizationService,
    private readonly preferences: PreferenceService,
    private readonly tracking: TrackingService,
    private readonly vacancies: VacancyService,
    applications: ApplicationHooks,
  ) {
    applications.submitted.listen(async ({ application: { userId, vacancyId } }) => {
      for (const accepted of await queries.accept(userId, vacancyId)) await this.announceAnswer(accepted);
    });
    blocks.blocked.listen(async ({ blockerId, blockedId }) =>
      this.putAway(await queries.decline(blockerId, { senderId: blockedId })),
    );
  }

  async send(senderId: string, vacancyId: string, input: InvitationInput): Promise<InvitationRow> {
    const { vacancy, view } = await this.invitingTo(senderId, vacancyId);
    const invitation = await this.invite(view, vacancy, input);
    await this.finishSending(vacancy);
    return invitation;
  }

  /** Invites everyone who can be invited. Going over the daily limit refuses them all. */
  async sendMany(
    senderId: string,
    vacancyId: string,
    { userIds, message }: InvitationsInput,
  ): Promise<InvitationsReport> {
    const { vacancy, view } = await this.invitingTo(senderId, vacancyId);
    const report: InvitationsReport = { invited: [], skipped: [] };
    // In one order, so that two admins with overlapping choices take turns.
    for (const userId of [...new Set(userIds)].sort()) {
      try {
        await this.invite(view, vacancy, { userId, message });
        report.invited.push(userId);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        report.skipped.push({ userId, reason: error.message });
      }
    }
    await this.finishSending(vacancy);
    return report;
  }

  async sent(adminId: string, vacancyId: string, query: PageQuery): Promise<Page<SentInvitationRow>> {
    await this.vacancies.administered(adminId, vacancyId);
    return this.queries.sent(vacancyId, query);
  }

  async waitingFor(userId: string, query: ReceivedQuery): Promise<Page<Received>> {
    const page = await this.queries.waitingFor(userId, query);
    return { ...page, items: await this.vacancies.attachTo(page.items) };
  }

  async decline(userId: string, id: string): Promise<InvitationRow> {
    await this.putAway(await this.queries.decline(userId, { id }));
    const invitation = found(await this.queries.receivedBy(userId, id), 'invitation');
    if (invitation.status === 'accepted')
      throw againstRule('already_applied', 'You have already applied for this job.');
    return invitation;
  }

  private async invitingTo(
    senderId: string,
    vacancyId: string,
  ): Promise<{ vacancy: VacancyRecord; view: EmployerView }> {
    const vacancy = await this.vacancies.administered(senderId, vacancyId);
    const view = await this.preferences.employerView(senderId, vacancy.orgId);
    if (vacancy.status !== 'open')
      throw againstRule('vacancy_closed', 'You can only invite people to an open vacancy.');
    return { vacancy, view };
  }

  /** It refuses before it writes anything. */
  private async invite(
    view: EmployerView,
    vacancy: VacancyRecord,
    { userId, message }: InvitationInput,
  ): Promise<InvitationRow> {
    const { id: vacancyId, orgId, title, organization } = vacancy;
    const senderId = view.viewerId;
    if (userId === senderId) throw againstRule('self_invitation', 'You cannot invite yourself.');
    await this.blocks.refuseIfBlocked(senderId, userId);
    if (!(await this.queries.isDiscoverable(view, userId))) throw notFound('candidate');
    if (await this.queries.hasApplied(userId, vacancyId))
      throw againstRule('already_applied', 'This member has already applied for this vacancy.');

    const invitation = await this.queries.insert({ vacancyId, orgId, userId, senderId, message });
    if (!invitation)
      throw againstRule('already_invited', 'This member has already been invited to this vacancy.');
    await this.tracking.addInvitation(userId, vacancy);
    await this.notifications.notify([userId], {
      type: 'invitation.received',
      text: `${organization.name} invited you to apply for ${title}.`,
      targetPath: appLinks.job(vacancyId),
      actorId: senderId,
    });
    this.live.publish([userId], 'stale', { paths: ['/invitations'] });
    return invitation;
  }

  private async finishSending({ id, orgId }: VacancyRecord): Promise<void> {
    await this.refuseBeyondDailyLimit(orgId);
    await this.tellTeam(orgId, id);
  }

  private async refuseBeyondDailyLimit(orgId: string): Promise<void> {
    if (!this.limits.enforced) return;
    if ((await this.queries.countSince(orgId, subHours(now(), 24))) <= INVITATIONS_PER_DAY) return;
    throw new Refusal(429, {
      code: 'too_often',
      message: `An organization can send ${INVITATIONS_PER_DAY} invitations in 24 hours. Choose fewer people, or try again tomorrow.`,
    });
  }

  private async putAway(declined: InvitationRow[]): Promise<void> {
    for (const invitation of declined) {
      await this.tracking.dropInvitation(invitation.userId, invitation.vacancyId);
      await this.announceAnswer(invitation);
    }
  }

  private async announceAnswer({ userId, orgId, vacancyId }: InvitationRow): Promise<void> {
    this.live.publish([userId], 'stale', { paths: ['/invitations'] });
    await this.tellTeam(orgId, vacancyId);
  }

  private async tellTeam(orgId: string, vacancyId: string): Promise<void> {
    const { adminIds } = await this.organizations.get(orgId);
    this.live.publish(adminIds, 'stale', { paths: ['/candidates', `/vacancies/${vacancyId}`] });
  }
}
