import { fromZonedTime } from 'date-fns-tz';
import { addDays } from '../../src/domain/calendarDate.js';

const FRIDAY = 5;

/**
 * The first day of the weekend `weekOffset` weeks from the live one. The live weekend has `today`
 * as its middle day, whatever the weekday; all others start on a Friday at least four days from it.
 */
export function getWeekendStart(today, weekOffset) {
  const liveStart = addDays(today, -1);
  if (weekOffset === 0) {
    return liveStart;
  }
  const weekday = new Date(liveStart).getUTCDay();
  const daysToNearestFriday = ((FRIDAY - weekday + 10) % 7) - 3;
  return addDays(liveStart, daysToNearestFriday + weekOffset * 7);
}

/** The instant of a wall time on day `dayIndex` of the event. Demo times avoid clock changes. */
export function getEventInstant(event, dayIndex, time, timeZone = event.venueTz) {
  return fromZonedTime(`${addDays(event.startDate, dayIndex)}T${time}`, timeZone).toISOString();
}
