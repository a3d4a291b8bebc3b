import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assessMachine, badgeCount, MACHINE_FILTERS } from '../machines/assessment.js';
import { compareByPriority } from '../machines/priority.js';
import { recommendationsFor, recommendationText, slotSeverity } from '../machines/slots.js';
import { HOUR, toIso } from '../time/units.js';
import { holds } from './support/seeded.js';

const NOW = Date.parse('2027-01-06T14:00:00Z');

const slot = (quantityPct, expiresIn = null, number = 1) => ({
  slot: number,
  flavorName: 'Mocha',
  quantityPct,
  expiresAt: expiresIn === null ? null : toIso(NOW + expiresIn),
  parLevelPct: 30,
});

const machine = ({ online = true, cleanedAgo = 0, ...fields } = {}) => ({
  id: 'M',
  watched: true,
  slots: [],
  problems: online ? [] : [{ type: 'offline', slot: null, since: toIso(NOW) }],
  ...fields,
  status: {
    online,
    firstReportAt: toIso(NOW),
    lastCleanedAt: cleanedAgo === null ? null : toIso(NOW - cleanedAgo),
    cleaningIntervalHours: 24,
  },
});
const assess = (fields) => assessMachine(machine(fields), NOW);
const filtersOf = (assessment) =>
  Object.keys(MACHINE_FILTERS).filter((name) => MACHINE_FILTERS[name](assessment, 'me'));

test('a slot shows the first severity that matches, with inclusive limits', () => {
  const cases = [
    [slot(0, -HOUR), 'empty'],
    [slot(10, 0), 'expired'],
    [slot(10, 1), 'expiring'],
    [slot(80, 48 * HOUR), 'expiring'],
    [slot(80, 48 * HOUR + 1), 'ok'],
    [slot(30), 'low'],
    [slot(31), 'ok'],
    [slot(null), 'unknown'],
    [slot(null, HOUR), 'expiring'],
    [{ ...slot(0, -HOUR), flavorName: null }, 'unknown'],
    [{ ...slot(null), flavorName: null }, 'unused'],
  ];
  for (const [given, severity] of cases) assert.equal(slotSeverity(given, NOW), severity);
});

test('recommendations use the raw values and come worst first', () => {
  const slots = [slot(25, HOUR, 1), slot(20, HOUR, 2), slot(50, -1, 3), slot(0, -1, 4)];
  const texts = recommendationsFor(assess({ slots })).map((each) =>
    recommendationText(each, () => 'Jan 6'),
  );
  assert.deepEqual(texts, [
    'Refill slot 4',
    'Replace slot 3',
    'Use or replace before Jan 6',
    'Refill slot 1',
    'Refill slot 2',
  ]);
});

test('the score adds up as specified, and stops at 300', () => {
  assert.equal(assess({ cleanedAgo: 24 * HOUR - 1 }).score, 0);
  assert.equal(assess({ cleanedAgo: 24 * HOUR }).score, 40);
  assert.equal(assess({ cleanedAgo: 28 * HOUR }).score, 80);
  assert.equal(assess({ slots: [slot(0), slot(50, -1), slot(10, HOUR), slot(10)] }).score, 100);
  const slots = [slot(0), ...new Array(7).fill(slot(10))];
  assert.equal(assess({ online: false, cleanedAgo: 30 * HOUR, slots }).score, 300);
});

test('ties go to the never cleaned, then the longest uncleaned, then the ID', () => {
  const list = [
    assessMachine({ id: 'no data', status: null, slots: [] }, NOW),
    assess({ id: 'B' }),
    assess({ id: 'A' }),
    assess({ id: 'older', cleanedAgo: HOUR }),
    assess({ id: 'never', cleanedAgo: null }),
    assess({ id: 'low', slots: [slot(5)] }),
  ];
  assert.deepEqual(
    list.sort(compareByPriority).map((each) => each.machine.id),
    ['low', 'never', 'older', 'A', 'B', 'no data'],
  );
});

test('the badge counts watched machines with any issue, once each', () => {
  const list = [
    assess({ online: false, slots: [slot(0)] }),
    assess({ slots: [slot(10)] }),
    assess({ online: false, watched: false }),
    assess(),
    assessMachine({ id: 'no data', watched: true, status: null, slots: [] }, NOW),
  ];
  assert.equal(badgeCount(list), 2);
});

test('a slot that expires later today is not yet expired for any filter', () => {
  const later = assess({ slots: [slot(80, 3 * HOUR)] });
  assert.deepEqual(filtersOf(later), ['flavor', 'watched', 'unclaimed']);
});

test('a low slot counts as low, also when it is expiring', () => {
  const both = assess({ slots: [slot(3, 24 * HOUR)] });
  assert.deepEqual(filtersOf(both), ['flavor', 'watched', 'unclaimed', 'low']);
  assert.equal(both.score, 20);
});

test('an expired slot that is also low has one action', () => {
  const kinds = recommendationsFor(assess({ slots: [slot(10, -HOUR)] })).map(({ kind }) => kind);
  assert.deepEqual(kinds, ['replace']);
});

test('a silent machine in a closed store is not offline, and its other problems count', () => {
  const closed = (fields) => assess({ online: false, problems: [], ...fields });
  assert.deepEqual([closed().offline, closed().score, badgeCount([closed()])], [false, 0, 0]);
  assert.equal(closed({ slots: [slot(0)] }).score, 60);
});

test('a paused machine has no score, badge or problem filter until its pause ends', () => {
  const pause = { until: toIso(NOW + HOUR) };
  const paused = assess({ cleanedAgo: 40 * HOUR, slots: [slot(0), slot(50, -1)], pause });
  assert.deepEqual([paused.score, badgeCount([paused])], [0, 0]);
  assert.deepEqual(filtersOf(paused), ['watched', 'paused']);
  assert.equal([paused, assess()].sort(compareByPriority)[1], paused);
  assert.equal(assessMachine(paused.machine, paused.validUntil).score, 140);
});

test('a claim makes a machine its holder’s, and nobody else’s or unclaimed', () => {
  const claimedBy = (userId) => filtersOf(assess({ online: false, claim: { userId } }));
  assert.deepEqual(claimedBy('me'), ['offline', 'watched', 'mine']);
  assert.deepEqual(claimedBy('colleague'), ['offline', 'watched']);
});

test('an assessment holds until its validUntil', () => {
  const hours = fc.integer({ min: -60, max: 60 }).map((count) => count * HOUR);
  const slots = fc.array(
    fc.tuple(fc.nat(100), hours).map(([pct, ms]) => slot(pct, ms)),
    { maxLength: 8 },
  );
  holds(
    fc.property(fc.record({ slots, cleanedAgo: hours }), (fields) => {
      const first = assess(fields);
      const later = Math.min(first.validUntil - 1, NOW + 1000 * HOUR);
      assert.deepEqual(assessMachine(first.machine, later), first);
    }),
  );
});
