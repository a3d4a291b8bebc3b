import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dayAt, startOfDay, toDate, toDay } from '../time/days.js';
import { toIso } from '../time/units.js';

test('a local day starts at the first instant that has its date', () => {
  const zone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const time = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2035-01-01') });
  const holds = (timeZone, at) => {
    const dateOf = new Intl.DateTimeFormat('en-CA', { timeZone }).format;
    const day = dayAt(at, timeZone);
    assert.equal(toDate(day), dateOf(at));
    assert.equal(dateOf(startOfDay(day, timeZone)), toDate(day));
    assert.equal(dateOf(startOfDay(day, timeZone) - 1), toDate(day - 1));
  };
  fc.assert(fc.property(zone, time, holds), { seed: 5, numRuns: 1000 });
});

test('a midnight that is skipped or repeated starts one day', () => {
  const start = (date, zone) => toIso(startOfDay(toDay(date), zone));
  assert.equal(start('2026-03-08', 'America/Havana'), '2026-03-08T05:00:00.000Z');
  assert.equal(start('2026-11-01', 'America/Havana'), '2026-11-01T04:00:00.000Z');
  assert.equal(start('2026-04-05', 'America/Santiago'), '2026-04-05T04:00:00.000Z');
});
