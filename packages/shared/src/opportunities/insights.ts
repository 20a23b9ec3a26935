import { z } from 'zod';

export const INSIGHT_WEEKS = 12;
export const DEFAULT_WEEKLY_GOAL = 5;
const MAX_WEEKLY_GOAL = 100;

function isTimeZone(timeZone: string): boolean {
  try {
    return !!new Intl.DateTimeFormat('en-US', { timeZone });
  } catch {
    return false;
  }
}

/** Days and weeks begin in the reader's own zone. */
export const readersTimeZone = z
  .string()
  .max(60)
  .refine(isTimeZone, 'Use a time zone such as Europe/London.')
  .default('UTC');

export const weeklyGoal = z.object({ weeklyGoal: z.int().min(1).max(MAX_WEEKLY_GOAL) });

export const FUNNEL_LABELS = {
  applied: 'Applied',
  heardBack: 'Heard back',
  interviewed: 'Interviewed',
  offered: 'Offered',
  hired: 'Hired',
} as const;

const replyRate = z.object({ name: z.string(), applied: z.int(), heardBack: z.int() });
export type ReplyRate = z.output<typeof replyRate>;

export const insights = weeklyGoal.extend({
  funnel: z.object({
    applied: z.int(),
    heardBack: z.int(),
    interviewed: z.int(),
    offered: z.int(),
    hired: z.int(),
  }),
  /** Oldest first, ending with this week. Each starts on a Monday. */
  weeks: z.array(z.object({ startsOn: z.string(), applied: z.int() })),
  byField: z.array(replyRate),
  bySource: z.array(replyRate),
});
export type Insights = z.output<typeof insights>;
