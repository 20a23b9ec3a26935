import NetInfo from '@react-native-community/netinfo';
import { instanceRoutes } from '@rung/shared/instance';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { absoluteUrl, routeUrl } from './urls';

export function watchNetwork(): void {
  // Left alone, NetInfo asks Google whether the internet is there.
  NetInfo.configure({
    reachabilityUrl: absoluteUrl(routeUrl(instanceRoutes.health)),
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
  NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS reports no network changes to an app in the background.
    if (state === 'active') void NetInfo.refresh();
  });
}
