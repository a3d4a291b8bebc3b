import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../rules/time/units.js';

const REPEAT_AFTER = 10 * MINUTE;
const MOST_LISTED = 10;
const MOST_REMEMBERED = 10_000;

/**
 * Returns `(sender, received, reply)`, which logs what was wrong with a request. Firmware repeats a
 * fault in every report, so a line that says nothing new waits 10 minutes.
 */
export function faultLog(log, clock) {
  const loggedAt = new LRUCache({ max: MOST_REMEMBERED });
  return ({ machineId, name: relay }, received, { rejected, warnings }) => {
    const describe = ({ index, message }) =>
      `${received[index].report?.machineId ?? `report ${index}`}: ${message}`;
    for (const [faults, text] of [
      [rejected, 'reports were rejected'],
      [warnings, 'reports had parts that could not be taken as sent'],
    ]) {
      if (faults.length === 0) continue;
      const first = faults.slice(0, MOST_LISTED).map(describe);
      const key = `${relay ?? machineId} ${first[0].replace(/\d{4}-\S+|\(got .*/, '')}`;
      if (clock.monotonic() - loggedAt.get(key) < REPEAT_AFTER) continue;
      loggedAt.set(key, clock.monotonic());
      log.warn({ machineId, relay, count: faults.length, first }, text);
    }
  };
}
