import { useAuthState } from './useAuthState';
import { useProfile } from './useProfile';

/** The signed-in user's row. Until the first sync has stored it, the row as of the sign-in. */
export function useCurrentUser() {
  const { user } = useAuthState();
  return useProfile().data ?? user;
}
