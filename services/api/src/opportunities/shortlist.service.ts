import { Injectable } from '@nestjs/common';
import type { Side } from '@rung/shared/applications';
import { appLinks } from '@rung/shared/links';
import type { NotificationType } from '@rung/shared/notifications';
import { ApplicationHooks } from '../applications/application-hooks';
import { ApplicationService } from '../applications/applications.service';
import type { ApplicationRow } from '../applications/applications.tables';
import { NotificationService } from '../notifications/notifications.service';
import { OrganizationService } from '../organizations/organizations.service';
import { now } from '../platform/clock';
import { againstRule } from '../platform/http/refusals';
import { LiveEvents } from '../platform/live-events';
import { MemberService } from '../profiles/members.service';
import { VacancyService } from '../vacancies/vacancies.service';
import { InterviewQueries } from './interviews.queries';
import { OfferQueries } from './offers.queries';
import { OpportunityService } from './opportunities.service';
import type { InterviewRow, OfferRow } from './opportunities.tables';

export type Progress = ApplicationRow & { interviews: InterviewRow[]; offers: OfferRow[] };
type EmployerLink = { opportunityId: string; applicationId: string; orgId: string };
/** Given the name of the side that acted, and the vacancy's title. */
type Wording = (actor: string, title: string) => string;

/** What the interviews and offers between an employer and a shortlisted applicant have in common. */
@Injectable()
export class ShortlistService {
  constructor(
    private readonly interviews: InterviewQueries,
    private readonly offers: OfferQueries,
    private readonly applications: ApplicationService,
    private readonly opportunities: OpportunityService,
    private readonly vacancies: VacancyService,
    private readonly organizations: OrganizationService,
    private readonly members: MemberService,
    private readonly notifications: NotificationService,
    private readonly live: LiveEvents,
    hooks: ApplicationHooks,
  ) {
    hooks.moved.listen(async ({ application: { id, status } }) => {
      if (status !== 'rejected' && status !== 'hired') return;
      await interviews.cancelPending(id);
      await offers.settle(id, status === 'hired' ? 'accepted' : 'retracted');
    });
  }

  async progress(userId: string, applicationId: string): Promise<Progress> {
    return {
      ...(await this.applications.seenBy(userId, applicationId)),
      interviews: await this.interviews.ofApplication(applicationId),
      offers: await this.offers.ofApplication(applicationId),
    };
  }

  /** A shortlisted application, locked so that the two sides' acts on it take turns. */
  async held(userId: string, applicationId: string, side: Side): Promise<ApplicationRow> {
    const application = await this.applications.heldBy(userId, applicationId, side);
    if (application.status !== 'shortlisted')
      throw againstRule('not_shortlisted', `This application is ${application.status}, not shortlisted.`);
    return application;
  }

  /** The columns that tie an employer's record to an application. */
  async linkTo({ id, userId, orgId }: ApplicationRow): Promise<EmployerLink> {
    return { opportunityId: await this.opportunities.idOfApplication(userId, id), applicationId: id, orgId };
  }

  async stepBack(userId: string, applicationId: string): Promise<void> {
    const application = await this.held(userId, applicationId, 'applicant');
    if (application.steppedBackAt) return;
    await this.recordNo(application);
    await this.tell(
      'admin',
      application,
      'interview.stepped_back',
      (name, title) => `${name} is no longer interested in ${title}.`,
    );
  }

  /** The applicant said no, which ends whatever was still open. */
  async recordNo({ id }: ApplicationRow): Promise<void> {
    await this.applications.setSteppedBack(id, now());
    await this.interviews.cancelPending(id);
    await this.offers.settle(id, 'declined');
  }

  /** Notifies one side of what the other did, and refreshes the open apps of both. */
  async tell(
    side: Side,
    application: ApplicationRow,
    type: NotificationType,
    wording: Wording,
  ): Promise<void> {
    const { id, userId, vacancyId, orgId } = application;
    const { title } = await this.vacancies.get(vacancyId);
    const { name, adminIds } = await this.organizations.get(orgId);
    if (side === 'applicant') {
      await this.notifications.notify([userId], {
        type,
        text: wording(name, title),
        targetPath: appLinks.application(id),
      });
    } else {
      const text = wording((await this.members.get(userId)).displayName, title);
      await this.notifications.notify(adminIds, {
        type,
        text,
        targetPath: appLinks.review(vacancyId, id),
        actorId: userId,
      });
    }
    this.live.publish([userId, ...adminIds], 'stale', {
      paths: ['/opportunities', '/applications', '/hiring', `/vacancies/${vacancyId}`],
    });
  }
}
