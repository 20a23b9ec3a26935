import { Controller } from '@nestjs/common';
import { searchRoutes as routes } from '@rung/shared/search';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { SearchService } from './search.service';

@Controller()
export class SearchController {
  constructor(private readonly searches: SearchService) {}

  @Endpoint(routes.everything)
  everything({ userId, query }: Call<typeof routes.everything>): Promise<Answer<typeof routes.everything>> {
    return this.searches.search(userId, query);
  }
}
