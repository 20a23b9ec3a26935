import { Controller } from '@nestjs/common';
import { candidateRoutes as routes } from '@rung/shared/candidates';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { CandidateService } from './candidates.service';
import { VacancyMatchService } from './vacancy-matches.service';

@Controller()
export class CandidatesController {
  constructor(
    private readonly candidates: CandidateService,
    private readonly matches: VacancyMatchService,
  ) {}

  @Endpoint(routes.forVacancy)
  forVacancy({
    userId,
    params,
    query,
  }: Call<typeof routes.forVacancy>): Promise<Answer<typeof routes.forVacancy>> {
    return this.matches.page(userId, params.id, query);
  }

  @Endpoint(routes.search)
  search({ userId, query }: Call<typeof routes.search>): Promise<Answer<typeof routes.search>> {
    return this.candidates.search(userId, query);
  }

  @Endpoint(routes.counts)
  counts({ userId, query }: Call<typeof routes.counts>): Promise<Answer<typeof routes.counts>> {
    return this.candidates.counts(userId, query);
  }

  @Endpoint(routes.detail)
  detail({ userId, params, query }: Call<typeof routes.detail>): Promise<Answer<typeof routes.detail>> {
    return query.vacancyId
      ? this.matches.one(userId, query.vacancyId, { ...query, ...params })
      : this.candidates.detail(userId, params.userId, query);
  }

  @Endpoint(routes.setAside)
  setAside({ userId, params }: Call<typeof routes.setAside>): Promise<void> {
    return this.matches.setAside(userId, params.id, params.userId);
  }

  @Endpoint(routes.restore)
  restore({ userId, params }: Call<typeof routes.restore>): Promise<void> {
    return this.matches.restore(userId, params.id, params.userId);
  }
}
