import { createApiClient } from '../api/createApiClient.js';
import { createAccountManager } from './createAccountManager.js';
import { createTeamActions, flushOutbox } from './createTeamActions.js';

/**
 * The whole data layer of one device, without React. It syncs only when `getAccount().sync()` is
 * called or a scheduler runs (`startScheduler`).
 */
export function createClient({ services }) {
  let publicApi = null;
  const manager = createAccountManager(services);
  const getAccount = () => manager.state.getState().account;
  const createPost = path => body => publicApi.sendRequest(`POST ${path}`, { body });
  const createSignIn = path => async body => manager.activateAccount(await createPost(path)(body));

  async function changePassword(body) {
    const { account, user } = manager.state.getState();
    const tokenPair = await account.api.sendRequest('POST /account/password', { body });
    await manager.activateAccount({ user, ...tokenPair });
  }

  async function deleteAccount(body) {
    const account = getAccount();
    await flushOutbox(account);
    await account.api.sendRequest('POST /account/delete', { body });
    await manager.eraseAccount(account);
  }

  async function signOut() {
    const account = getAccount();
    if (!account) {
      return;
    }
    // Signing out works offline and with an unreadable keychain, so revocation is best effort.
    const tokenPair = await account.api.getTokenPair().catch(() => null);
    await manager.eraseAccount(account);
    if (tokenPair) {
      createPost('/auth/logout')({ refreshToken: tokenPair.refreshToken }).catch(() => {});
    }
  }

  async function exportAccount() {
    const account = getAccount();
    await flushOutbox(account);
    return account.api.sendRequest('POST /account/export');
  }

  return {
    /** Observable `{ status, user, isReauthenticationRequired, account }`. */
    state: manager.state,
    /** Returns the signed-in user's account (see `openAccount`), or null. */
    getAccount,
    /** Restores the stored sign-in and opens its database, without a request. Call it first. */
    start() {
      publicApi = createApiClient(services);
      return manager.restoreAccount();
    },
    authActions: {
      signIn: createSignIn('/auth/login'),
      verifyEmail: createSignIn('/auth/verify'),
      signUp: createPost('/auth/signup'),
      resendCode: createPost('/auth/resend-code'),
      requestPasswordReset: createPost('/auth/password-reset'),
      confirmPasswordReset: createPost('/auth/password-reset/confirm'),
      changePassword,
      deleteAccount,
      signOut,
    },
    teamActions: createTeamActions(getAccount),
    exportAccount,
    /** Cancels the pending requests and closes the database; nothing is erased. */
    close() {
      publicApi?.close();
      return manager.closeAccount();
    },
  };
}
