import { createAuthorizedApi } from '../auth/createAuthorizedApi.js';
import { deleteChangeMarksInScopes } from '../database/changeMarkRepository.js';
import { getDatabaseName, openDatabase } from '../database/openDatabase.js';
import { getProfile } from '../database/personalQueries.js';
import { insertRecords } from '../database/recordRepository.js';
import { createEmitter } from '../domain/observable.js';
import { getEventScopeKey, USER_SCOPE_KEY } from '../domain/scopes.js';
import { createAccountStore } from './createAccountStore.js';
import { createSyncEngine } from './createSyncEngine.js';
import { discardChange, queueChanges, requeueChange } from './queueChanges.js';

async function acknowledgeChanges(transaction, eventId) {
  const scopeKey = getEventScopeKey(eventId);
  await deleteChangeMarksInScopes(transaction.execute, [scopeKey]);
  transaction.reportRecords([{ entity: 'changeMark', scopeKey }]);
}

/** Stores the user from the sign-in response, so that the profile exists before the first pull. */
async function ensureProfile(store, user) {
  if (!(await store.read(getProfile, { userId: user.id }))) {
    const record = { entity: 'user', entityId: user.id, scopeKey: USER_SCOPE_KEY, row: user };
    await store.write(({ execute }) => insertRecords(execute, [record]));
  }
}

/** Opens one user's database, HTTP client and sync engine. Makes no request. */
export async function openAccount({ services, user, onRefusal }) {
  const userId = user.id;
  const getNow = () => new Date(services.clock.getNow()).toISOString();
  const database = await openDatabase(services.sqlite, getDatabaseName(userId));
  const store = createAccountStore({ database, userId, getNow });
  const api = createAuthorizedApi({ services, userId, onRefusal });
  const syncRequests = createEmitter();
  let isClosed = false;

  const [engine] = await Promise.all([
    createSyncEngine({
      store,
      api,
      userId,
      getNow,
      // A refused token is presented again once per launch, to learn of a later account deletion.
      canSync: () => !isClosed && !api.isRefused(),
      onUnexpectedError: error => services.crashReporter.recordError(error),
    }),
    ensureProfile(store, user),
  ]);

  async function writeAndRequestSync(task, parameter) {
    await store.write(task, parameter);
    syncRequests.emit();
  }

  return {
    userId,
    api,
    ...engine,
    /** Runs a query of src/database, for example `read(getEventDetail, { eventId })`. */
    read: (query, parameters) => store.read(query, { userId, ...parameters }),
    subscribeToDataChanges: store.subscribe,
    saveChanges: changes => writeAndRequestSync(queueChanges, changes),
    applyAgain: changeId => writeAndRequestSync(requeueChange, changeId),
    discard: changeId => writeAndRequestSync(discardChange, changeId),
    acknowledgeChanges: eventId => store.write(acknowledgeChanges, eventId),
    /** Asks the scheduler, if one is running, for a sync. */
    requestSync: syncRequests.emit,
    subscribeToSyncRequests: syncRequests.subscribe,
    isOpen: () => !isClosed,
    async close() {
      isClosed = true;
      await Promise.all([api.close(), database.close()]);
    },
  };
}
