import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { type JobCriteria, MAX_SAVED_SEARCHES } from '@rung/shared/jobs';
import { JobSearchService } from '../jobs/job-search.service';
import { now } from '../platform/clock';
import { againstRule, found } from '../platform/http/refusals';
import { SavedSearchQueries } from './saved-searches.queries';
import type { SavedSearchRow } from './saved-searches.tables';

@Injectable()
export class SavedSearchService {
  constructor(
    private readonly queries: SavedSearchQueries,
    private readonly jobs: JobSearchService,
  ) {}

  async create(userId: string, criteria: JobCriteria): Promise<SavedSearchRow> {
    const currency = await this.jobs.currencyOf(criteria);
    const search = await this.queries.save(userId, { ...criteria, currency });
    if ((await this.queries.count(userId)) > MAX_SAVED_SEARCHES) {
      throw againstRule(
        'too_many_searches',
        `You can keep ${MAX_SAVED_SEARCHES} searches. Delete one first.`,
      );
    }
    return search;
  }

  page(userId: string, query: PageQuery): Promise<Page<SavedSearchRow>> {
    return this.queries.page(userId, query);
  }

  async get(userId: string, id: string): Promise<SavedSearchRow> {
    return found(await this.queries.byId(userId, id), 'saved search');
  }

  /** What was published while the alerts were off is not caught up on. */
  async setAlerts(userId: string, id: string, alerts: boolean): Promise<SavedSearchRow> {
    const search = await this.get(userId, id);
    if (alerts !== search.alerts) await this.queries.update(id, { alerts, newSince: now() });
    return { ...search, alerts };
  }

  async remove(userId: string, id: string): Promise<void> {
    found(await this.queries.remove(userId, id), 'saved search');
  }
}
