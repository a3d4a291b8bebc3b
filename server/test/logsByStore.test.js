import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../rules/time/units.js';
import {
  beat,
  clean,
  csvOf,
  figures,
  jan,
  logOf,
  passUntil,
  scores,
  statusesOf,
  summariesOf,
} from './support/figures.js';
import { startWorld } from './support/world.js';

const PAST = { from: '2027-01-01', to: '2027-01-05' };
const STORE = { accountId: 'corner-mart', storeNumber: '1234' };
const query = (fields) => new URLSearchParams(fields);

/** Three machines of one store, each with one missed day. It is 08:00 on 6 January in Chicago. */
async function storeWithPast(t) {
  const world = await startWorld(t, { machines: ['A', 'B', 'C'] });
  for (const id of 'ABC') {
    await beat(world, id, jan(1));
    await clean(world, id, jan(2), jan(3), jan(5));
  }
  const manager = await world.addUser('manager@example.com', {
    account: 'corner-mart',
    store: '1234',
  });
  return { world, manager };
}

test("moves, removals, new machines and a new interval leave a store's past as it was", async (t) => {
  const { world, manager } = await storeWithPast(t);
  const read = async () => ({
    csv: await csvOf(manager, { ...PAST, ...STORE }),
    summaries: await summariesOf(world, PAST.from, PAST.to, manager),
    stores: await figures(world, `/compliance/stores?period=day&date=${PAST.to}`, manager),
    logs: (await manager.get(`/cleaning-log?${query(PAST)}`)).machines.map(
      ({ isCurrent, today, ...log }) => log,
    ),
  });
  const before = await read();
  assert.deepEqual(scores(before.summaries), ['0/0', '3/3', '3/3', '0/3', '3/3']);

  await world.changeMachine('A', { storeNumber: '77', timezone: 'Asia/Tokyo' });
  await world.removeMachine('B');
  await world.changeMachine('C', { cleaningIntervalHours: 8, siteName: 'By the door' });
  await world.addMachines(['D']);
  await clean(world, 'D', world.at());
  await world.pass(2 * DAY);

  assert.deepEqual(await read(), before);
  assert.deepEqual([...new Set(before.csv.map((row) => row['Interval (h)']))], ['24']);
  const days = { from: '2027-01-06', to: '2027-01-07' };
  const { machines } = await manager.get(`/compliance/grid?${query({ ...STORE, ...days })}`);
  assert.deepEqual(
    machines.map(({ id, isCurrent, days, annotations }) =>
      [id, isCurrent, days[1].status, days[1].intervalHours, annotations[0]?.result].join(' '),
    ),
    [
      'A false not_in_service 24 left',
      'B false not_in_service 24 left',
      'C true no_data 8 interval',
      'D true no_data 24 ',
    ],
  );
});

test('another account gets a machine without its past, or its last cleaning', async (t) => {
  const { world, manager } = await storeWithPast(t);
  const before = await csvOf(manager, PAST);
  await world.changeMachine('A', {
    accountName: 'Rival Foods',
    storeNumber: '1',
    timezone: 'Asia/Tokyo',
  });
  const rival = await world.addUser('rival@example.com', { account: 'rival-foods' });
  await world.pass(26 * HOUR, ['A']);
  await clean(world, 'A', world.at());

  const all = { from: PAST.from, to: '2027-01-09' };
  const rows = await csvOf(rival, all);
  assert.deepEqual(
    rows.map((row) => `${row.Account} ${row.Date} ${row.Result} ${row.Note}`),
    [
      'Rival Foods 2027-01-06 Arrived Placed at this store',
      'Rival Foods 2027-01-07 On schedule No cleaning was overdue',
      'Rival Foods 2027-01-08 Complete ',
    ],
  );
  const { cleaningDays } = await rival.get('/machines/A');
  assert.equal(cleaningDays.map(({ done }) => done).join(''), '0000001');
  assert.deepEqual((await rival.get('/compliance/offenders/events?machineId=A')).events, []);
  assert.deepEqual(await csvOf(manager, PAST), before);
  assert.equal((await csvOf(manager, { ...all, machineId: 'A' })).at(-1).Result, 'Left');
});

test("a cleaning carries over to the account's next store, and through a removal", async (t) => {
  const { world } = await storeWithPast(t);
  await world.changeMachine('A', { storeNumber: '77' });
  await world.removeMachine('B');
  world.clock.advance(HOUR);
  await world.addMachines(['B']);
  await world.report({ machineId: 'B' });
  passUntil(world, jan(7, '00:00'));

  const { stores } = await figures(world, '/compliance/stores?period=day&date=2027-01-06');
  assert.deepEqual(
    stores.map((s) => `${s.storeNumber} ${s.machines} ${s.credited[6]}/${s.expected[6]}`),
    ['1234 3 0/2', '77 1 0/1'],
  );
  const { cleaningDays } = await world.phone.get('/machines/A');
  assert.equal(
    cleaningDays.map(({ done, lapses }) => `${done}${lapses}`).join(' '),
    '00 10 10 01 10 01 00',
  );
});

test('a correction of the zone applies to the past', async (t) => {
  const world = await startWorld(t);
  await beat(world, 'BL-42', jan(3));
  await clean(world, 'BL-42', jan(4));
  const done = async () =>
    (await summariesOf(world, '2027-01-04', '2027-01-05')).map((each) => each.cleaningsDone);
  assert.deepEqual(await done(), [1, 0]);
  await world.changeMachine('BL-42', { timezone: 'Asia/Tokyo' }, { corrects: true });
  assert.deepEqual(await done(), [0, 1]);
});

test("a log says how many of its store's machines it has", async (t) => {
  const { world, manager } = await storeWithPast(t);
  const technician = await world.addUser('one@example.com', ['A']);
  const coverage = async (client, scope) => [
    ...new Set(
      (await csvOf(client, { ...PAST, ...scope })).map(
        (row) => row["Store's machines in this log"],
      ),
    ),
  ];
  assert.deepEqual(await coverage(manager), ['3 of 3']);
  assert.deepEqual(await coverage(manager, { search: 'b' }), ['1 of 3']);
  assert.deepEqual(await coverage(technician), ['1 of 3']);
});

test('a remark stays with its store, and changes no figure', async (t) => {
  const { world, manager } = await storeWithPast(t);
  const before = await summariesOf(world, PAST.from, PAST.to);
  await world.changeMachine('A', { storeNumber: '77' });
  const next = await world.addUser('next@example.com', { account: 'corner-mart', store: '77' });
  const remark = { id: 'r1', date: '2027-01-04', text: '=No water\n\0all day ' };
  await manager.call('POST', '/machines/A/remarks', remark);

  const rows = await csvOf(manager, { from: remark.date, to: remark.date, machineId: 'A' });
  assert.deepEqual(
    rows.map((row) => [row.Result, row['Recorded by']]),
    [
      ['Missed', ''],
      ['Remark', 'manager@example.com'],
    ],
  );
  assert.equal(rows[1].Note, "'=No water all day (manager@example.com, 2027-01-06 08:00)");
  assert.deepEqual(await summariesOf(world, PAST.from, PAST.to), before);
  assert.equal(await statusesOf(world, 'A', remark.date, remark.date), 'missed');
  assert.equal(await logOf(world, 'A', remark.date, remark.date, next), undefined);
  assert.equal((await next.send('POST', '/machines/A/remarks', remark)).status, 404);
});
