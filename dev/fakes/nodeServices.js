import { createFakeClock } from './clock.js';
import { createConnectivityFetch, createFakeConnectivity } from './connectivity.js';
import { createMemoryStorage } from './memoryStorage.js';
import { createNodeSqlite } from './nodeSqlite.js';
import { createRecordingServices } from './recordingServices.js';

/**
 * One device's services for Node, without the two UI components. `overrides` replaces members.
 * Passing the result to a second client acts as a restart: the database and storage persist.
 */
export function createNodeServices({
  now,
  timeZone = 'Europe/Berlin',
  fetch = globalThis.fetch,
  ...overrides
} = {}) {
  const connectivity = createFakeConnectivity();
  return {
    apiUrl: 'http://api.gridcall.test',
    appVersion: '1.0.0',
    clock: createFakeClock({ now, timeZone }),
    connectivity,
    fetch: createConnectivityFetch(connectivity, fetch),
    secureStorage: createMemoryStorage(),
    settingsStorage: createMemoryStorage(),
    sqlite: createNodeSqlite(),
    ...createRecordingServices(),
    ...overrides,
  };
}
