import { mergeDateRanges } from './busyDates.js';
import {
  addDays,
  compareByStartDate,
  countDays,
  getDaysBetween,
  getMonthRange,
  getOverlap,
  getWeekdayIndex,
  isDateInRange,
  listDates,
} from './calendarDate.js';
import { findConflicts, groupConflictsByEventId, isAttendedEvent } from './conflicts.js';
import { getLocalDate } from './time.js';

export const DAYS_PER_WEEK = 7;

/**
 * @typedef {object} Entry An event, block or travel leg on the calendar.
 * @property {'event' | 'block' | 'leg'} type Also the name of the property that holds the row.
 * @property {string} key
 * @property {string} startDate For a leg, the date on the clocks where it departs.
 * @property {string} endDate
 *
 * @typedef {object} Bar The part of an event or block that lies in one week.
 * @property {Entry} entry
 * @property {number} columnIndex 0 for Monday.
 * @property {number} columnCount
 * @property {number} laneIndex Bars in one lane share no day.
 * @property {boolean} isStart False when the entry began in an earlier week.
 * @property {boolean} isEnd
 *
 * @typedef {{ date: string, hasConflict: boolean, travelMode: string | undefined }} Day
 * @typedef {{ startDate: string, days: Day[], bars: Bar[], laneCount: number }} Week
 */

/** The whole weeks, Monday to Sunday, that contain `monthRange`. */
function getGridRange({ startDate, endDate }) {
  return {
    startDate: addDays(startDate, -getWeekdayIndex(startDate)),
    endDate: addDays(endDate, DAYS_PER_WEEK - 1 - getWeekdayIndex(endDate)),
  };
}

function createEntry(type, row, { startDate, endDate } = row) {
  return { type, key: row.id, startDate, endDate, [type]: row };
}

function listLegEntries(legs, range) {
  // A zone conversion is slow on a phone, and a local date is within a day of the UTC date.
  const utcRange = { startDate: addDays(range.startDate, -1), endDate: addDays(range.endDate, 1) };
  return legs
    .filter(leg => isDateInRange(leg.departAt.slice(0, 10), utcRange))
    .map(leg => {
      const date = getLocalDate(leg.departAt, leg.departTz);
      return createEntry('leg', leg, { startDate: date, endDate: date });
    });
}

/** Gives each of `entries`, in order, the first lane that is free on all of its days. */
function layOutBars(entries, weekRange) {
  const columnMasksByLane = [];
  return entries
    .filter(entry => getOverlap(entry, weekRange))
    .map(entry => {
      const overlap = getOverlap(entry, weekRange);
      const columnIndex = getDaysBetween(weekRange.startDate, overlap.startDate);
      const columnCount = countDays(overlap);
      const isFree = lane => !lane.slice(columnIndex, columnIndex + columnCount).includes(true);
      let laneIndex = columnMasksByLane.findIndex(isFree);
      if (laneIndex === -1) {
        laneIndex = columnMasksByLane.push(Array(DAYS_PER_WEEK).fill(false)) - 1;
      }
      columnMasksByLane[laneIndex].fill(true, columnIndex, columnIndex + columnCount);
      return {
        entry,
        columnIndex,
        columnCount,
        laneIndex,
        isStart: overlap.startDate === entry.startDate,
        isEnd: overlap.endDate === entry.endDate,
      };
    });
}

function buildWeeks(gridRange, { barEntries, legEntries, conflicts }) {
  const weekCount = countDays(gridRange) / DAYS_PER_WEEK;
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const startDate = addDays(gridRange.startDate, weekIndex * DAYS_PER_WEEK);
    const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
    const bars = layOutBars(barEntries, { startDate, endDate });
    const days = listDates(startDate, endDate).map(date => ({
      date,
      hasConflict: conflicts.some(conflict => isDateInRange(date, conflict)),
      travelMode: legEntries.find(entry => entry.startDate === date)?.leg.mode,
    }));
    const laneCount = bars.reduce((count, bar) => Math.max(count, bar.laneIndex + 1), 0);
    return { startDate, days, bars, laneCount };
  });
}

function countCoveredDays(rows, monthRange) {
  const overlaps = rows.map(row => getOverlap(row, monthRange)).filter(Boolean);
  return mergeDateRanges(overlaps).reduce((dayCount, range) => dayCount + countDays(range), 0);
}

function getTotals(monthRange, { attendedEvents, blocks }) {
  const workshopBlocks = blocks.filter(block => block.type === 'workshop');
  const occupiedDayCount = countCoveredDays([...attendedEvents, ...blocks], monthRange);
  return {
    trackDayCount: countCoveredDays(attendedEvents, monthRange),
    workshopDayCount: countCoveredDays(workshopBlocks, monthRange),
    freeDayCount: countDays(monthRange) - occupiedDayCount,
  };
}

/**
 * Everything that the Planner shows for `month` (`YYYY-MM`). `weeks` include the neighbouring
 * months' days; `entries`, `conflicts` and `totals` cover the month alone.
 *
 * @returns {{ weeks: Week[], entries: Entry[], conflicts: import('./conflicts.js').Conflict[],
 *   totals: { trackDayCount: number, workshopDayCount: number, freeDayCount: number } }}
 */
export function buildPlannerMonth(month, rows) {
  const monthRange = getMonthRange(month);
  const gridRange = getGridRange(monthRange);
  const isInMonth = range => getOverlap(range, monthRange);
  const events = rows.events.filter(event => getOverlap(event, gridRange));
  const blocks = rows.blocks.filter(block => getOverlap(block, gridRange));
  const attendedEvents = events.filter(isAttendedEvent);
  const conflicts = findConflicts({ events, blocks });
  const conflictsByEventId = groupConflictsByEventId(conflicts);
  const createEventEntry = event => ({
    ...createEntry('event', event),
    conflicts: conflictsByEventId[event.id] ?? [],
  });

  // The order decides the lanes, and a crowded week hides its last ones.
  const barEntries = [
    ...attendedEvents.map(createEventEntry),
    ...blocks.map(block => createEntry('block', block)),
    ...events.filter(event => !isAttendedEvent(event)).map(createEventEntry),
  ];
  const legEntries = listLegEntries(rows.legs, gridRange);

  return {
    weeks: buildWeeks(gridRange, { barEntries, legEntries, conflicts }),
    entries: [...barEntries, ...legEntries].filter(isInMonth).sort(compareByStartDate),
    conflicts: conflicts.filter(isInMonth),
    totals: getTotals(monthRange, { attendedEvents, blocks }),
  };
}

/** For each day of `week`, the number of bars that do not fit in the first `laneCount` lanes. */
export function countHiddenBars(week, laneCount) {
  const hiddenBars = week.bars.filter(bar => bar.laneIndex >= laneCount);
  return week.days.map(
    ({ date }) => hiddenBars.filter(bar => isDateInRange(date, bar.entry)).length,
  );
}
