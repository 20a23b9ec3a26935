import type { Route, RouteInput, RouteOutput } from '@rung/shared/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { failureMessage, invalidate } from '../api';
import { useServerReached } from '../api/connection';
import type { LooseInput } from '../api/urls';
import { clearDraft, readDraft, returnDraft } from '../drafts';
import { toast } from '../feedback';
import type { PickedFile } from '../files/picked-file';
import { newId } from '../ids';
import { useSocketStatus } from '../live/socket';
import { currentAccountId } from '../session/store';
import { onOtherTabChange } from '../storage';
import type { OutboxItem, QueuedEndpoint } from './item';
import { WriteQueue } from './queue';

/** A body in which a picked file may stand for its address, under any name that ends in `url` or `Url`. */
type WithFiles<Value> = Value extends object
  ? {
      [Name in keyof Value]: Name extends 'url' | `${string}Url`
        ? Value[Name] | PickedFile
        : WithFiles<Value[Name]>;
    }
  : Value;

export type QueuedInput<R extends Route> = WithFiles<RouteInput<R>>;

export interface QueueOptions {
  /** What the member would call it: "Application to Staff Nurse". */
  label: string;
  /** Path prefixes to read again once it has gone. */
  invalidates: readonly string[];
  /** The draft that it came from. That is cleared now, and comes back if the item is refused or cancelled. */
  draftKey?: string;
  /** What it is about, such as `vacancy:<id>`. An item waits behind a parked one with the same subject. */
  subject?: string;
  /** Any JSON that a screen needs to draw the item while it waits. */
  preview?: unknown;
}

export type Outcome<Answer> =
  | { status: 'sent'; answer: Answer }
  | { status: 'waiting' }
  /** The member has been told why. */
  | { status: 'refused'; error: unknown };

interface OutboxState {
  items: OutboxItem[];
  /** Sent, and still drawn by their screens until the lists that now hold them have been read again. */
  landing: OutboxItem[];
  progress: Record<string, number>;
}

export const useOutboxItems = create<OutboxState>(() => ({ items: [], landing: [], progress: {} }));

const awaited = new Map<string, (outcome: Outcome<unknown>) => void>();
let queue: WriteQueue | undefined;
let lastQueuedAt = 0;

function settle(id: string, outcome: Outcome<unknown>): void {
  awaited.get(id)?.(outcome);
  awaited.delete(id);
}

function giveDraftBack({ draft }: OutboxItem): void {
  if (draft) returnDraft(draft.key, draft.value);
}

async function land(item: OutboxItem, outcome: Outcome<unknown>): Promise<void> {
  useOutboxItems.setState(({ landing }) => ({ landing: [...landing, item] }));
  const resolve = awaited.get(item.id);
  awaited.delete(item.id);
  await invalidate(item.invalidates);
  useOutboxItems.setState(({ landing }) => ({ landing: landing.filter(({ id }) => id !== item.id) }));
  resolve?.(outcome);
}

function showItems(items: OutboxItem[]): void {
  const gone = useOutboxItems.getState().items.filter(({ id }) => !items.some((item) => item.id === id));
  const { landing } = useOutboxItems.getState();
  useOutboxItems.setState({ items });
  for (const item of items) if (item.parked) settle(item.id, { status: 'waiting' });
  // Another tab may have sent these, so this one's lists are out of date too.
  for (const item of gone.filter(({ id }) => !landing.some((sent) => sent.id === id))) {
    void invalidate(item.invalidates);
    settle(item.id, { status: 'waiting' });
  }
}

/** Switches to an account's own queue, or to none. */
export async function openOutbox(accountId: string | undefined): Promise<void> {
  queue?.stop();
  queue = undefined;
  useOutboxItems.setState({ items: [], landing: [], progress: {} });
  if (!accountId) return;
  queue = new WriteQueue(accountId, {
    // Some networks block sockets, and a message that waits for one must not hold up an application.
    canSend: ({ endpoint }) =>
      onlineManager.isOnline() &&
      currentAccountId() === accountId &&
      (endpoint.method !== 'SOCKET' || useSocketStatus.getState() === 'ready'),
    changed: showItems,
    progressed: ({ id }, fraction) => useOutboxItems.setState({ progress: { [id]: fraction } }),
    sent: (item, answer) => void land(item, { status: 'sent', answer }),
    refused(item, error) {
      giveDraftBack(item);
      const kept = item.draft ? ' What you wrote is kept as a draft.' : '';
      toast(`${item.label} was not sent. ${failureMessage(error).replace(/\.?$/, '.')}${kept}`, {
        tone: 'danger',
        milliseconds: 12_000,
      });
      settle(item.id, { status: 'refused', error });
    },
    stalled: () => [...awaited.keys()].forEach((id) => settle(id, { status: 'waiting' })),
  });
  await queue.load();
  sendWaiting();
}

