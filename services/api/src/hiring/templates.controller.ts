import { Controller } from '@nestjs/common';
import { templateRoutes as routes } from '@rung/shared/hiring';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { TemplateService } from './templates.service';

@Controller()
export class TemplatesController {
  constructor(private readonly templates: TemplateService) {}

  @Endpoint(routes.all)
  async all({ userId, params }: Call<typeof routes.all>): Promise<Answer<typeof routes.all>> {
    return { items: await this.templates.all(userId, params.orgId) };
  }

  @Endpoint(routes.save)
  save({ userId, params, body }: Call<typeof routes.save>): Promise<Answer<typeof routes.save>> {
    return this.templates.save(userId, params.orgId, body);
  }

  @Endpoint(routes.remove)
  remove({ userId, params }: Call<typeof routes.remove>): Promise<void> {
    return this.templates.remove(userId, params.id);
  }
}
