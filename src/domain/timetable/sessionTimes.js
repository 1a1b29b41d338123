import { isDateInRange } from '../calendarDate.js';
import { addMinutes, getLocalDate, getWallTimeInstants } from '../time.js';
import { getFaceMinutes } from './clockTokens.js';
import { countDaysUntil } from './dayResolver.js';
import { guessSessionKind } from './sessionKind.js';
import { isVenueZone } from './timeZoneLabels.js';

const HOUR = 60;
const HALF_DAY = 12 * HOUR;
const DAY = 24 * HOUR;
const MAX_OVERNIGHT_MINUTES = 14 * HOUR;
const MAX_DURATION_COLUMN_MINUTES = 6 * HOUR;
const MAX_BACKWARD_STEP_MINUTES = 10 * HOUR;
const EVENING_START_MINUTES = 18 * HOUR;
const NIGHT_END_MINUTES = 6 * HOUR;

function listClocks({ start, end }) {
  return end ? [start, end] : [start];
}

/** Whether the text uses the 12-hour clock, so that "1:30" without p.m. is not at night. */
export function detectIsTwelveHour(ranges) {
  return ranges
    .flatMap(listClocks)
    .every(clock => clock.meridiem || (!clock.isPadded && clock.hour <= 12));
}

/** Whether "09:00 00:45" is a start and a duration, judged by all such pairs in the text. */
export function detectHasDurationColumn(ranges) {
  const pairs = ranges.filter(range => range.isColumnPair && !range.end.meridiem);
  return (
    pairs.every(({ end }) => getFaceMinutes(end) <= MAX_DURATION_COLUMN_MINUTES) &&
    pairs.some(
      ({ start, end }) =>
        start.meridiem || (end.hour < start.hour && end.hour + 24 - start.hour > 8),
    )
  );
}

function isValidClock({ hour, minute, meridiem }) {
  return (
    minute < 60 && getFaceMinutes({ hour, minute }) <= DAY && !(meridiem === 'p' && hour === 0)
  );
}

function getDayMinutes(clock, meridiem = clock.meridiem) {
  return meridiem && clock.hour <= 12
    ? (getFaceMinutes(clock) % HALF_DAY) + (meridiem === 'p' ? HALF_DAY : 0)
    : getFaceMinutes(clock);
}

/** Minutes from `from` to the next time that a 12-hour clock shows `to`. */
function getTwelveHourGap(from, to) {
  return (getFaceMinutes(to) - getFaceMinutes(from) + DAY) % HALF_DAY;
}

function getStartMinutes({ start, end }, isTwelveHour, previousMinutes) {
  if (start.meridiem || start.hour > 12) {
    return { minutes: getDayMinutes(start) };
  }
  if (end?.meridiem) {
    return { minutes: (getDayMinutes(end) - getTwelveHourGap(start, end) + DAY) % DAY };
  }
  const minutes = getFaceMinutes(start);
  const isAfternoon =
    isTwelveHour &&
    start.hour < 12 &&
    (start.hour < 6 || (previousMinutes >= HALF_DAY && minutes + HALF_DAY >= previousMinutes));
  return isAfternoon ? { minutes: minutes + HALF_DAY, assumption: 'afternoon' } : { minutes };
}

function getEndMinutes({ start, end }, startMinutes, isTwelveHour) {
  const isOpenEnded = !end.meridiem && end.hour <= 12 && (start.meridiem || isTwelveHour);
  return isOpenEnded ? (startMinutes + getTwelveHourGap(start, end)) % DAY : getDayMinutes(end);
}

/** Organisers list the small hours, and the rest of a race that runs on, under the day before. */
function isNextDay(minutes, previousMinutes) {
  return minutes < NIGHT_END_MINUTES
    ? previousMinutes >= EVENING_START_MINUTES
    : previousMinutes >= DAY && minutes + DAY >= previousMinutes;
}

/**
 * Times that start over suggest a missing p.m., or a day heading that was not recognised.
 *
 * @param {boolean} isAfterPossibleHeading The line above is no session, and a later day exists.
 */
