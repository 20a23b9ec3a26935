import { Injectable } from '@nestjs/common';
import { OrganizationService } from '../organizations/organizations.service';
import { forbidden } from '../platform/http/refusals';
import { VacancyService } from '../vacancies/vacancies.service';
import { ModerationQueries } from './moderation.queries';

/** Removing a vacancy or an organization closes it for good. Applicants keep their own records. */
@Injectable()
export class Takedowns {
  constructor(
    private readonly queries: ModerationQueries,
    private readonly organizations: OrganizationService,
    private readonly vacancies: VacancyService,
  ) {
    vacancies.changed.listen(async (changed) => {
      const open = changed.filter(({ status }) => status === 'open').flatMap(({ id, orgId }) => [id, orgId]);
      if (open.length > 0 && (await queries.anyTakenDown(open))) {
        throw forbidden('A moderator removed this vacancy or its organization, so it cannot be open.');
      }
    });
  }

  async ofVacancy(id: string): Promise<void> {
    await this.queries.takeDown(id);
    await this.vacancies.closeUnattended({ id });
  }

  async ofOrganization(orgId: string): Promise<void> {
    await this.queries.takeDown(orgId);
    await this.vacancies.closeUnattended({ orgId });
    await this.organizations.strip(orgId);
  }
}
