import { createReadWriteQueue } from './createReadWriteQueue';

/** Enqueues one task for each of `names`, and resolves with the order of their starts and ends. */
async function runTasks(names) {
  const { enqueueRead, enqueueWrite } = createReadWriteQueue();
  const log = [];
  const results = names.map(name =>
    (name.startsWith('read') ? enqueueRead : enqueueWrite)(async () => {
      log.push(`start ${name}`);
      await new Promise(resolve => setTimeout(resolve));
      log.push(`end ${name}`);
    }),
  );
  await Promise.all(results);
  return log.join(', ');
}

test('runs consecutive reads together', async () => {
  expect(await runTasks(['read1', 'read2'])).toBe('start read1, start read2, end read1, end read2');
});

test('runs a write alone, between the earlier and the later read', async () => {
  expect(await runTasks(['read1', 'write', 'read2'])).toBe(
    'start read1, end read1, start write, end write, start read2, end read2',
  );
});

test('runs the next task after a failed one', async () => {
  const { enqueueRead, enqueueWrite } = createReadWriteQueue();

  await expect(enqueueWrite(() => Promise.reject(new Error('Failed')))).rejects.toThrow('Failed');

  expect(await enqueueRead(() => 'result')).toBe('result');
});
