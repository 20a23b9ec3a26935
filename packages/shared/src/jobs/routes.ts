import { z } from 'zod';
import { route } from '../core';
import { searchText } from '../search';
import { jobQuery, jobResults } from './job-search';
import { jobDetail } from './jobs';

export const TYPED_FILTERS = ['field', 'location'] as const;
export type TypedFilter = (typeof TYPED_FILTERS)[number];

export const jobRoutes = {
  search: route({
    method: 'GET',
    path: '/vacancies',
    summary: 'Open vacancies. With `q`, title matches come first; without it, the newest',
    access: 'member',
    query: jobQuery,
    response: jobResults,
  }),
  filterValues: route({
    method: 'GET',
    path: '/vacancies/filter-values',
    summary: 'Fields or locations of open vacancies that complete what was typed, the commonest first',
    access: 'member',
    query: z.object({ filter: z.enum(TYPED_FILTERS), q: searchText.default('') }),
    response: z.object({ values: z.array(z.string()) }),
  }),
  detail: route({
    method: 'GET',
    path: '/vacancies/:id',
    summary: 'A vacancy, with your application for it. A draft is only for its admins',
    access: 'member',
    response: jobDetail,
  }),
};
