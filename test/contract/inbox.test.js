import assert from 'node:assert/strict';
import { numberedFleet, quantityReport } from '../../app/standIn/fixtures.js';
import { MINUTE } from '../../rules/time/units.js';
import { assertRefused, contract } from './contract.js';

const FLEET = numberedFleet(14);
const CUT_OFF = FLEET.slice(1, 13).map(({ id }) => id);
const machinesOf = ({ alerts }) => alerts.map(({ machineId }) => machineId);
const post = async (api, action, params) =>
  (await api.raw.post(`/alerts/${action}`, {}, { params })).data;
const countsOf = ({ machines, open, fixed, unread }) => ({ machines, open, fixed, unread });

/** M-1 runs low, and then twelve others lose power together. */
async function cutPower(backend) {
  await backend.report(quantityReport('M-1', 20, 5));
  for (const id of CUT_OFF) backend.silence(id);
  await backend.advance(11 * MINUTE);
}

const inboxContract = (name, run) =>
  contract(
    name,
    async (given) => {
      await cutPower(given.backend);
      await run(given);
    },
    FLEET,
  );

inboxContract('an event is counted whole, however few of it a page holds', async (given) => {
  const { backend, api } = given;
  const page = await api.get('/alerts', { perEvent: 2 });
  assert.deepEqual(
    page.alerts.map(({ type }) => type),
    ['offline', 'offline', 'flavor_low'],
  );
  const [{ eventId, createdAt }] = page.alerts;
  assert.deepEqual(page.events, [
    {
      id: eventId,
      repeats: false,
      type: 'offline',
      severity: 'critical',
      startedAt: createdAt,
      lastAt: createdAt,
      alerts: 12,
      unread: 12,
      told: 0,
      machines: 12,
      open: 12,
      fixed: 0,
    },
  ]);

  const { cursor } = await api.get('/alerts/changes');
  for (const machineId of CUT_OFF.slice(3)) await backend.report({ machineId });

  const changes = await api.get('/alerts/changes', { since: cursor });
  assert.deepEqual(changes.events.map(countsOf), [{ machines: 12, open: 3, fixed: 9, unread: 3 }]);
  assert.deepEqual([changes.unread, changes.open], [4, 4]);
  const stillDown = await api.get('/alerts', { eventId, open: true });
  assert.deepEqual(machinesOf(stillDown).sort(), CUT_OFF.slice(0, 3));
});

inboxContract("a summary's link lists exactly its alerts", async ({ backend, api }) => {
  const { alerts: entries } = await api.post('/deliveries', { permission: 'granted' });
  const { id, summaryId, alertIds } = entries.find((entry) => entry.summaryId);
  await api.patch('/alerts', { ids: [id], delivered: true });
  backend.silence('M-14');
  await backend.advance(11 * MINUTE);

  const first = await api.get('/alerts', { summaryId, limit: 7 });
  const rest = await api.get('/alerts', { summaryId, limit: 7, cursor: first.nextCursor });

  const listed = [...first.alerts, ...rest.alerts].map((alert) => alert.id);
  assert.deepEqual([listed.sort(), rest.nextCursor], [alertIds.sort(), null]);
  assert.deepEqual(machinesOf(await api.get('/alerts', { summaryId: 'unknown' })), []);
  assert.deepEqual(await post(api, 'read-all', { summaryId }), {
    updated: 12,
  });
  assert.deepEqual(machinesOf(await api.get('/alerts', { unread: true })), ['M-14', 'M-1']);
});

inboxContract('cleared alerts are found while open, and a clearing is undone', async (given) => {
  const { backend, api } = given;
  const [low] = (await api.get('/alerts', { machineId: 'M-1' })).alerts;
  await api.patch('/alerts', { ids: [low.id], cleared: true });
  await backend.report({ machineId: 'M-2' });
  assert.deepEqual(await post(api, 'read-all', { unread: true }), { updated: 11 });

  assert.deepEqual(await post(api, 'clear-read', { fixed: true, clearing: 'a' }), { updated: 12 });
  assert.deepEqual(machinesOf(await api.get('/alerts')), []);
  assert.equal((await api.get('/alerts', { open: true })).alerts.length, 12);
  assert.equal((await api.get('/alerts/changes')).open, 12);

  assert.deepEqual(await post(api, 'undo-clear', { clearing: 'b' }), { updated: 0 });
  assert.deepEqual(await post(api, 'undo-clear', { clearing: 'a' }), { updated: 12 });
  assert.deepEqual(await post(api, 'undo-clear', { clearing: 'a' }), { updated: 0 });
  assert.deepEqual(machinesOf(await api.get('/alerts')).sort(), [...CUT_OFF].sort());
});

inboxContract('marks that arrive late spare the alerts raised since', async ({ backend, api }) => {
  const { upTo } = await api.get('/alerts/changes');
  await backend.report(quantityReport('M-14', 0));

  assert.deepEqual(await post(api, 'read-all', { upTo }), { updated: 13 });
  await backend.advance(2 * MINUTE);
  await backend.report(quantityReport('M-14', 90));
  await post(api, 'clear-read', { fixed: true, upTo });

  assert.deepEqual(machinesOf(await api.get('/alerts')), ['M-14']);
});

inboxContract('search takes a store as people type it, and any spacing', async ({ api }) => {
  const found = async (search) => machinesOf(await api.get('/alerts', { search }));
  for (const search of ['store 103', 'Store #103', '#103', 'STORE\t103 ', 'offline\n103', 'm-3']) {
    assert.deepEqual(await found(search), ['M-3'], JSON.stringify(search));
  }
  for (const search of ['Store #101: 1 flavor is running low', 'corner\tmart  MANGÓ']) {
    assert.deepEqual(await found(search), ['M-1'], search);
  }
  for (const search of ['store 12', 'mango offline', '%', '\u0000']) {
    assert.deepEqual(await found(search), [], JSON.stringify(search));
  }
  await assertRefused(api.get('/alerts', { limit: 501 }), 400, 'invalid_input');
});

contract(
  'a throttled "due" is no longer held back once its "overdue" is raised',
  async ({ backend, api }) => {
    await backend.advance(23 * 60 * MINUTE + MINUTE);
    const { alerts } = await api.post('/deliveries', { permission: 'granted' });
    await api.patch('/alerts', { ids: alerts.map(({ id }) => id), delivered: true });
    assert.equal((await api.get('/alerts/changes')).heldBack, 2);

    await backend.advance(4 * 60 * MINUTE);

    assert.equal((await api.get('/alerts/changes')).heldBack, 0);
  },
  numberedFleet(7),
);
