import { IN_LIST, MATCHES_RECORD_KEYS, serializeRecordKeys } from './sqlFragments.js';

/**
 * @typedef {object} QueuedChange
 * @property {string} changeId
 * @property {string} entity
 * @property {string} entityId
 * @property {string} scopeKey
 * @property {'create'|'update'|'delete'} operation
 * @property {object} fields
 * @property {string} updatedAt
 * @property {object} summary What describes the change once its row is gone.
 * @property {'waiting'|'rejected'|'superseded'} status
 * @property {string|null} errorCode
 * @property {string|null} parentChangeId The rejected create that this change is grouped under.
 * @property {number} attemptCount How many requests that held only this change have failed.
 */

/** @returns {Promise<QueuedChange[]>} In the order in which they were queued. */
async function selectChanges(execute, condition, params) {
  const results = await execute(
    `SELECT change_id AS changeId, entity, entity_id AS entityId, scope_key AS scopeKey, operation,
       fields, updated_at AS updatedAt, summary, status, error_code AS errorCode,
       parent_change_id AS parentChangeId, attempt_count AS attemptCount
     FROM outbox WHERE ${condition} ORDER BY sequence_number`,
    params,
  );
  return results.map(result => ({
    ...result,
    fields: JSON.parse(result.fields),
    summary: JSON.parse(result.summary),
  }));
}

export const listAllChanges = execute => selectChanges(execute, 'TRUE');

export const listWaitingChanges = execute => selectChanges(execute, "status = 'waiting'");

export function listWaitingChangesByIds(execute, changeIds) {
  return selectChanges(execute, `status = 'waiting' AND change_id ${IN_LIST}`, [
    JSON.stringify(changeIds),
  ]);
}

export function listWaitingChangesInScopes(execute, scopeKeys) {
  return selectChanges(execute, `status = 'waiting' AND scope_key ${IN_LIST}`, [
    JSON.stringify(scopeKeys),
  ]);
}

/** Returns the waiting changes whose row a pull has replaced or deleted, snapshot included. */
export function listChangesToReapply(execute) {
  return selectChanges(
    execute,
    `status = 'waiting' AND NOT EXISTS (SELECT 1 FROM server_snapshots
       WHERE entity = outbox.entity AND entity_id = outbox.entity_id)`,
  );
}

export function listWaitingChangesForRecords(execute, recordKeys) {
  return selectChanges(execute, `status = 'waiting' AND ${MATCHES_RECORD_KEYS}`, [
    serializeRecordKeys(recordKeys),
  ]);
}

/** Returns the change `changeId`, followed by the changes grouped under it. */
export function listChangeGroup(execute, changeId) {
  return selectChanges(execute, '? IN (change_id, parent_change_id)', [changeId]);
}

/** Counts waiting changes, and failed ones with a group counted once. */
export async function countChanges(execute) {
  const [counts] = await execute(
    `SELECT count(*) FILTER (WHERE status = 'waiting') AS waitingCount,
       count(*) FILTER (WHERE status <> 'waiting' AND parent_change_id IS NULL) AS failedCount
     FROM outbox`,
  );
  return counts;
}

export function appendChanges(execute, changes) {
  return execute(
    `INSERT INTO outbox
       (change_id, entity, entity_id, scope_key, operation, fields, updated_at, summary)
     SELECT value ->> 'changeId', value ->> 'entity', value ->> 'entityId', value ->> 'scopeKey',
       value ->> 'operation', value -> 'fields', value ->> 'updatedAt', value -> 'summary'
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(changes)],
  );
}

/** Stores each change's `status`, `errorCode` and `parentChangeId`. */
export function updateChangeOutcomes(execute, changes) {
  const outcomes = changes.map(change => [
    change.changeId,
    change.status,
    change.errorCode,
    change.parentChangeId,
  ]);
  return execute(
    `UPDATE outbox
     SET status = value ->> 1, error_code = value ->> 2, parent_change_id = value ->> 3
     FROM json_each(?) WHERE change_id = value ->> 0`,
    [JSON.stringify(outcomes)],
  );
}

export function incrementAttemptCount(execute, changeId) {
  return execute('UPDATE outbox SET attempt_count = attempt_count + 1 WHERE change_id = ?', [
    changeId,
  ]);
}

export function deleteChanges(execute, changes) {
  return execute(`DELETE FROM outbox WHERE change_id ${IN_LIST}`, [
    JSON.stringify(changes.map(change => change.changeId)),
  ]);
}
