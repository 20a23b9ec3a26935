import type { AdDraft, CriterionKind } from '@rung/shared/matching';
import { addTo, type Vector } from '../vocabulary/vectors';
import type { Title, Vocabulary } from '../vocabulary/vocabulary';
import { skillsAskedFor } from './proposals';
import { featuresOfName, type SkillFeatures } from './skill-features';

type SkillKind = Exclude<CriterionKind, 'role' | 'years'>;

export interface Topic {
  text: string;
  title: Title;
  weight: number;
}

export interface WantedSkill extends SkillFeatures {
  kind: SkillKind;
  label: string;
  /** Its part of a full score. */
  share: number;
}

/** What a vacancy asks for. The shares of the role and the skills add up to 1. */
export interface Demand {
  title: string;
  topics: Topic[];
  roleShare: number;
  skills: WantedSkill[];
  minYears: number;
}

const WEIGHTS: Record<SkillKind | 'role', number> = {
  role: 45,
  must: 45,
  nice: 12,
  mentioned: 12,
  typical: 8,
};
/** A tag is broader than a title, so it proves less about the role. */
const TAG_WEIGHT = 0.7;
const MAX_TAGS = 4;
const MAX_MENTIONED = 8;
/** What a related skill earns of the skill's own share. */
const KIN_CREDIT = 0.3;

export function topicOf(vocabulary: Vocabulary, text: string, weight: number): Topic {
  return { text, weight, title: vocabulary.title(text) };
}

/** What a vacancy is found under by members. Here its tags lead, and its title stands in for any it lacks. */
export function listedTopics(vocabulary: Vocabulary, { title, fieldTags = [] }: AdDraft): Topic[] {
  return [...fieldTags.map((tag) => topicOf(vocabulary, tag, 1)), topicOf(vocabulary, title, 0.9)];
}

function hasLists({ mustHave = [], niceToHave = [] }: AdDraft): boolean {
  return mustHave.length + niceToHave.length > 0;
}

/** The skills that stand in for the lists of an ad that has none. */
export function mentionedSkills(vocabulary: Vocabulary, ad: AdDraft): string[] {
  if (hasLists(ad)) return [];
  return skillsAskedFor(vocabulary, ad)
    .slice(0, MAX_MENTIONED)
    .map(({ name }) => name);
}

function listsOf(vocabulary: Vocabulary, ad: AdDraft, mentioned: string[]): [SkillKind, string[]][] {
  if (hasLists(ad))
    return [
      ['must', ad.mustHave ?? []],
      ['nice', ad.niceToHave ?? []],
    ];
  if (mentioned.length > 0) return [['mentioned', mentioned]];
  return [['typical', vocabulary.title(ad.title).typicalSkills]];
}

export function demandOf(
  vocabulary: Vocabulary,
  ad: AdDraft,
  mentioned = mentionedSkills(vocabulary, ad),
): Demand {
  const lists = listsOf(vocabulary, ad, mentioned).filter(([, labels]) => labels.length > 0);
  const total = lists.reduce((sum, [kind]) => sum + WEIGHTS[kind], WEIGHTS.role);
  return {
    title: ad.title,
    topics: [
      topicOf(vocabulary, ad.title, 1),
      ...(ad.fieldTags ?? []).slice(0, MAX_TAGS).map((tag) => topicOf(vocabulary, tag, TAG_WEIGHT)),
    ],
    roleShare: WEIGHTS.role / total,
    skills: lists.flatMap(([kind, labels]) =>
      labels.map((label) => ({
        kind,
        label,
        share: WEIGHTS[kind] / total / labels.length,
        ...featuresOfName(vocabulary, label),
      })),
    ),
    minYears: ad.minYears ?? 0,
  };
}

export function mustHaves({ skills }: Demand): Set<string> {
  return new Set(skills.filter(({ kind }) => kind === 'must').map(({ identity }) => identity));
}

/** What each feature of an offer earns at full strength. The index and the explanation both score with it. */
export function skillPoints({ skills }: Demand): Vector {
  const points: Vector = new Map();
  for (const { identity, kin, share } of skills) {
    addTo(points, identity, share * (kin.length > 0 ? 1 - KIN_CREDIT : 1));
    for (const feature of kin) addTo(points, feature, (share * KIN_CREDIT) / kin.length);
  }
  return points;
}
