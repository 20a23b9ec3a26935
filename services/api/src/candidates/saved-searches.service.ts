import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import {
  type CandidateCriteria,
  describeCandidateCriteria,
  MAX_CANDIDATE_SEARCHES,
} from '@rung/shared/candidates';
import { counted, type Page, type PageQuery } from '@rung/shared/core';
import { appLinks } from '@rung/shared/links';
import { addHours } from 'date-fns';
import { NotificationService } from '../notifications/notifications.service';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { againstRule, found } from '../platform/http/refusals';
import { Scheduler } from '../platform/scheduler';
import type { EmployerView } from '../preferences/employer-view';
import { PreferenceService } from '../preferences/preferences.service';
import { CandidateSearchQueries } from './candidate-search.queries';
import type { CandidateSearchRow } from './candidates.tables';
import { SavedCandidateSearchQueries } from './saved-searches.queries';

const HOURS_BETWEEN_CHECKS = 1;
const HOURS_BETWEEN_ALERTS = 24;
/** A check reads this many matches, the latest edited first. */
const MATCHES_READ = 1000;

@Injectable()
export class SavedCandidateSearchService {
  constructor(
    db: Database,
    private readonly queries: SavedCandidateSearchQueries,
    private readonly search: CandidateSearchQueries,
    private readonly notifications: NotificationService,
    private readonly preferences: PreferenceService,
    scheduler: Scheduler,
  ) {
    scheduler.every(60, 'Candidate search alerts', async () => {
      while (await db.transaction(() => this.checkNext()));
    });
  }

  /** Saving the same search again gives the one that is there. */
  async create(adminId: string, orgId: string, criteria: CandidateCriteria): Promise<CandidateSearchRow> {
    const view = await this.preferences.employerView(adminId, orgId);
    await this.queries.lock(adminId);
    const { items } = await this.queries.page(adminId, orgId, { limit: MAX_CANDIDATE_SEARCHES });
    const same = items.find((saved) => isDeepStrictEqual(saved.criteria, criteria));
    if (same) return same;
    if (items.length >= MAX_CANDIDATE_SEARCHES)
      throw againstRule(
        'too_many_searches',
        `You can keep ${MAX_CANDIDATE_SEARCHES} searches. Delete one first.`,
      );
    const saved = await this.queries.insert({ adminId, orgId, criteria });
    await this.countNewcomers(view, saved);
    return saved;
  }

  async all(adminId: string, orgId: string, query: PageQuery): Promise<Page<CandidateSearchRow>> {
    await this.preferences.employerView(adminId, orgId);
    return this.queries.page(adminId, orgId, query);
  }

  async owned(adminId: string, id: string): Promise<CandidateSearchRow> {
    return found(await this.queries.byId(adminId, id), 'saved search');
  }

  async setAlerts(adminId: string, id: string, alerts: boolean): Promise<CandidateSearchRow> {
    const saved = await this.owned(adminId, id);
    await this.queries.update(id, { alerts });
    return { ...saved, alerts };
  }

  async remove(adminId: string, id: string): Promise<void> {
    await this.queries.remove((await this.owned(adminId, id)).id);
  }

  private async checkNext(): Promise<boolean> {
    const [saved] = await this.queries.claimDue();
    if (!saved) return false;
    const { id, adminId, orgId, criteria } = saved;
    const count = await this.countNewcomers(await this.preferences.viewFor(adminId, orgId), saved);
    const nextCheckAt = addHours(now(), count > 0 ? HOURS_BETWEEN_ALERTS : HOURS_BETWEEN_CHECKS);
    await this.queries.update(id, { nextCheckAt });
    if (count > 0) {
      await this.notifications.notify([adminId], {
        type: 'alert.candidates',
        text: `${counted(count, 'new candidate matches', 'new candidates match')} “${describeCandidateCriteria(criteria)}”.`,
        targetPath: appLinks.candidateSearch(id),
      });
    }
    return true;
  }

  /** Counts the members whom the search finds for the first time, and remembers them. */
  private async countNewcomers(
    view: EmployerView,
    { id, criteria, createdAt }: CandidateSearchRow,
  ): Promise<number> {
    const matches = await this.search.latest(view, criteria, MATCHES_READ);
    const fresh = await this.queries.remember(
      id,
      matches.map(({ userId }) => userId),
    );
    // When there are more matches than were read, an old profile may only have moved up into sight.
    const readAll = matches.length < MATCHES_READ;
    return matches.filter(({ userId, editedAt }) => fresh.has(userId) && (readAll || editedAt > createdAt))
      .length;
  }
}
