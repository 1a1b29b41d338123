import { getLocalDate } from './time.js';

/** The legs that an event's editor manages: the team's bookings, or a personal event's own. */
export function listPlannedLegs({ team, travelLegs }) {
  return team ? travelLegs.filter(leg => leg.teamId) : travelLegs;
}

/**
 * Groups the legs of people who travel together, by local departure date and then in the order of
 * `legs`. Self-entered legs are never grouped.
 *
 * @returns {{ key: string, date: string, isFirstOfDate: boolean, legs: object[] }[]}
 */
export function groupLegsByJourney(legs) {
  const journeys = new Map();
  for (const leg of legs) {
    const { id, membershipId, mode, fromText, toText, departAt, departTz, arriveAt } = leg;
    const key = membershipId ? JSON.stringify([mode, fromText, toText, departAt, arriveAt]) : id;
    if (!journeys.has(key)) {
      journeys.set(key, { key, date: getLocalDate(departAt, departTz), legs: [] });
    }
    journeys.get(key).legs.push(leg);
  }
  return [...journeys.values()]
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date))
    .map((journey, index, sorted) => ({
      ...journey,
      isFirstOfDate: journey.date !== sorted[index - 1]?.date,
    }));
}
