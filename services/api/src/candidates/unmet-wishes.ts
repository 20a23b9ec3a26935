import type { Candidate } from '@rung/shared/candidates';
import { EMPLOYMENT_TYPE_LABELS } from '@rung/shared/vacancies';
import { words } from '../text';
import type { VacancyRow } from '../vacancies/vacancies.tables';
import { placesIn } from './candidate-lexemes';

export type Terms = Pick<VacancyRow, 'location' | 'remote' | 'type'>;

const EITHER = new Intl.ListFormat('en', { type: 'disjunction' });

/** "Portland, OR" is wanted wherever a location says Portland. */
function isIn(location: string, place: string): boolean {
  return ` ${words(location).join(' ')} `.includes(` ${words(placesIn(place)[0] ?? '').join(' ')} `);
}

/**
 * What a candidate would like and a vacancy lacks, worded as their wish and not as a verdict: nothing here knows
 * that Brooklyn is in New York. A remote vacancy can be done from any place.
 */
export function unmetWishes(wants: Candidate['wants'], vacancy: Terms): string[] {
  if (!wants) return [];
  const { places, remote, types } = wants;
  const placeSuits = vacancy.remote || places.some((place) => isIn(vacancy.location, place));
  const wishes = [
    placeSuits ? [] : [...places, ...(remote ? ['remote work'] : [])],
    types.includes(vacancy.type) ? [] : types.map((type) => EMPLOYMENT_TYPE_LABELS[type].toLowerCase()),
  ];
  return wishes.filter((choices) => choices.length > 0).map((choices) => `Prefers ${EITHER.format(choices)}`);
}
