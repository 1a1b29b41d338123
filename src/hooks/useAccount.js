import { useSyncExternalStore } from 'react';
import { useClient } from './useClient';

/** The signed-in user's database and sync engine, or null. For the hooks in this directory. */
export function useAccount() {
  const client = useClient();
  return useSyncExternalStore(client.state.subscribe, client.getAccount);
}
