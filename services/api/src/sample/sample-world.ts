import type { INestApplicationContext } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import type { ApplicationRow } from '../applications/applications.tables';
import { atTime } from '../platform/clock';
import type { MemberWithFields } from '../profiles/members.service';
import type { VacancyRecord } from '../vacancies/vacancies.queries';

export interface SampleOrganization {
  id: string;
  name: string;
  adminId: string;
}

export type SampleVacancy = VacancyRecord & { adminId: string };

/** What has been planted so far. Apart from profiles and ads, which are written in bulk, planters go through the services. */
export interface SampleWorld {
  services: INestApplicationContext;
  /** The three one-tap accounts. */
  seeker: MemberWithFields;
  professional: MemberWithFields;
  employer: MemberWithFields;
  /** Everyone else. */
  members: MemberWithFields[];
  /** The employer's is the first. */
  organizations: SampleOrganization[];
  vacancies: SampleVacancy[];
  applications: ApplicationRow[];
}

export type Planter = (world: SampleWorld) => Promise<void>;

/** Does `work` as if it had happened some days ago; fractions give hours. */
export function daysAgo<T>(days: number, work: () => Promise<T>): Promise<T> {
  return atTime(subMinutes(new Date(), days * 24 * 60), work);
}

/** The item at `index`, going round the list as often as it takes. It gives variety that is the same every time. */
export function cycle<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}
