import { Injectable } from '@nestjs/common';
import type { HiringOverview, VacancyFunnel } from '@rung/shared/hiring';
import { VacancyService } from '../vacancies/vacancies.service';
import { FigureQueries, type Remit } from './figures.queries';
import { ViewCounter } from './view-counter';

const MOST_PRESSING = 5;

@Injectable()
export class FigureService {
  constructor(
    private readonly queries: FigureQueries,
    private readonly vacancies: VacancyService,
    private readonly views: ViewCounter,
  ) {}

  async funnel(adminId: string, vacancyId: string): Promise<VacancyFunnel> {
    await this.vacancies.administered(adminId, vacancyId);
    await this.views.write();
    return this.queries.funnel(vacancyId);
  }

  async overview(remit: Remit): Promise<HiringOverview> {
    const [pressing, pipeline, interviews, openOffers] = await Promise.all([
      this.queries.workloads(remit, MOST_PRESSING),
      this.queries.pipeline(remit),
      this.queries.interviewsThisWeek(remit),
      this.queries.openOffers(remit),
    ]);
    const totals = pressing[0]?.totals ?? { unopened: 0, dueSoon: 0, overdue: 0 };
    return { ...totals, interviews, openOffers, pipeline, pressing };
  }
}
