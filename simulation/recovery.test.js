import { createAccount } from '../dev/api/account.mjs';
import { buildCreate } from '../dev/api/changes.mjs';
import { queryMaintenanceDatabase } from '../dev/postgres.mjs';
import { startTestBackend } from '../dev/testBackend.mjs';
import {
  backUpDatabase,
  createTeamWithDevices,
  getDatabaseName,
  interruptPush,
  openDevice,
} from './recoveryFixture';

const TITLES = ['Stint 1', 'Stint 2', 'Stint 3', 'Stint 4', 'Stint 5'];

let backend;

beforeAll(async () => {
  backend = await startTestBackend();
});

afterAll(() => backend?.stop());

async function allowConnections(isAllowed) {
  const name = getDatabaseName(backend);
  await queryMaintenanceDatabase(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);
  await queryMaintenanceDatabase(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND application_name = 'gridcall'`,
    [name],
  );
}

test.each([
  ['the server is killed', () => backend.stopApi(), () => backend.restartApi()],
  ['PostgreSQL ends its connections', () => allowConnections(false), () => allowConnections(true)],
])('applies each queued change once after %s mid-push', async (_, interrupt, recover) => {
  const { event, managerDevice, crewDevice } = await createTeamWithDevices(backend);
  await managerDevice.saveSessions(event, TITLES);

  const { error } = await interruptPush(backend, managerDevice, 2, interrupt);
  await recover();
  await crewDevice.sync();

  expect(error).not.toBeNull();
  expect(await crewDevice.listSessionTitles(event)).toEqual(['Stint 1', 'Stint 2']);

  await managerDevice.sync();
  await crewDevice.sync();

  expect(await managerDevice.listOutbox()).toEqual([]);
  expect(await managerDevice.listSessionTitles(event)).toEqual(TITLES);
  expect(await crewDevice.listSessionTitles(event)).toEqual(TITLES);
});

describe('after an older copy of the database is restored', () => {
  let edited;
  let lostEvent;
  let removed;
  let refreshed;
  let newcomerDevice;

  /** Makes the next request refresh the tokens, as after 15 minutes. */
  async function expireAccessToken({ api }) {
    await api.setTokenPair({ ...(await api.getTokenPair()), accessToken: 'expired' });
  }

  // Each test has its own team, so that they share one backup and one restore.
  beforeAll(async () => {
    [edited, removed, refreshed] = await Promise.all(
      [0, 1, 2].map(() => createTeamWithDevices(backend)),
    );
    await edited.manager.create('session', { eventId: edited.event.id, title: 'Before backup' });
    const restoreDatabase = await backUpDatabase(backend);

    await edited.manager.create('session', { eventId: edited.event.id, title: 'After backup' });
    lostEvent = await edited.manager.createTeamEvent(edited.team, {}, [edited.membership]);
    await Promise.all([edited.managerDevice.sync(), edited.crewDevice.sync()]);
    await edited.managerDevice.saveSessions(lostEvent, ['Queued in a lost event']);
    await edited.managerDevice.saveSessions(edited.event, ['Queued']);

    await removed.manager.update('membership', removed.membership.id, { status: 'removed' });
    await removed.crewDevice.sync();

    await expireAccessToken(refreshed.managerDevice);
    await refreshed.managerDevice.sync();
    await refreshed.managerDevice.saveSessions(refreshed.event, ['Queued']);

    newcomerDevice = await openDevice(await createAccount(backend));
    await newcomerDevice.saveChanges([buildCreate('personalBlock')]);

    await restoreDatabase();
  });

  test('devices converge on the restored rows plus the queued changes', async () => {
    const { event, managerDevice, crewDevice } = edited;

    await managerDevice.sync();
    await crewDevice.sync();

    for (const device of [managerDevice, crewDevice]) {
      expect(await device.listSessionTitles(event)).toEqual(['Before backup', 'Queued']);
      expect(await device.listSessionTitles(lostEvent)).toBeUndefined();
    }
  });

  test('a queued change that needs a lost row stays listed as rejected', async () => {
    await edited.managerDevice.sync();

    expect(await edited.managerDevice.listOutbox()).toMatchObject([
      { title: 'Queued in a lost event', status: 'rejected', errorCode: 'NOT_FOUND' },
    ]);
  });

  test('a member who was removed after the backup receives the event again', async () => {
    const { event, crewDevice } = removed;
    expect(await crewDevice.listSessionTitles(event)).toBeUndefined();

    await crewDevice.sync();

    expect(await crewDevice.listSessionTitles(event)).toEqual([]);
  });

  test('a device with a newer refresh token sends its queue after a sign-in', async () => {
    const { manager, event, managerDevice, crewDevice } = refreshed;
    await expireAccessToken(managerDevice);
    await managerDevice.sync();
    expect(managerDevice.client.state.getState().isReauthenticationRequired).toBe(true);

    const { email, password } = manager;
    await managerDevice.client.authActions.signIn({ email, password });
    await managerDevice.sync();
    await crewDevice.sync();

    expect(await crewDevice.listSessionTitles(event)).toEqual(['Queued']);
  });

  test('a device of an account that is newer than the backup keeps its queue', async () => {
    const { error } = await newcomerDevice.sync();

    expect(error.code).toBe('INVALID_REFRESH_TOKEN');
    expect(await newcomerDevice.listOutbox()).toMatchObject([{ status: 'waiting' }]);
  });
});
