import { useCallback } from 'react';
import { create } from 'zustand';
import { deviceStore, tellOtherTabs } from './storage';

/** Each key holds the draft being written, then any that came back unsent and wait their turn. */
const useDrafts = create<Record<string, unknown[] | undefined>>(() => ({}));

/** That of the account whose drafts are loaded, which a screen may still write to as its session ends. */
let prefix = '';

function store(key: string, drafts: unknown[]): void {
  const storageKey = prefix + key;
  useDrafts.setState({ [key]: drafts });
  const written = drafts.length > 0 ? deviceStore.set(storageKey, drafts) : deviceStore.remove(storageKey);
  void written.then(() => tellOtherTabs('drafts'));
}

const draftsAt = (key: string): unknown[] => useDrafts.getState()[key] ?? [];

export async function loadDrafts(accountId: string | undefined): Promise<void> {
  prefix = `${accountId ?? 'guest'}/drafts/`;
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
