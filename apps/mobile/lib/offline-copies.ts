import { postRoutes } from '@rung/shared/posts';
import { memberRoutes } from '@rung/shared/profiles';
import { useEffect } from 'react';
import { queryClient, readAhead, readListAhead, useOnline } from './api';
import { useMember } from './session';
import { readTrackerAhead } from './tracker/reads';

/** Long enough for the screen that is showing to be served first, and for a run of changes to count as one. */
const QUIET_MS = 3000;

/** Keeps the Feed, Profile and My Applications in the cache and up to date, whether or not they have been opened. */
export function useOfflineCopies(): void {
  const { id } = useMember();
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    const readAll = (): void =>
      void Promise.allSettled([
        readTrackerAhead(),
        readAhead(memberRoutes.profile, { params: { id } }),
        readListAhead(postRoutes.feed, {}),
      ]);
    let timer = setTimeout(readAll, QUIET_MS);
    const stopWatching = queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'invalidate') return;
      clearTimeout(timer);
      timer = setTimeout(readAll, QUIET_MS);
    });
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, [id, online]);
}
