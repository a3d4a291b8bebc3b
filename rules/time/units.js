export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (ms) => (ms === null ? null : new Date(ms).toISOString());
export const toMs = (iso) => (iso === null ? null : Date.parse(iso));

/** The earlier of `earliest` and `candidate`, counting only a candidate that is still ahead. */
export const soonest = (earliest, candidate, now) =>
  candidate > now && candidate < earliest ? candidate : earliest;
