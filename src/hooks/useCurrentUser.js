import { useAuthState } from './useAuthState';
import { useProfile } from './useProfile';

/** The signed-in user's row. Until `useProfile` has read it, the row as of the sign-in. */
export function useCurrentUser() {
  const { user } = useAuthState();
  return useProfile().data ?? user;
}
