import { Controller } from '@nestjs/common';
import { instanceRoutes as routes } from '@rung/shared/instance';
import { sql } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { type Answer, Endpoint } from '../platform/http/endpoint';
import { Settings } from '../platform/settings';

@Controller()
export class InstanceController {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
  ) {}

  @Endpoint(routes.health)
  async health(): Promise<Answer<typeof routes.health>> {
    await this.db.rows(sql`select 1`);
    return { status: 'ok' };
  }

  @Endpoint(routes.about)
  about(): Promise<Answer<typeof routes.about>> {
    const { SMTP_URL, TERMS_URL, PRIVACY_URL, CONTACT_URL, SENTRY_DSN } = this.settings.env;
    return Promise.resolve({
      sendsMail: SMTP_URL !== undefined,
      termsUrl: TERMS_URL,
      privacyUrl: PRIVACY_URL,
      contactUrl: CONTACT_URL,
      sentryDsn: SENTRY_DSN,
    });
  }
}
