import { isStopWord, terms } from '../text';
import { NearSpelling } from './near-spelling';
import { Nearest } from './nearest';
import type { Occupation } from './release';
import { addTo, heaviest, raiseTo, scaledTo, type Vector } from './vectors';

const RANKS = new Set(
  terms('senior sr junior jr trainee graduate intern entry level experienced i ii iii iv'),
);
const ROOT_LENGTH = 5;
const LINKS = 12;
const SHARPNESS = 4;
const SPREAD = 32;
const OCCUPATION_SHARE = 0.8;

/** The terms that say what a title is, whatever its seniority. */
export function titleTerms(title: string): string[] {
  const all = terms(title);
  const telling = all.filter((term) => !isStopWord(term) && !RANKS.has(term));
  return telling.length > 0 ? telling : all;
}

function bagOf(words: string[]): Vector {
  return new Map(
    words.flatMap((word) => [
      [word, 1],
      [`${word.slice(0, ROOT_LENGTH)}~`, 1],
    ]),
  );
}

/** Places any job title or field name among the occupations, so that the dot product of two is how near they are. */
export class TitleSpace {
  private readonly labels: { occupation: number; words: string[] }[];
  private readonly byLabel: Nearest;
  private readonly spelling: NearSpelling;

  constructor(private readonly occupations: Occupation[]) {
    this.labels = occupations.flatMap(({ name, otherNames }, occupation) =>
      [name, ...otherNames].map((label) => ({ occupation, words: titleTerms(label) })),
    );
    this.byLabel = new Nearest(this.labels.length, (at) => bagOf(this.labels[at]?.words ?? []));
    this.spelling = new NearSpelling(new Set(this.labels.flatMap(({ words }) => words)));
  }

  /** The occupations that a title names or nearly names, the nearest first. */
  occupationsOf(title: string): { occupation: Occupation; nearness: number }[] {
    return [...this.links(this.bag(title))].flatMap(([at, nearness]) => {
      const occupation = this.occupations[at];
      return occupation ? [{ occupation, nearness }] : [];
    });
  }

  vectorOf(title: string): Vector {
    const bag = this.bag(title);
    const spread: Vector = new Map();
    for (const { occupation, nearness } of this.occupationsOf(title)) {
      const weight = nearness ** SHARPNESS;
      addTo(spread, `#${occupation.id}`, weight);
      addTo(spread, `@${occupation.families[0]}`, weight * 0.7);
      for (const id of occupation.related) addTo(spread, `#${id}`, weight * 0.5);
    }
    const share = spread.size > 0 ? OCCUPATION_SHARE : 0;
    return new Map([
      ...scaledTo(this.byLabel.weighed(bag), Math.sqrt(1 - share)),
      ...scaledTo(heaviest(spread, SPREAD), Math.sqrt(share)),
    ]);
  }

  private bag(title: string): Vector {
    return bagOf(
      titleTerms(title).map((word) => (this.byLabel.knows(word) ? word : (this.spelling.of(word) ?? word))),
    );
  }

  private links(bag: Vector): Vector<number> {
    const links: Vector<number> = new Map();
    for (const [label, nearness] of this.byLabel.to(bag, 0.25))
      raiseTo(links, this.labels[label]?.occupation ?? 0, nearness);
    return heaviest(links, LINKS);
  }
}
