import { counted } from '@rung/shared/core';
import { type Criterion, fitLevel, type Match } from '@rung/shared/matching';
import { nearness } from '../vocabulary/vocabulary';
import { type Demand, skillPoints, type WantedSkill, YEARS_PENALTY } from './demand';
import { yearsOf } from './experience';
import type { Offer } from './offer';

/** Scores are whole numbers of these parts, so that the database and the server agree on ties. */
export const SCORE_PARTS = 10_000;
export const SAME_ROLE = 0.65;
export const RELATED_ROLE = 0.2;

function judgeRole(demand: Demand, offer: Offer): { credit: number; criterion: Criterion } {
  let best = { credit: 0, near: 0, shownBy: '' };
  for (const topic of demand.topics) {
    for (const { title, strength, shownBy } of offer.titles) {
      const near = nearness(topic.title, title) * topic.weight;
      if (near * strength > best.credit) best = { credit: near * strength, near, shownBy };
    }
  }
  const state = best.near >= SAME_ROLE ? 'met' : best.near >= RELATED_ROLE ? 'related' : 'missing';
  const evidence = state === 'missing' ? null : best.shownBy;
  return { credit: best.credit, criterion: { kind: 'role', label: demand.title, state, evidence } };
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

/** How well a field meets a vacancy, and why. `scoredFields` is the same sum over the index. */
export function compare(demand: Demand, offer: Offer, today: Date): Match {
  const role = judgeRole(demand, offer);
  let sum = role.credit * demand.roleShare;
  for (const [feature, points] of skillPoints(demand))
    sum += points * (offer.features.get(feature)?.strength ?? 0);

  const { minYears } = demand;
  const years = yearsOf(offer.tenure, today);
  const shortfall = minYears > 0 ? Math.max(0, 1 - years / minYears) : 0;
  const score = Math.round(sum * (1 - YEARS_PENALTY * shortfall) * SCORE_PARTS) / SCORE_PARTS;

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
