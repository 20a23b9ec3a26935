import { Controller } from '@nestjs/common';
import { recommendationRoutes as routes } from '@rung/shared/recommendations';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { RecommendationService } from './recommendations.service';
import { RequestService } from './requests.service';

@Controller()
export class RecommendationsController {
  constructor(
    private readonly recommendations: RecommendationService,
    private readonly requests: RequestService,
  ) {}

  @Endpoint(routes.request)
  request({ userId, body }: Call<typeof routes.request>): Promise<Answer<typeof routes.request>> {
    return this.requests.ask(userId, body);
  }

  @Endpoint(routes.incoming)
  incoming({ userId, query }: Call<typeof routes.incoming>): Promise<Answer<typeof routes.incoming>> {
    return this.requests.incoming(userId, query);
  }

  @Endpoint(routes.decline)
  decline({ userId, params }: Call<typeof routes.decline>): Promise<Answer<typeof routes.decline>> {
    return this.requests.decline(userId, params.id);
  }

  @Endpoint(routes.eligibility)
  async eligibility({
    userId,
    params,
  }: Call<typeof routes.eligibility>): Promise<Answer<typeof routes.eligibility>> {
    const { eligible, pending } = await this.recommendations.eligibility(userId, params.userId);
    return { eligible, requestedFieldId: pending[0]?.fieldId ?? null };
  }

  @Endpoint(routes.write)
  write({ userId, body }: Call<typeof routes.write>): Promise<Answer<typeof routes.write>> {
    return this.recommendations.write(userId, body);
  }

  @Endpoint(routes.received)
  received({ userId, query }: Call<typeof routes.received>): Promise<Answer<typeof routes.received>> {
    return this.recommendations.received(userId, query);
  }

  @Endpoint(routes.setVisible)
  setVisible({
    userId,
    params,
    body,
  }: Call<typeof routes.setVisible>): Promise<Answer<typeof routes.setVisible>> {
    return this.recommendations.setVisible(userId, params.id, body.visible);
  }
}
