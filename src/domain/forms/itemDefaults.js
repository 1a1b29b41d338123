// The values that the item editor proposes, so that a day's rows can be entered one after another.
import { addDays } from '../calendarDate.js';
import { addMinutes, getLocalDate, getMinutesBetween, getWallTimeInstants } from '../time.js';
import { getWallTimeValues, resolveWallTime } from './wallTime.js';

export const DEFAULT_TIME_BY_MEAL_KIND = { breakfast: '07:00', lunch: '12:30', dinner: '19:30' };

const MEAL_KINDS = Object.keys(DEFAULT_TIME_BY_MEAL_KIND);
const FIRST_START_TIME = '09:00';
const DEFAULT_DURATION_MINUTES = 60;
const OPEN_ENDED_DURATION_MINUTES = 30;
const MAX_COPIED_DURATION_MINUTES = 4 * 60;
const MAX_OVERNIGHT_DURATION_MINUTES = 12 * 60;

const EMPTY_ITEM = {
  title: '',
  location: '',
  note: '',
  isTimeConfirmed: true,
  assigneeIds: [],
  needsAssignee: false,
};

function createMeal(kind, { date, timeZone, location = '' }) {
  const [startsAt] = getWallTimeInstants(date, DEFAULT_TIME_BY_MEAL_KIND[kind], timeZone);
  return { ...EMPTY_ITEM, kind, startsAt, location };
}

function createTimedItem(entity, startsAt, previous) {
  const previousMinutes = previous?.endsAt && getMinutesBetween(previous.startsAt, previous.endsAt);
  const copiedMinutes = previousMinutes <= MAX_COPIED_DURATION_MINUTES && previousMinutes;
  const minuteCount = copiedMinutes || (entity === 'session' && DEFAULT_DURATION_MINUTES);
  const endsAt = minuteCount ? addMinutes(startsAt, minuteCount) : null;
  return { ...EMPTY_ITEM, kind: 'practice', startsAt, endsAt };
}

/** The item that follows `previous`: it starts at its end and is as long, or is the next meal. */
export function createFollowingItem(entity, previous, timeZone) {
  if (entity === 'meal') {
    const nextKind = MEAL_KINDS[MEAL_KINDS.indexOf(previous.kind) + 1];
    const date = addDays(getLocalDate(previous.startsAt, timeZone), nextKind ? 0 : 1);
    return createMeal(nextKind ?? MEAL_KINDS[0], { date, timeZone, location: previous.location });
  }
  const startsAt = previous.endsAt ?? addMinutes(previous.startsAt, OPEN_ENDED_DURATION_MINUTES);
  return createTimedItem(entity, startsAt, previous);
}

/** A new item that starts on `date`, after the last of `rows` on that day. `rows` are in order. */
export function createItemOnDate(entity, rows, { date, timeZone }) {
  const isOnDate = row => getLocalDate(row.startsAt, timeZone) === date;
  const dayRows = rows.filter(isOnDate);
  if (entity === 'meal') {
    const kind = MEAL_KINDS.find(name => !dayRows.some(row => row.kind === name)) ?? 'dinner';
    return createMeal(kind, { date, timeZone, location: (dayRows.at(-1) ?? rows[0])?.location });
  }
  const previous = dayRows.at(-1);
  if (!previous) {
    return createTimedItem(entity, getWallTimeInstants(date, FIRST_START_TIME, timeZone)[0]);
  }
  const item = createFollowingItem(entity, previous, timeZone);
  return isOnDate(item) ? item : createTimedItem(entity, previous.startsAt);
}

/** Negative when the end is before the start; null while either has no instant. */
export function getDurationMinutes(values, timeZone) {
  const startsAt = resolveWallTime(values, 'start', timeZone);
  const endsAt = resolveWallTime(values, 'end', timeZone);
  return startsAt && endsAt ? getMinutesBetween(startsAt, endsAt) : null;
}

/** The end values `minuteCount` after the start; none while the start has no instant. */
export function getEndValues(values, minuteCount, timeZone) {
  const startsAt = resolveWallTime(values, 'start', timeZone);
  return startsAt ? getWallTimeValues('end', addMinutes(startsAt, minuteCount), timeZone) : {};
}

/**
 * The end date after the user picks the end time: the next day when that makes a short item run
 * past midnight. A later date stays, and so does a date that leaves the end before the start.
 */
export function getEndDateForTime(values, previousEndTime, timeZone) {
  const isShort = endValues => {
    const minuteCount = getDurationMinutes({ ...values, ...endValues }, timeZone);
    return minuteCount > 0 && minuteCount <= MAX_OVERNIGHT_DURATION_MINUTES;
  };
  if (values.endDate !== values.startDate && !isShort({ endTime: previousEndTime })) {
    return values.endDate;
  }
  const nextDate = addDays(values.startDate, 1);
  return isShort({ endDate: nextDate }) ? nextDate : values.startDate;
}
