import { MINUTE, toIso } from '../time/units.js';

// An event is a burst: alerts of one type that came together, as in a power cut. Or it is one
// unsteady machine's repeats. Its ID is that of its first alert, made negative for repeats.

// Machines that lose power together last reported at different moments.
const LONGEST_GAP = 3 * MINUTE;
// In a large fleet the gap may never come, and one row must not swallow the day.
const LONGEST_BURST = 15 * MINUTE;
// When this many repeat together, it is their relay or their power that is unsteady.
const SHARED_REPEATS = 10;

export const eventKey = ({ userId, type }) => `${userId} ${type}`;

/** The event of an unsteady machine's `alert`, which `follows` an earlier repeat or none. */
export function repeatsIdOf(alert, follows) {
  // One that was raised in the same transaction has not joined its event yet.
  const earlier = follows?.eventId ?? follows?.repeatsId;
  return earlier < 0 ? earlier : -alert.id;
}

const belongsTo = (burst, { createdAt }) =>
  createdAt >= burst.startedAt - LONGEST_GAP &&
  createdAt <= Math.min(burst.lastAt + LONGEST_GAP, burst.startedAt + LONGEST_BURST);

function joinBurst(alert, latest) {
  const { id: eventId, userId, type, createdAt: at, repeatsId } = alert;
  const key = eventKey(alert);
  const lastId = Math.max(latest.get(key)?.lastId ?? 0, alert.id);
  if (!latest.has(key) || !belongsTo(latest.get(key), alert)) {
    latest.set(key, { userId, type, eventId, startedAt: at, lastAt: at, repeats: 0 });
  }
  const burst = latest.get(key);
  burst.lastAt = Math.max(burst.lastAt, at);
  burst.lastId = lastId;
  if (repeatsId) burst.repeats++;
  return burst;
}

/**
 * Gives an `eventId` to each alert that has none. An unsteady machine's comes with a `repeatsId`.
 * `latest` holds the newest burst of each user and type, by `eventKey`, and is kept current.
 */
export function joinEvents(alerts, latest) {
  const loose = alerts.filter(({ eventId }) => !eventId).sort((a, b) => a.createdAt - b.createdAt);
  const bursts = loose.map((alert) => joinBurst(alert, latest));
  for (const [index, alert] of loose.entries()) {
    const { eventId, repeats } = bursts[index];
    alert.eventId = (repeats < SHARED_REPEATS && alert.repeatsId) || eventId;
  }
}

/** `open` and `notFixed` count machines. Those that were paused or moved are not called fixed. */
export const toEventRecord = ({ id, startedAt, lastAt, notFixed, ...counts }) => ({
  id: String(id),
  repeats: id < 0,
  ...counts,
  fixed: counts.machines - notFixed,
  startedAt: toIso(startedAt),
  lastAt: toIso(lastAt),
});
