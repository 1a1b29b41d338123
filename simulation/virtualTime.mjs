import { mock } from 'node:test';

const REQUEST_TIMEOUT_MS = 15_000;
// PostgreSQL keeps the real time. Starting ahead of it orders its timestamps before every edit.
const START_OFFSET_MS = 86_400_000;

/**
 * Freezes `Date` for the clients and the server, so that last-write-wins and token expiry depend on
 * the seed alone, and replaces the client's request timer with one that a fault can expire at once.
 */
export function installVirtualTime() {
  const startMs = Date.now() + START_OFFSET_MS;
  const setRealTimeout = setTimeout;
  let expireLatestRequest;

  mock.timers.enable({ apis: ['Date'], now: startMs });
  globalThis.setTimeout = (callback, delayMs, ...parameters) => {
    if (delayMs !== REQUEST_TIMEOUT_MS) {
      return setRealTimeout(callback, delayMs, ...parameters);
    }
    expireLatestRequest = callback;
    return undefined;
  };

  return {
    reset: () => mock.timers.setTime(startMs),
    advance: durationMs => mock.timers.setTime(Date.now() + durationMs),
    /** Returns the function that times out the request that a client started last. */
    getRequestExpiry: () => expireLatestRequest,
  };
}
