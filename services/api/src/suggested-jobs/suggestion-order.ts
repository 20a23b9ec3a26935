import { Injectable } from '@nestjs/common';
import type { Topic } from '../matching/demand';
import { Ranker } from '../matching/ranking/ranker';
import { firstPassing, type Scored } from '../matching/ranking/scores';
import type { Preferences } from '../preferences/preferences.service';
import type { Vector } from '../vocabulary/vectors';
import { SuggestedJobQueries } from './suggested-jobs.queries';
import { interleaved, withRepeatsLowered } from './variety';

export interface Taste {
  /** A field and the roles in it are one strand, and each interest is another. */
  topics: (Topic & { strand: number })[];
  skills: Vector;
  /** The sum of the titles that were "Not for me". */
  aversion: Vector;
  preferences: Preferences;
}

type Stranded = Scored & { strand: number };

/** Preferences reorder the list within runs of this many, so that a page never reads every related vacancy. */
const RUN = 1000;
const AVERSION = { each: 0.2, most: 0.6, leastNear: 0.15 };

@Injectable()
export class SuggestionOrder {
  constructor(
    private readonly ranker: Ranker,
    private readonly queries: SuggestedJobQueries,
  ) {}

  /** The items of the first `count` vacancies to suggest. */
  async first(userId: string, taste: Taste, count: number): Promise<number[]> {
    const { scores, nearestTopic } = await this.ranker.scoreVacancies(taste.topics, taste.skills);
    const averse = await this.averseTitles(taste.aversion);
    const strands = taste.topics.map(({ strand }) => strand);

    const leaders = (depth: number): Stranded[] => {
      const ofEach = [...new Set(strands)].flatMap((strand) =>
        scores
          .leaders(depth, { among: (slot) => strands[nearestTopic[slot] ?? 0] === strand })
          .map(({ item, points }) => ({ item, points, strand, unfaded: points })),
      );
      return interleaved(ofEach)
        .slice(0, depth)
        .map(({ item, strand, unfaded }) => ({ item, strand, points: unfaded }));
    };

    const refined = async (tried: Stranded[]): Promise<number[]> => {
      const facts = await this.queries.suggestible(userId, tried, taste.preferences);
      const runs = Array.from({ length: Math.ceil(tried.length / RUN) }, (_, run) =>
        tried.slice(run * RUN, (run + 1) * RUN).flatMap(({ item, points, strand }) => {
          const vacancy = facts.get(item);
          if (!vacancy) return [];
          const disliked = Math.min(AVERSION.most, AVERSION.each * (averse.get(vacancy.title) ?? 0));
          return { item, strand, listing: vacancy.listing, points: points * vacancy.kept * (1 - disliked) };
        }),
      );
      return runs.flatMap((run) => interleaved(withRepeatsLowered(run)).map(({ item }) => item));
    };

    return firstPassing(count, leaders, refined, Math.ceil(count / RUN) * RUN);
  }

  private async averseTitles(vector: Vector): Promise<Vector<number>> {
    if (vector.size === 0) return new Map();
    const titles = await this.ranker.titlesNear([{ title: { vector }, weight: 1 }], AVERSION.leastNear);
    return new Map(titles.map(({ key, near }) => [key, near]));
  }
}
