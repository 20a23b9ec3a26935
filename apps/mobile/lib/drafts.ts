import { useCallback } from 'react';
import { create } from 'zustand';
import { currentAccountId } from './session/store';
import { deviceStore } from './storage';

/** Each key holds the draft being written, then any that came back unsent and wait their turn. */
const useDrafts = create<Record<string, unknown[] | undefined>>(() => ({}));

const prefixOf = (accountId: string | undefined): string => `${accountId}/drafts/`;

function store(key: string, drafts: unknown[]): void {
  const storageKey = prefixOf(currentAccountId()) + key;
  useDrafts.setState({ [key]: drafts });
  void (drafts.length > 0 ? deviceStore.set(storageKey, drafts) : deviceStore.remove(storageKey));
}

const draftsAt = (key: string): unknown[] => useDrafts.getState()[key] ?? [];

export async function loadDrafts(accountId: string | undefined): Promise<void> {
  const prefix = prefixOf(accountId);
  const records = await deviceStore.list<unknown[]>(prefix);
  useDrafts.setState(
    Object.fromEntries(records.map(([key, drafts]) => [key.slice(prefix.length), drafts])),
    true,
  );
}

export function readDraft(key: string): unknown {
  return draftsAt(key)[0];
}

export function saveDraft(key: string, value: unknown): void {
  store(key, [value, ...draftsAt(key).slice(1)]);
}

export function clearDraft(key: string): void {
  store(key, draftsAt(key).slice(1));
}

/** Gives back what could not be sent, behind anything newer that the member has started since. */
export function returnDraft(key: string, value: unknown): void {
  store(key, [...draftsAt(key), value]);
}

/** Like `useState`, but kept on the device for this account. The value must be JSON; a `PickedFile` is. */
export function useDraft<Value>(
  key: string,
  initial: Value,
): [value: Value, save: (value: Value) => void, clear: () => void] {
  const stored = useDrafts((drafts) => drafts[key]?.[0]) as Value | undefined;
  const save = useCallback((value: Value) => saveDraft(key, value), [key]);
  const clear = useCallback(() => clearDraft(key), [key]);
  return [stored ?? initial, save, clear];
}
