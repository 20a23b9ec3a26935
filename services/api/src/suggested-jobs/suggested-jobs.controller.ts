import { Controller } from '@nestjs/common';
import { suggestedJobRoutes as routes } from '@rung/shared/jobs';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { SuggestedJobService } from './suggested-jobs.service';

@Controller()
export class SuggestedJobsController {
  constructor(private readonly suggestions: SuggestedJobService) {}

  @Endpoint(routes.list)
  list({ userId, query }: Call<typeof routes.list>): Promise<Answer<typeof routes.list>> {
    return this.suggestions.list(userId, query);
  }

  @Endpoint(routes.similar)
  similar({ userId, params, query }: Call<typeof routes.similar>): Promise<Answer<typeof routes.similar>> {
    return this.suggestions.similar(userId, params.id, query);
  }

  @Endpoint(routes.dismiss)
  dismiss({ userId, params }: Call<typeof routes.dismiss>): Promise<void> {
    return this.suggestions.dismiss(userId, params.id);
  }

  @Endpoint(routes.restore)
  restore({ userId, params }: Call<typeof routes.restore>): Promise<void> {
    return this.suggestions.restore(userId, params.id);
  }
}
