import { useSyncExternalStore } from 'react';
import { createStore } from '../domain/observable';
import { INITIAL_SYNC_STATUS } from '../sync/createSyncEngine';
import { useAccount } from './useAccount';

const signedOutStatus = createStore(INITIAL_SYNC_STATUS);

/**
 * `{ isSyncing, isOffline, lastSyncedAt, hasSyncedThisLaunch, isFirstSyncPending, waitingCount,
 * failedCount }`. `isFirstSyncPending` holds until one pull has completed, although rows arrive
 * earlier. The status changes with every sync, so a component that renders a list passes `select`,
 * which must return a primitive: `useSyncStatus(status => status.isFirstSyncPending)`.
 */
export function useSyncStatus(select = status => status) {
  const store = useAccount()?.status ?? signedOutStatus;
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
