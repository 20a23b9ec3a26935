import { type Page, type PageQuery, recordId } from '@rung/shared/core';
import { z } from 'zod';
import { cutPage, readCursor } from '../platform/database/paging';
import { keywords, words } from '../text';
import { correctTypos } from './correct-typos';
import type { Bounds, Entry, EntryQueries } from './entries.queries';
import { allOf, anywhere, type SearchDocument, tiersOf, vectorOf } from './lexemes';
import type { Spelling } from './spelling';

const MAX_KEYWORDS = 12;
const DOCUMENTS_PER_WRITE = 200;
/** So few matches may only be other people's typos. */
const FEW_MATCHES = 3;

export interface Search extends Omit<Bounds, 'after'> {
  q?: string;
  /** Queries on the documents' facets, which must all match. */
  facets?: string[];
  newestFirst?: boolean;
  asTyped?: boolean;
}

export interface FoundIds extends Page<string> {
  correctedQuery: string | null;
}

type Match = Entry & { tier: number };

const position = z.object({
  tier: z.int().min(0),
  listedAt: z.iso
    .datetime()
    .regex(/^[12]/)
    .transform((iso) => new Date(iso)),
  id: recordId,
  corrected: z.boolean(),
});

function wantedIn(q = ''): string[] {
  return keywords(q).slice(0, MAX_KEYWORDS);
}

/** Finds records of one kind: by how well they match, and then the newest first. */
export class SearchIndex {
  constructor(
    private readonly entries: EntryQueries,
    private readonly spelling: Spelling,
    private readonly options: { teachesSpelling: boolean },
  ) {}

  async put(documents: SearchDocument[]): Promise<void> {
    const seen = new Set<string>();
    for (let from = 0; from < documents.length; from += DOCUMENTS_PER_WRITE) {
      const rows = documents.slice(from, from + DOCUMENTS_PER_WRITE).map((document) => {
        const { id, listedAt, title, headings, text, amount = 0 } = document;
        const textWords = [...new Set(words(text))];
        for (const word of [...words([title, ...headings].join('\n')), ...textWords]) seen.add(word);
        return { id, listedAt, amount, lexemes: vectorOf(document, textWords) };
      });
      await this.entries.put(rows);
    }
    if (this.options.teachesSpelling && seen.size > 0) await this.spelling.learn(seen);
  }

  async remove(ids: string[]): Promise<void> {
    if (ids.length > 0) await this.entries.remove(ids);
  }

  async page(search: Search, query: PageQuery): Promise<FoundIds> {
    const after = query.cursor ? readCursor(query.cursor, position) : undefined;
    const read = (q = search.q): Promise<Match[]> => this.matches({ ...search, q }, query.limit + 1, after);

    let matches = after?.corrected ? [] : await read();
    const looksMistyped = !search.asTyped && matches.length <= Math.min(FEW_MATCHES, query.limit);
    const correctedQuery =
      (after?.corrected ?? looksMistyped)
        ? await correctTypos(wantedIn(search.q), this.entries, this.spelling)
        : null;
    if (correctedQuery) matches = await read(correctedQuery);

    const page = cutPage(matches, query, (last) => ({ ...last, corrected: correctedQuery !== null }));
    return { items: page.items.map(({ id }) => id), nextCursor: page.nextCursor, correctedQuery };
  }

  /** The ids of the newest matches of the search as typed. */
  async newest(search: Search, limit: number): Promise<string[]> {
    return (await this.matches({ ...search, newestFirst: true }, limit)).map(({ id }) => id);
  }

  /** Null stands for every entry. Text without a word, such as `%`, matches nothing. */
  private async queriesFor({ q, facets = [], newestFirst }: Search): Promise<(string | null)[]> {
    if (!q) return [facets.length > 0 ? allOf(facets) : null];
    const wanted = wantedIn(q);
    if (wanted.length === 0) return [];
    const completions = this.options.teachesSpelling
      ? await this.spelling.completions(wanted.at(-1) ?? '')
      : undefined;
    const tiers = newestFirst ? [anywhere(wanted, completions)] : tiersOf(wanted, completions);
    return tiers.map((tier) => allOf([tier, ...facets]));
  }

  private async matches(search: Search, limit: number, after?: Match): Promise<Match[]> {
    const found: Match[] = [];
    for (const [tier, query] of (await this.queriesFor(search)).entries()) {
      if (found.length === limit) break;
      if (tier < (after?.tier ?? 0)) continue;
      const bounds = { ...search, after: tier === after?.tier ? after : undefined };
      const entries = await this.entries.newest(query, limit - found.length, bounds);
      found.push(...entries.map((entry) => ({ ...entry, tier })));
    }
    return found;
  }
}
