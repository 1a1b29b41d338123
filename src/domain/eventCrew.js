import { getOverlap } from './calendarDate.js';
import { listCurrentMembers } from './members.js';

/** The memberships that are assigned to the event of `eventDetail`. */
export function listEventCrew({ memberships, assignments }) {
  const assignedIds = new Set(assignments.map(({ membershipId }) => membershipId));
  return listCurrentMembers(memberships).filter(({ id }) => assignedIds.has(id));
}

export function listEventCrewIds(eventDetail) {
  return listEventCrew(eventDetail).map(({ id }) => id);
}

/** @returns {Map<string, import('./calendarDate.js').DateRange[]>} Busy dates within `dateRange`. */
export function getBusyRangesByUserId(busyRanges, dateRange) {
  const rangesByUserId = new Map();
  for (const busyRange of busyRanges) {
    const overlap = getOverlap(busyRange, dateRange);
    if (overlap) {
      const { userId } = busyRange;
      rangesByUserId.set(userId, [...(rangesByUserId.get(userId) ?? []), overlap]);
    }
  }
  return rangesByUserId;
}

/**
 * The members of each job title, largest group first. Titles that differ only in case are one.
 *
 * @returns {{ label: string, membershipIds: string[] }[]}
 */
export function groupByJobTitle(memberships) {
  const groups = new Map();
  for (const { id, jobTitle } of memberships.filter(membership => membership.jobTitle)) {
    const key = jobTitle.toLowerCase();
    if (!groups.has(key)) {
      groups.set(key, { label: jobTitle, membershipIds: [] });
    }
    groups.get(key).membershipIds.push(id);
  }
  return [...groups.values()].sort(
    (first, second) => second.membershipIds.length - first.membershipIds.length,
  );
}

/** The team's latest event that starts before `event` and has crew. `events` are in date order. */
export function findPreviousCrewedEvent(events, event) {
  return events
    .filter(other => other.teamId === event.teamId && other.id !== event.id)
    .filter(other => other.status !== 'cancelled' && other.crewCount > 0)
    .filter(other => other.startDate <= event.startDate)
    .pop();
}
