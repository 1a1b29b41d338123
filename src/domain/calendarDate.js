// Arithmetic on calendar dates (`YYYY-MM-DD`) and months (`YYYY-MM`). It runs in UTC, where every
// day has 24 hours, so the device's zone has no effect. Both kinds of string sort by `<`.
import { compareText } from './text.js';

/** @typedef {{ startDate: string, endDate: string }} DateRange Both ends are inclusive. */

const MS_PER_DAY = 24 * 60 * 60 * 1000;

function formatUtcDate(epochMs) {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);
}

/** Negative when `toDate` is before `fromDate`. */
export function getDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;
}

/** @param {DateRange} range */
export function countDays({ startDate, endDate }) {
  return getDaysBetween(startDate, endDate) + 1;
}

export function listDates(startDate, endDate) {
  const length = countDays({ startDate, endDate });
  return Array.from({ length }, (_, dayIndex) => addDays(startDate, dayIndex));
}

/** @param {DateRange} range */
export function isDateInRange(date, range) {
  return range.startDate <= date && date <= range.endDate;
}

/** @returns {DateRange | null} The dates that both ranges contain. */
export function getOverlap(first, second) {
  const startDate = first.startDate > second.startDate ? first.startDate : second.startDate;
  const endDate = first.endDate < second.endDate ? first.endDate : second.endDate;
  return startDate <= endDate ? { startDate, endDate } : null;
}

export function compareByStartDate(first, second) {
  return compareText(first.startDate, second.startDate);
}

/** An instant at which to read a zone's offset for the whole of `date`. */
export function getUtcNoon(date) {
  return `${date}T12:00:00.000Z`;
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date) {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function addMonths(month, monthCount) {
  const [year, monthNumber] = month.split('-').map(Number);
  return getMonth(formatUtcDate(Date.UTC(year, monthNumber - 1 + monthCount)));
}

/** @returns {DateRange} */
export function getMonthRange(month) {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}
