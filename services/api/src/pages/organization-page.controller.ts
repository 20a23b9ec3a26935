import { Controller } from '@nestjs/common';
import { organizationRoutes as routes } from '@rung/shared/organizations';
import { FollowService } from '../follows/follows.service';
import { OrganizationService } from '../organizations/organizations.service';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';

/** An organization's page, gathered from the domains that each hold a part. */
@Controller()
export class OrganizationPageController {
  constructor(
    private readonly organizations: OrganizationService,
    private readonly follows: FollowService,
  ) {}

  @Endpoint(routes.page)
  async page({ userId, params }: Call<typeof routes.page>): Promise<Answer<typeof routes.page>> {
    const [organization, standing] = await Promise.all([
      this.organizations.get(params.id),
      this.follows.standing(userId, params.id),
    ]);
    return { ...organization, ...standing };
  }
}
