import { Injectable } from '@nestjs/common';
import { appLinks } from '@rung/shared/links';
import { ApplicationHooks } from '../applications/application-hooks';
import { NotificationService } from '../notifications/notifications.service';
import { OrganizationService } from '../organizations/organizations.service';
import { LiveEvents } from '../platform/live-events';
import { VacancyService } from '../vacancies/vacancies.service';

/** Keeps every admin's app in step with what a colleague has just done. */
@Injectable()
export class TeamUpdates {
  constructor(
    organizations: OrganizationService,
    notifications: NotificationService,
    live: LiveEvents,
    vacancies: VacancyService,
    applications: ApplicationHooks,
  ) {
    vacancies.moved.listen(async ({ vacancy }) => {
      const { adminIds } = await organizations.get(vacancy.orgId);
      live.publish(adminIds, 'stale', { paths: ['/vacancies/mine', `/vacancies/${vacancy.id}`, '/hiring'] });
    });
    // Once anyone has opened an application, its arrival is no longer news to the team.
    applications.moved.listen(async ({ application, vacancy, steps }) => {
      if (!steps.includes('viewed')) return;
      const { adminIds } = await organizations.get(vacancy.orgId);
      await notifications.markDealtWith(adminIds, appLinks.review(vacancy.id, application.id));
    });
  }
}
