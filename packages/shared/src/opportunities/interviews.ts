import { z } from 'zod';
import { clearable, instant, instantInput, line, prose } from '../core';
import { INTERVIEW_STATUSES } from './statuses';

export const MAX_PROPOSED_TIMES = 5;
export const DEFAULT_INTERVIEW_MINUTES = 60;

const interviewArrangements = z.object({
  minutes: z.int().min(5).max(600).default(DEFAULT_INTERVIEW_MINUTES),
  /** An address, a call link or a phone number. */
  place: clearable(line(1, 500)),
  note: clearable(prose(1, 2000)),
});

/** An interview that a member writes down for themselves. It may be in the past. */
export const interviewInput = interviewArrangements.extend({ startsAt: instantInput });
export type InterviewInput = z.output<typeof interviewInput>;

/** The times that an employer offers. */
export const proposalInput = interviewArrangements.extend({
  slots: z.array(instantInput).min(1, 'Offer at least one time.').max(MAX_PROPOSED_TIMES),
});
export type ProposalInput = z.output<typeof proposalInput>;

export const interview = z.object({
  id: z.string(),
  /** Null on a member's private record; set when the employer arranged it here. */
  applicationId: z.string().nullable(),
  status: z.enum(INTERVIEW_STATUSES),
  slots: z.array(z.string()),
  startsAt: instant.nullable(),
  minutes: z.int(),
  place: z.string().nullable(),
  note: z.string().nullable(),
  createdAt: instant,
});
export type Interview = z.output<typeof interview>;
