import { openingAround } from '../time/openingHours.js';
import { MINUTE } from '../time/units.js';
import { endProblem, isRetracted, newProblem } from './problems.js';

export const OFFLINE_AFTER = 10 * MINUTE;
/** How long staff have, once a store opens, to switch its machines on. */
const OPENING_GRACE = 20 * MINUTE;

/** The last instant at which a silent machine is still online. Server downtime does not count. */
export function onlineUntil({ lastHeartbeat, onlineSince }, resumedAt) {
  const outlivedDowntime = onlineSince !== null && onlineSince < resumedAt;
  return (outlivedDowntime ? Math.max(lastHeartbeat, resumedAt) : lastHeartbeat) + OFFLINE_AFTER;
}

/** When a silence that outlasts `until` becomes an outage, which it is not in a closed store. */
export function offlineFrom(machine, { lastHeartbeat, inServiceSince }, until) {
  const silentFrom = Math.max(until, inServiceSince - 1);
  if (!machine.openHours) return silentFrom;
  const opening = openingAround(machine, silentFrom);
  return opening <= lastHeartbeat ? silentFrom : Math.max(silentFrom, opening + OPENING_GRACE);
}

/** Takes the time that late heartbeats vouch for out of past outages, and returns those to store. */
export function correctOutages(outages, heartbeats) {
  const [all, touched] = [[...outages], new Set()];
  for (const heartbeat of heartbeats) {
    const vouchedUntil = heartbeat + OFFLINE_AFTER;
    const overlaps = (outage) =>
      !isRetracted(outage) && outage.endedAt > heartbeat && outage.startedAt < vouchedUntil;
    for (const outage of all.filter(overlaps)) {
      const { startedAt, endedAt, endedBy } = outage;
      touched.add(outage);
      if (endedAt <= vouchedUntil) endProblem(outage, heartbeat);
      else if (heartbeat <= startedAt) outage.startedAt = vouchedUntil;
      else {
        const rest = endProblem(newProblem('offline', null, vouchedUntil), endedAt, endedBy);
        endProblem(outage, heartbeat);
        all.push(rest);
        touched.add(rest);
      }
    }
  }
  return [...touched].filter((outage) => outage.id !== null || !isRetracted(outage));
}
