import { assertCountLimits } from '../database/assertCountLimits.js';
import {
  appendChanges,
  deleteChanges,
  listChangeGroup,
  listWaitingChanges,
} from '../database/outboxRepository.js';
import { getLocalRecords } from '../database/recordRepository.js';
import { clearScopeVersions } from '../database/syncStateRepository.js';
import { createId } from '../domain/createId.js';
import { applyChange, pickChangedFields } from '../domain/rowChanges.js';
import { getRecordKey, getRowScopeKey } from '../domain/scopes.js';
import { findCreateDependents, getParentIds } from './changeDependencies.js';
import { getSummaryRecordKeys, summarizeRow } from './changeSummary.js';
import { rebuildRecords } from './rebuildRecords.js';

/** Returns the operation and fields to queue for a change to `row`, or null if it changes nothing. */
function reduceChange({ entity, entityId, operation, fields = {} }, row) {
  if (!entityId || !['create', 'update', 'delete'].includes(operation)) {
    throw new TypeError(`Invalid ${entity} change: operation ${operation}, entityId ${entityId}`);
  }
  if (operation === 'delete') {
    return row && { operation, fields: {} };
  }
  if (row) {
    // A repeated create (a double tap on Save) is an update of the row that it made.
    const changedFields = pickChangedFields(fields, row);
    const isEmpty = Object.keys(changedFields).length === 0;
    return isEmpty ? null : { operation: 'update', fields: changedFields };
  }
  if (operation === 'update') {
    const error = new Error(`Cannot update ${entity} ${entityId}: the row does not exist`);
    throw Object.assign(error, { code: 'ROW_NOT_FOUND' });
  }
  return { operation, fields: pickChangedFields(fields, {}) };
}

/** Applies `changes` to the stored rows and appends them to the outbox. */
export async function queueChanges(transaction, changes) {
  const { execute, userId, now } = transaction;
  const records = await getLocalRecords(execute, changes);
  const pendingChanges = [];
  for (const change of changes) {
    const { entity, entityId } = change;
    const previousRow = records.get(getRecordKey(change))?.row ?? null;
    const reducedChange = reduceChange(change, previousRow);
    if (reducedChange) {
      const queuedChange = { entity, entityId, updatedAt: now, ...reducedChange };
      const row = applyChange(previousRow, queuedChange, userId);
      records.set(getRecordKey(change), { row });
      pendingChanges.push({ queuedChange, row: row ?? previousRow });
    }
  }

  const parentRecords = await getLocalRecords(
    execute,
    pendingChanges.flatMap(({ queuedChange, row }) =>
      getSummaryRecordKeys(queuedChange.entity, row),
    ),
  );
  const summaryRecords = new Map([...parentRecords, ...[...records].filter(([, { row }]) => row)]);
  const queuedChanges = pendingChanges.map(({ queuedChange, row }) => ({
    ...queuedChange,
    changeId: createId(),
    scopeKey: getRowScopeKey(queuedChange.entity, row),
    summary: summarizeRow(queuedChange.entity, row, summaryRecords),
  }));
  await appendChanges(execute, queuedChanges);
  await rebuildRecords(transaction, queuedChanges);
  await assertCountLimits(execute, queuedChanges);
}

/** Queues a failed change and its group again, in order, as new writes with new `changeId`s. */
export async function requeueChange(transaction, changeId) {
  const { execute, now } = transaction;
  const group = await listChangeGroup(execute, changeId);
  const failedChanges = group.filter(change => change.status !== 'waiting');
  await deleteChanges(execute, failedChanges);
  await appendChanges(
    execute,
    failedChanges.map(change => ({ ...change, changeId: createId(), updatedAt: now })),
  );
  await rebuildRecords(transaction, failedChanges);
}

/**
 * Deletes a change from the outbox: a failed one with its group, and a waiting create with the
 * changes of the rows that cannot exist without it.
 */
export async function discardChange(transaction, changeId) {
  const { execute } = transaction;
  let changes = await listChangeGroup(execute, changeId);
  if (changes[0]?.status === 'waiting') {
    const waitingChanges = await listWaitingChanges(execute);
    const dependents = findCreateDependents(waitingChanges, changes, getParentIds);
    changes = [...changes, ...waitingChanges.filter(change => dependents.has(change.changeId))];
    // The server may have applied a change whose response was lost; the next pull decides.
    await clearScopeVersions(
      execute,
      changes.map(change => change.scopeKey),
    );
  }
  await deleteChanges(execute, changes);
  await rebuildRecords(transaction, changes);
}
