import { z } from 'zod';
import { clearable, instant, instantInput, line, nameList, prose, recordId } from '../core';
import { organizationSummary } from '../organizations';
import { currencyCode, PAY_PERIODS, payAmount } from './pay';
import { question, questionsInput } from './questions';

export const EMPLOYMENT_TYPES = ['full', 'part', 'contract', 'internship'] as const;
export type EmploymentType = (typeof EMPLOYMENT_TYPES)[number];

export const EMPLOYMENT_TYPE_LABELS: Record<EmploymentType, string> = {
  full: 'Full-time',
  part: 'Part-time',
  contract: 'Contract',
  internship: 'Internship',
};

export const VACANCY_STATUSES = ['draft', 'open', 'closed'] as const;
export type VacancyStatus = (typeof VACANCY_STATUSES)[number];

export const VACANCY_STATUS_LABELS: Record<VacancyStatus, string> = {
  draft: 'Draft',
  open: 'Open',
  closed: 'Closed',
};

export const VACANCY_MOVES = {
  publish: { from: 'draft', to: 'open' },
  close: { from: 'open', to: 'closed' },
  reopen: { from: 'closed', to: 'open' },
} as const satisfies Record<string, { from: VacancyStatus; to: VacancyStatus }>;
export type VacancyMove = keyof typeof VACANCY_MOVES;

export const DEFAULT_REPLY_DAYS = 14;
export const MAX_AD_TEXT = 20_000;
export const MAX_FIELD_TAGS = 20;
export const MAX_WANTED_SKILLS = 30;

export const vacancyTitle = line(2, 200);

export const vacancyContent = z
  .object({
    title: vacancyTitle,
    description: prose(0, MAX_AD_TEXT),
    requirements: prose(0, MAX_AD_TEXT),
    fieldTags: nameList(MAX_FIELD_TAGS, 100),
    location: line(0, 200),
    remote: z.boolean(),
    type: z.enum(EMPLOYMENT_TYPES),
    salaryMin: clearable(payAmount),
    salaryMax: clearable(payAmount),
    currency: clearable(currencyCode),
    salaryPeriod: z.enum(PAY_PERIODS),
    mustHave: nameList(MAX_WANTED_SKILLS, 100),
    niceToHave: nameList(MAX_WANTED_SKILLS, 100),
    minYears: clearable(z.number().min(0).max(50)),
    closesAt: clearable(instantInput),
    replyDays: z.int().min(1).max(90),
    questions: questionsInput,
  })
  .partial();

/** Checked again on the server once an edit is merged with what is stored. */
export const payInOrder = z.refine<{ salaryMin?: number | null; salaryMax?: number | null }>(
  ({ salaryMin, salaryMax }) => (salaryMin ?? 0) <= (salaryMax ?? Infinity),
  { path: ['salaryMax'], error: 'The top of the range cannot be below the bottom.' },
);

export const vacancyChanges = vacancyContent.check(payInOrder);
export type VacancyChanges = z.output<typeof vacancyChanges>;

/** All that an employer writes, apart from whose vacancy it is. */
export const vacancyAd = vacancyContent.extend({ title: vacancyTitle }).check(payInOrder);
export type VacancyAd = z.output<typeof vacancyAd>;

export const vacancyInput = vacancyAd.extend({ orgId: recordId });
export type VacancyInput = z.output<typeof vacancyInput>;

/** How a vacancy appears on a card: everything but its long texts. */
export const vacancySummary = z.object({
  id: z.string(),
  orgId: z.string(),
  organization: organizationSummary,
  title: z.string(),
  fieldTags: z.array(z.string()),
  location: z.string(),
  remote: z.boolean(),
  type: z.enum(EMPLOYMENT_TYPES),
  salaryMin: z.number().nullable(),
  salaryMax: z.number().nullable(),
  currency: z.string().nullable(),
  salaryPeriod: z.enum(PAY_PERIODS),
  status: z.enum(VACANCY_STATUSES),
  publishedAt: instant.nullable(),
  closesAt: instant.nullable(),
  applicantCount: z.int(),
  createdAt: instant,
});
export type VacancySummary = z.output<typeof vacancySummary>;

export const vacancy = vacancySummary.extend({
  description: z.string(),
  requirements: z.string(),
  mustHave: z.array(z.string()),
  niceToHave: z.array(z.string()),
  minYears: z.number().nullable(),
  replyDays: z.int(),
  questions: z.array(question),
  /** From the first application on, the questions cannot change. */
  questionsLocked: z.boolean(),
});
export type Vacancy = z.output<typeof vacancy>;

/** "Leeds", "Remote" or "Leeds · Remote". */
export function formatPlace({ location, remote }: Pick<VacancySummary, 'location' | 'remote'>): string {
  return [location, remote && !/remote/i.test(location) ? 'Remote' : ''].filter(Boolean).join(' · ');
}
