import { z } from 'zod';
import { pageOf, pageQuery, recordId, route } from '../core';
import { organizationSummary } from '../organizations';
import { memberSummary } from '../profiles';

export const FOLLOW_TARGETS = ['user', 'org'] as const;

export const followTarget = z.object({ targetType: z.enum(FOLLOW_TARGETS), targetId: recordId });
export type FollowTarget = z.output<typeof followTarget>;

export const suggestedPerson = memberSummary.extend({ reason: z.string() });
export type SuggestedPerson = z.output<typeof suggestedPerson>;

export const suggestedOrganization = organizationSummary.extend({ reason: z.string() });
export type SuggestedOrganization = z.output<typeof suggestedOrganization>;

const follow = {
  path: '/follows/:targetType/:targetId',
  access: 'member',
  params: followTarget,
  response: followTarget.extend({ following: z.boolean() }),
} as const;

export const followRoutes = {
  follow: route({ ...follow, method: 'PUT', summary: 'Follow a member or an organization' }),
  unfollow: route({ ...follow, method: 'DELETE', summary: 'Stop following' }),
};

export const followSuggestionRoutes = {
  people: route({
    method: 'GET',
    path: '/suggestions/people',
    summary: 'People to follow, by shared fields and mutual follows',
    access: 'member',
    query: pageQuery,
    response: pageOf(suggestedPerson),
  }),
  organizations: route({
    method: 'GET',
    path: '/suggestions/organizations',
    summary: 'Organizations to follow',
    access: 'member',
    query: pageQuery,
    response: pageOf(suggestedOrganization),
  }),
};
