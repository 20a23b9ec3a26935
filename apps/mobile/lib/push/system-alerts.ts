import type { Notice } from '@rung/shared/notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export type AlertPermission = 'granted' | 'denied' | 'unasked';

// Without a handler, a notification that comes while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

export async function alertPermission(): Promise<AlertPermission> {
  const { granted, status } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return String(status) === 'undetermined' ? 'unasked' : 'denied';
}

export async function askForAlerts(): Promise<boolean> {
  // Android 13 shows its prompt only once the app has a channel.
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync('default', {
      name: 'News and reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function showAlert({ id, text, targetPath }: Notice): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title: 'Rung', body: text, data: { targetPath } },
    trigger: null,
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
