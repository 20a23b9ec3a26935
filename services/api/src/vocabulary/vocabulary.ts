import { hash } from 'node:crypto';
import type { VocabularyKind } from '@rung/shared/matching';
import { LRUCache } from 'lru-cache';
import type { BuiltIn } from './built-in';
import { Completions } from './completions';
import { MentionFinder } from './mentions';
import type { Release } from './release';
import { SkillBook } from './skill-book';
import { TitleSpace } from './title-space';
import { TitleSynonyms } from './title-synonyms';
import { titleTerms } from './title-words';
import { dot, type Vector } from './vectors';

/** Raise it when a change to the code alters what is indexed, and every instance re-indexes by itself. */
const METHOD = 4;

/** Titles that are less near than this have nothing to do with each other. */
export const LEAST_NEARNESS = 0.05;

/** A number that stands for a text in an index. */
export function fingerprint(text: string): number {
  return parseInt(hash('sha1', text).slice(0, 12), 16);
}

export interface Title {
  /** The same for titles that differ only in spelling, word order or seniority. */
  key: number;
  vector: Vector;
  /** The usual skills of the occupation that it names, if it names one. */
  typicalSkills: string[];
}

export function nearness(one: Title, other: Title): number {
  const product = dot(one.vector, other.vector);
  return product < LEAST_NEARNESS ? 0 : product;
}

/** The occupations and skills of every release, ready to be looked up. */
export class Vocabulary {
  /** Differs whenever the content does. */
  readonly edition: number;
  readonly credits: string[];
  readonly skills: SkillBook;
  readonly titleSynonyms: TitleSynonyms;
  readonly mentions: MentionFinder;
  private readonly space: TitleSpace;
  private readonly completions: Record<VocabularyKind, Completions>;
  private readonly titles = new LRUCache<string, Title>({
    max: 3000,
    memoMethod: (text) => {
      const terms = titleTerms(text).sort();
      return { key: fingerprint([this.edition, ...terms].join(' ')), ...this.space.locate(terms) };
    },
  });

  constructor(builtIn: BuiltIn, imported: Release[]) {
    const releases = [builtIn, ...imported];
    this.edition = fingerprint(
      [METHOD, ...releases.map((release) => fingerprint(JSON.stringify(release)))].join(),
    );
    this.credits = releases.map(({ credit }) => credit);
    this.skills = new SkillBook(releases.flatMap(({ skills }) => skills));
    // An imported occupation has hundreds of names, which would make a search slow and loose.
    this.titleSynonyms = new TitleSynonyms(builtIn.occupations, this.skills);
    // Only the built-in skills say which of their names prose may use in another sense.
    this.mentions = new MentionFinder(builtIn.skills, builtIn.ambiguousSkills);
    this.space = new TitleSpace(releases.flatMap(({ occupations }) => occupations));

    const families = builtIn.occupations.map(({ family: name }) => ({ name, otherNames: [] }));
    const mainNames = imported.flatMap(({ occupations }) =>
      occupations.map(({ name }) => ({ name, otherNames: [] })),
    );
    const fields = [...families, ...builtIn.occupations, ...mainNames];
    this.completions = {
      field: new Completions(fields),
      skill: new Completions(this.skills.all),
      tag: new Completions([...fields, ...builtIn.skills]),
    };
  }

  title(text: string): Title {
    return this.titles.memo(text);
  }

  complete(kind: VocabularyKind, typed: string): string[] {
    return this.completions[kind].of(typed);
  }
}
