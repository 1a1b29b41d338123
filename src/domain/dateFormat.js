import { getMonth, getWeekdayIndex } from './calendarDate.js';
import { getWallTime } from './time.js';

// A list formats several dates for each row, so these are templates and not parsed patterns.
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const getDay = date => String(Number(date.slice(8)));
const getWeekday = date => WEEKDAY_NAMES[getWeekdayIndex(date)];
const getMonthName = date => MONTH_NAMES[Number(date.slice(5, 7)) - 1];
const getShortMonthName = date => getMonthName(date).slice(0, 3);
const getYear = date => date.slice(0, 4);

const PARTS_BY_STYLE = {
  full: [getWeekday, getDay, getShortMonthName, getYear],
  weekdayDayMonth: [getWeekday, getDay, getShortMonthName],
  weekdayDay: [getWeekday, getDay],
  dayMonthYear: [getDay, getShortMonthName, getYear],
  dayMonth: [getDay, getShortMonthName],
  day: [getDay],
  weekday: [getWeekday],
  shortMonth: [getShortMonthName],
  shortMonthYear: [getShortMonthName, getYear],
  month: [getMonthName],
  year: [getYear],
  monthYear: [getMonthName, getYear],
};

/**
 * @param {string} date `YYYY-MM-DD`, or `YYYY-MM` for the month styles.
 * @param {keyof PARTS_BY_STYLE} style
 */
export function formatDate(date, style) {
  return PARTS_BY_STYLE[style].map(getPart => getPart(date)).join(' ');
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

/** As `formatDate`, with no-break spaces, so that a line cannot wrap inside the date. */
export function formatUnbreakableDate(date, style) {
  return formatDate(date, style).replace(/ /g, '\u00a0');
}

/** `3 May`, `3–5 May` or `30 Apr – 2 May`. */
export function formatDateRange({ startDate, endDate }) {
  const endText = formatUnbreakableDate(endDate, 'dayMonth');
  if (startDate === endDate) {
    return endText;
  }
  return getMonth(startDate) === getMonth(endDate)
    ? `${formatDate(startDate, 'day')}–${endText}`
    : `${formatUnbreakableDate(startDate, 'dayMonth')} – ${endText}`;
}

/** `May`, or `May 2028` when `today` is in another year. */
export function formatMonthHeading(month, today) {
  return formatDate(month, month.slice(0, 4) === today.slice(0, 4) ? 'month' : 'monthYear');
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
