import { Controller } from '@nestjs/common';
import { jobRoutes as routes } from '@rung/shared/jobs';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { JobDetailService } from './job-detail.service';
import { JobSearchService } from './job-search.service';

@Controller()
export class JobsController {
  constructor(
    private readonly searches: JobSearchService,
    private readonly details: JobDetailService,
  ) {}

  @Endpoint(routes.search)
  search({ userId, query }: Call<typeof routes.search>): Promise<Answer<typeof routes.search>> {
    return this.searches.search(userId, query);
  }

  @Endpoint(routes.filterValues)
  async filterValues({
    query,
  }: Call<typeof routes.filterValues>): Promise<Answer<typeof routes.filterValues>> {
    return { values: await this.searches.filterValues(query.filter, query.q) };
  }

  @Endpoint(routes.detail)
  detail({ userId, params }: Call<typeof routes.detail>): Promise<Answer<typeof routes.detail>> {
    return this.details.read(userId, params.id);
  }
}
