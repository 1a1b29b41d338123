import { useContext, useMemo, useSyncExternalStore } from 'react';
import { ClientContext } from './ClientContext';

const QUARTER_HOUR_MS = 15 * 60 * 1000;

/**
 * `useNow` for components that depend on dates alone. It is rounded down to the quarter hour, on
 * which midnight falls in every zone, so the minute tick does not re-render them.
 */
export function useDateClock() {
  const { subscribe, getState } = useContext(ClientContext).timeStore;
  const deviceTimeZone = useSyncExternalStore(subscribe, () => getState().deviceTimeZone);
  const quarterHourIndex = useSyncExternalStore(subscribe, () =>
    Math.floor(Date.parse(getState().now) / QUARTER_HOUR_MS),
  );
  return useMemo(
    () => ({ now: new Date(quarterHourIndex * QUARTER_HOUR_MS).toISOString(), deviceTimeZone }),
    [quarterHourIndex, deviceTimeZone],
  );
}
