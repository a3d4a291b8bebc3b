import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '../../rules/time/units.js';
import { machineIds, startWorld } from './support/world.js';

const machinesOf = (alerts) => alerts.map(({ machineId }) => machineId);
const tagsOf = async (device) => (await device.alerts()).map(({ delivery }) => delivery);
const times = (count, value) => new Array(count).fill(value);

async function startFleet(t, options) {
  const world = await startWorld(t, { machines: machineIds(12), ...options });
  const raise = (fields) => (ids) =>
    world.report(ids.map((machineId) => ({ machineId, ...fields() })));
  const cleaned = (ago) => () => ({ cleanings: [{ at: world.at(-ago), result: 'complete' }] });
  return Object.assign(world, {
    makeOffline: raise(() => ({ at: world.at(-10 * MINUTE - 1) })),
    makeDue: raise(cleaned(24 * HOUR)),
    makeOverdue: raise(cleaned(28 * HOUR)),
  });
}

test('of seven warnings five ring and two are throttled; overdue cleaning still rings', async (t) => {
  const world = await startFleet(t);
  await world.makeDue(machineIds(7));
  assert.equal((await world.phone.ring()).length, 5);
  assert.deepEqual(await tagsOf(world.phone), [...times(5, 'delivered'), ...times(2, 'throttled')]);
  assert.equal((await world.phone.get('/alerts/changes')).heldBack, 2);

  await world.makeOverdue(['M8']);
  assert.deepEqual(machinesOf(await world.phone.ring()), ['M8']);
});

test('a place is free again after exactly 60 minutes, and held warnings stay held', async (t) => {
  const world = await startFleet(t);
  await world.makeDue(machineIds(6));
  await world.phone.ring();
  await world.pass(HOUR - 1, machineIds(6));
  await world.makeDue(['M7']);
  assert.deepEqual(await world.phone.ring(), []);
  await world.pass(1);
  await world.makeDue(['M8']);
  assert.deepEqual(machinesOf(await world.phone.ring()), ['M8']);
});

test('alerts ring worst first: overdue, critical, then by score', async (t) => {
  const world = await startFleet(t);
  await world.makeDue(['M1', 'M2']);
  await world.makeOffline(['M3']);
  await world.makeOverdue(['M4']);
  await world.report({ machineId: 'M2', slots: [{ slot: 1, flavorName: 'Chai', quantityPct: 9 }] });
  assert.deepEqual(machinesOf(await world.phone.ring()), ['M4', 'M3', 'M2', 'M1']);
});

test("held critical alerts catch up while three places are free, or in a warning's place", async (t) => {
  const world = await startFleet(t);
  await world.makeOffline(machineIds(10));
  await world.phone.ring();
  const waiting = await world.phone.call('POST', '/deliveries', { permission: 'granted' });
  assert.equal(waiting.nextCheckAt, world.at(HOUR));

  await world.pass(HOUR);
  assert.deepEqual(machinesOf(await world.phone.ring()), ['M6', 'M7', 'M8']);
  await world.makeDue(['M11']);
  assert.deepEqual(machinesOf(await world.phone.ring()), ['M9']);
  assert.equal((await tagsOf(world.phone)).at(-1), 'throttled');
});

test('a restart raises nothing again and leaves the throttle full', async (t) => {
  const world = await startFleet(t);
  await world.makeOffline(machineIds(5));
  await world.phone.ring();
  await world.restart(MINUTE);
  await world.makeOffline(['M6']);
  assert.deepEqual(await world.phone.ring(), []);
  assert.deepEqual(await tagsOf(world.phone), [...times(5, 'delivered'), 'throttled']);
});

test('unmuting, watching again or switching a type back on replays nothing', async (t) => {
  const world = await startFleet(t);
  const { phone } = world;
  const setAll = async (isOn) => {
    await phone.call('PATCH', '/machine-access/M1', { muted: !isOn });
    await phone.call('PATCH', '/machine-access/M2', { muted: !isOn });
    await phone.call('PATCH', '/machine-access/M3', { watched: isOn });
    await phone.call('PUT', '/preferences', { typesEnabled: { cleaning_due: isOn } });
  };
  await world.makeOffline(['M1']);
  await phone.ring();
  await setAll(false);
  await world.makeOffline(['M2', 'M3']);
  await world.makeDue(['M4']);
  await setAll(true);
  assert.deepEqual(await phone.ring(), []);
  assert.deepEqual(await tagsOf(phone), ['delivered', ...times(3, 'muted')]);
});

