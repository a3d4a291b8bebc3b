import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../rules/time/units.js';
import { issueCode } from '../users/oneTimeCodes.js';
import { applyRetention } from '../operations/retention.js';
import { countRows } from '../storage/tables.js';
import { machineIds, startWorld } from './support/world.js';

const purge = ({ service }, signal = new AbortController().signal) =>
  applyRetention(service, signal);

/** Machines that go offline once and come back, and that need no cleaning for a year. */
async function afterOneOutage(t, count) {
  const ids = machineIds(count);
  const machines = ids.map((id) => ({ id, cleaningIntervalHours: 8760 }));
  const world = await startWorld(t, { machines });
  const cleanings = [{ at: world.at(), result: 'complete' }];
  await world.report(ids.map((machineId) => ({ machineId, cleanings })));
  await world.pass(11 * MINUTE);
  await world.phone.ring();
  await world.report(ids.map((machineId) => ({ machineId })));
  return world;
}

async function passWithPhoneInUse(world, days) {
  for (let left = days; left > 0; left -= 15) {
    await world.pass(Math.min(left, 15) * DAY);
    await world.phone.ring();
  }
  await world.service.runJobs();
}

test('a resolved alert goes after 90 days; an open one stays, and never rings again', async (t) => {
  const world = await afterOneOutage(t, 1);
  await passWithPhoneInUse(world, 90);
  const [resolved, open] = await world.phone.alerts();
  assert.ok(resolved.resolvedAt && !open.resolvedAt && open.delivered);

  await world.pass(MINUTE);
  assert.deepEqual(await world.phone.alerts(), [open]);
  await passWithPhoneInUse(world, 30);
  assert.deepEqual(await world.phone.alerts(), [open]);
  assert.deepEqual(await world.phone.ask(), []);
  assert.equal(await countRows(world.database, 'offers'), 0);
});

test('a short outage goes after 400 days, and the cleaning log reads the same for good', async (t) => {
  const world = await startWorld(t);
  const from = world.at().slice(0, 10);
  await world.report({ machineId: 'BL-42', cleanings: [{ at: world.at(), result: 'complete' }] });
  for (const silence of [HOUR, 3 * DAY]) {
    await world.pass(silence);
    await world.report({ machineId: 'BL-42' });
  }
  const path = `/cleaning-log.csv?from=${from}&to=${world.at(-DAY).slice(0, 10)}`;
  const readLog = async () => (await world.addDevice(world.phone.user)).get(path);
  const log = await readLog();
  assert.match(log, /Complete[^]*No data/);

  const countOutages = async () => {
    const problems = world.database.db.selectFrom('problems').select('id');
    return (await problems.where('type', '=', 'offline').execute()).length;
  };
  await world.pass(396 * DAY);
  assert.equal(await countOutages(), 3);
  await world.pass(3000 * DAY);
  assert.equal(await countOutages(), 2);
  assert.equal(await readLog(), log);
});

test('sessions, codes and attempts go once they have lapsed, and not before', async (t) => {
  const world = await startWorld(t);
  const tables = ['sessions', 'oneTimeCodes', 'attempts'];
  const counts = () => Promise.all(tables.map((table) => countRows(world.database, table)));
  await issueCode(world.database, world.phone.user.id);
  await world.phone.send('POST', '/machine-access', { machineId: 'BL-42', code: 'wrong' });
  await world.pass(9 * MINUTE);
  assert.deepEqual(await counts(), [1, 1, 1]);
  await world.pass(29 * DAY);
  assert.deepEqual(await counts(), [1, 0, 0]);
  await world.pass(DAY);
  assert.deepEqual(await counts(), [0, 0, 0]);
});

test('a backlog goes in batches, which stop when the server does', async (t) => {
  const world = await afterOneOutage(t, 1000);
  await world.addUser('owner@example.com');
  world.clock.advance(91 * DAY);

  const stopping = new AbortController();
  const write = world.database.write.bind(world.database);
  t.mock.method(world.database, 'write', (work) => write(work).finally(() => stopping.abort()));
  await purge(world, stopping.signal);
  assert.equal(await countRows(world.database, 'alerts'), 500);

  await purge(world);
  assert.equal(await countRows(world.database, 'alerts'), 0);
  assert.deepEqual(world.logs.at(-1).removed, { alerts: 500, offers: 1, sessions: 2 });
});

test('a clock that is a year fast for a while removes nothing', async (t) => {
  const world = await afterOneOutage(t, 1);
  const tables = ['alerts', 'problems', 'sessions'];
  const counts = () => Promise.all(tables.map((table) => countRows(world.database, table)));
  world.clock.step(500 * DAY);
  await world.service.engine.catchUp();
  const before = await counts();
  await purge(world);
  assert.deepEqual(await counts(), before);
});
