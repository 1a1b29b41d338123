import { getTeamDetail } from '../database/teamQueries';
import { queryKeys } from './queryKeys';
import { useAccountQuery } from './useAccountQuery';

/**
 * `{ team, membership, memberships, vehicles }`, or null when the team is gone. `membership` is the
 * user's own; `memberships` are by name and include, for a manager, invited and declined ones.
 */
export function useTeam(teamId) {
  return useAccountQuery(queryKeys.team(teamId), getTeamDetail, { teamId });
}
