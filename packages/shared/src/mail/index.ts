import { z } from 'zod';
import { route } from '../core';
import type { NotificationTopic } from '../notifications';

/** The kinds of email, each of which a member can turn off. */
export const MAIL_KINDS = [
  'status',
  'interviews',
  'offers',
  'reminders',
  'alerts',
  'invitations',
  'digest',
] as const;
export type MailKind = (typeof MAIL_KINDS)[number];

export const MAIL_KIND_LABELS: Record<MailKind, string> = {
  status: 'Changes to my applications',
  interviews: 'Interview times',
  offers: 'Offers',
  reminders: 'Reminders',
  alerts: 'Saved search alerts',
  invitations: 'Invitations to apply or to join a team',
  digest: 'Daily hiring digest',
};

/** Notifications on other topics stay in the app. */
export const MAILED_TOPICS: Partial<Record<NotificationTopic, MailKind>> = {
  application: 'status',
  interview: 'interviews',
  offer: 'offers',
  reminder: 'reminders',
  alert: 'alerts',
  invitation: 'invitations',
  organization: 'invitations',
};

const muted = z.array(z.enum(MAIL_KINDS)).max(MAIL_KINDS.length);

export const mailSettings = z.object({
  /** Whether this server sends email at all. */
  available: z.boolean(),
  confirmed: z.boolean(),
  muted,
});
export type MailSettings = z.output<typeof mailSettings>;

export const linkToken = z.string().min(1).max(1000);

export const mailRoutes = {
  settings: route({
    method: 'GET',
    path: '/me/mail',
    summary: 'Which email you get, and whether your address is confirmed',
    access: 'member',
    response: mailSettings,
  }),
  mute: route({
    method: 'PUT',
    path: '/me/mail',
    summary: 'Choose the kinds of email that you do not want',
    access: 'member',
    body: z.object({ muted }),
    response: mailSettings,
  }),
  askToConfirm: route({
    method: 'POST',
    path: '/me/mail/confirmation',
    summary: 'Send the link that confirms your address again',
    access: 'member',
  }),
  confirm: route({
    method: 'POST',
    path: '/mail/confirm',
    summary: 'Confirm an address with the token from its link',
    access: 'anyone',
    body: z.object({ token: linkToken }),
  }),
  unsubscribe: route({
    method: 'POST',
    path: '/mail/unsubscribe/:token',
    summary: "Turn off one kind of email; a mail program's own Unsubscribe button calls this",
    access: 'anyone',
  }),
};
