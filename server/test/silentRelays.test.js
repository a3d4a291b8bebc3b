import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../rules/time/units.js';
import { machineIds, startWorld } from './support/world.js';

const IDS = machineIds(5);

async function silentRelaysSince(world, cursor) {
  const { machines } = await world.phone.get(`/machines?since=${cursor}`);
  return Object.fromEntries(machines.map(({ id, status }) => [id, status.silentRelay]));
}

test('a relay that reports in turns is named from its first offline machine on, until it is back', async (t) => {
  const world = await startWorld(t, { machines: IDS });
  for (const machineId of [...IDS, ...IDS]) await world.pass(MINUTE, [machineId]);
  let { cursor } = await world.phone.get('/machines');
  await world.pass(6.5 * MINUTE);
  assert.deepEqual(await silentRelaysSince(world, cursor), { M1: 'test' });
  assert.equal((await world.phone.alerts())[0].silentRelay, 'test');

  ({ cursor } = await world.phone.get('/machines'));
  await world.report({ machineId: 'M5' });
  assert.deepEqual(await silentRelaysSince(world, cursor), { M1: null });
});

test('a relay that goes on reporting every 5 minutes is not blamed for a dead machine', async (t) => {
  const world = await startWorld(t, { machines: IDS });
  await world.pass(5 * MINUTE, IDS);
  await world.pass(5 * MINUTE, IDS);
  await world.pass(5 * MINUTE, IDS.slice(1));
  await world.pass(5 * MINUTE + 1);
  const { status, problems } = await world.phone.get('/machines/M1');
  assert.deepEqual([problems[0].type, status.silentRelay], ['offline', null]);
});

test('a machine that has gone over to its own token does not blame its old relay', async (t) => {
  const world = await startWorld(t, { machines: ['M1', 'M2'] });
  await world.pass(MINUTE, ['M1', 'M2']);
  await world.machine('M1').call('POST', '/reports', { machineId: 'M1' });
  const { cursor } = await world.phone.get('/machines');
  await world.pass(11 * MINUTE);
  assert.deepEqual(await silentRelaysSince(world, cursor), { M1: null, M2: 'test' });
});
