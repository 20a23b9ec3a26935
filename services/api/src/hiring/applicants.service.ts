import { Injectable } from '@nestjs/common';
import type { Page } from '@rung/shared/core';
import type { ApplicantFilters, ApplicantQuery, StatusCounts } from '@rung/shared/hiring';
import { VacancyService } from '../vacancies/vacancies.service';
import { applicantsCsv } from './applicants-csv';
import { ApplicantQueries, type ApplicantRow } from './applicants.queries';

@Injectable()
export class ApplicantService {
  constructor(
    private readonly queries: ApplicantQueries,
    private readonly vacancies: VacancyService,
  ) {}

  async list(
    adminId: string,
    vacancyId: string,
    query: ApplicantQuery,
  ): Promise<Page<ApplicantRow> & { counts: StatusCounts }> {
    const scope = { adminId, vacancy: await this.vacancies.administered(adminId, vacancyId) };
    const [page, counts] = await Promise.all([
      this.queries.page(scope, query),
      this.queries.counts(scope, query),
    ]);
    return { ...page, counts };
  }

  async csv(adminId: string, vacancyId: string, filters: ApplicantFilters): Promise<string> {
    const vacancy = await this.vacancies.administered(adminId, vacancyId);
    return applicantsCsv(vacancy.questions, await this.queries.forExport({ adminId, vacancy }, filters));
  }

  async ids(adminId: string, vacancyId: string, filters: ApplicantFilters): Promise<string[]> {
    return this.queries.ids(
      { adminId, vacancy: await this.vacancies.administered(adminId, vacancyId) },
      filters,
    );
  }
}
