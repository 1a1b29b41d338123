/**
 * The `clock` service, plus `setNow` and `setTimeZone`. It runs at normal speed from `now` (an ISO
 * instant; the real time by default), so consecutive writes still get increasing timestamps.
 * `Date` and timers are untouched.
 */
export function createFakeClock({ now, timeZone }) {
  let offsetMs = now ? Date.parse(now) - Date.now() : 0;
  let currentTimeZone = timeZone;

  return {
    getNow: () => Date.now() + offsetMs,
    getTimeZone: () => currentTimeZone,
    setNow(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
    setTimeZone(nextTimeZone) {
      currentTimeZone = nextTimeZone;
    },
  };
}
