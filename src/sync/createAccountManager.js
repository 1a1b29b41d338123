import {
  readStoredAccount,
  removeStoredAccount,
  removeTokenPair,
  writeStoredAccount,
} from '../auth/authStorage.js';
import { getDatabaseName } from '../database/openDatabase.js';
import { createTaskQueue } from '../domain/createTaskQueue.js';
import { createStore } from '../domain/observable.js';
import { openAccount } from './openAccount.js';

const SIGNED_OUT_STATE = {
  status: 'signedOut',
  user: null,
  isReauthenticationRequired: false,
  account: null,
};

/** Holds the sign-in state and its open account. Transitions run one at a time. */
export function createAccountManager(services) {
  const state = createStore({ ...SIGNED_OUT_STATE, status: 'loading' });
  const enqueueTask = createTaskQueue();

  /** Runs `task` unless `account` was closed or replaced in the meantime. */
  const enqueueIfCurrent = (account, task) =>
    enqueueTask(() => (state.getState().account === account ? task() : undefined));

  function publishState(nextState) {
    state.setState(nextState);
    services.crashReporter.setUserId(nextState.user?.id ?? null);
  }

  // The stored account is removed last: after a crash in between, the app asks for a sign-in
  // instead of leaving a database that nothing would erase.
  const eraseAccount = account =>
    enqueueIfCurrent(account, async () => {
      try {
        await account.close();
        await services.sqlite.remove(getDatabaseName(account.userId));
        await removeTokenPair(services);
        await removeStoredAccount(services);
      } finally {
        publishState(SIGNED_OUT_STATE);
      }
    });

  const updateReauthentication = account =>
    enqueueIfCurrent(account, async () => {
      const isReauthenticationRequired = account.api.isRefused();
      if (isReauthenticationRequired !== state.getState().isReauthenticationRequired) {
        state.setState({ isReauthenticationRequired });
        await writeStoredAccount(services, state.getState());
      }
    });

  async function openUserAccount(user) {
    const account = await openAccount({
      services,
      user,
      onRefusal: code =>
        code === 'ACCOUNT_DELETED' ? eraseAccount(account) : updateReauthentication(account),
    });
    // A successful sync withdraws a sign-in request that was stored by an earlier launch.
    account.subscribeToCompletions(({ error }) => {
      if (!error) {
        updateReauthentication(account).catch(services.crashReporter.recordError);
      }
    });
    return account;
  }

  const restoreAccount = () =>
    enqueueTask(async () => {
      const storedAccount = await readStoredAccount(services);
      if (!storedAccount) {
        publishState(SIGNED_OUT_STATE);
        return;
      }
      const account = await openUserAccount(storedAccount.user);
      publishState({ status: 'signedIn', ...storedAccount, account });
    });

  // Another user's database is closed but kept: its outbox is sent when that user signs in again.
  const activateAccount = ({ user, accessToken, refreshToken }) =>
    enqueueTask(async () => {
      const previousAccount = state.getState().account;
      const isSameUser = previousAccount?.userId === user.id;
      const account = isSameUser ? previousAccount : await openUserAccount(user);
      try {
        await account.api.setTokenPair({ accessToken, refreshToken });
        await writeStoredAccount(services, { user, isReauthenticationRequired: false });
      } catch (error) {
        if (!isSameUser) {
          await account.close();
        }
        throw error;
      }
      publishState({ status: 'signedIn', user, isReauthenticationRequired: false, account });
      if (isSameUser) {
        account.requestSync();
      } else {
        await previousAccount?.close();
      }
    });

  const closeAccount = () => enqueueTask(() => state.getState().account?.close());

  return { state, restoreAccount, activateAccount, eraseAccount, closeAccount };
}
