import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MonitoredMachine } from '../../memory/monitoredMachine.js';
import { HOUR, MINUTE, toIso } from '../time/units.js';
import { MACHINE, START } from './support/timeline.js';

// Each test has two true histories that give the very same requests, so no rule could get both
// right. Times are minutes from the last report before an outage, which ends at minute 600.

const END = 600;
const timeOf = (minute) => START + minute * MINUTE;
const everyTen = (from, until) =>
  Array.from({ length: (until - from) / 10 + 1 }, (_, index) => from + 10 * index);

/** `clock` gives the minute that the sender shows at a true one. */
function requestsOf({ clock, reportedAt, cleanedAt, reorder = (reports) => reports }) {
  const stated = (minute) => toIso(timeOf(clock(minute)));
  const reportOf = (sentAt) => (minute) => ({
    machineId: MACHINE.id,
    at: stated(minute),
    sentAt: stated(sentAt),
    cleanings: minute === cleanedAt ? [{ at: stated(minute), result: 'complete' }] : [],
  });
  return [
    { arrivedAt: timeOf(0), reports: [reportOf(0)(0)] },
    { arrivedAt: timeOf(END), reports: reorder(reportedAt.map(reportOf(END))) },
  ];
}

function play(requests, options) {
  let lastId = 0;
  const entry = new MonitoredMachine(MACHINE, () => ++lastId);
  for (const { arrivedAt, reports } of requests) {
    entry.monitor(entry.read(reports, arrivedAt, options), arrivedAt);
  }
  return { cleanings: [...entry.cleanings.values()], problems: [...entry.problems] };
}

function assertEstimated(one, other) {
  assert.notEqual(one.cleanedAt, other.cleanedAt);
  assert.deepEqual(requestsOf(one), requestsOf(other));
  const { cleanings } = play(requestsOf(one));
  assert.deepEqual(
    cleanings.map(({ timing }) => timing),
    ['estimated'],
  );
}

const jumpsAt = (at, by) => (minute) => (minute >= at ? minute + by : minute);

test('a clock that is put back while the machine is off for longer shows no jump', () => {
  const on = (from) => [10, ...everyTen(from, from + 20), END];
  assertEstimated(
    { clock: jumpsAt(400, -120), reportedAt: on(200), cleanedAt: 210 },
    { clock: jumpsAt(100, -120), reportedAt: on(320), cleanedAt: 330 },
  );
});

test('a clock that is put forward may have jumped in either of two long pauses', () => {
  const on = (from) => [10, ...everyTen(from, from + 20), END];
  assertEstimated(
    { clock: jumpsAt(400, 120), reportedAt: on(320), cleanedAt: 330 },
    { clock: jumpsAt(100, 120), reportedAt: on(200), cleanedAt: 210 },
  );
});

test('out of order, the hours that come twice cannot be told apart', () => {
  const byText = (report) => `${[...report.at].reverse().join('')} ${report.cleanings.length}`;
  const reorder = (reports) => reports.sort((a, b) => byText(a).localeCompare(byText(b)));
  const history = { clock: jumpsAt(300, -120), reportedAt: everyTen(10, END), reorder };
  assertEstimated({ ...history, cleanedAt: 250 }, { ...history, cleanedAt: 370 });
});

test('nothing says when a boot began in which no request was sent', () => {
  const in1970 = -START / MINUTE;
  const bootsAt = (first) => ({
    clock: (minute) => (minute < first ? minute : in1970 + minute - (minute < 550 ? first : 550)),
    reportedAt: [...everyTen(first, first + 30), ...everyTen(550, END)],
    cleanedAt: first + 10,
  });
  assertEstimated(bootsAt(100), bootsAt(400));
});

test('a boot that is sent alone, straight after one with the same times, is taken for a retry', () => {
  const at = (minute) => toIso(minute * MINUTE);
  const sentAt = at(5);
  const boot = () => [
    { machineId: MACHINE.id, at: at(0), sentAt },
    { machineId: MACHINE.id, at: at(22), sentAt, cleanings: [{ at: at(10), result: 'complete' }] },
  ];
  const first = { arrivedAt: START, reports: [{ machineId: MACHINE.id }] };
  const parts = [boot(), boot()].map((reports) => ({ arrivedAt: START + 48 * HOUR, reports }));
  assert.equal(play([first, ...parts]).cleanings.length, 1);
  const together = { ...parts[0], reports: [...boot(), ...boot(), ...boot()] };
  assert.equal(play([first, together]).cleanings.length, 3);
});

for (const lag of [11, 9.5]) {
  test(`a relay that is ${lag} minutes slow first sends what one does whose machine fell silent`, () => {
    const requestAt = (minute, { slowBy, heardAt }) => ({
      arrivedAt: timeOf(minute),
      reports: [{ machineId: MACHINE.id, at: toIso(timeOf(heardAt - slowBy)) }],
    });
    const slow = (minute) => requestAt(minute, { slowBy: lag, heardAt: minute });
    const silent = (minute) => requestAt(minute, { slowBy: 0, heardAt: -lag });
    assert.deepEqual(slow(0), silent(0));

    // The silent machine is offline before the second report, which is the first that differs.
    const endings = (requestOf) =>
      play([0, 1, 2].map(requestOf), { fromRelay: true }).problems.map(({ endedBy }) => endedBy);
    assert.deepEqual([endings(slow), endings(silent)], [['retracted'], [null]]);
  });
}
