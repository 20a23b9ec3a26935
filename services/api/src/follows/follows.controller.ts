import { Controller } from '@nestjs/common';
import { followRoutes as routes, followSuggestionRoutes as suggested } from '@rung/shared/follows';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { FollowSuggestions } from './follow-suggestions';
import { FollowService } from './follows.service';

@Controller()
export class FollowsController {
  constructor(
    private readonly follows: FollowService,
    private readonly suggestions: FollowSuggestions,
  ) {}

  @Endpoint(routes.follow)
  async follow({ userId, params }: Call<typeof routes.follow>): Promise<Answer<typeof routes.follow>> {
    await this.follows.follow(userId, params);
    return { ...params, following: true };
  }

  @Endpoint(routes.unfollow)
  async unfollow({ userId, params }: Call<typeof routes.unfollow>): Promise<Answer<typeof routes.unfollow>> {
    await this.follows.unfollow(userId, params.targetId);
    return { ...params, following: false };
  }

  @Endpoint(suggested.people)
  people({ userId, query }: Call<typeof suggested.people>): Promise<Answer<typeof suggested.people>> {
    return this.suggestions.people(userId, query);
  }

  @Endpoint(suggested.organizations)
  organizations({
    userId,
    query,
  }: Call<typeof suggested.organizations>): Promise<Answer<typeof suggested.organizations>> {
    return this.suggestions.organizations(userId, query);
  }
}
