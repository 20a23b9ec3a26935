import { Controller } from '@nestjs/common';
import { memberRoutes as routes } from '@rung/shared/profiles';
import { FollowService } from '../follows/follows.service';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { SightRecorder } from '../presence/sight-recorder';
import { EntryService } from '../profiles/entries.service';
import { MemberService } from '../profiles/members.service';
import { RecommendationService } from '../recommendations/recommendations.service';

/** A profile as others see it, gathered from the domains that each hold a part. */
@Controller()
export class MemberPageController {
  constructor(
    private readonly members: MemberService,
    private readonly entries: EntryService,
    private readonly follows: FollowService,
    private readonly recommendations: RecommendationService,
    private readonly sights: SightRecorder,
  ) {}

  @Endpoint(routes.profile)
  async profile({ userId, params }: Call<typeof routes.profile>): Promise<Answer<typeof routes.profile>> {
    const [member, entries, recommendations, standing] = await Promise.all([
      this.members.withFields(params.id),
      this.entries.ofMember(params.id),
      this.recommendations.shown(params.id),
      this.follows.standing(userId, params.id),
    ]);
    this.sights.note('profileViews', userId, member.id);
    const fields = member.fields.map((field) => ({
      ...field,
      entries: entries.filter(({ fieldId }) => fieldId === field.id),
      recommendations: recommendations.filter(({ fieldId }) => fieldId === field.id),
    }));
    return { ...member, ...standing, fields };
  }
}
