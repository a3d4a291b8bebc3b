import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { ReportQueue } from '../detection/reportQueue.js';

const LONG_AFTER = 1000;

function queueOnTestClock(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const queue = new ReportQueue();
  const add = (count, job = { size: 1 }) => {
    for (let added = 0; added < count; added++) queue.add({ ...job });
  };
  /** Starts a take. Its `jobs` stay undefined while it waits. */
  async function take() {
    const taking = {};
    queue.take().then((jobs) => (taking.jobs = jobs));
    await nextTurn();
    return taking;
  }
  const pass = (ms) => nextTurn(t.mock.timers.tick(ms));
  return { queue, add, take, pass };
}

test('a lone sender does not wait', async (t) => {
  const { add, take } = queueOnTestClock(t);
  for (let round = 0; round < 5; round++) {
    add(1);
    assert.equal((await take()).jobs.length, 1);
  }
});

test('a commit waits for as many requests as the last one held, but not for long', async (t) => {
  const { add, take, pass } = queueOnTestClock(t);
  add(3);
  await take();
  add(1);
  const filled = await take();
  assert.equal(filled.jobs, undefined);
  add(2);
  await pass(0);
  assert.equal(filled.jobs.length, 3);

  add(1);
  const unfilled = await take();
  await pass(LONG_AFTER);
  assert.equal(unfilled.jobs.length, 1);
});

test('an urgent job ends the wait', async (t) => {
  const { add, take, pass } = queueOnTestClock(t);
  add(3);
  await take();
  add(1);
  const taking = await take();
  add(1, { size: 0, isUrgent: true });
  await pass(0);
  assert.equal(taking.jobs.length, 2);
});

test('a long queue goes in bounded commits, in order, with no request split', async (t) => {
  const { queue, take, pass } = queueOnTestClock(t);
  const jobs = Array.from({ length: 10 }, (_, number) => ({ number, size: 300 }));
  for (const job of jobs) queue.add(job);
  const commits = [];
  while (!queue.isEmpty) {
    const taking = await take();
    await pass(LONG_AFTER);
    commits.push(taking.jobs);
  }
  assert.deepEqual(commits.flat(), jobs);
  assert.ok(commits.every(({ length }) => length <= 4));
  assert.equal(queue.reports, 0);
});
