import { getRecordKey, parseScopeKey } from '../domain/scopes.js';
import { listAllChanges } from './outboxRepository.js';
import { getLocalRecords } from './recordRepository.js';

/** Converts a queued change to the `OutboxEntry` that `useOutbox` documents. */
export function toOutboxEntry(change) {
  const { changeId, entity, entityId, operation, fields, updatedAt, status } = change;
  return {
    id: changeId,
    entity,
    entityId,
    operation,
    fields,
    updatedAt,
    status,
    errorCode: change.errorCode,
    attemptCount: change.attemptCount,
    ...change.summary,
  };
}

/** Returns the key of the row without which `change` cannot apply, or null if it needs none. */
function getTargetKey(change) {
  if (change.operation !== 'create') {
    return change;
  }
  const { type, id } = parseScopeKey(change.scopeKey);
  return id && id !== change.entityId ? { entity: type, entityId: id } : null;
}

export async function listOutboxEntries(execute) {
  const changes = await listAllChanges(execute);
  const failedChanges = changes.filter(change => change.status !== 'waiting');
  const storedRecords = await getLocalRecords(
    execute,
    failedChanges.map(getTargetKey).filter(Boolean),
  );
  const entries = new Map();
  for (const change of changes) {
    const parentEntry = entries.get(change.parentChangeId);
    if (parentEntry) {
      parentEntry.dependents.push(toOutboxEntry(change));
    } else {
      const targetKey = getTargetKey(change);
      const hasTarget = !targetKey || storedRecords.has(getRecordKey(targetKey));
      entries.set(change.changeId, {
        ...toOutboxEntry(change),
        canApplyAgain: change.status !== 'waiting' && hasTarget,
        dependents: [],
      });
    }
  }
  return [...entries.values()];
}
