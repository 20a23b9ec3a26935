import { z } from 'zod';
import { application, APPLICATION_STATUSES, type ApplicationStatus, MAX_TEXT_ANSWER } from '../applications';
import { instant, line, pageOf, pageQuery, queryFlag, queryNumber } from '../core';
import { FIT_SCORES, match } from '../matching';
import { memberSummary } from '../profiles';
import { MAX_STARS } from './team';

/** Statuses in which an applicant has had no decision at all. */
export const UNDECIDED: readonly ApplicationStatus[] = ['submitted', 'viewed'];
/** Statuses in which an applicant is still waiting for the outcome. */
export const IN_PLAY: readonly ApplicationStatus[] = [...UNDECIDED, 'shortlisted'];

export const APPLICANT_ORDERS = ['newest', 'fit', 'rating', 'due'] as const;
export type ApplicantOrder = (typeof APPLICANT_ORDERS)[number];

export const APPLICANT_ORDER_LABELS: Record<ApplicantOrder, string> = {
  newest: 'Newest',
  fit: 'Best fit',
  rating: 'Best rated',
  due: 'Reply due',
};

const FIT_BANDS = ['strong', 'good', 'weak'] as const;

/** The scores that each choice of the fit filter keeps: from the first, to just under the second. */
export const FIT_BAND_SCORES: Record<(typeof FIT_BANDS)[number], [number, number]> = {
  strong: [FIT_SCORES.strong, Infinity],
  good: [FIT_SCORES.good, FIT_SCORES.strong],
  weak: [0, FIT_SCORES.good],
};

/** The filter for each screening question, in the questions' order. */
export const ANSWER_FILTERS = ['answer1', 'answer2', 'answer3', 'answer4', 'answer5'] as const;

const answerFilter = line(1, MAX_TEXT_ANSWER)
  .optional()
  .describe('`yes` or `no`, one of the choices, the lowest number, or words that the text holds');

export const applicantFilters = z.object({
  q: line(0, 200).optional(),
  status: z.enum([...APPLICATION_STATUSES, 'undecided']).optional(),
  fit: z.enum(FIT_BANDS).optional(),
  reply: z.enum(['owed', 'overdue']).optional(),
  minRating: queryNumber(1, MAX_STARS).optional(),
  hasCv: queryFlag.optional(),
  answer1: answerFilter,
  answer2: answerFilter,
  answer3: answerFilter,
  answer4: answerFilter,
  answer5: answerFilter,
});
export type ApplicantFilters = z.output<typeof applicantFilters>;

export const applicantQuery = applicantFilters.extend({
  ...pageQuery.shape,
  sort: z.enum(APPLICANT_ORDERS).default('newest'),
});
export type ApplicantQuery = z.output<typeof applicantQuery>;

export const statusCounts = z.record(z.enum(APPLICATION_STATUSES), z.int());
export type StatusCounts = z.output<typeof statusCounts>;

export function countOf(counts: StatusCounts, statuses: readonly ApplicationStatus[]): number {
  return statuses.reduce((sum, status) => sum + counts[status], 0);
}

/** How far a shortlisted applicant has come: their latest offer, or else their latest interview. */
const shortlistStep = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('offer'), status: z.enum(['open', 'accepted', 'declined']) }),
  z.object({
    kind: z.literal('interview'),
    status: z.enum(['proposed', 'scheduled', 'declined']),
    startsAt: instant.nullable(),
  }),
]);
export type ShortlistStep = z.output<typeof shortlistStep>;

/** An application as the team sees it in a list. */
export const listedApplicant = application.extend({
  applicant: memberSummary,
  /** The mean of the team's ratings. */
  rating: z.number().nullable(),
  noteCount: z.int(),
  step: shortlistStep.nullable(),
  /** How what they sent fits the vacancy as it is now. */
  match,
});
export type ListedApplicant = z.output<typeof listedApplicant>;

/** `counts` follow every filter but `status`. */
export const applicantPage = pageOf(listedApplicant).extend({ counts: statusCounts });
