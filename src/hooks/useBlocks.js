import { listBlocks } from '../database/personalQueries';
import { queryKeys } from './queryKeys';
import { useAccountQuery } from './useAccountQuery';

/** The user's personal blocks, by start date. */
export function useBlocks() {
  return useAccountQuery(queryKeys.blocks(), listBlocks);
}
