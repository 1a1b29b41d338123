import { hasDateEnded } from './time.js';

/** The fields that get a change mark: those that decide where and when a member is expected. */
export const TRACKED_FIELDS = {
  event: ['startDate', 'endDate', 'status', 'venueName', 'venueAddress', 'venueTz'],
  session: ['startsAt', 'endsAt', 'isTimeConfirmed', 'location'],
  scheduleItem: ['startsAt', 'endsAt', 'isTimeConfirmed', 'location'],
  meal: ['startsAt', 'location'],
  hotel: ['name', 'address', 'checkIn', 'checkOut', 'note'],
  travelLeg: ['mode', 'fromText', 'toText', 'departAt', 'arriveAt', 'bookingRef', 'note'],
};

function isRelevantToMember(entity, row, membershipId) {
  if (!row) {
    return false;
  }
  switch (entity) {
    case 'scheduleItem':
      return row.assigneeIds.length === 0
        ? !row.needsAssignee
        : row.assigneeIds.includes(membershipId);
    case 'hotel':
      return row.isWholeCrew || row.memberIds.includes(membershipId);
    case 'travelLeg':
      return row.membershipId === membershipId;
    default:
      return true;
  }
}

/**
 * Classifies the difference between two states of one row for one team member.
 *
 * @returns {{ kind: 'added'|'removed'|'assigned'|'unassigned'|'updated', changedFields: string[] }|null}
 *   null when nothing that concerns the member differs.
 */
export function computeEventDiff({ entity, previous, current, membershipId }) {
  const wasRelevant = isRelevantToMember(entity, previous, membershipId);
  const isRelevant = isRelevantToMember(entity, current, membershipId);
  const changedFields =
    previous && current
      ? TRACKED_FIELDS[entity].filter(name => previous[name] !== current[name])
      : [];

  if (wasRelevant && isRelevant) {
    return changedFields.length > 0 ? { kind: 'updated', changedFields } : null;
  }
  if (isRelevant) {
    return { kind: previous ? 'assigned' : 'added', changedFields };
  }
  if (wasRelevant) {
    return { kind: current ? 'unassigned' : 'removed', changedFields };
  }
  return null;
}

/** Returns whether an event, or one of its rows, has not ended at the instant `now`. */
export function isUpcoming(row, { now, venueTz }) {
  const lastDate = row.endDate ?? row.checkOut;
  if (lastDate) {
    return !hasDateEnded(lastDate, now, venueTz);
  }
  return (row.arriveAt ?? row.endsAt ?? row.startsAt) >= now;
}
