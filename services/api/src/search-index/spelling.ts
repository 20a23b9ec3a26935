import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database } from '../platform/database/database';
import { knownWords } from './search-index.tables';

const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяіє',
  'αβγδεζηθικλμνξοπρστυφχψω',
];

/** In a shorter word, one wrong letter usually makes another word. */
const CORRECTABLE = /^\p{L}{4,24}$/u;

/** Every string that is one dropped, added, wrong or swapped letter away. */
function oneSlipFrom(word: string): string[] {
  const letters = Array.from(ALPHABETS.find((alphabet) => alphabet.includes(word.charAt(0))) ?? word);
  const slips = Array.from({ length: word.length + 1 }, (_, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    return [
      before + after,
      before + after.charAt(0) + word.charAt(at) + after.slice(1),
      ...letters.flatMap((letter) => [before + letter + after, before + letter + word.slice(at)]),
    ];
  });
  return [...new Set(slips.flat())].filter((slip) => slip !== word);
}

const MAX_COMPLETIONS = 10;
const MAX_REMEMBERED = 30_000;

@Injectable()
export class Spelling {
  private readonly knownAmong;
  private readonly startingWith;
  /** Words that are sure to be in the table, which never loses one. */
  private readonly stored = new Set<string>();

  constructor(private readonly db: Database) {
    this.knownAmong = db.orm
      .select()
      .from(knownWords)
      .where(sql`${knownWords.word} = any(${sql.placeholder('words')})`)
      .orderBy(sql`length(${knownWords.word}) desc`, knownWords.word)
      .prepare('known_words_among');
    const start = sql.placeholder('word');
    this.startingWith = db.orm
      .select()
      .from(knownWords)
      .where(sql`word ~>=~ ${start} and word ~<~ (${start} || chr(1114111))`)
      .orderBy(sql`word using ~<~`)
      .limit(MAX_COMPLETIONS + 1)
      .prepare('known_words_starting');
  }

  async learn(words: Iterable<string>): Promise<void> {
    // Sorted, so that two writers cannot deadlock.
    const learnt = [...new Set(words)]
      .filter((word) => !this.stored.has(word) && CORRECTABLE.test(word))
      .sort();
    if (learnt.length === 0) return;
    await this.db.rows(
      sql`insert into ${knownWords} select unnest(${sql.param(learnt)}::text[]) on conflict do nothing`,
    );
    this.db.afterCommit(() => {
      if (this.stored.size > MAX_REMEMBERED) this.stored.clear();
      for (const word of learnt) this.stored.add(word);
    });
  }

  /** A known word and those that start with it. Nothing when it is unknown or they are many. */
  async completions(word: string): Promise<string[] | undefined> {
    if (!CORRECTABLE.test(word)) return undefined;
    const words = (await this.startingWith.execute({ word })).map((known) => known.word);
    return words[0] === word && words.length <= MAX_COMPLETIONS ? words : undefined;
  }

  /** The known words that this one could be a slip for. Longer ones come first: most slips drop a letter. */
  async nearWords(word: string): Promise<string[]> {
    if (!CORRECTABLE.test(word)) return [];
    return (await this.knownAmong.execute({ words: oneSlipFrom(word) })).map((known) => known.word);
  }
}