export function isOutOfSequence(minutes, previousMinutes, isAfterPossibleHeading) {
  return (
    minutes < previousMinutes &&
    (isAfterPossibleHeading ||
      minutes < NIGHT_END_MINUTES ||
      previousMinutes - minutes > MAX_BACKWARD_STEP_MINUTES)
  );
}

/** `minutes` counts from the midnight that starts `date`. Undefined when the clocks skip it. */
function getInstant(date, minutes, zone, { venueTz, fixedOffset }) {
  const offset = zone?.isExact ? zone.offsets[0] : fixedOffset;
  if (offset !== undefined) {
    return addMinutes(`${date}T00:00:00Z`, minutes - offset);
  }
  const wallTime = addMinutes(`${date}T00:00:00Z`, minutes);
  return getWallTimeInstants(wallTime.slice(0, 10), wallTime.slice(11, 16), venueTz)[0];
}

/** @returns {number | null} Days from the start to the end; null when the end is implausible. */
function countEndDays(entry, date, startMinutes, endMinutes, context) {
  if (entry.endDate) {
    return countDaysUntil(entry.endDate, date, context);
  }
  if (endMinutes > startMinutes && !entry.isNextDayEnd) {
    return 0;
  }
  const isEndurance =
    /\b2[45] ?-?(?:h|ore|stunden|\b)/i.test(entry.title) ||
    (endMinutes === startMinutes && guessSessionKind(entry.title) === 'race');
  const isOvernight = endMinutes + DAY - startMinutes <= MAX_OVERNIGHT_MINUTES;
  return entry.isNextDayEnd || isOvernight || isEndurance ? 1 : null;
}

/**
 * @param {import('./entries.js').Entry} entry A timed entry.
 * @param {string} date
 * @param {number} [previousMinutes] The `startMinutes` of the row above, on the same day.
 * @returns {{ reason: string } |
 *   { startsAt: string, endsAt: string | null, startMinutes: number, assumption?: string }}
 */
export function resolveSessionTimes(entry, date, previousMinutes, context) {
  const hasDurationColumn = context.hasDurationColumn && entry.range.isColumnPair;
  const range = hasDurationColumn ? { ...entry.range, end: undefined } : entry.range;
  const duration = hasDurationColumn ? getFaceMinutes(entry.range.end) : entry.durationMinutes;
  const zone = range.zone ?? context.defaultZone;
  if (!listClocks(range).every(isValidClock)) {
    return { reason: 'invalidTime' };
  }
  if (!zone?.isExact && !isVenueZone(zone, context.venueOffsets)) {
    return { reason: 'otherTimeZone' };
  }

  const start = getStartMinutes(range, context.isTwelveHour, previousMinutes);
  const isAfterMidnight = entry.dates.length === 0 && isNextDay(start.minutes, previousMinutes);
  const dayOffsetMinutes = isAfterMidnight ? DAY : 0;
  const startMinutes = start.minutes + dayOffsetMinutes;
  const startsAt = getInstant(date, startMinutes, zone, context);
  if (!startsAt) {
    return { reason: 'nonexistentTime' };
  }
  if (zone?.isExact && !isDateInRange(getLocalDate(startsAt, context.venueTz), context)) {
    return { reason: 'outsideEvent' };
  }
  const result = {
    startsAt,
    startMinutes,
    assumption: isAfterMidnight ? 'nextDay' : start.assumption,
  };
  if (!range.end) {
    return { ...result, endsAt: duration ? addMinutes(startsAt, duration) : null };
  }

  const endMinutes = getEndMinutes(range, start.minutes, context.isTwelveHour);
  const dayCount = countEndDays(entry, date, start.minutes, endMinutes, context);
  if (dayCount === null) {
    // "12:00 12:00 Pit lane closes" is a moment, not a range.
    return endMinutes === start.minutes
      ? { ...result, endsAt: null }
      : { reason: 'endBeforeStart' };
  }
  const endsAt = getInstant(date, dayOffsetMinutes + dayCount * DAY + endMinutes, zone, context);
  if (!endsAt) {
    return { reason: 'nonexistentTime' };
  }
  return endsAt > startsAt ? { ...result, endsAt } : { reason: 'endBeforeStart' };
}
