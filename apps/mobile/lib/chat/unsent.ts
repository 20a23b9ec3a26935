import type { MessageInput, ServerEvents } from '@rung/shared/chat';
import { useEffect } from 'react';
import { isTemporary, Refusal } from '../api';
import { readDraft, saveDraft, useDraft } from '../drafts';
import { toast } from '../feedback';
import { newId } from '../ids';
import { onLive, sendLive } from '../live';
import { messageDraftKey } from './threads';

/** A message stays on the device until the server has echoed it. Its `clientId` makes sending it again harmless. */
export type UnsentMessage = MessageInput & { clientId: string; writtenAt: number };

const UNSENT_KEY = 'unsent-messages';
const RETRY_MS = 5000;
const NONE: UnsentMessage[] = [];

const unsent = (): UnsentMessage[] => (readDraft(UNSENT_KEY) as UnsentMessage[] | undefined) ?? NONE;

function settle(clientId: string | null | undefined): UnsentMessage | undefined {
  const settled = unsent().find((message) => message.clientId === clientId);
  if (settled)
    saveDraft(
      UNSENT_KEY,
      unsent().filter((message) => message !== settled),
    );
  return settled;
}

function sendAllAgain(): void {
  for (const message of unsent()) sendLive('message.send', message);
}

function handleRefusal(refusal: ServerEvents['error']): void {
  if (!refusal.clientId) return;
  if (isTemporary(new Refusal(refusal.status, refusal))) return void setTimeout(sendAllAgain, RETRY_MS);
  const refused = settle(refusal.clientId);
  if (!refused) return;
  const key = messageDraftKey(refused.threadId);
  saveDraft(key, [refused.text, readDraft(key) as string | undefined].filter(Boolean).join('\n'));
  toast(`Your message was not sent. ${refusal.message}`, { tone: 'danger' });
}

export function queueMessage(input: MessageInput): void {
  const message = { ...input, clientId: newId(), writtenAt: Date.now() };
  saveDraft(UNSENT_KEY, [...unsent(), message]);
  sendLive('message.send', message);
}

export function useUnsentMessages(): UnsentMessage[] {
  return useDraft(UNSENT_KEY, NONE)[0];
}

export function useMessageDelivery(): void {
  useEffect(() => {
    const stops = [
      onLive('ready', sendAllAgain),
      onLive('message.new', ({ clientId }) => settle(clientId)),
      onLive('error', handleRefusal),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
