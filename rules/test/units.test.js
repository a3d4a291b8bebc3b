import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, toIso } from '../time/units.js';
import { holds } from './support/seeded.js';

const LAST_DATE = 8.64e15;

test('toIso writes any time as toISOString does', () => {
  const times = fc.oneof(
    fc.integer({ min: -LAST_DATE, max: LAST_DATE }),
    fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) }),
    fc.double({ min: -2 * DAY, max: 2 * DAY, noNaN: true }),
  );
  const isSame = (ms) => assert.equal(toIso(ms), new Date(ms).toISOString());
  holds(fc.property(times, isSame), 20_000);
});

test('toIso keeps null, and refuses what is no time', () => {
  assert.equal(toIso(null), null);
  for (const value of [undefined, NaN, Infinity]) assert.throws(() => toIso(value), RangeError);
});
