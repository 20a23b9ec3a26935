import type { CandidateCriteria } from '@rung/shared/candidates';
import { allOf, anyOf } from '../search-index/lexemes';
import { mayBeUnfinished, startingWith, stem, terms } from '../text';
import type { Vocabulary } from '../vocabulary/vocabulary';
import { mainName, parseSearch, type Phrase } from './search-syntax';

// Tags are capitals, which no term holds, so a half-typed word never matches one. A phrase is found by its pairs of
// neighbouring terms, which the GIN index can answer alone; positions would have to be read from each row.
export const FILTER_TAGS = { field: 'F:', skill: 'S:', location: 'L:' } as const;
export type NamedFilter = keyof typeof FILTER_TAGS;
/** A field's name and its job titles say what someone does, so a match there ranks first. */
export const ROLE = 'R:';
const PAIR = 'P:';

const MAX_FILTER_TERMS = 10;
const NOTHING = "'NOTHING'";

function pairsOf(stems: string[]): string[] {
  return stems.slice(1).map((second, at) => `${PAIR}${stems[at]}_${second}`);
}

export function lexemesOf(text: string, tag = ''): string[] {
  const stems = terms(text);
  return [...stems, ...pairsOf(stems)].map((lexeme) => tag + lexeme);
}

export function filterLexeme(filter: NamedFilter, value: string): string {
  return FILTER_TAGS[filter] + terms(value).slice(0, MAX_FILTER_TERMS).join('_');
}

/** "Portland, OR" is in Portland and in OR. */
export function placesIn(location: string): string[] {
  return location
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
}

function phraseQuery({ words, unfinished }: Phrase, tag = ''): string {
  const [word = '', ...more] = words;
  if (more.length > 0) return allOf(pairsOf(words.map(stem)).map((pair) => `'${tag}${pair}'`));
  return unfinished && mayBeUnfinished(word) ? startingWith(word, tag) : `'${tag}${stem(word)}'`;
}

function groupQueries(wanted: Phrase[][], tag = ''): string[] {
  return wanted.map((group) =>
    anyOf(group.map((phrase) => phraseQuery(phrase, phrase.isSynonym ? ROLE : tag))),
  );
}

/** The tsquery for the words and named filters, or null when there are none. Text such as `%` matches nothing. */
export function criteriaQuery(criteria: CandidateCriteria, vocabulary: Vocabulary): string | null {
  const { q = '', field, skill = [], location = '' } = criteria;
  const { wanted, unwanted } = parseSearch(q, vocabulary);
  if (q && wanted.length + unwanted.length === 0) return NOTHING;
  const named = (filter: NamedFilter, ...names: string[]): string =>
    anyOf(names.map((name) => `'${filterLexeme(filter, name)}'`));
  const parts = [
    ...groupQueries(wanted),
    ...unwanted.map((phrase) => `!${phraseQuery(phrase)}`),
    ...(field ? [named('field', field)] : []),
    ...skill.map((name) => named('skill', name, mainName(vocabulary.skills, name))),
    ...placesIn(location).map((place) => named('location', place)),
  ];
  return parts.length > 0 ? allOf(parts) : null;
}

/**
 * Queries that share out a search's matches, best first: all its words in a role, some of them or another name for
 * the title, and none.
 */
export function rankQueries(q: string, vocabulary: Vocabulary): string[] {
  const { wanted } = parseSearch(q, vocabulary);
  if (wanted.length === 0) return [];
  const asTyped = wanted.map((group) => group.filter(({ isSynonym }) => !isSynonym));
  const [all, some] = [allOf(groupQueries(asTyped, ROLE)), anyOf(groupQueries(wanted, ROLE))];
  return [all, ...(all === some ? [] : [allOf([some, `!${all}`])]), `!${some}`];
}

/** Whether one text holds a phrase, by the same rules as the index. */
export function holdsPhrase(text: string, { words, unfinished }: Phrase): boolean {
  const held = ` ${terms(text).join(' ')} `;
  const [word = '', ...more] = words;
  const asStart = unfinished && more.length === 0 && mayBeUnfinished(word) && held.includes(` ${word}`);
  return asStart || held.includes(` ${words.map(stem).join(' ')} `);
}
