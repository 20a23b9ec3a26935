import { rmSync } from 'node:fs';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { ROOT } from './file-system';
import { intercept, phoneFetch, PhoneSocket, PhoneUpload, sockets } from './network';

// Only native modules are replaced. Everything above them, and the server, is real.
const { AbortController } = globalThis.real;
const globals = {
  fetch: phoneFetch,
  XMLHttpRequest: PhoneUpload,
  FormData: PhoneFormData,
  WebSocket: PhoneSocket,
  AbortController,
};
for (const [name, value] of Object.entries(globals))
  Object.defineProperty(globalThis, name, { value, writable: true, configurable: true });

jest.mock('expo-sqlite', () => ({
  openDatabaseSync() {
    const database = new globalThis.real.Database();
    return {
      execSync: (sql) => database.exec(sql),
      runSync: (sql, values) => database.run(sql, values),
      getFirstAsync: async (sql, values) => database.get(sql, values),
      getAllAsync: async (sql, values) => database.all(sql, values),
    };
  },
}));
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});
jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (uri) => ({
      renderAsync: async () => ({ saveAsync: async () => ({ uri, width: 1, height: 1 }), release() {} }),
      release() {},
    }),
  },
}));
jest.mock('expo-notifications', () => jest.requireActual('./notifications'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-linking', () => ({ createURL: () => 'rung://' }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => ({ top: 47, bottom: 34, left: 0, right: 0 }),
}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// Answers from a real server arrive when they like, outside any `act`.
const logError = console.error;
console.error = (...parts) =>
  void (/not wrapped in act|suspended/.test(String(parts[0])) || logError(...parts));

// The cache forgets an unused answer after 14 days, and Node would stay to see it.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

configure({ asyncUtilTimeout: 30_000 });
afterEach(() => {
  intercept();
  sockets.blocked = false;
});
afterAll(() => rmSync(ROOT, { recursive: true }));
