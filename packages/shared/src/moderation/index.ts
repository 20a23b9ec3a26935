import { z } from 'zod';
import { instant, pageOf, pageQuery, prose, recordId, route } from '../core';
import { memberSummary } from '../profiles';

export const REPORT_TARGETS = ['post', 'comment', 'message', 'member', 'organization', 'vacancy'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const VERDICTS = ['dismiss', 'remove', 'suspend'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const MAX_REPORT_REASON = 1000;

/** A member is not content: they can be suspended, but not removed. */
export function verdictsFor(target: ReportTarget): Verdict[] {
  return VERDICTS.filter((verdict) => target !== 'member' || verdict !== 'remove');
}

export const reportInput = z.object({
  targetType: z.enum(REPORT_TARGETS),
  targetId: recordId,
  reason: prose(0, MAX_REPORT_REASON).default(''),
});
export type ReportInput = z.output<typeof reportInput>;

const report = z.object({
  id: z.string(),
  targetType: z.enum(REPORT_TARGETS),
  targetId: z.string(),
  reason: z.string(),
  createdAt: instant,
});

export const queuedReport = report.extend({
  /** What was reported, as it stood then. */
  excerpt: z.string(),
  /** Whose it is. */
  authorName: z.string(),
  targetPath: z.string(),
});
export type QueuedReport = z.output<typeof queuedReport>;

export const moderationRoutes = {
  report: route({
    method: 'POST',
    path: '/reports',
    summary: 'Report something to the moderators',
    access: 'member',
    body: reportInput,
    response: report,
    status: 201,
  }),
  standing: route({
    method: 'GET',
    path: '/me/moderator',
    summary: 'Whether you are a moderator',
    access: 'member',
    response: z.object({ moderator: z.boolean() }),
  }),
  queue: route({
    method: 'GET',
    path: '/moderation/reports',
    summary: 'The open reports, oldest first',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(queuedReport),
  }),
  settle: route({
    method: 'POST',
    path: '/moderation/reports/:id/verdict',
    summary: 'Dismiss a report, remove what it is about, or remove that and suspend whoever is behind it',
    access: 'moderator',
    body: z.object({ verdict: z.enum(VERDICTS) }),
  }),
  suspended: route({
    method: 'GET',
    path: '/moderation/suspensions',
    summary: 'The suspended members',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(memberSummary),
  }),
  reinstate: route({
    method: 'DELETE',
    path: '/moderation/suspensions/:userId',
    summary: 'End a suspension',
    access: 'moderator',
  }),
};
