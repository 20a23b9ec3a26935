import type { AdDraft, Proposal } from '@rung/shared/matching';
import type { Skill } from '../vocabulary/release';
import type { Vocabulary } from '../vocabulary/vocabulary';

const MAX_PROPOSED = 8;
const OPTIONAL = /\b(prefer|a plus\b|desir|nice to have|bonus|ideal|advantage|helpful)/i;

export interface AskedSkill {
  skill: Skill;
  /** As the ad names it. */
  name: string;
  required: boolean;
  weight: number;
}

/** The skills that an ad asks for, the most telling first. */
export function skillsAskedFor(vocabulary: Vocabulary, ad: AdDraft): AskedSkill[] {
  const asked = new Map<Skill, AskedSkill>();
  for (const [text = '', weight] of [
    [ad.title, 3],
    [ad.requirements, 2],
    [ad.description, 1],
  ] as const) {
    for (const sentence of text.split(/\n|(?<=\.)\s/)) {
      for (const { skill, name } of vocabulary.mentions.inProse(sentence)) {
        const entry = asked.get(skill) ?? { skill, name, required: false, weight: 0 };
        entry.weight += skill.general ? weight / 4 : weight;
        entry.required ||= weight > 1 && !OPTIONAL.test(sentence);
        asked.set(skill, entry);
      }
    }
  }
  return [...asked.values()].sort((a, b) => b.weight - a.weight);
}

export function propose(vocabulary: Vocabulary, ad: AdDraft): Proposal {
  const asked = skillsAskedFor(vocabulary, ad);
  const names = (required: boolean): string[] =>
    asked.flatMap((entry) => (entry.required === required ? entry.name : [])).slice(0, MAX_PROPOSED);
  const years = /(\d{1,2})\+? years/.exec(ad.requirements ?? '')?.[1];
  return {
    mustHave: names(true),
    niceToHave: names(false),
    minYears: years ? Number(years) : null,
    typical: vocabulary
      .typicalSkills(ad.title)
      .filter((name) => !asked.some(({ skill }) => skill.name === name)),
  };
}
