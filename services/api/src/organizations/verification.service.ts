import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { appLinks } from '@rung/shared/links';
import { NotificationService } from '../notifications/notifications.service';
import { againstRule, notFound } from '../platform/http/refusals';
import type { OrganizationWithAdmins } from './organizations.queries';
import { OrganizationService } from './organizations.service';
import { type QueuedVerification, VerificationQueries } from './verification.queries';

@Injectable()
export class VerificationService {
  constructor(
    private readonly queries: VerificationQueries,
    private readonly organizations: OrganizationService,
    private readonly notifications: NotificationService,
  ) {
    // A moderator must not grant the mark to a name other than the one that they checked.
    organizations.changed.listen(({ orgId, renamed }) => renamed && queries.remove(orgId));
  }

  async standing(adminId: string, orgId: string): Promise<{ requestedAt: Date | null }> {
    await this.organizations.administered(adminId, orgId);
    return { requestedAt: await this.queries.requestedAt(orgId) };
  }

  async request(requesterId: string, orgId: string, note: string): Promise<{ requestedAt: Date | null }> {
    const { verified } = await this.organizations.administered(requesterId, orgId);
    if (verified) throw againstRule('already_verified', 'This organization is already verified.');
    await this.queries.save({ orgId, requesterId, note });
    return { requestedAt: await this.queries.requestedAt(orgId) };
  }

  queue(query: PageQuery): Promise<Page<QueuedVerification>> {
    return this.queries.queue(query);
  }

  async answer(orgId: string, granted: boolean): Promise<void> {
    if (!(await this.queries.remove(orgId))) throw notFound('request');
    await this.announce(await (granted ? this.organizations.verify(orgId) : this.organizations.get(orgId)));
  }

  /** The operator's say, which needs no request and answers any that is waiting. */
  async grant(orgId: string): Promise<OrganizationWithAdmins> {
    const organization = await this.organizations.verify(orgId);
    if (await this.queries.remove(orgId)) await this.announce(organization);
    return organization;
  }

  private announce({ id, name, verified, adminIds }: OrganizationWithAdmins): Promise<void> {
    return this.notifications.notify(adminIds, {
      type: 'organization.verification',
      text: verified
        ? `${name} is now verified.`
        : `We could not verify ${name}. You can ask again with more detail.`,
      targetPath: appLinks.organization(id),
    });
  }
}
