import { compareByStartDate, getOverlap } from './calendarDate.js';

/**
 * @typedef {object} Conflict An event of the user's that shares dates with a block or another event.
 * @property {string} id
 * @property {string} startDate First shared date.
 * @property {string} endDate Last shared date.
 * @property {object} event
 * @property {object} [block]
 * @property {object} [otherEvent] Present when `block` is not.
 */

/** Whether the user is expected at `event`. A manager also sees events that they do not attend. */
export function isAttendedEvent(event) {
  return event.isAssigned && event.status !== 'cancelled';
}

function createConflict(first, second) {
  const event = first.event ?? second.event;
  const block = first.block ?? second.block;
  const { startDate, endDate } = getOverlap(first, second);
  const id = `${event.id}:${(block ?? second.event).id}`;
  return block
    ? { id, startDate, endDate, event, block }
    : { id, startDate, endDate, event, otherEvent: second.event };
}

/** @returns {Conflict[]} In order of their first date. */
export function findConflicts({ events, blocks }) {
  const entries = [
    ...events
      .filter(isAttendedEvent)
      .map(event => ({ startDate: event.startDate, endDate: event.endDate, event })),
    ...blocks.map(block => ({ startDate: block.startDate, endDate: block.endDate, block })),
  ].sort(compareByStartDate);

  const conflicts = [];
  let openEntries = [];
  for (const entry of entries) {
    openEntries = openEntries.filter(openEntry => openEntry.endDate >= entry.startDate);
    for (const openEntry of openEntries) {
      if (openEntry.event || entry.event) {
        conflicts.push(createConflict(openEntry, entry));
      }
    }
    openEntries.push(entry);
  }
  return conflicts;
}

export function groupConflictsByEventId(conflicts) {
  const conflictsByEventId = {};
  for (const conflict of conflicts) {
    for (const event of [conflict.event, conflict.otherEvent].filter(Boolean)) {
      (conflictsByEventId[event.id] ??= []).push(conflict);
    }
  }
  return conflictsByEventId;
}
