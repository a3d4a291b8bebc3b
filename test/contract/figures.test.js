import assert from 'node:assert/strict';
import { parse } from 'csv-parse/sync';
import { numberedFleet } from '../../app/standIn/fixtures.js';
import { HOUR, MINUTE, toIso } from '../../rules/time/units.js';
import { assertRefused, contract } from './contract.js';

const RANGE = { from: '2027-01-06', to: '2027-01-09' };

const clean = (backend, machineId, result = 'complete') =>
  backend.report({ machineId, cleanings: [{ at: toIso(backend.now()), durationMin: 9, result }] });

/** From noon on 6 January in Chicago until noon on the 9th. QS-7 falls silent at the start. */
async function threeDays(backend) {
  backend.silence('QS-7');
  await backend.advance(24 * HOUR);
  await clean(backend, 'BL-42');
  await clean(backend, 'BL-43', 'aborted');
  await backend.advance(24 * HOUR);
  await clean(backend, 'BL-43');
  await backend.advance(24 * HOUR);
}

contract('a summary has these fields, for a date, a range or today', async ({ api, backend }) => {
  await threeDays(backend);

  const { summaries } = await api.get('/daily-summaries', { date: '2027-01-07' });
  const day = { date: '2027-01-07', isRunning: false, expiredSlots: 0 };
  assert.deepEqual(summaries, [
    {
      ...{ accountId: 'corner-mart', accountName: 'Corner Mart', ...day },
      ...{ cleaningsDone: 1, cleaningsCredited: 1, cleaningsExpected: 2 },
      ...{ cleaningsJudged: 2, cleaningsProgress: 1, lapses: 1 },
      ...{ uptimePct: 100, onlineMs: 48 * HOUR, observedMs: 48 * HOUR },
    },
    {
      ...{ accountId: 'quick-stop', accountName: 'Quick Stop', ...day },
      ...{ cleaningsDone: 0, cleaningsCredited: 0, cleaningsExpected: 1 },
      ...{ cleaningsJudged: 1, cleaningsProgress: 0, lapses: 1 },
      ...{ uptimePct: 0, onlineMs: 0, observedMs: 24 * HOUR },
    },
  ]);
  const range = (await api.get('/daily-summaries', RANGE)).summaries;
  assert.equal(range.length, 8);
  assert.deepEqual(range.slice(2, 4), summaries);
  assert.deepEqual((await api.get('/daily-summaries')).summaries, range.slice(6));

  const [all] = (await api.get('/daily-summaries', { date: day.date, combined: true })).summaries;
  assert.deepEqual([all.accountId, all.cleaningsExpected, all.uptimePct], [null, 3, 66.67]);
});

contract('stores, grid, detail and log tell the same days', async ({ api, backend }) => {
  await threeDays(backend);

  const { periods, stores } = await api.get('/compliance/stores', {
    period: 'day',
    date: RANGE.to,
  });
  assert.deepEqual(periods.at(-1), { from: RANGE.to, to: RANGE.to });
  assert.deepEqual(
    stores.find(({ storeNumber }) => storeNumber === '2210'),
    {
      ...{ accountId: 'corner-mart', accountName: 'Corner Mart' },
      ...{ storeNumber: '2210', siteName: '400 Lake Ave', machines: 1 },
      ...{ territory: null, isRunning: true },
      credited: [0, 0, 0, 1, 0, 1, 0],
      judged: [0, 0, 0, 1, 1, 1, 0],
      progress: [0, 0, 0, 1, 0, 1, 0],
      expected: [0, 0, 0, 1, 1, 1, 1],
    },
  );

  const request = { ...RANGE, machineIds: ['QS-7', 'BL-43', 'unknown', 'BL-42'] };
  const { machines } = await api.post('/cleaning-log', request);
  assert.deepEqual(
    machines.map(({ id, days }) => [id, ...days.map(({ outcome }) => outcome)]),
    [
      ['QS-7', 'cleaned', 'no_data', 'no_data', 'no_data'],
      ['BL-43', 'cleaned', 'aborted', 'late', 'pending'],
      ['BL-42', 'cleaned', 'cleaned', 'missed', 'missed'],
    ],
  );
  const store = { accountId: 'corner-mart', storeNumber: '2210', ...RANGE };
  const grid = await api.get('/compliance/grid', store);
  assert.deepEqual([grid.machines, grid.nextCursor], [[machines[1]], null]);
  assert.deepEqual((await api.get('/machines/BL-43')).cleaningDays.slice(3), machines[1].days);
});

contract(
  'the CSV has a row for each run and each day that fell short',
  async ({ api, backend }) => {
    await threeDays(backend);
    const asText = { responseType: 'text' };
    const rowsOf = ({ data }) => parse(data, { bom: true }).map((row) => row.slice(3).join('|'));

    const request = { ...RANGE, machineIds: ['BL-43'] };
    assert.deepEqual(rowsOf(await api.raw.post('/cleaning-log.csv', request, asText)), [
      "Machine|Date|Time|Time zone|UTC offset|Result|Minutes|Note|Recorded by|Interval (h)|Expected|On schedule|Store's machines in this log",
      'BL-43|2027-01-06|11:00|America/Chicago|UTC-06:00|Complete|12|||24|1|1|1 of 1',
      'BL-43|2027-01-07|12:00|America/Chicago|UTC-06:00|Aborted|9|||24|||1 of 1',
      'BL-43|2027-01-07||America/Chicago||Missed||0 of 1 done. Due at 11:00 and not cleaned within 4 hours||24|1|0|1 of 1',
      'BL-43|2027-01-08|12:00|America/Chicago|UTC-06:00|Complete|9|Late||24|1|1|1 of 1',
    ]);
    const params = { ...RANGE, accountId: 'quick-stop' };
    assert.deepEqual(
      rowsOf(await api.raw.get('/cleaning-log.csv', { ...asText, params })).slice(2),
      [
        'QS-7|2027-01-07||America/Chicago||No data||The machine was silent all day||24|1|0|1 of 1',
        'QS-7|2027-01-08||America/Chicago||No data||The machine was silent all day||24|1|0|1 of 1',
        'QS-7|2027-01-09||America/Chicago||Overdue||Still to be cleaned||24|1|0|1 of 1',
      ],
    );
  },
);

