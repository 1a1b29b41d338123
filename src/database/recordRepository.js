import { getRecordKey } from '../domain/scopes.js';
import { IN_LIST, MATCHES_RECORD_KEYS, serializeRecordKeys } from './sqlFragments.js';

/** @typedef {{ entity: string, entityId: string, scopeKey: string, row: object|null }} StoredRecord */

async function selectRecords(execute, table, condition, parameter) {
  const results = await execute(
    `SELECT entity, entity_id, scope_key, data FROM ${table} WHERE ${condition}`,
    [parameter],
  );
  return new Map(
    results.map(({ entity, entity_id: entityId, scope_key: scopeKey, data }) => {
      const record = { entity, entityId, scopeKey, row: JSON.parse(data) };
      return [getRecordKey(record), record];
    }),
  );
}

async function selectServerRecords(execute, condition, parameter) {
  const [records, snapshots] = await Promise.all([
    selectRecords(execute, 'records', condition, parameter),
    selectRecords(execute, 'server_snapshots', condition, parameter),
  ]);
  return new Map([...records, ...snapshots]);
}

function serializeRecords(records) {
  return JSON.stringify(
    records.map(({ entity, entityId, scopeKey, row, isQueued = false }) => [
      entity,
      entityId,
      scopeKey,
      row,
      isQueued,
    ]),
  );
}

/** @returns {Promise<Map<string, StoredRecord>>} The rows as the user sees them, by record key. */
export function getLocalRecords(execute, recordKeys) {
  return selectRecords(execute, 'records', MATCHES_RECORD_KEYS, serializeRecordKeys(recordKeys));
}

/** @returns {Promise<Map<string, StoredRecord>>} The rows without their waiting changes. */
export function getServerRecords(execute, recordKeys) {
  return selectServerRecords(execute, MATCHES_RECORD_KEYS, serializeRecordKeys(recordKeys));
}

/** @returns {Promise<Map<string, StoredRecord>>} As `getServerRecords`, for whole scopes. */
export function getServerRecordsInScopes(execute, scopeKeys) {
  return selectServerRecords(execute, `scope_key ${IN_LIST}`, JSON.stringify(scopeKeys));
}

/** @param {Array<StoredRecord & { isQueued?: boolean }>} records */
export function insertRecords(execute, records) {
  return execute(
    `INSERT OR REPLACE INTO records (entity, entity_id, scope_key, data, is_queued)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [serializeRecords(records)],
  );
}

/**
 * Stores each record's visible `row`, and its `serverRow` for as long as it `isQueued`.
 *
 * @param {Array<StoredRecord & { serverRow: object|null, isQueued: boolean }>} records
 */
export async function replaceRecords(execute, records) {
  const recordKeys = serializeRecordKeys(records);
  await execute(`DELETE FROM records WHERE ${MATCHES_RECORD_KEYS}`, [recordKeys]);
  await execute(`DELETE FROM server_snapshots WHERE ${MATCHES_RECORD_KEYS}`, [recordKeys]);
  await insertRecords(
    execute,
    records.filter(record => record.row),
  );
  const snapshots = records
    .filter(record => record.isQueued)
    .map(record => ({ ...record, row: record.serverRow }));
  await execute(
    `INSERT INTO server_snapshots (entity, entity_id, scope_key, data)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [serializeRecords(snapshots)],
  );
}

/** Deletes the snapshot of each row that a pull delivered in another scope than the snapshot's. */
export function deleteOutdatedSnapshots(execute) {
  return execute(
    `DELETE FROM server_snapshots AS snapshot WHERE EXISTS (SELECT 1 FROM records
       WHERE entity = snapshot.entity AND entity_id = snapshot.entity_id AND NOT is_queued)`,
  );
}

export async function deleteRecordsInScopes(execute, scopeKeys) {
  const params = [JSON.stringify(scopeKeys)];
  await execute(`DELETE FROM records WHERE scope_key ${IN_LIST}`, params);
  await execute(`DELETE FROM server_snapshots WHERE scope_key ${IN_LIST}`, params);
}
