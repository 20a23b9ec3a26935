import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import type { SuggestionQuery } from '@rung/shared/jobs';
import { JobSearchService } from '../jobs/job-search.service';
import { JobQueries, type ListedJobRecord } from '../jobs/jobs.queries';
import { SCORE_PARTS } from '../matching/compare';
import { listedTopics, topicOf } from '../matching/demand';
import { Matcher } from '../matching/matcher';
import { MatchingQueries } from '../matching/matching.queries';
import { offerOf } from '../matching/offer';
import { Ranker } from '../matching/ranking/ranker';
import { firstPassing, itemsOf } from '../matching/ranking/scores';
import { now } from '../platform/clock';
import { pageByRank } from '../platform/database/ranked-paging';
import { PreferenceService } from '../preferences/preferences.service';
import { MemberService } from '../profiles/members.service';
import { VacancyService } from '../vacancies/vacancies.service';
import { addTo, raiseTo, type Vector } from '../vocabulary/vectors';
import { VocabularyService } from '../vocabulary/vocabulary.service';
import { type OwnTopic, reasonFor } from './reasons';
import { SuggestedJobQueries } from './suggested-jobs.queries';
import { SuggestionOrder, type Taste } from './suggestion-order';

/** Fields and interests lead; past roles and skills refine. */
const WEIGHTS = { field: 1, interest: 0.85, role: 0.8, skills: 0.5 };
const ROLES_PER_FIELD = 2;
const LEAST_SIMILAR = 0.15;

@Injectable()
export class SuggestedJobService {
  constructor(
    private readonly queries: SuggestedJobQueries,
    private readonly matching: MatchingQueries,
    private readonly matcher: Matcher,
    private readonly ranker: Ranker,
    private readonly order: SuggestionOrder,
    private readonly vocabulary: VocabularyService,
    private readonly jobs: JobQueries,
    private readonly searches: JobSearchService,
    private readonly vacancies: VacancyService,
    private readonly members: MemberService,
    private readonly preferences: PreferenceService,
  ) {}

  async list(userId: string, query: SuggestionQuery): Promise<Page<ListedJobRecord & { reason: string }>> {
    const taste = await this.tasteOf(userId, query.fieldId);
    if (taste.topics.length === 0) return { items: [], nextCursor: null };
    const page = await pageByRank(query, async (offset, limit) =>
      this.matching.openVacancies((await this.order.first(userId, taste, offset + limit)).slice(offset)),
    );
    const shared = new Map(
      page.items.map(({ id, skills }) => [id, skills.filter((name) => taste.skillNames.has(name))]),
    );
    const jobs = await this.jobs.listed(userId, [...shared.keys()]);
    const items = jobs.map((job) => ({
      ...job,
      reason: reasonFor(taste.topics, listedTopics(this.vocabulary.current, job), shared.get(job.id) ?? []),
    }));
    return { ...page, items };
  }

  async similar(userId: string, id: string, query: PageQuery): Promise<Page<ListedJobRecord>> {
    const { topics, skills } = this.matcher.demand(await this.vacancies.visibleTo(userId, id));
    const shared = new Map(skills.map(({ identity }) => [identity, WEIGHTS.skills]));
    const { scores } = await this.ranker.scoreVacancies(topics, shared, LEAST_SIMILAR);
    const page = await pageByRank(query, async (offset, limit) => {
      const others = await firstPassing(
        offset + limit,
        (depth) => scores.leaders(depth, { least: LEAST_SIMILAR * SCORE_PARTS }),
        async (leaders) =>
          (await this.matching.openVacancies(itemsOf(leaders))).filter((other) => other.id !== id),
      );
      return others.slice(offset).map((other) => other.id);
    });
    return { ...page, items: await this.jobs.listed(userId, page.items) };
  }

  async dismiss(userId: string, id: string): Promise<void> {
    await this.vacancies.visibleTo(userId, id);
    await this.queries.dismiss(userId, id);
  }

  restore(userId: string, id: string): Promise<void> {
    return this.queries.restore(userId, id);
  }

  private async tasteOf(
    userId: string,
    onlyFieldId?: string,
  ): Promise<Taste & { topics: OwnTopic[]; skillNames: Set<string> }> {
    const [allFields, member, preferences, dismissed] = await Promise.all([
      this.matching.fieldsOf([userId]),
      this.members.get(userId),
      this.preferences.of(userId),
      this.queries.lastDismissedTitles(userId),
    ]);
    const fields = allFields.filter(({ fieldId }) => !onlyFieldId || fieldId === onlyFieldId);
    const interests = onlyFieldId ? [] : member.interests;
    const vocabulary = this.vocabulary.current;
    const own = (text: string, source: string, weight: number, strand: number): OwnTopic => ({
      ...topicOf(vocabulary, text, weight),
      source,
      strand,
    });
    const topics = [
      ...fields.map(({ fieldName }, strand) => own(fieldName, 'your field', WEIGHTS.field, strand)),
      ...interests.map((text, place) =>
        own(text, 'your interest in', WEIGHTS.interest, fields.length + place),
      ),
      ...fields.flatMap(({ entries }, strand) =>
        entries
          .filter(({ kind }) => kind === 'experience')
          .slice(0, ROLES_PER_FIELD)
          .map(({ title }) => own(title, 'your work as', WEIGHTS.role, strand)),
      ),
    ];

    const skills: Vector = new Map();
    const aversion: Vector = new Map();
    const skillNames = new Set<string>();
    for (const offer of fields.map((field) => offerOf(vocabulary, field, now()))) {
      for (const { name, identity } of offer.skills.filter(({ general }) => !general)) {
        raiseTo(skills, identity, WEIGHTS.skills * (offer.features.get(identity)?.strength ?? 0));
        skillNames.add(name);
      }
    }
    for (const title of dismissed)
      for (const [feature, weight] of vocabulary.title(title).vector) addTo(aversion, feature, weight);
    const currency =
      preferences.currency ?? (await this.searches.currencyOf({ minPay: preferences.minPay ?? 0 })) ?? null;
    return { topics, skills, skillNames, aversion, preferences: { ...preferences, currency } };
  }
}
