/** A clock that moves only when told to. */
export function virtualClock(start = '2027-01-06T14:00:00Z') {
  let now = Date.parse(start);
  let [monotonic, steps] = [0, 0];
  return {
    now: () => now,
    monotonic: () => monotonic,
    steps: () => steps,
    /** The clock is put forward or back, and no time passes. */
    step(ms) {
      now += ms;
      steps += ms;
    },
    /** Time passes, and the server is taken to have been healthy throughout. */
    advance: (ms) => void (now += ms),
    /** Time passes in which the server got nothing done. */
    stall(ms) {
      now += ms;
      monotonic += ms;
    },
  };
}
