import { createNodeSqlite } from './nodeSqlite';

async function openWithRow(sqlite) {
  const connection = await sqlite.open('account');
  await connection.execute('CREATE TABLE laps (lap_count)');
  await connection.execute('INSERT INTO laps VALUES (?)', [44]);
  return connection;
}

test('keeps committed rows and drops an open transaction on close', async () => {
  const sqlite = createNodeSqlite();
  const connection = await openWithRow(sqlite);
  await connection.execute('BEGIN');
  await connection.execute('DELETE FROM laps');
  await connection.close();

  const reopened = await sqlite.open('account');

  expect(await reopened.execute('SELECT * FROM laps')).toEqual([{ lap_count: 44 }]);
});

test('opens an empty database after remove', async () => {
  const sqlite = createNodeSqlite();
  await openWithRow(sqlite);
  await sqlite.remove('account');

  const reopened = await sqlite.open('account');

  expect(await reopened.execute('SELECT name FROM sqlite_master')).toEqual([]);
});
