import { useEffect, useState } from 'react';
import { openCache } from './api/stored-cache';
import { watchNetwork } from './api/watch-network';
import { loadDrafts } from './drafts';
import { sweepPickedFiles } from './files/sweep';
import { openOutbox, watchOutbox } from './outbox';
import { watchForReleases } from './release';
import { currentAccountId, restoreSession, useSession } from './session/store';
import { onOtherTabChange } from './storage';

/** One account's data finishes opening before the next one's begins. */
let lastStep: Promise<void> | undefined;

function start(): Promise<void> {
  watchNetwork();
  watchOutbox();
  watchForReleases();
  void sweepPickedFiles();
  onOtherTabChange('drafts', () => void loadDrafts(currentAccountId()));
  onOtherTabChange('session', () => void restoreSession());
  return restoreSession();
}

async function openAccountData(accountId: string | undefined): Promise<void> {
  await Promise.all([openCache(accountId), loadDrafts(accountId)]);
  await openOutbox(accountId);
}

/** Swaps in the cache, drafts and queue of whoever is signed in. False until they are that account's. */
export function useAccountDataReady(): boolean {
  const accountId = useSession((session) => session.member?.id);
  const [opened, setOpened] = useState<{ accountId: string | undefined }>();
  useEffect(() => {
    let wanted = true;
    lastStep = (lastStep ?? start()).then(async () => {
      if (!wanted || accountId !== currentAccountId()) return;
      await openAccountData(accountId);
      if (wanted) setOpened({ accountId });
    });
    return () => void (wanted = false);
  }, [accountId]);
  return opened !== undefined && opened.accountId === accountId;
}
