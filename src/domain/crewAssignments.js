import { createId } from './createId.js';

/** The changes that assign each of `membershipIds` who is not on `event` yet. */
export function createAssignmentChanges({ event, assignments }, membershipIds) {
  const assignedIds = new Set(
    assignments.filter(row => row.eventId === event.id).map(row => row.membershipId),
  );
  return membershipIds
    .filter(membershipId => !assignedIds.has(membershipId))
    .map(membershipId => ({
      entity: 'eventAssignment',
      operation: 'create',
      entityId: createId(),
      fields: { eventId: event.id, membershipId },
    }));
}

/**
 * The changes that take `membershipIds` off `event`. Their rooms and schedule items stay, hidden
 * from them: assigning them again restores both, and no item turns into the whole crew's.
 */
export function createUnassignmentChanges({ event, assignments }, membershipIds) {
  const removedIds = new Set(membershipIds);
  return assignments
    .filter(row => row.eventId === event.id && removedIds.has(row.membershipId))
    .map(row => ({ entity: 'eventAssignment', operation: 'delete', entityId: row.id }));
}

/**
 * The assignments for members whom an edit adds to a room or an item. Those in `previousIds` stay
 * off the event if a manager took them off it.
 */
export function createNewcomerAssignments(eventDetail, membershipIds = [], previousIds = []) {
  const newcomerIds = membershipIds.filter(id => !previousIds.includes(id));
  return createAssignmentChanges(eventDetail, newcomerIds);
}
