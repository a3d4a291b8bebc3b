import fc from 'fast-check';
import { HOUR, MINUTE, SECOND } from '../../rules/time/units.js';

export const MACHINE_COUNT = 10;

const between = (min, max) => fc.integer({ min, max });
const step = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields });
const weighted = (...pairs) =>
  fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));

const machine = between(0, MACHINE_COUNT - 1);
const device = between(0, 1);
const event = fc.record({
  machine,
  slot: between(1, 2),
  what: fc.constantFrom('low', 'low', 'empty', 'expire', 'refill', 'silence', 'clean'),
});

// Some lengths are the rules' own boundaries.
const pause = weighted(
  [4, between(SECOND, 3 * MINUTE)],
  [3, between(3 * MINUTE, 30 * MINUTE)],
  [2, fc.constantFrom(MINUTE, 2 * MINUTE, HOUR - 1, HOUR, HOUR + 2 * MINUTE)],
  [1, between(HOUR, 6 * HOUR)],
);

/** Strikes a sync's `nth` call of one kind, before or after the call has had its effect. */
const fault = (what, calls, most) =>
  fc.record({
    what: fc.constant(what),
    call: fc.constantFrom(...calls),
    nth: between(1, most),
    isAfter: fc.boolean(),
    sleepMs: fc.constantFrom(30 * SECOND, 2 * MINUTE - 1, 2 * MINUTE, 20 * MINUTE),
  });

const REQUESTS = ['GET', 'POST', 'PATCH', 'PATCH'];
const maybeFault = weighted(
  [5, fc.constant(null)],
  [3, fault('lose', REQUESTS, 1)],
  [2, fault('crash', REQUESTS, 2)],
  [2, fault('crash', ['deliver'], 2)],
  [2, fault('crash', ['write'], 5)],
  [1, fault('refuse', ['deliver'], 2)],
  [1, fault('sleep', REQUESTS, 1)],
  [1, fault('sleep', ['write'], 5)],
);

const story = fc.array(
  weighted(
    [7, step('events', { events: fc.array(event, { minLength: 1, maxLength: 4 }) })],
    [8, step('pause', { ms: pause })],
    [10, step('sync', { device, fault: maybeFault })],
    [2, step('syncAtOnce', { faults: fc.tuple(maybeFault, maybeFault) })],
    [2, step('stayConnected', { device })],
    [1, step('read', { device, nth: between(0, 5) })],
    [1, step('dismiss', { device })],
    [1, step('setting', { machine, what: fc.constantFrom('mute', 'unmute', 'quiet', 'loud') })],
  ),
  { minLength: 25, maxLength: 45 },
);

/** What happens to one user's fleet and two devices. The same seed gives the same story. */
export const storyOf = (seed) => fc.sample(story, { seed, numRuns: 1, unbiased: true })[0];
