import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../rules/time/units.js';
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

/** 2,500 alerts, which is several batches: each machine goes low, offline and back. */
async function startLongInbox(t) {
  const ids = machineIds(500);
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

test('a long inbox pages, filters and searches without gaps or repeats', async (t) => {
  const { phone } = await startLongInbox(t);
  const all = await readAll(phone, 'limit=500');
  assert.equal(new Set(all.map(({ id }) => id)).size, 2500);
  const dates = all.map(({ createdAt }) => createdAt);
  assert.deepEqual(dates, [...dates].sort().reverse());

  const cases = [
    ['limit=450&open=true', ({ type }) => type === 'flavor_low'],
    ['limit=500&critical=true', ({ type }) => type === 'offline'],
    ['limit=300&unread=true', ({ type }) => type === 'flavor_low'],
    ['critical=true&unread=true', () => false],
    ['limit=3&search=m49+offline', (a) => /^M49\d?$/.test(a.machineId) && a.type === 'offline'],
    ['limit=500&search=corner+chai', (a) => a.machineId !== 'M7' && !a.resolvedAt],
    ['search=nowhere', () => false],
    ['limit=2&machineId=M7', ({ machineId }) => machineId === 'M7'],
    [`search=${encodeURIComponent('CRÈME 100%')}`, (a) => a.machineId === 'M7' && !a.resolvedAt],
  ];
  for (const [query, isWanted] of cases) {
    assert.deepEqual(await readAll(phone, query), all.filter(isWanted), query);
  }
  assert.equal((await phone.send('GET', '/alerts?cursor=x')).status, 400);
});

test('marking all read and clearing hide the rows, and raise nothing again', async (t) => {
  const world = await startLongInbox(t);
  const { phone } = world;
  const [kept] = (await phone.get('/alerts?limit=1')).alerts;
  assert.deepEqual(await phone.call('POST', '/alerts/read-all'), { updated: 2500 });
  await phone.call('PATCH', '/alerts', { ids: [kept.id, 'unknown'], read: false });
  assert.deepEqual(await phone.call('POST', '/alerts/clear-read'), { updated: 2499 });
  await world.pass(MINUTE, machineIds(500));
  assert.deepEqual(await phone.alerts(), [kept]);
});

test('events stay whole in a folded page, and a long clearing is undone whole', async (t) => {
  const { phone } = await startLongInbox(t);
  const folded = await phone.get('/alerts?perEvent=10&limit=500');
  assert.deepEqual(
    [folded.alerts.length, folded.events.map(({ machines }) => machines), folded.nextCursor],
    [50, [500, 500, 500, 500, 500], null],
  );

  const counts = await Promise.all([1, 2].map(() => phone.call('POST', '/alerts/read-all')));
  assert.equal(counts[0].updated + counts[1].updated, 2500);
  await phone.call('POST', '/alerts/clear-read?clearing=a');
  assert.deepEqual(await phone.call('POST', '/alerts/undo-clear?clearing=a'), { updated: 2500 });
  assert.equal((await readAll(phone, 'limit=500')).length, 2500);
});

test("an unsteady machine's repeats are one event", async (t) => {
  const world = await startWorld(t);
  await world.report({ machineId: 'BL-42' });
  for (let onset = 0; onset < 6; onset++) {
    await world.pass(12 * MINUTE);
    await world.report({ machineId: 'BL-42' });
  }

  const { events } = await world.phone.get('/alerts');

  assert.deepEqual(
    events.map(({ repeats, alerts }) => [repeats, alerts]),
    [[true, 4]],
  );
  assert.equal((await world.phone.get(`/alerts?eventId=${events[0].id}`)).alerts.length, 4);
});

test('a paused machine is not counted as back', async (t) => {
  const world = await startWorld(t, { machines: machineIds(3) });
  await world.report(machineIds(3).map((machineId) => ({ machineId })));
  await world.pass(11 * MINUTE);
  await world.report({ machineId: 'M1' });
  await world.phone.call('PUT', '/machines/M2/pause', { until: world.at(DAY), reason: 'Remodel' });

  const [{ machines, fixed, open }] = (await world.phone.get('/alerts')).events;

  assert.deepEqual({ machines, fixed, open }, { machines: 3, fixed: 1, open: 1 });
});

test("a moved machine's alert is still found by the store where it was raised", async (t) => {
  const world = await startWorld(t);
  await world.report({ machineId: 'BL-42' });
  await world.pass(11 * MINUTE);
  await world.report({ machineId: 'BL-42' });
  await world.pass(MINUTE);
  await world.addMachines([{ id: 'BL-42', storeNumber: '8003', siteName: '9 Elm St' }]);

  const found = async (search) => (await world.phone.get(`/alerts?search=${search}`)).alerts.length;

  assert.deepEqual([await found('store+1234'), await found('store+8003')], [1, 0]);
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
  for (const path of ['read-all', 'clear-read?fixed=true']) {
    assert.deepEqual(await other.call('POST', `/alerts/${path}`), { updated: 1 });
  }
  assert.deepEqual((await world.phone.get(`/alerts/changes?since=${raised.cursor}`)).alerts, []);

  await world.report({ machineId: 'BL-42' });
  const resolved = await world.phone.get(`/alerts/changes?since=${raised.cursor}`);
  assert.deepEqual(
    resolved.alerts.map(({ delivery }) => delivery),
    ['not_needed'],
  );
});
