import { z } from 'zod';
import { APPLICATION_STATUSES } from '../applications';
import { instant, prose } from '../core';
import { memberSummary } from '../profiles';

export const MAX_STARS = 5;
const MAX_TEAM_NOTE = 2000;
export const MAX_TEAM_NOTES = 200;

export const teamNoteInput = z.object({ text: prose(1, MAX_TEAM_NOTE) });

export const teamNote = z.object({
  id: z.string(),
  text: z.string(),
  author: memberSummary,
  createdAt: instant,
});
export type TeamNote = z.output<typeof teamNote>;

/** What the team has written and done about one application. The applicant never gets any of it. */
export const teamRecord = z.object({
  notes: z.array(teamNote),
  ratings: z.array(z.object({ stars: z.int(), author: memberSummary })),
  /** `actorName` is null once that admin's account is gone. */
  moves: z.array(
    z.object({ status: z.enum(APPLICATION_STATUSES), actorName: z.string().nullable(), createdAt: instant }),
  ),
});
export type TeamRecord = z.output<typeof teamRecord>;
