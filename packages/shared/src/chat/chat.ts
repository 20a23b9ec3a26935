import { z } from 'zod';
import { instant, line, pageOf, pageQuery, prose, queryNumber, recordId, route } from '../core';
import { mediaUrl } from '../media';
import { memberSummary } from '../profiles';

export const MAX_MESSAGE_LENGTH = 5000;
const MAX_SEQ = 2 ** 31 - 1;

export const messageInput = z
  .object({
    threadId: recordId,
    text: prose(1, MAX_MESSAGE_LENGTH).optional(),
    imageUrl: mediaUrl.optional(),
    /** The sender's own id for the message. Sending it again has no second effect. */
    clientId: line(1, 100).optional(),
  })
  .refine(({ text, imageUrl }) => text ?? imageUrl, { path: ['text'], error: 'Write a message first.' });
export type MessageInput = z.output<typeof messageInput>;

/** Without `seq`, the whole thread has been read. */
export const readingInput = z.object({ threadId: recordId, seq: z.int().min(0).max(MAX_SEQ).optional() });
export type ReadingInput = z.output<typeof readingInput>;

export const chatMessage = z.object({
  id: z.string(),
  threadId: z.string(),
  /** Counts up from 1 within a thread, without gaps. */
  seq: z.int(),
  senderId: z.string(),
  clientId: z.string().nullable(),
  text: z.string().nullable(),
  imageUrl: z.string().nullable(),
  createdAt: instant,
});
export type ChatMessage = z.output<typeof chatMessage>;

export const thread = z.object({
  id: z.string(),
  /** The other person. */
  member: memberSummary,
  online: z.boolean(),
  unreadCount: z.int(),
  lastMessage: chatMessage.nullable(),
  updatedAt: instant,
});
export type Thread = z.output<typeof thread>;

export const chatRoutes = {
  start: route({
    method: 'POST',
    path: '/threads',
    summary: 'Find or start your conversation with a member',
    access: 'member',
    body: z.object({ userId: recordId }),
    response: thread,
  }),
  list: route({
    method: 'GET',
    path: '/threads',
    summary:
      'Your conversations, the latest first. One that someone else started shows from its first message',
    access: 'member',
    query: pageQuery,
    response: pageOf(thread),
  }),
  unread: route({
    method: 'GET',
    path: '/threads/unread',
    summary: 'How many messages you have not read',
    access: 'member',
    response: z.object({ count: z.int() }),
  }),
  detail: route({
    method: 'GET',
    path: '/threads/:id',
    summary: 'A conversation',
    access: 'party',
    response: thread,
  }),
  messages: route({
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'Messages, newest first; or with `after`, those that follow that `seq`, oldest first',
    access: 'party',
    query: pageQuery.extend({ after: queryNumber(0, MAX_SEQ).int().optional() }),
    response: pageOf(chatMessage),
  }),
};
