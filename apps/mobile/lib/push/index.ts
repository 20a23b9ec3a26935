import { notificationRoutes, type Notice } from '@rung/shared/notifications';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { call } from '../api';
import { explainDenied } from '../files/permissions';
import { isShowing, openPath } from '../navigation';
import { CAN_SCHEDULE } from '../tracker/device-reminders';
import { repeatsAlarm } from '../tracker/reminder';
import { pushService } from './push-service';
import { alertPermission, askForAlerts, onAlertOpened, showAlert } from './system-alerts';

/** Read again whenever the app comes back, since the member may have been to the system's settings. */
export function useAlertPermission(): { granted: boolean; ask: () => Promise<void> } {
  const { data, refetch } = useQuery({
    queryKey: ['alert-permission'],
    queryFn: alertPermission,
    staleTime: 0,
    networkMode: 'always',
  });
  async function ask(): Promise<void> {
    if (!(await askForAlerts())) await explainDenied('notifications');
    await refetch();
  }
  return { granted: data === 'granted', ask };
}

async function registerDevice(): Promise<void> {
  const token = await pushService.register();
  if (token) await call(notificationRoutes.registerDevice, { body: { token, platform: Platform.OS } });
}

function raise(notice: Notice): void {
  const alreadyTold =
    (CAN_SCHEDULE && repeatsAlarm(notice.type)) || (focusManager.isFocused() && isShowing(notice.targetPath));
  if (!alreadyTold) showAlert(notice).catch(() => undefined);
}

/** Registers this device and raises the system's notifications. A failure is let go: the in-app list has everything. */
export function usePush(): void {
  const { granted } = useAlertPermission();
  useEffect(() => onAlertOpened(openPath), []);
  useEffect(() => {
    if (!granted) return;
    registerDevice().catch(() => undefined);
    return pushService.onReceive(raise);
  }, [granted]);
}
