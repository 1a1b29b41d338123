import { deleteChangeMarksInScopes } from '../database/changeMarkRepository.js';
import {
  listChangesToReapply,
  listWaitingChangesForRecords,
} from '../database/outboxRepository.js';
import {
  deleteRecordsInScopes,
  getServerRecords,
  replaceRecords,
} from '../database/recordRepository.js';
import { deleteScopeVersions } from '../database/syncStateRepository.js';
import { applyChange } from '../domain/rowChanges.js';
import { getRecordKey, getRowScopeKey } from '../domain/scopes.js';

/**
 * Recomputes the rows that `changes` name as their last server state plus their waiting changes.
 * Saving, reverting and re-applying after a pull are all this one operation.
 *
 * @param {import('./createAccountStore.js').Transaction} transaction
 * @param {object[]} changes
 * @param {object[]} appliedChanges Accepted by the server, so they become part of its state.
 * @returns {Promise<string[]>} The scopes involved; an update can move a leg to another event.
 */
export async function rebuildRecords(transaction, changes, appliedChanges = []) {
  if (changes.length === 0) {
    return [];
  }
  const { execute, userId } = transaction;
  const [serverRecords, waitingChanges] = await Promise.all([
    getServerRecords(execute, changes),
    listWaitingChangesForRecords(execute, changes),
  ]);
  const records = new Map(
    changes.map(change => {
      const key = getRecordKey(change);
      const { entity, entityId, scopeKey, row = null } = serverRecords.get(key) ?? change;
      return [key, { entity, entityId, scopeKey, row, serverRow: row, isQueued: false }];
    }),
  );
  for (const change of appliedChanges) {
    const record = records.get(getRecordKey(change));
    record.serverRow = applyChange(record.serverRow, change, userId);
    record.row = record.serverRow;
    if (record.serverRow) {
      record.scopeKey = getRowScopeKey(record.entity, record.serverRow);
    }
  }
  for (const change of waitingChanges) {
    const record = records.get(getRecordKey(change));
    record.row = applyChange(record.row, change, userId);
    record.isQueued = true;
  }
  await replaceRecords(execute, [...records.values()]);

  const involvedRecords = [...changes, ...serverRecords.values(), ...records.values()];
  transaction.reportRecords(involvedRecords);
  return involvedRecords.map(record => record.scopeKey);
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
  await rebuildRecords(transaction, await listChangesToReapply(execute));
  transaction.reportScopes(scopeKeys);
}
