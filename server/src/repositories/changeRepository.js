import { queryPrepared } from '../database/queryPrepared.js';
import { ENTITIES } from '../entities.js';

/** SQL that is true only in a transaction in which `claimChange` has claimed a new change. */
export const CLAIMED_CONDITION = "current_setting('app.is_change_claimed', true) = 'true'";

const buildSingleTeamQuery = teamId => ['SELECT $2::uuid', teamId];

/** Returns a query for the ids of the teams that `write` changes, with its parameter $2. */
function buildTeamQuery(write) {
  if (!write || write.entity === 'personalBlock') return buildSingleTeamQuery(null);
  const { entity, entityId, operation, fields } = write;
  const { table, schemas } = ENTITIES[entity];
  // A new display name changes the scope of each of the user's teams.
  if (entity === 'user') {
    return ["SELECT team_id FROM memberships WHERE user_id = $2 AND status = 'active'", entityId];
  }
  if (entity === 'team') return buildSingleTeamQuery(entityId);
  if (operation !== 'create') return [`SELECT team_id FROM ${table} WHERE id = $2`, entityId];
  if ('teamId' in schemas.fields.shape) return buildSingleTeamQuery(fields.teamId);
  return ['SELECT team_id FROM events WHERE id = $2', fields.eventId];
}

/**
 * Takes the user's lock and returns the outcome that `changeId` already has. For a new `changeId`
 * it records the outcome "applied", locks the teams that `write` changes, and returns null.
 * The transaction's commit then does not wait for the disk; `flushChanges` does.
 *
 * @param {import('./entityRepository.js').Write} [write] Absent for a refused change.
 */
export async function claimChange(client, changeId, write) {
  const [teamQuery, teamParameter] = buildTeamQuery(write);
  const { rows } = await queryPrepared(
    client,
    `SELECT outcome, set_config('app.is_change_claimed', (outcome IS NULL)::text, true),
       set_config('synchronous_commit', 'off', true)
     FROM claim_change($1, ARRAY(${teamQuery})) AS outcome`,
    [changeId, teamParameter],
  );
  return rows[0].outcome;
}

export async function updateChangeOutcome(client, changeId, outcome) {
  await queryPrepared(
    client,
    'UPDATE change_records SET outcome = $2 WHERE user_id = get_current_user_id() AND id = $1',
    [changeId, outcome],
  );
}

/**
 * Makes the earlier transactions durable when this one commits, and returns how many of `changeIds`
 * have a record. The update exists because only a commit that wrote a row waits for the write-ahead
 * log, which holds the earlier commits before it.
 */
export async function flushChanges(client, changeIds) {
  const { rows } = await queryPrepared(
    client,
    `WITH rewritten AS (
       UPDATE change_records SET outcome = outcome WHERE user_id = get_current_user_id() AND id = $2
     )
     SELECT count(*)::integer AS "recordCount" FROM change_records
     WHERE user_id = get_current_user_id() AND id = ANY ($1)`,
    [changeIds, changeIds[0]],
  );
  return rows[0].recordCount;
}
