import { getTeamScopeKey } from '../domain/scopes.js';
import { selectRow, selectRows, selectScopeRows } from './selectRows.js';

/** Matches the active memberships of the user whose id is its one parameter. */
export const IS_OWN_MEMBERSHIP =
  "entity = 'membership' AND data ->> 'userId' = ? AND data ->> 'status' = 'active'";

/** Returns the user's active membership in each team, by team id. */
export async function getOwnMemberships(execute, { userId }) {
  const memberships = await selectRows(execute, IS_OWN_MEMBERSHIP, [userId]);
  return new Map(memberships.map(membership => [membership.teamId, membership]));
}

export function listTeamRows(execute) {
  return selectRows(execute, "entity = 'team' ORDER BY data ->> 'name' COLLATE NOCASE, entity_id");
}

export async function listTeams(execute, { userId }) {
  const [ownMemberships, teams, counts] = await Promise.all([
    getOwnMemberships(execute, { userId }),
    listTeamRows(execute),
    execute(
      `SELECT data ->> 'teamId' AS teamId, count(*) AS memberCount FROM records
       WHERE entity = 'membership' AND data ->> 'status' = 'active' GROUP BY 1`,
    ),
  ]);
  const memberCounts = new Map(counts.map(({ teamId, memberCount }) => [teamId, memberCount]));
  return teams
    .filter(team => ownMemberships.has(team.id))
    .map(team => ({
      ...team,
      membership: ownMemberships.get(team.id),
      memberCount: memberCounts.get(team.id),
    }));
}

export async function getTeamDetail(execute, { userId, teamId }) {
  const scopeKey = getTeamScopeKey(teamId);
  const listRows = (entity, order) => selectScopeRows(execute, { scopeKey, entity, order });
  const [team, allMemberships, vehicles] = await Promise.all([
    selectRow(execute, 'team', teamId),
    listRows(
      'membership',
      "coalesce(data ->> 'displayName', data ->> 'inviteEmail') COLLATE NOCASE",
    ),
    listRows('vehicle', "data ->> 'label' COLLATE NOCASE"),
  ]);
  const memberships = allMemberships.filter(({ status }) => status !== 'removed');
  const membership = memberships.find(row => row.userId === userId && row.status === 'active');
  return team && membership ? { team, membership, memberships, vehicles } : null;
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
