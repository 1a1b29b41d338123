import { listSyncedBlocks } from '../database/personalQueries';
import { queryKeys } from './queryKeys';
import { useAccountQuery } from './useAccountQuery';

/** The user's blocks as the server holds them, without the changes that are still queued. */
export function useSyncedBlocks() {
  return useAccountQuery(queryKeys.syncedBlocks(), listSyncedBlocks);
}
