import { z } from 'zod';
import { clearable, nameList, recordId, route } from '../core';
import { organizationSummary } from '../organizations';
import { MAX_FIELDS } from '../profiles';
import { currencyCode, EMPLOYMENT_TYPES, payAmount } from '../vacancies';

export const MAX_PLACES = 10;
const MAX_HIDDEN_FROM = 50;

const distinct = <Value>(values: Value[]): Value[] => [...new Set(values)];

export const preferenceChanges = z
  .object({
    openToWork: z.boolean(),
    discoverable: z.boolean(),
    places: nameList(MAX_PLACES, 120),
    remote: z.boolean(),
    types: z.array(z.enum(EMPLOYMENT_TYPES)).overwrite(distinct),
    minPay: clearable(payAmount),
    currency: clearable(currencyCode),
    hiddenFromOrgIds: z.array(recordId).max(MAX_HIDDEN_FROM).overwrite(distinct),
    hiddenFieldIds: z.array(recordId).max(MAX_FIELDS).overwrite(distinct),
  })
  .partial();
export type PreferenceChanges = z.output<typeof preferenceChanges>;

export const jobPreferences = z.object({
  openToWork: z.boolean(),
  /** Whether employers find the member among their candidates at all. */
  discoverable: z.boolean(),
  places: z.array(z.string()),
  /** Whether they want remote work. */
  remote: z.boolean(),
  /** Empty means any. */
  types: z.array(z.enum(EMPLOYMENT_TYPES)),
  /** A yearly amount. It shapes only what the member sees. */
  minPay: z.number().nullable(),
  /** That of `minPay`. Null stands for the commonest among the newest jobs. */
  currency: z.string().nullable(),
  /** Organizations whose admins never see that the member is open to work. */
  hiddenFromOrgIds: z.array(z.string()),
  hiddenFrom: z.array(organizationSummary),
  /** Fields that are left out of discovery. */
  hiddenFieldIds: z.array(z.string()),
});
export type JobPreferences = z.output<typeof jobPreferences>;

export const preferenceRoutes = {
  mine: route({
    method: 'GET',
    path: '/me/preferences',
    summary: 'Your job preferences, and who may discover you',
    access: 'member',
    response: jobPreferences,
  }),
  update: route({
    method: 'PATCH',
    path: '/me/preferences',
    summary: 'Change your job preferences, or who may discover you',
    access: 'member',
    body: preferenceChanges,
    response: jobPreferences,
  }),
};
