import { queryPrepared } from '../database/queryPrepared.js';
import { ENTITIES } from '../entities.js';
import { CLAIMED_CONDITION } from './changeRepository.js';
import { getColumnName } from './columns.js';

/**
 * @typedef {object} Write A validated change.
 * @property {string} entity A key of ENTITIES.
 * @property {string} entityId
 * @property {'create' | 'update' | 'delete'} operation
 * @property {object} fields
 * @property {Date} updatedAt The time of the edit on the server's clock.
 * @property {string} deviceId
 */

// Last write wins, and a device never loses to its own earlier write.
const WINNING_WRITE_CONDITION = 'id = $1 AND (updated_at <= $2 OR updated_device_id = $3)';
const UPDATE_TIME_ASSIGNMENT = 'updated_at = greatest(updated_at, $2), updated_device_id = $3';

// A second assignment of a member is a write to the first one's row, so an older delete loses to it.
const DUPLICATE_ASSIGNMENT_CLAUSE = `ON CONFLICT ON CONSTRAINT unique_assignment DO UPDATE SET
  updated_at = greatest(stored.updated_at, excluded.updated_at),
  updated_device_id = CASE WHEN stored.updated_at <= excluded.updated_at
    THEN excluded.updated_device_id ELSE stored.updated_device_id END`;

const listWriteParameters = ({ entityId, updatedAt, deviceId }) => [entityId, updatedAt, deviceId];

const getLiveCondition = entity => ENTITIES[entity].liveCondition ?? 'true';

const getWriteCondition = entity =>
  `${CLAIMED_CONDITION} AND ${WINNING_WRITE_CONDITION} AND ${getLiveCondition(entity)}`;

/** Returns the values of `fieldNames` in `fields` as a JSON object with column names as keys. */
function serializeColumns(fields, fieldNames = Object.keys(fields)) {
  const entries = fieldNames.map(name => [getColumnName(name), fields[name]]);
  return JSON.stringify(Object.fromEntries(entries));
}

const serializeImmutableColumns = ({ entity, fields }) =>
  serializeColumns(fields, ENTITIES[entity].immutableFields ?? []);

/** Never an upsert by id: a conflict with a row that the user cannot see must raise an error. */
function insertRow(client, write) {
  const columnNames = ['id', 'updated_at', 'updated_device_id'].concat(
    Object.keys(write.fields).map(getColumnName),
  );
  return queryPrepared(
    client,
    `INSERT INTO ${ENTITIES[write.entity].table} AS stored (${columnNames.join(', ')})
     SELECT ${columnNames.map((name, index) => `$${index + 1}`).join(', ')}
     WHERE ${CLAIMED_CONDITION}
     ${write.entity === 'eventAssignment' ? DUPLICATE_ASSIGNMENT_CLAUSE : ''}`,
    [...listWriteParameters(write), ...Object.values(write.fields)],
  );
}

/**
 * jsonb_populate_record keeps the stored value of each absent field, so one prepared statement
 * serves every subset of fields.
 */
function updateRow(client, write) {
  const { table, schemas, immutableFields = [] } = ENTITIES[write.entity];
  const columnList = Object.keys(schemas.fields.shape)
    .filter(name => !immutableFields.includes(name))
    .map(getColumnName)
    .concat('updated_device_id')
    .join(', ');
  return queryPrepared(
    client,
    `UPDATE ${table} AS stored
     SET (${columnList}) = (SELECT ${columnList} FROM jsonb_populate_record(stored, $4)),
       updated_at = greatest(updated_at, $2)
     WHERE ${getWriteCondition(write.entity)} AND to_jsonb(stored) @> $5`,
    [
      ...listWriteParameters(write),
      serializeColumns({ ...write.fields, updatedDeviceId: write.deviceId }),
      serializeImmutableColumns(write),
    ],
  );
}

function deleteRow(client, write) {
  const statement =
    write.entity === 'personalBlock'
      ? `UPDATE personal_blocks SET deleted_at = now(), reason = NULL, ${UPDATE_TIME_ASSIGNMENT}`
      : `DELETE FROM ${ENTITIES[write.entity].table}`;
  return queryPrepared(
    client,
    `${statement} WHERE ${getWriteCondition(write.entity)}`,
    listWriteParameters(write),
  );
}

const WRITERS_BY_OPERATION = { create: insertRow, update: updateRow, delete: deleteRow };

/**
 * Returns whether a row was written. The statement is sent before the result of `claimChange` is
 * known, so it requires CLAIMED_CONDITION: it writes nothing for a replay, nor after a failed COMMIT
 * has left the connection outside a transaction, and therefore outside the row policies.
 */
export async function writeRow(client, write) {
  const { rowCount } = await WRITERS_BY_OPERATION[write.operation](client, write);
  return rowCount === 1;
}

/**
 * Compares `write` with its row. Returns undefined unless the user may edit that row: the locking
 * clause applies the table's update policy.
 *
 * @returns {Promise<{ isLive, hasSameImmutableFields, hasSameFields } | undefined>}
 */
export async function compareEditableRow(client, write) {
  const { rows } = await queryPrepared(
    client,
    `SELECT ${getLiveCondition(write.entity)} AS "isLive",
       to_jsonb(stored) @> $3 AS "hasSameImmutableFields",
       to_jsonb(stored) = to_jsonb(jsonb_populate_record(stored, $2)) AS "hasSameFields"
     FROM ${ENTITIES[write.entity].table} AS stored WHERE id = $1 FOR KEY SHARE`,
    [write.entityId, serializeColumns(write.fields), serializeImmutableColumns(write)],
  );
  return rows[0];
}

/** Returns whether the row exists, whether or not the user can see it. */
export async function hasRow(client, { entity, entityId }) {
  const { rows } = await queryPrepared(client, 'SELECT has_row($1, $2) AS "hasRow"', [
    ENTITIES[entity].table,
    entityId,
  ]);
  return rows[0].hasRow;
}
