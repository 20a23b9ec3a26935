import { Injectable } from '@nestjs/common';
import type { Candidate, CandidateCounts, CandidateCriteria } from '@rung/shared/candidates';
import type { Page, PageQuery } from '@rung/shared/core';
import type { Match } from '@rung/shared/matching';
import { Hook } from '../platform/hook';
import { found } from '../platform/http/refusals';
import type { EmployerView } from '../preferences/employer-view';
import { PreferenceService } from '../preferences/preferences.service';
import { VocabularyService } from '../vocabulary/vocabulary.service';
import { CandidateFactQueries } from './candidate-facts.queries';
import { CandidateSearchQueries, type FoundField } from './candidate-search.queries';
import { searchMatch } from './search-match';
import { type Terms, unmetWishes } from './unmet-wishes';

const SKILLS_SHOWN = 8;

type Search = CandidateCriteria & { orgId: string };
type DetailQuery = Pick<Search, 'orgId' | 'q'> & { fieldId?: string };

@Injectable()
export class CandidateService {
  /** Members were put before an employer, by a search or as a vacancy's matches. */
  readonly shown = new Hook<{ viewerId: string; userIds: string[] }>();

  constructor(
    private readonly facts: CandidateFactQueries,
    private readonly searches: CandidateSearchQueries,
    private readonly preferences: PreferenceService,
    private readonly vocabulary: VocabularyService,
  ) {}

  async search(viewerId: string, query: Search & PageQuery): Promise<Page<Candidate>> {
    const view = await this.preferences.employerView(viewerId, query.orgId);
    const page = await this.searches.page(view, query);
    await this.shown.run({ viewerId, userIds: page.items.map(({ userId }) => userId) });
    return { ...page, items: await this.describe(view, page.items, query) };
  }

  async counts(viewerId: string, query: Search): Promise<CandidateCounts> {
    const view = await this.preferences.employerView(viewerId, query.orgId);
    return { ...(await this.searches.counts(view, query)), seesOpenToWork: view.seesOpenToWork };
  }

  async detail(viewerId: string, userId: string, query: DetailQuery): Promise<Candidate> {
    const view = await this.preferences.employerView(viewerId, query.orgId);
    const [candidate] = await this.describe(view, [await this.discover(view, userId, query.fieldId)], query);
    return found(candidate, 'candidate');
  }

  /** The field to show a member under. One who may not be discovered is refused as if they did not exist. */
  async discover(view: EmployerView, userId: string, preferredFieldId?: string): Promise<FoundField> {
    return {
      userId,
      fieldId: found(await this.searches.fieldToShow(view, userId, preferredFieldId), 'candidate'),
    };
  }

  /** Makes rows of fields, in the same order. One that comes without a match is matched against `q`. */
  async describe(
    view: EmployerView,
    fields: { fieldId: string; match?: Match }[],
    { q = '', vacancy }: { q?: string; vacancy?: Terms & { id: string } } = {},
  ): Promise<Candidate[]> {
    const fieldIds = fields.map(({ fieldId }) => fieldId);
    const rows = fields.length > 0 ? await this.facts.of(view, fieldIds, vacancy?.id) : [];
    return rows
      .sort((one, other) => fieldIds.indexOf(one.fieldId) - fieldIds.indexOf(other.fieldId))
      .map((row) => ({
        ...row,
        skills: row.entries
          .flatMap(({ kind, title }) => (kind === 'skill' ? [title] : []))
          .slice(0, SKILLS_SHOWN),
        openToWork: row.wants !== null,
        unmetWishes: vacancy ? unmetWishes(row.wants, vacancy) : [],
        match: fields[fieldIds.indexOf(row.fieldId)]?.match ?? searchMatch(q, row, this.vocabulary.current),
        isNew: false,
      }));
  }
}
