import { z } from 'zod';
import { instant } from '../core';

/** A follow-up is suggested after this much silence, and no longer once the job has gone cold. */
export const FOLLOW_UP_AFTER_DAYS = 14;
export const GONE_COLD_DAYS = 60;
export const CLOSING_SOON_DAYS = 7;

export const STEP_KINDS = [
  'interview',
  'pick_time',
  'offer',
  'task',
  'closing',
  'invitation',
  'follow_up',
  'reply_due',
  // These four are an admin's.
  'times_declined',
  'offer_accepted',
  'offer_declined',
  'stepped_back',
] as const;
export type StepKind = (typeof STEP_KINDS)[number];

/** Something that is about to happen, or that waits for the reader. */
export const nextStep = z.object({
  kind: z.enum(STEP_KINDS),
  /** When it happens or falls due. For a follow-up, when the silence began. */
  at: instant.nullable(),
  /** A task's title, or an interview's place. */
  detail: z.string().nullable(),
});
export type NextStep = z.output<typeof nextStep>;

export const nextUpItem = nextStep.extend({
  /** Of the interview, offer, task or opportunity; with `kind`, it is unique. */
  id: z.string(),
  title: z.string(),
  /** The other side: the organization for a member, the applicant for an admin. */
  party: z.string(),
  /** Null for an outside job. */
  vacancyId: z.string().nullable(),
  targetPath: z.string(),
});
export type NextUpItem = z.output<typeof nextUpItem>;

/** How long before an interview starts, an offer's deadline or a task's due time the reminder comes. */
export const REMINDER_LEAD_MINUTES = { interview: 60, offer: 24 * 60, task: 0 } as const;
export type RemindedKind = keyof typeof REMINDER_LEAD_MINUTES;
