import { Injectable } from '@nestjs/common';
import type { Candidate, CandidateCriteria } from '@rung/shared/candidates';
import type { Page, PageQuery } from '@rung/shared/core';
import { subMinutes } from 'date-fns';
import { not, sql } from 'drizzle-orm';
import { Matcher } from '../matching/matcher';
import { indexedFields } from '../matching/matching.tables';
import { now } from '../platform/clock';
import { pageByRank } from '../platform/database/ranked-paging';
import { found, notFound } from '../platform/http/refusals';
import { PreferenceService } from '../preferences/preferences.service';
import { VacancyService } from '../vacancies/vacancies.service';
import { isSetAside } from './candidate-conditions';
import { CandidateFactQueries } from './candidate-facts.queries';
import { CandidateSearchQueries } from './candidate-search.queries';
import { CandidateService } from './candidates.service';

/** A match keeps its mark for the rest of the sitting in which it was first seen. */
const MINUTES_NEW = 30;

type MatchesQuery = CandidateCriteria & PageQuery & { notAFit?: boolean };

/** Candidates as the matcher weighs them against one vacancy. */
@Injectable()
export class VacancyMatchService {
  constructor(
    private readonly facts: CandidateFactQueries,
    private readonly searches: CandidateSearchQueries,
    private readonly candidates: CandidateService,
    private readonly matcher: Matcher,
    private readonly preferences: PreferenceService,
    private readonly vacancies: VacancyService,
  ) {}

  async page(viewerId: string, vacancyId: string, query: MatchesQuery): Promise<Page<Candidate>> {
    const vacancy = await this.vacancies.administered(viewerId, vacancyId);
    const view = await this.preferences.employerView(viewerId, vacancy.orgId);
    const aside = isSetAside(vacancyId, indexedFields.userId);
    const where = sql`${query.notAFit ? aside : not(aside)}
      and ${this.searches.fieldMeets(indexedFields.fieldId, view, query)}`;
    const page = await pageByRank(query, (offset, limit) =>
      this.matcher.candidates(vacancy, where, offset, limit),
    );

    const userIds = page.items.map(({ userId }) => userId);
    const [rows, seen] = await Promise.all([
      this.candidates.describe(view, page.items, { vacancy }),
      this.facts.sight(viewerId, vacancyId, userIds, subMinutes(now(), MINUTES_NEW)),
      this.candidates.shown.run({ viewerId, userIds }),
    ]);
    return { ...page, items: rows.map((row) => ({ ...row, isNew: !row.notAFit && !seen.has(row.userId) })) };
  }

  /** One member, under `fieldId` or else the best of their fields that is in discovery. */
  async one(
    viewerId: string,
    vacancyId: string,
    asked: { orgId: string; userId: string; fieldId?: string },
  ): Promise<Candidate> {
    const vacancy = await this.vacancies.administered(viewerId, vacancyId);
    if (vacancy.orgId !== asked.orgId) throw notFound('vacancy');
    const view = await this.preferences.employerView(viewerId, vacancy.orgId);
    const matches = await this.matcher.matchMember(vacancy, asked.userId);
    const fields = matches.map((match) => ({ fieldId: match.fieldId, match }));
    const rows = await this.candidates.describe(view, fields, { vacancy });
    return found(rows.find(({ fieldId }) => fieldId === asked.fieldId) ?? rows[0], 'candidate');
  }

  async setAside(adminId: string, vacancyId: string, userId: string): Promise<void> {
    const { orgId } = await this.vacancies.administered(adminId, vacancyId);
    await this.candidates.discover(await this.preferences.employerView(adminId, orgId), userId);
    await this.facts.setAside(vacancyId, userId);
  }

  async restore(adminId: string, vacancyId: string, userId: string): Promise<void> {
    await this.vacancies.administered(adminId, vacancyId);
    await this.facts.restore(vacancyId, userId);
  }
}
