import anyAscii from 'any-ascii';
import { memoize } from './memoize';

const MAX_WORD_LENGTH = 40;

// In these scripts a mark is an accent. In others, such as Devanagari, it is a vowel and must stay.
const ACCENTS = /(?<=[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Hebrew}])\p{M}+|\p{Cf}/gu;
const PLAIN_TEXT = /^[\t\n -~]*$/;
const OTHER_LATIN_LETTER = /[^\P{sc=Latin}a-z]/gu;

/** Lower case without accents: "Zürich" is "zurich", "Łódź" is "lodz" and "Straße" is "strasse". */
export function fold(text: string): string {
  if (PLAIN_TEXT.test(text)) return text.toLowerCase();
  return text
    .replace(/[™®©]/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(OTHER_LATIN_LETTER, (letter) => anyAscii(letter))
    .replaceAll('ς', 'σ')
    .replaceAll('’', "'")
    .normalize('NFC');
}

const UNSPACED_LETTER = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
const UNSPACED_RUN = new RegExp(`${UNSPACED_LETTER}+`, 'gu');

const WORD = new RegExp(
  [
    String.raw`(?<=^|[^\p{L}\p{N}]|\b(?:asp|ado|vb))\.net\b`,
    String.raw`[a-z]&[a-z]\b`, // R&D
    String.raw`[a-z]+\+\+|[a-z][#+](?![a-z]{2})`, // C++, C#, A+
    String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}]*`,
  ].join('|'),
  'gu',
);

/** Scripts without spaces are cut into single letters and overlapping pairs, so any part of a run is found. */
function spaceOut(run: string): string {
  const letters = Array.from(run);
  return ` ${letters.map((letter, at) => (at === 0 ? letter : `${letters[at - 1]}${letter} ${letter}`)).join(' ')} `;
}

function wordsIn(piece: string): string[] {
  const spaced = fold(piece)
    .replace(/'s\b/g, '')
    .replace(/\bdotnet\b/g, '.net')
    .replace(/(?<=[a-z]{3})js\b/g, ' js')
    .replace(UNSPACED_RUN, spaceOut);
  return (spaced.match(WORD) ?? []).filter((word) => word.length <= MAX_WORD_LENGTH);
}

const wordsInShort = memoize(50_000, wordsIn);

/** The folded words of a text, in order. C, C++, C#, .NET and R&D stay apart; Node.js and NodeJS agree. */
export function words(text: string): string[] {
  const found: string[] = [];
  for (const piece of text.split(/[ \n]/))
    for (const word of piece.length > MAX_WORD_LENGTH ? wordsIn(piece) : wordsInShort(piece))
      found.push(word);
  return found;
}

const STOP_WORDS = new Set(
  'a an and are as at be by for from in is of on or our that the this to we will with you your'.split(' '),
);

/** A word that says nothing by itself. "IT" is not one. */
export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/** The words that a search must find: no repeats, and no stop words unless there is nothing else. */
export function keywords(query: string): string[] {
  const all = [...new Set(words(query))];
  const telling = all.filter((word) => !isStopWord(word));
  return telling.length > 0 ? telling : all;
}
