import { Controller } from '@nestjs/common';
import { entryRoutes as routes } from '@rung/shared/profiles';
import { onlyRow } from '../platform/database/only-row';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { EntryService } from './entries.service';

@Controller()
export class EntriesController {
  constructor(private readonly entries: EntryService) {}

  @Endpoint(routes.add)
  async add({ userId, params, body }: Call<typeof routes.add>): Promise<Answer<typeof routes.add>> {
    return onlyRow(await this.entries.add(userId, params.id, [body]));
  }

  @Endpoint(routes.replace)
  replace({ userId, params, body }: Call<typeof routes.replace>): Promise<Answer<typeof routes.replace>> {
    return this.entries.replace(userId, params.id, body);
  }

  @Endpoint(routes.copy)
  copy({ userId, params, body }: Call<typeof routes.copy>): Promise<Answer<typeof routes.copy>> {
    return this.entries.copy(userId, params.id, body.fieldId);
  }

  @Endpoint(routes.reorder)
  reorder({ userId, params, body }: Call<typeof routes.reorder>): Promise<void> {
    return this.entries.reorder(userId, params.id, body.ids);
  }

  @Endpoint(routes.remove)
  async remove({ userId, params }: Call<typeof routes.remove>): Promise<void> {
    await this.entries.remove(userId, params.id);
  }
}
