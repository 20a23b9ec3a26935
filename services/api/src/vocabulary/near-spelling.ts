import { distance } from 'fastest-levenshtein';

/** In a shorter word, one wrong letter usually makes another word. */
const SHORTEST = 6;

function sortedLetters(word: string): string {
  return Array.from(word).sort().join('');
}

/** Finds the known word that is one slip of the fingers away. */
export class NearSpelling {
  private readonly byInitial = new Map<string, string[]>();

  constructor(known: Iterable<string>) {
    for (const word of known) {
      const alike = this.byInitial.get(word.charAt(0)) ?? [];
      alike.push(word);
      this.byInitial.set(word.charAt(0), alike);
    }
  }

  of(typed: string): string | undefined {
    if (typed.length < SHORTEST || /\d/.test(typed)) return undefined;
    return this.byInitial.get(typed.charAt(0))?.find((word) => {
      if (word.length < SHORTEST || Math.abs(word.length - typed.length) > 1) return false;
      const edits = distance(word, typed);
      return edits === 1 || (edits === 2 && sortedLetters(word) === sortedLetters(typed));
    });
  }
}
