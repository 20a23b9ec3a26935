import { chatRoutes, type ChatMessage } from '@rung/shared/chat';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { call, usePagedRead, type PagedRead } from '../api';
import { onLive } from '../live';

const PAGE_SIZE = 50;

/** Newest first, and once each. */
function mergeMessages(...lists: ChatMessage[][]): ChatMessage[] {
  const bySeq = new Map(lists.flat().map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((one, other) => other.seq - one.seq);
}

async function messagesAfter(id: string, after: number): Promise<ChatMessage[]> {
  const { items, nextCursor } = await call(chatRoutes.messages, {
    params: { id },
    query: { after, limit: 100 },
  });
  return nextCursor ? [...items, ...(await messagesAfter(id, after + items.length))] : items;
}

/** A thread's history with what arrives while it is open, including what was missed during a disconnect. */
export function useMessages(threadId: string): PagedRead<ChatMessage, unknown> {
  const history = usePagedRead(
    chatRoutes.messages,
    { params: { id: threadId }, query: { limit: PAGE_SIZE } },
    { staleTime: 0 },
  );
  const [arrived, setArrived] = useState<ChatMessage[]>([]);
  const items = useMemo(() => mergeMessages(arrived, history.items), [arrived, history.items]);

  const catchUp = useEffectEvent(() => {
    // If this fails, the socket has dropped again too, and its return brings another try.
    messagesAfter(threadId, items[0]?.seq ?? 0).then(
      (missed) => setArrived((earlier) => [...earlier, ...missed]),
      () => undefined,
    );
  });

  useEffect(() => {
    const stops = [
      onLive('ready', () => catchUp()),
      onLive('message.new', (message) => {
        if (message.threadId === threadId) setArrived((earlier) => [...earlier, message]);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [threadId]);

  return { ...history, items };
}
