import { cleanLine, distinctNames } from '@rung/shared/core';
import type { Occupation, Release, Skill } from './release';

/** A release that is being read, from files in any order. */
export class ReleaseDraft {
  private readonly occupations = new Map<string, Occupation>();
  private readonly skills = new Map<string, Skill>();
  // A cell keeps alive the whole chunk of the file that it was cut from, so each name is copied, once.
  private readonly copies = new Map<string, string>();

  constructor(
    private readonly source: string,
    private readonly credit: string,
  ) {}

  own(cell: string): string {
    const known = this.copies.get(cell);
    if (known !== undefined) return known;
    const copy = Buffer.from(cell).toString();
    this.copies.set(copy, cleanLine(copy));
    return cleanLine(copy);
  }

  occupation(id: string): Occupation {
    const key = this.own(id);
    const occupation = this.occupations.get(key) ?? {
      id: key,
      name: '',
      otherNames: [],
      family: '',
      related: [],
      skills: [],
    };
    this.occupations.set(key, occupation);
    return occupation;
  }

  addSkill(name: string, otherNames: string[], group: string): void {
    if (!name || this.skills.has(name)) return;
    const skill = {
      name: this.own(name),
      otherNames: otherNames.map((other) => this.own(other)),
      group: this.own(group || name),
    };
    this.skills.set(skill.name, skill);
  }

  /** Nothing, when no file of this source was found. */
  finished(): Release[] {
    const occupations = [...this.occupations.values()]
      .filter(({ name }) => name !== '')
      .map((occupation) => ({
        ...occupation,
        otherNames: distinctNames(occupation.otherNames.filter(Boolean)),
      }));
    if (occupations.length + this.skills.size === 0) return [];
    return [{ source: this.source, credit: this.credit, occupations, skills: [...this.skills.values()] }];
  }
}
