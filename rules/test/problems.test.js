import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endPause, lookAgain, moveStore, pauseUntil } from '../detection/interventions.js';
import { DAY, HOUR, MINUTE, toIso } from '../time/units.js';
import { MACHINE, START, Timeline } from './support/timeline.js';

/** The problems that happened, as `[from, until]` in hours after the start. */
const stretchesOf = ({ problems }, type) =>
  problems
    .filter((problem) => problem.type === type && problem.endedBy !== 'retracted')
    .map(({ startedAt, endedAt }) => [startedAt, endedAt].map((at) => at && (at - START) / HOUR))
    .sort((a, b) => a[0] - b[0]);

const raisedOf = (timeline) => timeline.alertsOf('user').map(({ type }) => type);
const cleanedAt = (hours) => ({
  cleanings: [{ at: toIso(START + hours * HOUR), result: 'complete' }],
});
const stockAt = (hours, fields) => ({
  at: toIso(START + hours * HOUR),
  slots: [{ slot: 1, flavorName: 'Mocha', ...fields }],
});

function started(machine, start) {
  const timeline = new Timeline(machine, start);
  timeline.report({});
  return timeline;
}

test('a problem starts at its deadline, however late it is first seen', () => {
  const timeline = new Timeline();
  timeline.report({ ...cleanedAt(-50), ...stockAt(0, { expiresAt: toIso(START - 5 * DAY) }) });
  assert.deepEqual(stretchesOf(timeline, 'cleaning_overdue'), [[-22, null]]);
  assert.deepEqual(stretchesOf(timeline, 'flavor_expired'), [[-120, null]]);
});

test('stock that is loaded when it has already expired starts its problem then', () => {
  const timeline = new Timeline();
  timeline.report(stockAt(0, { expiresAt: toIso(START + 9 * DAY) }));
  timeline.waitOnline(HOUR);
  timeline.report(stockAt(1, { expiresAt: toIso(START - DAY) }));
  assert.deepEqual(stretchesOf(timeline, 'flavor_expired'), [[1, null]]);
});

test("a backlog's cleanings give the same problems in whatever order they come", () => {
  for (const order of [
    [20, 50, 80],
    [80, 50, 20],
    [50, 80, 20],
  ]) {
    const timeline = started();
    timeline.wait(110 * HOUR);
    for (const hours of order) timeline.report(cleanedAt(hours));
    assert.deepEqual(stretchesOf(timeline, 'cleaning_overdue'), [
      [48, 50],
      [78, 80],
      [108, null],
    ]);
    assert.deepEqual(raisedOf(timeline), ['offline', 'cleaning_due', 'cleaning_overdue']);
  }
});

test('an expiry that a backlog shows to have been avoided is retracted', () => {
  for (const fields of [{ expiresAt: toIso(START + 30 * DAY) }, { quantityPct: 0 }]) {
    const timeline = new Timeline();
    timeline.report(stockAt(0, { quantityPct: 80, expiresAt: toIso(START + 60 * HOUR) }));
    timeline.wait(70 * HOUR);
    timeline.report(stockAt(20, fields), {});
    assert.deepEqual(stretchesOf(timeline, 'flavor_expired'), []);
  }
});

test("a machine's own backlog accounts for its outage, which still counts as one", () => {
  const timeline = started();
  timeline.wait(10 * HOUR);
  timeline.report(stockAt(5, {}), stockAt(2, {}));
  const [{ endedAt, accountedFrom, accountedUntil }] = timeline.problems;
  assert.deepEqual(
    [accountedFrom, accountedUntil, endedAt].map((at) => (at - START) / MINUTE),
    [120, 310, 600],
  );
});

test('a level or an expiry that comes and goes alerts once', () => {
  for (const [field, value] of [
    ['quantityPct', 20],
    ['expiresAt', toIso(START - HOUR)],
  ]) {
    const timeline = new Timeline();
    for (let turn = 0; turn < 120; turn++) timeline.slot({ [field]: turn % 2 ? null : value });
    assert.equal(timeline.messages.length, 1);
  }
});

test('an unknown level does not end a problem, unless the flavor is another', () => {
  const timeline = new Timeline();
  timeline.slot({ quantityPct: 20 });
  timeline.slot({ quantityPct: null });
  timeline.waitOnline(HOUR);
  assert.deepEqual(stretchesOf(timeline, 'flavor_low'), [[0, null]]);
  timeline.slot({ flavorName: 'Chai', quantityPct: null });
  assert.deepEqual(timeline.state.problems, []);
});

const SHOP = { openHours: '06:00-23:00', cleaningIntervalHours: 720 };
const startsOf = ({ problems }) => problems.map(({ startedAt }) => toIso(startedAt));

