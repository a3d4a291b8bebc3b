import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitKey } from '../../rules/delivery/backlog.js';
import { HOUR, MINUTE, SECOND } from '../../rules/time/units.js';
import { claimDeliveries, updateAlerts } from '../alerts/deliveries.js';
import { summaryAlertIds } from '../alerts/offerTable.js';
import { hasGrantUnderWay, loadPending } from '../alerts/pendingAlerts.js';
import { machineIds, PASSWORD, startWorld } from './support/world.js';

const machinesOf = (alerts) => alerts.map(({ machineId }) => machineId);
const sizesOf = (entries) => entries.map(({ alertIds }) => alertIds.length);
const tagsOf = async (device) => (await device.alerts()).map(({ delivery }) => delivery);
const times = (count, value) => new Array(count).fill(value);
const versionOf = async (world) => (await world.database.service()).version;

async function startFleet(t, options) {
  const world = await startWorld(t, { machines: machineIds(12), ...options });
  const raise = (fields) => async (ids) => {
    for (let start = 0; start < ids.length; start += 1000) {
      const batch = ids.slice(start, start + 1000);
      await world.report(batch.map((machineId) => ({ machineId, ...fields() })));
    }
  };
  const cleaned = (ago) => () => ({ cleanings: [{ at: world.at(-ago), result: 'complete' }] });
  return Object.assign(world, {
    makeOffline: raise(() => ({ at: world.at(-10 * MINUTE - 1), sentAt: world.at() })),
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
  await world.pass(4 * HOUR, machineIds(8));
  assert.equal((await world.phone.get('/alerts/changes')).heldBack, 0);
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

test('the critical alerts ring first and as one, then warnings by score', async (t) => {
  const world = await startFleet(t);
  await world.makeDue(['M1', 'M2']);
  await world.makeOffline(['M3']);
  await world.makeOverdue(['M4']);
  await world.report({ machineId: 'M2', slots: [{ slot: 1, flavorName: 'Chai', quantityPct: 9 }] });
  const rung = await world.phone.ring();
  assert.deepEqual(
    [machinesOf(rung), sizesOf(rung)],
    [
      ['M4', 'M2', 'M1'],
      [2, 1, 1],
    ],
  );
});

test('a restart raises nothing again and leaves the throttle full', async (t) => {
  const world = await startFleet(t);
  await world.makeDue(machineIds(5));
  await world.phone.ring();
  await world.restart(MINUTE);
  await world.makeOffline(['M6']);
  const waiting = await world.phone.call('POST', '/deliveries', { permission: 'granted' });
  assert.deepEqual([waiting.alerts, waiting.nextCheckAt], [[], world.at(59 * MINUTE)]);
  assert.deepEqual(await tagsOf(world.phone), [...times(5, 'delivered'), 'throttled']);

  await world.pass(59 * MINUTE, machineIds(5));
  assert.deepEqual(machinesOf(await world.phone.ring()), ['M6']);
  assert.equal((await world.phone.alerts()).at(-1).suppressedReason, 'none');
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
  await world.makeOverdue(['M1']);
  await phone.ring();
  await setAll(false);
  await world.makeOverdue(['M2', 'M3']);
  await world.makeDue(['M4']);
  await setAll(true);
  assert.deepEqual(await phone.ring(), []);
  assert.deepEqual(await tagsOf(phone), ['delivered', ...times(3, 'muted')]);
  const reasons = (await phone.alerts()).map(({ reason }) => reason);
  assert.deepEqual(reasons, [null, 'muted', 'unwatched', 'type_off']);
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
  assert.equal(rung[1].message, '3 machines overdue for cleaning: all at Store #1234');
});

test('an unanswered notification is offered again, undelivered, without a second place', async (t) => {
  const world = await startFleet(t);
  await world.makeDue(machineIds(5));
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
  await world.makeDue(['M1', 'M2', 'M3']);
  await tab.answer(await tab.ask(), false);
  await world.makeDue(['M4', 'M5']);
  assert.deepEqual(await tab.ask('denied'), []);
  assert.deepEqual(await tagsOf(tab), times(5, 'in_app_only'));
  assert.deepEqual(await tab.ask(), []);
  assert.deepEqual(machinesOf(await world.phone.ring()), machineIds(5));
});

test('a second device gets what the first showed, but after an hour only if critical', async (t) => {
  const world = await startFleet(t);
  const tab = await world.addDevice(world.phone.user);
  const tablet = await world.addDevice(world.phone.user);
  await world.makeOffline(['M1']);
  await world.makeDue(['M2']);
  await tab.ring();
  assert.deepEqual(machinesOf(await world.phone.ring()), ['M1', 'M2']);
  await world.pass(HOUR, ['M2']);
  assert.deepEqual(machinesOf(await tablet.ring()), ['M1']);
});

test('a read alert does not ring, and two devices at once share the last place', async (t) => {
  const world = await startFleet(t);
  const tab = await world.addDevice(world.phone.user);
  await world.makeDue(machineIds(4));
  for (const wait of [0, 25 * MINUTE]) {
    await world.pass(wait, machineIds(4));
    await Promise.all([world.phone.ring(), tab.ring()]);
  }
  await world.makeDue(['M5', 'M6', 'M7']);
  const read = (await world.phone.alerts()).find(({ machineId }) => machineId === 'M5');
  await world.phone.call('PATCH', '/alerts', { ids: [read.id], read: true });
  const offers = await Promise.all([world.phone.ask(), tab.ask(), world.phone.ask()]);
  assert.deepEqual(offers.map(machinesOf), times(3, ['M6']));
});

test('a warning that is confirmed after it was given up on still rings on the other device', async (t) => {
  const quiet = { quietStart: '00:00', quietEnd: '23:59' };
  const loud = { quietStart: null, quietEnd: null };
  const obstacles = {
    async throttled(world, tab) {
      // The first offer has stopped counting by the time that five others take the hour.
      await world.pass(HOUR + 2 * MINUTE, ['M1']);
      await world.makeOverdue(['M2']);
      await world.makeDue(['M3', 'M4', 'M5', 'M6', 'M7']);
      for (const machineId of ['M3', 'M4', 'M5', 'M6', 'M7']) {
        const { alerts } = await tab.get(`/alerts?machineId=${machineId}`);
        await world.phone.answer(alerts, true);
        await tab.call('PATCH', '/alerts', { ids: [alerts[0].id], read: true });
      }
      await tab.ring();
    },
    async quiet_hours(world, tab) {
      await tab.call('PUT', '/preferences', quiet);
      await tab.ring();
      await tab.call('PUT', '/preferences', loud);
    },
  };
  for (const [reason, obstruct] of Object.entries(obstacles)) {
    const world = await startFleet(t);
    const tab = await world.addDevice(world.phone.user);
    await world.makeDue(['M1']);
    const shown = await world.phone.ask();
    await obstruct(world, tab);
    assert.equal((await tab.alerts())[0].reason, reason);

    await world.phone.answer(shown, true);
    const [{ delivery, suppressedReason }] = await tab.alerts();
    assert.deepEqual([delivery, suppressedReason], ['delivered', 'none']);
    // After the throttle's story it is an hour old, and so no longer news.
    assert.deepEqual(machinesOf(await tab.ring()), reason === 'throttled' ? [] : ['M1']);
  }
});

test('a storm costs one notification, which opens exactly its alerts', async (t) => {
  const ids = machineIds(2500);
  const world = await startFleet(t, { machines: ids });
  const { phone, database } = world;
  await world.makeOffline(ids);
  const [entry, ...others] = await phone.ring();
  assert.deepEqual([entry.message, others], ['2,500 machines offline: all at Store #1234', []]);
  assert.deepEqual(await phone.ring(), []);

  const told = await database.db.selectFrom('alerts').select(['id', 'toldAt', 'leadId']).execute();
  assert.ok(told.every(({ toldAt, leadId }) => toldAt !== null && String(leadId) === entry.id));
  const opened = await summaryAlertIds(database, phone.user.id, entry.summaryId);
  assert.deepEqual(opened.toSorted(), told.map(({ id }) => id).toSorted());
  assert.deepEqual(await summaryAlertIds(database, 'someone else', entry.summaryId), []);
});

test('an answer that fails half-way through a long summary is finished by the next try', async (t) => {
  const ids = machineIds(1100);
  const world = await startFleet(t, { machines: ids });
  const { database, phone } = world;
  await world.makeOffline(ids);
  const device = { userId: phone.user.id, deviceId: 'phone', permission: 'granted' };
  const { alerts } = await claimDeliveries(database, device);
  const answer = () => updateAlerts(database, device, { ids: [alerts[0].id], delivered: true });
  const write = t.mock.method(database, 'write');
  write.mock.mockImplementationOnce(() => Promise.reject(new Error('Disk full')), 1);
  await assert.rejects(answer(), /Disk full/);

  await answer();
  const untold = await database.db
    .selectFrom('alerts')
    .select('id')
    .where('toldAt', 'is', null)
    .execute();
  assert.deepEqual([untold, (await claimDeliveries(database, device)).alerts], [[], []]);
});

test('asking writes nothing unless there is something to decide', async (t) => {
  const world = await startFleet(t);
  await world.makeOffline(['M1']);
  await world.phone.ring();
  await world.makeOffline(['M2']);
  await world.report({ machineId: 'M3', slots: [{ slot: 1, flavorName: 'Chai', quantityPct: 9 }] });
  const before = await versionOf(world);
  for (let ask = 0; ask < 3; ask++) assert.deepEqual(await world.phone.ask(), []);
  assert.equal(await versionOf(world), before);
});

test('an alert keeps the store at which it was raised, and is called moved, not fixed', async (t) => {
  const world = await startFleet(t);
  await world.makeOverdue(['M1']);
  await world.pass(MINUTE);
  await world.changeMachine('M1', { storeNumber: '77' });
  const overdue = (await world.phone.alerts()).filter(({ type }) => type === 'cleaning_overdue');
  const places = overdue.map(({ storeNumber, reason }) => [storeNumber, reason]);
  assert.deepEqual(places, [
    ['1234', 'moved'],
    ['77', null],
  ]);
});

test('a wide grant is one notification, even on a phone that asks while it is being made', async (t) => {
  const ids = machineIds(400);
  const world = await startFleet(t, { machines: ids });
  await world.makeOverdue(ids.slice(0, 290));
  const phone = await world.addUser('newcomer@example.com', []);
  const rung = [];
  const { write } = world.database;
  // One piece of the grant a transaction, with the phone asking after each.
  const clock = t.mock.method(performance, 'now', () => clock.mock.callCount() * 50);
  const writing = t.mock.method(world.database, 'write', async function (work) {
    const result = await write.call(this, work);
    const isLeft = await hasGrantUnderWay(this, phone.user.id);
    if (isLeft) rung.push(await phone.ask());
    return result;
  });
  await world.grant(phone.user, { all: true });
  for (const { mock } of [clock, writing]) mock.restore();
  assert.ok(rung.length > 2);
  assert.deepEqual([rung.flat(), sizesOf(await phone.ring())], [[], [290]]);
});

test('an installation that signs out and in does not ring again, and keeps its count', async (t) => {
  const world = await startFleet(t);
  const signIn = { email: world.phone.user.email, password: PASSWORD, installationId: 'phone-1' };
  const open = async () =>
    world.client((await world.client().call('POST', '/sessions', signIn)).token);
  const before = await open();
  await world.makeDue(machineIds(3));
  assert.equal((await before.ring()).length, 3);
  await before.call('DELETE', '/sessions/current');
  await world.makeDue(['M4', 'M5', 'M6']);
  assert.deepEqual(machinesOf(await (await open()).ring()), ['M4', 'M5']);
});

test("a colleague's claim holds an alert until it is released", async (t) => {
  const world = await startFleet(t);
  const colleague = await world.addUser('colleague@example.com');
  await world.makeOverdue(['M1']);
  await colleague.call('PUT', '/machines/M1/claim');
  assert.deepEqual([await world.phone.ring(), machinesOf(await colleague.ring())], [[], ['M1']]);
  assert.equal((await world.phone.alerts())[0].reason, 'claimed');
  await colleague.call('DELETE', '/machines/M1/claim');
  assert.deepEqual(machinesOf(await world.phone.ring()), ['M1']);
});

test('a backlog that is only waiting is left unread, and rings whole when its turn comes', async (t) => {
  const ids = machineIds(700);
  const world = await startFleet(t, { machines: ids });
  const ask = () => world.phone.call('POST', '/deliveries', { permission: 'granted' });
  await world.makeOffline(['M1']);
  await world.phone.ring();
  await world.makeOffline(ids.slice(1, 600));
  assert.equal((await ask()).nextCheckAt, world.at(2 * MINUTE));
  const device = { userId: world.phone.user.id, deviceId: 'tablet' };
  const key = waitKey({ stage: 'waiting', type: 'offline', reason: null });
  const { pending } = await loadPending(world.database, device, new Map([[key, Infinity]]));
  assert.ok(pending.length < 300);
  await world.makeOverdue(['M700']);
  assert.deepEqual(sizesOf((await ask()).alerts), [600]);
});

test('an offline alert names its silent relay, and so does its notification while that is true', async (t) => {
  const world = await startFleet(t);
  const tablet = await world.addDevice(world.phone.user);
  await world.report(machineIds(3).map((machineId) => ({ machineId })));
  await world.pass(11 * MINUTE);
  assert.match((await world.phone.ring())[0].message, /\(relay test is silent\)$/);
  await world.report({ machineId: 'M1' });
  assert.equal((await tablet.ring())[0].message, '2 machines offline: all at Store #1234');
  assert.deepEqual(
    (await tablet.alerts()).map(({ silentRelay }) => silentRelay),
    times(3, 'test'),
  );
});
