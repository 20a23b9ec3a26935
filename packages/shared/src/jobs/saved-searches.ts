import { z } from 'zod';
import { instant, pageOf, pageQuery, route } from '../core';
import { describeCriteria, jobCriteria } from './job-search';

export const MAX_SAVED_SEARCHES = 20;

const savedSearchInput = z.object({
  criteria: jobCriteria.refine(
    (criteria) => describeCriteria(criteria) !== '',
    'Type some words or choose a filter first.',
  ),
});

export const savedSearch = z.object({
  id: z.string(),
  criteria: jobCriteria,
  /** Whether new matches are notified. */
  alerts: z.boolean(),
  createdAt: instant,
});
export type SavedSearch = z.output<typeof savedSearch>;

const ownSearch = { path: '/saved-searches/:id', access: 'owner' } as const;

export const savedSearchRoutes = {
  create: route({
    method: 'POST',
    path: '/saved-searches',
    summary: 'Save a job search, to be told of new matches. Saving the same one again changes nothing',
    access: 'member',
    body: savedSearchInput,
    response: savedSearch,
    status: 201,
  }),
  list: route({
    method: 'GET',
    path: '/saved-searches',
    summary: 'Your saved searches, newest first',
    access: 'member',
    query: pageQuery,
    response: pageOf(savedSearch),
  }),
  detail: route({ ...ownSearch, method: 'GET', summary: 'A saved search', response: savedSearch }),
  update: route({
    ...ownSearch,
    method: 'PATCH',
    summary: "Turn a saved search's alerts on or off",
    body: savedSearch.pick({ alerts: true }),
    response: savedSearch,
  }),
  remove: route({ ...ownSearch, method: 'DELETE', summary: 'Delete a saved search' }),
};
