import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Job } from '../job.js';

function jobOf(work) {
  const lines = [];
  const write = (fields, message) => lines.push(message);
  return { lines, job: new Job('test', work, { info: write, error: write }) };
}

test('calls made during a run share one more run, and never overlap it', async () => {
  const endings = [];
  const { job } = jobOf(() => new Promise((resolve) => endings.push(resolve)));
  const calls = Promise.all([job.run(), job.run(), job.run()]);
  await nextTurn();
  assert.equal(endings.length, 1);
  endings[0]();
  await nextTurn();
  endings[1]();
  await calls;
  assert.equal(endings.length, 2);
});

test('a failing job is logged when it starts failing and when it recovers', async () => {
  let faultsLeft = 3;
  const { job, lines } = jobOf(() => assert.ok(faultsLeft-- <= 0));
  const failing = [];
  while (failing.length < 5) failing.push(await job.run().then(() => job.isFailing));
  assert.deepEqual(failing, [true, true, true, false, false]);
  assert.deepEqual(lines, ['job failed; it is retried', 'job recovered']);
});

test('a timer skips its turn during a run, and stopping ends both', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  let runs = 0;
  const { job } = jobOf((signal) => {
    runs++;
    return once(signal, 'abort');
  });
  job.every(100);
  t.mock.timers.tick(500);
  await job.stop();
  t.mock.timers.tick(500);
  await job.run();
  assert.equal(runs, 1);
});
