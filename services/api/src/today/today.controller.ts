import { Controller } from '@nestjs/common';
import { todayRoutes as routes } from '@rung/shared/today';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { TodayQueries } from './today.queries';

@Controller()
export class TodayController {
  constructor(private readonly queries: TodayQueries) {}

  @Endpoint(routes.summary)
  summary({ userId }: Call<typeof routes.summary>): Promise<Answer<typeof routes.summary>> {
    return this.queries.summary(userId);
  }
}
