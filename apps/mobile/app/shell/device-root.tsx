import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

void SplashScreen.preventAutoHideAsync();

/** What only a phone needs around the app: gestures, the splash screen, and shrinking to stay above the keyboard. */
export function DeviceRoot({ ready, children }: { ready: boolean; children: ReactNode }): ReactElement {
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
