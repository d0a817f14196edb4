import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../adapters';

export function createConnectivity(): Connectivity {
  // By default NetInfo tests reachability against a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
