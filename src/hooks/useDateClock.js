import { useMemo } from 'react';
import { useNow } from './useNow';

const QUARTER_HOUR_MS = 15 * 60 * 1000;

/**
 * `useNow` for components that depend on dates alone. It is rounded down to the quarter hour, on
 * which midnight falls in every zone, so the minute tick does not re-render them.
 */
export function useDateClock() {
  const deviceTimeZone = useNow(clock => clock.deviceTimeZone);
  const quarterHourIndex = useNow(clock => Math.floor(Date.parse(clock.now) / QUARTER_HOUR_MS));
  return useMemo(
    () => ({ now: new Date(quarterHourIndex * QUARTER_HOUR_MS).toISOString(), deviceTimeZone }),
    [quarterHourIndex, deviceTimeZone],
  );
}
