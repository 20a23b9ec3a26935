import { Controller } from '@nestjs/common';
import { MAX_LISTED_PROBLEMS, vacancyImportRoutes as routes } from '@rung/shared/vacancy-import';
import { AddressConfirmation } from '../mail/address-confirmation';
import { OrganizationService } from '../organizations/organizations.service';
import { type Answer, type Call, Endpoint } from '../platform/http/endpoint';
import { type RateLimit, RateLimits } from '../platform/rate-limits';
import { VacancyImportService } from './vacancy-import.service';

/** Previews count too, and each change of mapping is one. */
const IMPORTS: RateLimit = { name: 'vacancy-imports', times: 120, perSeconds: 3600 };

@Controller()
export class VacancyImportController {
  constructor(
    private readonly imports: VacancyImportService,
    private readonly organizations: OrganizationService,
    private readonly confirmation: AddressConfirmation,
    private readonly limits: RateLimits,
  ) {}

  @Endpoint(routes.run)
  async run({ userId, query, file }: Call<typeof routes.run>): Promise<Answer<typeof routes.run>> {
    await this.organizations.administered(userId, query.orgId);
    if (query.publish && !query.preview) await this.confirmation.refuseIfUnconfirmed(userId);
    await this.limits.spend(IMPORTS, userId);
    const report = await this.imports.run(userId, file.path, query);
    return { ...report, problems: report.problems.slice(0, MAX_LISTED_PROBLEMS) };
  }
}
