import { z } from 'zod';
import { application } from '../applications';
import { fieldMatch } from '../matching';
import { vacancy, vacancySummary } from '../vacancies';

const ownStanding = {
  saved: z.boolean(),
  /** The reader's live application. Once it is withdrawn this is null again, and they may apply anew. */
  myApplication: application
    .pick({ id: true, status: true, steppedBackAt: true, createdAt: true })
    .nullable(),
};

/** A vacancy in a list, as one member sees it. */
export const listedJob = vacancySummary.extend(ownStanding);
export type ListedJob = z.output<typeof listedJob>;

export const jobDetail = vacancy.extend({
  ...ownStanding,
  /** How the reader's best-fitting field matches. Null before they have a field. */
  match: fieldMatch.nullable(),
});
export type JobDetail = z.output<typeof jobDetail>;
