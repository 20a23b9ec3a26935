import { isStopWord, words } from '../text';
import type { SkillBook } from '../vocabulary/skill-book';

const MAX_PHRASES = 16;
const TOKEN = /(?<minus>-)?(?:["“”„](?<quoted>[^"“”]*)["“”]?|(?<bare>[^\s"“”„]+))/g;

/** One word, or several that must stand side by side. */
export interface Phrase {
  typed: string;
  words: string[];
  /** Whether it is the last thing typed, and may be the start of a longer word. */
  unfinished: boolean;
}

export interface ParsedSearch {
  /** Each group must be met, by any one of its phrases. */
  wanted: Phrase[][];
  unwanted: Phrase[];
}

/** The name that the vocabulary prefers for a skill: PostgreSQL for postgres. */
export function mainName(skills: SkillBook, name: string): string {
  return skills.named(name)?.name ?? name;
}

/** Reads `"intensive care" nurse OR midwife -student`. OR and NOT are capitals, and OR binds its neighbours. */
export function parseSearch(q: string, skills: SkillBook): ParsedSearch {
  const search: ParsedSearch = { wanted: [], unwanted: [] };
  let operator: string | undefined;
  let room = MAX_PHRASES;

  for (const { groups: { minus, quoted, bare = '' } = {}, 0: token, index } of q.matchAll(TOKEN)) {
    if (['OR', 'NOT', 'AND'].includes(token)) {
      operator = token;
      continue;
    }
    const typed = quoted ?? bare.replace(/^\(+|[),]+$/g, '');
    const phrase = { typed, words: words(typed), unfinished: false };
    if (phrase.words.length === 0 || (quoted === undefined && phrase.words.every(isStopWord))) continue;
    if (room-- === 0) break;

    const meant = quoted ?? mainName(skills, typed);
    const spellings = meant === typed ? [phrase] : [phrase, { ...phrase, words: words(meant) }];
    if (minus !== undefined || operator === 'NOT') search.unwanted.push(...spellings);
    else {
      phrase.unfinished = quoted === undefined && index + token.length === q.length;
      const group = operator === 'OR' ? search.wanted.at(-1) : undefined;
      if (group) group.push(...spellings);
      else search.wanted.push(spellings);
    }
    operator = undefined;
  }
  return search;
}
