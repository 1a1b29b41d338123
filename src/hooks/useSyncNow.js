import { useAccount } from './useAccount';

/** Returns `syncNow()`, which never rejects and resolves with `{ error }`; null means success. */
export function useSyncNow() {
  return useAccount()?.sync;
}
