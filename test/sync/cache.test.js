import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import createDevice from '../../app/standIn/createDevice.js';
import createStandIn from '../../app/standIn/createStandIn.js';
import {
  healthyReport,
  machineFixture,
  numberedFleet,
  quantityReport,
} from '../../app/standIn/fixtures.js';
import { assessMachine, badgeCount, MACHINE_FILTERS } from '../../rules/machines/assessment.js';
import { compare } from '../../rules/machines/priority.js';
import { HOUR, MINUTE, toIso } from '../../rules/time/units.js';
import { launch } from '../support/phone.js';
import { phoneWith } from './support.js';

const machinesOf = (app) =>
  app
    .state()
    .assessments.map(({ machine }) => machine)
    .sort((a, b) => compare(a.id, b.id));

test("field fault: 10,000 machines fit Android's storage, and the list loads offline", async () => {
  const { app, standIn, device, start } = await phoneWith(0);
  for (let n = 0; n < 10_000; n++) {
    const id = `BLENDER-${100_000 + n}`;
    const siteName = `${n} North Martin Luther King Jr. Boulevard, Des Moines`;
    standIn.addMachine({ id, storeNumber: String(n), siteName });
    const report = healthyReport(id, standIn.now() - n * 7919);
    // Every time differs, and so do the problems, of which most machines have one.
    for (const slot of report.slots) {
      const mixed = (n * 8 + slot.slot) * 104_729_331;
      slot.quantityPct = 15 + (mixed % 83);
      slot.expiresAt = toIso(standIn.now() + 47 * HOUR + (mixed % (500 * HOUR)));
    }
    standIn.report(report);
    standIn.grant(id);
  }
  await app.sync();
  await app.save();
  standIn.simulate('timeout');

  const offline = await start();

  assert.deepEqual(offline.state().assessments, app.state().assessments);
  assert.equal(machinesOf(offline).length, 10_000);
  // A browser holds 5 MB.
  assert.ok(
    device.storage.totalBytes() < 4.5 * 1024 * 1024,
    `${device.storage.totalBytes()} bytes`,
  );
});

test('one change rewrites one part, and leaves every other assessment as it was', async () => {
  const { app, standIn, device } = await phoneWith(500);
  const before = app.state().byId;
  device.storage.written.length = 0;

  standIn.report(quantityReport('M-7', 70));
  standIn.advance(MINUTE);
  await app.sync();

  const names = device.storage.written.map((key) => key.split('/')[3]);
  assert.deepEqual(names, ['machines', 'header']);
  const changed = [...app.state().byId].filter(([id, now]) => now !== before.get(id));
  assert.deepEqual(
    changed.map(([id]) => id),
    ['M-7'],
  );
});

test('a restart asks only for what changed, and keeps odd names and empty values', async () => {
  const { app, standIn, start } = await phoneWith(1);
  for (const id of ['010261', '10261', '__proto__']) {
    standIn.addMachine(machineFixture({ id, accountName: 'Café "北京" 🥤', siteName: null }));
    standIn.grant(id);
  }
  standIn.report({ machineId: '10261', slots: [{ slot: 2, flavorName: 'Plain' }] });
  await app.sync();
  await app.save();
  standIn.requests.length = 0;

  const again = await start();
  assert.deepEqual(machinesOf(again), machinesOf(app));
  await again.sync();

  assert.ok(standIn.requests[0].params.since);
});

test('a server that sends no packed parts gives the same fleet', async () => {
  const { app, standIn } = await phoneWith(3);
  const device = createDevice({ credentials: standIn.credentialsFor() });
  const adapter = (config) =>
    standIn.adapter({ ...config, headers: { ...config.headers, Accept: '*/*' } });

  const other = await launch(device, { adapter, clock: standIn.now });
  await other.sync();

  assert.equal(machinesOf(other).length, 3);
  assert.deepEqual(other.state().assessments, app.state().assessments);
});

test('two tabs that write in turn leave a cache that is whole', async () => {
  const { app, standIn, start } = await phoneWith(200);
  const slowTab = await start();
  standIn.report(quantityReport('M-1', 60));
  await slowTab.sync();
  standIn.report(quantityReport('M-1', 50));
  await app.sync();
  await app.save();
  standIn.report(quantityReport('M-2', 40));

  await slowTab.save();
  await app.sync();
  await app.save();

  assert.deepEqual(machinesOf(await start()), machinesOf(app));
});

test('a save that stops half-way leaves a cache that the next sync makes whole', async () => {
  const { app, standIn, device, start } = await phoneWith(1200);
  for (const { id } of numberedFleet(1200)) standIn.report(quantityReport(id, 50));
  await app.sync();
  const { multiSet } = device.storage;
  let writes = 0;
  device.storage.multiSet = (rows) =>
    ++writes > 1 ? Promise.reject(new Error('Died')) : multiSet(rows);
  await app.save();
  device.storage.multiSet = multiSet;

  const again = await start();
  const levels = new Set(machinesOf(again).map(({ slots }) => slots[0].quantityPct));
  assert.deepEqual(levels, new Set([50, 80]));
  await again.sync();
  assert.deepEqual(machinesOf(again), machinesOf(app));
});

