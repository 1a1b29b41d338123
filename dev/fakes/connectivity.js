/** The `connectivity` service, plus `setConnected` and `isConnected` for its controller. */
export function createFakeConnectivity(isInitiallyConnected = true) {
  const listeners = new Set();
  let isConnected = isInitiallyConnected;

  return {
    subscribe(listener) {
      listeners.add(listener);
      // NetInfo reports the first state asynchronously.
      Promise.resolve().then(() => listeners.has(listener) && listener(isConnected));
      return () => listeners.delete(listener);
    },
    isConnected: () => isConnected,
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}

/** Wraps `sendRequest` so that it fails as React Native's fetch does while there is no network. */
export function createConnectivityFetch(connectivity, sendRequest) {
  return async (...parameters) => {
    if (!connectivity.isConnected()) {
      throw new TypeError('Network request failed');
    }
    return sendRequest(...parameters);
  };
}
