import { Controller } from '@nestjs/common';
import { matchingRoutes as routes } from '@rung/shared/matching';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { PreferenceService } from '../preferences/preferences.service';
import { VocabularyService } from '../vocabulary/vocabulary.service';
import { Matcher } from './matcher';
import { indexedFields } from './matching.tables';
import { propose } from './proposals';

@Controller()
export class MatchingController {
  constructor(
    private readonly matcher: Matcher,
    private readonly vocabulary: VocabularyService,
    private readonly preferences: PreferenceService,
  ) {}

  @Endpoint(routes.propose)
  propose({ body }: Call<typeof routes.propose>): Promise<Answer<typeof routes.propose>> {
    return Promise.resolve(propose(this.vocabulary.current, body));
  }

  @Endpoint(routes.countFits)
  async countFits({ userId, body }: Call<typeof routes.countFits>): Promise<Answer<typeof routes.countFits>> {
    const view = await this.preferences.employerView(userId, body.orgId);
    return this.matcher.countFits(body, view.mayDiscover(indexedFields.userId, indexedFields.fieldId));
  }

  @Endpoint(routes.skillDemand)
  skillDemand({
    userId,
    params,
  }: Call<typeof routes.skillDemand>): Promise<Answer<typeof routes.skillDemand>> {
    return this.matcher.skillDemand(userId, params.id);
  }
}
