import { useMemo, useSyncExternalStore } from 'react';
import { useClient } from './useClient';

/**
 * `user` is the row as of the sign-in; `useProfile` has the current name and home zone.
 *
 * @returns {{ status: 'loading'|'signedOut'|'signedIn', user: object|null,
 *   isReauthenticationRequired: boolean }}
 */
export function useAuthState() {
  const { state } = useClient();
  const { status, user, isReauthenticationRequired } = useSyncExternalStore(
    state.subscribe,
    state.getState,
  );
  return useMemo(
    () => ({ status, user, isReauthenticationRequired }),
    [status, user, isReauthenticationRequired],
  );
}
