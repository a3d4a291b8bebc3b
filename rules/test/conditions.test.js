import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '../time/units.js';
import { START, Timeline } from './support/timeline.js';

const LOW = '1 flavor is running low';
const EMPTY = '1 flavor just ran out';
const EXPIRING = '1 flavor expires within 48 hours';
const EXPIRED = '1 flavor just expired';

function afterLevels(...levels) {
  const timeline = new Timeline();
  for (const quantityPct of levels) timeline.slot({ quantityPct });
  return timeline;
}

test('a jump to the top of a ladder raises only the top, and getting better raises nothing', () => {
  assert.deepEqual(afterLevels(80, 0, 20).messages, [EMPTY]);
  assert.deepEqual(afterLevels(80, 20, 0).messages, [LOW, EMPTY]);
});

test('a stock condition clears 5 points above its threshold', () => {
  assert.deepEqual(afterLevels(30, 34, 30).messages, [LOW]);
  assert.deepEqual(afterLevels(30, 35, 30).messages, [LOW, LOW]);
  assert.deepEqual(afterLevels(0, 4, 0).messages, [EMPTY]);
  assert.deepEqual(afterLevels(0, 5, 0).messages, [EMPTY, EMPTY]);
});

test('a stock condition clears after 15 minutes just above its threshold', () => {
  const timeline = afterLevels(30, 31);
  timeline.waitOnline(20 * MINUTE);
  assert.equal(timeline.alertsOf('user')[0].resolvedAt, toIso(START + 16 * MINUTE));
  timeline.slot({ quantityPct: 30 });
  assert.deepEqual(timeline.messages, [LOW, LOW]);
});

test('an empty slot raises no freshness alert until it holds flavor again', () => {
  const timeline = new Timeline();
  timeline.slot({ quantityPct: 0, expiresAt: timeline.at(HOUR) });
  timeline.waitOnline(2 * HOUR);
  assert.deepEqual(timeline.messages, [EMPTY]);
  timeline.slot({ quantityPct: 90 });
  assert.deepEqual(timeline.messages, [EMPTY, EXPIRED]);
});

test('a new flavor without a date has an unknown expiry, and no flavor has no conditions', () => {
  const timeline = new Timeline();
  timeline.slot({ quantityPct: 10, expiresAt: timeline.at(HOUR) });
  timeline.slot({ flavorName: 'Chai' });
  assert.deepEqual(
    timeline.state.problems.map(({ type }) => type),
    ['flavor_low'],
  );
  timeline.slot({ flavorName: null });
  assert.deepEqual(timeline.state.problems, []);
  assert.deepEqual(timeline.messages, [EXPIRING]);
});

test('a mixed alert counts each slot once, under its worst change', () => {
  const timeline = new Timeline();
  const level = (slot, quantityPct) => ({ slot, flavorName: `Flavor ${slot}`, quantityPct });
  timeline.report({ slots: [level(1, 20), level(2, 20), level(3, 20)] });
  timeline.wait(59 * SECOND);
  timeline.report({ slots: [level(2, 0)] });
  timeline.wait(SECOND);
  timeline.report({ slots: [level(4, 20)] });
  assert.deepEqual(timeline.messages, ['1 flavor just ran out, 2 flavors are running low', LOW]);
  const [{ type, severity, conditionKey }] = timeline.alertsOf('user');
  assert.deepEqual(
    [type, severity, conditionKey],
    ['flavor_empty', 'critical', 'BL-42:flavor_empty:2'],
  );
});

test('an alert that was resolved or outranked before any device asked does not ring', () => {
  const timeline = afterLevels(20, 90);
  timeline.waitOnline(DAY + 4 * HOUR);
  assert.equal(timeline.messages.length, 3);
  assert.deepEqual(timeline.ring(), ['cleaning_overdue']);
});

test('only a complete cleaning counts, and the last cleaning never moves back', () => {
  const timeline = new Timeline();
  const cleaning = (ago, result) => ({ cleanings: [{ at: timeline.at(-ago), result }] });
  timeline.report(cleaning(HOUR, 'complete'), cleaning(0, 'aborted'));
  timeline.report(cleaning(5 * HOUR, 'complete'));
  assert.equal(timeline.state.lastCleanedAt, START - HOUR);
});

test('a newcomer is alerted once to the top of each open ladder', () => {
  const timeline = new Timeline();
  timeline.slot({ quantityPct: 20, expiresAt: timeline.at(HOUR) });
  timeline.slot({ quantityPct: 0 });
  timeline.wait(2 * DAY);
  timeline.addUser('newcomer');
  timeline.fleet.grant('newcomer', 'BL-42', timeline.now);
  const types = timeline
    .alertsOf('newcomer')
    .flatMap(({ conditions }) => conditions.map((c) => c.type));
  assert.deepEqual(types.sort(), ['cleaning_overdue', 'flavor_empty', 'offline']);
});

test('a backlog records when a slot held expired flavor, and alerts only on what still holds', () => {
  const timeline = new Timeline();
  const reading = (ago, expiresIn) => ({
    at: timeline.at(-ago),
    slots: [{ slot: 1, flavorName: 'Mocha', quantityPct: 80, expiresAt: timeline.at(expiresIn) }],
  });
  timeline.report(reading(5 * HOUR, -3 * HOUR), reading(HOUR, 9 * DAY), { at: timeline.at() });
  const { slot, startedAt, endedAt } = timeline.problems.find((p) => p.type === 'flavor_expired');
  assert.deepEqual([slot, startedAt, endedAt], [1, START - 3 * HOUR, START - HOUR]);
  assert.deepEqual(timeline.messages, []);
});

test('a late reading from before a flavor was changed does not date the new one', () => {
  const timeline = new Timeline();
  timeline.slot({ quantityPct: 50 });
  timeline.slot({ flavorName: 'Chai' });
  for (const flavorName of ['Mocha', undefined]) {
    const slots = [{ slot: 1, flavorName, expiresAt: timeline.at() }];
    timeline.report({ at: timeline.at(-90 * SECOND), slots });
  }
  const [{ flavorName, expiresAt }] = timeline.state.slots;
  assert.deepEqual([flavorName, expiresAt], ['Chai', null]);
});
