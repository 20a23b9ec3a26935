import type { Route, RouteOutput } from '@rung/shared/core';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import { Refusal } from './errors';
import { filledPath, queryText, type LooseInput } from './urls';

export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failures, error) => failures < 1 && error instanceof Refusal && error.status >= 500,
    },
    // A direct write fails at once when offline. What should wait for the network goes through the outbox.
    mutations: { networkMode: 'always' },
  },
});

export type ReadKey = readonly [path: string, query: string, pattern: string, shape: 'one' | 'pages'];

export function readKey(route: Route, input: LooseInput, shape: ReadKey[3]): ReadKey {
  return [filledPath(route, input), queryText(input), route.path, shape];
}

/** Reads again whatever lies under these paths: `/me` covers `/me/cvs`, and not `/messages`. */
export function invalidate(paths: readonly string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      paths.some((path) => `${String(queryKey[0])}/`.startsWith(`${path.replace(/\/$/, '')}/`)),
  });
}

/** Changes every cached answer of a route, whatever its parameters. For a list, `change` gets each page. */
export function updateCached<R extends Route>(
  route: R,
  change: (answer: RouteOutput<R>) => RouteOutput<R>,
): void {
  for (const { queryKey } of queryClient.getQueryCache().findAll()) {
    const [, , pattern, shape] = queryKey as ReadKey;
    if (pattern !== route.path) continue;
    if (shape === 'one')
      queryClient.setQueryData<RouteOutput<R>>(queryKey, (answer) => answer && change(answer));
    else
      queryClient.setQueryData<InfiniteData<RouteOutput<R>>>(
        queryKey,
        (list) => list && { ...list, pages: list.pages.map(change) },
      );
  }
}
