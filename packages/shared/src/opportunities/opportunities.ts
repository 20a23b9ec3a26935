import { z } from 'zod';
import {
  clearable,
  emailAddress,
  instant,
  instantInput,
  line,
  nameList,
  pageQuery,
  prose,
  queryFlag,
  webLink,
} from '../core';
import {
  currencyCode,
  PAY_PERIODS,
  payAmount,
  payInOrder,
  VACANCY_STATUSES,
  vacancyTitle,
} from '../vacancies';
import { interview } from './interviews';
import { nextStep } from './next-up';
import { offer } from './offers';
import { OPPORTUNITY_STATUSES } from './statuses';

export const MAX_OPPORTUNITIES = 10_000;
/** Of each kind on one opportunity: tasks, contacts, interviews and offers. */
export const MAX_RECORDS_EACH = 50;
export const MAX_NOTES = 10_000;
export const MAX_AD = 20_000;
export const MAX_TAGS = 10;

export const opportunityStatus = z.enum(OPPORTUNITY_STATUSES);

/** What a member may keep on any opportunity. */
export const privateMarks = z
  .object({
    notes: clearable(prose(1, MAX_NOTES)),
    tags: nameList(MAX_TAGS, 40).refine(
      (tags) => !/[,;]/.test(tags.join('')),
      'A tag cannot hold a comma or a semicolon.',
    ),
    starred: z.boolean(),
    archived: z.boolean(),
  })
  .partial();

/** What a member says of an outside job. For a vacancy here, these come from the employer. */
export const outsideFacts = z.object({
  title: vacancyTitle,
  organization: line(1, 200),
  location: clearable(line(1, 200)),
  url: clearable(webLink),
  source: clearable(line(1, 100)),
  fieldName: clearable(line(1, 60)),
  salaryMin: clearable(payAmount),
  salaryMax: clearable(payAmount),
  currency: clearable(currencyCode),
  salaryPeriod: z.enum(PAY_PERIODS).optional(),
  description: clearable(prose(1, MAX_AD)),
  appliedAt: instantInput.optional(),
});

export const outsideJobInput = outsideFacts
  .extend({ ...privateMarks.shape, status: opportunityStatus.default('saved') })
  .check(payInOrder);
export type OutsideJobInput = z.output<typeof outsideJobInput>;

export const opportunityChanges = outsideFacts.partial().extend(privateMarks.shape).check(payInOrder);
export type OpportunityChanges = z.output<typeof opportunityChanges>;

export const opportunityFilter = z
  .object({
    q: line(0, 200),
    tag: line(0, 40),
    starred: queryFlag,
    /** Left out, archived ones are listed with the rest. */
    archived: queryFlag,
  })
  .partial();
export type OpportunityFilter = z.output<typeof opportunityFilter>;

export const opportunityQuery = pageQuery.extend({
  ...opportunityFilter.shape,
  group: opportunityStatus.optional(),
});
export type OpportunityQuery = z.output<typeof opportunityQuery>;

const pay = {
  salaryMin: z.number().nullable(),
  salaryMax: z.number().nullable(),
  currency: z.string().nullable(),
  salaryPeriod: z.enum(PAY_PERIODS),
};

export const opportunity = z.object({
  id: z.string(),
  /** Null for an outside job. */
  vacancyId: z.string().nullable(),
  vacancyStatus: z.enum(VACANCY_STATUSES).nullable(),
  applicationId: z.string().nullable(),
  title: z.string(),
  organization: z.string(),
  logoUrl: z.string().nullable(),
  location: z.string().nullable(),
  ...pay,
  status: opportunityStatus,
  /** The member said no after being shortlisted, whatever status the employer has set since. */
  steppedBack: z.boolean(),
  /** Where it is listed: its status, or `withdrawn` once the member has stepped back. */
  group: opportunityStatus,
  url: z.string().nullable(),
  source: z.string().nullable(),
  fieldName: z.string().nullable(),
  notes: z.string().nullable(),
  tags: z.array(z.string()),
  starred: z.boolean(),
  archived: z.boolean(),
  saved: z.boolean(),
  /** What an imported file said that it had reached, without the times or terms. */
  importedInterview: z.boolean(),
  importedOffer: z.boolean(),
  invitedAt: instant.nullable(),
  appliedAt: instant.nullable(),
  movedAt: instant,
  createdAt: instant,
  next: nextStep.nullable(),
});
export type Opportunity = z.output<typeof opportunity>;

export const opportunityCounts = z.object({
  groups: z.record(opportunityStatus, z.int()),
  archived: z.int(),
  offers: z.int(),
  tags: z.array(z.string()),
});
export type OpportunityCounts = z.output<typeof opportunityCounts>;

export const taskInput = z.object({
  title: line(1, 200),
  dueAt: clearable(instantInput),
  done: z.boolean().default(false),
});
export type TaskInput = z.output<typeof taskInput>;

export const task = z.object({
  id: z.string(),
  title: z.string(),
  dueAt: instant.nullable(),
  done: z.boolean(),
});
export type Task = z.output<typeof task>;

export const contactInput = z.object({
  name: line(1, 100),
  role: clearable(line(1, 100)),
  email: clearable(emailAddress),
  phone: clearable(line(1, 40)),
});
export type ContactInput = z.output<typeof contactInput>;

export const contact = z.object({
  id: z.string(),
  name: z.string(),
  role: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
});
export type Contact = z.output<typeof contact>;

export const opportunityDetail = opportunity.extend({
  description: z.string().nullable(),
  moves: z.array(z.object({ status: opportunityStatus, createdAt: instant })),
  interviews: z.array(interview),
  offers: z.array(offer),
  tasks: z.array(task),
  contacts: z.array(contact),
  /** When the silence began, if it has lasted long enough to follow up. */
  silentSince: instant.nullable(),
  followedUpAt: instant.nullable(),
  steppedBackAt: instant.nullable(),
  /** The admin to write to about an application here. */
  employerContactId: z.string().nullable(),
  /** What undoing would take back: the last thing that the member did to an outside job. */
  undoable: z.enum(['move', 'interview', 'offer']).nullable(),
});
export type OpportunityDetail = z.output<typeof opportunityDetail>;

export const pastedAdFacts = z.object({
  title: z.string().nullable(),
  organization: z.string().nullable(),
  location: z.string().nullable(),
  url: z.string().nullable(),
  ...pay,
});
export type PastedAdFacts = z.output<typeof pastedAdFacts>;
