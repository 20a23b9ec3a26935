import {
  dehydrate,
  focusManager,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';
import { RELEASE } from '../release';
import { deviceStore } from '../storage';
import { CACHE_LIFETIME_MS, queryClient } from './cache';
import { isFinal } from './errors';

const SAVE_DELAY_MS = 500;
const MOST_READS = 300;
const MOST_PAGES = 5;

interface StoredCache {
  release: string;
  state: DehydratedState;
}

let stopSaving = (): void => undefined;

const cacheKey = (accountId: string): string => `${accountId}/cache`;

/** Searches, suggestions and signed links are no use without a network. */
function isWorthKeeping({ queryKey, state }: Query): boolean {
  const [path, query] = queryKey.map(String);
  return (
    state.data !== undefined &&
    !isFinal(state.error) &&
    /^\/(?!media-links)/.test(path ?? '') &&
    !/(^|&)q=/.test(query ?? '')
  );
}

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, MOST_PAGES), pageParams: pageParams.slice(0, MOST_PAGES) }
    : data;
}

/** The newest reads, each as its last good answer and marked to be read again. */
function snapshot(): StoredCache {
  const queries = dehydrate(queryClient, { shouldDehydrateQuery: isWorthKeeping })
    .queries.filter(({ state }) => state.dataUpdatedAt > Date.now() - CACHE_LIFETIME_MS)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MOST_READS)
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: firstPages(query.state.data),
        status: 'success' as const,
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }));
  return { release: RELEASE, state: { mutations: [], queries } };
}

/** Empties the cache, then fills it with what this account last read here, and keeps that copy up to date. */
export async function openCache(accountId: string | undefined): Promise<void> {
  stopSaving();
  queryClient.clear();
  if (!accountId) return;
  const key = cacheKey(accountId);
  // A copy that cannot be read or written only costs the offline view.
  const stored = await deviceStore.get<StoredCache>(key).catch(() => undefined);
  if (stored?.release === RELEASE) hydrate(queryClient, stored.state);

  let timer: ReturnType<typeof setTimeout> | undefined;
  const save = (): void => {
    clearTimeout(timer);
    timer = undefined;
    deviceStore.set(key, snapshot()).catch(() => undefined);
  };
  const stops = [
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && ['success', 'error'].includes(event.action.type))
        timer ??= setTimeout(save, SAVE_DELAY_MS);
    }),
    focusManager.subscribe((focused) => !focused && timer !== undefined && save()),
    () => clearTimeout(timer),
  ];
  stopSaving = () => stops.forEach((stop) => stop());
}

export async function eraseCache(accountId: string): Promise<void> {
  stopSaving();
  await deviceStore.remove(cacheKey(accountId));
}
