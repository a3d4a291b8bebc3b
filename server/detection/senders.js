import { toInstant, toReadings } from '../../rules/reports/readings.js';
import { isCurrent } from '../../rules/reports/senderClock.js';
import { noteWarnings } from '../../rules/reports/warnings.js';
import { groupBy } from '../groupBy.js';

// A sender is `{machineId, hash}` for a machine's own token, or a relay's row, whose `accountId` is
// null if it serves every account.

const FOREIGN_RELAY = 'A relay of another account reports for this machine, and is refused';

export const isRelay = (sender) => sender.machineId === undefined;

function mayReportFor(sender, machine) {
  if (!isRelay(sender)) return sender.hash === machine.reportTokenHash;
  return sender.accountId === null || sender.accountId === machine.accountId;
}

/** Tells on the page of the machine whose reports go astray, and returns it, if there is one. */
function warnOfRefusal(sender, { report, fault }, loaded, now) {
  const each = loaded.get(isRelay(sender) ? report?.machineId : sender.machineId);
  if (!each || !(isRelay(sender) || mayReportFor(sender, each.machine))) return undefined;
  const message = isRelay(sender) ? FOREIGN_RELAY : `A report was refused: ${fault}`;
  noteWarnings(each.state, [], [{ part: 'machineId', message }], now);
  return each;
}

/**
 * Turns a submission into `{each, received, readings}` for each of the `loaded` machines that it
 * concerns. A report that its sender may not give gets a `fault`.
 */
export function readSubmission({ sender, received }, loaded, now) {
  const [allowed, warned] = [[], new Set()];
  for (const one of received) {
    const machine = loaded.get(one.report?.machineId)?.machine;
    if (machine && mayReportFor(sender, machine)) allowed.push(one);
    else {
      // The same words for a machine that does not exist, so a token cannot probe for IDs.
      one.fault ??= `This token may not report for a machine with the ID ${one.report.machineId}`;
      warned.add(warnOfRefusal(sender, one, loaded, now));
    }
  }
  warned.delete(undefined);

  const fromRelay = isRelay(sender);
  const relay = fromRelay ? sender.name : null;
  const sentAt = allowed.findLast(({ report }) => report.sentAt)?.report.sentAt;
  const zoneOf = ({ machineId }) => loaded.get(machineId).machine.timezone;
  const isRelayRight =
    fromRelay &&
    allowed.some(({ report }) => isCurrent(toInstant(report.at, zoneOf(report), now), now));

  const requests = [...warned].map((each) => ({ each, received: [], readings: [] }));
  for (const [machineId, own] of groupBy(allowed, ({ report }) => report.machineId)) {
    const each = loaded.get(machineId);
    const { machine, state } = each;
    // Another sender has another clock.
    if (state.relay !== relay) Object.assign(state, { relay, clock: null, clockErrorMs: 0 });
    const request = { arrivedAt: now, fromRelay, timezone: machine.timezone, sentAt, isRelayRight };
    const reports = own.map(({ report }) => report);
    requests.push({ each, received: own, readings: toReadings(reports, request, state) });
  }
  return requests;
}

/** Adds the readings' warnings to their reports', and keeps them all for Machine detail. */
export function gatherWarnings({ each, received, readings }, now) {
  readings.forEach(({ warnings }, index) => {
    if (warnings.length > 0) received[index].warnings = [...received[index].warnings, ...warnings];
  });
  const warned = received.filter(({ warnings }) => warnings.length > 0);
  if (warned.length + each.state.warnings.length === 0) return;
  const reports = received.map(({ report }) => report);
  const warnings = warned.flatMap((one) => one.warnings).reverse();
  noteWarnings(each.state, reports, warnings, now);
}
