/** An event source. `emit` resolves when every listener has finished, async ones included. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: payload => Promise.all([...listeners].map(listener => listener(payload))),
  };
}

/** Observable state for `useSyncExternalStore`. A patch that changes no value notifies nobody. */
export function createStore(initialState) {
  const { subscribe, emit } = createEmitter();
  let state = initialState;
  return {
    subscribe,
    getState: () => state,
    setState(patch) {
      if (Object.keys(patch).some(key => patch[key] !== state[key])) {
        state = { ...state, ...patch };
        emit(state);
      }
    },
  };
}
