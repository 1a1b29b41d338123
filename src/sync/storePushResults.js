import { deleteChangeMarks } from '../database/changeMarkRepository.js';
import {
  deleteChanges,
  listWaitingChanges,
  listWaitingChangesByIds,
  updateChangeOutcomes,
} from '../database/outboxRepository.js';
import { clearScopeVersions } from '../database/syncStateRepository.js';
import { TRACKED_FIELDS } from '../domain/eventDiff.js';
import { findCreateDependents } from './changeDependencies.js';
import { deleteScopes, rebuildRecords } from './rebuildRecords.js';

/** Adds the waiting changes that need a rejected create, and groups all of those under it. */
async function groupFailedChanges(execute, failedChanges) {
  const failedCreates = failedChanges.filter(change => change.operation === 'create');
  if (failedCreates.length === 0) {
    return failedChanges;
  }
  const failedById = new Map(failedChanges.map(change => [change.changeId, change]));
  const changes = await listWaitingChanges(execute);
  const dependents = findCreateDependents(changes, failedCreates);
  return changes
    .filter(({ changeId }) => failedById.has(changeId) || dependents.has(changeId))
    .map(change => ({
      ...(failedById.get(change.changeId) ?? { ...change, status: 'rejected' }),
      parentChangeId: dependents.get(change.changeId) ?? null,
    }));
}

function isReplacingMark({ entity, operation, fields }) {
  const trackedFields = TRACKED_FIELDS[entity];
  return trackedFields && (operation === 'delete' || trackedFields.some(name => name in fields));
}

/**
 * Records the server's `results` for `sentChanges`: applied changes leave the outbox, and the
 * others stay in it as failed, with their rows reverted.
 *
 * @returns {Promise<object[]>} The failed changes that are not grouped under another.
 */
export async function storePushResults(transaction, sentChanges, results) {
  const { execute } = transaction;
  const resultsById = new Map(results.map(result => [result.changeId, result]));
  // Read again, because the user can discard a change while its request is in flight.
  const waitingChanges = await listWaitingChangesByIds(execute, [...resultsById.keys()]);
  const answeredChanges = waitingChanges.map(change => {
    const { status, code = null } = resultsById.get(change.changeId);
    return { ...change, status, errorCode: code };
  });

  const appliedChanges = answeredChanges.filter(change => change.status === 'applied');
  await deleteChanges(execute, appliedChanges);
  const failedChanges = await groupFailedChanges(
    execute,
    answeredChanges.filter(change => change.status !== 'applied'),
  );
  await updateChangeOutcomes(execute, failedChanges);
  const scopeKeys = await rebuildRecords(
    transaction,
    [...appliedChanges, ...failedChanges],
    appliedChanges,
  );

  const markedChanges = appliedChanges.filter(isReplacingMark);
  await deleteChangeMarks(execute, markedChanges);
  transaction.reportRecords(
    markedChanges.map(({ scopeKey }) => ({ entity: 'changeMark', scopeKey })),
  );

  await clearScopeVersions(execute, [...sentChanges.map(change => change.scopeKey), ...scopeKeys]);
  await deleteScopes(
    transaction,
    appliedChanges
      .filter(({ entity, operation }) => entity === 'event' && operation === 'delete')
      .map(change => change.scopeKey),
  );
  return failedChanges.filter(change => !change.parentChangeId);
}
