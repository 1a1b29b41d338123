// The sync simulation: npm run test:simulation -- [--seeds N] [--first-seed N] [--workers N] [--shrink]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { exitWithMessage, requirePostgres, requireServerPackages } from '../dev/prerequisites.mjs';
import { EDITS } from './edits.mjs';
import { FAULTS } from './network.mjs';
import { TEAM_ACTION_NAMES } from './scenario.mjs';

const QUICK_SEED_COUNT = 20;
const MAX_FAILURE_COUNT = 5;
const PROGRESS_INTERVAL = 100;
// A run of this many seeds fails if it never exercises one of EXPECTED_NAMES.
const FULL_COVERAGE_SEED_COUNT = 200;

const EXPECTED_NAMES = {
  faults: [...Object.keys(FAULTS), 'crash', 'expiredToken', 'revokedToken', 'clockChange'],
  results: ['applied', 'replayed', 'superseded', 'FORBIDDEN', 'NOT_FOUND', 'LAST_MANAGER'],
  actions: [...TEAM_ACTION_NAMES, 'applyAgain', 'discard', 'signInAgain'],
  'applied edits': Object.keys(EDITS),
};

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: String(QUICK_SEED_COUNT) },
      'first-seed': { type: 'string', default: '1' },
      workers: { type: 'string', default: '2' },
      shrink: { type: 'boolean', default: false },
    },
  });
  const parseCount = name =>
    /^[1-9]\d{0,8}$/.test(values[name])
      ? Number(values[name])
      : exitWithMessage(`--${name} must be a positive integer, and is "${values[name]}".`);
  return {
    seedCount: parseCount('seeds'),
    firstSeed: parseCount('first-seed'),
    workerCount: parseCount('workers'),
    isShrinking: values.shrink,
  };
}

const { seedCount, firstSeed, workerCount, isShrinking } = parseOptions();
const totals = Object.fromEntries(
  Object.entries(EXPECTED_NAMES).map(([group, names]) => [
    group,
    new Map(names.map(name => [name, 0])),
  ]),
);
let startedCount = 0;
let passedCount = 0;
let failedCount = 0;
let isInterrupted = false;

function recordResult({ seed, counts, failure }) {
  counts.forEach(([group, name]) => totals[group].set(name, (totals[group].get(name) ?? 0) + 1));
  if (failure) {
    failedCount += 1;
    console.error(`Seed ${seed} failed: ${failure}`);
    console.error(`Replay: npm run test:simulation -- --first-seed ${seed} --seeds 1 [--shrink]\n`);
    return;
  }
  passedCount += 1;
  if (passedCount % PROGRESS_INTERVAL === 0) {
    console.log(`${passedCount} seeds passed`);
  }
}

async function runWorker() {
  const worker = fork(new URL('worker.mjs', import.meta.url));
  const exit = once(worker, 'exit').then(([exitCode]) => {
    if (exitCode !== 0) {
      exitWithMessage(`A simulation worker exited with code ${exitCode}.`);
    }
  });
  while (startedCount < seedCount && failedCount < MAX_FAILURE_COUNT && !isInterrupted) {
    worker.send({ seed: firstSeed + startedCount++, isShrinking });
    const [result] = await once(worker, 'message');
    recordResult(result);
  }
  worker.send({});
  await exit;
}

requireServerPackages();
await requirePostgres();
process.once('SIGINT', () => {
  isInterrupted = true;
});
await Promise.all(Array.from({ length: Math.min(workerCount, seedCount) }, runWorker));

for (const [group, counts] of Object.entries(totals)) {
  console.log(`${group}: ${[...counts].map(([name, count]) => `${name} ${count}`).join(', ')}\n`);
}
console.log(`${passedCount} of ${seedCount} seeds passed, ${failedCount} failed.`);
if (passedCount < seedCount) {
  process.exit(1);
}
const unusedNames = Object.values(totals).flatMap(counts =>
  [...counts.keys()].filter(name => counts.get(name) === 0),
);
if (seedCount >= FULL_COVERAGE_SEED_COUNT && unusedNames.length > 0) {
  exitWithMessage(`No seed exercised: ${unusedNames.join(', ')}.`);
}
