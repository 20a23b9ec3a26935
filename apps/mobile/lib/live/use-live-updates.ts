import { useEffect } from 'react';
import { topicOf, type NotificationTopic } from '@rung/shared/notifications';
import { invalidate, queryClient } from '../api';
import { useMember } from '../session';
import { keepConnected, onLive, useSocketStatus } from './socket';

/** A bulk decision sends hundreds of events; they are gathered for this long and answered with one read. */
const GATHER_MS = 150;

/** What a notification shows to have changed, where the server does not say so itself. */
const STALE_AFTER: Partial<Record<NotificationTopic, string[]>> = {
  follow: ['/users'],
  like: ['/posts'],
  comment: ['/posts'],
  recommendation: ['/users', '/recommendations', '/recommendation-requests'],
};

/** Holds the socket open, and reads again whatever the server says has changed. */
export function useLiveUpdates(): void {
  const accountId = useMember().id;
  useEffect(() => {
    const stale = new Set<string>();
    function markStale(paths: string[]): void {
      if (stale.size === 0) {
        setTimeout(() => {
          void invalidate([...stale]);
          stale.clear();
        }, GATHER_MS);
      }
      for (const path of paths) stale.add(path);
    }

    const stops = [
      onLive('stale', ({ paths }) => markStale(paths)),
      onLive('notification.new', ({ type }) =>
        markStale(['/notifications', '/today', ...(STALE_AFTER[topicOf(type)] ?? [])]),
      ),
      onLive('thread.updated', () => markStale(['/threads/unread'])),
      // Whatever happened while the socket was down was never announced.
      useSocketStatus.subscribe((status, before) => {
        if (status === 'ready' && before === 'reconnecting') void queryClient.invalidateQueries();
      }),
      keepConnected(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [accountId]);
}
