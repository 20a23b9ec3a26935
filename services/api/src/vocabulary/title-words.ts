import { isStopWord, terms } from '../text';
import { NearSpelling } from './near-spelling';
import { addTo, scaledTo, type Vector } from './vectors';

const RANKS = new Set(
  terms('senior sr junior jr trainee graduate intern entry level experienced i ii iii iv'),
);
/** Words that begin alike are partly the same word: "pharmacy" and "pharmacist". */
const ROOT_LENGTH = 5;

/** The terms that say what a title is, whatever its seniority. */
export function titleTerms(title: string): string[] {
  const all = terms(title);
  const telling = all.filter((term) => !isStopWord(term) && !RANKS.has(term));
  return telling.length > 0 ? telling : all;
}

function countsOf(words: string[]): Vector {
  const counts: Vector = new Map();
  for (const word of words) {
    addTo(counts, word, 1);
    addTo(counts, `${word.slice(0, ROOT_LENGTH)}~`, 1);
  }
  return counts;
}

/** Weighs the words of titles. One that few occupations use says more than "manager" does. */
export class TitleWords {
  private readonly users: Vector = new Map();
  private readonly occupationCount: number = 0;
  private readonly spelling: NearSpelling;

  constructor(wordsOfOccupations: Iterable<string[]>) {
    for (const words of wordsOfOccupations) {
      this.occupationCount++;
      for (const feature of countsOf(words).keys()) addTo(this.users, feature, 1);
    }
    this.spelling = new NearSpelling([...this.users.keys()].filter((feature) => !feature.endsWith('~')));
  }

  corrected(words: string[]): string[] {
    return words.map((word) => (this.users.has(word) ? word : (this.spelling.of(word) ?? word)));
  }

  /** Of length 1. */
  vectorOf(words: string[]): Vector {
    const vector = countsOf(words);
    for (const [feature, count] of vector) {
      const rarity = Math.log(1 + this.occupationCount / (1 + (this.users.get(feature) ?? 0)));
      vector.set(feature, Math.sqrt(count) * rarity);
    }
    return scaledTo(vector, 1);
  }
}
