import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../rules/time/units.js';
import { refreshTallies } from '../compliance/refreshTallies.js';
import { markStale } from '../detection/staleFigures.js';
import { rotateAccessCode } from '../fleet/administer.js';
import { openDatabase } from '../storage/database.js';
import {
  beat,
  clean,
  cleaning,
  figures,
  jan,
  logOf,
  passUntil,
  rowsOf,
  scores,
  statusesOf,
  storeFigures,
  summariesOf,
} from './support/figures.js';
import { startWorld } from './support/world.js';

// Unless a test says otherwise, it is 08:00 on 6 January in Chicago, where the machines are.
const fieldOf = (summaries, field) => summaries.map((summary) => summary[field]);

for (const [hours, date, start, times] of [
  [23, '2027-03-14', '2027-03-16T00:00:00Z', ['00:00:00-06:00', '23:59:00-05:00']],
  [
    25,
    '2026-11-01',
    '2026-11-03T00:00:00Z',
    ['01:30:00-05:00', '01:30:00-06:00', '23:59:00-06:00'],
  ],
]) {
  test(`a ${hours}-hour day is observed for ${hours} hours, and logs each offset`, async (t) => {
    const world = await startWorld(t, { start });
    await beat(world, 'BL-42', world.at(-4 * DAY));
    await clean(world, 'BL-42', ...times.map((time) => `${date}T${time}`));

    const [summary] = await summariesOf(world, date);
    assert.equal(summary.observedMs, hours * HOUR);
    assert.deepEqual([summary.cleaningsDone, summary.cleaningsExpected], [times.length, 1]);
    const { entries } = await logOf(world, 'BL-42', date, date);
    assert.deepEqual(
      entries.map(({ time, utcOffset }) => `${time}:00${utcOffset.slice(3)}`),
      times,
    );
  });
}

test("a cleaning counts on its store's own day, and today is each store's own", async (t) => {
  const machines = [
    { id: 'LA', accountName: 'A', timezone: 'America/Los_Angeles' },
    { id: 'NZ', accountName: 'B', timezone: 'Pacific/Auckland' },
  ];
  const world = await startWorld(t, { machines, start: '2026-08-26T04:00:00Z' });
  for (const { id } of machines) await clean(world, id, '2026-08-26T03:00:00Z');

  const { summaries } = await figures(world, '/daily-summaries');
  assert.deepEqual(fieldOf(summaries, 'date'), ['2026-08-25', '2026-08-26']);
  assert.deepEqual(scores(summaries), ['1/1', '1/1']);
  assert.deepEqual(scores(await summariesOf(world, '2026-08-26')), ['0/0', '1/1']);
  const { cleaningDays } = await world.phone.get('/machines/LA');
  assert.deepEqual([cleaningDays.length, cleaningDays.at(-1).date], [7, '2026-08-25']);
  assert.equal(cleaningDays.at(-1).outcome, 'cleaned');
});

test('two chains with one store number are two stores', async (t) => {
  const machines = ['A1', 'A2', 'B1'].map((id) => ({ id, accountName: id[0] }));
  const world = await startWorld(t, { machines });
  for (const { id } of machines) await world.report({ machineId: id, at: jan(4) });
  await clean(world, 'A1', jan(5));

  const { stores } = await figures(world, '/compliance/stores?period=day&date=2027-01-05');
  assert.deepEqual(
    stores.map((s) => [s.accountId, s.storeNumber, s.machines, s.credited[6], s.expected[6]]),
    [
      ['a', '1234', 2, 1, 2],
      ['b', '1234', 1, 0, 1],
    ],
  );
  const grid = '/compliance/grid?accountId=b&storeNumber=1234&from=2027-01-05&to=2027-01-05';
  assert.deepEqual(fieldOf((await world.phone.get(grid)).machines, 'id'), ['B1']);
});

test("a double cleaning hides no other machine's miss, nor another day's", async (t) => {
  const world = await startWorld(t, { machines: ['A', 'B'] });
  for (const id of 'AB') await world.report({ machineId: id, at: jan(3) });
  await clean(world, 'A', jan(4), '2027-01-04T18:00:00-06:00', jan(4));

  const [summary] = await summariesOf(world, '2027-01-04');
  assert.deepEqual([summary.cleaningsDone, ...scores([summary])], [2, '1/2']);
  const { stores } = await figures(world, '/compliance/stores?period=week&date=2027-01-05');
  assert.deepEqual([stores[0].credited.at(-1), stores[0].expected.at(-1)], [1, 4]);
});

