import type { Vector } from '../../vocabulary/vectors';
import { fingerprint } from '../../vocabulary/vocabulary';
import { pointsFor, SCORE_PARTS } from '../compare';
import { type Demand, mustHaves, skillPoints } from '../demand';
import { TENURE, yearsOf } from '../experience';
import type { Postings } from './postings';
import { MOST_POINTS } from './scores';

/** What each further title or tag in common adds to a vacancy's score, beside the best, and how many may count. */
const FURTHER_OVERLAP = { each: 0.1, most: 3 };

export interface Wanted {
  title: { vector: Vector };
  weight: number;
}

export interface NearTitle {
  key: number;
  near: number;
  /** The place, among those wanted, of the one that it is nearest to. */
  topic: number;
}

const tallies: Float64Array[] = [];

/** A zero for each slot of an index. Scoring never awaits, so every request can use the same few arrays. */
function tally(number: number, { keys: { length } }: Postings): Float64Array {
  const spare = tallies[number];
  const sums = spare && spare.length >= length ? spare : new Float64Array(length * 2);
  tallies[number] = sums;
  return sums.subarray(0, length).fill(0);
}

function addWeights(index: Postings, vector: Vector, sums: Float64Array): Float64Array {
  for (const [feature, factor] of vector)
    index.each(fingerprint(feature), (slot, weight) => {
      sums[slot] = (sums[slot] ?? 0) + factor * weight;
    });
  return sums;
}

function raiseNearest(
  products: Float64Array,
  least: number,
  weight: number,
  topic: number,
  nearest: Float64Array,
  topics: Float64Array,
): void {
  for (let slot = 0; slot < products.length; slot++) {
    const product = products[slot] ?? 0;
    if (product < least || product * weight <= (nearest[slot] ?? 0)) continue;
    nearest[slot] = product * weight;
    topics[slot] = topic;
  }
}

/** Every indexed title that has something to do with one of those wanted. */
export function titlesNear(index: Postings, wanted: Wanted[], least: number): NearTitle[] {
  const [nearest, topics] = [tally(0, index), tally(1, index)];
  for (const [topic, { title, weight }] of wanted.entries())
    raiseNearest(addWeights(index, title.vector, tally(2, index)), least, weight, topic, nearest, topics);
  const found: NearTitle[] = [];
  for (let slot = 0; slot < nearest.length; slot++) {
    const near = nearest[slot] ?? 0;
    const key = near > 0 && index.keys[slot];
    if (key) found.push({ key, near, topic: topics[slot] ?? 0 });
  }
  return found;
}

/** The points that `compare` gives, for each slot. */
export function fieldPoints(index: Postings, titles: NearTitle[], demand: Demand, today: Date): Uint16Array {
  const [roles, musts, tenures] = [tally(0, index), tally(1, index), tally(2, index)];
  for (const { key, near } of titles)
    index.each(key, (slot, weight) => {
      roles[slot] = Math.max(roles[slot] ?? 0, near * weight);
    });
  const skills = addWeights(index, skillPoints(demand), tally(3, index));
  const required = mustHaves(demand);
  for (const skill of required)
    index.each(fingerprint(skill), (slot) => {
      musts[slot] = (musts[slot] ?? 0) + 1;
    });
  if (demand.minYears > 0) addWeights(index, new Map([[TENURE, 1]]), tenures);

  const points = new Uint16Array(roles.length);
  for (let slot = 0; slot < points.length; slot++) {
    const role = roles[slot] ?? 0;
    const earned = skills[slot] ?? 0;
    if (role + earned === 0) continue;
    const years = demand.minYears > 0 ? yearsOf(tenures[slot] ?? 0, today) : 0;
    points[slot] = pointsFor(demand, {
      role,
      skills: earned,
      hasMustHaves: musts[slot] === required.size,
      years,
    });
  }
  return points;
}

/** For each slot, its points and the topic that it is nearest to. */
export function vacancyPoints(
  index: Postings,
  titles: NearTitle[],
  wantedSkills: Vector,
): { points: Uint16Array; nearestTopic: Uint8Array } {
  const [best, all] = [tally(0, index), tally(1, index)];
  const nearestTopic = new Uint8Array(best.length);
  for (const { key, near, topic } of titles) {
    index.each(key, (slot, weight) => {
      all[slot] = (all[slot] ?? 0) + near * weight;
      if (near * weight <= (best[slot] ?? 0)) return;
      best[slot] = near * weight;
      nearestTopic[slot] = topic;
    });
  }
  const skills = addWeights(index, wantedSkills, tally(2, index));

  const points = new Uint16Array(best.length);
  for (let slot = 0; slot < points.length; slot++) {
    const role = best[slot] ?? 0;
    const earned = skills[slot] ?? 0;
    if (role + earned === 0) continue;
    const further = FURTHER_OVERLAP.each * Math.min((all[slot] ?? 0) - role, FURTHER_OVERLAP.most);
    points[slot] = Math.min(Math.round((role + further + earned) * SCORE_PARTS), MOST_POINTS);
  }
  return { points, nearestTopic };
}
