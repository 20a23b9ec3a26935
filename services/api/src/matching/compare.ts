import { counted } from '@rung/shared/core';
import { type Criterion, FIT_SCORES, fitLevel, type Match } from '@rung/shared/matching';
import { nearness } from '../vocabulary/vocabulary';
import { type Demand, mustHaves, skillPoints, type WantedSkill } from './demand';
import { yearsOf } from './experience';
import type { Offer } from './offer';

/** Scores are whole numbers of these parts, so that ranking and explaining agree on ties. */
export const SCORE_PARTS = 10_000;
export const SAME_ROLE = 0.65;
export const RELATED_ROLE = 0.2;
/** What having none of the years costs. */
const YEARS_PENALTY = 0.3;

export function leastPoints(level: keyof typeof FIT_SCORES): number {
  return Math.round(FIT_SCORES[level] * SCORE_PARTS);
}

function judgeRole(demand: Demand, offer: Offer): { credit: number; criterion: Criterion } {
  let best = { credit: 0, near: 0, shownBy: '', topic: '' };
  let nearTheTitle = 0;
  for (const topic of demand.topics) {
    for (const { title, strength, shownBy } of offer.titles) {
      const near = nearness(topic.title, title) * topic.weight;
      if (topic.text === demand.title) nearTheTitle = Math.max(nearTheTitle, near);
      if (near * strength > best.credit) best = { credit: near * strength, near, shownBy, topic: topic.text };
    }
  }
  const state = best.near >= SAME_ROLE ? 'met' : best.near >= RELATED_ROLE ? 'related' : 'missing';
  const evidence = state === 'missing' ? null : best.shownBy;
  const through = evidence && nearTheTitle < RELATED_ROLE ? best.topic : undefined;
  return { credit: best.credit, criterion: { kind: 'role', label: demand.title, state, evidence, through } };
}

function judgeYears(minYears: number, years: number): Criterion {
  const whole = Math.floor(years);
  return {
    kind: 'years',
    label: `${counted(minYears, 'year')} of experience`,
    state: years >= minYears ? 'met' : years >= minYears * 0.6 ? 'related' : 'missing',
    evidence:
      years === 0 ? null : whole > 0 ? counted(whole, 'year') : counted(Math.round(years * 12), 'month'),
  };
}

function judgeSkill({ kind, label, identity, kin }: WantedSkill, { features }: Offer): Criterion {
  const same = features.get(identity);
  if (same) return { kind, label, state: 'met', evidence: same.shownBy };
  const shared = kin.flatMap((feature) => features.get(feature) ?? []);
  if (shared[0] && shared.length * 2 >= kin.length)
    return { kind, label, state: 'related', evidence: shared[0].shownBy };
  return { kind, label, state: 'missing', evidence: null };
}

interface Earned {
  /** From 0 to 1. */
  role: number;
  /** The sum of `skillPoints`, each at the strength of its evidence. */
  skills: number;
  hasMustHaves: boolean;
  years: number;
}

/** The score, in parts. Ranking and explaining both end here. */
export function pointsFor(
  { roleShare, minYears }: Demand,
  { role, skills, hasMustHaves, years }: Earned,
): number {
  const shortfall = minYears > 0 ? Math.max(0, 1 - years / minYears) : 0;
  const score = (role * roleShare + skills) * (1 - YEARS_PENALTY * shortfall);
  const { good, strong } = FIT_SCORES;
  if (score <= good || (hasMustHaves && shortfall === 0)) return Math.round(score * SCORE_PARTS);
  // Only who meets every requirement is a strong fit. The others keep their order within good.
  return Math.floor((good + ((score - good) / (1 - good)) * (strong - good) * 0.999) * SCORE_PARTS);
}

/** How well a field meets a vacancy, and why. */
export function compare(demand: Demand, offer: Offer, today: Date): Match {
  const { minYears } = demand;
  const role = judgeRole(demand, offer);
  const years = yearsOf(offer.tenure, today);
  let earned = 0;
  for (const [feature, points] of skillPoints(demand))
    earned += points * (offer.features.get(feature)?.strength ?? 0);
  const hasMustHaves = [...mustHaves(demand)].every((skill) => offer.features.has(skill));
  const score = pointsFor(demand, { role: role.credit, skills: earned, hasMustHaves, years }) / SCORE_PARTS;

  const skills = demand.skills.map((skill) => judgeSkill(skill, offer));
  return {
    score,
    level: fitLevel(score),
    criteria: [
      role.criterion,
      ...(minYears > 0 ? [judgeYears(minYears, years)] : []),
      // The employer never asked for a typical skill, so lacking one is not held up as a gap.
      ...skills.filter(({ kind, state }) => kind !== 'typical' || state === 'met'),
    ],
  };
}
