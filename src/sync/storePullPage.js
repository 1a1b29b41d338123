import { listChangesToReapply } from '../database/outboxRepository.js';
import {
  deleteOutdatedSnapshots,
  deleteRecordsInScopes,
  insertRecords,
} from '../database/recordRepository.js';
import {
  getScopeVersions,
  setScopeVersions,
  updateSyncState,
} from '../database/syncStateRepository.js';
import { getScopeCollections } from '../domain/scopes.js';
import { deleteScopes, rebuildRecords } from './rebuildRecords.js';
import { updateChangeMarks } from './updateChangeMarks.js';

function listScopeRecords({ key: scopeKey, rows }) {
  return getScopeCollections(scopeKey).flatMap(([collectionName, entity]) =>
    (rows[collectionName] ?? []).map((row, index) => ({
      entity,
      // Busy ranges have no id.
      entityId: row.id ?? `${scopeKey}:${index}`,
      scopeKey,
      row,
    })),
  );
}

async function replaceScopes(transaction, scopes) {
  if (scopes.length === 0) {
    return;
  }
  const { execute } = transaction;
  const scopeKeys = scopes.map(scope => scope.key);
  const records = scopes.flatMap(listScopeRecords);
  await updateChangeMarks(transaction, records);
  await deleteRecordsInScopes(execute, scopeKeys);
  await insertRecords(execute, records);
  await deleteOutdatedSnapshots(execute);
  await setScopeVersions(execute, scopes);
  await rebuildRecords(transaction, await listChangesToReapply(execute));
  transaction.reportScopes(scopeKeys);
}

/** Returns the keys whose version in `versions` differs from the manifest's, in manifest order. */
export function listStaleKeys(manifest, versions) {
  return Object.keys(manifest).filter(key => versions.get(key) !== manifest[key]);
}

/** Stores one pull response that has a manifest. */
export async function storePullPage(transaction, { manifest, manifestHash, pulledAt, scopes }) {
  const { execute } = transaction;
  const versions = await getScopeVersions(execute);
  await deleteScopes(
    transaction,
    [...versions.keys()].filter(key => !(key in manifest)),
  );
  const changedScopes = scopes.filter(scope => versions.get(scope.key) !== scope.version);
  await replaceScopes(transaction, changedScopes);
  changedScopes.forEach(scope => versions.set(scope.key, scope.version));

  await updateSyncState(execute, {
    lastPulledAt: pulledAt,
    manifestHash: listStaleKeys(manifest, versions).length === 0 ? manifestHash : null,
  });
}
