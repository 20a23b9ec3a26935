import { MAX_HEADLINE } from '@rung/shared/profiles';
import type { FoundEntry, FoundProfile } from '../found-profile';
import { namesRole } from './cues';
import { findDates } from './dates';
import { type Section, sectionsOf } from './headings';
import { readJobs } from './jobs';
import { describe, isProse, type Line, textOf, unspaced, wordCount } from './line';
import { readItems, readSkills } from './lists';
import { isPlace } from './phrases';
import { readStudies } from './studies';

const EMAIL = /[\w.+-]{1,64}@[\w-]+(\.[\w-]+)+/;
const PHONE = /(?<![\w/])(\+|\()?\d[\d ().-]{7,18}\d(?!\w)/;
const DOCUMENT_TITLE = /\b(r[ée]sum[ée]|curriculum|cv)(?!\p{L})/iu;

function entriesOf({ kind, lines }: Section): FoundEntry[] {
  if (kind === 'experience') return readJobs(lines);
  if (kind === 'qualification') return readStudies(lines);
  if (kind === 'skill') return readSkills(lines);
  return kind === 'achievement' || kind === 'certificate' ? readItems(kind, lines) : [];
}

function nameIn(line: Line): string | undefined {
  const cells = line.cells.map(({ text }) => unspaced(text));
  const name = cells[0] === line.cells[0]?.text ? (cells[0] ?? '') : cells.join(' ');
  if (!/^[\p{L}\p{M}'’. -]+$/u.test(name) || wordCount(name) > 5 || DOCUMENT_TITLE.test(name))
    return undefined;
  if (/\p{Ll}/u.test(name)) return name;
  return name.toLowerCase().replace(/(?<![\p{L}\p{M}])\p{L}/gu, (letter) => letter.toUpperCase());
}

/** A role, perhaps with a few words about it, as against the first sentence of a summary. */
function isHeadline(text: string): boolean {
  const isSentence = isProse(text) && (text.endsWith('.') || text.length > MAX_HEADLINE);
  return namesRole(text) && !EMAIL.test(text) && !isSentence;
}

function detailsOf(sections: Section[]): FoundProfile['details'] {
  const linesOf = (...kinds: Section['kind'][]): Line[] =>
    kinds.flatMap((kind) =>
      sections.filter((section) => section.kind === kind).flatMap(({ lines }) => lines),
    );
  const top = linesOf('top');
  const named = top.filter(nameIn).sort((one, other) => other.size - one.size)[0];
  const underName = named && top[top.indexOf(named) + 1];
  const headline = underName ? textOf(underName).replaceAll('\t', ' · ') : '';
  const pieces = linesOf('top', 'other').flatMap((line) => textOf(line).split(/\s*[\t|·•]\s*/));
  const first = (pattern: RegExp, among: string[]): string | undefined =>
    among.map((piece) => pattern.exec(piece)?.[0]).find(Boolean);
  return {
    displayName: named && nameIn(named),
    headline: isHeadline(headline) ? headline : undefined,
    location: pieces.find((piece) => isPlace(piece) && !/\d/.test(piece)),
    summary: describe(linesOf('summary')),
    contactEmail: first(EMAIL, pieces),
    phone: first(
      PHONE,
      pieces.filter((piece) => !findDates(piece)?.isRange),
    ),
  };
}

/** Reads a CV from its lines, column by column. */
export function readLayout(columns: Line[][]): FoundProfile {
  const sections = sectionsOf(columns);
  const entries = sections.flatMap(entriesOf);
  const unheaded = entries.some(({ kind }) => kind === 'experience')
    ? []
    : sections
        .filter(({ kind }) => kind === 'top' || kind === 'summary' || kind === 'other')
        .flatMap(({ lines }) => readJobs(lines, { rangesOnly: true }))
        .filter(({ title }) => namesRole(title ?? ''));
  return { details: detailsOf(sections), entries: [...unheaded, ...entries] };
}
