import type { EntryQueries } from './entries.queries';
import { anywhere, wholeInTitle } from './lexemes';
import type { Spelling } from './spelling';

const MAX_TYPOS = 3;
const MAX_READINGS = 24;
/** Words that are found as typed give way only to a reading that is in this many times more titles. */
const OVERRULING_RATIO = 10;

interface Reading {
  wanted: string[];
  inTitles: number;
  inAll: number;
}

async function commonest(readings: string[][], entries: EntryQueries): Promise<Reading | undefined> {
  if (readings.length === 0) return undefined;
  const tried = readings.slice(0, MAX_READINGS);
  const counts = await entries.counts(tried.flatMap((wanted) => [wholeInTitle(wanted), anywhere(wanted)]));
  return tried
    .map((wanted, at) => ({ wanted, inTitles: counts[2 * at] ?? 0, inAll: counts[2 * at + 1] ?? 0 }))
    .filter(({ inAll }) => inAll > 0)
    .sort((a, b) => b.inTitles - a.inTitles || b.inAll - a.inAll)[0];
}

/** What the keywords were probably meant to be, or null when they stand as typed. Filters play no part. */
export async function correctTypos(
  wanted: string[],
  entries: EntryQueries,
  spelling: Spelling,
): Promise<string | null> {
  const near = await Promise.all(wanted.map((word) => spelling.nearWords(word)));
  if (near.flat().length === 0) return null;
  const replacing = (words: string[], at: number): string[][] =>
    (near[at] ?? []).map((word) => words.with(at, word));

  const [asTyped = 0, ...ofEachWord] = await entries.counts([
    anywhere(wanted),
    ...wanted.map((word) => anywhere([word])),
  ]);
  const unknown = ofEachWord.flatMap((count, at) => (count === 0 ? at : []));
  if (unknown.length > MAX_TYPOS) return null;
  if (unknown.length > 0) {
    const readings = unknown.reduce((sofar, at) => sofar.flatMap((words) => replacing(words, at)), [wanted]);
    return (await commonest(readings, entries))?.wanted.join(' ') ?? null;
  }

  // Ads hold typos too, so a word that is found may still be one.
  const isRare = (at: number): boolean => (ofEachWord[at] ?? 0) < OVERRULING_RATIO;
  const best = await commonest(
    wanted.flatMap((_, at) => (isRare(at) ? replacing(wanted, at) : [])),
    entries,
  );
  return best && best.inTitles > asTyped * OVERRULING_RATIO ? best.wanted.join(' ') : null;
}
