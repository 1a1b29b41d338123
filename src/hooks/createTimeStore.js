import { createStore } from '../domain/observable';

const MINUTE_MS = 60_000;

/** Observable `{ now, deviceTimeZone }`, updated on each full minute while it is running. */
export function createTimeStore(clock) {
  const readClock = () => ({
    now: new Date(clock.getNow()).toISOString(),
    deviceTimeZone: clock.getTimeZone(),
  });
  const store = createStore(readClock());
  let timer;

  function updateTime() {
    store.setState(readClock());
    timer = setTimeout(updateTime, MINUTE_MS - (clock.getNow() % MINUTE_MS));
  }

  return {
    subscribe: store.subscribe,
    getState: store.getState,
    setRunning(isRunning) {
      clearTimeout(timer);
      if (isRunning) {
        updateTime();
      }
    },
  };
}
