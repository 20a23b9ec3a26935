import type { Notice } from '@rung/shared/notifications';
import { newId } from '../ids';
import { onLive } from '../live';
import { deviceStore } from '../storage';
import { alertPermission } from './system-alerts';

/** What a push vendor would have to provide. */
export interface PushService {
  /** This device's token, or null without permission to notify. */
  register(): Promise<string | null>;
  onReceive(listener: (notice: Notice) => void): () => void;
}

const TOKEN_KEY = 'push-token';

/** No vendor: the token is made up, and notices are those that reach the in-app list while the app runs. */
export const pushService: PushService = {
  async register() {
    if ((await alertPermission()) !== 'granted') return null;
    const token = (await deviceStore.get<string>(TOKEN_KEY)) ?? `local-${newId()}`;
    await deviceStore.set(TOKEN_KEY, token);
    return token;
  },
  onReceive: (listener) => onLive('notification.new', listener),
};
