import { Injectable } from '@nestjs/common';
import type { HiringOverview, VacancyFunnel, Workload } from '@rung/shared/hiring';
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
    const [workloads, pipeline, interviews, openOffers] = await Promise.all([
      this.queries.workloads(remit),
      this.queries.pipeline(remit),
      this.queries.interviewsThisWeek(remit),
      this.queries.openOffers(remit),
    ]);
    const total = (figure: keyof Workload): number => workloads.reduce((sum, row) => sum + row[figure], 0);
    return {
      unopened: total('unopened'),
      dueSoon: total('dueSoon'),
      overdue: total('overdue'),
      interviews,
      openOffers,
      pipeline,
      pressing: workloads.slice(0, MOST_PRESSING),
    };
  }
}
