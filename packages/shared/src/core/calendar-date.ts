import { z } from 'zod';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const wholeDate = z.iso.date();

function isCalendarDate(text: string): boolean {
  return (
    /^(19|20|21)\d\d(-\d\d){0,2}$/.test(text) && wholeDate.safeParse(`${text}-01-01`.slice(0, 10)).success
  );
}

/** `2021`, `2021-03` or `2021-03-01`. It stays text, so it keeps its precision and no time zone moves it. */
export const calendarDate = z
  .string()
  .trim()
  .refine(isCalendarDate, 'Enter a date such as 2021, 2021-03 or 2021-03-01.');

/** Compares at the coarser of the two precisions, so `2021` does not end before `2021-03` starts. */
export function endsBeforeStart(start: string, end: string): boolean {
  const precision = Math.min(start.length, end.length);
  return end.slice(0, precision) < start.slice(0, precision);
}

/** "2021" or "Mar 2021": the precision at which a career is read. */
export function formatMonth(date: string): string {
  const [year, month] = date.split('-');
  return [MONTHS[Number(month) - 1], year].filter(Boolean).join(' ');
}

/** "2021", "Mar 2021" or "1 Mar 2021". */
export function formatCalendarDate(date: string): string {
  const day = date.split('-')[2];
  return day ? `${Number(day)} ${formatMonth(date)}` : formatMonth(date);
}
