import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../rules/time/units.js';
import { listMachines } from '../fleet/machineTable.js';
import { addRelay } from '../fleet/relays.js';
import { startWorld } from './support/world.js';

const RIVAL = { accountName: 'Rival Foods', storeNumber: '9', timezone: 'Asia/Tokyo' };

const idsSeenBy = async (device) => (await device.get('/machines')).machines.map(({ id }) => id);
const clean = (world, ...ids) =>
  world.report(
    ids.map((machineId) => ({ machineId, cleanings: [{ at: world.at(), result: 'complete' }] })),
  );
const logOf = (device, from, to) => device.get(`/cleaning-log.csv?from=${from}&to=${to}`);
const runsIn = (csv) => csv.split('\n').filter((line) => line.includes('Complete'));
const openTypes = async (device, id) =>
  (await device.get(`/machines/${id}`)).problems.map(({ type }) => type);

test('a machine that goes to another account leaves its past behind', async (t) => {
  const machines = [{ id: 'BL-42', siteName: 'Old Street' }, 'STAYS', { id: 'R-1', ...RIVAL }];
  const world = await startWorld(t, { machines });
  const manager = await world.addUser('manager@example.com', { account: 'corner-mart' });
  const rival = await world.addUser('rival@example.com', { account: 'rival-foods' });
  const partner = await world.addUser('partner@example.com', []);
  const { accessCode: oldCode } = world.secrets['BL-42'];
  const add = (code) => partner.send('POST', '/machine-access', { machineId: 'BL-42', code });
  await add(oldCode);
  for (let day = 0; day < 3; day++) await clean(world, 'BL-42').then(() => world.pass(DAY));
  const before = await logOf(manager, '2027-01-06', '2027-01-08');

  await world.addMachines([{ id: 'BL-42', ...RIVAL }]);
  await world.pass(HOUR);
  assert.equal(runsIn(before).length, 3);
  assert.equal(await logOf(manager, '2027-01-06', '2027-01-08'), before);
  assert.deepEqual(await idsSeenBy(manager), ['STAYS']);
  assert.deepEqual(await manager.alerts(), []);
  assert.deepEqual(await idsSeenBy(rival), ['BL-42', 'R-1']);
  assert.deepEqual(runsIn(await logOf(rival, '2027-01-01', '2027-01-10')), []);
  const { cleanings, outages, status, siteName } = await rival.get('/machines/BL-42');
  assert.deepEqual([cleanings, outages.length, status.lastCleanedAt, siteName], [[], 1, null, '']);
  assert.deepEqual(
    (await rival.alerts()).map(({ message }) => message.split(':')[0]),
    ['Store #9'],
  );

  assert.deepEqual(
    [await idsSeenBy(partner), await idsSeenBy(world.phone)],
    [[], ['R-1', 'STAYS']],
  );
  assert.equal((await add(oldCode)).status, 404);
  assert.equal((await add(world.secrets['BL-42'].accessCode)).status, 200);
  await world.machine('BL-42').call('POST', '/reports', { machineId: 'BL-42' });
});

test("a move, a removal and a new interval change nothing in a store's past", async (t) => {
  const ids = ['MOVED', 'REMOVED', 'STAYS'];
  const world = await startWorld(t, { machines: ids, start: '2026-12-26T14:00:00Z' });
  const manager = await world.addUser('m@example.com', { account: 'corner-mart', store: '1234' });
  for (let day = 0; day < 8; day++) {
    await clean(world, ...ids.filter((id, index) => (day + index) % 4 > 0 || day === 0));
    await world.pass(DAY);
  }
  const december = (device) =>
    Promise.all([
      logOf(device, '2026-12-01', '2026-12-31'),
      device.get('/daily-summaries?from=2026-12-01&to=2026-12-31').then((r) => r.summaries),
      device
        .call('POST', '/cleaning-log', { from: '2026-12-01', to: '2026-12-31', machineIds: ids })
        .then((reply) => reply.machines.map(({ isCurrent, today, ...log }) => log)),
    ]);
  const before = await december(manager);

  await world.changeMachine('MOVED', { storeNumber: '77', timezone: 'America/Denver' });
  await world.removeMachine('REMOVED');
  await world.changeMachine('STAYS', { cleaningIntervalHours: 8 });
  await world.pass(DAY);
  assert.deepEqual(await december(manager), before);
  assert.deepEqual(await december(world.phone), before, 'also with a grant for each machine');
  assert.deepEqual(
    before[2].map(({ cleaningIntervalHours }) => cleaningIntervalHours),
    [24, 24, 24],
  );
  assert.deepEqual(await idsSeenBy(manager), ['STAYS']);
});