contract('a range that runs backwards or is too long is refused', async ({ api }) => {
  const refuse = (request) => assertRefused(request, 400, 'invalid_input');
  await refuse(api.get('/daily-summaries', { from: '2027-01-06', to: '2027-01-05' }));
  await refuse(api.get('/daily-summaries', { from: '2027-01-01', to: '2027-02-01' }));
  const machineIds = Array.from({ length: 14 }, (_, index) => `M-${index}`);
  await refuse(api.post('/cleaning-log', { from: '2026-01-01', to: '2026-12-31', machineIds }));
});

contract(
  'a long log comes in pages, whose CSV parts make up the whole file',
  async ({ api }) => {
    const year = { from: '2026-01-07', to: '2027-01-06' };
    const first = await api.get('/cleaning-log', year);
    const rest = await api.get('/cleaning-log', { ...year, cursor: first.nextCursor });
    assert.deepEqual(
      [first, rest].map(({ machines, done, total }) => [machines.length, done, total]),
      [
        [13, 13, 20],
        [7, 20, 20],
      ],
    );
    assert.equal(rest.nextCursor, null);

    let parts = '';
    for (const cursor of [undefined, first.nextCursor]) {
      parts += (await api.get('/cleaning-log/csv-parts', { ...year, cursor })).csv;
    }
    const whole = await api.raw.get('/cleaning-log.csv', { params: year, responseType: 'text' });
    assert.deepEqual(parse(parts, { bom: true }), parse(whole.data, { bom: true }));
    assert.equal(parse(parts, { bom: true }).length, 21);
  },
  numberedFleet(20),
);

contract('a remark is stored once, on a day that has begun', async ({ api, backend }) => {
  await threeDays(backend);
  const given = { id: 'r1', date: '2027-01-07', text: ' No water ' };
  const remark = await api.post('/machines/BL-43/remarks', given);
  assert.deepEqual([remark.id, remark.date, remark.text], ['r1', given.date, 'No water']);
  assert.deepEqual(await api.post('/machines/BL-43/remarks', given), remark);
  const { cleaningDays } = await api.get('/machines/BL-43');
  assert.deepEqual(
    cleaningDays.flatMap(({ remarks }) => remarks),
    [remark],
  );

  const add = (fields, id = 'BL-43') =>
    api.post(`/machines/${id}/remarks`, { ...given, id: 'r2', ...fields });
  await assertRefused(add({ text: ' ' }), 400, 'invalid_input');
  await assertRefused(add({ date: '2027-01-10' }), 404, 'not_found');
  await assertRefused(add({ date: '2027-01-05' }), 404, 'not_found');
  await assertRefused(add({ storeNumber: '1234' }), 404, 'not_found');
  await assertRefused(add({}, 'unknown'), 404, 'not_found');
  for (let id = 1; id < 20; id++) await add({ id: String(id) });
  await assertRefused(add({}), 400, 'invalid_input');
});

contract(
  'offenders are ranked, and each row tells what lies behind it',
  async ({ api, backend }) => {
    const setLevel = (quantityPct) =>
      backend.report({ machineId: 'BL-42', slots: [{ slot: 1, quantityPct }] });
    await setLevel(0);
    await backend.advance(2 * HOUR);
    await setLevel(100);
    await threeDays(backend);

    const rank = async (params) => (await api.get('/compliance/offenders', params)).rows;
    const byOutages = await rank({ days: 7 });
    assert.deepEqual(
      byOutages.map((row) => [
        row.machineId,
        row.outages,
        row.offlineMs,
        row.flavorOutMs,
        row.lapses,
      ]),
      [
        ['QS-7', 1, 72 * HOUR - 10 * MINUTE, 0, 2],
        ['BL-42', 0, 0, 2 * HOUR, 1],
        ['BL-43', 0, 0, 0, 1],
      ],
    );
    const [slowest] = await rank({ days: 30, sort: 'meanFixMs' });
    assert.deepEqual(
      [slowest.machineId, slowest.fixes, slowest.meanFixMs],
      ['BL-43', 1, 23 * HOUR],
    );
    const stores = await rank({ by: 'store', sort: 'flavorOutMs', search: 'corner' });
    assert.deepEqual(
      stores.map(({ machineId, storeNumber }) => `${machineId} ${storeNumber}`),
      ['null 1234', 'null 2210'],
    );

    const store = { accountId: 'corner-mart', storeNumber: '1234' };
    const { events } = await api.get('/compliance/offenders/events', store);
    assert.deepEqual(
      events.map(({ type, slot, endedBy }) => `${type} ${slot} ${endedBy}`),
      ['cleaning_overdue null null', 'lapse null null', 'flavor_empty 1 fixed'],
    );
    await assertRefused(api.get('/compliance/offenders/events'), 400, 'invalid_input');
    const { data } = await api.raw.get('/compliance/offenders.csv', { responseType: 'text' });
    assert.deepEqual(parse(data, { bom: true })[1].slice(3), [
      'QS-7',
      '1',
      '1',
      '71.83',
      '0',
      '2',
      '0',
      '',
    ]);
  },
);
