import { words } from '../text';

const MAX_COMPLETIONS = 8;

/** Offers names for what is being typed. */
export class Completions {
  private readonly entries: { spaced: string; name: string; main: string }[];

  constructor(named: { name: string; otherNames: string[] }[]) {
    this.entries = named.flatMap(({ name: main, otherNames }) =>
      [main, ...otherNames].map((name) => ({ spaced: ` ${words(name).join(' ')}`, name, main })),
    );
  }

  /** A name typed in full comes first, as its main name: "RN" offers Registered Nurse. */
  of(typed: string): string[] {
    const starts = words(typed).map((word) => ` ${word}`);
    if (starts.length === 0) return [];
    const whole = starts.join('');
    const offers = this.entries
      .filter(({ spaced }) => starts.every((start) => spaced.includes(start)))
      .map(({ spaced, name, main }) => {
        if (spaced === whole) return { name: main, rank: 0 };
        return { name, rank: (name === main ? 1 : 3) + (spaced.startsWith(whole) ? 0 : 1) };
      })
      .sort((a, b) => a.rank - b.rank || a.name.length - b.name.length);
    return [...new Set(offers.map(({ name }) => name))].slice(0, MAX_COMPLETIONS);
  }
}
