import { DAY, toIso } from '../time/units.js';
import { fromWallClock } from '../time/wallClock.js';
import { cleaningId } from './cleanings.js';
import {
  bestTime,
  FURTHEST_BACK,
  hasStoodStill,
  isSimplyRight,
  noticeableError,
  observeClock,
  rightClock,
} from './senderClock.js';
import { addWarning } from './warnings.js';

/** A clock that shows an earlier time was never set. */
export const NEVER_SET_BEFORE = Date.UTC(2015, 0);

const NONE = Object.freeze([]);

/** A report's time is ISO 8601 with an offset, or `{wallClock}` for one in the store's zone. */
export function toInstant(time, zone, notAfter) {
  if (time === undefined || time === null) return null;
  if (typeof time === 'string') return Date.parse(time);
  return fromWallClock(time.wallClock, zone, notAfter);
}

/** A time from before the machine was moved is in the zone of the store that it was at. */
function toStatedInstant(time, { timezone, formerPlacements = NONE, arrivedAt }) {
  let at = toInstant(time, timezone, arrivedAt);
  for (const former of formerPlacements) {
    if (at < former.endedAt) at = toInstant(time, former.timezone, former.endedAt);
  }
  return at;
}

// Most machines already send this form, and formatting a date is the dearest step of a report.
const isCanonical = (iso) =>
  iso.length === 24 && iso[10] === 'T' && iso[19] === '.' && iso[23] === 'Z';

// "Never" is often written as the last day of 9999. Any later year would not sort as text.
const LAST_EXPIRY = Date.UTC(9999, 11, 31);
const toExpiry = (time, zone) => toIso(Math.min(toInstant(time, zone), LAST_EXPIRY));

const toPercent = (value) =>
  typeof value === 'number' ? Math.round(Math.min(100, Math.max(0, value))) : value;

const toSlotReading = ({ slot, flavorName, quantityPct, expiresAt, parLevelPct }, zone) => ({
  slot,
  flavorName: flavorName === undefined ? undefined : flavorName?.trim() || null,
  quantityPct: toPercent(quantityPct),
  expiresAt: expiresAt && !isCanonical(expiresAt) ? toExpiry(expiresAt, zone) : expiresAt,
  parLevelPct: toPercent(parLevelPct),
});

/** A time that no clock explains takes its place from its neighbours, and never moves them. */
function dateStrays(readings, now) {
  const lastDated = readings.filter(({ at }) => at !== null).at(-1);
  let next = { at: lastDated?.at ?? now, isStray: false };
  for (const reading of [...readings].reverse()) {
    const isStray = reading.at === null;
    if (isStray) {
      const gap = next.isStray ? next.statedAt - reading.statedAt : 0;
      reading.at = next.at - (gap > 0 && gap < DAY ? gap : 0);
      addWarning(reading, 'at', `at cannot be ${toIso(reading.statedAt)}, so it was estimated`);
    }
    next = { ...reading, isStray };
  }
}

function dateCleaning(statedAt, reading, clock, now) {
  const best = bestTime(clock, statedAt, now);
  if (best) return best;
  const dated = `A cleaning is dated ${toIso(statedAt)}`;
  if (statedAt >= NEVER_SET_BEFORE && statedAt <= now - FURTHEST_BACK) {
    addWarning(reading, 'cleanings', `${dated}, over 2 years ago, and was not stored`);
    return null;
  }
  addWarning(reading, 'cleanings', `${dated}, which cannot be right, so its time was estimated`);
  const before = (reading.statedAt ?? -Infinity) - statedAt;
  const at = reading.at - (before > 0 && before < DAY ? before : 0);
  return { at, timing: 'estimated', isGuess: true };
}

function toCleanings(sent, reading, clock, request) {
  const { arrivedAt } = request;
  return sent.flatMap(({ at, durationMin: minutes = null, result }) => {
    const statedAt = toStatedInstant(at, request);
    const dated = dateCleaning(statedAt, reading, clock, arrivedAt);
    if (!dated) return [];
    return {
      machineId: reading.machineId,
      id: cleaningId(statedAt, result),
      statedAt,
      ...dated,
      receivedAt: arrivedAt,
      durationMin: minutes === null ? null : Math.round(minutes),
      result,
    };
  });
}

/** A report's time on the server's clock, or null if no error of the sender's clock explains it. */
function dateReport(statedAt, clock, state, now) {
  if (statedAt === null) return now;
  if (state.clock === null && statedAt <= now && statedAt > now - DAY) return statedAt;
  const best = bestTime(clock, statedAt, now);
  if (best?.timing !== 'estimated' || !clock.doubt?.isLikely) return best?.at ?? null;
  // Each part of a backlog is guessed to end now, and must still come after the part before.
  return Math.min(now, Math.max(best.at, state.lastHeartbeat));
}

/** What to date again, now that the clock that was taken for `old` is known to be `clock`. */
function revisionOf(old, clock, fromRelay) {
  // A relay that was slow from its first report on has misdated every heartbeat so far.
  const wasAlwaysSlow = fromRelay && old.known.seenAt === 0 && old.doubt?.hasGuessed === false;
  const heartbeatsEarlyBy = wasAlwaysSlow ? Math.max(0, -clock.known.errorMs) : 0;
  return { clock, since: old.known.seenAt, heartbeatsEarlyBy };
}

/**
 * Turns one machine's valid reports in one request into readings on the server's clock, in order.
 *
 * `request` is `{arrivedAt, fromRelay, timezone, sentAt, isRelayRight}`, and may have the
 * machine's `formerPlacements`, newest first. What is learnt of the
 * sender's clock is kept in the machine's `state`; without one, the clock starts out as right.
 * When what was dated earlier must be dated again, the last reading has a `revision`.
 */
export function toReadings(reports, request, state = { clock: null, lastHeartbeat: null }) {
  const { arrivedAt: now, fromRelay, timezone, isRelayRight } = request;
  const times = [];
  const readings = reports.map(({ machineId, at, slots }) => {
    const statedAt = toStatedInstant(at, request);
    if (statedAt !== null) times.push(statedAt);
    return {
      machineId,
      statedAt,
      at: now,
      heartbeat: now,
      slots: slots ? slots.map((slot) => toSlotReading(slot, timezone)) : NONE,
      cleanings: NONE,
      warnings: NONE,
      revision: null,
    };
  });

  const sentAt = toInstant(request.sentAt, timezone, now);
  const old = state.clock ?? rightClock(state.lastHeartbeat ?? 0);
  const { clock, isRevised } = observeClock(old, { sentAt, times, isRelayRight }, now);
  state.clock = isSimplyRight(clock, now) ? null : clock;
  if (sentAt !== null || times.length > 0) state.clockErrorMs = noticeableError(clock);
  if (isRevised && state.lastHeartbeat !== null) {
    readings.at(-1).revision = revisionOf(old, clock, fromRelay);
  }

  for (const reading of readings) reading.at = dateReport(reading.statedAt, clock, state, now);
  if (readings.some(({ at }) => at === null)) dateStrays(readings, now);
  readings.forEach((reading, index) => {
    const { cleanings } = reports[index];
    if (fromRelay) reading.heartbeat = reading.at;
    if (!cleanings?.length) return;
    reading.cleanings = toCleanings(cleanings, reading, clock, request);
    for (const cleaning of reading.cleanings) cleaning.isGuess ||= hasStoodStill(old, clock);
  });
  return readings;
}
