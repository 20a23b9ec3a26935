import { API_PREFIX, type RefusalBody } from '../core';
import type { NoticeEvents } from '../notifications';
import type { ChatMessage, MessageInput, ReadingInput, Thread } from './chat';

export const SOCKET_PATH = `${API_PREFIX}/socket`;

/** The close code for a socket whose token was refused or whose session has ended. */
export const SOCKET_NOT_SIGNED_IN = 4401;

/** A frame is `{ event, data }`. The first must be `auth`. */
export interface ClientEvents {
  auth: { accessToken: string };
  'message.send': MessageInput;
  'thread.read': ReadingInput;
}

export interface ServerEvents extends NoticeEvents {
  ready: { userId: string };
  'message.new': ChatMessage;
  'thread.updated': Thread;
  presence: { userId: string; online: boolean };
  /** The refusal of a frame, with its HTTP status and the frame's `clientId` if it had one. */
  error: RefusalBody & { status: number; clientId?: string };
}
