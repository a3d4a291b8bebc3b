import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pino } from 'pino';
import { DAY, HOUR, MINUTE, SECOND } from '../../rules/time/units.js';
import { startService } from '../service.js';
import { openDatabase } from '../storage/database.js';
import { Client } from './support/client.js';
import { POSTGRES_URL } from './support/database.js';
import { machineIds, startWorld } from './support/world.js';

const alertsOf = async (world) =>
  (await world.phone.alerts()).map(({ machineId, type }) => `${machineId} ${type}`);
const downtimesOf = ({ database }) => database.db.selectFrom('downtimes').selectAll().execute();
const level = (quantityPct, expiresAt) => [
  { slot: 1, flavorName: 'Mocha', quantityPct, expiresAt },
];
const complete = (at) => [{ at, result: 'complete' }];

/** 20 machines that fall due, and whose flavor nears its expiry, in 3 hours. */
async function startFleet(t) {
  const ids = machineIds(20);
  const world = await startWorld(t, { machines: ids });
  const fields = {
    cleanings: complete(world.at(-21 * HOUR)),
    slots: level(90, world.at(51 * HOUR)),
  };
  await world.report(ids.map((machineId) => ({ machineId, ...fields })));
  return { world, ids };
}

for (const [what, step] of [
  ['6 hours fast', 6 * HOUR],
  ['6 hours slow', -6 * HOUR],
  ['a year fast', 365 * DAY],
]) {
  test(`a server clock that is ${what} for one report raises and hides nothing`, async (t) => {
    const { world, ids } = await startFleet(t);
    await world.pass(MINUTE, ids);
    world.clock.step(step);
    await world.report(['M1', 'M2'].map((machineId) => ({ machineId, slots: level(89) })));
    await world.service.engine.tick();
    world.clock.step(-step);
    await world.service.engine.tick();
    await world.pass(MINUTE, ids);
    assert.deepEqual(await alertsOf(world), []);
    assert.deepEqual(await downtimesOf(world), []);

    await world.report({ machineId: 'M1', at: world.at(), slots: level(0) });
    await world.pass(
      11 * MINUTE,
      ids.filter((id) => id !== 'M2'),
    );
    assert.deepEqual(await alertsOf(world), ['M1 flavor_empty', 'M2 offline']);
    assert.equal((await world.phone.ring()).flatMap(({ alertIds }) => alertIds).length, 2);
  });
}

test('the same holds when the server is restarted for each change of its clock', async (t) => {
  const { world, ids } = await startFleet(t);
  for (const step of [6 * HOUR, -6 * HOUR]) {
    await world.stop();
    world.clock.step(step);
    await world.restart(5 * SECOND);
    if (step > 0)
      await world.report(['M1', 'M2'].map((machineId) => ({ machineId, slots: level(89) })));
  }
  await world.report({ machineId: 'M1', at: world.at(), slots: level(0) });
  await world.pass(
    11 * MINUTE,
    ids.filter((id) => id !== 'M2'),
  );
  assert.deepEqual(await alertsOf(world), ['M1 flavor_empty', 'M2 offline']);
  const lengths = (await downtimesOf(world)).map(({ startedAt, endedAt }) => endedAt - startedAt);
  assert.deepEqual(lengths, [10 * SECOND]);
});

test('what a fast server dated is put back, and what it raised too early is withdrawn', async (t) => {
  const { world, ids } = await startFleet(t);
  const cleanedAt = world.at();
  world.clock.step(6 * HOUR);
  await world.machine('M1').call('POST', '/reports', {
    machineId: 'M1',
    sentAt: cleanedAt,
    cleanings: complete(cleanedAt),
    slots: level(0),
  });
  await world.pass(20 * MINUTE, ids);
  world.clock.step(-6 * HOUR);
  await world.pass(MINUTE, ids);

  const { cleanings, status, problems } = await world.phone.get('/machines/M1');
  assert.deepEqual([cleanings[0].at, status.lastCleanedAt], [cleanedAt, cleanedAt]);
  assert.deepEqual(
    problems.map(({ type, since }) => [type, since]),
    [['flavor_empty', cleanedAt]],
  );
  assert.deepEqual((await world.phone.get('/machines/M2')).problems, []);
  assert.deepEqual(
    (await world.phone.ring()).map(({ type }) => type),
    ['flavor_empty'],
  );
});

