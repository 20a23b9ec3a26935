import { useEffect, useState } from 'react';
import { queryClient } from './api';
import { watchNetwork } from './api/watch-network';
import { loadDrafts } from './drafts';
import { openOutbox, watchOutbox } from './outbox';
import { currentAccountId, restoreSession, useSession } from './session/store';
import { onOtherTabChange } from './storage';

let started: Promise<void> | undefined;

function start(): Promise<void> {
  watchNetwork();
  watchOutbox();
  onOtherTabChange('session', () => void restoreSession());
  return restoreSession();
}

async function openAccountData(accountId: string | undefined): Promise<void> {
  queryClient.clear();
  await loadDrafts(accountId);
  await openOutbox(accountId);
}

/** Swaps in the cache, drafts and queue of whoever is signed in. False until they are that account's. */
export function useAccountDataReady(): boolean {
  const accountId = useSession((session) => session.member?.id);
  const [opened, setOpened] = useState<{ accountId: string | undefined }>();
  useEffect(() => {
    let wanted = true;
    void (started ??= start()).then(async () => {
      if (!wanted || accountId !== currentAccountId()) return;
      await openAccountData(accountId);
      if (wanted) setOpened({ accountId });
    });
    return () => void (wanted = false);
  }, [accountId]);
  return opened !== undefined && opened.accountId === accountId;
}
