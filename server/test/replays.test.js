import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildCreate, buildUpdate } from './support/builders.js';
import { useSyncServer } from './support/syncServer.js';

const server = useSyncServer();

const listBlocks = async user => (await user.pullRows('user')).personalBlocks;

describe('replays', () => {
  it('does not apply a replayed update over a later one', async () => {
    const user = await server.createUser();
    const id = await user.create('personalBlock');
    const change = buildUpdate('personalBlock', id, { reason: 'first' });
    await user.push([change, buildUpdate('personalBlock', id, { reason: 'second' })]);

    expect((await user.pushOne(change)).status).toBe('applied');
    expect(await listBlocks(user)).toMatchObject([{ reason: 'second' }]);
  });

  it('returns the first rejection although the change is valid by now', async () => {
    const user = await server.createUser();
    const eventChange = buildCreate('event');
    const change = buildCreate('session', { eventId: eventChange.entityId });
    const [firstResult] = await user.push([change, eventChange]);

    expect(firstResult.code).toBe('NOT_FOUND');
    expect(await user.pushOne(change)).toEqual(firstResult);
  });

  it('applies each change once when replays race the original', async () => {
    const user = await server.createUser();
    const changes = Array.from({ length: 20 }, () => buildCreate('personalBlock'));

    const responses = await Promise.all([1, 2, 3, 4].map(() => user.push(changes)));

    expect(new Set(responses.flat().map(result => result.status))).toEqual(new Set(['applied']));
    expect(await listBlocks(user)).toHaveLength(20);
  });

  it('keeps the changeIds of different users apart', async () => {
    const [first, second] = [await server.createUser(), await server.createUser()];
    const changeId = randomUUID();
    await first.pushOne({ ...buildCreate('personalBlock'), changeId });
    await second.pushOne({ ...buildCreate('personalBlock'), changeId });

    expect(await listBlocks(second)).toHaveLength(1);
  });

  it('answers 5xx to a database failure and applies the change on the retry', async () => {
    const user = await server.createUser();
    const change = buildCreate('personalBlock');
    await server.pool.query('ALTER TABLE personal_blocks RENAME TO unavailable');
    const response = await user.sendPush([change]);
    await server.pool.query('ALTER TABLE unavailable RENAME TO personal_blocks');
    await user.pushOne(change);

    expect(response.status).toBe(500);
    expect(await listBlocks(user)).toHaveLength(1);
  });

  it('acknowledges nothing when a committed change is lost before the response', async () => {
    const user = await server.createUser();
    const changes = [buildCreate('personalBlock'), buildCreate('event')];
    // The second change deletes the record of the first, as a crash between them could.
    await server.pool.query(`
      CREATE FUNCTION delete_record() RETURNS trigger LANGUAGE plpgsql SECURITY DEFINER AS $$
        BEGIN DELETE FROM change_records WHERE id = '${changes[0].changeId}'; RETURN NULL; END $$;
      CREATE TRIGGER delete_record AFTER INSERT ON events EXECUTE FUNCTION delete_record()`);
    onTestFinished(() => server.pool.query('DROP FUNCTION delete_record CASCADE'));

    const response = await user.sendPush(changes);

    expect(response.status).toBe(500);
  });

  it("does not write another user's row in the change after a failed COMMIT", async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    const id = await otherUser.create('personalBlock', { reason: 'family' });
    await server.pool.query(`
      CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN RAISE 'Injected failure'; END $$;
      CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON events INITIALLY DEFERRED
        FOR EACH ROW EXECUTE FUNCTION fail_commit()`);
    onTestFinished(() => server.pool.query('DROP FUNCTION fail_commit CASCADE'));
    const changes = [buildCreate('event'), buildUpdate('personalBlock', id, { reason: 'edited' })];

    const response = await user.sendPush(changes);

    expect(response.status).toBe(500);
    expect(await listBlocks(otherUser)).toMatchObject([{ reason: 'family' }]);
  });

  it('returns the first outcome for a changeId that is repeated in one push', async () => {
    const user = await server.createUser();
    const change = buildCreate('personalBlock');

    const results = await user.push([
      change,
      { ...change, changeId: change.changeId.toUpperCase() },
    ]);

    expect(results.map(result => result.status)).toEqual(['applied', 'applied']);
  });
});
