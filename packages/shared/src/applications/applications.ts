import { z } from 'zod';
import { clearable, instant, prose, recordId } from '../core';
import { mediaUrl } from '../media';
import { entry, memberSummary } from '../profiles';
import { vacancy, vacancySummary } from '../vacancies';
import { answersInput, screeningAnswer } from './answers';
import { APPLICATION_STATUSES } from './statuses';

export const MAX_COVER_NOTE = 2000;

export const applicationInput = z.object({
  vacancyId: recordId,
  fieldId: recordId,
  coverNote: clearable(prose(1, MAX_COVER_NOTE)),
  cvUrl: clearable(mediaUrl),
  answers: answersInput.optional(),
});
export type ApplicationInput = z.output<typeof applicationInput>;

/** The member as they presented themselves. Later edits to the profile never change it. */
export const profileSnapshot = z.object({
  fieldName: z.string(),
  entries: z.array(entry),
  headline: z.string(),
  location: z.string().nullable(),
  summary: z.string().nullable(),
  links: z.array(z.string()),
  phone: z.string().nullable(),
  contactEmail: z.string().nullable(),
});
export type ProfileSnapshot = z.output<typeof profileSnapshot>;

/** The ad as it stood when the member applied. */
export const adSnapshot = vacancy.pick({
  title: true,
  description: true,
  requirements: true,
  location: true,
  remote: true,
  type: true,
  salaryMin: true,
  salaryMax: true,
  currency: true,
  salaryPeriod: true,
});
export type AdSnapshot = z.output<typeof adSnapshot>;

export const application = z.object({
  id: z.string(),
  vacancyId: z.string(),
  userId: z.string(),
  fieldId: z.string().nullable(),
  fieldName: z.string(),
  coverNote: z.string().nullable(),
  cvUrl: z.string().nullable(),
  cvName: z.string().nullable(),
  answers: z.array(screeningAnswer),
  status: z.enum(APPLICATION_STATUSES),
  replyDueAt: instant,
  /** The first decision, or the first message from an admin. Being viewed is not a reply. */
  repliedAt: instant.nullable(),
  /** When a shortlisted applicant said no, to the job or to its offer. */
  steppedBackAt: instant.nullable(),
  createdAt: instant,
  updatedAt: instant,
});
export type Application = z.output<typeof application>;

export const ownApplication = application.extend({ vacancy: vacancySummary });

export const applicationDetail = ownApplication.extend({
  applicant: memberSummary,
  snapshot: profileSnapshot,
  ad: adSnapshot,
  history: z.array(z.object({ status: z.enum(APPLICATION_STATUSES), createdAt: instant })),
});
export type ApplicationDetail = z.output<typeof applicationDetail>;
