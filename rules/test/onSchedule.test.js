import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Span } from '../compliance/span.js';
import { tallyMachine } from '../compliance/tallies.js';
import { dayAt, toDate } from '../time/days.js';
import { DAY, HOUR, MINUTE, toIso } from '../time/units.js';
import { asLines, countByMinute } from './support/minuteByMinute.js';
import { holds } from './support/seeded.js';

// Within these days the clocks change in each zone but Tokyo, and in Havana at midnight.
const STARTS = ['2026-10-28T00:00:00Z', '2027-03-10T00:00:00Z'].map(Date.parse);
const ZONES = ['America/Chicago', 'America/Havana', 'America/St_Johns', 'Asia/Tokyo'];
const LENGTH = 8 * DAY;

// Whole hours come often, so that events meet deadlines exactly.
const upTo = (ms) =>
  fc.oneof(
    fc.integer({ min: 1, max: ms / MINUTE }).map((minutes) => minutes * MINUTE),
    fc.integer({ min: 1, max: ms / HOUR }).map((hours) => hours * HOUR),
  );
const details = fc.record({
  storeId: fc.constantFrom(1, 1, 2, 3),
  cleaningIntervalHours: fc.constantFrom(4, 7, 12, 17, 24, 24, 30, 72),
  openHours: fc.constantFrom(null, '06:00-23:00'),
  removedFor: fc.oneof({ arbitrary: fc.constant(0), weight: 4 }, upTo(DAY)),
});
const stretches = (maxLength) => fc.array(fc.tuple(upTo(LENGTH), upTo(2 * DAY)), { maxLength });

const stories = fc.record({
  start: fc.constantFrom(...STARTS),
  zones: fc.array(fc.constantFrom(...ZONES), { minLength: 4, maxLength: 4 }),
  heardAfter: upTo(2 * DAY),
  first: details,
  changes: fc.array(fc.tuple(upTo(3 * DAY), details), { maxLength: 3 }),
  pauses: fc.array(fc.tuple(upTo(LENGTH), fc.oneof(upTo(5 * HOUR), upTo(2 * DAY))), {
    maxLength: 4,
  }),
  outages: stretches(2),
  // A habit is a round of gaps between cleanings, in hundredths of the first interval.
  habit: fc.array(fc.integer({ min: 1, max: 260 }), { minLength: 1, maxLength: 4 }),
  askedAfter: upTo(DAY),
});

const run = (at) => ({ at, result: 'complete' });

function toPast({ start, zones, heardAfter, first, changes, pauses, outages, habit }) {
  const placements = [];
  let time = start;
  for (const [after, { removedFor, ...own }] of [[0, first], ...changes]) {
    const last = placements.at(-1);
    if (last) time = (last.endedAt = time + after) + removedFor;
    const store = { accountId: own.storeId === 3 ? 'rival' : 'own', timezone: zones[own.storeId] };
    placements.push({ ...own, ...store, startedAt: last ? time : 0, endedAt: null });
  }
  const cleanings = [];
  for (let at = start; at < start + LENGTH;) {
    const hundredths = habit[cleanings.length % habit.length];
    at += Math.max(20, Math.round(hundredths * first.cleaningIntervalHours * 0.6)) * MINUTE;
    if (at < start + LENGTH) cleanings.push(run(at));
  }
  const toRecord = ([after, ms]) => ({ startedAt: start + after, endedAt: start + after + ms });
  return {
    ...{ firstHeartbeat: start + heardAfter, cleanedBefore: null, placements, cleanings },
    pauses: pauses.map(toRecord),
    problems: outages.map((each) => ({ type: 'offline', slot: null, ...toRecord(each) })),
  };
}

const nowOf = ({ start, askedAfter }) => start + LENGTH + askedAfter;

function finishedDays(past, story, from = story.start / DAY - 1) {
  const span = new Span({ from, to: Infinity }, { now: nowOf(story) });
  return tallyMachine(past, span)
    .tallies.filter(({ day, placement }) => day < span.in(placement.timezone).today)
    .map((tally) => ({ ...tally, storeId: tally.placement.storeId, date: toDate(tally.day) }));
}

