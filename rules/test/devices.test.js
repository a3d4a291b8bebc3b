import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR, MINUTE } from '../time/units.js';
import { holds } from './support/seeded.js';
import { range, Shift } from './support/shift.js';

const [PHONE, TAB] = ['phone', 'tab'].map((deviceId) => ({ deviceId, permission: 'granted' }));

const shownOn = ({ shown }, { deviceId }) => shown.filter((each) => each.deviceId === deviceId);
const storyOf = (shift, device) =>
  shownOn(shift, device).map(({ minute, type, alertIds }) => [minute, type, alertIds.length]);

test('a critical alert that a tab has shown goes before the warnings on the phone', () => {
  const shift = new Shift(4);
  shift.devices = [TAB];
  shift.setLevel('M1', 0);
  shift.pass(30 * MINUTE);
  shift.devices = [TAB, PHONE];
  shift.setLevel('M2', 0);
  shift.pass(MINUTE);
  shift.neglect(['M3', 'M4']);
  shift.pass(HOUR);
  assert.deepEqual(storyOf(shift, PHONE), [
    [30, 'flavor_empty', 1],
    [32, 'flavor_empty', 1],
    [32, 'cleaning_due', 1],
    [52.7, 'cleaning_due', 1],
  ]);
});

test("a phone that is catching up keeps its own spacing, also for a tab's unanswered offer", () => {
  const shift = new Shift(4);
  shift.devices = [TAB];
  shift.neglect(range(1, 3));
  shift.pass(50 * MINUTE);
  shift.devices = [PHONE];
  shift.setLevel('M4', 0);
  shift.pass(MINUTE / 2);
  shift.now += MINUTE / 2;
  assert.equal(shift.ask(TAB).alerts.length, 1);
  shift.pass(HOUR);
  assert.deepEqual(storyOf(shift, PHONE).slice(3), [[70, 'flavor_empty', 1]]);
});

test('a repeat leaves the phone its place for news, and rings with that', () => {
  const shift = new Shift(6);
  shift.devices = [TAB];
  shift.neglect(['M1', 'M2']);
  shift.pass(MINUTE);
  shift.devices = [TAB, PHONE];
  shift.pass(0);
  shift.devices = [TAB];
  shift.setLevel('M3', 0);
  shift.pass(2 * MINUTE);
  shift.setLevel('M4', 0);
  shift.pass(17 * MINUTE);
  shift.devices = [PHONE];
  shift.pass(HOUR);
  assert.deepEqual(storyOf(shift, PHONE).slice(2), [[22.7, 'flavor_empty', 2]]);
});

const step = fc.record({
  isCritical: fc.constantFrom(true, true, false),
  devices: fc.option(fc.constantFrom([PHONE], [TAB], [PHONE, TAB], [TAB, PHONE]), { freq: 2 }),
  gap: fc.oneof(fc.nat(3 * MINUTE), fc.nat(25 * MINUTE)),
});

/** Returns the `shift`, and each stretch `{device, from, to}` in which a device was connected. */
function play(steps) {
  const shift = new Shift(steps.length);
  const stretches = [];
  steps.forEach(({ isCritical, devices, gap }, index) => {
    shift.devices = devices ?? shift.devices;
    if (isCritical) shift.setLevel(shift.ids[index], 0);
    else shift.neglect(shift.ids[index]);
    const from = shift.now;
    shift.pass(gap);
    for (const device of shift.devices) {
      const last = stretches.findLast((each) => each.device.deviceId === device.deviceId);
      if (last?.to === from) last.to = shift.now;
      else stretches.push({ device, from, to: shift.now });
    }
  });
  return { shift, stretches };
}

/** Whether every critical alert rang within 20 minutes of a connection, as `ringsOf` counts it. */
function isInTime({ shift, stretches }, ringsOf) {
  const warnings = shift.shown.filter(({ severity }) => severity === 'warning');
  const hourUpTo = (end) => warnings.filter(({ at }) => at <= end && at > end - HOUR);
  const isFifth = ({ at }) => new Set(hourUpTo(at).map(({ id }) => id)).size >= 5;
  const critical = shift.alerts.filter(({ severity }) => severity === 'critical');
  return stretches.every(({ device, from, to }) =>
    critical.every(({ id, createdAt }) => {
      const since = Math.max(from, Date.parse(createdAt) + MINUTE);
      const rangAt = ringsOf(device).find(({ alertIds }) => alertIds.includes(id))?.at ?? to;
      return Math.min(rangAt, to) - since <= 20 * MINUTE || hourUpTo(since).some(isFifth);
    }),
  );
}

const steps = fc.array(step, { minLength: 20, maxLength: 30 });

test('however two devices come and go, a critical alert is told within 20 minutes', () => {
  const check = (played) => isInTime(played, () => played.shift.shown);
  holds(fc.property(steps.map(play), check), 150);
});

test('two devices that stay connected each show it within 20 minutes', () => {
  const together = (some) => some.map((each) => ({ ...each, devices: [TAB, PHONE] }));
  const check = (played) => isInTime(played, (device) => shownOn(played.shift, device));
  holds(fc.property(steps.map(together).map(play), check), 60);
});