test('a cleaning under a clock that was a year fast does not use up the room for more', async (t) => {
  const world = await startWorld(t);
  for (const step of [365 * DAY, -365 * DAY]) {
    world.clock.step(step);
    const { warnings } = await world.report({
      machineId: 'BL-42',
      cleanings: complete(world.at()),
    });
    assert.deepEqual(warnings, []);
  }
  assert.equal((await world.phone.get('/machines/BL-42')).cleanings.length, 2);
});

test('a clock that keeps being put forward a little still finds a dead machine', async (t) => {
  const world = await startWorld(t, { machines: ['Dead', 'Alive'] });
  await world.report([{ machineId: 'Dead' }, { machineId: 'Alive' }]);
  for (let steps = 0; steps < 3; steps++) {
    world.clock.step(4 * MINUTE);
    await world.report({ machineId: 'Alive' });
  }
  assert.deepEqual([await alertsOf(world), await downtimesOf(world)], [['Dead offline'], []]);
});

test('a slow clock does not end an overdue cleaning, to raise it again later', async (t) => {
  const world = await startWorld(t);
  await world.report({ machineId: 'BL-42', cleanings: complete(world.at(-29 * HOUR)) });
  for (const step of [-6 * HOUR, 6 * HOUR]) {
    world.clock.step(step);
    await world.pass(20 * MINUTE, ['BL-42']);
  }
  assert.deepEqual(await alertsOf(world), ['BL-42 cleaning_overdue']);
});

test('a server whose clock says 1970 takes no reports, and says why', async (t) => {
  const world = await startWorld(t);
  const now = world.clock.now();
  await world.report({ machineId: 'BL-42' });
  world.clock.step(-now);
  const { status, body } = await world.relay.send('POST', '/reports', { machineId: 'BL-42' });
  assert.deepEqual([status, /clock says 1970/.test(body.message)], [503, true]);
  world.clock.step(now);
  await world.pass(MINUTE, ['BL-42']);
  assert.deepEqual([await alertsOf(world), await downtimesOf(world)], [[], []]);
});

for (const skew of [90 * SECOND, 20 * MINUTE]) {
  const skip = !POSTGRES_URL && 'needs VMM_TEST_POSTGRES';
  test(
    `two servers ${skew / SECOND} seconds apart raise one overdue alert`,
    { skip },
    async (t) => {
      const world = await startWorld(t);
      const clock = { ...world.clock, now: () => world.clock.now() + skew };
      const database = await openDatabase(world.scratch.location, { clock });
      const fast = await startService(database, { log: pino({ level: 'silent' }), timers: false });
      const relays = [new Client(() => fast.url, world.relay.token), world.relay];
      await world.report({
        machineId: 'BL-42',
        cleanings: complete(world.at(skew + MINUTE - 28 * HOUR)),
      });
      for (let turn = 0; turn < 40; turn++) {
        world.clock.advance(5 * SECOND);
        await relays[turn % 2].call('POST', '/reports', { machineId: 'BL-42' });
        await [fast, world.service][turn % 2].engine.tick();
      }
      await fast.stop();
      await database.close();
      for (let turn = 0; turn < 30; turn++) {
        world.clock.stall(10 * SECOND);
        await world.pass(MINUTE, ['BL-42']);
      }
      assert.deepEqual(await alertsOf(world), ['BL-42 cleaning_due', 'BL-42 cleaning_overdue']);
    },
  );
}

test('a server that restarts every 9 minutes still finds a dead machine', async (t) => {
  const world = await startWorld(t, { machines: ['Dead', 'Alive'] });
  await world.report([{ machineId: 'Dead' }, { machineId: 'Alive' }]);
  const wentOffline = world.at(19 * MINUTE + 10 * SECOND);
  for (let restarts = 0; restarts < 4; restarts++) {
    await world.pass(9 * MINUTE, ['Alive']);
    await world.restart(5 * SECOND);
  }
  assert.deepEqual(await alertsOf(world), ['Dead offline']);
  const { outages } = await world.phone.get('/machines/Dead');
  assert.deepEqual(outages, [{ startedAt: wentOffline, endedAt: null }]);
});

