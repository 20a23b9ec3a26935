import type { Notice } from '@rung/shared/notifications';
import type { AlertPermission } from './system-alerts';

let openTarget: ((targetPath: string) => void) | undefined;

// Safari on an iPhone has notifications only in an installed app.
const supported = 'Notification' in window;

export function alertPermission(): Promise<AlertPermission> {
  const permission = supported ? Notification.permission : 'denied';
  return Promise.resolve(permission === 'default' ? 'unasked' : permission);
}

export async function askForAlerts(): Promise<boolean> {
  return supported && (await Notification.requestPermission()) === 'granted';
}

/** While the tab is showing, the header's badge is news enough. */
export function showAlert({ id, text, targetPath }: Notice): Promise<void> {
  return new Promise((resolve) => {
    if (document.hidden)
      new Notification('Rung', { body: text, tag: id, icon: '/icon-192.png' }).onclick = () => {
        window.focus();
        openTarget?.(targetPath);
      };
    resolve();
  });
}

export function onAlertOpened(open: (targetPath: string) => void): () => void {
  openTarget = open;
  return () => (openTarget = undefined);
}
