import { isStopWord, terms, words } from '../text';
import type { Occupation } from './release';
import type { SkillBook } from './skill-book';

const ABBREVIATION = /^[A-Z-]+$/;

function titleKey(title: string): string {
  return terms(title)
    .filter((term) => !isStopWord(term))
    .join(' ');
}

/** The other names of a job title, for a search to look for as well. */
export class TitleSynonyms {
  private readonly byKey = new Map<string, string[]>();

  constructor(occupations: Occupation[], skills: SkillBook) {
    const namesOf = ({ name, otherNames }: Occupation): string[] => [name, ...otherNames];
    const users = new Map<string, number>();
    for (const occupation of occupations)
      for (const term of new Set(namesOf(occupation).flatMap(terms)))
        users.set(term, (users.get(term) ?? 0) + 1);
    // Looking for "Nurse" would also find every other kind of nurse.
    const isTelling = (name: string): boolean =>
      ABBREVIATION.test(name) || (users.get(titleKey(name)) ?? 0) <= 1;

    for (const occupation of occupations) {
      const names = namesOf(occupation);
      const telling = names.filter(isTelling);
      // "Python Developer" asks for more than its occupation, which the other names would not give.
      const isSpecialty = (name: string): boolean =>
        words(name).length > 1 &&
        words(name).some((word) => !words(occupation.name).includes(word) && skills.named(word));
      for (const name of names)
        if (!isSpecialty(name) && !this.byKey.has(titleKey(name))) this.byKey.set(titleKey(name), telling);
    }
  }

  of(title: string): string[] {
    return this.byKey.get(titleKey(title)) ?? [];
  }
}