test('after 8 hours down, only the machine that was not cleaned is overdue', async (t) => {
  const ids = ['Cleaned', 'Skipped'];
  const world = await startWorld(t, { machines: ids });
  await world.report(
    ids.map((machineId) => ({ machineId, cleanings: complete(world.at(-22 * HOUR)) })),
  );
  const [cleanedAt, overdueAt] = [world.at(HOUR), world.at(6 * HOUR)];
  await world.restart(8 * HOUR);
  await world.pass(MINUTE, ids);
  await world.pass(4 * MINUTE);
  await world.report({ machineId: 'Cleaned', cleanings: complete(cleanedAt) });
  assert.deepEqual(await alertsOf(world), []);

  await world.pass(5 * MINUTE, ids);
  assert.deepEqual(await alertsOf(world), ['Skipped cleaning_overdue']);
  assert.equal((await world.phone.get('/machines/Skipped')).problems[0].since, overdueAt);
});

test('a deadline that passes during a quick restart is not delayed', async (t) => {
  const world = await startWorld(t);
  await world.report({ machineId: 'BL-42', cleanings: complete(world.at(5 * SECOND - DAY)) });
  await world.restart(10 * SECOND);
  assert.deepEqual(await alertsOf(world), ['BL-42 cleaning_due']);
});

test('downtime that spans an opening gives the machines 10 minutes from its end', async (t) => {
  const ids = ['On', 'Off'];
  const machines = ids.map((id) => ({ id, openHours: '06:00-23:00' }));
  const world = await startWorld(t, { machines, start: '2027-01-06T04:55:00Z' });
  await world.report(ids.map((machineId) => ({ machineId })));
  await world.pass(6 * HOUR);
  await world.restart(4 * HOUR);
  const wentOffline = world.at(10 * MINUTE);
  await world.pass(5 * MINUTE, ['On']);
  await world.pass(6 * MINUTE);
  const alerts = await world.phone.alerts();
  assert.deepEqual(
    alerts.map((alert) => [alert.machineId, alert.createdAt]),
    [['Off', wentOffline]],
  );
});

test('a command that runs while the server is stopped finds no machine offline', async (t) => {
  const world = await startWorld(t);
  await world.report({ machineId: 'BL-42' });
  await world.service.stop();
  world.service = undefined;
  world.clock.stall(HOUR);
  await world.changeMachine('BL-42', { storeNumber: '77' });
  await world.restart(HOUR);
  await world.pass(9 * MINUTE);
  assert.deepEqual(await alertsOf(world), []);
  await world.pass(2 * MINUTE);
  assert.deepEqual(await alertsOf(world), ['BL-42 offline']);
});

test('a pause that a fast clock ran past holds again, and alerts at its true end', async (t) => {
  const { world, ids } = await startFleet(t);
  await world.phone.call('PUT', '/machines/M1/pause', { until: world.at(HOUR), reason: 'Repair' });
  await world.report({ machineId: 'M1', slots: level(0) });
  for (const step of [6 * HOUR, -6 * HOUR]) {
    world.clock.step(step);
    await world.report({ machineId: 'M1' });
  }
  assert.deepEqual((await world.phone.get('/machines/M1')).problems, []);
  await world.pass(HOUR + MINUTE, ids);
  assert.deepEqual(
    (await world.phone.ring()).map(({ type }) => type),
    ['flavor_empty'],
  );
});

test('a claim that a fast clock ran past holds again, for its true 8 hours', async (t) => {
  const { world } = await startFleet(t);
  const claimOf = async () => (await world.phone.get('/machines/M1')).claim;
  await world.report({ machineId: 'M1', slots: level(0) });
  const { claim } = await world.phone.call('PUT', '/machines/M1/claim');
  for (const [step, expected] of [
    [9 * HOUR, null],
    [-9 * HOUR, claim],
  ]) {
    world.clock.step(step);
    await world.report({ machineId: 'M1' });
    await world.pass(0);
    assert.deepEqual(await claimOf(), expected);
  }
  await world.pass(8 * HOUR, ['M1']);
  assert.equal(await claimOf(), null);
});
