import { isStopWord, words } from '../text';
import type { SkillBook } from '../vocabulary/skill-book';
import type { Vocabulary } from '../vocabulary/vocabulary';

const MAX_PHRASES = 16;
const MAX_TITLE_WORDS = 4;
const TOKEN = /(?<minus>-)?(?:["“”„](?<quoted>[^"“”]*)["“”]?|(?<bare>[^\s"“”„]+))/g;

/** One word, or several that must stand side by side. */
export interface Phrase {
  typed: string;
  words: string[];
  /** Whether it is the last thing typed, and may be the start of a longer word. */
  unfinished: boolean;
  /** Another name for a job title that was typed. Only a field's name or a job title can hold it. */
  isSynonym?: boolean;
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

/** A bare word that is wanted, and the group that it is in. */
interface Word {
  typed: string;
  group: Phrase[];
}

/** Lets another name for a job title stand in for each of the title's words, taking the longest titles first. */
function addTitleSynonyms(run: Word[], vocabulary: Vocabulary): void {
  for (let length = Math.min(run.length, MAX_TITLE_WORDS); length > 0; length--) {
    for (let from = 0; from + length <= run.length; from++) {
      const title = run.slice(from, from + length);
      const names = vocabulary.titleSynonyms.of(title.map(({ typed }) => typed).join(' '));
      if (names.length === 0) continue;
      for (const { typed, group } of title)
        group.push(
          ...names.map((name) => ({ typed, words: words(name), unfinished: false, isSynonym: true })),
        );
      addTitleSynonyms(run.slice(0, from), vocabulary);
      return addTitleSynonyms(run.slice(from + length), vocabulary);
    }
  }
}

/** Reads `"intensive care" nurse OR midwife -student`. OR and NOT are capitals, and OR binds its neighbours. */
export function parseSearch(q: string, vocabulary: Vocabulary): ParsedSearch {
  const search: ParsedSearch = { wanted: [], unwanted: [] };
  const runs: Word[][] = [[]];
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

    const meant = quoted ?? mainName(vocabulary.skills, typed);
    const spellings = meant === typed ? [phrase] : [phrase, { ...phrase, words: words(meant) }];
    const excluded = minus !== undefined || operator === 'NOT';
    if (excluded || quoted !== undefined || operator !== undefined) runs.push([]);
    if (excluded) search.unwanted.push(...spellings);
    else {
      phrase.unfinished = quoted === undefined && index + token.length === q.length;
      const joined = operator === 'OR' ? search.wanted.at(-1) : undefined;
      if (joined) joined.push(...spellings);
      else search.wanted.push(spellings);
      if (quoted === undefined) runs.at(-1)?.push({ typed, group: joined ?? spellings });
    }
    operator = undefined;
  }
  for (const run of runs) addTitleSynonyms(run, vocabulary);
  return search;
}
