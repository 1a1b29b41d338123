import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // By default NetInfo polls a Google server from iOS. A sync shows whether the API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasConnected = null;
      // NetInfo also emits for signal and bandwidth changes, and null means that it does not know.
      return NetInfo.addEventListener(state => {
        const isConnected = state.isConnected !== false;
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
