import { IN_LIST } from './sqlFragments.js';

/** Returns the stored marks: `{ scopeKey, entity, entityId, kind, changedFields, previous, current }`. */
export async function listChangeMarks(execute, scopeKeys) {
  const results = await execute(`SELECT data FROM change_marks WHERE scope_key ${IN_LIST}`, [
    JSON.stringify(scopeKeys),
  ]);
  return results.map(result => JSON.parse(result.data));
}

export function insertChangeMarks(execute, marks) {
  return execute(
    `INSERT INTO change_marks (scope_key, entity, entity_id, data)
     SELECT value ->> 'scopeKey', value ->> 'entity', value ->> 'entityId', value FROM json_each(?)`,
    [JSON.stringify(marks)],
  );
}

export function deleteChangeMarksInScopes(execute, scopeKeys) {
  return execute(`DELETE FROM change_marks WHERE scope_key ${IN_LIST}`, [
    JSON.stringify(scopeKeys),
  ]);
}

export function deleteChangeMarks(execute, records) {
  return execute(
    `DELETE FROM change_marks WHERE (scope_key, entity, entity_id) IN
       (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))`,
    [JSON.stringify(records.map(record => [record.scopeKey, record.entity, record.entityId]))],
  );
}
