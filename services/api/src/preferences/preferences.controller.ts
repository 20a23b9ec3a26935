import { Controller } from '@nestjs/common';
import { preferenceRoutes as routes } from '@rung/shared/preferences';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { PreferenceService } from './preferences.service';

@Controller()
export class PreferencesController {
  constructor(private readonly preferences: PreferenceService) {}

  @Endpoint(routes.mine)
  mine({ userId }: Call<typeof routes.mine>): Promise<Answer<typeof routes.mine>> {
    return this.preferences.described(userId);
  }

  @Endpoint(routes.update)
  update({ userId, body }: Call<typeof routes.update>): Promise<Answer<typeof routes.update>> {
    return this.preferences.update(userId, body);
  }
}