test('a machine that comes back to its store remembers its last cleaning', async (t) => {
  const world = await startWorld(t);
  await clean(world, 'BL-42');
  await world.pass(HOUR, ['BL-42']);
  await world.removeMachine('BL-42');
  await world.pass(HOUR);
  await world.addMachines(['BL-42']);
  await world.pass(26 * HOUR - 10 * MINUTE, ['BL-42']);
  assert.deepEqual(await openTypes(world.phone, 'BL-42'), ['cleaning_due']);
  await world.pass(10 * MINUTE, ['BL-42']);
  assert.deepEqual(await openTypes(world.phone, 'BL-42'), ['cleaning_overdue']);
});

test('a move ends the claim and the pause, and what is still wrong alerts the new store', async (t) => {
  const world = await startWorld(t, { machines: ['CLAIMED', 'PAUSED'] });
  const slots = [{ slot: 1, flavorName: 'Chai', quantityPct: 0 }];
  await world.report(['CLAIMED', 'PAUSED'].map((machineId) => ({ machineId, slots })));
  await world.phone.call('PUT', '/machines/CLAIMED/claim');
  await world.phone.call('PUT', '/machines/PAUSED/pause', {
    until: world.at(DAY),
    reason: 'Works',
  });
  await world.pass(2 * MINUTE);
  await world.addMachines(['CLAIMED', 'PAUSED'].map((id) => ({ id, storeNumber: '77' })));
  for (const { claim, pause, problems } of (await world.phone.get('/machines')).machines) {
    const open = problems.map(({ type, since }) => [type, since]);
    assert.deepEqual([claim, pause, open], [null, null, [['flavor_empty', world.at()]]]);
  }
  const open = (await world.phone.alerts()).filter(({ resolvedAt }) => resolvedAt === null);
  assert.deepEqual(
    open.map(({ message }) => message.split(':')[0]),
    ['Store #77', 'Store #77'],
  );
});

test('a move while the server is stopped finds no machine offline', async (t) => {
  const world = await startWorld(t);
  await world.report({ machineId: 'BL-42' });
  await world.service.stop();
  world.service = undefined;
  world.clock.stall(HOUR);
  await world.changeMachine('BL-42', { storeNumber: '77' });
  await world.restart();
  assert.deepEqual(await world.phone.alerts(), []);
});

test('a correction mends the whole stay, and undoes a move that was a typing error', async (t) => {
  const machines = [{ id: 'BL-42', territory: 'North' }, 'STAYS', { id: 'R-1', ...RIVAL }];
  const world = await startWorld(t, { machines });
  const owner = await world.addUser('owner@example.com', { all: true });
  await clean(world, 'BL-42');
  const cleanedAt = world.at();
  await world.pass(HOUR);
  await world.changeMachine('BL-42', { cleaningIntervalHours: 12 });
  await world.pass(HOUR);
  await world.changeMachine('BL-42', { storeNumber: '1243' }, { corrects: true });
  const manager = await world.addUser('m@example.com', { account: 'corner-mart', store: '1243' });
  assert.match(runsIn(await logOf(manager, '2027-01-06', '2027-01-06')).join(), /1243/);
  assert.equal((await owner.get('/machines/BL-42')).territory, 'North');

  await world.changeMachine('BL-42', RIVAL);
  await world.pass(HOUR);
  const home = { accountName: 'Corner Mart', storeNumber: '1243', timezone: 'America/Chicago' };
  await world.changeMachine('BL-42', home, { corrects: true });
  assert.equal((await manager.get('/machines/BL-42')).status.lastCleanedAt, cleanedAt);
});

