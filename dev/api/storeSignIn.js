import { writeStoredAccount, writeTokenPair } from '../../src/auth/authStorage.js';
import { signIn } from './account.mjs';

/**
 * Leaves the storage of `services` as a sign-in to `account` does, so the app starts signed in.
 * Each call signs in again, which gives each device its own token family.
 */
export async function storeSignIn(services, account) {
  const login = await signIn(account.backend, account);
  await writeTokenPair(services, login.id, login);
  await writeStoredAccount(services, { user: login.user, isReauthenticationRequired: false });
}
