import { calendarDate } from '@rung/shared/core';
import type { DateOrder } from '@rung/shared/tables';
import { now } from '../platform/clock';
import type { Cell } from './read-sheets';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const MAX_LENGTH = 60;
const TIME_OF_DAY = /(,?\s+(at\s+)?|T)\d{1,2}:\d\d.*$/i;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/i;
const DAY_MS = 86_400_000;
/** Spreadsheets count days from here. */
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

function fullYear(year: string): string {
  return year.length === 2 ? `${Number(year) < 69 ? 20 : 19}${year}` : year;
}

function dateOf(year = '', ...rest: (string | undefined)[]): string | undefined {
  const parts = rest.filter((part) => part !== undefined).map((part) => part.padStart(2, '0'));
  return calendarDate.safeParse([fullYear(year), ...parts].join('-')).data;
}

function withNamedMonth(name: string, [first = '', second]: string[]): string | undefined {
  const month = String(MONTHS.findIndex((full) => name.length >= 3 && full.startsWith(name)) + 1);
  if (second === undefined) return first.length === 4 ? dateOf(first, month) : undefined;
  return first.length === 4 ? dateOf(first, month, second) : dateOf(second, month, first);
}

function fromOneNumber(digits: string): string | undefined {
  if (digits.length === 5)
    return dateOf(new Date(SERIAL_EPOCH + Number(digits) * DAY_MS).toISOString().slice(0, 10));
  if (digits.length === 8) return dateOf(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
  return digits.length === 4 ? dateOf(digits) : undefined;
}

/** The calendar date in a cell, as precise as it was written and without any time of day. */
export function writtenDate(cell: Cell, order: DateOrder): string | undefined {
  const text = String(cell).trim().slice(0, MAX_LENGTH).replace(TIME_OF_DAY, '').replace(WEEKDAY, '');
  if (/^\d{5}[.,]\d+$/.test(text)) return fromOneNumber(text.slice(0, 5));
  const numbers = text.match(/\d+/g) ?? [];
  const [word, ...otherWords] =
    text
      .toLowerCase()
      .replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '')
      .match(/\p{L}+/gu) ?? [];
  if (otherWords.length > 0 || numbers.length > (word ? 2 : 3)) return undefined;
  if (word) return withNamedMonth(word, numbers);

  const [first = '', second, third] = numbers;
  if (second === undefined) return fromOneNumber(first);
  if (first.length === 4) return dateOf(first, second, third);
  if (third === undefined) return second.length === 4 ? dateOf(second, first) : undefined;
  return order === 'day-first' ? dateOf(third, second, first) : dateOf(third, first, second);
}

/** As `writtenDate`, for what has already happened: a day without a year is the latest such day. */
export function writtenPastDate(cell: Cell, order: DateOrder): string | undefined {
  // Somewhere it is already tomorrow.
  const latest = new Date(now().getTime() + DAY_MS).toISOString().slice(0, 10);
  const inYear = (back: number): string | undefined =>
    writtenDate(`${cell} ${parseInt(latest) - back}`, order);
  return (
    writtenDate(cell, order) ??
    [0, 1].map(inYear).find((day) => day?.length === latest.length && day <= latest)
  );
}
