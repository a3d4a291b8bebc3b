import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../rules/time/units.js';
import { machineIds, startWorld } from './support/world.js';

async function readAll(device, query) {
  const alerts = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await device.get(`/alerts?${query}&cursor=${cursor}`);
    alerts.push(...page.alerts);
    cursor = page.nextCursor;
  }
  return alerts;
}

/** 4,500 alerts, more than two windows of history: each machine goes low, offline and back. */
async function startLongHistory(t) {
  const ids = machineIds(900);
  const world = await startWorld(t, { machines: ids });
  const slots = (id) => [
    { slot: 1, flavorName: id === 'M7' ? 'Crème 100%' : 'Chai', quantityPct: 9 },
  ];
  await world.report(ids.map((machineId) => ({ machineId, slots: slots(machineId) })));
  for (let outage = 0; outage < 4; outage++) {
    await world.pass(11 * MINUTE);
    await world.pass(MINUTE, ids);
  }
  return world;
}

test('a long history pages, filters and searches without gaps or repeats', async (t) => {
  const { phone } = await startLongHistory(t);
  const all = await readAll(phone, 'limit=500');
  assert.equal(new Set(all.map(({ id }) => id)).size, 4500);
  const dates = all.map(({ createdAt }) => createdAt);
  assert.deepEqual(dates, [...dates].sort().reverse());

  const cases = [
    ['limit=450&open=true', ({ type }) => type === 'flavor_low'],
    ['limit=500&critical=true&unread=true', ({ type }) => type === 'offline'],
    ['limit=2&machineId=M7', ({ machineId }) => machineId === 'M7'],
    [`search=${encodeURIComponent('CRÈME 100%')}`, (a) => a.machineId === 'M7' && !a.resolvedAt],
  ];
  for (const [query, isWanted] of cases) {
    assert.deepEqual(await readAll(phone, query), all.filter(isWanted), query);
  }
  assert.equal((await phone.send('GET', '/alerts?cursor=x')).status, 400);
});

test('marking all read and clearing hide the rows, and raise nothing again', async (t) => {
  const world = await startLongHistory(t);
  const { phone } = world;
  const [kept] = (await phone.get('/alerts?limit=1')).alerts;
  assert.deepEqual(await phone.call('POST', '/alerts/read-all'), { updated: 4500 });
  await phone.call('PATCH', '/alerts', { ids: [kept.id, 'unknown'], read: false });
  assert.deepEqual(await phone.call('POST', '/alerts/clear-read'), { updated: 4499 });
  await world.pass(MINUTE, machineIds(900));
  assert.deepEqual(await phone.alerts(), [kept]);
  assert.equal((await phone.get('/alerts/changes')).unread, 1);
});

test("changes follow a cursor, and one user cannot touch another's alerts", async (t) => {
  const world = await startWorld(t);
  const other = await world.addUser('other@example.com');
  const start = await world.phone.get('/alerts/changes');
  assert.equal(start.reset, true);
  await world.report({ machineId: 'BL-42', at: world.at(-11 * MINUTE) });

  const raised = await world.phone.get(`/alerts/changes?since=${start.cursor}`);
  assert.deepEqual([raised.reset, raised.alerts.length, raised.unread], [false, 1, 1]);
  const meddling = { ids: [raised.alerts[0].id], read: true, delivered: true };
  assert.deepEqual(await other.call('PATCH', '/alerts', meddling), { updated: 0 });
  assert.deepEqual((await world.phone.get(`/alerts/changes?since=${raised.cursor}`)).alerts, []);

  await world.report({ machineId: 'BL-42' });
  const resolved = await world.phone.get(`/alerts/changes?since=${raised.cursor}`);
  assert.deepEqual(
    resolved.alerts.map(({ delivery }) => delivery),
    ['not_needed'],
  );
});
