import { memoize, terms } from '../text';
import { NearSpelling } from './near-spelling';
import type { Skill } from './release';

/** Names that differ only in case, spaces, punctuation or a plural have one key. */
export const skillKey = memoize(5000, (name): string => terms(name).join('') || name);

/** Looks skills up by any of their names. Where two share a name, the earlier keeps it. */
export class SkillBook {
  private readonly byKey = new Map<string, Skill>();
  private readonly spelling: NearSpelling;

  constructor(readonly all: Skill[]) {
    for (const skill of all) {
      const known = this.byKey.get(skillKey(skill.name)) ?? skill;
      for (const key of [skill.name, ...skill.otherNames].map(skillKey))
        if (!this.byKey.has(key)) this.byKey.set(key, known);
    }
    this.spelling = new NearSpelling(this.byKey.keys());
  }

  named(name: string): Skill | undefined {
    return this.byKey.get(skillKey(name));
  }

  /** Also forgives a slip, in a name long enough that the slip cannot make it another. */
  meantBy(name: string): Skill | undefined {
    const key = skillKey(name);
    return this.byKey.get(key) ?? (key.length > 7 ? this.byKey.get(this.spelling.of(key) ?? key) : undefined);
  }
}
