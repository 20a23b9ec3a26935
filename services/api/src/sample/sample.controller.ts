import { Controller } from '@nestjs/common';
import { sampleRoutes as routes } from '@rung/shared/accounts';
import { AUDIENCES } from '@rung/shared/profiles';
import { type Answer, Endpoint } from '../platform/http/endpoint';
import { Settings } from '../platform/settings';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from './sample-accounts';

@Controller()
export class SampleController {
  constructor(private readonly settings: Settings) {}

  @Endpoint(routes.accounts)
  accounts(): Promise<Answer<typeof routes.accounts>> {
    const offered = this.settings.sample ? AUDIENCES : [];
    const accounts = offered.map((audience) => ({
      audience,
      ...SAMPLE_ACCOUNTS[audience],
      password: SAMPLE_PASSWORD,
    }));
    return Promise.resolve({ accounts });
  }
}
