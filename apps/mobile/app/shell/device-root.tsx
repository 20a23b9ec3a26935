import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useFocusedFieldInView } from '@/lib/on-screen-keyboard';
import { rememberAddress } from './linking';

void SplashScreen.preventAutoHideAsync();

/** What only a phone needs around the app: gestures, the splash screen, and shrinking to stay above the keyboard. */
export function DeviceRoot({ ready, children }: { ready: boolean; children: ReactNode }): ReactElement {
  useFocusedFieldInView();
  // Android keeps a closed app's script alive, and the next launch has a link of its own.
  useEffect(() => () => rememberAddress(undefined), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}
