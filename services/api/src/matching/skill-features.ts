import { isStopWord, terms } from '../text';
import type { Skill } from '../vocabulary/release';
import { skillKey } from '../vocabulary/skill-book';
import type { Vocabulary } from '../vocabulary/vocabulary';

/** A skill as the matcher compares it, whether or not the vocabulary has it. */
export interface SkillFeatures {
  /** The vocabulary's main name, or else the name as it was written. */
  name: string;
  /** Equal for the same skill. */
  identity: string;
  /** Shared by related skills. */
  kin: string[];
  general: boolean;
}

const CREDENTIAL = /\b(licen[cs]e|certifi(ed|cate|cation))\b/i;

export function featuresOfSkill({ name, group, sector }: Skill): SkillFeatures {
  const general = sector === 'general';
  // French is no evidence of Spanish, nor one soft skill of another, and a licence is held or it is not.
  const kin = general || CREDENTIAL.test(name) ? [] : [`group ${group}`];
  return { name, identity: `skill ${name}`, kin, general };
}

/** An unknown skill is kin to the known skills that its name holds, or else to any that shares its words. */
export function featuresOfName(vocabulary: Vocabulary, name: string): SkillFeatures {
  const known = vocabulary.skills.meantBy(name);
  if (known) return featuresOfSkill(known);
  const inside = vocabulary.mentions.inProse(name).flatMap(({ skill }) => featuresOfSkill(skill).kin);
  const ownWords = terms(name).flatMap((term) => (isStopWord(term) ? [] : `word ${term}`));
  const kin = CREDENTIAL.test(name) ? [] : [...new Set(inside.length > 0 ? inside : ownWords)];
  return { name, identity: `name ${skillKey(name)}`, kin, general: false };
}
