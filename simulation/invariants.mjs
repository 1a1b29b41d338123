import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { getScopeCollections } from '../src/domain/scopes.js';
import { getVisibleScopes } from './model/visibility.mjs';

const PRIVATE_TEXT_PATTERN = /private:([\w-]+)/g;

/** Returns a value for a field that only `user` may receive. */
export const createPrivateText = (user, suffix) => `private:${user.id} ${suffix}`;

/** Invariant: no private field reaches anyone else. `text` is a response body. */
export function assertNoPrivateText(text, user) {
  for (const [, ownerId] of text.matchAll(PRIVATE_TEXT_PATTERN)) {
    assert.equal(ownerId, user.id, `${user.email} received a private field of another user`);
  }
}

/** Converts a pulled scope to a list of rows that each have `entity`. */
function listScopeRows({ key, rows }) {
  const entities = new Map(getScopeCollections(key));
  return Object.entries(rows).flatMap(([name, collection]) =>
    collection.map(row => ({ entity: entities.get(name), ...row })),
  );
}

const getRowKey = row => `${row.entity} ${row.id ?? `${row.userId} ${row.startDate}`}`;

/** Flattens `[scopeKey, rows]` pairs to one object, whose comparison ignores order. */
function indexRows(scopes, convertRow = row => row) {
  return Object.fromEntries(
    [...scopes].flatMap(([key, rows]) =>
      rows.map(row => [`${key} ${getRowKey(row)}`, convertRow(row)]),
    ),
  );
}

function assertEqualRows(actualRows, expectedRows, description) {
  for (const key of Object.keys({ ...actualRows, ...expectedRows })) {
    const [actual, expected] = [actualRows[key], expectedRows[key]];
    if (!isDeepStrictEqual(actual, expected)) {
      assert.fail(
        `${description}: ${key}\nactual:   ${JSON.stringify(actual)}\nexpected: ${JSON.stringify(expected)}`,
      );
    }
  }
}

function toModelRow({ updatedAt, createdAt, publishedAt, ...row }) {
  return publishedAt === undefined ? row : { ...row, isPublishedOnce: publishedAt !== null };
}

/** Invariant: the model of "Who sees what" agrees with the manifest and rows of a pull response. */
export function assertPullMatchesModel({ manifest, scopes }, state, user) {
  const expectedScopes = getVisibleScopes(state, user.id);
  const description = `The pull of ${user.email} differs from the model`;
  if (manifest) {
    // A manager also receives availability scopes that have no rows.
    const isEmptyAvailability = key =>
      key.startsWith('availability:') &&
      state.isManager(user.id, key.split(':')[1]) &&
      !expectedScopes.has(key);
    const keys = Object.keys(manifest).filter(key => !isEmptyAvailability(key));
    assert.deepEqual(keys.sort(), [...expectedScopes.keys()].sort(), `${description}: manifest`);
  }
  assertEqualRows(
    indexRows(
      scopes.map(scope => [scope.key, listScopeRows(scope)]),
      toModelRow,
    ),
    indexRows(scopes.map(({ key }) => [key, expectedScopes.get(key) ?? []])),
    description,
  );
}

/** Invariant: a device that has synced and has no waiting change holds the model's rows. */
export async function assertDeviceMatchesModel(device, state) {
  assertEqualRows(
    indexRows(await device.listScopes(), toModelRow),
    indexRows(getVisibleScopes(state, device.user.id)),
    `${device.name} differs from the model`,
  );
}

/** Invariant: a device ends equal to a fresh pull, with no remains of its queue or of lost scopes. */
export async function assertDeviceMatchesPull(device, pulledScopes) {
  assertEqualRows(
    indexRows(await device.listScopes()),
    indexRows(pulledScopes.map(scope => [scope.key, listScopeRows(scope)])),
    `${device.name} differs from a fresh pull`,
  );
  const staleRows = await device.query(`
    SELECT 'queued mark' AS kind, entity_id FROM records WHERE is_queued
    UNION ALL SELECT 'snapshot', entity_id FROM server_snapshots
    UNION ALL SELECT 'change mark', entity_id FROM change_marks
      WHERE scope_key NOT IN (SELECT scope_key FROM records)`);
  assert.equal(staleRows.length, 0, `${device.name} keeps ${JSON.stringify(staleRows)}`);
}

/** Invariant: every write is applied, or listed for its author until they discard or repeat it. */
export async function assertWritesAccountedFor(device, writeModel) {
  const entries = await device.listOutbox();
  const listedIds = new Set(
    entries.flatMap(entry => [entry, ...entry.dependents]).map(({ id }) => id),
  );
  for (const [changeId, editName] of device.editNamesByChangeId) {
    const status = writeModel.getStatus(changeId);
    assert.ok(
      status === 'applied' || listedIds.has(changeId),
      `${device.name} lost a change of the edit ${editName}, with server status ${status}`,
    );
  }
  for (const { id, status } of entries) {
    assert.ok(
      status === 'waiting' || status === writeModel.getStatus(id),
      `${device.name} lists a change as ${status}, with server status ${writeModel.getStatus(id)}`,
    );
  }
}

/** Invariant: whatever was pulled since, a row shows its last waiting change and is marked queued. */
export async function assertWaitingChangesShown(device) {
  const changes = await device.query(`
    SELECT operation, fields, data, is_queued FROM outbox LEFT JOIN records USING (entity, entity_id)
    WHERE sequence_number IN (
      SELECT max(sequence_number) FROM outbox WHERE status = 'waiting' GROUP BY entity_id)`);
  for (const { operation, fields, data, is_queued: isQueued } of changes) {
    const row = JSON.parse(data);
    const isShown = {
      delete: row === null,
      create: isQueued === 1,
      // The row of an update can have been deleted or hidden.
      update: !row || (isQueued === 1 && isDeepStrictEqual(row, { ...row, ...JSON.parse(fields) })),
    }[operation];
    assert.ok(isShown, `${device.name} shows ${data} for the waiting ${operation} ${fields}`);
  }
}
