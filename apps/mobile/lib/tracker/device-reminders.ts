import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { alertPermission, askForAlerts } from '../push/system-alerts';
import type { Reminder } from './reminder';

export const CAN_SCHEDULE: boolean = true;

const PREFIX = 'reminder:';
// iOS keeps 64 scheduled notifications for an app.
const MOST_SCHEDULED = 60;

let lastChange = Promise.resolve();

async function isAllowed(): Promise<boolean> {
  const permission = await alertPermission();
  return permission === 'granted' || (permission === 'unasked' && askForAlerts());
}

async function replaceAll(reminders: Reminder[]): Promise<void> {
  for (const { identifier } of await getAllScheduledNotificationsAsync())
    if (identifier.startsWith(PREFIX)) await cancelScheduledNotificationAsync(identifier);
  if (reminders.length === 0 || !(await isAllowed())) return;
  const soonest = [...reminders].sort((a, b) => a.time.getTime() - b.time.getTime()).slice(0, MOST_SCHEDULED);
  for (const { id, time, title, body, targetPath } of soonest) {
    await scheduleNotificationAsync({
      identifier: PREFIX + id,
      content: { title, body, data: { targetPath } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: time },
    });
  }
}

/** Makes these the only scheduled reminders. A failure is let go, since the server reminds too. */
export function scheduleOnly(reminders: Reminder[]): Promise<void> {
  return (lastChange = lastChange.then(() => replaceAll(reminders)).catch(() => undefined));
}
