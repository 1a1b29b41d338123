import { mkdir } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

import { sqlite } from './sqlite';

jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn() }));
jest.mock('@op-engineering/op-sqlite', () => ({ IOS_LIBRARY_PATH: '/Library', open: jest.fn() }));

const database = { execute: jest.fn(), close: jest.fn(), delete: jest.fn() };

beforeEach(() => open.mockReturnValue(database));
afterEach(() => jest.restoreAllMocks());

test('returns the rows of a statement with parameters', async () => {
  database.execute.mockResolvedValue({ rowsAffected: 0, rows: [{ name: 'Spa' }] });
  const connection = await sqlite.open('a.db');

  const rows = await connection.execute('SELECT name FROM events WHERE id = ?', ['1']);

  expect(rows).toEqual([{ name: 'Spa' }]);
  expect(database.execute).toHaveBeenCalledWith('SELECT name FROM events WHERE id = ?', ['1']);
});

test('keeps the iOS database in a directory that backups exclude', async () => {
  await sqlite.open('a.db');

  expect(mkdir).toHaveBeenCalledWith('/Library/Databases', { NSURLIsExcludedFromBackupKey: true });
  expect(open).toHaveBeenLastCalledWith({ name: 'a.db', location: '/Library/Databases' });
});

test('passes no location on Android, where op-sqlite rejects an undefined one', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await sqlite.open('a.db');

  expect(open.mock.lastCall).toStrictEqual([{ name: 'a.db' }]);
});

test('rejects when op-sqlite throws synchronously on open', async () => {
  open.mockImplementation(() => {
    throw new Error('could not open database');
  });

  await expect(sqlite.open('a.db')).rejects.toThrow('could not open database');
});

test('deletes the database in the directory where it was created', async () => {
  await sqlite.remove('a.db');

  expect(open).toHaveBeenLastCalledWith({ name: 'a.db', location: '/Library/Databases' });
  expect(database.delete).toHaveBeenCalledTimes(1);
});
