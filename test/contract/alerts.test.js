import assert from 'node:assert/strict';
import { numberedFleet, quantityReport, START } from '../../app/standIn/fixtures.js';
import { MINUTE, toIso } from '../../rules/time/units.js';
import { assertRefused, contract } from './contract.js';

const GRANTED = { permission: 'granted' };
const machinesOf = ({ alerts }) => alerts.map(({ machineId }) => machineId);
const idsOf = ({ alerts }) => alerts.map(({ id }) => id);

/** Oldest first: BL-42 ran low and was refilled, BL-43 is empty, QS-7 is offline. */
async function raiseThreeAlerts(backend) {
  backend.silence('QS-7');
  await backend.report(quantityReport('BL-42', 20));
  await backend.advance(2 * MINUTE);
  await backend.report(quantityReport('BL-42', 90));
  await backend.report(quantityReport('BL-43', 0, 3));
  await backend.advance(9 * MINUTE);
}

contract('an alert has these fields, and waits out its minute', async ({ backend, api }) => {
  await backend.report(quantityReport('BL-42', 0, 3));

  const [{ id, userId, eventId, ...alert }] = (await api.get('/alerts')).alerts;
  const [problem] = (await api.get('/machines/BL-42')).problems;

  assert.deepEqual([typeof id, typeof userId, eventId], ['string', 'string', id]);
  assert.deepEqual(alert, {
    machineId: 'BL-42',
    type: 'flavor_empty',
    severity: 'critical',
    message: 'Store #1234: 1 flavor just ran out',
    conditionKey: 'BL-42:flavor_empty:3',
    conditions: [
      {
        problemId: problem.id,
        type: 'flavor_empty',
        slot: 3,
        flavorName: 'Mocha',
        open: true,
        outranked: false,
        since: toIso(START),
        endedAt: null,
        endedBy: null,
      },
    ],
    storeNumber: '1234',
    accountName: 'Corner Mart',
    siteName: '12 Main St',
    timezone: 'America/Chicago',
    silentRelay: null,
    unsteady: false,
    since: toIso(START),
    createdAt: toIso(START),
    resolvedAt: null,
    endedBy: null,
    delivered: false,
    deliveredAt: null,
    toldAt: null,
    toldBy: null,
    suppressedReason: 'none',
    delivery: 'waiting',
    reason: null,
    mayRing: true,
    heldBack: false,
    failedChannel: null,
    read: false,
    cleared: false,
  });
  assert.deepEqual(await api.post('/deliveries', GRANTED), {
    serverTime: toIso(START),
    alerts: [],
    nextCheckAt: toIso(START + MINUTE),
  });
});

contract('the history is paged and filtered, newest first', async ({ backend, api }) => {
  await raiseThreeAlerts(backend);
  const list = async (params) => machinesOf(await api.get('/alerts', params));

  const first = await api.get('/alerts', { limit: 2 });
  const second = await api.get('/alerts', { limit: 2, cursor: first.nextCursor });
  assert.deepEqual([first, second].map(machinesOf), [['QS-7', 'BL-43'], ['BL-42']]);
  assert.equal(second.nextCursor, null);
  assert.deepEqual(await list({ open: true }), ['QS-7', 'BL-43']);
  assert.deepEqual(await list({ critical: true, search: 'MOCHA' }), ['BL-43']);
  assert.deepEqual(await list({ machineId: 'BL-42' }), ['BL-42']);
  await assertRefused(api.get('/alerts', { limit: 501 }), 400, 'invalid_input');
});

contract('reading and clearing show in the changes and the counts', async ({ backend, api }) => {
  await raiseThreeAlerts(backend);
  const start = await api.get('/alerts/changes');
  assert.deepEqual([start.reset, start.alerts, start.unread], [true, [], 2]);
  const [newest] = idsOf(await api.get('/alerts'));

  assert.deepEqual(await api.patch('/alerts', { ids: [newest, '999'], read: true }), {
    updated: 1,
  });
  assert.deepEqual(machinesOf(await api.get('/alerts', { unread: true })), ['BL-43']);
  assert.deepEqual(await api.post('/alerts/clear-read', {}), { updated: 1 });

  const next = await api.get('/alerts/changes', { since: start.cursor });
  assert.deepEqual([next.reset, next.unread], [false, 1]);
  assert.deepEqual(
    next.alerts.map(({ id, cleared }) => [id, cleared]),
    [[newest, true]],
  );
  assert.deepEqual(await api.post('/alerts/read-all', {}), { updated: 2 });
  assert.deepEqual(machinesOf(await api.get('/alerts')), ['BL-43', 'BL-42']);
});

contract('each device is offered an alert until it answers', async (given) => {
  const { backend, api } = given;
  const [tablet, browser] = [await given.anotherDevice(), await given.anotherDevice()];
  await raiseThreeAlerts(backend);
  assert.deepEqual(machinesOf(await browser.post('/deliveries', { permission: 'denied' })), []);

  const offered = await api.post('/deliveries', GRANTED);
  const [{ message, body, alertIds }] = offered.alerts;
  assert.deepEqual(machinesOf(offered), ['QS-7']);
  assert.equal(message, '1 machine offline, 1 out of a flavor: Store #88 and Store #2210');
  assert.equal(body, 'Quick Stop #88 and Corner Mart #2210');
  assert.deepEqual(alertIds, idsOf(await api.get('/alerts', { open: true })));
  assert.deepEqual(idsOf(await api.post('/deliveries', GRANTED)), idsOf(offered));
  await api.patch('/alerts', { ids: idsOf(offered), delivered: true });

  assert.deepEqual(idsOf(await api.post('/deliveries', GRANTED)), []);
  assert.deepEqual(idsOf(await tablet.post('/deliveries', GRANTED)), idsOf(offered));
  const tags = (await api.get('/alerts')).alerts.map(({ delivery }) => delivery);
  assert.deepEqual(tags, ['delivered', 'in_summary', 'not_needed']);
});

contract(
  'the sixth and seventh in an hour are throttled, and counted as held back',
  async ({ backend, api }) => {
    for (const { id } of numberedFleet(7)) await backend.report(quantityReport(id, 20));
    await backend.advance(MINUTE);

    assert.equal((await api.post('/deliveries', GRANTED)).alerts.length, 5);

    assert.equal((await api.get('/alerts/changes')).heldBack, 2);
  },
  numberedFleet(7),
);

contract("losing a machine resets the client's copy of the history", async ({ backend, api }) => {
  const code = await backend.addMachine({ id: 'NEW-1' });
  await backend.report({
    machineId: 'NEW-1',
    slots: [{ slot: 1, flavorName: 'A', quantityPct: 0 }],
  });
  await api.post('/machine-access', { machineId: 'NEW-1', code });
  const { cursor, unread } = await api.get('/alerts/changes');
  assert.equal(unread, 1);

  await backend.rotateCode('NEW-1');

  const changes = await api.get('/alerts/changes', { since: cursor });
  assert.deepEqual([changes.reset, changes.unread], [true, 0]);
});
