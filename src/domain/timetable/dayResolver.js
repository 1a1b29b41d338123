import { addDays, getWeekdayIndex } from '../calendarDate.js';

/** @typedef {{ date?: string, reason?: string, assumption?: string }} Day A date or a reason. */

function matchesDate({ year, months, day, numberPair }, date, isDayFirst) {
  const [dateYear, dateMonth, dateDay] = date.split('-').map(Number);
  const datePair = isDayFirst ? [dateDay, dateMonth] : [dateMonth, dateDay];
  return (
    (!year || year === dateYear) &&
    (!months || months.includes(dateMonth)) &&
    (day === undefined || day === dateDay) &&
    (!numberPair || (numberPair[0] === datePair[0] && numberPair[1] === datePair[1]))
  );
}

function matchesWeekday({ weekdays }, date) {
  return !weekdays || weekdays.includes(getWeekdayIndex(date));
}

/** Whether 07/05 is 7 May: the order that puts more of the text's dates inside the event. */
export function detectIsDayFirst(dateTokens, eventDates) {
  const countMatches = isDayFirst =>
    dateTokens.filter(
      token => token.numberPair && eventDates.some(date => matchesDate(token, date, isDayFirst)),
    ).length;
  return countMatches(true) >= countMatches(false);
}

/**
 * @param {import('./dateTokens.js').DateToken} token
 * @param {string} [previousDate] Decides between the two Fridays of a long event.
 * @returns {Day}
 */
export function resolveDay(token, { eventDates, isDayFirst }, previousDate) {
  if (token.eventDayNumber !== undefined) {
    const date = eventDates[token.eventDayNumber - 1];
    return date ? { date, assumption: 'dayNumber' } : { reason: 'outsideEvent' };
  }
  const numberMatches = eventDates.filter(date => matchesDate(token, date, isDayFirst));
  const matches = numberMatches.filter(date => matchesWeekday(token, date));
  if (matches.length === 0) {
    const hasDayNumber = token.day !== undefined || Boolean(token.numberPair);
    return {
      reason: hasDayNumber && numberMatches.length > 0 ? 'weekdayMismatch' : 'outsideEvent',
    };
  }
  if (matches.length === 1) {
    return { date: matches[0] };
  }
  const date = previousDate && matches.find(match => match >= previousDate);
  return date ? { date, assumption: 'weekday' } : { reason: 'noDay' };
}

/** Days from `startDate` to a session's end date, which may be after the event; null for none. */
export function countDaysUntil(token, startDate, { isDayFirst }) {
  const dayCount = [0, 1, 2]
    .map(count => addDays(startDate, count))
    .findIndex(date => matchesDate(token, date, isDayFirst) && matchesWeekday(token, date));
  return dayCount >= 0 ? dayCount : null;
}
