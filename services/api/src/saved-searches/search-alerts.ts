import { Injectable } from '@nestjs/common';
import { describeCriteria } from '@rung/shared/jobs';
import { appLinks } from '@rung/shared/links';
import { addHours, addMinutes, max, subDays, subHours } from 'date-fns';
import { jobSearch } from '../jobs/job-facets';
import { NotificationService } from '../notifications/notifications.service';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Scheduler } from '../platform/scheduler';
import { SearchIndexes } from '../search-index/search-indexes';
import { SavedSearchQueries } from './saved-searches.queries';
import type { SavedSearchRow } from './saved-searches.tables';

const MINUTES_BETWEEN_CHECKS = 30;
const HOURS_BETWEEN_ALERTS = 24;
/** Each check looks back over the last one's end, for vacancies whose publishing had not yet committed. */
const OVERLAP_HOURS = 1;
/** No check looks further back, so older alerts can be forgotten without being repeated. */
const MEMORY_DAYS = 14;
const MAX_MATCHES = 1000;

@Injectable()
export class SearchAlerts {
  constructor(
    private readonly db: Database,
    private readonly queries: SavedSearchQueries,
    private readonly indexes: SearchIndexes,
    private readonly notifications: NotificationService,
    scheduler: Scheduler,
  ) {
    scheduler.every(60, 'Saved search alerts', () => this.checkDue());
  }

  private async checkDue(): Promise<void> {
    await this.queries.forgetAlertsBefore(subDays(now(), MEMORY_DAYS));
    const checkNext = async (): Promise<boolean> => {
      const search = await this.queries.claimDue();
      if (search) await this.check(search);
      return search !== undefined;
    };
    while (await this.db.transaction(checkNext));
  }

  private async check({ id, userId, criteria, newSince }: SavedSearchRow): Promise<void> {
    const search = jobSearch(criteria);
    const listedSince = max([newSince, search.listedSince ?? newSince, subDays(now(), MEMORY_DAYS)]);
    const matches = await this.indexes.job.newest({ ...search, listedSince }, MAX_MATCHES);
    const count = await this.queries.markAlerted(userId, matches);
    await this.queries.update(id, {
      newSince: max([newSince, subHours(now(), OVERLAP_HOURS)]),
      nextCheckAt:
        count > 0 ? addHours(now(), HOURS_BETWEEN_ALERTS) : addMinutes(now(), MINUTES_BETWEEN_CHECKS),
    });
    if (count === 0) return;
    await this.notifications.notify([userId], {
      type: 'alert.matches',
      text: `${count === 1 ? 'A new job matches' : `${count} new jobs match`} “${describeCriteria(criteria)}”.`,
      targetPath: appLinks.savedSearch(id),
    });
  }
}
