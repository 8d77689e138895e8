import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { config } from '../config';

/** Tells TanStack's `onlineManager` and `focusManager`, which the rest of the app listens to. */
export function watchConnectivity(): void {
  // Left alone, NetInfo would poll one of Google's servers.
  NetInfo.configure({ reachabilityUrl: `${config.apiUrl}/health`, reachabilityMethod: 'GET' });
  // Not `isInternetReachable`: a server that is down is a failure to report, not "offline".
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
