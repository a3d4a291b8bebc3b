import assert from 'node:assert/strict';
import { parse } from 'csv-parse/sync';
import { HOUR, toIso } from '../../rules/time/units.js';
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
  const day = { date: '2027-01-07', expiredSlots: 0 };
  assert.deepEqual(summaries, [
    {
      ...{ accountId: 'corner-mart', accountName: 'Corner Mart', ...day },
      ...{ cleaningsDone: 1, cleaningsCredited: 1, cleaningsExpected: 2 },
      ...{ uptimePct: 100, onlineMs: 48 * HOUR, observedMs: 48 * HOUR },
    },
    {
      ...{ accountId: 'quick-stop', accountName: 'Quick Stop', ...day },
      ...{ cleaningsDone: 0, cleaningsCredited: 0, cleaningsExpected: 1 },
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
      credited: [0, 0, 0, 1, 0, 1, 0],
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
      ['BL-42', 'cleaned', 'cleaned', 'missed', 'pending'],
    ],
  );
  const store = { accountId: 'corner-mart', storeNumber: '2210', ...RANGE };
  assert.deepEqual(await api.get('/compliance/grid', store), {
    machines: [machines[1]],
    nextCursor: null,
  });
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
      'Machine|Date|Time|Time zone|UTC offset|Result|Minutes|Note',
      'BL-43|2027-01-06|11:00|America/Chicago|UTC-06:00|Complete|12|',
      'BL-43|2027-01-07|12:00|America/Chicago|UTC-06:00|Aborted|9|',
      'BL-43|2027-01-07||America/Chicago||Missed||0 of 1 done',
      'BL-43|2027-01-08|12:00|America/Chicago|UTC-06:00|Complete|9|Late',
    ]);
    const params = { ...RANGE, accountId: 'quick-stop' };
    assert.deepEqual(
      rowsOf(await api.raw.get('/cleaning-log.csv', { ...asText, params })).slice(2),
      [
        'QS-7|2027-01-07||America/Chicago||No data||The machine was silent all day',
        'QS-7|2027-01-08||America/Chicago||No data||The machine was silent all day',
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
