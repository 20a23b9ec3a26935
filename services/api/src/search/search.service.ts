import { Injectable } from '@nestjs/common';
import type { PageQuery } from '@rung/shared/core';
import { SEARCH_KINDS, type SearchKind, type SearchQuery, type SearchResults } from '@rung/shared/search';
import type { Search } from '../search-index/search-index';
import { SearchIndexes } from '../search-index/search-indexes';
import { SearchQueries } from './search.queries';

const HITS_OF_EACH_KIND = 5;

const NOTHING: SearchResults = { items: [], nextCursor: null, correctedQuery: null, kindsWithMore: [] };

@Injectable()
export class SearchService {
  constructor(
    private readonly indexes: SearchIndexes,
    private readonly queries: SearchQueries,
  ) {}

  async search(userId: string, { q, kind, ...paging }: SearchQuery): Promise<SearchResults> {
    if (!q) return NOTHING;
    if (kind) return this.ofKind(userId, kind, { q }, paging);

    const asTyped = await this.ofEveryKind(userId, { q, asTyped: true });
    if (asTyped.items.length > 0) return asTyped;
    // Each kind has its own idea of what was meant, and the answer can only name one.
    const { correctedQuery } = await this.ofEveryKind(userId, { q });
    if (!correctedQuery) return NOTHING;
    return { ...(await this.ofEveryKind(userId, { q: correctedQuery, asTyped: true })), correctedQuery };
  }

  private async ofEveryKind(userId: string, search: Search): Promise<SearchResults> {
    const pages = await Promise.all(
      SEARCH_KINDS.map((kind) => this.ofKind(userId, kind, search, { limit: HITS_OF_EACH_KIND })),
    );
    const [fullest] = pages.toSorted((a, b) => b.items.length - a.items.length);
    return {
      items: pages.flatMap(({ items }) => items),
      nextCursor: null,
      correctedQuery: fullest?.correctedQuery ?? null,
      kindsWithMore: pages.flatMap(({ kindsWithMore }) => kindsWithMore),
    };
  }

  private async ofKind(
    userId: string,
    kind: SearchKind,
    search: Search,
    paging: PageQuery,
  ): Promise<SearchResults> {
    const found = await this.indexes[kind].page(search, paging);
    const items = await this.queries.hits(kind, found.items, userId);
    return { ...found, items, kindsWithMore: found.nextCursor ? [kind] : [] };
  }
}
