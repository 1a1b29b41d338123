import { listInvites } from '../database/personalQueries';
import { queryKeys } from './queryKeys';
import { useAccountQuery } from './useAccountQuery';

/** Pending invites: `{ id (of the membership), teamId, teamName, teamColour, role, jobTitle }`. */
export function useInvites() {
  return useAccountQuery(queryKeys.invites(), listInvites);
}
