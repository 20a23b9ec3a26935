import type { Page, Route, RouteOutput } from '@rung/shared/core';
import type { QueryFunction } from '@tanstack/react-query';
import { queryClient, readKey, type ReadKey } from './cache';
import { callEndpoint, type CallInput } from './client';
import type { LooseInput } from './urls';

interface ReadDefinition<Answer, Cursor = never> {
  queryKey: ReadKey;
  queryFn: QueryFunction<Answer, readonly unknown[], Cursor>;
}

interface PagedDefinition<Item> extends ReadDefinition<Page<Item>, string> {
  initialPageParam: string;
  getNextPageParam: (page: Page<Item>) => string | null;
}

export function oneRead(route: Route, input: LooseInput): ReadDefinition<unknown> {
  return {
    queryKey: readKey(route, input, 'one'),
    queryFn: ({ signal }) => callEndpoint(route, input, { signal }),
  };
}

export function pagedRead<Item>(route: Route, input: LooseInput): PagedDefinition<Item> {
  return {
    queryKey: readKey(route, input, 'pages'),
    queryFn: ({ pageParam: cursor, signal }) =>
      callEndpoint(route, { ...input, query: { ...input.query, cursor } }, { signal }) as Promise<Page<Item>>,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** Fills the cache for a `useRead` to come. It asks only for what is missing or has been invalidated. */
export function readAhead<R extends Route>(route: R, input: CallInput<R>): Promise<RouteOutput<R>> {
  const read = oneRead(route, input as LooseInput) as ReadDefinition<RouteOutput<R>>;
  return queryClient.fetchQuery({ ...read, staleTime: Infinity });
}

/** As `readAhead`, for a `usePagedRead`. */
export function readListAhead<R extends Route>(route: R, input: CallInput<R>): Promise<unknown> {
  return queryClient.fetchInfiniteQuery({ ...pagedRead(route, input as LooseInput), staleTime: Infinity });
}
