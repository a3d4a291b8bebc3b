import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { pino } from 'pino';
import { MINUTE } from '../../rules/time/units.js';
import { startService } from '../service.js';
import { openDatabase } from '../storage/database.js';
import { countRows } from '../storage/tables.js';
import { Client, eventually } from './support/client.js';
import { countStatuses, times } from './support/crowd.js';
import { POSTGRES_URL, scratchDatabase } from './support/database.js';
import { machineIds, startWorld } from './support/world.js';

// Servers that are really killed are in test/faults.

/** One more server on the world's database and clock. `as(client)` is that client, talking to it. */
async function joinWorld(t, { scratch, clock }) {
  const database = await openDatabase(scratch.location, { clock });
  const service = await startService(database, { log: pino({ level: 'silent' }), timers: false });
  let stopping;
  const stop = () => (stopping ??= service.stop().then(() => database.close()));
  t.after(stop);
  return { service, stop, as: ({ token }) => new Client(() => service.url, token) };
}

const alertedMachines = async (phone) => (await phone.alerts()).map(({ machineId }) => machineId);

describe(
  'two servers on one database',
  { skip: !POSTGRES_URL && 'needs VMM_TEST_POSTGRES' },
  () => {
    test('both may start at once on an empty database', async (t) => {
      const scratch = await scratchDatabase();
      t.after(scratch.drop);
      const databases = await Promise.all(times(4, () => openDatabase(scratch.location)));
      const services = await Promise.all(databases.map((database) => database.service()));
      await Promise.all(databases.map((database) => database.close()));
      assert.equal(new Set(services.map(({ epoch }) => epoch)).size, 1);
    });

    test('an alert is raised once, by a deadline that both see or a report that both get', async (t) => {
      const ids = machineIds(200);
      const world = await startWorld(t, { machines: ids });
      const other = await joinWorld(t, world);
      const reports = ids.map((machineId) => ({
        machineId,
        slots: [{ slot: 1, flavorName: 'Mocha', quantityPct: 0 }],
      }));
      await Promise.all(
        [world.relay, other.as(world.relay)].map((relay) =>
          relay.call('POST', '/reports', reports),
        ),
      );
      world.clock.advance(11 * MINUTE);
      await Promise.all([world.service.runJobs(), other.service.runJobs()]);
      const found = (await world.phone.alerts()).map(
        ({ machineId, type }) => `${machineId} ${type}`,
      );
      assert.deepEqual(
        found.sort(),
        ids.flatMap((id) => [`${id} flavor_empty`, `${id} offline`]).sort(),
      );
    });

    test('devices on both servers share the five places of the hour', async (t) => {
      const ids = machineIds(12);
      const world = await startWorld(t, { machines: ids });
      const other = await joinWorld(t, world);
      const tablet = other.as(await world.addDevice(world.phone.user));
      const slots = [{ slot: 1, flavorName: 'Mocha', quantityPct: 20 }];
      await world.report(ids.map((machineId) => ({ machineId, slots })));
      await world.pass(MINUTE);
      const devices = [world.phone, other.as(world.phone), tablet];
      const shown = await Promise.all(devices.map((device) => device.ring()));
      assert.equal(new Set(shown.flat().map(({ id }) => id)).size, 5);
      assert.equal((await tablet.alerts()).filter(({ delivered }) => delivered).length, 5);
    });

    test('guesses spread over both servers share one limit', async (t) => {
      const world = await startWorld(t);
      const phones = [world.phone, (await joinWorld(t, world)).as(world.phone)];
      for (const [path, body, refused] of [
        ['/sessions', { email: 'technician@example.com', code: '0' }, 401],
        ['/machine-access', { machineId: 'BL-42', code: '0' }, 404],
      ]) {
        const guesses = times(30, (n) => phones[n % 2].send('POST', path, body));
        assert.deepEqual(await countStatuses(guesses), { [refused]: 10, 429: 20 });
      }
    });

    test('a client of one hears of a report to the other, with no timer running', async (t) => {
      const world = await startWorld(t);
      const other = await joinWorld(t, world);
      const stream = await other.as(world.phone).listen();
      const slots = [{ slot: 1, flavorName: 'Mocha', quantityPct: 0 }];
      await world.report({ machineId: 'BL-42', slots });
      await eventually(() => stream.events.includes('alerts'), 'the event');

      await world.phone.call('DELETE', '/sessions/current');
      await other.service.runJobs();
      await eventually(() => stream.isClosed, "the signed-out session's stream to close");
    });

    test('a delta sync misses nothing while both are written to', async (t) => {
      const ids = machineIds(160);
      const world = await startWorld(t, { machines: ids });
      const other = await joinWorld(t, world);
      const [relays, phones] = [world.relay, world.phone].map((client) => [
        client,
        other.as(client),
      ]);
      const [machines, alerts] = [new Map(), new Map()];
      const cursors = {
        machines: (await world.phone.get('/machines')).cursor,
        alerts: (await world.phone.get('/alerts/changes')).cursor,
      };
      async function sync(phone) {
        const fleet = await phone.get(`/machines?since=${cursors.machines}`);
        const news = await phone.get(`/alerts/changes?since=${cursors.alerts}`);
        assert.deepEqual([fleet.full, news.reset], [false, false]);
        for (const machine of fleet.machines) machines.set(machine.id, machine);
        for (const alert of news.alerts) alerts.set(alert.id, alert);
        Object.assign(cursors, { machines: fleet.cursor, alerts: news.cursor });
      }

      // Each machine changes once, so nothing that is missed can be made up for later.
      const unsent = [...ids];
      const slots = [{ slot: 1, flavorName: 'Mocha', quantityPct: 0 }];
      const writers = times(8, async (n) => {
        while (unsent.length > 0)
          await relays[n % 2].call('POST', '/reports', { machineId: unsent.pop(), slots });
      });
      for (let n = 0; unsent.length > 0; n++) await sync(phones[n % 2]);
      await Promise.all(writers);
      await sync(world.phone);
      assert.deepEqual([machines.size, alerts.size], [ids.length, ids.length]);
    });

    test('a second start and a rolling restart grant no grace, and either carries on', async (t) => {
      const world = await startWorld(t, { machines: ['A', 'B'] });
      await world.report({ machineId: 'A' });
      await world.pass(9 * MINUTE, ['B']);
      const other = await joinWorld(t, world);
      await world.stop();
      world.clock.advance(2 * MINUTE);
      await other.service.runJobs();
      assert.deepEqual(await alertedMachines(other.as(world.phone)), ['A']);

      await world.start();
      await other.stop();
      await world.pass(9 * MINUTE);
      assert.deepEqual(await alertedMachines(world.phone), ['A', 'B']);
      assert.equal(await countRows(world.database, 'downtimes'), 0);
    });

    test('after both were down, starting together grants the grace once', async (t) => {
      const world = await startWorld(t);
      await world.report({ machineId: 'BL-42' });
      await world.stop();
      world.clock.stall(15 * MINUTE);
      const [other] = await Promise.all([joinWorld(t, world), world.start()]);
      assert.deepEqual(await alertedMachines(other.as(world.phone)), []);
      assert.equal(await countRows(world.database, 'downtimes'), 1);
      await world.pass(11 * MINUTE);
      assert.deepEqual(await alertedMachines(world.phone), ['BL-42']);
    });

    test('a server that hangs, still connected, does not cost the machines their grace', async (t) => {
      const world = await startWorld(t);
      await world.report({ machineId: 'BL-42' });
      world.clock.stall(15 * MINUTE);
      const other = await joinWorld(t, world);
      assert.deepEqual(await alertedMachines(other.as(world.phone)), []);
    });
  },
);
