import { listTeamAssignments } from '../database/teamQueries';
import { queryKeys } from './queryKeys';
import { useAccountQuery } from './useAccountQuery';

/** The assignments of all of a team's events: `{ id, eventId, membershipId, isQueued }`. */
export function useTeamAssignments(teamId) {
  return useAccountQuery(queryKeys.teamAssignments(teamId), listTeamAssignments, { teamId });
}
