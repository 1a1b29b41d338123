import { listOutboxEntries } from '../database/outboxQueries';
import { queryKeys } from './queryKeys';
import { useAccountQuery } from './useAccountQuery';

/**
 * @typedef {object} OutboxEntry All of it stays available after the row itself is gone.
 * @property {string} id
 * @property {'waiting'|'rejected'|'superseded'} status
 * @property {string|null} errorCode Why the server rejected it, for example `FORBIDDEN`.
 * @property {number} attemptCount How often a waiting change has failed when sent alone.
 * @property {string} entity
 * @property {string} entityId
 * @property {'create'|'update'|'delete'} operation
 * @property {object} fields What the user typed; for an update, only the changed fields.
 * @property {string} updatedAt When it was saved.
 * @property {string|null} title The row's title, name, label or address; the member's name for an
 *   assignment; null for a meal, block or travel leg, which `subject` describes.
 * @property {object} subject Those of `kind`, `type`, `mode`, `fromText`, `toText`, `startDate`,
 *   `endDate`, `startsAt`, `departTz` and `arriveTz` that the row has.
 * @property {string|null} memberName For a membership, an assignment or a team-booked leg.
 * @property {string|null} teamName For a team, membership, vehicle, team event or team-booked leg.
 * @property {string|null} eventId
 * @property {string|null} eventName
 * @property {string|null} timeZone The event's zone, for showing the instants in `fields`.
 * @property {boolean} canApplyAgain False while waiting, and when its row, event or team is gone.
 * @property {object[]} dependents The entries grouped under a rejected create, in this shape
 *   without the last two properties. They are applied again or discarded with it.
 */

/** The `OutboxEntry`s for "Changes to send", oldest first. */
export function useOutbox() {
  return useAccountQuery(queryKeys.outbox(), listOutboxEntries);
}
