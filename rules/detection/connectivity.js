import { openingAround } from '../time/openingHours.js';
import { MINUTE } from '../time/units.js';

export const OFFLINE_AFTER = 10 * MINUTE;
/** How long staff have, once a store opens, to switch its machines on. */
export const OPENING_GRACE = 20 * MINUTE;

/** A deadline that fell while the service was away, or just after, waits for the grace to end. */
function graced(deadline, heardAt, graces) {
  for (const { from, resumedAt, until } of graces) {
    if (heardAt < resumedAt && from <= deadline && deadline < until) return until;
  }
  return deadline;
}

/** The last instant at which a silent machine is still online. */
export function onlineUntil({ lastHeartbeat, onlineSince }, { graces = [] }) {
  const until = lastHeartbeat + OFFLINE_AFTER;
  if (onlineSince === null) return until;
  return graced(until, Math.max(lastHeartbeat, onlineSince), graces);
}

/** When a silence that outlasts `until` becomes an outage, which it is not in a closed store. */
export function offlineFrom({ lastHeartbeat, inServiceSince }, until, { machine, graces = [] }) {
  let from = Math.max(until, inServiceSince - 1);
  if (machine.openHours) {
    const opening = openingAround(machine, from);
    if (opening > lastHeartbeat) from = Math.max(from, opening + OPENING_GRACE);
  }
  return from === until ? from : graced(from, lastHeartbeat, graces);
}
