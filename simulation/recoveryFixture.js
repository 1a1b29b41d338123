import pg from 'pg';
import { createAccount } from '../dev/api/account.mjs';
import { buildCreate } from '../dev/api/changes.mjs';
import { storeSignIn } from '../dev/api/storeSignIn';
import { createNodeServices } from '../dev/fakes/nodeServices';
import { queryMaintenanceDatabase } from '../dev/postgres.mjs';
import { getEventDetail } from '../src/database/eventQueries';
import { listOutboxEntries } from '../src/database/outboxQueries';
import { createClient } from '../src/sync/createClient';

export const getDatabaseName = backend => new URL(backend.databaseUrl).pathname.slice(1);

/** A signed-in client of `user` that has synced once. */
export async function openDevice(user) {
  const services = createNodeServices({ apiUrl: user.backend.apiUrl });
  await storeSignIn(services, user);
  const client = createClient({ services });
  await client.start();
  const account = client.getAccount();
  await account.sync();
  return {
    ...account,
    client,
    listOutbox: () => account.read(listOutboxEntries),
    /** Resolves with undefined when the device lacks the event. */
    async listSessionTitles(event) {
      const detail = await account.read(getEventDetail, { eventId: event.id });
      return detail?.sessions.map(session => session.title).sort();
    },
    saveSessions: (event, titles) =>
      account.saveChanges(
        titles.map(title => buildCreate('session', { eventId: event.id, title })),
      ),
  };
}

/** A manager and a crew member with one device each, and a published event without sessions. */
export async function createTeamWithDevices(backend) {
  const manager = await createAccount(backend);
  const crew = await createAccount(backend);
  const team = await manager.createTeam();
  const membership = await manager.addMember(team, crew);
  const event = await manager.createTeamEvent(team, {}, [membership]);
  const [managerDevice, crewDevice] = await Promise.all([manager, crew].map(openDevice));
  return { manager, team, membership, event, managerDevice, crewDevice };
}

/**
 * Starts a sync, and runs `interrupt` while the server is inside the queued change at `changeIndex`.
 * An uncommitted record of the same changeId holds the server there. Resolves with the sync's result.
 */
export async function interruptPush(backend, device, changeIndex, interrupt) {
  const { id: changeId } = (await device.listOutbox())[changeIndex];
  const client = new pg.Client({ connectionString: backend.databaseUrl });
  // `interrupt` can end this connection too.
  client.on('error', () => {});
  await client.connect();
  try {
    await client.query('BEGIN');
    await client.query('INSERT INTO change_records (user_id, id) VALUES ($1, $2)', [
      device.userId,
      changeId,
    ]);
    const result = device.sync();
    const waiterQuery = `SELECT pg_sleep(0.02), EXISTS (SELECT FROM pg_locks
      WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))) AS "hasWaiter"`;
    let hasWaiter = false;
    while (!hasWaiter) {
      [{ hasWaiter }] = (await client.query(waiterQuery)).rows;
    }
    await interrupt();
    return await result;
  } finally {
    await client.end();
  }
}

/**
 * Copies the database, and resolves with a function that puts the copy in its place. A template
 * copy needs no PostgreSQL client program, unlike pg_dump.
 */
export async function backUpDatabase(backend) {
  const name = getDatabaseName(backend);
  await backend.stopApi();
  await queryMaintenanceDatabase(`CREATE DATABASE ${name}_backup TEMPLATE ${name}`);
  await backend.restartApi();
  return async function restoreDatabase() {
    await backend.stopApi();
    await queryMaintenanceDatabase(`DROP DATABASE ${name} WITH (FORCE)`);
    await queryMaintenanceDatabase(`ALTER DATABASE ${name}_backup RENAME TO ${name}`);
    await backend.restartApi();
  };
}