for (const [damage, name, text] of [
  ['a damaged row', 'machines/3', '{"names":['],
  ['a later format', 'header', '{"format":999}'],
]) {
  test(`a cache with ${damage} is fetched afresh`, async () => {
    const { device, start } = await phoneWith(3);
    await device.storage.multiSet([[`vmm/user/user-1/${name}`, text]]);

    const again = await start();
    assert.deepEqual([again.state().status, again.state().now], ['signedIn', null]);
    await again.sync();

    assert.equal(machinesOf(await start()).length, 3);
  });
}

test('field fault: when a slot expires later today, filter, detail and badge agree', async () => {
  const { app, standIn, gateway } = await phoneWith(1);
  standIn.report({
    machineId: 'M-1',
    slots: [{ slot: 1, expiresAt: toIso(standIn.now() + 2 * HOUR) }],
  });
  async function seen() {
    await app.sync();
    const { assessments } = app.state();
    assert.equal(gateway.badges.at(-1), badgeCount(assessments));
    const [machine] = assessments;
    return [MACHINE_FILTERS.expired(machine), machine.slotSeverities[0], gateway.badges.at(-1)];
  }

  assert.deepEqual(await seen(), [false, 'expiring', 1]);
  standIn.advance(2 * HOUR);
  assert.deepEqual(await seen(), [true, 'expired', 1]);
});

/** Opens a saved phone. Never regenerate a fixture: it is what phones in the field hold. */
async function openFixture(format, machines) {
  const file = new URL(`fixtures/phone-format-${format}.json`, import.meta.url);
  const saved = JSON.parse(readFileSync(file));
  const standIn = createStandIn({ machines });
  const device = createDevice({ credentials: standIn.credentialsFor() });
  await device.storage.multiSet(Object.entries(saved.rows));
  const start = () => launch(device, { adapter: standIn.adapter, clock: standIn.now });
  return { saved, standIn, device, start, app: await start() };
}

/** Only the fields that `model` has, at any depth. */
function shapedLike(model, value) {
  if (typeof model !== 'object' || model === null) return value;
  const entries = Object.entries(model).map(([key, part]) => [key, shapedLike(part, value[key])]);
  return Array.isArray(model) ? entries.map(([, part]) => part) : Object.fromEntries(entries);
}

test('a phone that was saved in format 1 opens whole, with its ledger and unsent reads', async () => {
  const { saved, standIn, device, start } = await openFixture(1, []);
  const ticks = { 'M-2:1': { at: 1 } };
  await device.storage.multiSet([['vmm/user/user-1/restockTicks', JSON.stringify(ticks)]]);
  await (await start()).save();

  const app = await start();

  assert.deepEqual(shapedLike(saved.machines, machinesOf(app)), saved.machines);
  const { assessments, alerts, session } = app.state();
  assert.equal(assessments.filter(MACHINE_FILTERS.offline).length, 2);
  assert.deepEqual(
    alerts.map(({ message }) => message),
    saved.messages,
  );
  assert.deepEqual(await session.storage.read('restockTicks'), ticks);
  await app.sync();
  const answers = standIn.requests.filter(({ line }) => line === 'PATCH /alerts');
  assert.deepEqual(
    answers.map(({ body }) => body),
    saved.unsentAnswers,
  );
  assert.deepEqual(device.gateway.delivered, []);
});

test('machines that were cached in format 1 get the newer fields at the next sync', async () => {
  const { app, standIn } = await openFixture(1, [{ id: 'M-1', territory: 'North' }]);
  await app.sync();

  assert.equal(
    standIn.requests.find(({ line }) => line === 'GET /machines').params.since,
    undefined,
  );
  assert.equal(machinesOf(app)[0].territory, 'North');
});

test('a phone that was saved in format 2 opens whole, and sends what it had not', async () => {
  const { app, saved, standIn } = await openFixture(2, numberedFleet(4));
  const { assessments, alerts, preferences, edits, now } = app.state();
  const machines = assessments.map(({ machine }) => machine);

  assert.deepEqual(shapedLike(saved.machines, machines), saved.machines);
  assert.deepEqual(
    [alerts.map(({ message }) => message), preferences],
    [saved.messages, saved.preferences],
  );
  assert.equal(edits.find(({ status }) => status === 'refused').text, 'Refused');
  assert.deepEqual(
    assessments,
    machines.map((machine) => assessMachine(machine, now)),
    'assessMachine has changed, so raise RULES in rules/machines/packMachines.js',
  );
  await app.sync();
  assert.deepEqual(
    standIn.requests.slice(0, 2).map(({ line }) => line),
    ['POST /machines/M-1/notes', 'POST /machines/M-4/cleanings'],
  );
});
