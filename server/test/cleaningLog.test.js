import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '../../rules/time/units.js';
import { runVmm } from './support/commandLine.js';
import {
  beat,
  clean,
  cleaning,
  csvOf,
  jan,
  logOf,
  passUntil,
  rowsOf,
  statusesOf,
} from './support/figures.js';
import { machineIds, startWorld } from './support/world.js';

const TODAY = 'from=2027-01-06&to=2027-01-06';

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

test('no line break in a note starts a row of its own', async (t) => {
  const world = await startWorld(t);
  await clean(world, 'BL-42', world.at());
  const notes = ['Rinsed\r=1+1', 'Rinsed\n=2+2', 'Rinsed\r\n=3+3'];
  for (const [index, note] of notes.entries()) {
    const body = { id: `c${index}`, at: world.at(), note };
    await world.phone.call('POST', '/machines/BL-42/cleanings', body);
  }

  const csv = await world.phone.get(`/cleaning-log.csv?${TODAY}`);
  assert.doesNotMatch(csv.replace(/"[^"]*"/g, ''), /=/);
  for (const note of notes) assert.ok(csv.includes(note));
});

test('what a spreadsheet would make a date or a number is marked as text', async (t) => {
  const changed = ['MAR-01', 'DEC-1', '(12)', '50%', '$5', '1 PM', '1e5', '5 June', 'TRUE', '1/2'];
  const kept = ['BL-42', 'MARKET-01', '12A', 'E5', '77', 'May'];
  const world = await startWorld(t, { machines: [...changed, ...kept] });
  for (const id of [...changed, ...kept]) await clean(world, id, world.at());

  const rows = await csvOf(world.phone, TODAY);
  assert.deepEqual(
    rows.map((row) => row.Machine).sort(),
    [...changed.map((id) => `'${id}`), ...kept].sort(),
  );
});

const lines = (rows) => rows.map((row) => `${row.Date} ${row.Time} ${row.Result}: ${row.Note}`);

test('a cleaning by hand names who recorded it, and stays in the log once withdrawn', async (t) => {
  const world = await startWorld(t, { start: jan(5, '08:00') });
  await clean(world, 'BL-42', world.at());
  passUntil(world, jan(6, '13:00'));
  const phone = await world.addUser('night@example.com', undefined, { name: 'Night technician' });
  const body = { id: 'c1', at: jan(6, '09:00'), note: 'Cycle broken' };
  await phone.call('POST', '/machines/BL-42/cleanings', body);
  const signed = 'Recorded by hand by Night technician on 2027-01-06 13:00';

  const [row] = await csvOf(phone, TODAY);
  assert.deepEqual(lines([row]), [`2027-01-06 09:00 Complete: ${signed}. Cycle broken`]);
  assert.deepEqual([row['Recorded by'], row['On schedule']], ['Night technician', '1']);
  const { entries } = await logOf(world, 'BL-42', '2027-01-06', '2027-01-06');
  await phone.call('DELETE', `/machines/BL-42/cleanings/${entries[0].cleaningId}`);
  assert.deepEqual(lines(await csvOf(phone, TODAY)), [
    `2027-01-06 09:00 Withdrawn: ${signed}. Withdrawn on 2027-01-06 13:00. Cycle broken`,
    '2027-01-06  Overdue: Due at 08:00 and not cleaned within 4 hours',
  ]);
});

test('after 8 hours of downtime the log names the service, and waits for the backlog', async (t) => {
  const world = await startWorld(t, { start: jan(5, '08:00') });
  await clean(world, 'BL-42', world.at());
  await world.pass(23 * HOUR, ['BL-42']);
  await world.restart(8 * HOUR);
  const down = '2027-01-06 07:00 Service down: The monitoring service was down until 15:00';

  assert.equal(await statusesOf(world, 'BL-42', '2027-01-06', '2027-01-06'), 'service_down');
  await clean(world, 'BL-42', jan(6, '08:30'));
  assert.deepEqual(lines(await csvOf(world.phone, TODAY)), [down, '2027-01-06 08:30 Complete: ']);
});

test('days on which the service heard nobody are not held against a machine', async (t) => {
  const world = await startWorld(t, { start: jan(2, '08:00') });
  await clean(world, 'BL-42', world.at());
  await world.restart(3 * DAY - HOUR);
  await world.pass(HOUR, ['BL-42']);
  await clean(world, 'BL-42', world.at());

  const range = { from: '2027-01-03', to: '2027-01-05' };
  const statuses = await statusesOf(world, 'BL-42', range.from, range.to);
  assert.equal(statuses, 'service_down service_down cleaned');
  const rows = await csvOf(world.phone, range);
  assert.deepEqual([...new Set(rows.map((row) => row.Result))], ['Service down', 'Complete']);
  assert.equal(rows.map((row) => row.Expected).join(''), '001');
});

test("a silent day that a machine's own backlog covers without a cleaning is missed", async (t) => {
  const world = await startWorld(t, { start: jan(3) });
  const own = (body) => world.machine('BL-42').call('POST', '/reports', body);
  await own({ machineId: 'BL-42', cleanings: [cleaning(world.at())] });
  await world.pass(3 * DAY);
  assert.equal(await statusesOf(world, 'BL-42', '2027-01-04', '2027-01-05'), 'no_data no_data');

  const backlog = Array.from({ length: 432 }, (_, index) => ({
    machineId: 'BL-42',
    at: world.at((index - 431) * 10 * MINUTE),
  }));
  backlog[144].cleanings = [cleaning(jan(4))];
  await own(backlog);
  assert.equal(await statusesOf(world, 'BL-42', '2027-01-04', '2027-01-05'), 'cleaned missed');
});

test('a first report dated 1970 adds no rows', async (t) => {
  const world = await startWorld(t);
  await world.report({ machineId: 'BL-42', at: '1970-01-01T00:00:10Z' });
  await clean(world, 'BL-42', world.at());
  const args = ['cleanings', 'export', '--all', '--to', '2027-01-05'];
  assert.deepEqual(rowsOf((await runVmm(world.scratch.location, args)).stdout), []);
});

test('the log marks a time that was estimated or corrected for a wrong clock', async (t) => {
  const world = await startWorld(t, { machines: ['GUESSED', 'TOLD'] });
  const at = world.at(400 * DAY);
  const report = { at, cleanings: [cleaning(world.at(400 * DAY - HOUR))] };
  await world.machine('GUESSED').call('POST', '/reports', { ...report, machineId: 'GUESSED' });
  await world
    .machine('TOLD')
    .call('POST', '/reports', { ...report, machineId: 'TOLD', sentAt: at });

  assert.deepEqual(lines(await csvOf(world.phone, TODAY)), [
    '2027-01-06 07:00 Complete: Time estimated: machine clock could not be trusted',
    '2027-01-06 07:00 Complete: Time corrected: machine clock was wrong',
  ]);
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

test("an export's later page leaves out what its user has lost since the first", async (t) => {
  const ids = machineIds(20).sort();
  const world = await startWorld(t, { machines: ids });
  await world.report(ids.map((machineId) => ({ machineId })));
  const colleague = await world.addUser('colleague@example.com', ids.slice(0, 15));
  const year = '/cleaning-log?from=2026-01-07&to=2027-01-06';
  const idsAfter = async (client, { nextCursor }) =>
    (await client.get(`${year}&cursor=${nextCursor}`)).machines.map(({ id }) => id);

  const first = await world.phone.get(year);
  assert.deepEqual(await idsAfter(colleague, first), ids.slice(13, 15));
  await world.revoke(world.phone.user, { machine: ids[14] });
  assert.deepEqual(await idsAfter(world.phone, first), ids.slice(13).toSpliced(1, 1));
  assert.deepEqual(await idsAfter(world.phone, { nextCursor: ids.at(-1) }), []);
});

test('vmm cleanings export prints the whole log, of a removed machine too', async (t) => {
  const machines = [{ id: 'GONE' }, { id: 'KEPT', accountName: 'Quick Stop' }];
  const world = await startWorld(t, { machines, start: '2021-01-06T14:00:00Z' });
  await beat(world, 'GONE', toIso(world.clock.now() - 3 * DAY));
  await clean(world, 'GONE', '2019-06-01T12:00:00Z', world.at(-DAY));
  await clean(world, 'KEPT', world.at());
  await world.removeMachine('GONE');

  const run = (...args) => runVmm(world.scratch.location, ['cleanings', 'export', ...args]);
  const exported = async (...args) =>
    rowsOf((await run(...args)).stdout)
      .filter((row) => row.Result !== 'Service down')
      .map((row) => `${row.Machine} ${row.Date} ${row.Result}`);
  const gone = ['2019-06-01 Complete', '2021-01-03 Missed', '2021-01-04 Missed']
    .concat('2021-01-05 Complete', '2021-01-06 Left')
    .map((row) => `GONE ${row}`);
  const kept = 'KEPT 2021-01-06 Complete';
  assert.deepEqual(await exported('--machine', 'GONE'), gone);
  assert.deepEqual(await exported('--account', 'quick-stop', '--to', '2021-01-06'), [kept]);
  assert.deepEqual(await exported('--all', '--from', '2021-01-05', '--to', '2021-01-06'), [
    ...gone.slice(3),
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
