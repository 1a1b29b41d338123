// Lists are bound as one JSON parameter, so the statement count does not depend on the row count.

/** Matches a column against a JSON array parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** Matches the records named by a `serializeRecordKeys` parameter. */
export const MATCHES_RECORD_KEYS =
  '(entity, entity_id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))';

export function serializeRecordKeys(records) {
  return JSON.stringify(records.map(({ entity, entityId }) => [entity, entityId]));
}
