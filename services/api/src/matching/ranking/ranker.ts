import { Injectable } from '@nestjs/common';
import { Database } from '../../platform/database/database';
import { Scheduler } from '../../platform/scheduler';
import type { Vector } from '../../vocabulary/vectors';
import { fingerprint, LEAST_NEARNESS } from '../../vocabulary/vocabulary';
import { pointsFor, SCORE_PARTS } from '../compare';
import { type Demand, mustHaves, skillPoints, type Topic } from '../demand';
import { TENURE, yearsOf } from '../experience';
import { indexedFields, indexedTitles, indexedVacancies } from '../matching.tables';
import { Mirror } from './mirror';
import type { Postings } from './postings';
import { newestAmongEquals, oldestAmongEquals, Scores } from './scores';

/** What each further title or tag in common adds to a vacancy's score, beside the best, and how many may count. */
const FURTHER_OVERLAP = { each: 0.1, most: 3 };
const MOST_POINTS = 2 ** 16 - 1;

/** How near an indexed title is to the nearest of some topics, and which of them that is. */
type NearTitles = Map<number, { near: number; topic: number }>;

/** A number for each slot of an index. Scoring never awaits, so every request can use the same few. */
class Tally {
  private sums = new Float64Array(0);

  emptiedFor({ keys: { length } }: Postings): Float64Array {
    if (this.sums.length < length) this.sums = new Float64Array(length * 1.25);
    return this.sums.subarray(0, length).fill(0);
  }
}

function addWeights(index: Postings, vector: Vector, sums: Float64Array): Float64Array {
  for (const [feature, wanted] of vector)
    index.each(fingerprint(feature), (slot, weight) => (sums[slot] = (sums[slot] ?? 0) + wanted * weight));
  return sums;
}

/** Scores every indexed field or open vacancy, in memory. None of it may be called inside a transaction. */
@Injectable()
export class Ranker {
  private readonly titles: Mirror;
  private readonly fields: Mirror;
  private readonly vacancies: Mirror;
  private readonly tallies = [new Tally(), new Tally(), new Tally(), new Tally()] as const;

  constructor(db: Database, scheduler: Scheduler) {
    this.titles = new Mirror(db, indexedTitles, indexedTitles.title);
    this.fields = new Mirror(db, indexedFields, indexedFields.item);
    this.vacancies = new Mirror(db, indexedVacancies, indexedVacancies.item);
    scheduler.every(600, 'Tidying the matching index', async () => {
      for (const mirror of [this.titles, this.fields, this.vacancies]) await mirror.tidy();
    });
  }

  /** The points that `compare` gives, for every field. */
  async scoreFields(demand: Demand, today: Date): Promise<Scores> {
    const index = await this.fields.current();
    const titles = await this.titlesNear(demand.topics);
    const [role, skills, musts, tenure] = this.emptyTallies(index);
    for (const [title, { near }] of titles)
      index.each(title, (slot, weight) => (role[slot] = Math.max(role[slot] ?? 0, near * weight)));
    addWeights(index, skillPoints(demand), skills);
    const required = mustHaves(demand);
    for (const skill of required)
      index.each(fingerprint(skill), (slot) => (musts[slot] = (musts[slot] ?? 0) + 1));
    if (demand.minYears > 0) addWeights(index, new Map([[TENURE, 1]]), tenure);

    const points = new Uint16Array(role.length);
    for (let slot = 0; slot < points.length; slot++) {
      if (!role[slot] && !skills[slot]) continue;
      points[slot] = pointsFor(demand, {
        role: role[slot] ?? 0,
        skills: skills[slot] ?? 0,
        hasMustHaves: musts[slot] === required.size,
        years: yearsOf(tenure[slot] ?? 0, today),
      });
    }
    return new Scores(index.keys, points, oldestAmongEquals);
  }

  /** Scores the open vacancies that are near a topic or ask for a skill, and tells which topic each is nearest to. */
  async scoreVacancies(
    topics: Topic[],
    wantedSkills: Vector,
    least?: number,
  ): Promise<{ scores: Scores; nearestTopic: Uint8Array }> {
    const index = await this.vacancies.current();
    const titles = await this.titlesNear(topics, least);
    const [best, all, skills] = this.emptyTallies(index);
    const nearestTopic = new Uint8Array(best.length);
    for (const [title, { near, topic }] of titles) {
      index.each(title, (slot, weight) => {
        all[slot] = (all[slot] ?? 0) + near * weight;
        if (near * weight <= (best[slot] ?? 0)) return;
        best[slot] = near * weight;
        nearestTopic[slot] = topic;
      });
    }
    addWeights(index, wantedSkills, skills);

    const points = new Uint16Array(best.length);
    for (let slot = 0; slot < points.length; slot++) {
      const role = best[slot] ?? 0;
      const further = FURTHER_OVERLAP.each * Math.min((all[slot] ?? 0) - role, FURTHER_OVERLAP.most);
      points[slot] = Math.min(Math.round((role + further + (skills[slot] ?? 0)) * SCORE_PARTS), MOST_POINTS);
    }
    return { scores: new Scores(index.keys, points, newestAmongEquals), nearestTopic };
  }

  /** Every indexed title that has something to do with one of the topics. */
  async titlesNear(
    topics: { title: { vector: Vector }; weight: number }[],
    least = LEAST_NEARNESS,
  ): Promise<NearTitles> {
    const index = await this.titles.current();
    const found: NearTitles = new Map();
    for (const [topic, { title, weight }] of topics.entries()) {
      const products = addWeights(index, title.vector, this.tallies[0].emptiedFor(index));
      for (let slot = 0; slot < products.length; slot++) {
        const product = products[slot] ?? 0;
        if (product < least) continue;
        const [key = 0, near] = [index.keys[slot], product * weight];
        if (key && near > (found.get(key)?.near ?? 0)) found.set(key, { near, topic });
      }
    }
    return found;
  }

  private emptyTallies(index: Postings): [Float64Array, Float64Array, Float64Array, Float64Array] {
    const [a, b, c, d] = this.tallies;
    return [a.emptiedFor(index), b.emptiedFor(index), c.emptiedFor(index), d.emptiedFor(index)];
  }
}
