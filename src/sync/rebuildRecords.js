import { deleteChangeMarksInScopes } from '../database/changeMarkRepository.js';
import {
  listWaitingChangesForRecords,
  listWaitingChangesInScopes,
} from '../database/outboxRepository.js';
import {
  deleteRecordsInScopes,
  getServerRecords,
  replaceRecords,
} from '../database/recordRepository.js';
import { deleteScopeVersions } from '../database/syncStateRepository.js';
import { applyChange } from '../domain/rowChanges.js';
import { getRecordKey } from '../domain/scopes.js';

/**
 * Recomputes the rows that `changes` name as their last server state plus their waiting changes.
 * Saving, reverting and re-applying after a pull are all this one operation.
 *
 * @param {import('./createAccountStore.js').Transaction} transaction
 * @param {object[]} changes
 * @param {object[]} appliedChanges Accepted by the server, so they become part of its state.
 */
export async function rebuildRecords(transaction, changes, appliedChanges = []) {
  if (changes.length === 0) {
    return;
  }
  const { execute, userId } = transaction;
  const serverRecords = await getServerRecords(execute, changes);
  const records = new Map(
    changes.map(({ entity, entityId, scopeKey }) => {
      const key = getRecordKey({ entity, entityId });
      const row = serverRecords.get(key)?.row ?? null;
      return [key, { entity, entityId, scopeKey, row, serverRow: row, isQueued: false }];
    }),
  );
  for (const change of appliedChanges) {
    const record = records.get(getRecordKey(change));
    record.serverRow = applyChange(record.serverRow, change, userId);
    record.row = record.serverRow;
  }
  for (const change of await listWaitingChangesForRecords(execute, changes)) {
    const record = records.get(getRecordKey(change));
    record.row = applyChange(record.row, change, userId);
    record.isQueued = true;
  }
  await replaceRecords(execute, [...records.values()]);
  transaction.reportRecords(changes);
}

/** Deletes scopes and all that derives from them. A row with a waiting create survives. */
export async function deleteScopes(transaction, scopeKeys) {
  if (scopeKeys.length === 0) {
    return;
  }
  const { execute } = transaction;
  await deleteRecordsInScopes(execute, scopeKeys);
  await deleteChangeMarksInScopes(execute, scopeKeys);
  await deleteScopeVersions(execute, scopeKeys);
  await rebuildRecords(transaction, await listWaitingChangesInScopes(execute, scopeKeys));
  transaction.reportScopes(scopeKeys);
}
