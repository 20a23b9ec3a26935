import { Injectable } from '@nestjs/common';
import { Database } from '../../platform/database/database';
import { Scheduler } from '../../platform/scheduler';
import type { Vector } from '../../vocabulary/vectors';
import { LEAST_NEARNESS } from '../../vocabulary/vocabulary';
import type { Demand } from '../demand';
import { indexedFields, indexedTitles, indexedVacancies } from '../matching.tables';
import { Mirror } from './mirror';
import { newestAmongEquals, oldestAmongEquals, Scores } from './scores';
import { fieldPoints, type NearTitle, titlesNear, vacancyPoints, type Wanted } from './scoring';

/** Scores every indexed field or open vacancy, in memory. None of it may be called inside a transaction. */
@Injectable()
export class Ranker {
  private readonly titles: Mirror;
  private readonly fields: Mirror;
  private readonly vacancies: Mirror;

  constructor(db: Database, scheduler: Scheduler) {
    this.titles = new Mirror(db, indexedTitles, indexedTitles.title);
    this.fields = new Mirror(db, indexedFields, indexedFields.item);
    this.vacancies = new Mirror(db, indexedVacancies, indexedVacancies.item);
    scheduler.every(600, 'Tidying the matching index', async () => {
      for (const mirror of [this.titles, this.fields, this.vacancies]) await mirror.tidy();
    });
  }

  // Records are brought up to date before titles, so that every record's titles are there.

  async scoreFields(demand: Demand, today: Date): Promise<Scores> {
    const index = await this.fields.current();
    const titles = await this.titlesNear(demand.topics);
    return new Scores(index.keys, fieldPoints(index, titles, demand, today), oldestAmongEquals);
  }

  /** Scores those that are near a topic or ask for a skill, and tells for each slot which topic it is nearest to. */
  async scoreVacancies(
    topics: Wanted[],
    skills: Vector,
    least?: number,
  ): Promise<{ scores: Scores; nearestTopic: Uint8Array }> {
    const index = await this.vacancies.current();
    const { points, nearestTopic } = vacancyPoints(index, await this.titlesNear(topics, least), skills);
    return { scores: new Scores(index.keys, points, newestAmongEquals), nearestTopic };
  }

  async titlesNear(wanted: Wanted[], least = LEAST_NEARNESS): Promise<NearTitle[]> {
    return titlesNear(await this.titles.current(), wanted, least);
  }
}