test('a silent day is no miss, and the backlog corrects it', async (t) => {
  const world = await startWorld(t);
  await beat(world, 'BL-42', jan(3), '2027-01-03T23:55:00-06:00');
  await beat(world, 'BL-42', jan(5));
  const range = ['2027-01-04', '2027-01-05'];
  assert.equal(await statusesOf(world, 'BL-42', ...range), 'no_data missed');
  assert.deepEqual(fieldOf(await summariesOf(world, ...range), 'uptimePct'), [0, 50]);

  await beat(world, 'BL-42', '2027-01-04T06:00:00-06:00', jan(5));
  await clean(world, 'BL-42', jan(4));

  const summaries = await summariesOf(world, ...range);
  assert.deepEqual(fieldOf(summaries, 'uptimePct'), [75, 100]);
  assert.deepEqual(scores(summaries), ['1/1', '0/1']);
  assert.equal(await statusesOf(world, 'BL-42', ...range), 'cleaned missed');
});

test('a machine that never reported is in no figure', async (t) => {
  const world = await startWorld(t);
  const [summary] = (await figures(world, '/daily-summaries')).summaries;
  assert.deepEqual([summary.cleaningsExpected, summary.uptimePct], [0, null]);
  const { days, entries } = await logOf(world, 'BL-42', '2027-01-05', '2027-01-05');
  assert.deepEqual([days[0].status, entries], ['not_in_service', []]);
});

test('a user sees the figures and logs of their own machines only', async (t) => {
  const world = await startWorld(t, { machines: ['MINE', 'OTHER'] });
  for (const id of ['MINE', 'OTHER']) await clean(world, id, world.at());
  const manager = await world.addUser('manager@example.com', []);
  const code = world.secrets.MINE.accessCode;
  await manager.call('POST', '/machine-access', { machineId: 'MINE', code });

  const range = { from: '2027-01-06', to: '2027-01-06' };
  const query = new URLSearchParams({ ...range, accountId: 'corner-mart', storeNumber: '1234' });
  const request = { ...range, machineIds: ['MINE', 'OTHER'] };
  const everything = async () =>
    JSON.stringify([
      await manager.get(`/compliance/grid?${query}`),
      await manager.get(`/cleaning-log.csv?${new URLSearchParams(range)}`),
      await manager.call('POST', '/cleaning-log', request),
      await manager.call('POST', '/cleaning-log.csv', request),
    ]).match(/MINE|OTHER/g);
  assert.deepEqual(await everything(), Array(4).fill('MINE'));
  assert.deepEqual(scores(await summariesOf(world, range.from, range.to, manager)), ['1/1']);

  await rotateAccessCode(world.database, 'MINE');
  assert.equal(await everything(), null);
  assert.deepEqual(await summariesOf(world, range.from, range.to, manager), []);
});

test("the server's downtime is left out of uptime", async (t) => {
  const world = await startWorld(t, { machines: ['UP', { id: 'DOWN', accountName: 'Z' }] });
  await world.report([{ machineId: 'UP' }, { machineId: 'DOWN' }]);
  await world.pass(HOUR, ['UP']);
  await world.restart(3 * HOUR);
  await world.pass(HOUR, ['UP']);
  await world.report({ machineId: 'DOWN' });

  const summaries = await summariesOf(world, '2027-01-06');
  assert.deepEqual(fieldOf(summaries, 'observedMs'), [2 * HOUR, 2 * HOUR]);
  assert.deepEqual(fieldOf(summaries, 'onlineMs'), [2 * HOUR, 10 * MINUTE]);
});

test('an expired slot counts once on each day that it held flavor', async (t) => {
  const world = await startWorld(t);
  const slot = (number, quantityPct) => ({ slot: number, flavorName: 'Mocha', quantityPct });
  const slots = [slot(1, 50), slot(2, 50), slot(3, 0)].map((s) => ({ ...s, expiresAt: jan(3) }));
  await world.report([
    { machineId: 'BL-42', at: jan(2), slots },
    { machineId: 'BL-42', at: jan(4), slots: [slot(1, 0)] },
  ]);

  const summaries = await summariesOf(world, '2027-01-02', '2027-01-07');
  assert.deepEqual(fieldOf(summaries, 'expiredSlots'), [0, 2, 2, 1, 1, 0]);
});

test('hours in which the store is closed cost no uptime', async (t) => {
  const machines = [{ id: 'M', openHours: '06:00-23:00' }];
  const world = await startWorld(t, { machines, start: jan(6, '05:00') });
  await beat(world, 'M', jan(5, '06:00'), jan(5, '22:50'));

  const summaries = await summariesOf(world, '2027-01-05', '2027-01-06');
  assert.deepEqual(fieldOf(summaries, 'observedMs'), [17 * HOUR, 0]);
  assert.deepEqual(fieldOf(summaries, 'uptimePct'), [100, null]);
  passUntil(world, jan(6, '07:00'));
  assert.equal((await summariesOf(world, '2027-01-06'))[0].onlineMs, 20 * MINUTE);
});

