import { z } from 'zod';
import { clearable, instant, pageOf, pageQuery, prose, recordId, route } from '../core';
import { memberSummary, shownRecommendation } from '../profiles';

export const RECOMMENDATION_LENGTH = { min: 50, max: 2000 };
export const MAX_REQUEST_MESSAGE = 1000;
export const REQUEST_STATUSES = ['pending', 'written', 'declined'] as const;

export const requestInput = z.object({
  toUserId: recordId,
  fieldId: recordId,
  message: clearable(prose(1, MAX_REQUEST_MESSAGE)),
});
export type RequestInput = z.output<typeof requestInput>;

export const recommendationRequest = z.object({
  id: z.string(),
  fromUserId: z.string(),
  toUserId: z.string(),
  from: memberSummary,
  fieldId: z.string(),
  fieldName: z.string(),
  message: z.string().nullable(),
  status: z.enum(REQUEST_STATUSES),
  createdAt: instant,
});
export type RecommendationRequest = z.output<typeof recommendationRequest>;

export const recommendationInput = z.object({
  subjectId: recordId,
  fieldId: recordId,
  text: prose(RECOMMENDATION_LENGTH.min, RECOMMENDATION_LENGTH.max),
});
export type RecommendationInput = z.output<typeof recommendationInput>;

export const recommendation = shownRecommendation.extend({
  subjectId: z.string(),
  fieldId: z.string(),
  fieldName: z.string(),
  visible: z.boolean(),
});
export type Recommendation = z.output<typeof recommendation>;

export const recommendationRoutes = {
  request: route({
    method: 'POST',
    path: '/recommendation-requests',
    summary: 'Ask a member to recommend you in one of your fields',
    access: 'member',
    body: requestInput,
    response: recommendationRequest,
    status: 201,
  }),
  incoming: route({
    method: 'GET',
    path: '/recommendation-requests',
    summary: 'The requests sent to you, newest first',
    access: 'member',
    query: pageQuery,
    response: pageOf(recommendationRequest),
  }),
  decline: route({
    method: 'POST',
    path: '/recommendation-requests/:id/decline',
    summary: 'Decline a request',
    access: 'owner',
    response: recommendationRequest,
  }),
  eligibility: route({
    method: 'GET',
    path: '/recommendations/eligibility/:userId',
    summary: 'Whether you may recommend a member: you follow each other, or they asked you',
    access: 'member',
    response: z.object({ eligible: z.boolean(), requestedFieldId: z.string().nullable() }),
  }),
  write: route({
    method: 'POST',
    path: '/recommendations',
    summary: 'Recommend a member',
    access: 'member',
    body: recommendationInput,
    response: recommendation,
    status: 201,
  }),
  received: route({
    method: 'GET',
    path: '/recommendations',
    summary: 'The recommendations you have received, hidden ones too',
    access: 'member',
    query: pageQuery,
    response: pageOf(recommendation),
  }),
  setVisible: route({
    method: 'PATCH',
    path: '/recommendations/:id',
    summary: 'Show or hide a recommendation that you received',
    access: 'owner',
    body: z.object({ visible: z.boolean() }),
    response: recommendation,
  }),
};
