import { createNetworkError } from '../api/ApiError.js';
import {
  incrementAttemptCount,
  listWaitingChanges,
  listWaitingChangesByIds,
} from '../database/outboxRepository.js';
import { getSyncState, updateSyncState } from '../database/syncStateRepository.js';
import { getOwnMemberships } from '../database/teamQueries.js';
import { createId } from '../domain/createId.js';
import { excludeWithDependents, sortByAttemptCount } from './changeDependencies.js';
import { storePushResults } from './storePushResults.js';

const MAX_BATCH_SIZE = 100;
// More failures than this in one sync mean that the server is failing, not the changes.
const MAX_SINGLE_FAILURE_COUNT = 3;

/** Returns whether the batch's size or content can be the cause of `error`. */
function isBatchFailure(error) {
  return error.isTimeout || error.status >= 500 || [400, 413, 422].includes(error.status);
}

/** A change that has failed alone is sent alone, so that it cannot fail others with it. */
function takeBatch(queue, batchSize) {
  const batch = queue.slice(0, batchSize);
  const failingIndex = batch.findIndex(change => change.attemptCount > 0);
  return failingIndex === -1 ? batch : batch.slice(0, Math.max(failingIndex, 1));
}

async function recordFailedAttempt(transaction, change) {
  await incrementAttemptCount(transaction.execute, change.changeId);
  transaction.reportRecords([{ entity: 'outboxEntry', scopeKey: change.scopeKey }]);
}

/** Returns `pushChanges()`, which sends the waiting changes and throws if any has no result. */
export function createPusher({ store, api, userId, getNow, onFailedChanges }) {
  let batchSize = MAX_BATCH_SIZE;

  async function getDeviceId() {
    const { deviceId } = await store.read(getSyncState);
    if (deviceId) {
      return deviceId;
    }
    const state = { deviceId: createId() };
    await store.write(({ execute }) => updateSyncState(execute, state));
    return state.deviceId;
  }

  async function pushBatch(deviceId, batch) {
    // Since the queue was read, a change can have been discarded or grouped under a rejection.
    const changeIds = batch.map(change => change.changeId);
    const waitingChanges = await store.read(listWaitingChangesByIds, changeIds);
    if (waitingChanges.length === 0) {
      return [];
    }
    const changes = waitingChanges.map(
      ({ changeId, entity, entityId, operation, fields, updatedAt }) => ({
        changeId,
        entity,
        entityId,
        operation,
        fields,
        updatedAt,
      }),
    );
    const { results } = await api.sendRequest('POST /sync/push', {
      body: { deviceId, sentAt: getNow(), changes },
    });
    const hasMatchingResults =
      results.length === changes.length &&
      results.every((result, index) => result.changeId === changes[index].changeId);
    if (!hasMatchingResults) {
      throw createNetworkError(`The push results do not match the ${changes.length} sent changes`);
    }
    return store.write(storePushResults, waitingChanges, results);
  }

  async function pushQueue(waitingChanges, failedChanges) {
    const deviceId = await getDeviceId();
    const ownMemberships = await store.read(getOwnMemberships, { userId });
    const ownMembershipIds = [...ownMemberships.values()].map(({ id }) => id);
    const singleFailures = [];
    let queue = sortByAttemptCount(waitingChanges, ownMembershipIds);
    while (queue.length > 0 && singleFailures.length < MAX_SINGLE_FAILURE_COUNT) {
      const batch = takeBatch(queue, batchSize);
      try {
        failedChanges.push(...(await pushBatch(deviceId, batch)));
        queue = queue.slice(batch.length);
        batchSize = Math.min(batchSize * 2, MAX_BATCH_SIZE);
      } catch (error) {
        if (!isBatchFailure(error)) {
          throw error;
        }
        batchSize = Math.ceil(batch.length / 2);
        if (batch.length === 1) {
          await store.write(recordFailedAttempt, batch[0]);
          queue = excludeWithDependents(queue, batch[0], ownMembershipIds);
          singleFailures.push(error);
        }
        // Retrying now would delay the pull by another timeout; the next sync uses the smaller batch.
        if (error.isTimeout) {
          throw error;
        }
      }
    }
    if (singleFailures.length > 0) {
      throw singleFailures[0];
    }
  }

  return async function pushChanges() {
    const queue = await store.read(listWaitingChanges);
    if (queue.length === 0) {
      batchSize = MAX_BATCH_SIZE;
      return;
    }
    const failedChanges = [];
    try {
      await pushQueue(queue, failedChanges);
    } finally {
      if (failedChanges.length > 0) {
        onFailedChanges(failedChanges);
      }
    }
  };
}
