// One suite of route shapes and error codes, for the in-memory server and the real one.
import { createMemoryServer } from '../memoryServer/createMemoryServer';
import { startTestBackend } from '../testBackend.mjs';
import { describeAccountRoutes } from './accountRoutes';
import { withResponseValidation } from './responseValidation';
import { describeSyncRoutes } from './syncRoutes';
import { describeTeamRoutes } from './teamRoutes';

async function startAlternatingBackend() {
  const backend = await startTestBackend({ processCount: 2 });
  let requestCount = 0;
  return {
    ...backend,
    fetch(url, options) {
      requestCount += 1;
      return fetch(url.replace(backend.apiUrl, backend.apiUrls[requestCount % 2]), options);
    },
  };
}

describe.each([
  ['in-memory server', createMemoryServer],
  ['real server', startTestBackend],
  ['two real servers with alternating requests', startAlternatingBackend],
])('%s', (_name, startBackend) => {
  // Filled before the first test, so that the route suites can hold the object from the start.
  const backend = {};

  beforeAll(async () => {
    Object.assign(backend, withResponseValidation(await startBackend()));
  });
  afterAll(() => backend.stop?.());

  describeAccountRoutes(backend);
  describeTeamRoutes(backend);
  describeSyncRoutes(backend);
});
