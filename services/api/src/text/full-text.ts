import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';
import { stem, terms } from './stem';
import { keywords } from './words';

// PostgreSQL's parser reads C++ and C# as C, so vectors and queries are written out from our own terms.
// A term never holds a quote or a backslash.

/** A column that holds what `toTsvector` gives. Index it with `index().using('gin', column)`. */
export const tsvectorColumn = customType<{ data: string }>({ dataType: () => 'tsvector' });

export type Weight = 'A' | 'B' | 'C' | 'D';

/** A vector without positions, which is the smallest kind. It can be matched but not ranked. */
export function tsvectorOf(lexemes: Iterable<string>): string {
  return Array.from(new Set(lexemes), (lexeme) => `'${lexeme}'`).join(' ');
}

/** A vector for `ts_rank`, from texts by weight. A term is kept once, at its highest weight. */
export function toTsvector(texts: Partial<Record<Weight, string>>): string {
  const weights = new Map<string, Weight>();
  for (const weight of ['A', 'B', 'C', 'D'] as const) {
    for (const term of terms(texts[weight] ?? '')) if (!weights.has(term)) weights.set(term, weight);
  }
  return Array.from(weights, ([term, weight], at) => `'${term}':${at + 1}${weight}`).join(' ');
}

// Names that also begin other words.
const WHOLE_NAMES = new Set([
  'java',
  'go',
  'react',
  'rust',
  'scala',
  'excel',
  'sas',
  'sap',
  'it',
  'hr',
  'ai',
]);

/** Whether a last word may still be half typed. Java is never the start of JavaScript, nor C of C++. */
export function mayBeUnfinished(word: string): boolean {
  return /^\p{L}[\p{L}\p{M}]+$/u.test(word) && !WHOLE_NAMES.has(word);
}

/** The query for any word that starts this way. `tag` is what the vector puts before each term, if anything. */
export function startingWith(word: string, tag = ''): string {
  // "engineeri" has outgrown the stem of "engineering", so the endings that stemming drops are tried too.
  const stems = new Set(['', 'g', 'ng', 's', 'es'].map((ending) => stem(word + ending)));
  const shorter = [...stems].filter((term) => !term.startsWith(word));
  return `(${[`'${tag}${word}':*`, ...shorter.map((term) => `'${tag}${term}'`)].join(' | ')})`;
}

/** A query for all the keywords in any order, or null when there are none. `asYouType` makes the last a prefix. */
export function toTsquery(query: string, { asYouType = false } = {}): string | null {
  const wanted = keywords(query);
  const parts = wanted.map((word, at) =>
    asYouType && at === wanted.length - 1 && mayBeUnfinished(word) ? startingWith(word) : `'${stem(word)}'`,
  );
  return parts.length > 0 ? parts.join(' & ') : null;
}

/** A query with no words matches nothing. */
export function matches(vector: SQLWrapper, tsquery: string | null): SQL {
  return tsquery === null ? sql`false` : sql`${vector} @@ ${tsquery}::tsquery`;
}
