import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../platform';

/** An unknown state counts as connected, so that a request is attempted. */
function isStateConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google address on iOS. This call also discards earlier listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: async () => isStateConnected(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isStateConnected(state))),
  };
}
