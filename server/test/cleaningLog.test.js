import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { DAY, HOUR, toIso } from '../../rules/time/units.js';
import { removeMachine } from '../fleet/administer.js';
import { runVmm } from './support/commandLine.js';
import { beat, clean, cleaning, logOf } from './support/figures.js';
import { machineIds, startWorld } from './support/world.js';

const TODAY = 'from=2027-01-06&to=2027-01-06';
const rowsOf = (csv) => parse(csv, { bom: true, columns: true });

test('names stay text in a spreadsheet', async (t) => {
  const machines = [
    { id: '010261', storeNumber: '3-14', accountName: '=1+1', siteName: 'Café "Nord";=2, Ames' },
    { id: '10261', storeNumber: '12', accountName: '@home', siteName: '-' },
  ];
  const world = await startWorld(t, { machines });
  for (const { id } of machines) await clean(world, id, world.at());

  const url = `${world.service.url}/api/v1/cleaning-log.csv?${TODAY}`;
  const response = await fetch(url, { headers: world.phone.headers });
  assert.equal(response.headers.get('content-type'), 'text/csv; charset=utf-8');
  const lines = Buffer.from(await response.arrayBuffer())
    .toString()
    .split('\r\n');
  assert.match(lines[0], /^\uFEFFAccount,Store,/);
  assert.deepEqual(
    lines.slice(1).map((line) => line.split(',2027')[0]),
    [`'=1+1,'3-14,"Café ""Nord"";=2, Ames",'010261`, "'@home,12,'-,10261", ''],
  );
});

test('the log marks a time that was corrected for a wrong clock', async (t) => {
  const world = await startWorld(t);
  const report = { machineId: 'BL-42', at: world.at(400 * DAY) };
  const cleanings = [cleaning(world.at(400 * DAY - HOUR))];
  await world.machine('BL-42').call('POST', '/reports', { ...report, cleanings });

  const { entries } = await logOf(world, 'BL-42', '2027-01-06', '2027-01-06');
  assert.equal(entries[0].time, '07:00');
  assert.match(entries[0].note, /^Time corrected/);
});

test('the grid and the CSV leave no machine out between two pages', async (t) => {
  const ids = machineIds(600);
  const world = await startWorld(t, { machines: ids });
  await world.report(ids.map((machineId) => ({ machineId, cleanings: [cleaning(world.at())] })));

  const inGrid = [];
  for (let more = ''; more !== null;) {
    const path = `/compliance/grid?accountId=corner-mart&storeNumber=1234&${TODAY}${more}`;
    const { machines, nextCursor } = await world.phone.get(path);
    inGrid.push(...machines.map(({ id }) => id));
    more = nextCursor && `&cursor=${nextCursor}`;
  }
  const csv = await world.phone.get('/cleaning-log.csv?from=2026-12-01&to=2027-01-06');
  assert.deepEqual(inGrid.sort(), ids.sort());
  assert.deepEqual(
    rowsOf(csv)
      .map((row) => row.Machine)
      .sort(),
    ids,
  );
  assert.equal((await world.phone.get('/daily-summaries')).summaries[0].cleaningsDone, 600);
});

test('vmm cleanings export prints the whole log, of a removed machine too', async (t) => {
  const machines = [{ id: 'GONE' }, { id: 'KEPT', accountName: 'Quick Stop' }];
  const world = await startWorld(t, { machines, start: '2021-01-06T14:00:00Z' });
  await beat(world, 'GONE', toIso(world.clock.now() - 3 * DAY));
  await clean(world, 'GONE', '2019-06-01T12:00:00Z', world.at(-DAY));
  await clean(world, 'KEPT', world.at());
  await removeMachine(world.database, 'GONE');

  const run = (...args) => runVmm(world.scratch.location, ['cleanings', 'export', ...args]);
  const exported = async (...args) =>
    rowsOf((await run(...args)).stdout).map((row) => `${row.Machine} ${row.Date} ${row.Result}`);
  const gone = ['GONE 2019-06-01 Complete', 'GONE 2021-01-04 Missed', 'GONE 2021-01-05 Complete'];
  const kept = 'KEPT 2021-01-06 Complete';
  assert.deepEqual(await exported('--machine', 'GONE'), gone);
  assert.deepEqual(await exported('--account', 'quick-stop', '--to', '2021-01-06'), [kept]);
  assert.deepEqual(await exported('--all', '--from', '2021-01-05', '--to', '2021-01-06'), [
    gone[2],
    kept,
  ]);

  for (const [args, cause] of [
    [['--machine', 'NONE'], /No machine, in service or removed, has the ID NONE/],
    [['--all', '--from', '2021-02-30'], /must be a date/],
    [['--all', '--from', '2021-02-02', '--to', '2021-02-01'], /must not be after the last/],
  ]) {
    const { code, stdout, stderr } = await run(...args);
    assert.deepEqual([code, stdout], [1, '']);
    assert.match(stderr, cause);
  }
});
