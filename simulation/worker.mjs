// Runs seeds one at a time on a database of its own. run.mjs sends `{ seed, isShrinking }`, and
// receives `{ seed, counts, failure }`.
import { on } from 'node:events';
import fc from 'fast-check';
import { startBackend } from './backend.mjs';
import { runScenario } from './runScenario.mjs';
import { scenarioArbitrary } from './scenario.mjs';
import { installVirtualTime } from './virtualTime.mjs';

const SHRINK_TIMEOUT_MS = 120_000;

const omitNull = (key, value) => value ?? undefined;

function describeFailure({ errorInstance, counterexample: [scenario] }, isShrinking) {
  const steps = scenario.steps.filter(Boolean).map(step => JSON.stringify(step, omitNull));
  return [errorInstance.stack, ...(isShrinking ? ['Remaining steps:', ...steps] : [])].join('\n');
}

const messages = on(process, 'message');
const backend = await startBackend();
const time = installVirtualTime();

// Ctrl+C reaches the whole process group; the parent then ends the run, and the database is dropped.
process.on('SIGINT', () => {});

for await (const [{ seed, isShrinking }] of messages) {
  if (seed === undefined) {
    break;
  }
  const counts = [];
  const counters = { increment: (group, name) => counts.push([group, name]) };
  const result = await fc.check(
    fc.asyncProperty(scenarioArbitrary, scenario =>
      runScenario({ backend, time, counters }, scenario),
    ),
    {
      seed,
      numRuns: 1,
      unbiased: true,
      ...(isShrinking ? { skipAllAfterTimeLimit: SHRINK_TIMEOUT_MS } : { endOnFailure: true }),
    },
  );
  process.send({ seed, counts, failure: result.failed && describeFailure(result, isShrinking) });
}
await backend.stop();
process.disconnect();
