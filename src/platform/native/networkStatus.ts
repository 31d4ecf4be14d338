import NetInfo from '@react-native-community/netinfo';
import type { AppLifecycle } from '../device';
import type { NetworkStatus } from '../network';

export function createNetworkStatus(lifecycle: AppLifecycle): NetworkStatus {
  const listeners = new Set<() => void>();
  let isOnline = true;

  // The library's reachability test polls a third-party host. Sync detects an unreachable server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    const isConnected = state.isConnected !== false;
    if (isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.forEach(listener => listener());
    }
  });
  // iOS delivers no network events to a suspended app.
  lifecycle.subscribe(isForeground => {
    if (isForeground) {
      void NetInfo.refresh();
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
