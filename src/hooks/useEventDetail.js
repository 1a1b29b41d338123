import { getEventDetail } from '../database/eventQueries';
import { queryKeys } from './queryKeys';
import { useAccountQuery } from './useAccountQuery';

/**
 * `{ event, team, membership, canEdit, memberships, assignments, sessions, scheduleItems, meals,
 * hotels, travelLegs, vehicles }`, or null when the event is gone. `team` and `membership` (the
 * user's own) are null for a personal event. `vehicles` are all of the team's that the user may
 * see; `travelLegs` are the team-booked ones and the user's own. Timed rows are in time order.
 */
export function useEventDetail(eventId) {
  return useAccountQuery(queryKeys.eventDetail(eventId), getEventDetail, { eventId });
}
