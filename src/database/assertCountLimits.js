import { USER_SCOPE_KEY } from '../domain/scopes.js';

const EVENT_ROWS = {
  code: 'EVENT_ROW_LIMIT',
  limit: 2000,
  condition: "scope_key = ? AND entity <> 'event'",
};
const TEAM_EVENTS = {
  code: 'TEAM_EVENT_LIMIT',
  limit: 2000,
  condition: "entity = 'event' AND data ->> 'teamId' = ?",
};
const TEAM_MEMBERS = {
  code: 'TEAM_MEMBER_LIMIT',
  limit: 500,
  condition:
    "scope_key = ? AND entity = 'membership' AND data ->> 'status' IN ('invited', 'active')",
};
const BLOCKS = {
  code: 'BLOCK_LIMIT',
  limit: 5000,
  condition: "scope_key = ? AND entity = 'personalBlock'",
};

/** Returns the limit that a created row counts towards, with its condition's `parameter`. */
function getCountLimit({ entity, scopeKey, fields }) {
  switch (entity) {
    case 'event':
      return fields.teamId && { ...TEAM_EVENTS, parameter: fields.teamId };
    case 'membership':
      return { ...TEAM_MEMBERS, parameter: scopeKey };
    case 'personalBlock':
      return { ...BLOCKS, parameter: scopeKey };
    case 'vehicle':
      return null;
    default:
      return scopeKey !== USER_SCOPE_KEY && { ...EVENT_ROWS, parameter: scopeKey };
  }
}

/**
 * Throws `{ code, limit }` if the stored creates among `changes` exceed a count that the server
 * allows. An offline user learns it on saving, not from a rejection hours later.
 */
export async function assertCountLimits(execute, changes) {
  const countLimits = new Map(
    changes
      .filter(change => change.operation === 'create')
      .map(getCountLimit)
      .filter(Boolean)
      .map(countLimit => [`${countLimit.code}:${countLimit.parameter}`, countLimit]),
  );
  for (const { code, limit, condition, parameter } of countLimits.values()) {
    const [{ rowCount }] = await execute(
      `SELECT count(*) AS rowCount FROM records WHERE ${condition}`,
      [parameter],
    );
    if (rowCount > limit) {
      const error = new Error(`${code}: row count ${rowCount} exceeds limit ${limit}`);
      throw Object.assign(error, { code, limit });
    }
  }
}
