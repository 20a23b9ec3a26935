import { z } from 'zod';
import { instant } from '../core';

export const PRESENCE_PERIODS = [7, 30, 90] as const;
export type PresencePeriod = (typeof PRESENCE_PERIODS)[number];

export const SIGHT_KINDS = ['profileViews', 'searchAppearances', 'postViews'] as const;
export type SightKind = (typeof SIGHT_KINDS)[number];

export const PRESENCE_MEASURES = ['followers', ...SIGHT_KINDS, 'reactions'] as const;
export type PresenceMeasure = (typeof PRESENCE_MEASURES)[number];

export const PRESENCE_MEASURE_LABELS: Record<PresenceMeasure, string> = {
  followers: 'Followers',
  profileViews: 'Profile views',
  searchAppearances: "In employers' searches",
  postViews: 'Post views',
  reactions: 'Reactions',
};

const series = z.object({
  /** One for each of `days`. Followers are a running total, and the rest are that day's count. */
  values: z.array(z.int()),
  total: z.int(),
  /** The same figure for the period before. */
  earlier: z.int(),
});
export type PresenceSeries = z.output<typeof series>;

export const presenceFigures = z.object({
  /** UTC dates, ending today. */
  days: z.array(z.string()),
  measures: z.record(z.enum(PRESENCE_MEASURES), series),
  bestPosts: z.array(
    z.object({ id: z.string(), text: z.string(), createdAt: instant, views: z.int(), reactions: z.int() }),
  ),
});
export type PresenceFigures = z.output<typeof presenceFigures>;
