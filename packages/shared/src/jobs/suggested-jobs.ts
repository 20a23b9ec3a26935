import { z } from 'zod';
import { pageOf, pageQuery, recordId, route } from '../core';
import { listedJob } from './jobs';

export const suggestedJob = listedJob.extend({ reason: z.string() });
export type SuggestedJob = z.output<typeof suggestedJob>;

export const suggestionQuery = pageQuery.extend({
  /** Suggests for this one of your fields, without your other fields and interests. */
  fieldId: recordId.optional(),
});
export type SuggestionQuery = z.output<typeof suggestionQuery>;

export const suggestedJobRoutes = {
  list: route({
    method: 'GET',
    path: '/vacancies/suggested',
    summary: 'Open vacancies near your fields and interests, best first, without those you applied to',
    access: 'member',
    query: suggestionQuery,
    response: pageOf(suggestedJob),
  }),
  similar: route({
    method: 'GET',
    path: '/vacancies/:id/similar',
    summary: 'Open vacancies like this one, the nearest first',
    access: 'member',
    query: pageQuery,
    response: pageOf(listedJob),
  }),
  dismiss: route({
    method: 'PUT',
    path: '/vacancies/:id/not-for-me',
    summary: 'Stop suggesting a vacancy, and suggest fewer like it',
    access: 'member',
  }),
  restore: route({
    method: 'DELETE',
    path: '/vacancies/:id/not-for-me',
    summary: 'Undo "Not for me"',
    access: 'member',
  }),
};
