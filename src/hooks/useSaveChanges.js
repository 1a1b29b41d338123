import { useAccount } from './useAccount';

/**
 * Returns `saveChanges([{ entity, operation, entityId, fields }])`, which stores all of the changes
 * or none, and resolves once the mounted queries show them. It rejects with
 * `code: 'ROW_NOT_FOUND'` when the row to update is gone, and with the codes of
 * database/assertCountLimits.js. `getErrorMessage` has the wording for each.
 *
 * An update is reduced to the fields that differ from the stored row. An editor should still pass
 * only the fields that the user changed, because a sync can change the row while it is open.
 */
export function useSaveChanges() {
  return useAccount()?.saveChanges;
}
