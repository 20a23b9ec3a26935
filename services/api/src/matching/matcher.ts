import { Injectable } from '@nestjs/common';
import type { AdDraft, FieldMatch, FitCounts, Match, SkillDemand } from '@rung/shared/matching';
import type { SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { now } from '../platform/clock';
import { found } from '../platform/http/refusals';
import { addTo, heaviest, type Vector } from '../vocabulary/vectors';
import { fingerprint } from '../vocabulary/vocabulary';
import { VocabularyService } from '../vocabulary/vocabulary.service';
import { compare, leastPoints } from './compare';
import { type Demand, demandOf, topicOf } from './demand';
import { MatchingQueries, type OwnedField } from './matching.queries';
import { type Offer, offerOf, type ReadField } from './offer';
import { Ranker } from './ranking/ranker';
import { firstPassing, itemsOf } from './ranking/scores';
import { featuresOfName } from './skill-features';

export interface Candidate {
  userId: string;
  fieldId: string;
  fieldName: string;
  match: Match;
}

const SKILLS_IN_DEMAND = 12;
/** How near, and how many, the vacancies are whose skills count as a field's demand. */
const NEAR_A_FIELD = { least: 0.35, vacancies: 500 };

/** The one matcher. A `where` is a condition on `indexedFields`, and must hold the rules of discovery. */
@Injectable()
export class Matcher {
  // Reading a long ad is the slow part of matching it.
  private readonly demands = new LRUCache<number, Demand>({ max: 500 });
  // A member opens one job after another, and an employer pages back and forth.
  private readonly offers = new LRUCache<number, Offer>({ max: 500 });

  constructor(
    private readonly vocabulary: VocabularyService,
    private readonly queries: MatchingQueries,
    private readonly ranker: Ranker,
  ) {}

  /** Differs whenever the vacancy or the vocabulary changes in a way that could change a score. */
  demandKey({
    title,
    description,
    requirements,
    fieldTags,
    mustHave,
    niceToHave,
    minYears,
  }: AdDraft): number {
    const short = JSON.stringify([
      this.vocabulary.current.edition,
      title,
      fieldTags,
      mustHave,
      niceToHave,
      minYears,
    ]);
    return fingerprint([short, description, requirements].join('\0'));
  }

  demand(vacancy: AdDraft): Demand {
    const key = this.demandKey(vacancy);
    const demand = this.demands.get(key) ?? demandOf(this.vocabulary.current, vacancy);
    this.demands.set(key, demand);
    return demand;
  }

  /** How a field, or an application's snapshot of one, meets a vacancy. Years are counted up to `at`. */
  match(vacancy: AdDraft, field: ReadField, at = now()): Match {
    return compare(this.demand(vacancy), this.offer(field, at), at);
  }

  async matchMember(vacancy: AdDraft, userId: string): Promise<FieldMatch[]> {
    return this.matchEach(this.demand(vacancy), await this.queries.fieldsOf([userId]));
  }

  /** Each of a member's fields, the best first. */
  matchEach(demand: Demand, fields: OwnedField[]): FieldMatch[] {
    const today = now();
    return fields
      .map((field) => ({
        ...compare(demand, this.offer(field, today), today),
        fieldId: field.fieldId,
        fieldName: field.fieldName,
      }))
      .sort((a, b) => b.score - a.score);
  }

  /** Spares reading the ad, when `indexed` is its row of `indexedVacancies` and of today's vocabulary. */
  indexedDemand(vacancy: AdDraft, indexed: { edition: number; mentioned: string[] } | null): Demand {
    const vocabulary = this.vocabulary.current;
    return indexed?.edition === vocabulary.edition
      ? demandOf(vocabulary, vacancy, indexed.mentioned)
      : this.demand(vacancy);
  }

  /** The named fields, in the order given. */
  async matchFields(vacancy: AdDraft, fieldIds: string[]): Promise<Candidate[]> {
    const fields = new Map((await this.queries.fields(fieldIds)).map((field) => [field.fieldId, field]));
    return fieldIds.flatMap((fieldId) => {
      const field = fields.get(fieldId);
      return field
        ? [{ userId: field.userId, fieldId, fieldName: field.fieldName, match: this.match(vacancy, field) }]
        : [];
    });
  }

  /** Members, the best first, each once under their best field. It suits `pageByRank`. */
  async candidates(vacancy: AdDraft, where: SQL, offset: number, limit: number): Promise<Candidate[]> {
    const scores = await this.ranker.scoreFields(this.demand(vacancy), now());
    const fieldIds = await firstPassing(
      offset + limit,
      (depth) => scores.leaders(depth),
      (leaders) => this.queries.firstFieldIds(leaders, where),
    );
    return this.matchFields(vacancy, fieldIds.slice(offset));
  }

  async countFits(draft: AdDraft, where: SQL): Promise<FitCounts> {
    const scores = await this.ranker.scoreFields(this.demand(draft), now());
    return this.queries.countFits(scores.leaders(Infinity, { least: leastPoints('partial') }), where);
  }

  /** The skills most asked for in the open vacancies near one of a member's own fields. */
  async skillDemand(userId: string, fieldId: string): Promise<SkillDemand> {
    const own = await this.queries.fieldsOf([userId]);
    const field = found(
      own.find((each) => each.fieldId === fieldId),
      'professional field',
    );
    const vocabulary = this.vocabulary.current;
    const { titles, features } = this.offer(field, now());
    const topics = titles.slice(0, 2).map(({ shownBy }) => topicOf(vocabulary, shownBy, 1));
    const { scores } = await this.ranker.scoreVacancies(
      [topicOf(vocabulary, field.fieldName, 1), ...topics],
      new Map(),
      NEAR_A_FIELD.least,
    );
    const nearest = await this.queries.openVacancies(itemsOf(scores.leaders(NEAR_A_FIELD.vacancies)));
    const lists = nearest.map(({ skills }) => skills);
    const counts: Vector = new Map();
    for (const name of lists.flat().sort()) addTo(counts, name, 1);
    const skills = Array.from(heaviest(counts, SKILLS_IN_DEMAND), ([name, count]) => ({
      name,
      count,
      shown: features.has(featuresOfName(vocabulary, name).identity),
    }));
    return { vacancyCount: lists.length, skills };
  }

  private offer({ fieldName, entries }: ReadField, at: Date): Offer {
    const vocabulary = this.vocabulary.current;
    const key = fingerprint(JSON.stringify([vocabulary.edition, at.toDateString(), fieldName, entries]));
    const offer = this.offers.get(key) ?? offerOf(vocabulary, { fieldName, entries }, at);
    this.offers.set(key, offer);
    return offer;
  }
}
