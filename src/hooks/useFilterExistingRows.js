import { getLocalRecords } from '../database/recordRepository';
import { getRecordKey } from '../domain/scopes.js';
import { useAccount } from './useAccount';

/** Returns `filterExistingRows(changes)`, which resolves with the changes whose row is stored. */
export function useFilterExistingRows() {
  const account = useAccount();
  return async function filterExistingRows(changes) {
    const records = await account.read(execute => getLocalRecords(execute, changes));
    return changes.filter(change => records.has(getRecordKey(change)));
  };
}
