import { Injectable } from '@nestjs/common';
import type { SuggestedPerson } from '@rung/shared/follows';
import type { PresenceFigures, PresenceMeasure, PresencePeriod, PresenceSeries } from '@rung/shared/presence';
import { PresenceQueries, type Recommender } from './presence.queries';
import { SightRecorder, utcDay } from './sight-recorder';

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** `daily` covers two periods, the earlier one first. */
function countedSeries(daily: number[], period: number): PresenceSeries {
  const values = daily.slice(period);
  return { values, total: sum(values), earlier: sum(daily.slice(0, period)) };
}

function runningSeries(daily: number[], period: number): PresenceSeries {
  const { values, total, earlier } = countedSeries(daily, period);
  return {
    values: values.map((_, day) => earlier + sum(values.slice(0, day + 1))),
    total: earlier + total,
    earlier,
  };
}

function reasonToAsk({ workplace, field, mutual }: Recommender): string {
  if (workplace) return `You have both worked at ${workplace}`;
  return [field && `Also in ${field}`, mutual ? 'You follow each other' : 'Follows you']
    .filter(Boolean)
    .join(' · ');
}

@Injectable()
export class PresenceService {
  constructor(
    private readonly queries: PresenceQueries,
    private readonly sights: SightRecorder,
  ) {}

  async figures(userId: string, period: PresencePeriod): Promise<PresenceFigures> {
    await this.sights.flush();
    const days = Array.from({ length: 2 * period }, (_, daysBack) => utcDay(daysBack)).reverse();
    const [counts, bestPosts] = await Promise.all([
      this.queries.dayCounts(userId, utcDay(2 * period - 1)),
      this.queries.bestPosts(userId, utcDay(period - 1)),
    ]);
    const byDay = new Map(counts.map(({ measure, day, count }) => [measure + day, count]));
    const daily = (measure: PresenceMeasure): number[] => days.map((day) => byDay.get(measure + day) ?? 0);
    const measures = {
      followers: runningSeries(daily('followers'), period),
      profileViews: countedSeries(daily('profileViews'), period),
      searchAppearances: countedSeries(daily('searchAppearances'), period),
      postViews: countedSeries(daily('postViews'), period),
      reactions: countedSeries(daily('reactions'), period),
    };
    return { days: days.slice(period), measures, bestPosts };
  }

  async recommenders(userId: string): Promise<SuggestedPerson[]> {
    return (await this.queries.recommenders(userId)).map((person) => ({
      ...person,
      reason: reasonToAsk(person),
    }));
  }
}
