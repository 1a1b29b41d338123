import { IN_LIST } from './sqlFragments.js';

/**
 * @returns {Promise<{ deviceId?: string, manifestHash?: string|null, lastPulledAt?: string,
 *   lastSyncedAt?: string }>} `lastPulledAt` is on the server's clock, `lastSyncedAt` on the device's.
 */
export async function getSyncState(execute) {
  const results = await execute('SELECT name, value FROM sync_state');
  return Object.fromEntries(results.map(({ name, value }) => [name, value]));
}

export function updateSyncState(execute, values) {
  return execute(
    'INSERT OR REPLACE INTO sync_state (name, value) SELECT key, value FROM json_each(?)',
    [JSON.stringify(values)],
  );
}

/** @returns {Promise<Map<string, string|null>>} The stored version of each scope, by key. */
export async function getScopeVersions(execute) {
  const results = await execute('SELECT scope_key, version FROM scopes');
  return new Map(results.map(result => [result.scope_key, result.version]));
}

/** Stores scope versions and clears the manifest hash, which described the previous ones. */
export async function setScopeVersions(execute, scopes) {
  await execute(
    `INSERT OR REPLACE INTO scopes (scope_key, version)
     SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
    [JSON.stringify(scopes.map(({ key, version }) => [key, version]))],
  );
  await updateSyncState(execute, { manifestHash: null });
}

/** Makes the next pull request these scopes again, or delete them if the manifest lacks them. */
export function clearScopeVersions(execute, scopeKeys) {
  return setScopeVersions(
    execute,
    [...new Set(scopeKeys)].map(key => ({ key, version: null })),
  );
}

export async function deleteScopeVersions(execute, scopeKeys) {
  await execute(`DELETE FROM scopes WHERE scope_key ${IN_LIST}`, [JSON.stringify(scopeKeys)]);
  await updateSyncState(execute, { manifestHash: null });
}
