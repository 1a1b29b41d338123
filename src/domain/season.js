import { addDays, compareByStartDate, getMonth } from './calendarDate.js';
import { findConflicts, groupConflictsByEventId, isAttendedEvent } from './conflicts.js';
import { getCountdown } from './countdown.js';
import { hasDateEnded } from './time.js';

export const ALL_TEAMS_FILTER = 'all';
export const PERSONAL_FILTER = 'personal';

/**
 * @typedef {{ type: 'month', key: string, month: string, trackDayCount: number }
 *   | { type: 'event', key: string, event: object, conflicts: object[] }
 *   | { type: 'block', key: string, block: object }} SeasonRow
 */

function matchesFilter(teamId, filter) {
  return filter === ALL_TEAMS_FILTER || filter === (teamId ?? PERSONAL_FILTER);
}

function countTrackDaysByMonth(events) {
  const countByMonth = {};
  let lastDate = '';
  for (const { startDate, endDate } of events.filter(isAttendedEvent)) {
    // `events` are in date order, so a date up to `lastDate` is counted already.
    while (lastDate < endDate) {
      lastDate = lastDate < startDate ? startDate : addDays(lastDate, 1);
      const month = getMonth(lastDate);
      countByMonth[month] = (countByMonth[month] ?? 0) + 1;
    }
  }
  return countByMonth;
}

function insertMonthRows(rows, trackDayCountByMonth) {
  return rows.flatMap((row, rowIndex) => {
    const month = getMonth(row.startDate);
    if (rowIndex > 0 && getMonth(rows[rowIndex - 1].startDate) === month) {
      return [row];
    }
    const trackDayCount = trackDayCountByMonth[month] ?? 0;
    return [{ type: 'month', key: month, month, trackDayCount }, row];
  });
}

/** Leaves out the rows that end before the first of `unfinishedEvents`, which cannot overlap any. */
function findUnfinishedConflicts(unfinishedEvents, { events, blocks }) {
  const canOverlap = row => row.endDate >= unfinishedEvents[0]?.startDate;
  return findConflicts({ events: events.filter(canOverlap), blocks: blocks.filter(canOverlap) });
}

/** The first published event; among several that are live, one that the user attends. */
function findNextEvent(unfinishedEvents, clock) {
  const candidates = unfinishedEvents.filter(event => event.status === 'published');
  const firstAttended = candidates.find(event => event.isAssigned);
  const isAttendedLive = firstAttended && getCountdown(firstAttended, clock).state === 'live';
  return (isAttendedLive ? firstAttended : candidates[0]) ?? null;
}

/**
 * The Season list and its hero. `events` are in date order; `filter` is a team id,
 * `PERSONAL_FILTER` or `ALL_TEAMS_FILTER`. Conflicts are found across all teams, whatever the filter.
 *
 * @returns {{ rows: SeasonRow[], nextEvent: object | null, hasEventRows: boolean }}
 */
export function buildSeason({ events, blocks, filter, isPastShown, clock }) {
  const isUnfinished = event => !hasDateEnded(event.endDate, clock.now, event.venueTz);
  const filteredEvents = events.filter(event => matchesFilter(event.teamId, filter));
  const unfinishedEvents = filteredEvents.filter(isUnfinished);
  const conflictsByEventId = groupConflictsByEventId(
    findUnfinishedConflicts(unfinishedEvents, { events, blocks }),
  );
  const listedEvents = isPastShown ? filteredEvents : unfinishedEvents;

  const eventRows = listedEvents.map(event => ({
    type: 'event',
    key: event.id,
    startDate: event.startDate,
    event,
    conflicts: (isUnfinished(event) && conflictsByEventId[event.id]) || [],
  }));
  const blockRows = (matchesFilter(null, filter) ? blocks : [])
    .filter(block => isPastShown || !hasDateEnded(block.endDate, clock.now, clock.deviceTimeZone))
    .map(block => ({ type: 'block', key: block.id, startDate: block.startDate, block }));
  const datedRows = [...eventRows, ...blockRows].sort(compareByStartDate);

  return {
    rows: insertMonthRows(datedRows, countTrackDaysByMonth(listedEvents)),
    nextEvent: findNextEvent(unfinishedEvents, clock),
    hasEventRows: eventRows.length > 0,
  };
}
