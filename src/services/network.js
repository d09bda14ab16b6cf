import NetInfo from '@react-native-community/netinfo';

/** @returns {import('./ServicesContext').NetworkService} */
export function createNetworkService() {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    onChange(listener) {
      // isConnected is null while unknown, and requests are worth trying then.
      return NetInfo.addEventListener(state =>
        listener(state.isConnected !== false),
      );
    },
  };
}