test('a renamed account keeps its ID, relay and grants', async (t) => {
  const world = await startWorld(t, { machines: ['A', 'B'] });
  const relay = world.client(await addRelay(world.database, 'own', 'corner-mart'));
  const manager = await world.addUser('manager@example.com', { account: 'corner-mart' });
  const renamed = ['A', 'B', 'NEW'].map((id) => ({ id, accountName: 'Corner Market' }));
  const { renamings, added } = await world.addMachines(renamed);
  assert.deepEqual([renamings.length, added.length], [1, 1]);
  await world.addMachines([{ id: 'LATER', accountName: 'CORNER MARKET' }]);

  const reports = ['A', 'NEW', 'LATER'].map((machineId) => ({ machineId }));
  assert.equal((await relay.call('POST', '/reports', reports)).accepted, 3);
  const { machines } = await manager.get('/machines');
  assert.deepEqual(
    machines.map(({ accountId, accountName }) => `${accountId} ${accountName}`),
    Array(4).fill('corner-mart Corner Market'),
  );
  await assert.rejects(world.addMachines(['OLD-NAME']), /belongs to Corner Market/);
});

test('a new name is a move if it is taken, is for some machines only, or comes with other stores', async (t) => {
  const world = await startWorld(t, { machines: ['A', 'B', { id: 'R-1', ...RIVAL }] });
  const accountAfter = async (id, fields) => {
    assert.deepEqual((await world.changeMachine(id, fields)).renamings, []);
    return (await listMachines(world.database)).find((machine) => machine.id === id).accountId;
  };
  assert.equal(await accountAfter('A', { accountName: 'Half Mart' }), 'half-mart');
  assert.equal(await accountAfter('B', { accountName: 'Rival Foods' }), 'rival-foods');
  assert.equal(await accountAfter('A', { accountName: 'Far Mart', storeNumber: '5' }), 'far-mart');
});

test("one row speaks for its store, and a part of the fleet does not clear a store's details", async (t) => {
  const details = { territory: 'North', openHours: '06:00-23:00' };
  const none = { territory: null, openHours: null };
  const world = await startWorld(t, {
    machines: [
      { id: 'A', ...none },
      { id: 'B', ...details },
    ],
  });
  const stored = async () =>
    (await world.phone.get('/machines')).machines.map((m) => `${m.territory} ${m.openHours}`);
  await world.addMachines([{ id: 'A', ...none }]);
  assert.deepEqual(await stored(), Array(2).fill('North 06:00-23:00'));
  await world.addMachines([{ id: 'A', territory: 'NORTH', openHours: '08:00-20:00' }]);
  assert.deepEqual(await stored(), Array(2).fill('North 08:00-20:00'));
  await world.addMachines(['A', 'B'].map((id) => ({ id, ...none })));
  assert.deepEqual(await stored(), Array(2).fill('null null'));
});

test('rows that contradict each other or the fleet are refused, and nothing is imported', async (t) => {
  const world = await startWorld(t, {
    machines: ['A', 'B'].map((id) => ({ id, storeNumber: '0077' })),
  });
  const before = await listMachines(world.database);
  const refusals = [
    [/Store 77 looks like Corner Mart #0077/, { id: 'A', storeNumber: '77' }],
    [/Store 77 looks like/, { id: 'NEW', storeNumber: '77' }],
    [/Store 0,077 looks like/, { id: 'A', storeNumber: '0,077' }],
    [/Store 77 looks like/, { id: 'A', storeNumber: '77' }, { id: 'B', storeNumber: '0077' }],
    [
      /one territory, but has "N" for machine C and "S"/,
      { id: 'C', territory: 'N' },
      { id: 'D', territory: 'S' },
    ],
    [
      /list all its machines, such as B/,
      { id: 'A', accountId: 'corner-mart', accountName: 'Rival' },
    ],
    [
      /named both Corner Mart and Rival/,
      { id: 'C', accountId: 'x' },
      { id: 'D', accountId: 'x', accountName: 'Rival' },
    ],
  ];
  for (const [cause, ...rows] of refusals) await assert.rejects(world.addMachines(rows), cause);
  assert.deepEqual(await listMachines(world.database), before);
});
