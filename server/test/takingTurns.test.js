import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { PIECE_SIZE, writeInBatches } from '../storage/batches.js';
import { openDatabase } from '../storage/database.js';
import { runInTurns, takingTurns } from '../takingTurns.js';
import { scratchDatabase } from './support/database.js';

/** Time moves only by the test's word, and by `tick` at each look. A ticking thread seems busy. */
function mockTime(t, tick = 0) {
  const time = { now: performance.now() };
  t.mock.method(performance, 'now', () => (time.now += tick));
  return time;
}

function countTurns(t) {
  const turns = { count: 0 };
  let next = setImmediate(function count() {
    turns.count++;
    next = setImmediate(count);
  });
  t.after(() => clearImmediate(next));
  return turns;
}

test('jobs resume in separate turns: the smallest share first, then in the order they came', async (t) => {
  mockTime(t);
  const [turns, resumed] = [countTurns(t), new Map()];
  const job = (name, share) => takingTurns(share)().then(() => resumed.set(name, turns.count));
  await Promise.all([job('export'), job('sync'), job('reports', 1)]);
  assert.deepEqual([...resumed.keys()], ['reports', 'export', 'sync']);
  assert.equal(new Set(resumed.values()).size, 3);
});

test('a busy thread gives others their share of a piece, and then resumes the job', async (t) => {
  const time = mockTime(t, 1);
  const giveWay = takingTurns(3);
  const endedAt = (time.now += 20);
  await giveWay();
  assert.equal(Math.floor((time.now - endedAt) / 20), 3);
});

test('connections that queued up during a piece are accepted before the next', async (t) => {
  const scratch = await scratchDatabase(null);
  const path = join(scratch.folder, 'socket');
  const accepted = [];
  const server = createServer((socket) => accepted.push(socket.destroy())).listen(path);
  await once(server, 'listening');
  t.after(() => once(server.close(), 'close').then(scratch.drop));
  mockTime(t, 1);
  for (let count = 0; count < 6; count++) connect(path).resume();
  await takingTurns(1)();
  assert.equal(accepted.length, 6);
});

test('a generator gives way after a long step, and not after a short one', async (t) => {
  const [time, turns] = [mockTime(t), countTurns(t)];
  function* steps() {
    const gaveWay = [];
    for (const ms of [1, 1, 50, 1]) {
      const before = turns.count;
      time.now += ms;
      yield;
      gaveWay.push(turns.count > before);
    }
    return gaveWay;
  }
  assert.deepEqual(await runInTurns(steps()), [false, false, true, false]);
});

for (const [msAPiece, transactions] of [
  [0, 1],
  [6, 3],
  [50, 5],
]) {
  test(`transactions for five pieces of ${msAPiece} ms: ${transactions}`, async (t) => {
    const scratch = await scratchDatabase();
    const database = await openDatabase(scratch.location);
    t.after(() => database.close().then(scratch.drop));
    const time = mockTime(t);
    const items = [...new Array(4 * PIECE_SIZE + 1).keys()];
    const [written, versions] = [[], new Set()];
    await writeInBatches(database, items, (tx, batch) => {
      time.now += msAPiece;
      written.push(...batch);
      versions.add(tx.version);
    });
    assert.deepEqual([written, versions.size], [items, transactions]);
  });
}
