import {
  addEventListener,
  configure,
  refresh,
  type NetInfoState,
} from '@react-native-community/netinfo';

import type { Connectivity } from '../domain/connectivity';

/** Call once: `configure` removes every existing netinfo listener. */
export function createNetInfoConnectivity(): Connectivity {
  // By default netinfo polls a Google host on iOS.
  configure({ reachabilityShouldRun: () => false });

  return {
    checkIsOnline: () => refresh().then(isOnline, () => true),
    subscribe: (listener) => addEventListener((state) => listener(isOnline(state))),
  };
}

/** `isInternetReachable` is ignored because it stays false without the reachability request. */
function isOnline({ isConnected }: NetInfoState): boolean {
  return isConnected !== false;
}
