import { Injectable } from '@nestjs/common';
import type { FieldMatch } from '@rung/shared/matching';
import { ViewCounter } from '../hiring/view-counter';
import { Matcher } from '../matching/matcher';
import { found } from '../platform/http/refusals';
import type { VacancyRecord } from '../vacancies/vacancies.queries';
import { VacancyService } from '../vacancies/vacancies.service';
import { JobQueries, type Standing } from './jobs.queries';

@Injectable()
export class JobDetailService {
  constructor(
    private readonly vacancies: VacancyService,
    private readonly queries: JobQueries,
    private readonly views: ViewCounter,
    private readonly matcher: Matcher,
  ) {}

  async read(userId: string, id: string): Promise<VacancyRecord & Standing & { match: FieldMatch | null }> {
    const job = found(await this.queries.detail(userId, id), 'vacancy');
    if (job.status === 'draft') await this.vacancies.visibleTo(userId, id);
    this.views.count(userId, id);
    const [match = null] = this.matcher.matchEach(
      this.matcher.indexedDemand(job, job.indexed),
      job.ownFields,
    );
    return { ...job, match };
  }
}
