import assert from 'node:assert/strict';
import { machineFixture, quantityReport, SMALL_FLEET, START } from '../../app/standIn/fixtures.js';
import { DAY, HOUR, MINUTE, toIso } from '../../rules/time/units.js';
import { assertRefused, contract } from './contract.js';

const MACHINE = '/machines/BL-42';
const COLLEAGUE = 'colleague@example.com';

const colleagueOf = async ({ backend, withToken }) =>
  withToken(await backend.addColleague(COLLEAGUE, ['BL-42']));
const typesOf = (list) => list.map(({ type }) => type);
const alertTypes = async (api) =>
  typesOf((await api.get('/alerts', { machineId: 'BL-42' })).alerts);

/** Each entry as "kind type endedBy". */
const storyOf = async (api) =>
  (await api.get(`${MACHINE}/timeline`)).entries.map(({ kind, type, endedBy }) =>
    [kind, type, endedBy].filter(Boolean).join(' '),
  );

contract('a claim reaches colleagues at their next sync, and can be taken over', async (given) => {
  const { api, backend } = given;
  const colleague = await colleagueOf(given);
  const { cursor } = await colleague.get('/machines');
  const { claim } = await api.put(`${MACHINE}/claim`);
  assert.equal(claim.at, toIso(START));
  assert.deepEqual((await colleague.get('/machines', { since: cursor })).machines[0].claim, claim);

  await backend.advance(MINUTE);
  assert.deepEqual(await api.put(`${MACHINE}/claim`), { claim }, 'a retry changes nothing');
  assert.deepEqual(await colleague.delete(`${MACHINE}/claim`), { claim }, 'it is not theirs');
  await assertRefused(
    colleague.raw.put(`${MACHINE}/claim`, null, { params: { seen: 'none' } }),
    409,
    'already_claimed',
  );
  assert.equal((await colleague.put(`${MACHINE}/claim`)).claim.name, COLLEAGUE);
  assert.deepEqual(await colleague.delete(`${MACHINE}/claim`), { claim: null });
  assert.deepEqual(await storyOf(api), ['claim released', 'claim taken_over']);
});

contract('a claim ends with the last problem, or after 8 hours', async ({ api, backend }) => {
  const claimOf = async () => (await api.get(MACHINE)).claim;
  await backend.report(quantityReport('BL-42', 0));
  await backend.report(quantityReport('BL-42', 10, 2));
  await backend.advance(MINUTE);
  await api.put(`${MACHINE}/claim`);
  await backend.report(quantityReport('BL-42', 100));
  assert.ok(await claimOf());
  await backend.report(quantityReport('BL-42', 100, 2));
  assert.equal(await claimOf(), null);

  await backend.advance(MINUTE);
  await api.put(`${MACHINE}/claim`);
  await backend.advance(8 * HOUR - 1);
  assert.ok(await claimOf());
  await backend.advance(1);
  assert.equal(await claimOf(), null);
  assert.deepEqual((await storyOf(api)).sort(), [
    'claim expired',
    'claim fixed',
    'problem flavor_empty fixed',
    'problem flavor_low fixed',
  ]);
});

contract(
  'a pause raises nothing, and what is wrong at its end alerts once',
  async ({ api, backend }) => {
    const asked = { until: toIso(START + 3 * HOUR), reason: 'Remodel' };
    const { pause } = await api.put(`${MACHINE}/pause`, asked);
    await api.put(`${MACHINE}/pause`, asked);
    backend.silence('BL-42');
    await backend.advance(3 * HOUR - 1);
    const paused = await api.get(MACHINE);
    assert.deepEqual([paused.pause, paused.problems], [{ ...asked, name: pause.name }, []]);
    assert.deepEqual(await alertTypes(api), []);

    const { cursor } = await api.get('/machines');
    await backend.advance(1);
    const [resumed] = (await api.get('/machines', { since: cursor })).machines;
    assert.deepEqual([resumed.pause, resumed.problems[0].since], [null, asked.until]);
    await backend.advance(HOUR);
    assert.deepEqual(await alertTypes(api), ['offline']);
    assert.deepEqual(await storyOf(api), ['problem offline', 'pause']);
  },
);

contract(
  "a store's pause covers its machines, and can end early",
  async ({ api, backend }) => {
    await backend.report(quantityReport('BL-42', 0));
    await backend.advance(2 * MINUTE);
    const pausedStores = async () =>
      (await api.get('/machines')).machines.filter((m) => m.pause).map((m) => m.storeNumber);
    await api.put(`${MACHINE}/pause`, {
      until: toIso(START + DAY),
      reason: 'Flood',
      wholeStore: true,
    });
    assert.deepEqual(await pausedStores(), ['1234', '1234']);

    await backend.advance(2 * MINUTE);
    await api.delete(`${MACHINE}/pause`);
    assert.deepEqual(await pausedStores(), ['1234']);
    await api.raw.delete(`${MACHINE}/pause`, { params: { wholeStore: true } });
    assert.deepEqual(await pausedStores(), []);
    assert.deepEqual(await storyOf(api), [
      'problem flavor_empty',
      'pause',
      'problem flavor_empty pause',
    ]);
  },
  [...SMALL_FLEET, machineFixture({ id: 'BL-44' })],
);

