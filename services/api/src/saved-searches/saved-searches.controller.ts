import { Controller } from '@nestjs/common';
import { savedSearchRoutes as routes } from '@rung/shared/jobs';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { SavedSearchService } from './saved-searches.service';

@Controller()
export class SavedSearchesController {
  constructor(private readonly searches: SavedSearchService) {}

  @Endpoint(routes.create)
  create({ userId, body }: Call<typeof routes.create>): Promise<Answer<typeof routes.create>> {
    return this.searches.create(userId, body.criteria);
  }

  @Endpoint(routes.list)
  list({ userId, query }: Call<typeof routes.list>): Promise<Answer<typeof routes.list>> {
    return this.searches.page(userId, query);
  }

  @Endpoint(routes.detail)
  detail({ userId, params }: Call<typeof routes.detail>): Promise<Answer<typeof routes.detail>> {
    return this.searches.get(userId, params.id);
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
