import type { EntryKind } from '@rung/shared/profiles';
import { findDates } from './dates';
import { type Line, styleOf, textOf, unspaced, wordCount } from './line';

export type SectionKind = EntryKind | 'summary' | 'other';

export interface Section {
  /** `top` is what comes before the first heading. */
  kind: SectionKind | 'top';
  lines: Line[];
}

const NOUNS: [SectionKind, string][] = [
  ['summary', 'summary|profile|objective|about|aboutme|statement|overview|summaryofqualifications'],
  [
    'skill',
    'skills?|skillset|competenc(?:ies|es)|technologies|expertise|proficiencies|tools|stack|languages',
  ],
  ['qualification', 'education|qualifications|academics?(?:background|history)?|studies|degrees|training'],
  [
    'certificate',
    'certifications?|certificates?|licen[cs]es|licensure|credentials|courses|accreditations|registrations?|development',
  ],
  [
    'achievement',
    'awards?|honou?rs|achievements|accomplishments|distinctions|recognition|patents|scholarships',
  ],
  [
    'experience',
    'experiences?|employment|(?:work|career|employment|job|professional)(?:history|background)|career|work|internships?|positions(?:held)?|appointments|placements|volunteering|volunteer|involvement|leadership|activities|roles',
  ],
  [
    'other',
    'projects?|interests|hobbies|references|referees|publications|coursework|contacts?|details|information|strengths|highlights|links|memberships|affiliations|presentations|talks|areas|portfolio',
  ],
];
const QUALIFIER =
  'professional|work|relevant|related|technical|key|core|top|other|additional|selected|personal|academic|career|recent|previous|earlier|my|soft|hard|computer|it|volunteer|voluntary|areasof|tech|oncampus|campus|extracurricular|community|research|teaching|clinical|industry|focus|contact|executive|higher|language|leadership';
const ANY_NOUN = NOUNS.map(([, nouns]) => nouns).join('|');

// Matched against letters alone, so that spaced-out capitals and icons make no difference.
const NAMED = NOUNS.map(([kind, nouns]): [SectionKind, RegExp] => [
  kind,
  new RegExp(
    `^(?:(?:${QUALIFIER})(?:and)?){0,2}(?:${nouns})(?:(?:and)?(?:${QUALIFIER})?(?:${ANY_NOUN}|abilities))?$`,
  ),
]);
const ENDING = NOUNS.map(([kind, nouns]): [SectionKind, RegExp] => [
  kind,
  new RegExp(`(?:^| )(?:${nouns})$`),
]);
const UNMISTAKABLE = /^(professional|work|technical)?(experience|education|skills|employment(history)?)$/;

const MAX_HEADING_WORDS = 5;
const LARGER = 1.12;

function lettersOf(text: string): string {
  return text.toLowerCase().replace(/\(continued\)|[^\p{L}\d]/gu, '');
}

/** The section that this text names, if it is a usual heading. */
export function sectionNamed(text: string): SectionKind | undefined {
  const letters = lettersOf(text);
  return letters.length < 50 ? NAMED.find(([, name]) => name.test(letters))?.[0] : undefined;
}

function firstCell(line: Line | undefined): string {
  return line?.cells[0]?.text ?? '';
}

function lookOf(line: Line): string {
  return `${styleOf(line)}/${/\p{Ll}/u.test(firstCell(line))}`;
}

function bodySize(lines: Line[]): number {
  const sizes = lines.flatMap((line) => Array<number>(wordCount(textOf(line))).fill(line.size));
  return sizes.sort((one, other) => one - other)[Math.floor(sizes.length / 2)] ?? 0;
}

/** Learns how this CV's headings look from those that cannot be anything else, and finds the rest by that. */
function headingFinder(lines: Line[]): (line: Line) => SectionKind | undefined {
  const sure = lines.filter((line) => !line.bullet && UNMISTAKABLE.test(lettersOf(firstCell(line))));
  const looks = new Set(sure.map(lookOf));
  const entryLooks = new Set(
    lines.filter((line) => !sure.includes(line) && findDates(textOf(line))).map(lookOf),
  );
  const body = bodySize(lines);
  return (line) => {
    const text = unspaced(firstCell(line));
    const alone = line.cells.length === 1;
    if (line.bullet && /\p{Ll}/u.test(text) && !looks.has(lookOf(line))) return undefined;
    const capitals = alone && !/\p{Ll}/u.test(text);
    const alike = looks.size === 0 || looks.has(lookOf(line));
    const named = sectionNamed(text);
    if (named && (alike || capitals) && (alone || !text.endsWith(':') || sure.includes(line))) return named;
    if (!alike || !alone || wordCount(text) > MAX_HEADING_WORDS || /[\d,]/.test(text)) return undefined;
    const words = text.toLowerCase().replace(/:$/, '');
    const distinct = looks.size > 0 && line.size > body * LARGER && !entryLooks.has(lookOf(line));
    const ending = ENDING.find(([, noun]) => noun.test(words))?.[0];
    if (distinct || (capitals && looks.size > 0 && ending)) return ending ?? 'other';
    return words.endsWith(' experience') && !/\b(user|customer)\s+experience$/.test(words)
      ? 'experience'
      : undefined;
  };
}

/** A heading in a narrow margin may wrap, as "Technical" above "Skills", with text beside each half. */
function joinWrappedLabels(lines: Line[]): Line[] {
  const joined = lines.map((line) => ({ ...line, cells: [...line.cells] }));
  for (const [at, line] of joined.entries()) {
    const [label] = line.cells;
    const below = joined
      .slice(at + 1, at + 3)
      .find(({ cells }) => Math.abs((cells[0]?.x ?? 0) - (label?.x ?? 0)) < 2);
    const text = `${firstCell(line)} ${firstCell(below)}`;
    if (!label || !below || line.cells.length < 2 || sectionNamed(label.text) || !sectionNamed(text))
      continue;
    line.cells[0] = { ...label, text };
    below.cells.shift();
  }
  return joined.filter(({ cells }) => cells.length > 0);
}

export function sectionsOf(columns: Line[][]): Section[] {
  const prepared = columns.map(joinWrappedLabels);
  const headingOf = headingFinder(prepared.flat());
  return prepared.flatMap((lines) => {
    const sections: Section[] = [{ kind: 'top', lines: [] }];
    for (const line of lines) {
      const named = headingOf(line);
      // The name at the top may be set like a heading.
      const kind =
        named === 'other' && sections.length === 1 && !sectionNamed(firstCell(line)) ? undefined : named;
      if (kind) sections.push({ kind, lines: [] });
      const cells = line.cells.slice(kind ? 1 : 0);
      if (cells.length > 0) sections.at(-1)?.lines.push({ ...line, cells });
    }
    return sections;
  });
}
