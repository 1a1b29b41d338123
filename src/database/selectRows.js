/** Converts a `records` result to the row that screens receive. */
export function parseRow(result) {
  const row = JSON.parse(result.data);
  row.isQueued = result.is_queued === 1;
  return row;
}

/** Returns the rows of `records` that match the SQL `clauses` (WHERE condition and ORDER BY). */
export async function selectRows(execute, clauses, params) {
  const results = await execute(`SELECT data, is_queued FROM records WHERE ${clauses}`, params);
  return results.map(parseRow);
}

/** Returns one row by id, or null. */
export async function selectRow(execute, entity, entityId) {
  const [row] = await selectRows(execute, 'entity = ? AND entity_id = ?', [entity, entityId]);
  return row ?? null;
}

/** Returns a scope's rows of one entity, ordered by the SQL expression `order`. */
export function selectScopeRows(execute, { scopeKey, entity, order }) {
  return selectRows(execute, `scope_key = ? AND entity = ? ORDER BY ${order}, entity_id`, [
    scopeKey,
    entity,
  ]);
}
