import { Controller } from '@nestjs/common';
import { fieldRoutes as routes } from '@rung/shared/profiles';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { FieldService } from './fields.service';

@Controller()
export class FieldsController {
  constructor(private readonly fields: FieldService) {}

  @Endpoint(routes.add)
  add({ userId, body }: Call<typeof routes.add>): Promise<Answer<typeof routes.add>> {
    return this.fields.add(userId, body.name);
  }

  @Endpoint(routes.rename)
  rename({ userId, params, body }: Call<typeof routes.rename>): Promise<Answer<typeof routes.rename>> {
    return this.fields.rename(userId, params.id, body.name);
  }

  @Endpoint(routes.reorder)
  reorder({ userId, body }: Call<typeof routes.reorder>): Promise<void> {
    return this.fields.reorder(userId, body.ids);
  }

  @Endpoint(routes.remove)
  remove({ userId, params, query }: Call<typeof routes.remove>): Promise<void> {
    return this.fields.remove(userId, params.id, query.moveTo);
  }
}
