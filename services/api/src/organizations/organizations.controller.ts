import { Controller } from '@nestjs/common';
import { organizationRoutes as routes, verificationRoutes as marks } from '@rung/shared/organizations';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { OrganizationService } from './organizations.service';
import { VerificationService } from './verification.service';

@Controller()
export class OrganizationsController {
  constructor(
    private readonly organizations: OrganizationService,
    private readonly verification: VerificationService,
  ) {}

  @Endpoint(routes.create)
  create({ userId, body }: Call<typeof routes.create>): Promise<Answer<typeof routes.create>> {
    return this.organizations.create(userId, body);
  }

  @Endpoint(routes.mine)
  mine({ userId, query }: Call<typeof routes.mine>): Promise<Answer<typeof routes.mine>> {
    return this.organizations.administeredBy(userId, query);
  }

  @Endpoint(routes.update)
  update({ userId, params, body }: Call<typeof routes.update>): Promise<Answer<typeof routes.update>> {
    return this.organizations.update(userId, params.id, body);
  }

  @Endpoint(marks.standing)
  standing({ userId, params }: Call<typeof marks.standing>): Promise<Answer<typeof marks.standing>> {
    return this.verification.standing(userId, params.id);
  }

  @Endpoint(marks.request)
  request({ userId, params, body }: Call<typeof marks.request>): Promise<Answer<typeof marks.request>> {
    return this.verification.request(userId, params.id, body.note);
  }
}
