import { Injectable } from '@nestjs/common';
import type { Page } from '@rung/shared/core';
import type { ApplicantFilters, ApplicantQuery, StatusCounts } from '@rung/shared/hiring';
import type { Match } from '@rung/shared/matching';
import { ApplicationService } from '../applications/applications.service';
import { ApplicationFits } from '../matching/application-fits';
import { Matcher } from '../matching/matcher';
import { VacancyService } from '../vacancies/vacancies.service';
import { applicantsCsv } from './applicants-csv';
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
    const scope = { adminId, vacancy: await this.vacancies.administered(adminId, vacancyId) };
    if (query.sort === 'fit') await this.fits.refresh(scope.vacancy);
    const [page, counts] = await Promise.all([
      this.queries.page(scope, query),
      this.queries.counts(scope, query),
    ]);
    const items = page.items.map((row) => ({
      ...row,
      match: this.matcher.match(scope.vacancy, row.snapshot, row.createdAt),
    }));
    return { ...page, items, counts };
  }

  async fit(userId: string, applicationId: string): Promise<Match> {
    const { vacancy, snapshot, createdAt } = await this.applications.inFull(
      await this.applications.seenBy(userId, applicationId),
    );
    return this.matcher.match(vacancy, snapshot, createdAt);
  }

  async csv(adminId: string, vacancyId: string, filters: ApplicantFilters): Promise<string> {
    const vacancy = await this.vacancies.administered(adminId, vacancyId);
    return applicantsCsv(vacancy.questions, await this.queries.all({ adminId, vacancy }, filters));
  }

  async ids(adminId: string, vacancyId: string, filters: ApplicantFilters): Promise<string[]> {
    return this.queries.ids(
      { adminId, vacancy: await this.vacancies.administered(adminId, vacancyId) },
      filters,
    );
  }
}
