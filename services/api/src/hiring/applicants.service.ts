import { Injectable } from '@nestjs/common';
import type { Page } from '@rung/shared/core';
import type { ApplicantFilters, ApplicantQuery, StatusCounts } from '@rung/shared/hiring';
import type { Match } from '@rung/shared/matching';
import { ApplicationService } from '../applications/applications.service';
import { ApplicationFits } from '../matching/application-fits';
import { Matcher } from '../matching/matcher';
import { VacancyService } from '../vacancies/vacancies.service';
import type { VacancyRecord } from '../vacancies/vacancies.queries';
import { anonymous, applicantsCsv } from './applicants-csv';
import { ApplicantQueries, type ApplicantRecord } from './applicants.queries';

@Injectable()
export class ApplicantService {
  constructor(
    private readonly queries: ApplicantQueries,
    private readonly vacancies: VacancyService,
    private readonly applications: ApplicationService,
    private readonly matcher: Matcher,
    private readonly fits: ApplicationFits,
  ) {}

  async list(
    adminId: string,
    vacancyId: string,
    query: ApplicantQuery,
  ): Promise<Page<ApplicantRecord & { match: Match }> & { counts: StatusCounts }> {
    const scope = await this.scopeOf(adminId, vacancyId, query);
    const [page, counts] = await Promise.all([
      this.queries.page(scope, query, this.matcher.demandKey(scope.vacancy)),
      this.queries.counts(scope, query),
    ]);
    return { ...page, items: await this.fits.completed(scope.vacancy, page.items), counts };
  }

  async fit(userId: string, applicationId: string): Promise<Match> {
    const { vacancy, snapshot, createdAt } = await this.applications.inFull(
      await this.applications.seenBy(userId, applicationId),
    );
    return this.matcher.match(vacancy, snapshot, createdAt);
  }

  async csv(
    adminId: string,
    vacancyId: string,
    query: ApplicantFilters & { hideNames?: boolean },
  ): Promise<string> {
    const scope = await this.scopeOf(adminId, vacancyId, query);
    const applicants = await this.queries.all(scope, query);
    return applicantsCsv(scope.vacancy.questions, query.hideNames ? applicants.map(anonymous) : applicants);
  }

  async ids(adminId: string, vacancyId: string, filters: ApplicantFilters): Promise<string[]> {
    return this.queries.ids(await this.scopeOf(adminId, vacancyId, filters), filters);
  }

  /** Refuses all but the vacancy's admins, and brings the stored fits up to date for a query that reads them. */
  private async scopeOf(
    adminId: string,
    vacancyId: string,
    { fit, sort }: Partial<ApplicantQuery>,
  ): Promise<{ adminId: string; vacancy: VacancyRecord }> {
    const vacancy = await this.vacancies.administered(adminId, vacancyId);
    if (fit || sort === 'fit') await this.fits.refresh(vacancy);
    return { adminId, vacancy };
  }
}
