import NetInfo from '@react-native-community/netinfo';

/** Reports whether the phone has a network, from the system alone. */
export function createConnectivityService() {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
