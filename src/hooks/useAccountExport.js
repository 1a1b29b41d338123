import { useClient } from './useClient';

/** Returns `exportAccount()`, which resolves with `{ exportedAt, user, data }` or throws ApiError. */
export function useAccountExport() {
  return useClient().exportAccount;
}
