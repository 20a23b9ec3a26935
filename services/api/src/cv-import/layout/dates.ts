export interface FoundDates {
  start: string;
  /** Missing from a single date, and from a range that runs to the present. */
  end?: string;
  isRange: boolean;
  before: string;
  after: string;
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const MONTH = String.raw`(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\.?`;
const SEASON = '(?:spring|summer|fall|autumn|winter)';
const YEAR = String.raw`(?:19[5-9]\d|20\d\d)`;
const MONTH_NUMBER = '(?:0?[1-9]|1[0-2])';
const DAY = String.raw`[0-3]?\d(?:st|nd|rd|th)?`;
const DATE = [
  String.raw`(?:${DAY} )?${MONTH}(?: ${DAY})?,?[ /-]?${YEAR}`,
  String.raw`${MONTH} ?['’‘]\d\d`,
  String.raw`[0-3]?\d[./][0-3]?\d[./]${YEAR}`,
  String.raw`${MONTH_NUMBER} ?[./] ?${YEAR}|(?:0[1-9]|1[0-2])-${YEAR}`,
  String.raw`${YEAR}[./-](?:0[1-9]|1[0-2])(?:-[0-3]\d)?(?![\d/])`,
  `(?:${SEASON} )?${YEAR}`,
].join('|');
const ONGOING = 'present|current(?:ly)?|now|today|ongoing|(?:to |till )?date';
const TO = String.raw`(?:\s?(?:[-‐‑‒–—−→~]+|to|until|till|through)\s?)`;
const EXPECTED = String.raw`(?:(?:expected|anticipated|graduated|graduating|graduation|class of|completed|issued|from)(?: graduation| date| in)?:? )?`;

const RANGE = new RegExp(
  String.raw`(?<![\p{L}\d])(?:${EXPECTED}(?<start>${DATE}|${MONTH}|${SEASON})${TO}${EXPECTED}(?:(?<end>${DATE}|\d\d(?![./]))|${ONGOING})|since (?<since>${DATE}))(?![\p{L}\d])`,
  'iu',
);
const SINGLE = new RegExp(String.raw`(?<![\p{L}\d$€£#-])${EXPECTED}(?<start>${DATE})(?![\p{L}\d%+])`, 'giu');

/** The first line of a range that has wrapped, such as "May 2023 - June". */
export const UNFINISHED_RANGE = new RegExp(`(?:${DATE})${TO}(?:${MONTH})?$`, 'iu');

function yearIn(written: string): string | undefined {
  const short = /['’‘](\d\d)$/.exec(written)?.[1];
  return short ? `${Number(short) < 50 ? 20 : 19}${short}` : new RegExp(YEAR).exec(written)?.[0];
}

/** Of a date with a day, such as 03/04/2021, only the year is sure unless one number is too large for a month. */
function monthIn(written: string): number | undefined {
  const named = MONTHS.findIndex((month) => written.toLowerCase().includes(month));
  if (named >= 0) return named + 1;
  const numbers = (written.match(/\d+/g) ?? []).filter((digits) => digits.length <= 2).map(Number);
  if (/^\d{4}/.test(written)) return numbers[0];
  const months = new Set(numbers.filter((number) => number >= 1 && number <= 12));
  return months.size === 1 ? [...months][0] : undefined;
}

function dateOf(written: string, year = yearIn(written)): string | undefined {
  const month = monthIn(written);
  return year && month ? `${year}-${String(month).padStart(2, '0')}` : year;
}

function around(text: string, { index, 0: matched }: RegExpExecArray): Pick<FoundDates, 'before' | 'after'> {
  return {
    before: text.slice(0, index).replace(/[\s,;:|·•([–—-]+$/u, ''),
    after: text
      .slice(index + matched.length)
      .replace(/^\s*[(·]\s*(\d+ (years?|yrs?|months?|mos?) ?)+\)?|^\s*\(expected\)/i, '')
      .replace(/^[\s,;:.|·•)\]–—-]+/u, ''),
  };
}

function findRange(text: string): FoundDates | undefined {
  const match = RANGE.exec(text);
  if (!match) return undefined;
  const { since, start: from = since ?? '', end: to = '' } = match.groups ?? {};
  const end = /^\d\d$/.test(to) ? yearIn(from)?.slice(0, 2).concat(to) : dateOf(to);
  const start = dateOf(from, yearIn(from) ?? end?.slice(0, 4));
  return start ? { start, end, isRange: true, ...around(text, match) } : undefined;
}

/** The range of dates in a line, or else its last single date, with the text on each side. */
export function findDates(text: string): FoundDates | undefined {
  const range = findRange(text);
  const match = range ? undefined : [...text.matchAll(SINGLE)].at(-1);
  const start = match && dateOf(match.groups?.start ?? '');
  return match && start ? { start, isRange: false, ...around(text, match) } : range;
}

/** The text without the dates that were found in it. */
export function withoutDates(text: string, dates: FoundDates | undefined): string {
  return dates ? [dates.before, dates.after].filter(Boolean).join('\t') : text;
}
