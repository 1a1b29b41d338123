import { listTeams } from '../database/teamQueries';
import { queryKeys } from './queryKeys';
import { useAccountQuery } from './useAccountQuery';

/** Teams by name, each with the user's own `membership` and the `memberCount` of active members. */
export function useTeams() {
  return useAccountQuery(queryKeys.teams(), listTeams);
}
