import { cancelScheduledNotificationAsync, getAllScheduledNotificationsAsync } from 'expo-notifications';
import { alertPermission, askForAlerts, setAlarm, type Alarm } from '../push/system-alerts';

export const CAN_SCHEDULE: boolean = true;

// iOS keeps 64 scheduled notifications for an app.
const MOST_SCHEDULED = 60;

let lastChange = Promise.resolve();

async function isAllowed(): Promise<boolean> {
  const permission = await alertPermission();
  return permission === 'granted' || (permission === 'unasked' && askForAlerts());
}

async function replaceAll(reminders: Alarm[]): Promise<void> {
  // Android may ring late, so one whose time has come is left alone, and is never set again.
  for (const { identifier } of await getAllScheduledNotificationsAsync())
    if (!reminders.some(({ id }) => id === identifier)) await cancelScheduledNotificationAsync(identifier);
  const ahead = reminders.filter(({ time }) => time.getTime() > Date.now());
  if (ahead.length === 0 || !(await isAllowed())) return;
  ahead.sort((a, b) => a.time.getTime() - b.time.getTime());
  for (const reminder of ahead.slice(0, MOST_SCHEDULED)) await setAlarm(reminder);
}

/** Makes these the only scheduled reminders. A failure is let go, since the in-app list has them too. */
export function scheduleOnly(reminders: Alarm[]): Promise<void> {
  return (lastChange = lastChange.then(() => replaceAll(reminders)).catch(() => undefined));
}
