import { useContext, useSyncExternalStore } from 'react';
import { ClientContext } from './ClientContext';

/**
 * Re-renders each minute and on foreground, so call it only in components that show a time.
 *
 * @returns {{ now: string, deviceTimeZone: string }}
 */
export function useNow() {
  const { timeStore } = useContext(ClientContext);
  return useSyncExternalStore(timeStore.subscribe, timeStore.getState);
}
