import { toInstant, toReadings } from '../../rules/reports/readings.js';
import { isCurrent } from '../../rules/reports/senderClock.js';
import { noteWarnings } from '../../rules/reports/warnings.js';
import { preparedForList } from '../storage/prepared.js';

// A sender is `{machineId, hash, token}` for a machine's own token, or a relay's row, whose
// `accountId` is null if it serves every account.

const FOREIGN_RELAY = 'A relay of another account reports for this machine, and is refused';

export const isRelay = (sender) => sender.machineId === undefined;

function mayReportFor(sender, machine) {
  if (!isRelay(sender)) return sender.hash === machine.reportTokenHash;
  return sender.accountId === null || sender.accountId === machine.accountId;
}

/** Tells of a refusal on the page of the machine whose report it was, and returns that, if known. */
function warnOfRefusal(sender, { report, fault }, loaded, now) {
  const each = loaded.get(isRelay(sender) ? report?.machineId : sender.machineId);
  if (!each || !(isRelay(sender) || mayReportFor(sender, each.machine))) return undefined;
  const message = isRelay(sender) ? FOREIGN_RELAY : `A report was refused: ${fault}`;
  noteWarnings(each.state, [], [{ part: 'machineId', message }], now);
  return each;
}

/** A Map from each loaded machine that a request concerns to the reports of it that are allowed. */
function sortByMachine(sender, received, loaded, now) {
  const byMachine = new Map();
  for (const one of received) {
    const named = loaded.get(one.report?.machineId);
    const isAllowed = named !== undefined && mayReportFor(sender, named.machine);
    // The same words for a machine that does not exist, so a token cannot probe for IDs.
    if (!isAllowed) {
      one.fault ??= `This token may not report for a machine with the ID ${one.report.machineId}`;
    }
    const each = isAllowed ? named : warnOfRefusal(sender, one, loaded, now);
    if (each && !byMachine.has(each)) byMachine.set(each, []);
    if (isAllowed) byMachine.get(each).push(one);
  }
  return byMachine;
}

const selectFormerPlacements = preparedForList((db, ids) =>
  db
    .selectFrom('placements')
    .select(['machineId', 'timezone', 'endedAt'])
    .where('machineId', 'in', ids)
    .where('endedAt', 'is not', null)
    .orderBy('id', 'desc'),
);

const isLocal = ({ at }) => at?.wallClock !== undefined;

/** Gives `formerPlacements` to each loaded machine that states times without an offset. */
export async function loadFormerZones(tx, submissions, loaded) {
  const ids = new Set();
  for (const { received } of submissions) {
    for (const { report } of received) {
      if (report && (isLocal(report) || report.cleanings?.some(isLocal))) ids.add(report.machineId);
    }
  }
  const known = [...ids].filter((id) => loaded.has(id));
  for (const placement of await selectFormerPlacements(tx, known)) {
    (loaded.get(placement.machineId).formerPlacements ??= []).push(placement);
  }
}

/** The error of a relay's clock, if that has been proved for another machine in this request. */
function provedError(byMachine, relay) {
  for (const { state } of byMachine.keys()) {
    if (state.relay === relay && state.clock?.known.errorMs) return state.clock.known.errorMs;
  }
  return 0;
}

/**
 * Turns a submission into `{each, received, readings}` for each of the `loaded` machines that it
 * concerns. A report that its sender may not give gets a `fault`.
 */
export function readSubmission({ sender, received }, loaded, now) {
  const byMachine = sortByMachine(sender, received, loaded, now);
  const fromRelay = isRelay(sender);
  const relay = fromRelay ? sender.name : null;
  const sentAt = received.findLast(({ report }) => report?.sentAt)?.report.sentAt;
  const showsNow = ({ report, fault }) =>
    !fault &&
    isCurrent(toInstant(report.at, loaded.get(report.machineId).machine.timezone, now), now);
  const isRelayRight = fromRelay && received.some(showsNow);
  const relayErrorMs = fromRelay && !isRelayRight ? provedError(byMachine, relay) : 0;

  const requests = [];
  byMachine.forEach((own, each) => {
    const {
      machine: { timezone },
      state,
      formerPlacements,
    } = each;
    if (own.length === 0) return requests.push({ each, received: own, readings: [] });
    // Another sender has another clock.
    if (state.relay !== relay) Object.assign(state, { relay, clock: null, clockErrorMs: 0 });
    const request = {
      arrivedAt: now,
      fromRelay,
      timezone,
      formerPlacements,
      sentAt,
      isRelayRight,
      relayErrorMs,
    };
    const reports = own.map(({ report }) => report);
    requests.push({ each, received: own, readings: toReadings(reports, request, state) });
  });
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
