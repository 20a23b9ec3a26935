import { line } from '@rung/shared/core';
import type { Organization } from '@rung/shared/organizations';
import {
  DEFAULT_REPLY_DAYS,
  formatPay,
  parseTypedPay,
  type Vacancy,
  type vacancyAd,
  vacancyContent,
  type VacancySummary,
  vacancyTitle,
} from '@rung/shared/vacancies';
import { z } from 'zod';
import type { SchemaForm } from '../forms';

/** An ad as it is typed, with the pay range in one box. */
export const adForm = vacancyContent.omit({ salaryMin: true, salaryMax: true }).extend({
  title: z.string().trim().min(1, 'Enter a job title.').pipe(vacancyTitle),
  pay: line(0, 100)
    .refine((typed) => typed === '' || parseTypedPay(typed), 'Enter an amount or a range, such as 55-70k.')
    .refine((typed) => {
      const pay = parseTypedPay(typed);
      return (pay?.salaryMin ?? 0) <= (pay?.salaryMax ?? Infinity);
    }, 'Put the lower amount first.'),
});

export type AdValues = Required<z.input<typeof adForm>>;
export type AdForm = SchemaForm<z.input<typeof adForm>, z.output<typeof adForm>>;
export type AdControl = AdForm['control'];

/** A new ad starts with the organization's place, and the way that its last one was paid. */
export function blankAd({ location }: Organization, latest: VacancySummary | undefined): AdValues {
  return {
    title: '',
    description: '',
    requirements: '',
    fieldTags: [],
    location: location ?? latest?.location ?? '',
    remote: false,
    type: 'full',
    pay: '',
    currency: latest?.currency ?? null,
    salaryPeriod: latest?.salaryPeriod ?? 'year',
    mustHave: [],
    niceToHave: [],
    minYears: null,
    closesAt: null,
    replyDays: DEFAULT_REPLY_DAYS,
    questions: [],
  };
}

export function adOf(vacancy: Vacancy): AdValues {
  const pay = formatPay({ ...vacancy, currency: null })?.replace(/ \/ \w+$/, '') ?? '';
  const stored = { ...vacancy, pay };
  const names = adForm.keyof().options;
  return Object.fromEntries(names.map((name) => [name, stored[name]])) as AdValues;
}

export function adBody({ pay, ...ad }: z.input<typeof adForm>): z.input<typeof vacancyAd> {
  const range = parseTypedPay(pay);
  return { ...ad, salaryMin: range?.salaryMin ?? null, salaryMax: range?.salaryMax ?? null };
}

/** The vacancy that an unfinished ad would make, for its preview. */
export function previewOf(
  values: AdValues,
  organization: Organization,
  stored: Vacancy | undefined,
): Vacancy {
  const { shape } = adForm;
  const range = parseTypedPay(values.pay);
  return {
    ...values,
    id: stored?.id ?? '',
    orgId: organization.id,
    organization,
    title: values.title.trim() || 'Your job title',
    salaryMin: range?.salaryMin ?? null,
    salaryMax: range?.salaryMax ?? null,
    currency: shape.currency.safeParse(values.currency).data ?? null,
    minYears: shape.minYears.safeParse(values.minYears).data ?? null,
    replyDays: shape.replyDays.safeParse(values.replyDays).data ?? DEFAULT_REPLY_DAYS,
    closesAt: values.closesAt || null,
    questions: [],
    questionsLocked: false,
    status: 'open',
    applicantCount: stored?.applicantCount ?? 0,
    publishedAt: stored?.publishedAt ?? null,
    createdAt: organization.createdAt,
  };
}
