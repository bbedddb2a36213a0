import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@/core/connection';

export function createNetworkMonitor(apiBaseUrl: string): NetworkMonitor {
  // NetInfo probes a Google address by default, and configuring it later drops its listeners.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
