import { Controller } from '@nestjs/common';
import { organizationRoutes as routes } from '@rung/shared/organizations';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { OrganizationService } from './organizations.service';

@Controller()
export class OrganizationsController {
  constructor(private readonly organizations: OrganizationService) {}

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
}
