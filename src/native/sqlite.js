import { mkdir } from '@dr.pogodin/react-native-fs';
import { IOS_LIBRARY_PATH, open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

async function openDatabase(name) {
  // Android's manifest excludes all app data from backups.
  if (Platform.OS === 'android') {
    return open({ name });
  }
  // Excluding the directory also excludes SQLite's journal files, which come and go.
  const location = `${IOS_LIBRARY_PATH}/Databases`;
  await mkdir(location, { NSURLIsExcludedFromBackupKey: true });
  return open({ name, location });
}

export const sqlite = {
  async open(name) {
    const database = await openDatabase(name);
    return {
      execute: async (sql, params) => (await database.execute(sql, params)).rows,
      close: async () => database.close(),
    };
  },

  // op-sqlite deletes only through an open connection. Opening creates a missing file.
  async remove(name) {
    const database = await openDatabase(name);
    database.delete();
  },
};
