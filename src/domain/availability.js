import { addDays, compareByStartDate, getOverlap, isDateInRange } from './calendarDate.js';
import { formatDate } from './dateFormat.js';

const NO_ITEMS = [];

function groupRows(rows, fieldName) {
  const rowsByValue = new Map();
  for (const row of rows) {
    const group = rowsByValue.get(row[fieldName]) ?? [];
    group.push(row);
    rowsByValue.set(row[fieldName], group);
  }
  return rowsByValue;
}

/** The dates that the grid covers: this calendar year and the next. */
export function getGridRange(today) {
  const year = Number(today.slice(0, 4));
  return { startDate: `${year}-01-01`, endDate: `${year + 1}-12-31` };
}

/**
 * @typedef {{ member: object, busyRanges: object[], assignments: object[] }} CrewRow
 * @returns {CrewRow[]} One row for each of `members`, in their order.
 */
export function buildCrewRows({ members, busyRanges, assignments }) {
  const busyRangesByUserId = groupRows(busyRanges, 'userId');
  const assignmentsByMemberId = groupRows(assignments, 'membershipId');
  return members.map(member => ({
    member,
    busyRanges: busyRangesByUserId.get(member.userId) ?? NO_ITEMS,
    assignments: assignmentsByMemberId.get(member.id) ?? NO_ITEMS,
  }));
}

/** @param {CrewRow} row */
export function findAssignment(row, eventId) {
  return row.assignments.find(assignment => assignment.eventId === eventId);
}

/** @returns {object | undefined} The first dates of `range` on which the row's member is busy. */
export function findBusyOverlap(row, range) {
  const busyRange = row.busyRanges.find(candidate => getOverlap(candidate, range));
  return busyRange && getOverlap(busyRange, range);
}

/**
 * @param {CrewRow} row
 * @param {{ date: string, events: object[] }} column
 * @returns {'free' | 'unknown' | 'assigned' | 'busy' | 'conflict'} An invitee shares no dates, so
 *   theirs are `unknown` and never `free`.
 */
export function getCellState(row, { date, events }) {
  const isAssigned = events.some(event => findAssignment(row, event.id));
  if (row.busyRanges.some(range => isDateInRange(date, range))) {
    return isAssigned ? 'conflict' : 'busy';
  }
  if (isAssigned) {
    return 'assigned';
  }
  return row.member.status === 'active' ? 'free' : 'unknown';
}

/**
 * Returns `getColumn(index)`, which builds the column of a date of `range` on first use and returns
 * the same object from then on: `{ index, date, label, events }`, with the events on that date.
 */
export function createColumnReader(range, events) {
  const columns = [];
  return function getColumn(index) {
    if (!columns[index]) {
      const date = addDays(range.startDate, index);
      const label = formatDate(date, 'weekdayDayMonth');
      const dateEvents = events.filter(event => isDateInRange(date, event));
      columns[index] = { index, date, label, events: dateEvents };
    }
    return columns[index];
  };
}

/**
 * One conflict for each member and event where the member is assigned and busy on `fromDate` or
 * later. Cancelled events cause none.
 *
 * @returns {{ member: object, rowIndex: number, event: object, startDate: string,
 *   endDate: string }[]} In date order; the dates are those of the first overlap.
 */
export function listCrewConflicts(rows, events, fromDate) {
  const eventsById = new Map(
    events.filter(event => event.status !== 'cancelled').map(event => [event.id, event]),
  );
  const conflicts = [];
  rows.forEach((row, rowIndex) => {
    for (const { eventId } of row.assignments) {
      const event = eventsById.get(eventId);
      const remainingDates =
        event && getOverlap(event, { startDate: fromDate, endDate: event.endDate });
      const overlap = remainingDates && findBusyOverlap(row, remainingDates);
      if (overlap) {
        conflicts.push({ member: row.member, rowIndex, event, ...overlap });
      }
    }
  });
  return conflicts.sort(compareByStartDate);
}

/**
 * Gives each event the first lane in which it overlaps no other.
 *
 * @param {object[]} events Ordered by start date.
 * @returns {{ event: object, laneIndex: number }[]}
 */
export function assignEventLanes(events) {
  const laneEndDates = [];
  return events.map(event => {
    const freeLaneIndex = laneEndDates.findIndex(endDate => endDate < event.startDate);
    const laneIndex = freeLaneIndex === -1 ? laneEndDates.length : freeLaneIndex;
    laneEndDates[laneIndex] = event.endDate;
    return { event, laneIndex };
  });
}
