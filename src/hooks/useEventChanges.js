import { listEventChanges } from '../database/eventQueries';
import { queryKeys } from './queryKeys';
import { useAccountQuery } from './useAccountQuery';

/**
 * @typedef {object} EventChange What someone else changed since the user last acknowledged.
 * @property {string} id Equal to `entityId`: a row has at most one change.
 * @property {'event'|'session'|'scheduleItem'|'meal'|'hotel'|'travelLeg'} entity
 * @property {string} entityId
 * @property {'added'|'removed'|'assigned'|'unassigned'|'updated'} kind `assigned` and `unassigned`:
 *   the row still exists, and now does or no longer does include the user.
 * @property {string[]} changedFields See TRACKED_FIELDS in domain/eventDiff.js. A moved item has
 *   `startsAt`, a relocated one `location`, a cancelled or reinstated event `status`.
 * @property {object|null} previous The whole row as last acknowledged; null when `added`.
 * @property {object|null} current The whole row on the server; null when `removed`.
 */

/** An event's `EventChange`s: the event's own first, then in time order. */
export function useEventChanges(eventId) {
  return useAccountQuery(queryKeys.eventChanges(eventId), listEventChanges, { eventId });
}