test('the figures equal a count of every minute, and never overdue is 100%', () => {
  let neverOverdue = 0;
  const check = (story) => {
    const past = toPast(story);
    const days = finishedDays(past, story);
    const counted = countByMinute(past, { from: story.start, now: nowOf(story) });
    assert.deepEqual(asLines(days), asLines(counted.days));
    if (counted.wasEverOverdue) return;
    neverOverdue++;
    for (const { credited, expected, lapses } of days) {
      assert.deepEqual([credited, lapses], [expected, 0]);
    }
  };
  holds(fc.property(stories, check), Number(process.env.VMM_TEST_RUNS ?? 150));
  assert.ok(neverOverdue > 5);
});

const withCleaning = (past, at) => ({
  ...past,
  cleanings: [...past.cleanings, run(at)].sort((a, b) => a.at - b.at),
});

/** Checks `check(at, past, daysWithout, daysWithIt)` for one more cleaning, at any time in service. */
function holdsForOneMore(check) {
  const property = fc.property(stories, upTo(LENGTH), (story, after) => {
    const past = toPast(story);
    const at = story.start + after;
    // Before its first report, a machine's first cleaning can only bring its due time forward.
    fc.pre(at >= past.firstHeartbeat);
    check(at, past, ...[past, withCleaning(past, at)].map((each) => finishedDays(each, story)));
  });
  holds(property, Number(process.env.VMM_TEST_RUNS ?? 1000));
}

const rateOf = ({ credited, expected }) => (expected > 0 ? credited / expected : 1);

test('one more cleaning lowers no rate, but of a later day to which it puts off a lapse', () => {
  holdsForOneMore((at, past, without, withIt) => {
    const nextAt = past.cleanings.find((cleaning) => cleaning.at > at)?.at ?? Infinity;
    for (const day of without) {
      const same = withIt.find(({ storeId, date }) => storeId === day.storeId && date === day.date);
      if (rateOf(same) >= rateOf(day)) continue;
      const zone = day.placement.timezone;
      assert.ok(day.day > dayAt(at, zone), day.date);
      assert.ok(nextAt === Infinity || day.day <= dayAt(nextAt, zone), day.date);
      assert.ok(same.lapses > day.lapses, day.date);
    }
  });
});

test('one more cleaning never raises the number of lapses up to any time', () => {
  const dueTimes = (days) => days.flatMap((day) => day.dueTimes).sort((a, b) => a - b);
  holdsForOneMore((at, past, ...days) => {
    const [without, withIt] = days.map(dueTimes);
    withIt.forEach((dueAt, index) => assert.ok(dueAt >= without[index], toIso(dueAt)));
  });
});

test('a lapse that one more cleaning puts off past midnight is charged to the later day', () => {
  const start = Date.parse('2027-01-04T00:00:00Z');
  const at = (day, hour) => start + day * DAY + hour * HOUR;
  const placement = { storeId: 1, timezone: 'UTC', cleaningIntervalHours: 24, startedAt: 0 };
  const past = {
    ...{ firstHeartbeat: start, cleanedBefore: null, pauses: [], problems: [] },
    placements: [{ ...placement, endedAt: null }],
    cleanings: [at(0, 23), at(2, 6)].map(run),
  };
  const story = { start, askedAfter: 0 };
  const firstRates = (each) =>
    finishedDays(each, story)
      .sort((a, b) => a.day - b.day)
      .slice(0, 3)
      .map(rateOf);

  assert.deepEqual(firstRates(past), [1, 0, 1]);
  assert.deepEqual(firstRates(withCleaning(past, at(1, 1))), [1, 1, 0]);
});

test('a day has the same figures whichever days are asked for with it', () => {
  const check = (story, skipped) => {
    const past = toPast(story);
    const from = story.start / DAY + skipped;
    const isEarlier = ({ at }) => at < (from - 1) * DAY;
    const recent = {
      ...past,
      cleanedBefore: past.cleanings.findLast(isEarlier)?.at ?? null,
      cleanings: past.cleanings.filter((cleaning) => !isEarlier(cleaning)),
    };
    const wanted = finishedDays(past, story).filter(({ day }) => day >= from);
    assert.deepEqual(asLines(finishedDays(recent, story, from)), asLines(wanted));
  };
  holds(fc.property(stories, fc.integer({ min: 1, max: 7 }), check), 500);
});
