import { z } from 'zod';
import { counted } from '../core';
import { statusCounts } from './applicants';

/** With fewer replies fallen due than this, a share would say more about chance than about the employer. */
export const MIN_REPLIES_FOR_SHARE = 10;
/** How far ahead a reply counts as due. */
export const DUE_SOON_DAYS = 3;

export const replyRecord = z.object({
  /** Null until enough replies have fallen due. */
  measured: z.object({ due: z.int(), onTime: z.int() }).nullable(),
});
export type ReplyRecord = z.output<typeof replyRecord>;

export const vacancyFunnel = z.object({
  /** Each member counts once a day, and the organization's admins never. */
  views: z.int(),
  applications: z.int(),
  /** Everyone who reached the shortlist or was hired, wherever they are now. */
  shortlisted: z.int(),
  hired: z.int(),
  replied: z.int(),
  medianReplyHours: z.number().nullable(),
});
export type VacancyFunnel = z.output<typeof vacancyFunnel>;

const workload = z.object({ unopened: z.int(), dueSoon: z.int(), overdue: z.int() });
export type Workload = z.output<typeof workload>;

const vacancyWorkload = workload.extend({ id: z.string(), title: z.string() });
export type VacancyWorkload = z.output<typeof vacancyWorkload>;

export const hiringOverview = workload.extend({
  /** Agreed interviews in the next seven days. */
  interviews: z.int(),
  openOffers: z.int(),
  pipeline: statusCounts,
  /** The few vacancies that most need an admin, most pressing first. */
  pressing: z.array(vacancyWorkload),
});
export type HiringOverview = z.output<typeof hiringOverview>;

/** "2 replies overdue, 5 new applicants", or nothing when nothing is waiting. */
export function describeWorkload({ overdue, dueSoon, unopened }: Workload): string {
  return [
    overdue > 0 && `${counted(overdue, 'reply', 'replies')} overdue`,
    dueSoon > 0 && `${counted(dueSoon, 'reply', 'replies')} due soon`,
    unopened > 0 && counted(unopened, 'new applicant'),
  ]
    .filter(Boolean)
    .join(', ');
}
