import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ConnectivityService } from '@/device';

/** The phone counts as online while the server at `apiUrl` answers. */
export function createConnectivityService(apiUrl: string): ConnectivityService {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // A 5xx response also proves the connection; screens offer Retry for it.
    reachabilityTest: async () => true,
    // Android's own check fails on a network that reaches the server but not the internet.
    useNativeReachability: false,
  });

  return {
    addListener(listener) {
      const unsubscribe = NetInfo.addEventListener(({ isInternetReachable }) => {
        if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
      });
      // iOS delivers no network changes to a suspended app.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}
