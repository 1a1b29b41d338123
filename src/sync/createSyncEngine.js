import { ApiError } from '../api/ApiError.js';
import { toOutboxEntry } from '../database/outboxQueries.js';
import { countChanges } from '../database/outboxRepository.js';
import { getSyncState, updateSyncState } from '../database/syncStateRepository.js';
import { createEmitter, createStore } from '../domain/observable.js';
import { createPuller } from './createPuller.js';
import { createPusher } from './createPusher.js';

export const INITIAL_SYNC_STATUS = {
  isSyncing: false,
  isOffline: false,
  lastSyncedAt: null,
  hasSyncedThisLaunch: false,
  isFirstSyncPending: true,
  waitingCount: 0,
  failedCount: 0,
};

async function captureError(task) {
  try {
    await task();
    return null;
  } catch (error) {
    return error;
  }
}

/** Runs single syncs and holds their status. It starts none by itself; see `startScheduler`. */
export async function createSyncEngine({ store, api, userId, getNow, canSync, onUnexpectedError }) {
  const [{ lastSyncedAt = null }, changeCounts] = await Promise.all([
    store.read(getSyncState),
    store.read(countChanges),
  ]);
  const status = createStore({
    ...INITIAL_SYNC_STATUS,
    lastSyncedAt,
    isFirstSyncPending: lastSyncedAt === null,
    ...changeCounts,
  });
  store.subscribe(async () => status.setState(await store.read(countChanges)));

  const notices = createEmitter();
  const completions = createEmitter();
  const pushChanges = createPusher({
    store,
    api,
    userId,
    getNow,
    onFailedChanges: changes => notices.emit({ entries: changes.map(toOutboxEntry) }),
  });
  const pullScopes = createPuller({ store, api });
  let currentRun = null;
  let nextRun = null;

  async function pullAndRecord() {
    const state = { lastPulledAt: await pullScopes(), lastSyncedAt: getNow() };
    await store.write(({ execute }) => updateSyncState(execute, state));
    status.setState({
      lastSyncedAt: state.lastSyncedAt,
      hasSyncedThisLaunch: true,
      isFirstSyncPending: false,
    });
  }

  async function runSync() {
    if (!canSync()) {
      const message = 'Sync requires a signed-in account';
      return { error: new ApiError({ code: 'INVALID_REFRESH_TOKEN', status: 401, message }) };
    }
    status.setState({ isSyncing: true });
    const pushError = await captureError(pushChanges);
    const pullError = canSync() ? await captureError(pullAndRecord) : pushError;
    // The data is current whenever the pull succeeded, and a refused sign-in has its own banner.
    status.setState({ isSyncing: false, isOffline: pullError !== null && canSync() });

    const result = { error: pullError ?? pushError };
    if (canSync()) {
      [pushError, pullError]
        .filter(error => error && !(error instanceof ApiError))
        .forEach(error => onUnexpectedError(error));
      completions.emit(result);
    }
    return result;
  }

  /**
   * Pushes, then pulls. Calls during a run share one following run, so the result always covers
   * what was saved before the call. Never rejects.
   *
   * @returns {Promise<{ error: Error|null }>}
   */
  function sync() {
    if (!currentRun) {
      currentRun = runSync().finally(() => {
        currentRun = null;
      });
      return currentRun;
    }
    nextRun ??= currentRun.then(() => {
      nextRun = null;
      return sync();
    });
    return nextRun;
  }

  return {
    sync,
    status,
    subscribeToNotices: notices.subscribe,
    subscribeToCompletions: completions.subscribe,
  };
}
