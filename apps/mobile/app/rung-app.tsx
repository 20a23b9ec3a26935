import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/kit/dialog-host';
import { ToastHost } from '@/components/kit/toast-host';
import { useAccountDataReady } from '@/lib/account-data';
import { queryClient } from '@/lib/api';
import { enableKeyboard } from '@/lib/keyboard';
import { useScheme } from '@/lib/theme';
import { FONT_FILES } from '@/lib/theme/fonts';
import { useAppliedScheme } from '@/lib/theme/use-applied-scheme';
import { DeviceRoot } from './shell/device-root';
import { RootNavigator } from './shell/root-navigator';

enableKeyboard();

export function RungApp(): ReactElement {
  useAppliedScheme();
  const scheme = useScheme();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = useAccountDataReady() && (fontsLoaded || fontError !== null);
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <DeviceRoot ready={ready}>
          <View className="flex-1 bg-page">
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {ready && <RootNavigator />}
            <DialogHost />
            <ToastHost />
          </View>
        </DeviceRoot>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
