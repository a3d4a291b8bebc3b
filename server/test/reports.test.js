import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../rules/time/units.js';
import { addRelay } from '../fleet/relays.js';
import { startWorld } from './support/world.js';

const detail = (world) => world.phone.get('/machines/BL-42');

test('a machine that never reported has no status; a heartbeat alone gives it one', async (t) => {
  const world = await startWorld(t);
  assert.deepEqual([(await detail(world)).status, (await detail(world)).slots], [null, []]);
  const reply = await world
    .machine('BL-42')
    .call('POST', '/reports', { machineId: 'BL-42', extra: 1 });
  assert.deepEqual(reply, { accepted: 1, rejected: [], warnings: [] });
  const { status, slots } = await detail(world);
  assert.deepEqual([status.online, status.lastHeartbeat, slots.length], [true, world.at(), 8]);
});

test('fields left out keep their values, and quantities are clamped and logged', async (t) => {
  const world = await startWorld(t);
  const send = (slot) => world.report({ machineId: 'BL-42', slots: [{ slot: 2, ...slot }] });
  await send({
    flavorName: ' Chai ',
    quantityPct: 50,
    expiresAt: '2027-02-01T00:00:00-06:00',
    parLevelPct: 10,
  });
  await send({ quantityPct: 140 });
  assert.deepEqual((await detail(world)).slots[1], {
    slot: 2,
    flavorName: 'Chai',
    quantityPct: 100,
    expiresAt: '2027-02-01T06:00:00.000Z',
    parLevelPct: 10,
  });
  assert.match(JSON.stringify(world.logs), /BL-42: .*quantityPct is outside 0-100 .*got 140/);
});

test('a report that names no machine is refused with its cause, and does not block the others', async (t) => {
  const world = await startWorld(t);
  const faults = [
    [{}, /machineId is missing/],
    [{ machineId: ['BL-42'] }, /machineId must be of type string/],
    [null, /A report must be of type object/],
  ];
  for (const [report, cause] of faults) {
    const { status, body } = await world.relay.send('POST', '/reports', report);
    assert.equal(status, 400);
    assert.match(body.message, cause);
  }
  assert.equal((await detail(world)).status, null);

  const reply = await world.report([...faults.map(([report]) => report), { machineId: 'BL-42' }]);
  assert.equal(reply.accepted, 1);
  assert.deepEqual(
    reply.rejected.map(({ index }) => index),
    [...faults.keys()],
  );
  assert.equal((await detail(world)).status.online, true);
});

test('broken JSON and oversized requests are refused', async (t) => {
  const { relay } = await startWorld(t);
  const broken = await relay.send('POST', '/reports', '{"machineId":');
  assert.deepEqual([broken.status, broken.body.message], [400, 'The body is not valid JSON']);
  const many = await relay.send('POST', '/reports', new Array(1001).fill({ machineId: 'BL-42' }));
  assert.equal(many.status, 400);
  assert.match(many.body.message, /at most 1000 reports/);
});

test('a token reports only for its own machines', async (t) => {
  const world = await startWorld(t, { machines: ['BL-42', { id: 'X', accountName: 'Other' }] });
  const accountRelay = world.client(await addRelay(world.database, 'other', 'other'));
  const statusOf = async (client, machineId) =>
    (await client.send('POST', '/reports', { machineId })).status;
  assert.equal(await statusOf(world.client('nonsense'), 'BL-42'), 401);
  assert.equal(await statusOf(world.phone, 'BL-42'), 401);
  assert.equal(await statusOf(world.machine('X'), 'BL-42'), 403);
  assert.equal(await statusOf(accountRelay, 'BL-42'), 403);
  assert.equal(await statusOf(world.relay, 'unknown'), 403);
  assert.equal(await statusOf(accountRelay, 'X'), 200);
  assert.equal((await detail(world)).status, null);
});

test("the heartbeat is the arrival for a machine's token, and the stated time for a relay's", async (t) => {
  const world = await startWorld(t);
  const report = (ago) => ({ machineId: 'BL-42', at: world.at(-ago) });
  const heartbeat = async () => (await detail(world)).status.lastHeartbeat;
  await world.report(report(5 * MINUTE));
  await world.report(report(8 * MINUTE));
  assert.equal(await heartbeat(), world.at(-5 * MINUTE));
  await world.machine('BL-42').call('POST', '/reports', report(HOUR));
  assert.equal(await heartbeat(), world.at());
  await world.report(report(-DAY));
  assert.equal(await heartbeat(), world.at());
});
