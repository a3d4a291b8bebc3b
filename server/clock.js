import { MINUTE } from '../rules/time/units.js';

/** Up to this, the service's time stands still for a clock that is behind, and never runs back. */
export const LARGEST_SKEW = 2 * MINUTE;

/**
 * `now` dates things. `monotonic` measures how long this process went without doing its job.
 * `steps` changes by as much as the clock is put forward or back.
 */
export const systemClock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
  steps: () => Date.now() - performance.now(),
};
