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
    const [vacancy, standing] = await Promise.all([
      this.vacancies.visibleTo(userId, id),
      this.queries.standing(userId, id),
    ]);
    this.views.count(userId, id);
    const [match = null] = await this.matcher.matchMember(vacancy, userId);
    return { ...vacancy, ...found(standing, 'vacancy'), match };
  }
}
