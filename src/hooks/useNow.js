import { useContext, useSyncExternalStore } from 'react';
import { ClientContext } from './ClientContext';

/**
 * `{ now, deviceTimeZone }`. It re-renders each minute and on foreground, so a component that shows
 * no time passes `select`, which must return a primitive.
 */
export function useNow(select = clock => clock) {
  const { timeStore } = useContext(ClientContext);
  return useSyncExternalStore(timeStore.subscribe, () => select(timeStore.getState()));
}
