import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '../../rules/time/units.js';
import {
  beat,
  clean,
  cleaning,
  csvOf,
  figures,
  jan,
  passUntil,
  scores,
  statusesOf,
  summariesOf,
} from './support/figures.js';
import { startWorld } from './support/world.js';

// Unless a test says otherwise, it is 08:00 on 6 January in Chicago.

const withInterval = (t, cleaningIntervalHours, start) =>
  startWorld(t, { machines: [{ id: 'M', cleaningIntervalHours }], start });
const today = async (world, query = '') =>
  (await figures(world, `/daily-summaries?combined=true${query}`)).summaries[0];
const addUp = (rows, field) => rows.reduce((sum, row) => sum + Number(row[field]), 0);

for (const [habit, interval, hours, credited, expected] of [
  ['at 23:50 and 00:10 in turn', 24, [23 + 5 / 6, 48 + 1 / 6], 28, 28],
  ['at 01:00 one day and 23:00 the next', 24, [1, 47], 14, 28],
  ['at 06:00 and 06:10', 12, [6, 6 + 1 / 6, 30, 30 + 1 / 6], 28, 56],
]) {
  test(`every ${interval} h, cleaned ${habit}: ${credited} of ${expected}`, async (t) => {
    const world = await withInterval(t, interval, jan(31));
    await beat(world, 'M', jan(1, '00:00'));
    const times = Array.from({ length: 15 }, (_, round) =>
      hours.map((hour) => Date.parse(jan(1, '00:00')) + round * 2 * DAY + Math.round(hour * HOUR)),
    );
    await clean(world, 'M', ...times.flat().map(toIso));

    const range = { from: '2027-01-02', to: '2027-01-29' };
    const summaries = await summariesOf(world, range.from, range.to);
    const { stores } = await figures(world, `/compliance/stores?period=week&date=${range.to}`);
    const rows = await csvOf(world.phone, range);
    const sum = (counts) => counts.reduce((a, b) => a + b);
    for (const totals of [
      [addUp(summaries, 'cleaningsCredited'), addUp(summaries, 'cleaningsExpected')],
      [sum(stores[0].credited), sum(stores[0].expected)],
      [addUp(rows, 'On schedule'), addUp(rows, 'Expected')],
    ]) {
      assert.deepEqual(totals, [credited, expected]);
    }
    const bad = rows.filter(({ Result }) => Result === 'Missed' || Result === 'Overdue');
    assert.equal(bad.length, expected - credited);
  });
}

test('only the hours in service are expected of a first day', async (t) => {
  const world = await withInterval(t, 4, jan(6, '01:00'));
  await beat(world, 'M', jan(5, '22:00'));
  await clean(world, 'M', jan(5, '22:30'));

  assert.deepEqual(scores(await summariesOf(world, '2027-01-05')), ['1/1']);
  assert.equal(await statusesOf(world, 'M', '2027-01-04', '2027-01-05'), 'not_in_service cleaned');
});

test("a fleet's first day counts the machines that arrive overdue", async (t) => {
  const world = await startWorld(t, { machines: ['FRESH', 'OLD'] });
  await clean(world, 'FRESH', jan(6, '06:00'));
  await clean(world, 'OLD', jan(2));

  assert.deepEqual(scores([await today(world)]), ['1/2']);
  assert.equal(await statusesOf(world, 'OLD', '2027-01-06', '2027-01-06'), 'overdue');
  passUntil(world, jan(7, '01:00'));
  assert.deepEqual(scores(await summariesOf(world, '2027-01-05', '2027-01-06')), ['0/0', '1/2']);
});

test('today judges only what was done or has lapsed, and follows a search', async (t) => {
  const world = await startWorld(t, { machines: ['EARLY', 'LATER'], start: jan(5, '10:00') });
  await clean(world, 'EARLY', jan(5, '02:00'));
  await clean(world, 'LATER', jan(5, '10:00'));
  const progress = async (query) => {
    const summary = await today(world, query);
    return `${scores([summary])}, ${summary.cleaningsProgress} of ${summary.cleaningsExpected}`;
  };

  passUntil(world, jan(6, '01:00'));
  assert.equal(await progress(), '0/0, 0 of 2');
  passUntil(world, jan(6, '03:15'));
  await clean(world, 'EARLY', world.at());
  assert.equal(await progress(), '1/1, 1 of 2');
  assert.equal(await progress('&search=late'), '0/0, 0 of 1');
  passUntil(world, jan(6, '14:00'));
  assert.equal(await progress(), '1/2, 1 of 2');
  await clean(world, 'LATER', world.at());
  assert.equal(await progress(), '1/2, 2 of 2');
  assert.deepEqual((await today(world)).isRunning, true);
  assert.equal(await today(world, '&accountId=other'), undefined);
});

