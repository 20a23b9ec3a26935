import { z } from 'zod';
import { line, pageOf, pageQuery, route } from '../core';

const MAX_SEARCH_LENGTH = 200;

export const searchText = line(0, MAX_SEARCH_LENGTH);

export const SEARCH_KINDS = ['person', 'organization', 'job', 'group'] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export const SEARCH_KIND_LABELS: Record<SearchKind, string> = {
  person: 'People',
  organization: 'Organizations',
  job: 'Jobs',
  group: 'Groups',
};

export const searchHit = z.object({
  kind: z.enum(SEARCH_KINDS),
  id: z.string(),
  title: z.string(),
  subtitle: z.string(),
  imageUrl: z.string().nullable(),
});
export type SearchHit = z.output<typeof searchHit>;

export const searchQuery = pageQuery.extend({
  q: searchText.default(''),
  kind: z.enum(SEARCH_KINDS).optional(),
});
export type SearchQuery = z.output<typeof searchQuery>;

export const searchResults = pageOf(searchHit).extend({
  /** What was searched for instead of `q`, when that held a typo. */
  correctedQuery: z.string().nullable(),
  /** The kinds that have more matches than are listed. */
  kindsWithMore: z.array(z.enum(SEARCH_KINDS)),
});
export type SearchResults = z.output<typeof searchResults>;

export const searchRoutes = {
  everything: route({
    method: 'GET',
    path: '/search',
    summary: 'The best few people, organizations, jobs and groups; with `kind`, all of one kind, in pages',
    access: 'member',
    query: searchQuery,
    response: searchResults,
  }),
};
