import { Injectable } from '@nestjs/common';
import type { ApplicationStatus, ProfileSnapshot } from '@rung/shared/applications';
import { Hook } from '../platform/hook';
import type { VacancyRecord } from '../vacancies/vacancies.queries';
import type { ApplicationRow } from './applications.tables';

export interface ApplicationChange {
  application: ApplicationRow;
  vacancy: VacancyRecord;
}

@Injectable()
export class ApplicationHooks {
  readonly submitted = new Hook<ApplicationChange & { snapshot: ProfileSnapshot; applicantName: string }>();
  /** `steps` are the statuses passed through, ending with the one that the application now has. */
  readonly moved = new Hook<ApplicationChange & { steps: ApplicationStatus[]; actorId: string }>();
}