test("a day is over by each store's own clock", async (t) => {
  const machines = [{ id: 'CHI' }, { id: 'HNL', storeNumber: '9', timezone: 'Pacific/Honolulu' }];
  const world = await startWorld(t, { machines, start: jan(6, '03:17') });
  const { stores } = await figures(world, '/compliance/stores?period=day&date=2027-01-05');
  assert.deepEqual(
    stores.map(({ storeNumber, isRunning }) => `${storeNumber} ${isRunning}`),
    ['1234 false', '9 true'],
  );
});

for (const [interval, wanted, statuses] of [
  [1, '1/12 0/24 0/24 0/24', 'late missed missed missed'],
  [4, '4/6 0/6 0/6 0/6', 'late missed missed missed'],
  [24, '1/1 0/1 0/1 0/1', 'cleaned missed missed missed'],
  [72, '1/1 0/0 0/0 0/1', 'cleaned not_due not_due missed'],
]) {
  test(`each further interval of ${interval} h without a cleaning is a lapse`, async (t) => {
    const world = await withInterval(t, interval);
    await beat(world, 'M', jan(2, interval === 4 ? '00:00' : '12:00'));
    await clean(world, 'M', ...(interval === 4 ? [jan(2, '06:00')] : []), jan(2));

    assert.equal(scores(await summariesOf(world, '2027-01-02', '2027-01-05')).join(' '), wanted);
    assert.equal(await statusesOf(world, 'M', '2027-01-02', '2027-01-05'), statuses);
  });
}

test('the days between two lapses of a long interval are overdue, not "not due"', async (t) => {
  const world = await withInterval(t, 72, jan(9));
  await beat(world, 'M', jan(1));
  await clean(world, 'M', jan(1), jan(8));

  const statuses = await statusesOf(world, 'M', '2027-01-03', '2027-01-08');
  assert.equal(statuses, 'not_due missed overdue overdue missed late');
  const summaries = await summariesOf(world, '2027-01-03', '2027-01-08');
  assert.equal(scores(summaries).join(' '), '0/0 0/1 0/0 0/0 0/1 0/0');
});

test('a cleaning is late from the moment when the machine is overdue', async (t) => {
  const world = await startWorld(t);
  await beat(world, 'BL-42', jan(1));
  await clean(world, 'BL-42', jan(1, '13:00'), jan(2, '16:59'), jan(3, '20:59'));
  await world.report({ machineId: 'BL-42', cleanings: [cleaning(jan(4), 'aborted')] });

  assert.equal(
    await statusesOf(world, 'BL-42', '2027-01-02', '2027-01-04'),
    'cleaned late aborted',
  );
  const summaries = await summariesOf(world, '2027-01-02', '2027-01-04');
  assert.deepEqual(scores(summaries), ['1/1', '0/1', '0/1']);
});

test('a lapse in the small hours is charged to the day before', async (t) => {
  const world = await startWorld(t, { start: jan(4, '23:00') });
  await clean(world, 'BL-42', world.at());
  passUntil(world, jan(6, '02:59'));
  assert.deepEqual(scores(await summariesOf(world, '2027-01-05', '2027-01-06')), ['1/1', '0/0']);
  world.clock.advance(MINUTE);
  assert.deepEqual(scores(await summariesOf(world, '2027-01-05', '2027-01-06')), ['0/1', '0/1']);
  await clean(world, 'BL-42', world.at());
  passUntil(world, jan(7, '00:00'));
  assert.deepEqual(scores(await summariesOf(world, '2027-01-05', '2027-01-06')), ['0/1', '1/1']);
});

test('a pause counts in no rate, and leaves 4 hours to clean afterwards', async (t) => {
  const world = await startWorld(t, { start: jan(1) });
  await clean(world, 'BL-42', world.at());
  await world.phone.call('PUT', '/machines/BL-42/pause', { until: jan(4), reason: 'New pump' });
  passUntil(world, jan(4, '15:59'));
  await clean(world, 'BL-42', world.at());
  passUntil(world, jan(5, '00:00'));

  const summaries = await summariesOf(world, '2027-01-02', '2027-01-04');
  assert.deepEqual(scores(summaries), ['0/0', '0/0', '1/1']);
  assert.deepEqual(
    summaries.map(({ observedMs }) => observedMs / HOUR),
    [0, 0, 12],
  );
  assert.equal(
    await statusesOf(world, 'BL-42', '2027-01-02', '2027-01-04'),
    'paused paused cleaned',
  );
  const [, , { Result, Note }] = await csvOf(world.phone, { from: '2027-01-02', to: '2027-01-04' });
  assert.deepEqual(
    [Result, Note],
    ['Paused', 'Out of service until 12:00, set by technician@example.com: New pump'],
  );
});

test('short pauses hide no lapse', async (t) => {
  const world = await startWorld(t, { start: jan(1) });
  await clean(world, 'BL-42', world.at());
  while (world.at() < jan(4, '06:00')) {
    await world.phone.call('PUT', '/machines/BL-42/pause', {
      until: world.at(MINUTE),
      reason: 'A',
    });
    await world.pass(3.5 * HOUR);
  }
  assert.deepEqual(scores(await summariesOf(world, '2027-01-02', '2027-01-03')), ['0/1', '0/1']);
});
