// Measures a first sync over a slow link: npm run measure:slow-link -- [--kbits N]
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { createAccount } from '../dev/api/account.mjs';
import { buildCreate } from '../dev/api/changes.mjs';
import { createNodeServices } from '../dev/fakes/nodeServices.js';
import { exitWithMessage, requirePostgres, requireServerPackages } from '../dev/prerequisites.mjs';
import { startTestBackend } from '../dev/testBackend.mjs';
import { getEventDetail, listEvents } from '../src/database/eventQueries.js';
import { createClient } from '../src/sync/createClient.js';
import { startThrottlingProxy } from './throttlingProxy.mjs';

const EVENT_COUNT = 40;
const PAST_EVENT_COUNT = 10;
const ROW_COUNT = 100;
const MAX_SYNC_COUNT = 20;
const DAY_MS = 86_400_000;
const ROW_INTERVAL_MS = 30 * 60_000;

const toInstant = epochMs => new Date(epochMs).toISOString();

// Random text compresses worse than a real timetable's, so the result is not optimistic.
const createRandomText = length => randomBytes(length / 2).toString('hex');

/** Creates one event a week for `crew`, and returns the next one. */
async function seedSeason(manager, crew) {
  const team = await manager.createTeam();
  const membership = await manager.addMember(team, crew);
  const events = [];
  for (let index = 0; index < EVENT_COUNT; index += 1) {
    const startMs = Date.now() + ((index - PAST_EVENT_COUNT) * 7 + 3) * DAY_MS;
    const [startDate, endDate] = [0, 2].map(day => toInstant(startMs + day * DAY_MS).slice(0, 10));
    const event = await manager.createTeamEvent(team, { startDate, endDate }, [membership]);
    const rows = Array.from({ length: ROW_COUNT }, (_, rowIndex) =>
      buildCreate('scheduleItem', {
        eventId: event.id,
        title: createRandomText(16),
        location: createRandomText(8),
        note: createRandomText(24),
        startsAt: toInstant(startMs + rowIndex * ROW_INTERVAL_MS),
        endsAt: toInstant(startMs + (rowIndex + 1) * ROW_INTERVAL_MS),
        assigneeIds: rowIndex % 3 === 0 ? [membership.id] : [],
      }),
    );
    await manager.push(rows);
    events.push(event);
  }
  return events[PAST_EVENT_COUNT];
}

async function measureFirstSync(proxy, { email, password }, nextEvent) {
  const client = createClient({ services: createNodeServices({ apiUrl: proxy.url }) });
  await client.start();
  await client.authActions.signIn({ email, password });
  const account = client.getAccount();
  const pages = [];
  const startMs = performance.now();
  account.subscribeToDataChanges(async () => {
    const detail = await account.read(getEventDetail, { eventId: nextEvent.id });
    pages.push({
      seconds: Number(((performance.now() - startMs) / 1000).toFixed(1)),
      kilobytes: Math.round(proxy.getReceivedByteCount() / 1000),
      eventCount: (await account.read(listEvents)).length,
      nextEventRowCount: detail?.scheduleItems.length ?? 0,
    });
  });

  let syncCount = 0;
  let error;
  do {
    syncCount += 1;
    ({ error } = await account.sync());
  } while (error?.isTimeout && syncCount < MAX_SYNC_COUNT);
  await client.close();

  console.table(pages);
  console.log(`Syncs that timed out: ${syncCount - 1}`);
  assert.ifError(error);
  assert.equal(pages.at(-1).eventCount, EVENT_COUNT);
  assert.equal(pages.find(page => page.eventCount > 0).nextEventRowCount, ROW_COUNT);
}

const { values } = parseArgs({ options: { kbits: { type: 'string', default: '100' } } });
const bitsPerSecond = Number(values.kbits) * 1000;
if (!(bitsPerSecond > 0)) {
  exitWithMessage(`--kbits must be a positive number, and is "${values.kbits}".`);
}
requireServerPackages();
await requirePostgres();
const backend = await startTestBackend();
const targetPort = Number(new URL(backend.apiUrl).port);
const proxy = await startThrottlingProxy({ targetPort, bitsPerSecond });
try {
  const crew = await createAccount(backend);
  const nextEvent = await seedSeason(await createAccount(backend), crew);
  console.log(`First sync of ${EVENT_COUNT} events of ${ROW_COUNT} rows at ${values.kbits} kbit/s`);
  await measureFirstSync(proxy, crew, nextEvent);
} finally {
  proxy.stop();
  await backend.stop();
}
