import type { Entry } from './entries';

type DatedEntry = Pick<Entry, 'kind' | 'startDate' | 'endDate'>;

/** Months since year 0. A date without a month takes `usualMonth`. */
function monthNumber(date: string, usualMonth: number): number {
  const [year, month = usualMonth] = date.split('-');
  return Number(year) * 12 + Number(month) - 1;
}

/** The years that experience entries cover up to `today`. Months in two roles at once count once. */
export function yearsOfExperience(entries: readonly DatedEntry[], today: Date): number {
  const thisMonth = monthNumber(today.toISOString(), 1);
  const worked = new Set<number>();
  for (const { kind, startDate, endDate } of entries) {
    if (kind !== 'experience' || !startDate) continue;
    const last = endDate ? Math.min(monthNumber(endDate, 12), thisMonth) : thisMonth;
    for (let month = monthNumber(startDate, 1); month <= last; month++) worked.add(month);
  }
  return worked.size / 12;
}
