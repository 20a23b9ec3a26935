import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

// What the system tells an app.

const listenersOf = (source, event: string) =>
  source.addEventListener.mock.calls.flatMap(([name, listener]) => (name === event ? listener : []));

export const moveApp = (state: 'active' | 'background') =>
  act(() => listenersOf(AppState, 'change').forEach((listener) => listener(state)));
export const followLink = (url: string) => act(() => listenersOf(Linking, 'url').at(-1)({ url }));
export const pressSystemBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

export async function setKeyboard(change: 'Show' | 'Hide') {
  const endCoordinates = { screenX: 0, screenY: 508, width: 390, height: 336 };
  for (const moment of ['Will', 'Did'])
    await act(async () => DeviceEventEmitter.emit(`keyboard${moment}${change}`, { endCoordinates }));
}
