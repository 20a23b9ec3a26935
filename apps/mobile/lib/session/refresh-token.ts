import * as SecureStore from 'expo-secure-store';

const KEY = 'rung.refreshToken';

export const refreshTokenStore = {
  usesCookie: false,
  read: async (): Promise<string | undefined> => (await SecureStore.getItemAsync(KEY)) ?? undefined,
  write: (token: string | undefined): Promise<void> =>
    token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY),
};
