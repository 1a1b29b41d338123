import { listJourneyLegs } from './teamBookings.js';
import { compareText } from './text.js';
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
  const journeys = [];
  const ungroupedLegs = new Set(legs);
  for (const leg of ungroupedLegs) {
    const journeyLegs = listJourneyLegs(leg, [...ungroupedLegs]);
    journeyLegs.forEach(journeyLeg => ungroupedLegs.delete(journeyLeg));
    journeys.push({
      key: leg.id,
      date: getLocalDate(leg.departAt, leg.departTz),
      legs: journeyLegs,
    });
  }
  return journeys
    .sort((first, second) => compareText(first.date, second.date))
    .map((journey, index, sorted) => ({
      ...journey,
      isFirstOfDate: journey.date !== sorted[index - 1]?.date,
    }));
}
