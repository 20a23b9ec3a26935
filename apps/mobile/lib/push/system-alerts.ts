import type { Notice } from '@rung/shared/notifications';
import * as Notifications from 'expo-notifications';
import { deviceStore } from '../storage';

export type AlertPermission = 'granted' | 'denied' | 'unasked';

const CHANNEL = { channelId: 'default' };
const ASKED_KEY = 'alerts-asked';

// Without a handler, a notification that comes while the app is open is dropped. Without sound, Android shows no banner.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android files each notification under a channel, and shows its prompt only once there is one. iOS ignores this. */
async function openChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL.channelId, {
    name: 'News and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function alertPermission(): Promise<AlertPermission> {
  // Android says "denied" before it has ever asked, so the status alone cannot tell.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain && !(await deviceStore.get(ASKED_KEY)) ? 'unasked' : 'denied';
}

export async function askForAlerts(): Promise<boolean> {
  await openChannel();
  await deviceStore.set(ASKED_KEY, true);
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function showAlert({ id, text, targetPath }: Notice): Promise<void> {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title: 'Rung', body: text, data: { targetPath }, sound: false },
    trigger: CHANNEL,
  });
}

export interface Alarm {
  id: string;
  time: Date;
  title: string;
  body: string;
  targetPath: string;
}

/** Rings even with the app closed. */
export async function setAlarm({ id, time, title, body, targetPath }: Alarm): Promise<void> {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { targetPath }, sound: true },
    trigger: { ...CHANNEL, type: Notifications.SchedulableTriggerInputTypes.DATE, date: time },
  });
}

/** Hears of a tap on any of the app's notifications, including the one that started it. */
export function onAlertOpened(open: (targetPath: string) => void): () => void {
  function follow(response: Notifications.NotificationResponse | null): void {
    const targetPath = response?.notification.request.content.data?.targetPath;
    if (typeof targetPath !== 'string') return;
    Notifications.clearLastNotificationResponse();
    open(targetPath);
  }
  follow(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(follow);
  return () => subscription.remove();
}
