/** `now` dates things. `monotonic` measures how long this process went without doing its job. */
export const systemClock = { now: () => Date.now(), monotonic: () => performance.now() };
