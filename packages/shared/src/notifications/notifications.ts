import { z } from 'zod';
import { instant, line, pageOf, pageQuery, route } from '../core';

/** The part before the dot is the topic, which picks the icon and the email opt-out. */
export const NOTIFICATION_TOPICS = [
  'application',
  'applicant',
  'interview',
  'offer',
  'reminder',
  'alert',
  'invitation',
  'organization',
  'message',
  'follow',
  'like',
  'comment',
  'recommendation',
  'moderation',
] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];
export type NotificationType = `${NotificationTopic}.${string}`;

export function topicOf(type: string): NotificationTopic {
  return type.slice(0, type.indexOf('.')) as NotificationTopic;
}

export const notice = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.string(),
  text: z.string(),
  /** The app path that it opens. */
  targetPath: z.string(),
  read: z.boolean(),
  createdAt: instant,
});
export type Notice = z.output<typeof notice>;

export const notificationRoutes = {
  list: route({
    method: 'GET',
    path: '/notifications',
    summary: 'Your notifications, newest first',
    access: 'member',
    query: pageQuery,
    response: pageOf(notice),
  }),
  unread: route({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many of your notifications are unread, counted up to 100',
    access: 'member',
    response: z.object({ count: z.int() }),
  }),
  read: route({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one notification read',
    access: 'owner',
    response: notice,
  }),
  readAll: route({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark all your notifications read',
    access: 'member',
  }),
  registerDevice: route({
    method: 'POST',
    path: '/device-tokens',
    summary: 'Register a device for push notifications',
    access: 'member',
    body: z.object({ token: line(1, 500), platform: line(1, 20) }),
  }),
};
