import { Injectable } from '@nestjs/common';
import { type ApplicationStatus, canMove, type Side } from '@rung/shared/applications';
import type { Page } from '@rung/shared/core';
import type { MemberSummary } from '@rung/shared/profiles';
import { againstRule, forbidden, notFound, type Refusal } from '../platform/http/refusals';
import { ProfileHooks } from '../profiles/profile-hooks';
import type { VacancyBrief } from '../vacancies/vacancies.queries';
import { VacancyService } from '../vacancies/vacancies.service';
import { ApplicationHooks } from './application-hooks';
import { ApplicationQueries, type OwnApplicationsQuery } from './applications.queries';
import type { ApplicationMoveRow, ApplicationRow, Snapshots } from './applications.tables';

export type ApplicationWithVacancy = ApplicationRow & { vacancy: VacancyBrief };
export type FullApplication = ApplicationWithVacancy &
  Snapshots & { applicant: MemberSummary; history: ApplicationMoveRow[] };

const WRONG_SIDE: Record<Side, string> = {
  admin: 'Only the employer can do this.',
  applicant: 'Only the applicant can do this.',
};

/** Says what happened to the application, since the other side may have moved it a moment ago. */
function refusedMove(from: ApplicationStatus, to: ApplicationStatus): Refusal {
  const reason =
    from === 'submitted' && to !== 'submitted' && to !== 'withdrawn'
      ? 'Open this application before deciding on it.'
      : from === to
        ? `This application is already ${from}.`
        : `This application has been ${from}, so it cannot be ${to} now.`;
  return againstRule('invalid_move', reason);
}

@Injectable()
export class ApplicationService {
  constructor(
    private readonly queries: ApplicationQueries,
    private readonly hooks: ApplicationHooks,
    private readonly vacancies: VacancyService,
    profiles: ProfileHooks,
  ) {
    profiles.leaving.listen(async ({ userId }) => {
      for (const vacancyId of await queries.vacanciesCounting(userId))
        await vacancies.releaseApplicant(vacancyId);
    });
  }

  async ofMember(userId: string, query: OwnApplicationsQuery): Promise<Page<ApplicationWithVacancy>> {
    const page = await this.queries.ofMember(userId, query);
    return { ...page, items: await this.vacancies.attachTo(page.items) };
  }

  /** The application and the member's side of it. An admin who applies to their own vacancy is its applicant. */
  async seenBy(userId: string, id: string, lock = false): Promise<ApplicationRow & { side: Side }> {
    const application = await this.queries.byId(id, userId, lock);
    if (application?.userId === userId) return { ...application, side: 'applicant' };
    if (application?.viewerIsAdmin) return { ...application, side: 'admin' };
    throw notFound('application');
  }

  /** The application, locked until the transaction ends, for a member on the given side; others are refused. */
  async heldBy(userId: string, id: string, side: Side): Promise<ApplicationRow> {
    const application = await this.seenBy(userId, id, true);
    if (application.side !== side) throw forbidden(WRONG_SIDE[side]);
    return application;
  }

  async inFull(application: ApplicationRow): Promise<FullApplication> {
    const [vacancy, sent, history] = await Promise.all([
      this.vacancies.get(application.vacancyId),
      this.queries.whatWasSent(application),
      this.queries.history(application.id),
    ]);
    return { ...application, ...sent, vacancy, history };
  }

  async view(adminId: string, id: string): Promise<ApplicationRow> {
    const application = await this.heldBy(adminId, id, 'admin');
    return application.status === 'submitted' ? this.move(application, ['viewed'], adminId) : application;
  }

  async decide(adminId: string, id: string, status: ApplicationStatus): Promise<ApplicationRow> {
    return this.move(await this.heldBy(adminId, id, 'admin'), [status], adminId);
  }

  async withdraw(userId: string, id: string): Promise<ApplicationRow> {
    return this.move(await this.heldBy(userId, id, 'applicant'), ['withdrawn'], userId);
  }

  /** Records that a shortlisted applicant said no, which leaves the status for the employer to set. */
  setSteppedBack(id: string, at: Date | null): Promise<void> {
    return this.queries.setSteppedBack(id, at);
  }

  /** Takes a held application through each step in turn, and announces them as one change. */
  async move(held: ApplicationRow, steps: ApplicationStatus[], actorId: string): Promise<ApplicationRow> {
    const side: Side = actorId === held.userId ? 'applicant' : 'admin';
    let status = held.status;
    for (const step of steps) {
      if (!canMove(side, status, step)) throw refusedMove(status, step);
      status = step;
    }
    const application = await this.queries.setStatus(held.id, status);
    await this.queries.recordSteps(held.id, steps, actorId);
    if (status === 'withdrawn') await this.vacancies.releaseApplicant(held.vacancyId);
    const vacancy = await this.vacancies.get(held.vacancyId);
    await this.hooks.moved.run({ application, vacancy, steps, actorId });
    return application;
  }
}
