import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../platform-services';

export function createConnectivityService(): ConnectivityService {
  // NetInfo otherwise polls a Google URL. With polling off, `isInternetReachable` is false on iOS, so it is ignored.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state counts as online, so that requests are still attempted.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
