import { z } from 'zod';
import './messages';

// Control characters other than tab and newline, with any terminal colour that one starts, and halves of broken surrogate pairs.
const STRAY_CHARACTERS = /[^\P{Cc}\t\n](\[[\d;]*m)?|\p{Cs}/gu;

export function cleanText(pasted: string): string {
  return pasted.replace(/\r\n?/g, '\n').replace(STRAY_CHARACTERS, '').normalize('NFC').trim();
}

export function cleanLine(pasted: string): string {
  return cleanText(pasted).replace(/\s+/g, ' ');
}

/** One line of typed text, such as a name or a title. */
export function line(min: number, max: number): z.ZodString {
  return z.string().overwrite(cleanLine).min(min).max(max);
}

/** Typed text that keeps its line breaks. */
export function prose(min: number, max: number): z.ZodString {
  return z.string().overwrite(cleanText).min(min).max(max);
}

function blankAsNull(value: unknown): unknown {
  return typeof value === 'string' && value.trim() === '' ? null : value;
}

/** An input that may be left out (unchanged) or cleared, with null or with a form's empty text. */
export function clearable<T extends z.ZodType>(
  schema: T,
): z.ZodOptional<z.ZodType<z.output<T> | null, z.input<T> | '' | null>> {
  const cleared = z.preprocess(blankAsNull, schema.nullable());
  return (cleared as z.ZodType<z.output<T> | null, z.input<T> | '' | null>).optional();
}

/** Keeps the first spelling of each name, whatever its letter case. */
export function distinctNames(names: readonly string[]): string[] {
  const keys = names.map((name) => name.toLowerCase());
  return names.filter((name, index) => keys.indexOf(name.toLowerCase()) === index);
}

/** Short names such as tags or interests, without repeats. */
export function nameList(maxNames: number, maxLength = 60): z.ZodArray<z.ZodString> {
  return z
    .array(line(1, maxLength))
    .max(maxNames)
    .overwrite((names) => (names.length > maxNames ? names : distinctNames(names)));
}

export const recordId = z.guid('This is not one of our records.').toLowerCase();

export const emailAddress = line(1, 254)
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, 'Enter an email address, such as name@example.com.');

/** Only http and https, so that a stored link can never run as script. `example.com` gains its scheme. */
export const webLink = line(1, 2000)
  .overwrite((link) => (/^[a-z][a-z\d+-]*:(?!\d)/i.test(link) ? link : `https://${link}`))
  .pipe(z.url({ protocol: /^https?$/, hostname: /\./, error: 'Enter a web address, such as example.com.' }));

/** An instant in a request. */
export const instantInput = z.iso
  .datetime({ offset: true, error: 'Enter a date and time.' })
  .regex(/^(19|20|21)/, 'Enter a year between 1900 and 2199.')
  .transform((iso) => new Date(iso));

/** An instant in a response: a Date on the server, ISO 8601 in UTC on the wire. */
export const instant = z
  .union([z.date(), z.string()])
  .transform((value) => (typeof value === 'string' ? new Date(value) : value).toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

/** A yes or no in a query string. */
export const queryFlag = z.union([z.boolean(), z.stringbool()], 'Use true or false.');

/** A number in a query string. */
export function queryNumber(min: number, max: number): z.ZodCoercedNumber<number> {
  return z.coerce.number<number>().min(min).max(max);
}
