import { createErrorResponse } from '../../dev/testing/sync/scriptedServer';
import {
  createSyncedDevice,
  dropRequest,
  dropResponse,
  PULL,
} from '../../dev/testing/sync/testDevice';

const REFRESH = 'POST /auth/refresh';

async function createExpiredDevice() {
  const { device, server } = await createSyncedDevice();
  const blockId = await device.create('personalBlock');
  server.expireAccessTokens();
  return { device, server, blockId };
}

const listPresentedTokens = server =>
  server.listRequests(REFRESH).map(({ body }) => body.refreshToken);

test('sends the queued changes after refreshing an expired token', async () => {
  const { device, server, blockId } = await createExpiredDevice();

  expect(await device.sync()).toEqual({ error: null });
  expect(server.getRow(blockId)).toBeDefined();
});

test('shares one refresh between concurrent requests', async () => {
  const { device, server } = await createExpiredDevice();

  await Promise.all([1, 2, 3].map(() => device.account.api.sendRequest(PULL)));

  expect(listPresentedTokens(server)).toEqual(['refresh-1']);
});

test('retries a request only once', async () => {
  const { device, server } = await createSyncedDevice();
  server.intercept(PULL, () => createErrorResponse(401, 'UNAUTHORIZED'), Infinity);

  await device.sync();

  expect(server.requests.map(({ route }) => route)).toEqual([PULL, REFRESH, PULL]);
});

test('uses the rotated refresh token after a restart', async () => {
  const { device, server } = await createExpiredDevice();
  await device.sync();
  await device.restart();
  server.expireAccessTokens();

  await device.sync();

  expect(listPresentedTokens(server)).toEqual(['refresh-1', 'refresh-2']);
});

test('never presents a refresh token that could not be stored', async () => {
  const { device, server } = await createExpiredDevice();
  jest.spyOn(device.services.secureStorage, 'setItem').mockRejectedValueOnce(new Error('Locked'));

  await device.sync();

  expect(listPresentedTokens(server)).toEqual(['refresh-1', 'refresh-1']);
});

test.each([
  ['is lost', dropResponse],
  ['never starts', dropRequest],
  ['is a 503', () => createErrorResponse(503, 'SERVICE_UNAVAILABLE')],
  ['is a login page with status 401', () => new Response('<html></html>', { status: 401 })],
])('stays signed in with the queue intact when the refresh response %s', async (_, fault) => {
  const { device, server, blockId } = await createExpiredDevice();
  server.intercept(REFRESH, fault, 2);

  await device.sync();
  expect(device.client.state.getState().isReauthenticationRequired).toBe(false);
  expect(device.getStatus().waitingCount).toBe(1);

  await device.sync();
  expect(server.getRow(blockId)).toBeDefined();
});

test('ignores the refusal of a token that a new sign-in has replaced', async () => {
  const { device, server } = await createExpiredDevice();
  server.intercept(REFRESH, async () => {
    await device.signIn();
    return createErrorResponse(401, 'INVALID_REFRESH_TOKEN');
  });

  expect(await device.sync()).toEqual({ error: null });
  expect(device.client.state.getState().isReauthenticationRequired).toBe(false);
});
