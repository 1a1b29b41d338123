import { getLocalDate } from '../domain/time.js';
import { useDateClock } from './useDateClock';

/** The device's date. */
export function useToday() {
  const { now, deviceTimeZone } = useDateClock();
  return getLocalDate(now, deviceTimeZone);
}
