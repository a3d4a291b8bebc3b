import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from '../../rules/test/support/seeded.js';
import { DAY, HOUR, MINUTE } from '../../rules/time/units.js';
import { detect } from '../detection/detect.js';
import { forgetMachines } from '../detection/machineCache.js';
import { importMachines, rotateReportToken } from '../fleet/administer.js';
import { readReport } from '../reports/readReport.js';
import { openDatabase } from '../storage/database.js';
import { startWorld } from './support/world.js';

const STORIES = Number(process.env.VMM_STORIES ?? 6);
const MACHINES = ['A', 'B'];
const PLACE = { storeNumber: '1234', accountName: 'Corner Mart', timezone: 'America/Chicago' };

const toReport = (world, { id, level, age, cleans }) => ({
  machineId: id,
  at: world.at(-age),
  slots: [{ slot: 1, flavorName: 'Mocha', quantityPct: level, expiresAt: world.expiry }],
  cleanings: cleans ? [{ at: world.at(-age), result: 'complete' }] : [],
});

const ACTIONS = {
  relayReports: (world, step) => world.relay.send('POST', '/reports', toReport(world, step)),
  machineReports: (world, step) =>
    world.machine(step.id).send('POST', '/reports', toReport(world, step)),
  wait: (world, { span }) => world.pass(span),
  claim: (world, { id }) => world.phone.send('PUT', `/machines/${id}/claim`),
  pause: (world, { id, span }) =>
    world.phone.send('PUT', `/machines/${id}/pause`, { until: world.at(span), reason: 'Repair' }),
  cleanByHand: (world, { id }, index) =>
    world.phone.send('POST', `/machines/${id}/cleanings`, {
      id: `by-hand-${index}`,
      at: world.at(),
    }),
  move: (world, { id }, index) => world.addMachines([{ id, storeNumber: `${index}` }]),
  async removeAndReturn(world, { id }) {
    await world.removeMachine(id);
    await world.addMachines([id]);
  },
  async replaceToken(world, { id }) {
    const withOldToken = world.machine(id);
    await withOldToken.send('POST', '/reports', { machineId: id });
    world.secrets[id].reportToken = await rotateReportToken(world.database, id);
    assert.equal((await withOldToken.send('POST', '/reports', { machineId: id })).status, 401);
  },
  async anotherProgramReports(world, step) {
    await elsewhere(world, (database) => database.write((tx) => detectReport(tx, world, step)));
  },
  async anotherProgramImports(world, { id, level }) {
    const row = { id, ...PLACE, cleaningIntervalHours: level > 30 ? 24 : 4 };
    await elsewhere(world, (database) => importMachines(database, [row]));
  },
  async commitFails(world, step) {
    const failing = world.database.write(async (tx) => {
      await detectReport(tx, world, step);
      throw new Error('The disk is full');
    });
    await assert.rejects(failing, /The disk is full/);
  },
  async clockJumpsAndReturns(world, step) {
    for (const jump of [6 * HOUR, -6 * HOUR]) {
      world.clock.step(jump);
      await ACTIONS.relayReports(world, step);
    }
  },
};

function detectReport(tx, world, step) {
  const sender = { name: 'test', accountId: null, lastSeenAt: tx.now };
  const received = [readReport(toReport(world, step))];
  return detect(tx, [{ machineIds: [step.id], sender, received }], []);
}

async function elsewhere({ scratch, clock }, work) {
  const database = await openDatabase(scratch.location, { clock });
  await work(database).finally(() => database.close());
}

const steps = fc.record({
  action: fc.oneof(
    fc.constantFrom('relayReports', 'machineReports'),
    fc.constant('wait'),
    fc.constantFrom(...Object.keys(ACTIONS)),
  ),
  id: fc.constantFrom(...MACHINES),
  level: fc.constantFrom(0, 20, 32, 90, 90, null),
  age: fc.constantFrom(0, 0, 0, 2 * MINUTE, 3 * HOUR),
  span: fc.constantFrom(MINUTE, MINUTE, 6 * MINUTE, 11 * MINUTE, 13 * HOUR),
  cleans: fc.constantFrom(false, false, true),
});

// Shrinking a story would take minutes, and a failure names its step.
const stories = fc.noShrink(fc.array(steps, { minLength: 60, maxLength: 60 }));

/** Without versions, nor IDs: machines that are due at one instant are taken in any order. */
async function storedIn({ database: { db } }) {
  async function read(table, key) {
    const rows = await db.selectFrom(table).selectAll().orderBy('machineId').orderBy(key).execute();
    return rows.map(({ id, version, ...row }) => row);
  }
  const alerts = await read('alerts', 'id');
  return {
    states: await read('machineStates', 'version'),
    stock: await read('machineStock', 'stock'),
    problems: await read('problems', 'id'),
    alerts: alerts.map(({ machineId, type, silentRelay }) => ({ machineId, type, silentRelay })),
  };
}

test('a server that remembers machines stores what one that reads them back does', async (t) => {
  const play = async (story) => {
    const [remembers, forgets] = [
      await startWorld(t, { machines: MACHINES }),
      await startWorld(t, { machines: MACHINES }),
    ];
    remembers.expiry = forgets.expiry = remembers.at(3 * DAY);
    for (const [index, step] of story.entries()) {
      await forgets.database.write(forgetMachines);
      await remembers.database.write(() => {});
      for (const world of [remembers, forgets]) await ACTIONS[step.action](world, step, index);
      const [kept, read] = [await storedIn(remembers), await storedIn(forgets)];
      assert.deepEqual({ index, step, ...kept }, { index, step, ...read });
    }
    await Promise.all([remembers.stop(), forgets.stop()]);
  };
  await holds(fc.asyncProperty(stories, play), STORIES);
});

test("a change to any one field of a slot is stored, and so is that field's return", async (t) => {
  const world = await startWorld(t, { machines: MACHINES });
  const usual = {
    flavorName: 'Mocha',
    quantityPct: 80,
    expiresAt: world.at(9 * DAY),
    parLevelPct: 30,
  };
  const other = {
    flavorName: 'Chai',
    quantityPct: 70,
    expiresAt: world.at(8 * DAY),
    parLevelPct: 20,
  };
  const changes = Object.entries(other).flatMap(([field, value]) => [{ [field]: value }, {}]);
  for (const change of [{}, ...changes]) {
    await world.pass(MINUTE);
    const slot = { slot: 8, ...usual, ...change };
    await world.report({ machineId: 'A', slots: [slot] });
    const shown = (await world.phone.get('/machines/A')).slots[7];
    assert.deepEqual(shown, { ...shown, ...slot });
  }
});
