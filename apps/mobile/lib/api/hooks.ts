import type { Page, Route, RouteOutput } from '@rung/shared/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { newId } from '../ids';
import { invalidate } from './cache';
import { callEndpoint, type CallArguments, type CallInput } from './client';
import { isTemporary, toastFailure } from './errors';
import { oneRead, pagedRead } from './reads';
import type { LooseInput } from './urls';

export interface ReadOptions {
  enabled?: boolean;
  /** Keeps showing the last answer while the next loads, as a search should. */
  keepPrevious?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

export type Read<Data> = UseQueryResult<Data>;

export function useRead<R extends Route>(
  route: R,
  ...[given, options]: CallArguments<R, ReadOptions>
): Read<RouteOutput<R>> {
  const input: LooseInput = given ?? {};
  const { keepPrevious, ...rest } = options ?? {};
  return useQuery<unknown>({
    ...oneRead(route, input),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...rest,
  }) as Read<RouteOutput<R>>;
}

export interface PagedRead<Item, FirstPage = Page<Item>> {
  items: Item[];
  /** For what a list says beside its items, such as counts. Undefined until something has loaded. */
  firstPage: FirstPage | undefined;
  error: Error | null;
  /** It is waiting for the network to come back. */
  isPaused: boolean;
  isFetching: boolean;
  /** The items are those of the previous query, kept by `keepPrevious`. */
  isPrevious: boolean;
  hasMore: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

export type ItemOf<R extends Route> = RouteOutput<R> extends Page<infer Item> ? Item : never;
export type PagedReadOf<R extends Route> = PagedRead<ItemOf<R>, RouteOutput<R>>;

export function usePagedRead<R extends Route>(
  route: R,
  ...[given, options]: CallArguments<R, ReadOptions>
): PagedReadOf<R> {
  const input: LooseInput = given ?? {};
  const { keepPrevious, ...rest } = options ?? {};
  const list = useInfiniteQuery({
    ...pagedRead<ItemOf<R>>(route, input),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...rest,
  });
  const pages = list.data?.pages;
  return {
    items: useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]),
    firstPage: pages?.[0] as RouteOutput<R> | undefined,
    error: list.error,
    isPaused: list.isPaused,
    isFetching: list.isFetching,
    isPrevious: list.isPlaceholderData,
    hasMore: list.hasNextPage,
    loadMore: () => void (list.hasNextPage && list.fetchNextPage({ cancelRefetch: false })),
    refetch: list.refetch,
  };
}

export interface WriteOptions<R extends Route> {
  /** Path prefixes to read again afterwards. The write counts as pending until they have been. */
  invalidates: readonly string[];
  onSuccess?: (answer: RouteOutput<R>, input: CallInput<R>) => unknown;
}

type WriteArguments<R extends Route> =
  object extends CallInput<R> ? [input?: CallInput<R>] : [input: CallInput<R>];

export interface Write<R extends Route> {
  /** For a form: it throws, and the form shows why. */
  submit: (...input: WriteArguments<R>) => Promise<RouteOutput<R>>;
  /** For a button: a failure is shown as a toast. */
  send: (...input: WriteArguments<R>) => void;
  isPending: boolean;
}

export function useWrite<R extends Route>(route: R, { invalidates, onSuccess }: WriteOptions<R>): Write<R> {
  // Trying the same write again after a lost reply reuses its key, so it cannot take effect twice.
  const unanswered = useRef<{ request: string; idempotencyKey: string }>(undefined);
  const { mutateAsync, isPending } = useMutation({
    async mutationFn(input: LooseInput) {
      const request = JSON.stringify(input);
      if (unanswered.current?.request !== request) unanswered.current = { request, idempotencyKey: newId() };
      const answer = await callEndpoint(route, input, unanswered.current).catch((error: unknown) => {
        if (!isTemporary(error)) unanswered.current = undefined;
        throw error;
      });
      unanswered.current = undefined;
      await onSuccess?.(answer as RouteOutput<R>, input as CallInput<R>);
      await invalidate(invalidates);
      return answer as RouteOutput<R>;
    },
  });
  return {
    submit: (...[input]) => mutateAsync(input ?? {}),
    send: (...[input]) => void mutateAsync(input ?? {}).catch(toastFailure),
    isPending,
  };
}
