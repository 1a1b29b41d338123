import { addDays, getDaysBetween } from './calendarDate.js';
import { getLocalDate, hasDateEnded } from './time.js';

/**
 * The venue's date decides `live` and `finished`; before that the device's date counts the days.
 * `today` means that the device has reached the start date and the venue has not.
 *
 * @returns {{ state: 'upcoming'|'today'|'live'|'finished'|'cancelled', dayCount: number|null }}
 */
export function getCountdown(event, { now, deviceTimeZone }) {
  if (event.status === 'cancelled') {
    return { state: 'cancelled', dayCount: null };
  }
  if (hasDateEnded(event.endDate, now, event.venueTz)) {
    return { state: 'finished', dayCount: null };
  }
  if (hasDateEnded(addDays(event.startDate, -1), now, event.venueTz)) {
    return { state: 'live', dayCount: null };
  }
  const dayCount = getDaysBetween(getLocalDate(now, deviceTimeZone), event.startDate);
  return dayCount > 0 ? { state: 'upcoming', dayCount } : { state: 'today', dayCount: 0 };
}
