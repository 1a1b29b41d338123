import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { ENTITIES } from '../src/entities.js';
import { dumpTables, listTables } from './support/databaseScan.js';
import { operations } from './support/openApi.js';
import { useSyncServer } from './support/syncServer.js';
import { buildPush, createValidChanges, createValidRequests } from './support/validRequests.js';

const SEED = 20270508;
const ROUTE_RUN_COUNT = 40;
const ENTITY_RUN_COUNT = 80;
const MAX_URL_VALUE_LENGTH = 2_000;
// JSON.stringify overflows the stack on deep nesting, so a marker is replaced in the JSON text.
const NESTING_MARKER = '<nested>';
const NESTED_JSON = `${'['.repeat(50_000)}${']'.repeat(50_000)}`;
// A refusal counts an attempt or records its outcome, and the mail worker runs concurrently.
const BOOKKEEPING_TABLES = /^pgboss\.|\.(rate_limits|email_codes|queued_mails|change_records)$/;

const malformedValues = fc.oneof(
  fc.constantFrom(undefined, null, true, -1, 1.5, 1e308, '', ' ', [], [null], {}, { toString: 1 }),
  fc.constantFrom('\0', 'a\0b', '\ud800', "'); DROP TABLE users; --", '__proto__', 'constructor'),
  fc.constantFrom('2027-02-30', '0000-01-01', '9999-12-31', '2199-12-31', '1900-01-01', '24:60'),
  fc.constantFrom('2027-05-08T25:00:00Z', '0000-01-01T00:00:00.000Z', '1900-01-01T00:00:00.000Z'),
  fc.constantFrom('Europe/Atlantis', '+01:00', '00000000-0000-4000-8000-000000000000'),
  fc.constantFrom('a'.repeat(1_001), 'a'.repeat(1_100_000), NESTING_MARKER),
  fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })),
);

const server = useSyncServer();
let requestFixture, changeFixture, dataTables;

beforeAll(async () => {
  requestFixture = await createValidRequests(server);
  changeFixture = await createValidChanges(server);
  dataTables = (await listTables(server.pool)).filter(table => !BOOKKEEPING_TABLES.test(table));
});

/** Lists the key path of every value inside `value`. */
function listPaths(value) {
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);
}

/** Generates copies of `original` in which one value, at any depth, is malformed. */
function generateMutations(original) {
  return fc.tuple(fc.constantFrom(...listPaths(original)), malformedValues).map(([path, value]) => {
    const copy = structuredClone(original);
    path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
    return copy;
  });
}

function encodeUrlValue(value) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.slice(0, MAX_URL_VALUE_LENGTH).toWellFormed());
}

function sendRequest({ method, path }, { params, query, body }, account) {
  const url = path.replaceAll(/\{(\w+)\}/g, (match, name) => encodeUrlValue(params?.[name]));
  const queryString = Object.entries(Object(query))
    .slice(0, 3)
    .map(([name, value]) => `${encodeUrlValue(name)}=${encodeUrlValue(value)}`)
    .join('&');
  const json = JSON.stringify(body)?.replace(`"${NESTING_MARKER}"`, NESTED_JSON);
  return server.request(method, `${url}?${queryString}`, { account }).type('json').send(json);
}

async function expectCleanResponse(operation, request, account) {
  // Otherwise most runs would stop at a rate limit, before the code under test.
  await server.pool.query('DELETE FROM rate_limits');
  const rowsBefore = await dumpTables(server.pool, dataTables);

  const { status, body } = await sendRequest(operation, request, account);

  expect(status).toBeLessThan(500);
  expect(body.code).not.toBe('UNAUTHORIZED');
  if (status >= 400) expect(body.code).toMatch(/^[A-Z_]+$/);
  if (status >= 400 || body.results?.every(result => result.status !== 'applied')) {
    expect(await dumpTables(server.pool, dataTables)).toEqual(rowsBefore);
  }
}

it.each(operations)('$method $path has a well-formed request to mutate', async operation => {
  const { manager, requests } = requestFixture;

  const { body } = await sendRequest(operation, requests[operation.operationId], manager);

  expect(['VALIDATION_FAILED', 'MALFORMED_REQUEST']).not.toContain(body.code);
});

it.each(operations)('$method $path gives no 5xx and no partial write', async operation => {
  const { manager, requests } = requestFixture;
  const property = fc.asyncProperty(generateMutations(requests[operation.operationId]), request =>
    expectCleanResponse(operation, request, manager),
  );

  await fc.assert(property, { seed: SEED, numRuns: ROUTE_RUN_COUNT });
});

it.each(Object.keys(ENTITIES))('a pushed %s gives no 5xx and no partial write', async entity => {
  const { manager, changes } = changeFixture;
  const pushOperation = operations.find(({ operationId }) => operationId === 'pushChanges');
  const mutations = changes
    .filter(change => change.entity === entity)
    .map(({ changeId, ...change }) => generateMutations(change));
  const property = fc.asyncProperty(fc.oneof(...mutations), change => {
    // New ids, so that a run is neither a replay nor a duplicate of an earlier run.
    const ids = { changeId: randomUUID() };
    if (change.operation === 'create') ids.entityId = randomUUID();
    return expectCleanResponse(pushOperation, { body: buildPush({ ...change, ...ids }) }, manager);
  });

  await fc.assert(property, { seed: SEED, numRuns: ENTITY_RUN_COUNT });
});
