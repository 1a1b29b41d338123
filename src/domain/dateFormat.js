import { format } from 'date-fns/format';
import { getMonth } from './calendarDate.js';
import { getWallTime } from './time.js';

const PATTERN_BY_STYLE = {
  full: 'EEE d MMM yyyy',
  weekdayDayMonth: 'EEE d MMM',
  weekdayDay: 'EEE d',
  dayMonthYear: 'd MMM yyyy',
  dayMonth: 'd MMM',
  day: 'd',
  weekday: 'EEE',
  weekdayInitial: 'EEEEE',
  shortMonth: 'MMM',
  shortMonthYear: 'MMM yyyy',
  month: 'MMMM',
  year: 'yyyy',
  monthYear: 'MMMM yyyy',
};

/**
 * @param {string} date `YYYY-MM-DD`, or `YYYY-MM` for the month styles.
 * @param {keyof PATTERN_BY_STYLE} style
 */
export function formatDate(date, style) {
  const [year, month, day = 1] = date.split('-').map(Number);
  // Noon exists in every zone, whereas some clock changes skip midnight.
  return format(new Date(year, month - 1, day, 12), PATTERN_BY_STYLE[style]);
}

/** `Thu 6 May, 07:15` on the clocks of `timeZone`. `dateStyle` is a style of `formatDate`. */
export function formatDateTime(instant, timeZone, dateStyle) {
  const { date, time } = getWallTime(instant, timeZone);
  return `${formatDate(date, dateStyle)}, ${time}`;
}

/** The time alone when `instant` is on the same date as `referenceInstant`, else with its day. */
export function formatRelativeTime(instant, referenceInstant, timeZone) {
  const { date, time } = getWallTime(instant, timeZone);
  const isSameDate = date === getWallTime(referenceInstant, timeZone).date;
  return isSameDate ? time : formatDateTime(instant, timeZone, 'weekdayDay');
}

/** `3 May`, `3–5 May` or `30 Apr – 2 May`. */
export function formatDateRange({ startDate, endDate }) {
  const endText = formatDate(endDate, 'dayMonth');
  if (startDate === endDate) {
    return endText;
  }
  return getMonth(startDate) === getMonth(endDate)
    ? `${formatDate(startDate, 'day')}–${endText}`
    : `${formatDate(startDate, 'dayMonth')} – ${endText}`;
}

/** `35 min`, `1 h` or `1 h 30 min`. */
export function formatDuration(minuteCount) {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
