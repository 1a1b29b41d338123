import { useClient } from './useClient';

/**
 * Async actions that throw ApiError:
 * - `signIn({ email, password })` and `verifyEmail({ email, password, code })` sign the user in
 * - `signUp({ email, password, displayName, homeTz })`
 * - `resendCode({ email })`, `requestPasswordReset({ email })`
 * - `confirmPasswordReset({ email, code, newPassword })`; follow it with `signIn`
 * - `changePassword({ currentPassword, newPassword })`
 * - `deleteAccount({ password })` and `signOut()` erase the account's data from the device
 */
export function useAuthActions() {
  return useClient().authActions;
}
