import { Injectable } from '@nestjs/common';
import type { ApplicationStatus } from '@rung/shared/applications';
import { formatPlace } from '@rung/shared/vacancies';
import { type ApplicationChange, ApplicationHooks } from '../applications/application-hooks';
import { ChatService } from '../chat/chat.service';
import { now } from '../platform/clock';
import { notFound } from '../platform/http/refusals';
import { LiveEvents } from '../platform/live-events';
import type { VacancyBrief } from '../vacancies/vacancies.queries';
import { VacancyService } from '../vacancies/vacancies.service';
import type { NewOpportunity, OpportunityRow } from './opportunities.tables';
import { TrackingQueries } from './tracking.queries';

function factsOf(vacancy: VacancyBrief): Omit<NewOpportunity, 'userId'> {
  const { id, title, organization, salaryMin, salaryMax, currency, salaryPeriod } = vacancy;
  return {
    vacancyId: id,
    title,
    organization: organization.name,
    location: formatPlace(vacancy) || null,
    salaryMin,
    salaryMax,
    currency,
    salaryPeriod,
  };
}

/** Keeps a member's opportunities in step with the vacancies that they save, are invited to and apply for. */
@Injectable()
export class TrackingService {
  constructor(
    private readonly queries: TrackingQueries,
    private readonly vacancies: VacancyService,
    private readonly live: LiveEvents,
    applications: ApplicationHooks,
    chat: ChatService,
  ) {
    chat.sent.listen(async ({ senderId, recipientId }) => {
      if (await queries.markFollowedUp(senderId, recipientId))
        live.publish([senderId], 'stale', { paths: ['/opportunities', '/applications'] });
    });
    applications.submitted.listen((change) => this.follow(change, ['submitted']));
    applications.moved.listen((change) => this.follow(change, change.steps));
    vacancies.changed.listen(async (rows) => {
      const published = rows.filter(({ status }) => status !== 'draft');
      if (published.length > 0) await queries.followVacancies(published.map(({ id }) => id));
    });
  }

  async save(userId: string, vacancyId: string): Promise<void> {
    const vacancy = await this.vacancies.get(vacancyId);
    if (vacancy.status === 'draft') throw notFound('vacancy');
    await this.queries.upsert({ userId, ...factsOf(vacancy) }, { saved: true, archived: false });
  }

  async unsave(userId: string, vacancyId: string): Promise<void> {
    await this.queries.change(userId, vacancyId, { saved: false });
    await this.queries.release(userId, vacancyId);
  }

  /** Puts an employer's invitation under the member's Saved and Next up. */
  async addInvitation(userId: string, vacancy: VacancyBrief): Promise<OpportunityRow> {
    this.live.publish([userId], 'stale', { paths: ['/opportunities'] });
    return this.queries.upsert({ userId, ...factsOf(vacancy) }, { invitedAt: now(), archived: false });
  }

  /** The invitation was declined or taken back. The job stays if the member saved it or applied. */
  async dropInvitation(userId: string, vacancyId: string): Promise<void> {
    await this.queries.change(userId, vacancyId, { invitedAt: null });
    await this.queries.release(userId, vacancyId);
    this.live.publish([userId], 'stale', { paths: ['/opportunities'] });
  }

  private async follow(
    { application, vacancy }: ApplicationChange,
    steps: ApplicationStatus[],
  ): Promise<void> {
    const { id: applicationId, userId, status, fieldName, createdAt: appliedAt } = application;
    const facts = factsOf(vacancy);
    const sent = status === 'submitted' && {
      ...facts,
      fieldName,
      appliedAt,
      archived: false,
      followedUpAt: null,
    };
    const { id: opportunityId } = await this.queries.upsert(
      { userId, ...facts },
      { ...sent, applicationId, status, movedAt: now() },
    );
    await this.queries.recordMoves(steps.map((step) => ({ opportunityId, status: step })));
  }
}
