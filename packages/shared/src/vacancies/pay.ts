import { z } from 'zod';

export const PAY_PERIODS = ['hour', 'day', 'week', 'month', 'year'] as const;
export type PayPeriod = (typeof PAY_PERIODS)[number];

/** A full-time year: 52 weeks of five 8-hour days. */
export const PERIODS_PER_YEAR: Record<PayPeriod, number> = {
  hour: 2080,
  day: 260,
  week: 52,
  month: 12,
  year: 1,
};

export const MAX_PAY = 1e10;

export const payAmount = z
  .number()
  .min(0)
  .max(MAX_PAY)
  .overwrite((amount) => Math.round(amount * 100) / 100);

export const currencyCode = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, such as USD.');

export interface Pay {
  salaryMin: number | null;
  salaryMax: number | null;
  currency: string | null;
  salaryPeriod: PayPeriod;
}

export function yearlyAmount(amount: number, period: PayPeriod): number {
  return Math.round(amount * PERIODS_PER_YEAR[period]);
}

/** The top of the range as a yearly figure, which is what a minimum-pay filter compares with. */
export function yearlyCeiling({ salaryMin, salaryMax, salaryPeriod }: Pay): number | null {
  const ceiling = salaryMax ?? salaryMin;
  return ceiling === null ? null : yearlyAmount(ceiling, salaryPeriod);
}

/** The currency that most of these jobs pay in. */
export function commonestCurrency(jobs: Pick<Pay, 'currency'>[]): string | null {
  const named = jobs.flatMap(({ currency }) => currency ?? []);
  const uses = (currency: string): number => named.filter((other) => other === currency).length;
  return [...new Set(named)].sort((one, other) => uses(other) - uses(one))[0] ?? null;
}

// Building a formatter is slow, and a list shows hundreds of amounts.
const formatters = new Map<string, Intl.NumberFormat>();

export function formatMoney(amount: number, currency: string | null): string {
  const digits = Number.isInteger(amount) ? 0 : 2;
  const key = `${currency ?? ''}${digits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat('en-US', {
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formatters.set(key, formatter);
  return formatter.format(amount);
}

/** "$55,000 – $70,000 / year" or "18.75 / hour"; null when no pay is stated. */
export function formatPay({ salaryMin, salaryMax, currency, salaryPeriod }: Pay): string | null {
  const amounts = [...new Set([salaryMin, salaryMax])].filter((amount) => amount !== null);
  if (amounts.length === 0) return null;
  const bound = salaryMin === null ? 'Up to ' : salaryMax === null ? 'From ' : '';
  return `${bound}${amounts.map((amount) => formatMoney(amount, currency)).join(' – ')} / ${salaryPeriod}`;
}

/** The same pay as a yearly range. */
export function asYearlyPay(pay: Pay): Pay {
  const yearly = (amount: number | null): number | null =>
    amount === null ? null : yearlyAmount(amount, pay.salaryPeriod);
  return {
    salaryMin: yearly(pay.salaryMin),
    salaryMax: yearly(pay.salaryMax),
    currency: pay.currency,
    salaryPeriod: 'year',
  };
}
