import * as SecureStore from 'expo-secure-store';

const KEY = 'rung.refreshToken';
// By default iOS shuts the keychain when the screen locks, which a refresh may well outlast.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const refreshTokenStore = {
  usesCookie: false,
  /** A token that Android can no longer decrypt counts as none, so that the member can sign in again. */
  read: async (): Promise<string | undefined> =>
    (await SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null)) ?? undefined,
  write: (token: string | undefined): Promise<void> =>
    token ? SecureStore.setItemAsync(KEY, token, OPTIONS) : SecureStore.deleteItemAsync(KEY, OPTIONS),
};
