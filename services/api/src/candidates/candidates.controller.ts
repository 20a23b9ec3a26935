import { Controller } from '@nestjs/common';
import { candidateRoutes as routes } from '@rung/shared/candidates';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { CandidateService } from './candidates.service';

@Controller()
export class CandidatesController {
  constructor(private readonly candidates: CandidateService) {}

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
    return this.candidates.detail(userId, params.userId, query);
  }

  @Endpoint(routes.setAside)
  setAside({ userId, params }: Call<typeof routes.setAside>): Promise<void> {
    return this.candidates.setAside(userId, params.id, params.userId);
  }

  @Endpoint(routes.restore)
  restore({ userId, params }: Call<typeof routes.restore>): Promise<void> {
    return this.candidates.restore(userId, params.id, params.userId);
  }
}
