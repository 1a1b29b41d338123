import { getTeamScopeKey } from '../domain/scopes.js';
import { selectRow, selectRows, selectScopeRows } from './selectRows.js';

/** Returns the user's active membership in each team, by team id. */
export async function getOwnMemberships(execute, { userId }) {
  const memberships = await selectRows(
    execute,
    "entity = 'membership' AND data ->> 'userId' = ? AND data ->> 'status' = 'active'",
    [userId],
  );
  return new Map(memberships.map(membership => [membership.teamId, membership]));
}

export function listTeamRows(execute) {
  return selectRows(execute, "entity = 'team' ORDER BY data ->> 'name' COLLATE NOCASE, entity_id");
}

export async function listTeams(execute, { userId }) {
  const ownMemberships = await getOwnMemberships(execute, { userId });
  const counts = await execute(
    `SELECT data ->> 'teamId' AS teamId, count(*) AS memberCount FROM records
     WHERE entity = 'membership' AND data ->> 'status' = 'active' GROUP BY 1`,
  );
  const memberCounts = new Map(counts.map(({ teamId, memberCount }) => [teamId, memberCount]));
  return (await listTeamRows(execute))
    .filter(team => ownMemberships.has(team.id))
    .map(team => ({
      ...team,
      membership: ownMemberships.get(team.id),
      memberCount: memberCounts.get(team.id),
    }));
}

export async function getTeamDetail(execute, { userId, teamId }) {
  const team = await selectRow(execute, 'team', teamId);
  if (!team) {
    return null;
  }
  const scopeKey = getTeamScopeKey(teamId);
  const allMemberships = await selectScopeRows(execute, {
    scopeKey,
    entity: 'membership',
    order: "coalesce(data ->> 'displayName', data ->> 'inviteEmail') COLLATE NOCASE",
  });
  const memberships = allMemberships.filter(({ status }) => status !== 'removed');
  const membership = memberships.find(row => row.userId === userId && row.status === 'active');
  if (!membership) {
    return null;
  }
  const vehicles = await selectScopeRows(execute, {
    scopeKey,
    entity: 'vehicle',
    order: "data ->> 'label' COLLATE NOCASE",
  });
  return { team, membership, memberships, vehicles };
}

export function listTeamAssignments(execute, { teamId }) {
  return selectRows(
    execute,
    `entity = 'eventAssignment'
     AND scope_key IN
       (SELECT scope_key FROM records WHERE entity = 'event' AND data ->> 'teamId' = ?)
     AND membership_id NOT IN
       (SELECT entity_id FROM records
        WHERE scope_key = ? AND entity = 'membership' AND data ->> 'status' = 'removed')
     ORDER BY scope_key, membership_id`,
    [teamId, getTeamScopeKey(teamId)],
  );
}

export async function listBusyRanges(execute, { teamId }) {
  // The bounds select every key that starts with "availability:<teamId>:"; ";" follows ":".
  const results = await execute(
    "SELECT data FROM records WHERE scope_key > ? AND scope_key < ? ORDER BY data ->> 'startDate'",
    [`availability:${teamId}:`, `availability:${teamId};`],
  );
  return results.map(result => JSON.parse(result.data));
}