test('a slot that a late backlog shows to have been expired counts on those days', async (t) => {
  const world = await startWorld(t);
  const slots = (expiresAt) => [{ slot: 1, flavorName: 'Mocha', quantityPct: 50, expiresAt }];
  const dec = (day) => `2026-12-${day}T12:00:00-06:00`;
  await world.report({ machineId: 'BL-42', slots: slots(jan(30)) });
  await world.report([
    { machineId: 'BL-42', at: dec(10), slots: slots(dec(11)) },
    { machineId: 'BL-42', at: dec(13), slots: slots(dec(11)) },
    { machineId: 'BL-42', at: dec(14), slots: slots(jan(30)) },
  ]);

  const summaries = await summariesOf(world, '2026-12-10', '2026-12-15');
  assert.deepEqual(fieldOf(summaries, 'expiredSlots'), [0, 1, 1, 1, 1, 0]);
});

const storedState = (world) => world.database.db.selectFrom('tallyStates').selectAll().execute();

test('plain reports and passing time leave the stored figures alone', async (t) => {
  const world = await startWorld(t);
  await clean(world, 'BL-42', world.at());
  world.clock.advance(MINUTE);
  await storeFigures(world);
  const stored = await storedState(world);
  await clean(world, 'BL-42', world.at(-MINUTE));
  const slots = [{ slot: 1, flavorName: 'Mocha', quantityPct: 20 }];
  await world.report({ machineId: 'BL-42', slots });
  await world.pass(HOUR, ['BL-42']);

  assert.equal((await summariesOf(world, '2027-01-06'))[0].onlineMs, HOUR + MINUTE);
  assert.deepEqual(await storedState(world), stored);
});

test('a machine that never reported is not tallied again until it does', async (t) => {
  const world = await startWorld(t);
  await storeFigures(world);
  const stored = await storedState(world);
  passUntil(world, jan(8));
  await storeFigures(world);
  assert.deepEqual(await storedState(world), stored);

  await clean(world, 'BL-42', world.at());
  assert.deepEqual(scores(await summariesOf(world, '2027-01-07', '2027-01-08')), ['0/0', '1/1']);
});

test('a fleet that is read in several pages is counted, searched and ranked as one', async (t) => {
  const machines = Array.from({ length: 2100 }, (_, index) => ({
    id: `M-${1000 + index}`,
    storeNumber: index === 2099 ? '12' : '123',
  }));
  const world = await startWorld(t, { machines });
  const reports = machines.map(({ id }) => ({ machineId: id, cleanings: [cleaning(world.at())] }));
  while (reports.length > 0) await world.report(reports.splice(0, 1000));
  passUntil(world, jan(7, '13:00'));
  const done = async (search) => {
    const query = new URLSearchParams({ date: '2027-01-06', search });
    return (await figures(world, `/daily-summaries?${query}`)).summaries[0].cleaningsDone;
  };

  assert.deepEqual([await done(''), await done('#12'), await done('#1')], [2100, 1, 2100]);
  const offenders = rowsOf(await world.phone.get('/compliance/offenders.csv'));
  assert.deepEqual(
    offenders.map((row) => row.Machine),
    machines.map(({ id }) => id),
  );
});

test("figures that were stored while the server's clock was ahead are not trusted", async (t) => {
  const world = await startWorld(t);
  await clean(world, 'BL-42', world.at());
  const wanted = await summariesOf(world, '2027-01-06', '2027-01-09');
  const stored = await storedState(world);
  await world.database.write((tx) => markStale(tx, [{ machineId: 'BL-42', at: tx.now }]));
  const ahead = { now: () => world.clock.now() + 3 * DAY };
  const wrongServer = await openDatabase(world.scratch.location, { clock: ahead });
  await refreshTallies(wrongServer);
  await wrongServer.close();

  assert.deepEqual(await summariesOf(world, '2027-01-06', '2027-01-09'), wanted);
  assert.deepEqual(await storedState(world), stored);
});

test('figures that were stored straight after a stall still leave out its downtime', async (t) => {
  const world = await startWorld(t);
  await clean(world, 'BL-42', world.at());
  world.clock.stall(2 * HOUR);
  await refreshTallies(world.database);
  await world.report({ machineId: 'BL-42' });

  assert.equal((await summariesOf(world, '2027-01-06'))[0].observedMs, 0);
});

test('a machine that is back after a removal is in no figure until it reports', async (t) => {
  const world = await startWorld(t, { start: jan(1) });
  await clean(world, 'BL-42', world.at());
  await world.pass(HOUR);
  await world.removeMachine('BL-42');
  await world.pass(HOUR);
  await world.addMachines(['BL-42']);
  await world.pass(2 * DAY);
  const [unheard] = await summariesOf(world, '2027-01-02');
  assert.deepEqual([unheard.cleaningsExpected, unheard.uptimePct], [0, null]);

  await world.report({ machineId: 'BL-42' });
  const [heard] = await summariesOf(world, '2027-01-02');
  assert.deepEqual([heard.lapses, heard.uptimePct], [1, 0]);
  assert.equal(await statusesOf(world, 'BL-42', '2027-01-02', '2027-01-02'), 'no_data');
});
