import NetInfo from '@react-native-community/netinfo';
import type { NetworkWatcher } from '@/services/device/types';
import { activity } from './activity';

export function createNetworkWatcher(apiUrl: string): NetworkWatcher {
  // Our own server is the one that matters. Configuring drops listeners, so it comes first.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: async ({ status }) => status === 204,
  });
  // iOS tells a suspended app nothing.
  activity.onForeground(() => void NetInfo.refresh());

  return {
    watch: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
