import { Controller } from '@nestjs/common';
import { candidateSearchRoutes as routes } from '@rung/shared/candidates';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { SavedCandidateSearchService } from './saved-searches.service';

@Controller()
export class SavedCandidateSearchesController {
  constructor(private readonly searches: SavedCandidateSearchService) {}

  @Endpoint(routes.all)
  all({ userId, params, query }: Call<typeof routes.all>): Promise<Answer<typeof routes.all>> {
    return this.searches.all(userId, params.orgId, query);
  }

  @Endpoint(routes.create)
  create({ userId, params, body }: Call<typeof routes.create>): Promise<Answer<typeof routes.create>> {
    return this.searches.create(userId, params.orgId, body.criteria);
  }

  @Endpoint(routes.detail)
  detail({ userId, params }: Call<typeof routes.detail>): Promise<Answer<typeof routes.detail>> {
    return this.searches.owned(userId, params.id);
  }

  @Endpoint(routes.update)
  update({ userId, params, body }: Call<typeof routes.update>): Promise<Answer<typeof routes.update>> {
    return this.searches.setAlerts(userId, params.id, body.alerts);
  }

  @Endpoint(routes.remove)
  remove({ userId, params }: Call<typeof routes.remove>): Promise<void> {
    return this.searches.remove(userId, params.id);
  }
}
