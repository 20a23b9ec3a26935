import type { Entry } from '@rung/shared/profiles';
import { terms } from '../text';
import type { Title, Vocabulary } from '../vocabulary/vocabulary';
import { tenureOf } from './experience';
import { featuresOfName, featuresOfSkill, type SkillFeatures } from './skill-features';

/** All that the matcher may read of an entry. Employers and schools are left out, and so is the member. */
export type ReadEntry = Pick<Entry, 'kind' | 'title' | 'description' | 'startDate' | 'endDate'>;

export interface ReadField {
  fieldName: string;
  entries: ReadEntry[];
}

export interface Evidence {
  /** From 0 to 1. */
  strength: number;
  /** The title of the entry that shows it. */
  shownBy: string;
}

/** What one professional field has to offer. */
export interface Offer {
  titles: (Evidence & { title: Title })[];
  /** By a skill's identity, and by each of its kin. */
  features: Map<string, Evidence>;
  skills: SkillFeatures[];
  tenure: number;
}

const STRENGTH = { used: 1, fieldName: 0.9, earned: 0.9, listed: 0.8 };
/** Past this many skills, each counts for less. */
const CREDIBLE_SKILLS = 25;
const MAX_ROLES = 15;

interface Claim extends Evidence {
  skill: SkillFeatures;
}

function skillsNamedIn(vocabulary: Vocabulary, text: string): SkillFeatures[] {
  return vocabulary.mentions.inProse(text).map(({ skill }) => featuresOfSkill(skill));
}

function claimsOf(vocabulary: Vocabulary, { kind, title, description }: ReadEntry): Claim[] {
  const strength =
    kind === 'skill' ? STRENGTH.listed : kind === 'experience' ? STRENGTH.used : STRENGTH.earned;
  const isName = kind === 'skill' || kind === 'certificate';
  // The notes on a qualification tend to describe the school.
  const notes = kind === 'qualification' ? '' : (description ?? '');
  const known = isName && vocabulary.skills.meantBy(title);
  const skills = [
    ...(isName ? [featuresOfName(vocabulary, title)] : []),
    ...skillsNamedIn(vocabulary, known ? notes : `${title}\n${notes}`),
  ];
  return skills.map((skill) => ({ skill, strength, shownBy: title }));
}

/** A listed skill that the vocabulary lacks can still be shown in use. */
function usesOfListed(claims: Claim[], roles: ReadEntry[]): Claim[] {
  const unknown = claims.filter(({ skill }) => skill.identity.startsWith('name '));
  if (unknown.length === 0) return [];
  const spaced = (text: string): string => ` ${terms(text).join(' ')} `;
  const texts = roles.map(({ title, description }) => ({
    title,
    text: spaced(`${title} ${description ?? ''}`),
  }));
  return unknown.flatMap(({ skill }) => {
    const phrase = spaced(skill.name);
    const role = texts.find(({ text }) => text.includes(phrase));
    return role ? [{ skill, strength: STRENGTH.used, shownBy: role.title }] : [];
  });
}

/** The strongest claim to each skill. A long list waters down itself, and not what was shown in use. */
function settle(claims: Claim[]): Claim[] {
  const strongestFirst = claims.toSorted((a, b) => b.strength - a.strength);
  const best = new Map<string, Claim>();
  for (const claim of strongestFirst)
    if (!best.has(claim.skill.identity)) best.set(claim.skill.identity, claim);
  return [...best.values()].map((claim) => {
    const rivals = [...best.values()].filter(({ strength }) => strength >= claim.strength).length;
    return { ...claim, strength: claim.strength * Math.min(1, CREDIBLE_SKILLS / rivals) ** 0.75 };
  });
}

export function offerOf(vocabulary: Vocabulary, { fieldName, entries }: ReadField, today: Date): Offer {
  const roles = entries.filter(({ kind }) => kind === 'experience');
  const claims = entries.flatMap((entry) => claimsOf(vocabulary, entry));
  const ownName = vocabulary.skills.named(fieldName);
  // A field's name claims that skill, but is no evidence of those related to it.
  if (ownName)
    claims.push({
      skill: { ...featuresOfSkill(ownName), kin: [] },
      strength: STRENGTH.listed,
      shownBy: fieldName,
    });
  const held = settle([...claims, ...usesOfListed(claims, roles)]);

  const features = new Map<string, Evidence>();
  for (const { skill, ...evidence } of held) {
    for (const feature of [skill.identity, ...skill.kin])
      if (evidence.strength > (features.get(feature)?.strength ?? 0)) features.set(feature, evidence);
  }
  const titles = [
    ...roles.slice(0, MAX_ROLES).map(({ title }) => ({ shownBy: title, strength: STRENGTH.used })),
    { shownBy: fieldName, strength: STRENGTH.fieldName },
  ];
  return {
    titles: titles.map((evidence) => ({ ...evidence, title: vocabulary.title(evidence.shownBy) })),
    features,
    skills: held.map(({ skill }) => skill),
    tenure: tenureOf(entries, today),
  };
}
