import {
  ARRANGEMENT,
  isRegion,
  isStateCode,
  LEGAL_FORM,
  namesDegree,
  namesOrganization,
  namesRole,
  namesSchool,
} from './cues';
import { wordCount } from './line';

const SEPARATOR = /\s*[\t|·•]\s*| \/\/ /;
export const DASH = /\s+[-–—]\s+|—/;
const COMMA_OUTSIDE_BRACKETS = /,\s+(?![^(]*\))/;

/** The parts between commas, with "Acme, Inc." kept as one. */
export function commaParts(text: string): string[] {
  const parts: string[] = [];
  for (const part of text.split(COMMA_OUTSIDE_BRACKETS)) {
    parts.push(
      parts.length > 0 && LEGAL_FORM.test(part) && !isStateCode(part) ? `${parts.pop()}, ${part}` : part,
    );
  }
  return parts;
}

function mayBeTown(text: string): boolean {
  return wordCount(text) <= 3 && !namesOrganization(text) && !namesRole(text) && !namesDegree(text);
}

/** "City Hospital, Leeds" without its town. In "University of California, Berkeley" the town is part of the name. */
export function withoutTown(organization: string): string {
  const [name = '', town, ...more] = commaParts(organization);
  return town && more.length === 0 && mayBeTown(town) && !namesSchool(name) ? name : organization;
}

/** "Austin, TX" or "Leeds, United Kingdom", and nothing else. */
export function isPlace(text: string): boolean {
  const parts = commaParts(text);
  return parts.length > 1 && isRegion(parts.at(-1) ?? '') && parts.slice(0, -1).every(mayBeTown);
}

/**
 * Takes a place off the end. "Infosys, India" looks just like "Pune, India", so a town that stands first, before a
 * country, is only dropped when `keepFirst` is off.
 */
function withoutPlace(text: string, keepFirst: boolean): string {
  const parts = commaParts(text.replace(/ \((remote|hybrid|on-?site)\)$/i, ''));
  const last = parts.at(-1) ?? '';
  if (ARRANGEMENT.test(last)) return parts.slice(0, -1).join(', ');
  if (parts.length === 1) return isRegion(last) && !isStateCode(last) ? '' : last;
  if (!isRegion(last)) return text;
  while (parts.length > 2 && isRegion(parts.at(-2) ?? '') && !isStateCode(parts.at(-1) ?? '')) parts.pop();
  parts.pop();
  const town = parts.at(-1) ?? '';
  const kept =
    keepFirst &&
    !isStateCode(last) &&
    !ARRANGEMENT.test(town) &&
    parts.filter((part) => !namesRole(part)).length === 1;
  if (mayBeTown(town) && !kept) parts.pop();
  return parts.join(', ');
}

/** The phrases of an entry's heading line, without the places. One may still hold a dash. */
export function phrasesOf(text: string, { keepFirst = false } = {}): string[] {
  return text.split(SEPARATOR).flatMap((phrase) => {
    const dash = DASH.exec(phrase)?.[0] ?? '';
    const pieces = phrase
      .split(DASH)
      .map((piece) => withoutPlace(piece.trim().replace(/[,;:]$/, ''), keepFirst));
    return pieces.filter((piece) => /\p{L}/u.test(piece)).join(dash) || [];
  });
}
