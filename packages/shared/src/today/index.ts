import { z } from 'zod';
import { route } from '../core';

/** What a newcomer may have done. Each audience's checklist is a few of these. */
export const MILESTONES = [
  'hasEntry',
  'tracksJob',
  'applied',
  'follows',
  'posted',
  'askedForRecommendation',
  'hasOrganization',
  'published',
  'invited',
] as const;
export type Milestone = (typeof MILESTONES)[number];

/** "This week" on the Today panel. */
export const RECENT_DAYS = 7;

export const today = z.object({
  reached: z.array(z.enum(MILESTONES)),
  /** Your applications whose promised reply falls due within the week, or is late. */
  repliesDue: z.int(),
  invitations: z.int(),
  newFollowers: z.int(),
  /** Others' recent comments on your posts that you have not replied to, and the post with the latest. */
  commentsToAnswer: z.int(),
  postToAnswerId: z.string().nullable(),
  recommendationRequests: z.int(),
});
export type Today = z.output<typeof today>;

export const todayRoutes = {
  summary: route({
    method: 'GET',
    path: '/today',
    summary: 'What is waiting for you, and the first steps that you have taken',
    access: 'member',
    response: today,
  }),
};
