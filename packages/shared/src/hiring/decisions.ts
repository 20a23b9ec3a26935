import { z } from 'zod';
import { APPLICATION_STATUSES, DECISIONS } from '../applications';
import { clearable, recordId } from '../core';
import { messageTemplate } from './templates';

const MAX_DECISIONS = 100;
export const MAX_SELECTION = 5000;

export const decisionsInput = z.object({
  applicationIds: z.array(recordId).min(1).max(MAX_DECISIONS),
  status: z.enum(DECISIONS),
  message: clearable(messageTemplate),
  /** Skips whoever is on the shortlist by now, so that a late rejection cannot undo a colleague's choice. */
  undecidedOnly: z.boolean().default(false),
});
export type DecisionsInput = z.output<typeof decisionsInput>;

/** `name` is null for an application that no longer exists. */
const exception = z.object({ id: z.string(), name: z.string().nullable(), reason: z.string() });

export const decisionsReport = z.object({
  moved: z.array(z.string()),
  skipped: z.array(exception.extend({ status: z.enum(APPLICATION_STATUSES).nullable() })),
  /** These moved, but did not get the message. */
  unmessaged: z.array(exception),
});
export type DecisionsReport = z.output<typeof decisionsReport>;

/** What a team must read again when some of a vacancy's applications have moved. */
export function pathsAfterMove(vacancyId: string, applicationIds: string[]): string[] {
  const ofVacancy = ['applications', 'funnel'].map((part) => `/vacancies/${vacancyId}/${part}`);
  return ['/hiring', ...ofVacancy, ...applicationIds.map((id) => `/applications/${id}`)];
}
