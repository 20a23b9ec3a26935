import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import {
  activeFilters,
  type JobCriteria,
  type JobFilter,
  type JobQuery,
  type TypedFilter,
} from '@rung/shared/jobs';
import type { FoundIds, Search } from '../search-index/search-index';
import { SearchIndexes } from '../search-index/search-indexes';
import { keywords, stem, words } from '../text';
import { VocabularyService } from '../vocabulary/vocabulary.service';
import { completionSearch, jobSearch } from './job-facets';
import { JobQueries, type ListedJobRecord } from './jobs.queries';

const SAMPLED_VACANCIES = 200;
const MAX_FILTER_VALUES = 8;

export interface FoundJobs extends Page<ListedJobRecord> {
  correctedQuery: string | null;
  filtersToDrop: JobFilter[];
}

function completes(value: string, typed: string[]): boolean {
  const own = words(value);
  return typed.every((start) => own.some((word) => word.startsWith(start) || stem(word) === stem(start)));
}

@Injectable()
export class JobSearchService {
  constructor(
    private readonly indexes: SearchIndexes,
    private readonly queries: JobQueries,
    private readonly vocabulary: VocabularyService,
  ) {}

  async search(userId: string, asked: JobQuery): Promise<FoundJobs> {
    const query = { ...asked, currency: await this.currencyOf(asked) };
    const search = { ...jobSearch(query), newestFirst: query.sort === 'newest', asTyped: query.asTyped };
    const found = await this.find(search, query);
    if (found.items.length > 0 || query.cursor) {
      return { ...found, items: await this.queries.listed(userId, found.items), filtersToDrop: [] };
    }
    const filtersToDrop = await this.filtersToDrop({ ...query, q: found.correctedQuery ?? query.q });
    return { ...found, items: [], filtersToDrop };
  }

  /** The currency of a search's minimum pay, if it has one. */
  async currencyOf({ minPay, currency, ...rest }: JobCriteria): Promise<string | undefined> {
    if (!minPay) return undefined;
    return (
      currency ??
      this.queries.commonestCurrency(await this.indexes.job.newest(jobSearch(rest), SAMPLED_VACANCIES))
    );
  }

  /** Drawn from the newest vacancies that the typed text would find, so every value leads to a result. */
  async filterValues(filter: TypedFilter, typed: string): Promise<string[]> {
    const wanted = keywords(typed);
    const ids = await this.indexes.job.newest(completionSearch(filter, wanted), SAMPLED_VACANCIES);
    const values = await this.queries.commonestValues(filter, ids);
    return values.filter((value) => completes(value, wanted)).slice(0, MAX_FILTER_VALUES);
  }

  /** A title that no ad uses, such as RN, is searched for under its main name. */
  private async find(search: Search, query: PageQuery): Promise<FoundIds> {
    const found = await this.indexes.job.page(search, query);
    const [mainName] = this.vocabulary.current.titleSynonyms.of(search.q ?? '');
    if (found.items.length > 0 || search.asTyped || !mainName) return found;
    if ((await this.indexes.job.newest({ q: search.q }, 1)).length > 0) return found;
    const renamed = await this.indexes.job.page({ ...search, q: mainName, asTyped: true }, query);
    return renamed.items.length > 0 ? { ...renamed, correctedQuery: mainName } : found;
  }

  private async filtersToDrop(query: JobQuery): Promise<JobFilter[]> {
    const helpful = await Promise.all(
      activeFilters(query).map(async ({ filter }) => {
        const found = await this.indexes.job.newest(jobSearch({ ...query, [filter]: undefined }), 1);
        return found.length > 0 ? [filter] : [];
      }),
    );
    return helpful.flat();
  }
}
