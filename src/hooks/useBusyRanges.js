import { listBusyRanges } from '../database/teamQueries';
import { queryKeys } from './queryKeys';
import { useAccountQuery } from './useAccountQuery';

/** `{ userId, startDate, endDate }` by start date, split at year ends. Empty unless the user manages the team. */
export function useBusyRanges(teamId) {
  return useAccountQuery(queryKeys.busyRanges(teamId), listBusyRanges, { teamId });
}
