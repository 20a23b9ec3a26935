import { Injectable } from '@nestjs/common';
import type { ApplicationStatus } from '@rung/shared/applications';
import { pathsAfterMove } from '@rung/shared/hiring';
import { appLinks } from '@rung/shared/links';
import { NotificationService } from '../notifications/notifications.service';
import { OrganizationService } from '../organizations/organizations.service';
import { LiveEvents } from '../platform/live-events';
import { MemberService } from '../profiles/members.service';
import { type ApplicationChange, ApplicationHooks } from './application-hooks';

type Wording = (name: string, title: string) => string;

const TO_APPLICANT: Partial<Record<ApplicationStatus, Wording>> = {
  viewed: (employer, title) => `${employer} viewed your application for ${title}.`,
  shortlisted: (employer, title) => `${employer} shortlisted you for ${title}.`,
  rejected: (employer, title) => `${employer} is not taking your application for ${title} further.`,
  hired: (employer, title) => `${employer} hired you as ${title}. Congratulations!`,
  withdrawn: (employer, title) => `You withdrew your application for ${title} at ${employer}.`,
};

const AFTER_STEPPING_BACK: Wording = (employer, title) =>
  `${employer} closed your application for ${title}, as you are no longer interested.`;

const TO_ADMINS: Partial<Record<ApplicationStatus, Wording>> = {
  submitted: (applicant, title) => `${applicant} applied for ${title}.`,
  withdrawn: (applicant, title) => `${applicant} withdrew their application for ${title}.`,
};

/** Tells both sides when an application arrives or moves. */
@Injectable()
export class ApplicationNotices {
  constructor(
    private readonly notifications: NotificationService,
    private readonly live: LiveEvents,
    private readonly members: MemberService,
    private readonly organizations: OrganizationService,
    hooks: ApplicationHooks,
  ) {
    hooks.submitted.listen((change) => this.announce(change, change.applicantName));
    hooks.moved.listen((change) => this.announce(change));
  }

  private async announce({ application, vacancy }: ApplicationChange, applicantName?: string): Promise<void> {
    const { id, status, userId } = application;
    const { adminIds, name } = await this.organizations.get(vacancy.orgId);

    const toApplicant =
      status === 'rejected' && application.steppedBackAt ? AFTER_STEPPING_BACK : TO_APPLICANT[status];
    if (toApplicant) {
      await this.notifications.notify([userId], {
        type: `application.${status}`,
        text: toApplicant(name, vacancy.title),
        targetPath: appLinks.application(id),
      });
    }
    const toAdmins = TO_ADMINS[status];
    if (toAdmins) {
      await this.notifications.notify(adminIds, {
        type: `applicant.${status}`,
        text: toAdmins(applicantName ?? (await this.members.get(userId)).displayName, vacancy.title),
        targetPath: appLinks.review(vacancy.id, id),
        actorId: userId,
      });
    }
    const shared = ['/opportunities', `/vacancies/${vacancy.id}`];
    this.live.publish([userId], 'stale', { paths: ['/applications', ...shared] });
    // A team moves a hundred applications in a sitting, so its own moves name no more than they change.
    const paths = [
      ...pathsAfterMove(vacancy.id, [id]),
      ...(toAdmins ? [...shared, '/vacancies/mine'] : []),
      ...(status === 'rejected' || status === 'hired' ? ['/opportunities'] : []),
    ];
    this.live.publish(adminIds, 'stale', { paths });
  }
}
