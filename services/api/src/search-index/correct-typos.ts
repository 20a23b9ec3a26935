import { mayBeUnfinished } from '../text';
import type { EntryQueries } from './entries.queries';
import { anywhere, wholeInTitle } from './lexemes';
import type { Spelling } from './spelling';

const MAX_TYPOS = 3;
const MAX_READINGS = 24;
/** Ads hold typos too, so a word that is found gives way if it is long and its correction this much commoner. */
const OVERRULING = { minLength: 6, ratio: 10 };

type Query = (wanted: string[]) => string;

async function commonest(
  readings: string[][],
  query: Query,
  entries: EntryQueries,
): Promise<{ wanted: string[]; count: number } | undefined> {
  const tried = readings.slice(0, MAX_READINGS);
  const counts = await entries.counts(tried.map(query));
  const count = Math.max(0, ...counts);
  const wanted = tried[counts.indexOf(count)];
  return wanted && count > 0 ? { wanted, count } : undefined;
}

/** What the keywords were probably meant to be, or null when they stand as typed. Filters play no part. */
export async function correctTypos(
  wanted: string[],
  entries: EntryQueries,
  spelling: Spelling,
): Promise<string | null> {
  // Titles are asked first, here and below: they are better evidence, and far quicker to count.
  const inTitles = await entries.counts(wanted.map((word) => wholeInTitle([word])));
  const doubtful = wanted.filter(
    (word, at) => mayBeUnfinished(word) && (inTitles[at] ?? 0) < OVERRULING.ratio,
  );
  const inAll = await entries.counts(doubtful.map((word) => anywhere([word])));
  const replacing = async (readings: string[][], typo: string): Promise<string[][]> =>
    (await spelling.nearWords(typo)).flatMap((near) =>
      readings.map((reading) => reading.map((word) => (word === typo ? near : word))),
    );

  const unknown = doubtful.filter((_, at) => inAll[at] === 0);
  if (unknown.length > MAX_TYPOS) return null;
  if (unknown.length > 0) {
    let readings = [wanted];
    for (const typo of unknown) readings = await replacing(readings, typo);
    const best =
      (await commonest(readings, wholeInTitle, entries)) ??
      (await commonest(readings, (reading) => anywhere(reading), entries));
    return best?.wanted.join(' ') ?? null;
  }

  for (const [at, word] of doubtful.entries()) {
    const count = inAll[at] ?? 0;
    if (word.length < OVERRULING.minLength || count >= OVERRULING.ratio) continue;
    const best = await commonest(await replacing([wanted], word), wholeInTitle, entries);
    if (best && best.count >= count * OVERRULING.ratio) return best.wanted.join(' ');
  }
  return null;
}
