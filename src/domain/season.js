import { compareByStartDate, getMonth, listDates } from './calendarDate.js';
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
  const trackDates = new Set(
    events.filter(isAttendedEvent).flatMap(event => listDates(event.startDate, event.endDate)),
  );
  const countByMonth = {};
  for (const date of trackDates) {
    countByMonth[getMonth(date)] = (countByMonth[getMonth(date)] ?? 0) + 1;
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
  const conflictsByEventId = groupConflictsByEventId(findConflicts({ events, blocks }));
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
