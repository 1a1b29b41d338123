import { createNodeSqlite } from '../../dev/fakes/nodeSqlite';
import { listEvents } from './eventQueries';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';
import { appendChanges, listWaitingChanges } from './outboxRepository';
import { insertRecords } from './recordRepository';

const NOTES_TABLE = ['CREATE TABLE notes (text TEXT)'];

const select = (database, sql) => database.read(execute => execute(sql));
const insertNote = execute => execute("INSERT INTO notes (text) VALUES ('kept')");

async function createSqliteWithNote() {
  const sqlite = createNodeSqlite();
  const database = await openDatabase(sqlite, 'test', [NOTES_TABLE]);
  await database.write(insertNote);
  await database.close();
  return sqlite;
}

test('migrates an empty database to the current schema version', async () => {
  const database = await openDatabase(createNodeSqlite(), 'test');

  expect(await select(database, 'PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

test('keeps the rows and the outbox of schema version 1', async () => {
  const sqlite = createNodeSqlite();
  const previous = await openDatabase(sqlite, 'test', MIGRATIONS.slice(0, 1));
  const row = { id: 'e1', teamId: null, name: 'Spa', startDate: '2027-05-07' };
  const record = { entity: 'event', entityId: 'e1', scopeKey: 'event:e1' };
  const change = { ...record, changeId: 'c1', operation: 'create', fields: row, summary: {} };
  await previous.write(async execute => {
    await insertRecords(execute, [{ ...record, row, isQueued: true }]);
    await appendChanges(execute, [{ ...change, updatedAt: '2027-05-01T08:00:00.000Z' }]);
  });
  await previous.close();

  const database = await openDatabase(sqlite, 'test');

  expect(await database.read(execute => listEvents(execute, { userId: 'u1' }))).toMatchObject([
    { ...row, isQueued: true },
  ]);
  expect(await database.read(listWaitingChanges)).toMatchObject([change]);
});

test('keeps temporary data in memory', async () => {
  const database = await openDatabase(createNodeSqlite(), 'test');

  expect(await select(database, 'PRAGMA temp_store')).toEqual([{ temp_store: 2 }]);
});

test('applies only the new migrations and keeps the rows', async () => {
  const sqlite = await createSqliteWithNote();

  const database = await openDatabase(sqlite, 'test', [
    NOTES_TABLE,
    ['ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1'],
  ]);

  expect(await select(database, 'SELECT * FROM notes')).toEqual([{ text: 'kept', rank: 1 }]);
});

test('leaves the previous schema and rows after a failed migration', async () => {
  const sqlite = await createSqliteWithNote();

  await expect(
    openDatabase(sqlite, 'test', [NOTES_TABLE, ['DELETE FROM notes', 'DROP TABLE missing']]),
  ).rejects.toMatchObject({ message: 'no such table: missing' });

  const database = await openDatabase(sqlite, 'test', [NOTES_TABLE]);
  expect(await select(database, 'SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
});

test('refuses a database from a later app version', async () => {
  await expect(openDatabase(await createSqliteWithNote(), 'test', [])).rejects.toThrow(
    'Database schema version 1 exceeds supported version 0',
  );
});

test('hides a failing transaction from a concurrent read', async () => {
  const database = await openDatabase(createNodeSqlite(), 'test', [NOTES_TABLE]);

  const [write, read] = await Promise.allSettled([
    database.write(async execute => {
      await insertNote(execute);
      throw new Error('Injected failure');
    }),
    select(database, 'SELECT * FROM notes'),
  ]);

  expect([write.status, read.value]).toEqual(['rejected', []]);
});

test('commits a queued write before it closes', async () => {
  const sqlite = createNodeSqlite();
  const database = await openDatabase(sqlite, 'test', [NOTES_TABLE]);

  await Promise.all([database.write(insertNote), database.close()]);

  const reopened = await openDatabase(sqlite, 'test', [NOTES_TABLE]);
  expect(await select(reopened, 'SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
});
