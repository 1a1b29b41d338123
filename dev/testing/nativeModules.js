// Importing this file registers stand-ins for the native halves of the libraries in src/native, so
// that a test runs each library's real JavaScript. Import it before the code under test.
// Method names and result shapes follow each library's codegen specification.
import { randomBytes } from 'node:crypto';

import { NativeModules } from 'react-native';

import { createNodeSqlite } from '../fakes/nodeSqlite';

export const stores = { files: new Map(), keychain: new Map(), settings: new Map() };

const sqlite = createNodeSqlite();
const eventEmitter = { addListener() {}, removeListeners() {} };
const listFilesUnder = directory =>
  [...stores.files.keys()].filter(filePath => filePath.startsWith(`${directory}/`));

function openDatabase({ name }) {
  let connection;
  return {
    async execute(sql, params) {
      connection ??= sqlite.open(name);
      return { rows: await (await connection).execute(sql, params) };
    },
    close() {},
    delete: () => sqlite.remove(name),
  };
}

export const nativeModules = {
  NativeRNFBTurboApp: {
    ...eventEmitter,
    getConstants: () => ({ NATIVE_FIREBASE_APPS: [], FIREBASE_RAW_JSON: '{}' }),
  },
  OPSQLite: {
    getConstants: () => ({ IOS_LIBRARY_PATH: '/Library' }),
    install() {
      global.__OPSQLiteProxy = { open: openDatabase };
      return true;
    },
  },
  ReactNativeFs: {
    getConstants: () => ({ CachesDirectoryPath: '/caches' }),
    exists: async directory => listFilesUnder(directory).length > 0,
    mkdir: async () => {},
    readDir: async directory =>
      listFilesUnder(directory).map(filePath => ({
        name: filePath.slice(directory.length).split('/')[1],
      })),
    unlink: async directory => listFilesUnder(directory).forEach(key => stores.files.delete(key)),
    writeFile: async (filePath, base64) => {
      stores.files.set(filePath, Buffer.from(base64, 'base64').toString('utf8'));
    },
  },
  RNAsyncStorage: {
    legacy_multiGet: async keys => keys.map(key => [key, stores.settings.get(key) ?? null]),
    legacy_multiSet: async pairs => pairs.forEach(pair => stores.settings.set(...pair)),
    legacy_multiRemove: async keys => keys.forEach(key => stores.settings.delete(key)),
  },
  RNBootSplash: { hide: jest.fn(async () => {}) },
  RNCConfigModule: { getConfig: () => ({ config: { API_URL: 'https://api.gridcall.test' } }) },
  RNCNetInfo: {
    ...eventEmitter,
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
  },
  RNGetRandomValues: { getRandomBase64: length => randomBytes(length).toString('base64') },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getAllGenericPasswordServices: async () => [...stores.keychain.keys()],
    getGenericPasswordForOptions: async ({ service }) => stores.keychain.get(service) ?? false,
    async setGenericPasswordForOptions(options, username, password) {
      stores.keychain.set(options.service, { username, password, options });
      return { service: options.service, storage: 'keychain' };
    },
    resetGenericPasswordForOptions: async ({ service }) => stores.keychain.delete(service),
  },
  RNLocalize: { getTimeZone: jest.fn(() => 'Europe/Berlin') },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: true, message: 'OK' })),
  },
};

Object.assign(NativeModules, nativeModules);

export function resetNativeModules() {
  Object.values(stores).forEach(store => store.clear());
  jest.clearAllMocks();
}
