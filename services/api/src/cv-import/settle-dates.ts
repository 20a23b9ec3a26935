import { formatCalendarDate } from '@rung/shared/core';
import { DATE_ORDERS } from '@rung/shared/tables';
import { writtenDate } from '../tables/written-dates';
import type { FoundProfile } from './found-profile';

const QUOTED_LENGTH = 40;
const ONGOING = /^(present|current|now|ongoing|today)$/i;

/** Reads the entries' dates as they were written, all in the order that fits most, and notes any in doubt. */
export function settleDates({ entries, notes = [], ...found }: FoundProfile): FoundProfile {
  const written = entries
    .flatMap(({ startDate, endDate }) => [startDate, endDate])
    .flatMap((date) => (date?.trim() && !ONGOING.test(date.trim()) ? date : []));
  const [dayFirst = 0, monthFirst = 0] = DATE_ORDERS.map(
    (order) => written.filter((date) => writtenDate(date, order)).length,
  );
  const read = (date?: string | null): string | undefined =>
    writtenDate(date ?? '', dayFirst > monthFirst ? 'day-first' : 'month-first');

  const doubts = written.flatMap((date) => {
    const [taken, quoted] = [read(date), `"${date.slice(0, QUOTED_LENGTH)}"`];
    if (!taken) return `${quoted} could not be read as a date, and was left out.`;
    const isAmbiguous = dayFirst === monthFirst && taken !== (writtenDate(date, 'day-first') ?? taken);
    return isAmbiguous ? `${quoted} was read as ${formatCalendarDate(taken)}. Check the day and month.` : [];
  });
  return {
    ...found,
    entries: entries.map((entry) => ({
      ...entry,
      startDate: read(entry.startDate),
      endDate: read(entry.endDate),
    })),
    notes: [...notes, ...doubts],
  };
}
