import { memoize, stem, words } from '../text';
import type { Skill } from './release';

/** A word of a text, with the run of characters that it was written in. */
interface Token {
  term: string;
  written: string;
}

interface Branch {
  next: Map<string, Branch>;
  ends?: { skill: Skill; name: string; ambiguous: boolean };
}

export interface Mention {
  skill: Skill;
  /** Which of its names was used. */
  name: string;
  /** Whether it was written with a capital, as the name of a product is. */
  capitalised: boolean;
}

const PIECE = /[,;:()•|!?\n]|\.(?=\s|$)|[^\s,;:()•|!?/]*[^\s,;:()•|!?/.]/g;
/** One employer's ads repeat whole sentences. */
const REMEMBERED_SENTENCES = 4000;
const BREAK = '';
const ACRONYM = /^[A-Z][A-Z\d&]{1,4}s?$/;
const CAPITALISED = /^\p{Lu}/u;
const JOINERS = new Set([BREAK, 'and', 'or']);
const LEADS_IN = new Set(['in', 'with', 'using', 'including', 'as', 'like', 'fluent']);
const FOLLOWS = new Set(['skill', 'experienc', 'proficiency', 'certification', 'programming', 'developer']);

const tokensOfPiece = memoize(20_000, (written): Token[] => {
  // Only plurals are stemmed here: "a test" is not Testing.
  const found = words(written).map((word) =>
    word.endsWith('s') ? stem(word) : word.replace(/(?<=.{4})e$/, ''),
  );
  if (found.length === 0) return [{ term: written === '&' ? 'and' : BREAK, written }];
  return found.map((term) => ({ term, written }));
});

function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  for (const piece of text.match(PIECE) ?? []) tokens.push(...tokensOfPiece(piece));
  return tokens;
}

/** Whether the words around a name such as Go, Excel or Teaching show that the skill is meant. */
function readsAsSkill(name: string, tokens: Token[], from: number, to: number): boolean {
  const [before, after] = [tokens[from - 1], tokens[to]];
  const written = tokens
    .slice(from, to)
    .map((token) => token.written)
    .join(' ');
  if (written.toLowerCase() !== name.toLowerCase()) return false;
  if (name.length <= 2 && written !== name) return false;
  if (FOLLOWS.has(after?.term ?? BREAK)) return true;
  const opens = JOINERS.has(before?.term ?? BREAK);
  if (JOINERS.has(after?.term ?? BREAK) && (opens || LEADS_IN.has(before?.term ?? BREAK)))
    return written === name || name.length > 6;
  const partOfAName = [before, after].some((token) => CAPITALISED.test(token?.written ?? ''));
  const startsSentence = !before || (before.term === BREAK && before.written !== ',');
  if (written !== name) return false;
  return /^[A-Z]{3,}/.test(name) || (!startsSentence && (!partOfAName || /ed$/.test(before.written)));
}

/** Finds the skills that a text names, taking the longest name at each place. */
export class MentionFinder {
  private readonly root: Branch = { next: new Map() };

  constructor(skills: Skill[], ambiguousNames: string[]) {
    const ambiguous = new Set(ambiguousNames);
    for (const skill of skills) {
      for (const name of [skill.name, ...skill.otherNames]) {
        let branch = this.root;
        for (const { term } of tokenize(name)) {
          const next = branch.next.get(term) ?? { next: new Map() };
          branch.next.set(term, next);
          branch = next;
        }
        branch.ends ??= { skill, name, ambiguous: ambiguous.has(name) };
      }
    }
  }

  /** In prose, where a word may have another sense. */
  readonly inProse = memoize(REMEMBERED_SENTENCES, (text) => this.find(text));

  private find(text: string): readonly Mention[] {
    const tokens = tokenize(text);
    return this.scan(tokens, ({ name, ambiguous }, from, to) => {
      if (ACRONYM.test(name) && !tokens[from]?.written.includes(name.slice(0, 2))) return false;
      return !ambiguous || readsAsSkill(name, tokens, from, to);
    });
  }

  private scan(
    tokens: Token[],
    accepts: (found: NonNullable<Branch['ends']>, from: number, to: number) => boolean,
  ): Mention[] {
    const mentions: Mention[] = [];
    for (let from = 0; from < tokens.length; from++) {
      let branch: Branch | undefined = this.root;
      let longest: { found: NonNullable<Branch['ends']>; to: number } | undefined;
      for (let at = from; branch && at < tokens.length; at++) {
        branch = branch.next.get(tokens[at]?.term ?? BREAK);
        if (branch?.ends && accepts(branch.ends, from, at + 1)) longest = { found: branch.ends, to: at + 1 };
      }
      if (!longest) continue;
      const { skill, name } = longest.found;
      mentions.push({ skill, name, capitalised: /\p{Lu}/u.test(tokens[from]?.written ?? '') });
      from = longest.to - 1;
    }
    return mentions;
  }
}
