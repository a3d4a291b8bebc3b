import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assessMachine, badgeCount, MACHINE_FILTERS } from '../machines/assessment.js';
import { compareByPriority } from '../machines/priority.js';
import { foldForSearch, machineSearchText } from '../machines/search.js';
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

const machine = ({ id = 'M', online = true, cleanedAgo = 0, slots = [], watched = true } = {}) => ({
  id,
  watched,
  slots,
  status: {
    online,
    firstReportAt: toIso(NOW),
    lastCleanedAt: cleanedAgo === null ? null : toIso(NOW - cleanedAgo),
    cleaningIntervalHours: 24,
  },
});
const assess = (fields) => assessMachine(machine(fields), NOW);

test('a slot shows the first severity that matches, with inclusive limits', () => {
  const cases = [
    [slot(0, -HOUR), 'empty'],
    [slot(10, 0), 'expired'],
    [slot(10, 1), 'expiring'],
    [slot(80, 48 * HOUR), 'expiring'],
    [slot(80, 48 * HOUR + 1), 'ok'],
    [slot(30), 'low'],
    [slot(31), 'ok'],
    [slot(null), 'ok'],
    [{ ...slot(0, -HOUR), flavorName: null }, 'unused'],
  ];
  for (const [given, severity] of cases) assert.equal(slotSeverity(given, NOW), severity);
});

test('recommendations use the raw values and come worst first', () => {
  const slots = [slot(25, HOUR, 1), slot(20, HOUR, 2), slot(50, -1, 3), slot(0, -1, 4)];
  const texts = recommendationsFor(slots, NOW).map((each) =>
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
  const matching = Object.keys(MACHINE_FILTERS).filter((name) => MACHINE_FILTERS[name](later));
  assert.deepEqual(matching, ['flavor', 'watched']);
});

test('search ignores case and the kind of apostrophe, and stays within a field', () => {
  const text = machineSearchText({ id: 'BL-42', storeNumber: '1234', accountName: "Joe's" });
  const finds = (query) => text.includes(foldForSearch(query));
  assert.deepEqual(['bl-4', ' 23 ', 'JOE’S', '421', '42 1'].map(finds), [
    true,
    true,
    true,
    false,
    false,
  ]);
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
