import { expect, test } from 'vitest';
import { formatPay, parseTypedPay, yearlyCeiling } from '.';

test.each([
  ['55-70k', 55_000, 70_000, null, null],
  ['$55,000 – $70,000 / year', 55_000, 70_000, 'USD', 'year'],
  ['55000 to 70k', 55_000, 70_000, null, null],
  ['18.75 an hour', 18.75, 18.75, null, 'hour'],
  ['18,75 €/h', 18.75, 18.75, 'EUR', 'hour'],
  ['£18.75/hr, 40 hours a week', 18.75, 18.75, 'GBP', 'hour'],
  ['up to 4 500 chf a month', null, 4500, 'CHF', 'month'],
  ['4500 monthly', 4500, 4500, null, 'month'],
  ['from 55.000,50', 55_000.5, null, null, null],
  ['90k+', 90_000, null, null, null],
  ['60k + 10% bonus', 60_000, 60_000, null, null],
  ['₹12,00,000 per annum', 1_200_000, 1_200_000, 'INR', 'year'],
])('reads %s', (typed, salaryMin, salaryMax, currency, salaryPeriod) => {
  expect(parseTypedPay(typed)).toEqual({ salaryMin, salaryMax, currency, salaryPeriod });
});

test.each(['', 'Competitive', '-5', '9'.repeat(30)])('finds no pay in "%s"', (typed) => {
  expect(parseTypedPay(typed)).toBeNull();
});

test('an hourly rate keeps its cents, and has a yearly figure', () => {
  const pay = { salaryMin: 18.75, salaryMax: 18.75, currency: null, salaryPeriod: 'hour' } as const;
  expect(formatPay(pay)).toBe('18.75 / hour');
  expect(yearlyCeiling({ ...pay, salaryMax: 30 })).toBe(62_400);
});
