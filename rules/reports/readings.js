import { toIso } from '../time/units.js';
import { fromWallClock } from '../time/wallClock.js';
import { backlogOf, followBacklog, hasCleanings, isOver } from './backlog.js';
import { cleaningId } from './cleaningId.js';
import { dateReadings } from './dating.js';
import {
  hasStoodStill,
  isSimplyRight,
  noticeableError,
  observeClock,
  rightClock,
} from './senderClock.js';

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

function toCleaning({ at, durationMin = null, result }, machineId, request) {
  const statedAt = toStatedInstant(at, request);
  return {
    machineId,
    id: cleaningId(statedAt, result),
    statedAt,
    at: null,
    timing: null,
    receivedAt: request.arrivedAt,
    durationMin: durationMin === null ? null : Math.round(durationMin),
    result,
  };
}

const withBacklog = (clock, backlog) => (backlog === clock.backlog ? clock : { ...clock, backlog });

/** What to date again, now that the clock that was taken for `old` is known to be `clock`. */
function revisionOf(old, clock, fromRelay, sentAt) {
  // A relay that was slow from its first report on has misdated every heartbeat so far.
  const wasAlwaysSlow = fromRelay && old.known.seenAt === 0 && old.doubt?.hasGuessed === false;
  const heartbeatsEarlyBy = wasAlwaysSlow ? Math.max(0, -clock.known.errorMs) : 0;
  // With sentAt, only what was dated in doubt can have been wrong.
  const { seenAt: since } = (sentAt === null || old.doubt ? old : clock).known;
  return { clock, since, heartbeatsEarlyBy };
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
  const { arrivedAt: now, fromRelay, timezone, isRelayRight, relayErrorMs } = request;
  const times = [];
  const readings = reports.map(({ machineId, at, slots, cleanings }) => {
    const statedAt = toStatedInstant(at, request);
    if (statedAt !== null) times.push(statedAt);
    return {
      machineId,
      statedAt,
      at: now,
      heartbeat: now,
      slots: slots ? slots.map((slot) => toSlotReading(slot, timezone)) : NONE,
      cleanings: cleanings?.length
        ? cleanings.map((cleaning) => toCleaning(cleaning, machineId, request))
        : NONE,
      warnings: NONE,
      revision: null,
    };
  });

  const sentAt = toInstant(request.sentAt, timezone, now);
  const old = state.clock ?? rightClock(state.lastHeartbeat ?? 0);
  const observed = observeClock(old, { sentAt, times, isRelayRight, relayErrorMs }, now);
  const hasJumped = sentAt !== null && observed.isRevised;
  const earlier = backlogOf(old, state.lastHeartbeat, times, hasJumped, now);
  const followed =
    earlier && followBacklog(earlier, observed.clock, readings, sentAt !== null, now);
  const clock = withBacklog(observed.clock, followed?.backlog);
  const kept = followed && isOver(clock, now) ? withBacklog(clock, undefined) : clock;
  state.clock = isSimplyRight(kept, now) ? null : kept;
  if (sentAt !== null || times.length > 0) state.clockErrorMs = noticeableError(clock);

  if (observed.isRevised && state.lastHeartbeat !== null) {
    readings.at(-1).revision = revisionOf(old, clock, fromRelay, sentAt);
  } else if (followed?.runOf.size > 0 && hasCleanings(clock.backlog)) {
    readings.at(-1).revision = { clock, since: earlier.since - 1, isOfBacklog: true };
  }
  dateReadings(readings, request, sentAt, clock, followed?.runOf, state);
  if (hasStoodStill(old, clock)) {
    for (const cleaning of readings.flatMap(({ cleanings }) => cleanings)) cleaning.isGuess = true;
  }
  return readings;
}