export function sendWaiting(): void {
  void queue?.drain();
}

export function watchOutbox(): void {
  onlineManager.subscribe(sendWaiting);
  focusManager.subscribe(sendWaiting);
  useSocketStatus.subscribe(sendWaiting);
  useServerReached.subscribe(
    (reached) => reached && useOutboxItems.getState().items.length > 0 && sendWaiting(),
  );
  onOtherTabChange('outbox', () => void queue?.load());
}

/**
 * Queues a write on the device and starts sending. It resolves when the write has been sent or refused,
 * or as soon as it is clear that it must wait. Leaving the promise alone is fine.
 */
export function enqueue<R extends Route>(
  { method, path, access }: R,
  input: QueuedInput<R>,
  options: QueueOptions,
): Promise<Outcome<RouteOutput<R>>> {
  const outcome = enqueueFor({ method, path, access }, input as LooseInput, options);
  return outcome as Promise<Outcome<RouteOutput<R>>>;
}

export async function enqueueFor(
  endpoint: QueuedEndpoint,
  input: LooseInput,
  { draftKey, preview, ...details }: QueueOptions,
): Promise<Outcome<unknown>> {
  if (!queue) throw new Error('Only a signed-in member can queue a write.');
  // The clock may stand still or go back, and the order must not.
  const lastStored = parseInt(useOutboxItems.getState().items.at(-1)?.id ?? '0', 10);
  lastQueuedAt = Math.max(Date.now(), lastQueuedAt + 1, lastStored + 1);
  const draft = draftKey === undefined ? undefined : readDraft(draftKey);
  const item: OutboxItem = {
    ...details,
    id: `${lastQueuedAt}-${newId()}`,
    endpoint,
    input,
    preview,
    draft: draftKey && draft !== undefined ? { key: draftKey, value: draft } : undefined,
    queuedAt: new Date().toISOString(),
    uploaded: {},
    serverErrors: 0,
    parked: false,
  };
  const outcome = new Promise<Outcome<unknown>>((resolve) => awaited.set(item.id, resolve));
  const stored = queue.add(item);
  // Clearing it any later would swallow the first keys of whatever is typed next.
  if (item.draft) clearDraft(item.draft.key);
  await stored.catch((error: unknown) => {
    giveDraftBack(item);
    throw error;
  });
  sendWaiting();
  return outcome;
}

/** Takes an item out of the queue. What the member wrote goes back to its draft. */
export async function cancelQueued(id: string): Promise<void> {
  const item = useOutboxItems.getState().items.find((waiting) => waiting.id === id);
  if (!item) return;
  giveDraftBack(item);
  await queue?.remove(id);
  sendWaiting();
}

/** Puts a parked item back in line, with those that wait behind it. */
export async function retryQueued(id: string): Promise<void> {
  const { items } = useOutboxItems.getState();
  const subject = items.find((item) => item.id === id)?.subject;
  await queue?.unpark(
    items.filter((item) => item.id === id || (subject !== undefined && item.subject === subject)),
  );
  sendWaiting();
}

/** The unsent calls of one or more routes, oldest first, for a screen to draw where they will appear. */
export function useQueued<R extends Route, Preview = unknown>(
  ...routes: R[]
): OutboxItem<QueuedInput<R>, Preview>[] {
  return useQueuedFor(routes) as OutboxItem<QueuedInput<R>, Preview>[];
}

export function useQueuedFor(endpoints: QueuedEndpoint[]): OutboxItem[] {
  const isWanted = ({ endpoint }: OutboxItem): boolean =>
    endpoints.some(({ method, path }) => method === endpoint.method && path === endpoint.path);
  return useOutboxItems(
    useShallow(({ items, landing }) =>
      [...landing, ...items.filter(({ id }) => !landing.some((sent) => sent.id === id))].filter(isWanted),
    ),
  );
}
