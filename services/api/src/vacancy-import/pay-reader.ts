import { currencyIn, parseTypedPay, type Pay, payPeriodIn } from '@rung/shared/vacancies';
import { type Table, type TableRow, Unreadable } from '../tables';
import type { VacancyField } from './vacancy-columns';

/** A smaller figure is not a year's pay, and which period it is for cannot be guessed. */
const MIN_YEARLY_PAY = 1000;
const UNSUPPORTED_PERIOD = /\b(bi|semi)/i;

export function payReader(table: Table<VacancyField>, defaultCurrency?: string): (row: TableRow) => Pay {
  const from = table.numbers('salaryMin', 'salaryMax');
  const to = table.numbers('salaryMax', 'salaryMin');

  return (row) => {
    const typed = parseTypedPay(table.value(row, 'salary') ?? '');
    // A pay of 0 means that none is stated.
    const salaryMin = (from(row) ?? typed?.salaryMin) || null;
    const salaryMax = (to(row) ?? typed?.salaryMax) || null;
    const top = salaryMax ?? salaryMin;
    if (top === null) return { salaryMin, salaryMax, currency: null, salaryPeriod: 'year' };

    const cells = (['salaryMin', 'salaryMax', 'salary'] as const).flatMap((field) =>
      table.values(row, field),
    );
    const written = cells.map(({ column, text }) => `${text} ${column}`).join(' ');
    const statedPeriod = table.value(row, 'salaryPeriod')?.normalize('NFKC');
    const period = payPeriodIn(statedPeriod ?? written);
    if (statedPeriod && (!period || UNSUPPORTED_PERIOD.test(statedPeriod))) {
      throw new Unreadable('Pay period: use hour, day, week, month or year.');
    }
    if (!period && top < MIN_YEARLY_PAY)
      throw new Unreadable(`Pay: say whether ${top} is for an hour, a day or a week.`);

    // A bare dollar sign could be any dollar, so it gives way to the person's choice.
    const marked = currencyIn(defaultCurrency ? written.replace(/(?<![A-Z])\$/g, '') : written);
    const statedCurrency = table.value(row, 'currency')?.normalize('NFKC');
    const currency = currencyIn(statedCurrency ?? '') ?? statedCurrency ?? marked ?? defaultCurrency ?? null;
    return { salaryMin, salaryMax, currency, salaryPeriod: period ?? 'year' };
  };
}
