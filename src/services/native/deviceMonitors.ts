import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { ForegroundMonitor, NetworkMonitor } from '../serviceDependencies';

export function createNetInfoMonitor(apiUrl: string): NetworkMonitor {
  // NetInfo probes a Google address by default.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });
  return {
    // Both fields are null while NetInfo does not know yet.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}

export const appStateMonitor: ForegroundMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
