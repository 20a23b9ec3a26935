import { chatRoutes, type Thread } from '@rung/shared/chat';
import { useEffect } from 'react';
import { call, queryClient, updateCached, usePagedRead, useRead, type PagedReadOf, type Read } from '../api';
import { readDraft, saveDraft } from '../drafts';
import { onLive } from '../live';

export const messageDraftKey = (threadId: string): string => `message/${threadId}`;

export function useThreads(): PagedReadOf<typeof chatRoutes.list> {
  return usePagedRead(chatRoutes.list);
}

export function useThread(id: string): Read<Thread> {
  return useRead(chatRoutes.detail, { params: { id } });
}

export function useUnreadMessages(): number | undefined {
  return useRead(chatRoutes.unread).data?.count;
}

/** Finds or starts the conversation with a member. `opening` is put in its box unless something is typed there. */
export async function threadWith(userId: string, opening?: string): Promise<Thread> {
  const thread = await call(chatRoutes.start, { body: { userId } });
  const key = messageDraftKey(thread.id);
  if (opening && !readDraft(key)) saveDraft(key, opening);
  return thread;
}

function changeThreads(change: (thread: Thread) => Thread): void {
  updateCached(chatRoutes.detail, change);
  updateCached(chatRoutes.list, (page) => ({ ...page, items: page.items.map(change) }));
}

/** Keeps the list of conversations, and who is online, in step with the socket. */
export function useThreadUpdates(): void {
  useEffect(() => {
    const stops = [
      onLive('thread.updated', (updated) => {
        changeThreads((thread) => (thread.id === updated.id ? updated : thread));
        // It may be new, or have moved to the top.
        void queryClient.invalidateQueries({ queryKey: [chatRoutes.list.path] });
      }),
      onLive('presence', ({ userId, online }) =>
        changeThreads((thread) => (thread.member.id === userId ? { ...thread, online } : thread)),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
