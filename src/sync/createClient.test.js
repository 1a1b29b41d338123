import { createErrorResponse, createScriptedServer } from '../../dev/testing/sync/scriptedServer';
import { createSyncedDevice, PULL, PUSH } from '../../dev/testing/sync/testDevice';

const REFRESH = 'POST /auth/refresh';

function refuseRefresh(server, code) {
  server.expireAccessTokens();
  server.intercept(REFRESH, () => createErrorResponse(401, code));
}

async function createRefusedDevice() {
  const { device, server } = await createSyncedDevice();
  const blockId = await device.create('personalBlock');
  refuseRefresh(server, 'INVALID_REFRESH_TOKEN');
  await device.sync();
  return { device, server, blockId };
}

async function getStoredState(device) {
  const { sqlite, secureStorage, settingsStorage } = device.services;
  return {
    status: device.client.state.getState().status,
    databaseNames: sqlite.listNames(),
    tokenPair: await secureStorage.getItem('tokenPair'),
    account: await settingsStorage.getItem('account'),
  };
}

const ERASED_STATE = { status: 'signedOut', databaseNames: [], tokenPair: null, account: null };

test('starts from the cache with an expired token and no network', async () => {
  const { device, server } = await createSyncedDevice();
  server.expireAccessTokens();
  device.services.connectivity.setConnected(false);

  await device.restart();
  await device.sync();

  expect(device.client.state.getState().status).toBe('signedIn');
  expect(await device.listEvents()).toHaveLength(1);
  expect(device.getStatus()).toMatchObject({
    isOffline: true,
    hasSyncedThisLaunch: false,
    lastSyncedAt: expect.stringMatching(/^2027-05-01T08:0/),
  });
});

test('starts without a request or a keychain read', async () => {
  const { device, server } = await createSyncedDevice();
  const readSecureItem = jest.spyOn(device.services.secureStorage, 'getItem');

  await device.restart();

  expect([server.requests, readSecureItem.mock.calls]).toEqual([[], []]);
});

test('keeps the cache and the queue when the refresh token is refused', async () => {
  const { device } = await createRefusedDevice();

  await device.restart();

  expect(device.client.state.getState()).toMatchObject({
    status: 'signedIn',
    isReauthenticationRequired: true,
  });
  expect(await device.listEvents()).toHaveLength(1);
  expect(device.getStatus().waitingCount).toBe(1);
});

test('makes no further request with a refused token', async () => {
  const { device, server } = await createRefusedDevice();

  await device.sync();

  expect(server.requests.map(({ route }) => route)).toEqual([PUSH, REFRESH]);
});

test('sends the queue when the same user signs in again', async () => {
  const { device, server, blockId } = await createRefusedDevice();

  await device.signIn();
  await device.sync();

  expect(server.getRow(blockId)).toBeDefined();
  expect(device.client.state.getState().isReauthenticationRequired).toBe(false);
});

test("neither shows nor sends one account's data under another", async () => {
  const { device } = await createRefusedDevice();
  device.server = createScriptedServer({ email: 'sam@gridcall.test' });

  await device.signIn();
  await device.sync();

  expect([await device.listEvents(), await device.listBlocks()]).toEqual([[], []]);
  expect(device.server.listRequests(PUSH)).toEqual([]);
});

test('asks for a sign-in when a restored phone has the cache and no tokens', async () => {
  const { device } = await createSyncedDevice();
  await device.services.secureStorage.removeItem('tokenPair');
  await device.restart();

  await device.sync();

  expect(device.client.state.getState().isReauthenticationRequired).toBe(true);
});

test('erases the device when the account was deleted', async () => {
  const { device, server } = await createSyncedDevice();
  refuseRefresh(server, 'ACCOUNT_DELETED');

  await device.sync();

  expect(await getStoredState(device)).toEqual(ERASED_STATE);
});

test('erases the device at the next launch when the deletion follows a refusal', async () => {
  const { device, server } = await createRefusedDevice();
  refuseRefresh(server, 'ACCOUNT_DELETED');

  await device.restart();
  await device.sync();

  expect(await getStoredState(device)).toEqual(ERASED_STATE);
});

test('erases the device on sign-out without a network', async () => {
  const { device } = await createSyncedDevice();
  device.services.connectivity.setConnected(false);

  await device.client.authActions.signOut();

  expect(await getStoredState(device)).toEqual(ERASED_STATE);
});

test('stores no token from a refresh that is answered after sign-out', async () => {
  const { device, server } = await createSyncedDevice();
  server.expireAccessTokens();
  const signedOut = new Promise(resolve => {
    server.intercept(REFRESH, async ({ respond }) => {
      await device.client.authActions.signOut();
      resolve();
      return respond();
    });
  });

  await Promise.all([device.sync(), signedOut]);

  expect(await getStoredState(device)).toEqual(ERASED_STATE);
  expect(device.services.calls.recordError).toEqual([]);
});

test('keeps everything when account deletion is refused', async () => {
  const { device, server } = await createSyncedDevice();
  const details = [{ id: 'team-id', name: 'Nordkamm Racing' }];
  server.intercept('POST /account/delete', () => createErrorResponse(409, 'LAST_MANAGER', details));

  await expect(
    device.client.authActions.deleteAccount({ password: 'password' }),
  ).rejects.toMatchObject({ code: 'LAST_MANAGER', status: 409, details });

  expect(await device.listEvents()).toHaveLength(1);
});

test('uses the new tokens after a password change', async () => {
  const { device, server } = await createSyncedDevice();

  await device.client.authActions.changePassword({ currentPassword: 'a', newPassword: 'b' });
  await device.sync();

  expect(server.listRequests(PULL)[0].accessToken).toBe('access-2');
});

test('sends waiting changes before leaving a team, and pulls afterwards', async () => {
  const { device, server, team } = await createSyncedDevice();
  await device.update('team', team.id, { name: 'Nordkamm' });

  await device.client.teamActions.leaveTeam(team.id);

  const routes = server.requests.map(({ route }) => route);
  expect([routes[0], ...routes.slice(-2)]).toEqual([PUSH, `POST /teams/${team.id}/leave`, PULL]);
});
