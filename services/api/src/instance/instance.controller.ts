import { Controller } from '@nestjs/common';
import { instanceRoutes as routes } from '@rung/shared/instance';
import { sql } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { type Answer, Endpoint } from '../platform/http/endpoint';

@Controller()
export class InstanceController {
  constructor(private readonly db: Database) {}

  @Endpoint(routes.health)
  async health(): Promise<Answer<typeof routes.health>> {
    await this.db.rows(sql`select 1`);
    return { status: 'ok' };
  }
}
