import { customType } from 'drizzle-orm/pg-core';
import { stem } from './stem';

// PostgreSQL's parser reads C++ and C# as C, so vectors and queries are written out from our own terms.
// A term never holds a quote or a backslash.

/** A column that holds what `tsvectorOf` gives. Index it with `index().using('gin', column)`. */
export const tsvectorColumn = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** A vector without positions, which is the smallest kind. It can be matched but not ranked. */
export function tsvectorOf(lexemes: Iterable<string>): string {
  return Array.from(new Set(lexemes), (lexeme) => `'${lexeme}'`).join(' ');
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
