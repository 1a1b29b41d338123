import { createHash } from 'node:crypto';
import { withUserTransaction } from '../database/transactions.js';
import { listManifestEntries } from '../repositories/manifestRepository.js';
import { readEventScopesJson, readScopeJson } from '../repositories/scopeRepository.js';
import { isEventScope, selectEntries, sortByUrgency } from './scopeSelection.js';

const MANIFEST_HASH_LENGTH = 22;
const MAX_PAGE_SCOPE_COUNT = 24;
// About 100 KB after compression, which a 100 kbit/s link delivers within the 15-second timeout.
const MAX_PAGE_BYTES = 600_000;

function hashManifest(entries) {
  const content = entries.map(({ key, version }) => `${key}=${version}`).join();
  return createHash('sha256').update(content).digest('base64url').slice(0, MANIFEST_HASH_LENGTH);
}

/** Reads the leading `entries` that fit in a page. A scope is never split, so the first always fits. */
async function readPage(client, entries) {
  const pageEntries = entries.slice(0, MAX_PAGE_SCOPE_COUNT);
  const eventKeys = pageEntries.filter(isEventScope).map(entry => entry.key);
  const eventJsonByKey =
    eventKeys.length > 0 ? await readEventScopesJson(client, eventKeys) : new Map();
  const scopes = [];
  let byteCount = 0;
  for (const { key, version } of pageEntries) {
    if (byteCount >= MAX_PAGE_BYTES) break;
    const json = eventJsonByKey.get(key) ?? (await readScopeJson(client, key));
    byteCount += Buffer.byteLength(json);
    if (scopes.length > 0 && byteCount > MAX_PAGE_BYTES) break;
    scopes.push({ key, version, rows: JSON.parse(json) });
  }
  return scopes;
}

async function readPull(client, query) {
  const entriesByKey = await listManifestEntries(client, query.since);
  const pulledAt = new Date(entriesByKey[0].readAtMs).toISOString();
  const manifestHash = hashManifest(entriesByKey);
  const isManifestKnown = manifestHash === query.manifestHash;
  if (isManifestKnown && query.scopes === undefined) return { pulledAt, manifestHash, scopes: [] };

  const entries = sortByUrgency(entriesByKey);
  const manifest = isManifestKnown
    ? undefined
    : Object.fromEntries(entries.map(({ key, version }) => [key, version]));
  const scopes = await readPage(client, selectEntries(entries, query));
  return { pulledAt, manifestHash, manifest, scopes };
}

/** Reads the manifest and the rows from one snapshot, so each version describes the rows sent. */
export function pullScopes({ pool }, userId, query) {
  return withUserTransaction(pool, userId, client => readPull(client, query), {
    isReadOnlySnapshot: true,
  });
}
