import { getLocalDate } from './time.js';

/** The legs that an event's editor manages: the team's bookings, or a personal event's own. */
export function listPlannedLegs({ team, travelLegs }) {
  return team ? travelLegs.filter(leg => leg.teamId) : travelLegs;
}

/** @returns {{ leg: object, headingDate: string | null }[]} A date on the first leg of each day. */
export function addDepartureHeadings(legs) {
  const dates = legs.map(leg => getLocalDate(leg.departAt, leg.departTz));
  return legs.map((leg, legIndex) => ({
    leg,
    headingDate: dates[legIndex] === dates[legIndex - 1] ? null : dates[legIndex],
  }));
}
