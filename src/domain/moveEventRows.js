import { addDays } from './calendarDate.js';
import { addMinutes, getMinutesBetween, getWallTime, getWallTimeInstants } from './time.js';

/**
 * @typedef {object} Move
 * @property {number} dayCount Days to add; negative moves earlier.
 * @property {string} fromTimeZone The zone in which the wall times are read.
 * @property {string} toTimeZone The zone in which the same wall times apply afterwards.
 */

const MINUTES_PER_DAY = 24 * 60;

function moveInstant(instant, { dayCount, fromTimeZone, toTimeZone }) {
  const { date, time } = getWallTime(instant, fromTimeZone);
  const movedDate = addDays(date, dayCount);
  const candidates = getWallTimeInstants(movedDate, time, toTimeZone);
  if (candidates.length === 0) {
    // The clocks skip this time. The offset of the day before puts it just after the gap.
    const [previousDayInstant] = getWallTimeInstants(addDays(movedDate, -1), time, toTimeZone);
    return { instant: addMinutes(previousDayInstant, MINUTES_PER_DAY), isAdjusted: true };
  }
  const isSecondOccurrence =
    candidates.length === 2 && getWallTimeInstants(date, time, fromTimeZone)[1] === instant;
  return { instant: candidates[isSecondOccurrence ? 1 : 0], isAdjusted: false };
}

/**
 * The time fields of a session, schedule item or meal after `move`, with the same wall times.
 * `isAdjusted` is true when a clock change made that impossible.
 *
 * @param {Move} move
 * @returns {{ fields: { startsAt: string, endsAt?: string }, isAdjusted: boolean }}
 */
export function moveRowTimes(row, move) {
  const start = moveInstant(row.startsAt, move);
  if (!row.endsAt) {
    return { fields: { startsAt: start.instant }, isAdjusted: start.isAdjusted };
  }
  const end = moveInstant(row.endsAt, move);
  const isOrdered = end.instant > start.instant;
  const endsAt = isOrdered
    ? end.instant
    : addMinutes(start.instant, getMinutesBetween(row.startsAt, row.endsAt));
  return {
    fields: { startsAt: start.instant, endsAt },
    isAdjusted: start.isAdjusted || end.isAdjusted || !isOrdered,
  };
}

/**
 * The updates that move an event's timeline rows and hotel stays. Travel legs are tickets, so
 * they never move.
 *
 * @param {Move} move
 * @returns {{ changes: object[], adjustedCount: number }} `changes` is input for `saveChanges`;
 *   `adjustedCount` counts the rows whose wall time a clock change skips.
 */
export function moveEventRows({ sessions, scheduleItems, meals, hotels }, move) {
  const movedRows = [
    ...sessions.map(row => ({ entity: 'session', row })),
    ...scheduleItems.map(row => ({ entity: 'scheduleItem', row })),
    ...meals.map(row => ({ entity: 'meal', row })),
  ].map(({ entity, row }) => ({ entity, entityId: row.id, ...moveRowTimes(row, move) }));
  const movedHotels = (move.dayCount === 0 ? [] : hotels).map(hotel => ({
    entity: 'hotel',
    entityId: hotel.id,
    fields: {
      checkIn: addDays(hotel.checkIn, move.dayCount),
      checkOut: addDays(hotel.checkOut, move.dayCount),
    },
  }));
  return {
    changes: [...movedRows, ...movedHotels].map(({ entity, entityId, fields }) => ({
      entity,
      operation: 'update',
      entityId,
      fields,
    })),
    adjustedCount: movedRows.filter(row => row.isAdjusted).length,
  };
}
