import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ALERT_TYPES } from '../../rules/alertTypes.js';
import { assessMachine, MACHINE_FILTERS } from '../../rules/machines/assessment.js';
import { MemoryFleet } from '../../memory/memoryFleet.js';
import { toReadings } from '../../rules/reports/readings.js';
import { DAY, HOUR, MINUTE, SECOND } from '../../rules/time/units.js';
import { loadMachines } from '../detection/stateTable.js';
import { writeHistory } from '../demo/pastReports.js';
import { inventFleet } from '../demo/inventedFleet.js';
import { SimulatedRelay } from '../demo/relay.js';
import { setUpDemo } from '../demo/setUp.js';
import { SimulatedMachine } from '../demo/simulatedMachine.js';
import { machinesOf } from '../fleet/importPlan.js';
import { startWorld } from './support/world.js';

async function startSimulation(t, count, { seed = '1', start } = {}) {
  const world = await startWorld(t, { machines: [], start });
  const rows = inventFleet(count, seed);
  const { signIn, machines, token } = await setUpDemo(world.database, rows, { seed });
  const phone = world.client((await world.client().call('POST', '/sessions', signIn)).token);
  const relay = new SimulatedRelay(machines, { url: world.service.url, token, clock: world.clock });
  return { world, phone, relay };
}

async function wholeHistory(phone) {
  const alerts = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await phone.get(`/alerts?limit=500${cursor && `&cursor=${cursor}`}`);
    alerts.push(...page.alerts);
    cursor = page.nextCursor;
  }
  return alerts;
}

test('the default fleet starts with every kind of trouble, and a month of alerts', async (t) => {
  const { world, phone } = await startSimulation(t, 48);
  const { machines } = await phone.get('/machines');
  const assessed = machines.map((machine) => assessMachine(machine, world.clock.now()));
  for (const [name, matches] of Object.entries(MACHINE_FILTERS)) {
    assert.ok(['mine', 'paused'].includes(name) || assessed.some(matches), name);
  }
  assert.ok(assessed.filter(({ severity }) => severity === 'ok').length > 24);
  assert.equal(assessed.filter(({ reported }) => !reported).length, 2);
  assert.ok(new Set(machines.map(({ timezone }) => timezone)).size >= 5);
  assert.ok(new Set(machines.map((each) => each.accountId + each.storeNumber)).size < 48);

  const alerts = await wholeHistory(phone);
  assert.deepEqual(new Set(alerts.map(({ type }) => type)), new Set(ALERT_TYPES));
  assert.ok(alerts.at(-1).createdAt < world.at(-29 * DAY));
  assert.ok(alerts.some(({ read }) => !read));
});

for (const start of ['2027-01-06T03:00:00Z', '2027-07-06T12:00:00Z']) {
  test(`at ${start} it has closed stores, an unsteady machine and a power cut`, async (t) => {
    const { world, phone } = await startSimulation(t, 48, { start });
    const { machines } = await phone.get('/machines');
    assert.ok(machines.some(({ status }) => status?.storeClosed));
    const { alerts } = await phone.get('/alerts?limit=200');
    assert.ok(alerts.filter(({ reason }) => reason === 'unsteady').length > 10);

    await world.pass(6 * MINUTE);
    const [{ message }] = await phone.ring();
    assert.match(message, /^\d+ machines offline/);
  });
}

for (const [count, seed, start] of [
  [1, 'a', '2027-03-14T09:30:00Z'],
  [48, '1', '2027-01-06T14:00:00Z'],
  [400, 'b', '2027-11-07T23:59:00Z'],
]) {
  test(`with ${count} machines, nothing old rings, and something new does in a minute`, async (t) => {
    const { world, phone, relay } = await startSimulation(t, count, { seed, start });
    assert.deepEqual(await phone.ring(), []);
    const rung = [];
    for (let turn = 0; turn < 59; turn++) {
      world.clock.advance(SECOND);
      await relay.takeTurn();
      rung.push(...(await phone.ring()));
    }
    assert.ok(rung.some(({ type }) => type === 'cleaning_overdue'));

    const counted = (await wholeHistory(phone))
      .filter(({ delivered, type }) => delivered && type !== 'cleaning_overdue')
      .map(({ deliveredAt }) => Date.parse(deliveredAt))
      .sort((a, b) => a - b);
    assert.ok(counted.slice(5).every((at, index) => at - counted[index] >= HOUR));
  });
}

test('a history that skips heartbeats is the one that every heartbeat would give', async (t) => {
  const rows = machinesOf(inventFleet(8, 'x'));
  const world = await startWorld(t, { machines: rows });
  const now = world.clock.now();
  const start = now - 20 * DAY;
  const simulate = (row) => new SimulatedMachine(row, { seed: 'x', start });
  await writeHistory(world.database, rows.map(simulate), { alertsFrom: start, now });

  const fleet = new MemoryFleet();
  fleet.addUser('user');
  for (const row of rows) {
    fleet.addMachine(row);
    fleet.grant('user', row.id, start);
    const machine = simulate(row);
    for (let at = start; ; at = Math.min(at + 5 * MINUTE, machine.nextEventAt, now)) {
      const reports = [machine.reportAt(at) ?? []].flat();
      fleet.monitor(row.id, toReadings(reports, { arrivedAt: at, fromRelay: true }), at);
      if (at === now) break;
    }
    const [{ state }] = await loadMachines(world.database, [row.id]);
    const essence = ({ slots, lastCleanedAt, score }) => ({ slots, lastCleanedAt, score });
    assert.deepEqual(essence(state), essence(fleet.machines.get(row.id).state));
  }
  const stories = (alerts) =>
    alerts.map((alert) => `${+new Date(alert.createdAt)} ${alert.message}`).sort();
  const expected = stories([...fleet.users.get('user').alerts.values()]);
  assert.ok(expected.length > 20);
  assert.deepEqual(stories(await wholeHistory(world.phone)), expected);
});

test('the relay keeps what it could not send, and sends it when the server is back', async (t) => {
  const { world, phone, relay } = await startSimulation(t, 1);
  await world.stop();
  world.clock.advance(16 * MINUTE);
  await assert.rejects(relay.takeTurn());
  await world.start();
  relay.url = world.service.url;
  await relay.takeTurn();
  assert.equal((await phone.get('/machines/BL-1001')).status.lastCleanedAt, world.at(-MINUTE));
});
