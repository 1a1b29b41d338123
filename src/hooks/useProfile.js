import { getProfile } from '../database/personalQueries';
import { queryKeys } from './queryKeys';
import { useAccountQuery } from './useAccountQuery';

/** The user row: `{ id, email, displayName, homeTz, isQueued }`. */
export function useProfile() {
  return useAccountQuery(queryKeys.profile(), getProfile);
}