contract("a late resume leaves a colleague's newer pause", async (given) => {
  const { api, backend } = given;
  const colleague = await colleagueOf(given);
  await backend.advance(MINUTE);
  const asked = { until: toIso(START + DAY), reason: 'Flood' };
  const paused = await colleague.put(`${MACHINE}/pause`, asked);
  const resume = async (seenAt) =>
    (await api.raw.delete(`${MACHINE}/pause`, { params: { seenAt: toIso(seenAt) } })).data;
  assert.deepEqual(await resume(START), paused);
  assert.deepEqual(await resume(START + MINUTE), { pause: null });
  assert.equal((await api.get(MACHINE)).pause, null);
});

contract(
  'a release or a resume that ends nothing sends nobody the machine again',
  async (given) => {
    const { api } = given;
    const { cursor } = await api.get('/machines');
    assert.deepEqual(await api.delete(`${MACHINE}/claim`), { claim: null });
    assert.deepEqual(await api.delete(`${MACHINE}/pause`), { pause: null });
    assert.deepEqual((await api.get('/machines', { since: cursor })).machines, []);
  },
);

contract('a pause needs a reason, and an end within 90 days', async ({ api }) => {
  for (const [untilMs, reason] of [
    [START, 'Past'],
    [START + 90 * DAY + 1, 'Far'],
    [START + DAY, ' '],
  ]) {
    const pausing = api.put(`${MACHINE}/pause`, { until: toIso(untilMs), reason });
    await assertRefused(pausing, 400, 'invalid_input');
  }
  await api.put(`${MACHINE}/pause`, { until: toIso(START + 90 * DAY), reason: 'Remodel' });
});

contract("a note stays text and arrives once, whatever ID a colleague's has", async (given) => {
  const { api, backend } = given;
  await backend.advance(HOUR);
  const note = { id: '1', at: toIso(START), text: "<b>Key</b> is at the desk\n=1+1; '); --" };
  await api.post(`${MACHINE}/notes`, note);
  await backend.advance(MINUTE);
  await api.post(`${MACHINE}/notes`, note);
  await (await colleagueOf(given)).post(`${MACHINE}/notes`, { id: '1', text: 'Thanks' });
  const { notes } = await api.get(`${MACHINE}/notes`);
  assert.deepEqual(
    notes.map(({ id, text, at }) => ({ id, text, at })),
    [{ id: '1', text: 'Thanks', at: toIso(START + HOUR + MINUTE) }, note],
  );
  assert.equal(notes[0].name, COLLEAGUE);
  await assertRefused(api.post(`${MACHINE}/notes`, { id: '2', text: '\n' }), 400, 'invalid_input');
});

contract(
  'the timeline gives each entry once, across pages that split one instant',
  async ({ api }) => {
    const ids = Array.from({ length: 105 }, (_, index) => String(index));
    for (const id of ids) await api.post(`${MACHINE}/notes`, { id, text: id });
    const seen = [];
    for (let cursor; cursor !== null;) {
      const page = await api.get(`${MACHINE}/timeline`, { cursor });
      seen.push(...page.entries.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    assert.deepEqual(seen.sort(), ids.sort());
  },
);

contract('a cleaning by hand counts until its author withdraws it', async (given) => {
  const { api, backend } = given;
  await backend.advance(28 * HOUR);
  const cleaning = { id: 'c1', at: toIso(START + 27.5 * HOUR), note: 'Pump is broken' };
  const recorded = await api.post(`${MACHINE}/cleanings`, cleaning);
  assert.deepEqual(await api.post(`${MACHINE}/cleanings`, cleaning), recorded);
  assert.deepEqual([recorded.id, recorded.recordedBy.at], ['c1', toIso(START + 28 * HOUR)]);
  const cleaned = await api.get(MACHINE);
  assert.deepEqual([cleaned.status.lastCleanedAt, cleaned.problems], [cleaning.at, []]);

  const colleague = await colleagueOf(given);
  await assertRefused(colleague.delete(`${MACHINE}/cleanings/c1`), 404, 'not_found');
  await api.delete(`${MACHINE}/cleanings/c1`);
  const after = await api.get(MACHINE);
  assert.equal(after.status.lastCleanedAt, toIso(START - HOUR));
  assert.deepEqual(typesOf(after.problems), ['cleaning_overdue']);
  assert.deepEqual(after.cleanings[0], { ...recorded, withdrawnAt: toIso(START + 28 * HOUR) });
});

contract('a cleaning by hand is dated within the last 24 hours', async ({ api }) => {
  const record = (at) => api.post(`${MACHINE}/cleanings`, { id: String(at), at: toIso(at) });
  await assertRefused(record(START - DAY - 1), 400, 'invalid_input');
  await assertRefused(record(START + HOUR), 400, 'invalid_input');
  await record(START - DAY);
  assert.equal((await api.get(MACHINE)).status.lastCleanedAt, toIso(START - HOUR));
  assert.equal((await record(START + MINUTE)).at, toIso(START));
});
