import { getDaysBetween } from './calendarDate.js';
import { createId } from './createId.js';
import { createAssignmentChanges } from './crewAssignments.js';
import { listEventCrewIds } from './eventCrew.js';
import { moveRowTimes } from './moveEventRows.js';

/** An item whose assignees are not copied needs new ones; it must not become the whole crew's. */
function getAssignment({ assigneeIds, needsAssignee = false }, crewIds) {
  const copiedIds = assigneeIds.filter(membershipId => crewIds.includes(membershipId));
  return {
    assigneeIds: copiedIds,
    needsAssignee: copiedIds.length === 0 && (needsAssignee || assigneeIds.length > 0),
  };
}

function getDetails(entity, row, crewIds) {
  const { title, kind, location, note, isTimeConfirmed } = row;
  if (entity === 'meal') {
    return { kind, location, note };
  }
  const ownFields = entity === 'session' ? { kind } : getAssignment(row, crewIds);
  return { title, location, note, isTimeConfirmed, ...ownFields };
}

/**
 * The creates that copy the chosen parts of an event into a new one, with the same wall times.
 * Hotels, travel and vehicles are bookings for one place and date, so they are never copied.
 *
 * @param {{ id: string, startDate: string, venueTz: string }} newEvent
 * @param {{ hasSessions: boolean, hasScheduleItems: boolean, hasMeals: boolean,
 *   hasCrew: boolean }} parts
 * @returns {{ changes: object[], adjustedCount: number }} As `moveEventRows`.
 */
export function duplicateEventRows(eventDetail, newEvent, parts) {
  const { event, sessions, scheduleItems, meals } = eventDetail;
  const move = {
    dayCount: getDaysBetween(event.startDate, newEvent.startDate),
    fromTimeZone: event.venueTz,
    toTimeZone: newEvent.venueTz,
  };
  const crewIds = parts.hasCrew ? listEventCrewIds(eventDetail) : [];
  const copies = [
    ['session', parts.hasSessions ? sessions : []],
    ['scheduleItem', parts.hasScheduleItems ? scheduleItems : []],
    ['meal', parts.hasMeals ? meals : []],
  ].flatMap(([entity, rows]) => rows.map(row => ({ entity, row, ...moveRowTimes(row, move) })));
  return {
    changes: [
      ...createAssignmentChanges({ event: newEvent, assignments: [] }, crewIds),
      ...copies.map(({ entity, row, fields }) => ({
        entity,
        operation: 'create',
        entityId: createId(),
        fields: { ...getDetails(entity, row, crewIds), ...fields, eventId: newEvent.id },
      })),
    ],
    adjustedCount: copies.filter(copy => copy.isAdjusted).length,
  };
}