test('a machine that is off while its store is closed has no problem and no score', () => {
  const timeline = started(SHOP, Date.parse('2027-01-07T04:58:00Z'));
  for (let night = 0; night < 7; night++) {
    timeline.wait(7 * HOUR);
    assert.deepEqual([timeline.state.onlineSince, timeline.state.score], [null, 0]);
    timeline.wait(10 * MINUTE);
    timeline.waitOnline(17 * HOUR - 10 * MINUTE);
  }
  assert.deepEqual(timeline.problems, []);
});

for (const [when, openHours, lastHeard, offlineFrom] of [
  ['overnight', '06:00-23:00', '2027-01-07T04:58', '2027-01-07T12:20'],
  ['while open', '06:00-23:00', '2027-01-07T04:40', '2027-01-07T04:50'],
  ['just before opening', '06:00-23:00', '2027-01-07T11:58', '2027-01-07T12:20'],
  ['just after opening', '06:00-23:00', '2027-01-07T12:01', '2027-01-07T12:11'],
  ['as summer time starts', '06:00-23:00', '2027-03-14T04:58', '2027-03-14T11:20'],
  ['as summer time ends', '06:00-23:00', '2027-11-07T03:58', '2027-11-07T12:20'],
  ['before an opening in the skipped hour', '02:30-23:00', '2027-03-14T04:58', '2027-03-14T08:50'],
  ['before a closed weekend', 'Mon-Fri 06:00-23:00', '2027-01-09T04:58', '2027-01-11T12:20'],
  ['after midnight in a night shop', '18:00-03:00', '2027-01-07T07:00', '2027-01-07T07:10'],
  [
    'at midnight in a shop that never closes',
    '00:00-00:00',
    '2027-01-07T05:55',
    '2027-01-07T06:05',
  ],
]) {
  test(`a machine in Chicago that falls silent ${when} goes offline once, at ${offlineFrom}Z`, () => {
    const timeline = started({ ...SHOP, openHours }, Date.parse(`${lastHeard}Z`));
    timeline.wait(5 * DAY);
    assert.deepEqual(startsOf(timeline), [`${offlineFrom}:00.000Z`]);
    assert.deepEqual(raisedOf(timeline), ['offline']);
  });
}

test('new opening hours do not make an outage of the night that is past', () => {
  const timeline = started(SHOP, Date.parse('2027-01-07T04:58:00Z'));
  timeline.wait(3 * HOUR);
  timeline.fleet.machines.get(MACHINE.id).machine.openHours = null;
  timeline.intervene(lookAgain);
  assert.deepEqual(startsOf(timeline), [timeline.at()]);
});

function overdueEmptyAndSilent() {
  const timeline = new Timeline();
  timeline.report({ ...cleanedAt(-30), ...stockAt(0, { quantityPct: 0 }) });
  timeline.wait(HOUR);
  return timeline;
}
const ALL_THREE = ['cleaning_overdue', 'flavor_empty', 'offline'];

test('a pause ends every problem and raises none, and what is left at its end alerts once', () => {
  const timeline = overdueEmptyAndSilent();
  timeline.intervene(pauseUntil(START + 5 * HOUR));
  timeline.wait(HOUR);
  timeline.report(stockAt(2, { quantityPct: 0, expiresAt: timeline.at() }));
  assert.deepEqual([timeline.state.problems, timeline.state.score], [[], 0]);
  assert.ok(timeline.problems.every(({ endedBy }) => endedBy === 'pause'));

  timeline.wait(DAY);
  assert.deepEqual(raisedOf(timeline).slice(3).sort(), ALL_THREE);
  assert.deepEqual(stretchesOf(timeline, 'cleaning_overdue'), [
    [-2, 1],
    [5, null],
  ]);
  assert.deepEqual(stretchesOf(timeline, 'offline').at(-1), [5, null]);
});

test('what is put right during a pause raises nothing at its end', () => {
  const timeline = overdueEmptyAndSilent();
  timeline.intervene(pauseUntil(START + DAY));
  timeline.wait(HOUR);
  timeline.report({ ...cleanedAt(2), ...stockAt(2, { quantityPct: 100 }) });
  timeline.intervene(endPause);
  timeline.waitOnline(HOUR);
  assert.deepEqual(raisedOf(timeline).slice(3), []);
});

test('a pause that ends in a closed store waits for the opening', () => {
  const timeline = started(SHOP, Date.parse('2027-01-06T20:00:00Z'));
  timeline.intervene(pauseUntil(Date.parse('2027-01-07T08:00:00Z')));
  timeline.wait(DAY);
  assert.deepEqual(startsOf(timeline), ['2027-01-07T12:20:00.000Z']);
});

test('a move starts what is still wrong afresh, at the top of each ladder', () => {
  const timeline = overdueEmptyAndSilent();
  timeline.intervene(moveStore);
  assert.deepEqual(raisedOf(timeline).slice(3).sort(), ALL_THREE);
  assert.deepEqual(stretchesOf(timeline, 'flavor_empty'), [
    [0, 1],
    [1, null],
  ]);
});
