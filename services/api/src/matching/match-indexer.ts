import { Injectable } from '@nestjs/common';
import { yearlyCeiling } from '@rung/shared/vacancies';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Hook } from '../platform/hook';
import { Scheduler } from '../platform/scheduler';
import { ProfileHooks } from '../profiles/profile-hooks';
import { words } from '../text';
import { VacancyService } from '../vacancies/vacancies.service';
import type { VacancyRow } from '../vacancies/vacancies.tables';
import { addTo, raiseTo, type Vector } from '../vocabulary/vectors';
import { fingerprint, type Title, type Vocabulary } from '../vocabulary/vocabulary';
import { VocabularyService } from '../vocabulary/vocabulary.service';
import { demandOf, listedTopics, mentionedSkills } from './demand';
import { TENURE } from './experience';
import { type FieldItem, MatchIndexQueries, type VacancyItem } from './index.queries';
import { MatchingQueries, type OwnedField } from './matching.queries';
import { offerOf } from './offer';
import { packed } from './ranking/postings';

const BATCH = 250;

function inBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH) }, (_, at) =>
    items.slice(at * BATCH, (at + 1) * BATCH),
  );
}

export function spacedWords(place: string): string {
  return ` ${words(place).join(' ')} `;
}

function contentOf({ edition }: Vocabulary, field: OwnedField): number {
  return fingerprint(JSON.stringify([edition, field]));
}

function fieldItem(vocabulary: Vocabulary, field: OwnedField): FieldItem & { titles: Title[] } {
  const { titles, features, tenure } = offerOf(vocabulary, field, now());
  const postings: Vector<number> = new Map();
  for (const { title, strength } of titles) raiseTo(postings, title.key, strength);
  for (const [feature, { strength }] of features) postings.set(fingerprint(feature), strength);
  postings.set(fingerprint(TENURE), tenure);
  return {
    fieldId: field.fieldId,
    userId: field.userId,
    content: contentOf(vocabulary, field),
    edition: vocabulary.edition,
    postings: packed(postings),
    titles: titles.map(({ title }) => title),
  };
}

function vacancyItem(vocabulary: Vocabulary, vacancy: VacancyRow): VacancyItem & { titles: Title[] } {
  const topics = listedTopics(vocabulary, vacancy);
  const mentioned = mentionedSkills(vocabulary, vacancy);
  const asked = demandOf(vocabulary, vacancy, mentioned).skills.filter(({ kind }) => kind !== 'typical');
  const postings: Vector<number> = new Map();
  for (const { title, weight } of topics) raiseTo(postings, title.key, weight);
  for (const { identity, share, general } of asked)
    if (!general) addTo(postings, fingerprint(identity), share);
  return {
    vacancyId: vacancy.id,
    title: vocabulary.title(vacancy.title).key,
    place: spacedWords(vacancy.location),
    remote: vacancy.remote,
    type: vacancy.type,
    yearlyPay: yearlyCeiling(vacancy),
    currency: vacancy.currency,
    skills: [...new Set(asked.map(({ name }) => name))],
    mentioned,
    listing: fingerprint([vacancy.orgId, vacancy.title, vacancy.location].join('\0')),
    edition: vocabulary.edition,
    postings: packed(postings),
    titles: topics.map(({ title }) => title),
  };
}

/** Keeps every field and every open vacancy in the index, in the transaction that changes them. */
@Injectable()
export class MatchIndexer {
  /** These members were indexed without an edit: the vocabulary changed, or they were not in the index. */
  readonly caughtUp = new Hook<{ userIds: string[] }>();
  private caughtUpWith: number | undefined;

  constructor(
    private readonly db: Database,
    private readonly vocabulary: VocabularyService,
    private readonly index: MatchIndexQueries,
    private readonly queries: MatchingQueries,
    profiles: ProfileHooks,
    vacancies: VacancyService,
    scheduler: Scheduler,
  ) {
    profiles.changed.listen(({ userId }) => this.indexMembers([userId]));
    vacancies.changed.listen((rows) => this.indexVacancies(rows));
    scheduler.every(5, 'Following the vocabulary', async () => {
      await vocabulary.refresh();
      if (this.caughtUpWith !== vocabulary.current.edition) await this.catchUp();
    });
  }

  /** Indexes whatever is missing, or was indexed with another vocabulary. Each batch commits by itself. */
  async catchUp(progress?: (done: number, total: number) => void): Promise<void> {
    const { edition } = this.vocabulary.current;
    const members = inBatches(await this.index.membersBehind(edition));
    const vacancies = inBatches(await this.index.vacanciesBehind(edition));
    const steps = [
      ...vacancies.map((ids) => async () => this.indexVacancies(await this.index.lockedVacancies(ids))),
      ...members.map((ids) => () => this.catchUpMembers(ids)),
    ];
    for (const [done, step] of steps.entries()) {
      await this.db.transaction(step);
      progress?.(done + 1, steps.length);
    }
    await this.vocabulary.refresh();
    if (this.vocabulary.current.edition === edition) await this.index.dropTitlesOutside(edition);
    this.caughtUpWith = edition;
  }

  private async catchUpMembers(userIds: string[]): Promise<void> {
    await this.index.lockMembers(userIds);
    await this.indexMembers(userIds);
    await this.caughtUp.run({ userIds });
  }

  private async indexMembers(userIds: string[]): Promise<void> {
    const [fields, contents] = [
      await this.queries.fieldsOf(userIds),
      await this.index.fieldContents(userIds),
    ];
    const vocabulary = this.vocabulary.current;
    const items = fields
      .filter((field) => contents.get(field.fieldId) !== contentOf(vocabulary, field))
      .map((field) => fieldItem(vocabulary, field));
    if (items.length === 0) return;
    await this.indexTitles(items, vocabulary);
    await this.index.putFields(items);
  }

  private async indexTitles(holders: { titles: Title[] }[], { edition }: Vocabulary): Promise<void> {
    const vectors = new Map(holders.flatMap(({ titles }) => titles.map(({ key, vector }) => [key, vector])));
    for (const key of await this.index.knownTitles([...vectors.keys()])) vectors.delete(key);
    const items = Array.from(vectors, ([title, vector]) => ({
      title,
      edition,
      postings: packed(new Map(Array.from(vector, ([feature, weight]) => [fingerprint(feature), weight]))),
    }));
    // In order, so that two transactions with the same new titles wait and do not deadlock.
    for (const batch of inBatches(items.sort((a, b) => a.title - b.title))) await this.index.addTitles(batch);
  }

  private async indexVacancies(rows: VacancyRow[]): Promise<void> {
    const closed = rows.filter(({ status }) => status === 'closed');
    if (closed.length > 0) await this.index.removeVacancies(closed.map(({ id }) => id));
    for (const batch of inBatches(rows.filter(({ status }) => status === 'open'))) {
      const vocabulary = this.vocabulary.current;
      const items = batch.map((vacancy) => vacancyItem(vocabulary, vacancy));
      await this.indexTitles(items, vocabulary);
      await this.index.putVacancies(items);
    }
  }
}