test('quiet hours hold from their start to just before their end, in the user’s zone', async (t) => {
  const world = await startFleet(t, { start: '2027-01-06T21:59:00-06:00' });
  const quiet = { quietStart: '22:00', quietEnd: '07:00', timezone: 'America/Chicago' };
  await world.phone.call('PUT', '/preferences', quiet);
  const gaps = [0, 2 * HOUR + 30 * SECOND, 30 * SECOND, 7 * HOUR];
  const rung = [];
  for (const [index, gap] of gaps.entries()) {
    await world.pass(gap, machineIds(index));
    await world.makeDue([`M${index + 1}`]);
    rung.push(...(await world.phone.ring()));
  }
  const due = (alerts) => alerts.filter(({ type }) => type === 'cleaning_due');
  assert.deepEqual(machinesOf(due(rung)), ['M1', 'M4']);
  assert.deepEqual(
    due(await world.phone.alerts()).map(({ suppressedReason }) => suppressedReason),
    ['none', 'quiet_hours', 'quiet_hours', 'none'],
  );
  const overdue = rung.filter(({ type }) => type === 'cleaning_overdue');
  assert.deepEqual(machinesOf(overdue), ['M1', 'M2', 'M3']);
});

test('an unanswered alert is offered again, undelivered, without a second place', async (t) => {
  const world = await startFleet(t);
  await world.makeOffline(machineIds(5));
  const offered = await world.phone.ask();
  assert.deepEqual(await tagsOf(world.phone), times(5, 'waiting'));
  assert.deepEqual(await world.phone.ask(), offered);
  await world.pass(5 * MINUTE);
  assert.deepEqual(await world.phone.ring(), offered);
  assert.deepEqual(await world.phone.ring(), []);
});

test('a refusal or denied permission uses no place and leaves other devices alone', async (t) => {
  const world = await startFleet(t);
  const tab = await world.addDevice(world.phone.user);
  await world.makeOffline(['M1', 'M2', 'M3']);
  await tab.answer(await tab.ask(), false);
  await world.makeOffline(['M4', 'M5']);
  assert.deepEqual(await tab.ask('denied'), []);
  assert.deepEqual(await tagsOf(tab), times(5, 'in_app_only'));
  assert.deepEqual(await tab.ask(), []);
  assert.deepEqual(machinesOf(await world.phone.ring()), machineIds(5));
});

test('a second device gets what the first showed, but after an hour only if critical', async (t) => {
  const world = await startFleet(t);
  const [tab, tablet] = [
    await world.addDevice(world.phone.user),
    await world.addDevice(world.phone.user),
  ];
  await world.makeOffline(['M1']);
  await world.makeDue(['M2']);
  await tab.ring();
  assert.deepEqual(machinesOf(await world.phone.ring()), ['M1', 'M2']);
  await world.pass(HOUR, ['M2']);
  assert.deepEqual(machinesOf(await tablet.ring()), ['M1']);
});

test('a read alert does not ring, and two syncs at once share the last place', async (t) => {
  const world = await startFleet(t);
  await world.makeOffline(machineIds(4));
  await world.phone.ring();
  await world.makeOffline(['M5', 'M6', 'M7']);
  const read = (await world.phone.alerts()).find(({ machineId }) => machineId === 'M5');
  await world.phone.call('PATCH', '/alerts', { ids: [read.id], read: true });
  const offers = await Promise.all([world.phone.ask(), world.phone.ask()]);
  assert.deepEqual(offers.map(machinesOf), [['M6'], ['M6']]);
});

test('a mass outage rings five and settles the rest', async (t) => {
  const ids = machineIds(1200);
  const world = await startFleet(t, { machines: ids });
  await world.makeOffline(ids.slice(0, 600));
  await world.makeOffline(ids.slice(600));
  assert.equal((await world.phone.ring()).length, 5);
  assert.deepEqual(await world.phone.ring(), []);
  assert.equal((await world.phone.get('/alerts/changes')).heldBack, 1195);
});
