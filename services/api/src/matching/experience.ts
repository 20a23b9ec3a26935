import { type Entry, yearsOfExperience } from '@rung/shared/profiles';

type DatedEntry = Pick<Entry, 'kind' | 'startDate' | 'endDate'>;

/** The feature under which a field's tenure is indexed. */
export const TENURE = 'tenure';

function monthOf(date: Date): number {
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/**
 * Experience as one number that stays true as time passes: the months worked.
 * While a role is ongoing it is those months less the present month, which makes it negative.
 */
export function tenureOf(entries: DatedEntry[], today: Date): number {
  const months = Math.round(yearsOfExperience(entries, today) * 12);
  const ongoing =
    yearsOfExperience(
      entries.filter(({ endDate }) => !endDate),
      today,
    ) > 0;
  return ongoing ? months - monthOf(today) : months;
}

export function yearsOf(tenure: number, today: Date): number {
  return (tenure < 0 ? tenure + monthOf(today) : tenure) / 12;
}
