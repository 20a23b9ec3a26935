import type { Thread } from '@rung/shared/chat';
import { useMemo } from 'react';
import { toastFailure } from '../api';
import type { PickedFile } from '../files/picked-file';
import { enqueueFor, MESSAGE_ENDPOINT, useQueuedFor, type OutboxItem } from '../outbox';
import { messageDraftKey } from './threads';

export interface MessageContent {
  text?: string | null;
  imageUrl?: string | PickedFile | null;
}

export type UnsentMessage = OutboxItem<{ body: MessageContent & { threadId: string } }>;

export function queueMessage({ id: threadId, member }: Thread, content: MessageContent): void {
  const details = {
    label: `${content.text ? 'Message' : 'Photo'} to ${member.displayName}`,
    // The socket brings the message and its thread by itself.
    invalidates: [],
    subject: `thread:${threadId}`,
    draftKey: content.text ? messageDraftKey(threadId) : undefined,
  };
  enqueueFor(MESSAGE_ENDPOINT, { body: { threadId, ...content } }, details).catch(toastFailure);
}

/** Oldest first. Each becomes the message whose `clientId` is its id. */
export function useUnsentMessages(threadId: string): UnsentMessage[] {
  const queued = useQueuedFor([MESSAGE_ENDPOINT]) as UnsentMessage[];
  return useMemo(() => queued.filter(({ input }) => input.body.threadId === threadId), [queued, threadId]);
}
