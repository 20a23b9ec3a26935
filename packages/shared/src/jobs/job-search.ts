import { z } from 'zod';
import { line, pageOf, pageQuery, queryFlag, queryNumber, recordId } from '../core';
import { searchText } from '../search';
import { currencyCode, EMPLOYMENT_TYPE_LABELS, EMPLOYMENT_TYPES, formatMoney, MAX_PAY } from '../vacancies';
import { listedJob } from './jobs';

export const jobCriteria = z
  .object({
    q: searchText,
    field: line(0, 100),
    location: line(0, 200),
    remote: queryFlag,
    type: z.enum(EMPLOYMENT_TYPES),
    postedWithinDays: queryNumber(1, 3650),
    /** A yearly figure, compared with the top of each vacancy's range. */
    minPay: queryNumber(0, MAX_PAY),
    /** That of `minPay`. Left out, it is the commonest among the jobs that the rest of the search finds. */
    currency: currencyCode,
  })
  .partial();
export type JobCriteria = z.output<typeof jobCriteria>;

export const JOB_FILTERS = ['field', 'location', 'remote', 'type', 'postedWithinDays', 'minPay'] as const;
export type JobFilter = (typeof JOB_FILTERS)[number];

const JOB_ORDERS = ['relevance', 'newest'] as const;

export const jobQuery = pageQuery.extend({
  ...jobCriteria.shape,
  orgId: recordId.optional(),
  sort: z.enum(JOB_ORDERS).optional(),
  /** Turns off the correction of typos. */
  asTyped: queryFlag.optional(),
});
export type JobQuery = z.output<typeof jobQuery>;

export const jobResults = pageOf(listedJob).extend({
  /** What was searched for instead of `q`, when that held a typo. */
  correctedQuery: z.string().nullable(),
  /** When nothing matches: each filter whose removal alone would bring results. */
  filtersToDrop: z.array(z.enum(JOB_FILTERS)),
});

export const POSTED_WITHIN_LABELS: Record<number, string> & Record<1 | 7 | 30, string> = {
  1: 'Past 24 hours',
  7: 'Past week',
  30: 'Past month',
};

export interface ActiveFilter {
  filter: JobFilter;
  label: string;
}

/** The filters that are set, each in the words of its chip. */
export function activeFilters(criteria: JobCriteria): ActiveFilter[] {
  const { field, location, remote, type, postedWithinDays: days, minPay, currency = null } = criteria;
  const labels: Record<JobFilter, string | undefined> = {
    field,
    location,
    remote: remote === undefined ? undefined : remote ? 'Remote' : 'On site',
    type: type && EMPLOYMENT_TYPE_LABELS[type],
    postedWithinDays: days ? (POSTED_WITHIN_LABELS[days] ?? `Past ${days} days`) : undefined,
    minPay: minPay ? `${formatMoney(minPay, currency)}+ a year` : undefined,
  };
  return JOB_FILTERS.flatMap((filter) => (labels[filter] ? { filter, label: labels[filter] } : []));
}

/** "nurse · Leeds · Part-time"; empty when nothing is asked. */
export function describeCriteria(criteria: JobCriteria): string {
  return [criteria.q, ...activeFilters(criteria).map(({ label }) => label)].filter(Boolean).join(' · ');
}
