import type { FoundEntry } from '../found-profile';
import { findDates, withoutDates } from './dates';
import { describe, isProse, type Line, styleOf, textOf, wordCount } from './line';
import { commaParts, phrasesOf } from './phrases';

const MAX_SKILL_WORDS = 6;
const MAX_TITLE_WORDS = 16;
const BETWEEN_SKILLS = /(?:[,;|·•●\t]| \/ )(?![^(]*\))/;
const PROFICIENCY =
  /^(native|fluent|proficient|advanced|intermediate|beginner|basic|expert|conversational|[abc][12])$/i;

export function readSkills(lines: Line[]): FoundEntry[] {
  return lines.flatMap((line) => {
    const [label, ...rest] = line.cells;
    const isLabelled = rest.length === 1 && rest[0]?.text.includes(',') && !label?.text.includes(',');
    const listed = (isLabelled ? (rest[0]?.text ?? '') : textOf(line)).replace(
      /(^|[\t|] ?)[^:,\t|]{1,40}:/g,
      '\t',
    );
    const names = listed.split(BETWEEN_SKILLS).map((name) => name.trim().replace(/^(and|&) |\.$/g, ''));
    if (names.some((name) => wordCount(name) > MAX_SKILL_WORDS && isProse(name))) return [];
    return names
      .filter((name) => /\p{L}/u.test(name) && wordCount(name) <= MAX_SKILL_WORDS && !PROFICIENCY.test(name))
      .map((title) => ({ kind: 'skill', title }));
  });
}

interface Item {
  first: Line;
  entry: FoundEntry;
  more: Line[];
}

function itemOf(kind: FoundEntry['kind'], line: Line): Item {
  const text = textOf(line);
  const found = findDates(text);
  // A year inside a sentence stays there.
  const dates =
    found?.before && found.after && !/[\t|·,(]/.test(text.slice(found.before.length, -found.after.length))
      ? undefined
      : found;
  const phrases = phrasesOf(withoutDates(text, dates));
  // One word before a sentence, as in "Patent · A way to…", only labels it.
  const labelled = wordCount(phrases[0] ?? '') === 1 && isProse(phrases[1] ?? '');
  const [phrase = '', ...others] = labelled ? [phrases.join(': ')] : phrases;
  const [lead = phrase, ...sentences] =
    wordCount(phrase) > MAX_TITLE_WORDS ? phrase.split(/(?<=\p{Ll}{3}[.:]) | [–—] /u) : [];
  const parts = isProse(lead) || others.length > 0 ? [lead] : commaParts(lead);
  const remarks = others.filter((other) => isProse(other));
  return {
    first: line,
    entry: {
      kind,
      title: parts.length > 1 ? parts.slice(0, -1).join(', ') : lead,
      organization: parts.length > 1 ? parts.at(-1) : others.find((other) => !isProse(other)),
      startDate: dates?.start,
      endDate: dates?.end,
      description: [...sentences, ...remarks].join(' '),
    },
    more: [],
  };
}

/** Awards or certificates: one for each bullet or dated line, with whatever is set differently below it. */
export function readItems(kind: 'achievement' | 'certificate', lines: Line[]): FoundEntry[] {
  const read = lines.map((line) => itemOf(kind, line));
  const mostlyDated = read.filter(({ entry }) => entry.title && entry.startDate).length > lines.length * 0.6;
  const items: Item[] = [];
  for (const item of read) {
    const { first: line, entry } = item;
    const last = items.at(-1);
    const setApart = last && (styleOf(line) !== styleOf(last.first) || line.bullet !== last.first.bullet);
    const isSubheading =
      mostlyDated && !entry.startDate && !line.bullet && wordCount(textOf(line)) <= 3 && (!last || setApart);
    if (isSubheading) continue;
    if (!last || (entry.title && (!setApart || (entry.startDate && last.entry.startDate)))) items.push(item);
    else if (isProse(textOf(line)) || line.bullet || (entry.title && last.entry.organization))
      last.more.push(line);
    else {
      last.entry.organization ??= entry.title;
      last.entry.startDate ??= entry.startDate;
      last.entry.endDate ??= entry.endDate;
    }
  }
  return items.map(({ entry, more }) => ({
    ...entry,
    description: [entry.description, describe(more)].join('\n'),
  }));
}
