import { MINUTE, toIso } from '../time/units.js';

// An event is alerts of one type that came together, as in a power cut. It is named by the ID of
// its first alert. An unsteady machine's repeats are an event too, named when they are raised.

// Machines that lose power together last reported at different moments.
const LONGEST_GAP = 3 * MINUTE;
// In a large fleet the gap may never come, and one row must not swallow the day.
const LONGEST_EVENT = 15 * MINUTE;

export const eventKey = ({ userId, type }) => `${userId} ${type}`;

const belongsTo = (event, { createdAt, machineId }) =>
  createdAt >= event.startedAt - LONGEST_GAP &&
  createdAt <= Math.min(event.lastAt + LONGEST_GAP, event.startedAt + LONGEST_EVENT) &&
  machineId !== event.onlyMachineId;

/**
 * Gives an `eventId` to each alert that has none. `latest` holds the newest event of each user and
 * type, by `eventKey`, and is kept current.
 */
export function joinEvents(alerts, latest) {
  const loose = alerts.filter(({ eventId }) => !eventId);
  for (const alert of loose.sort((a, b) => a.createdAt - b.createdAt)) {
    const { id, userId, type, machineId, createdAt } = alert;
    const last = latest.get(eventKey(alert));
    const event =
      last && belongsTo(last, alert)
        ? { ...last, lastAt: Math.max(last.lastAt, createdAt), onlyMachineId: null }
        : {
            userId,
            type,
            eventId: id,
            startedAt: createdAt,
            lastAt: createdAt,
            onlyMachineId: machineId,
          };
    latest.set(eventKey(alert), event);
    alert.eventId = event.eventId;
  }
}

/** `open` and `notFixed` count machines. Those that were paused or moved are not called fixed. */
export const toEventRecord = ({ id, startedAt, lastAt, notFixed, ...counts }) => ({
  id: String(id),
  ...counts,
  fixed: counts.machines - notFixed,
  startedAt: toIso(startedAt),
  lastAt: toIso(lastAt),
});
