import { z } from 'zod';
import { instant, pageOf, pageQuery, prose, route } from '../core';
import { organization } from './organizations';

export const MAX_VERIFICATION_NOTE = 1000;

export const verificationInput = z.object({ note: prose(1, MAX_VERIFICATION_NOTE) });

/** `requestedAt` is null unless a request is waiting for a moderator. */
const verificationStanding = z.object({ requestedAt: instant.nullable() });

export const verificationRequest = z.object({
  organization: organization.omit({ adminIds: true }),
  note: z.string(),
  requesterName: z.string(),
  requesterEmail: z.string(),
  createdAt: instant,
});
export type VerificationRequest = z.output<typeof verificationRequest>;

export const verificationRoutes = {
  standing: route({
    method: 'GET',
    path: '/organizations/:id/verification',
    summary: 'Whether a request for the Verified mark is waiting',
    access: 'admin',
    response: verificationStanding,
  }),
  request: route({
    method: 'POST',
    path: '/organizations/:id/verification',
    summary: 'Ask the moderators for the Verified mark',
    access: 'admin',
    body: verificationInput,
    response: verificationStanding,
    status: 201,
  }),
  queue: route({
    method: 'GET',
    path: '/moderation/verifications',
    summary: 'The waiting requests for the Verified mark, oldest first',
    access: 'moderator',
    query: pageQuery,
    response: pageOf(verificationRequest),
  }),
  answer: route({
    method: 'POST',
    path: '/moderation/verifications/:orgId',
    summary: 'Grant or turn down a request for the Verified mark',
    access: 'moderator',
    body: z.object({ granted: z.boolean() }),
  }),
};
