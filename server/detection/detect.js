import { intervene } from '../../rules/detection/interventions.js';
import { monitorMachine } from '../../rules/detection/monitor.js';
import { emptyOutcome } from '../../rules/detection/problems.js';
import { alertUsers } from '../alerts/raising.js';
import { keepNewCleanings, reviseCleanings } from './cleaningTable.js';
import { gracesOf, gracesOnceResumed, isAway } from './downtime.js';
import { loadThroughCache } from './machineCache.js';
import { saveProblems } from './problemTable.js';
import { findSilentRelays, noteRelaysHeard } from './relaySilence.js';
import { gatherWarnings, loadFormerZones, readSubmission } from './senders.js';
import { loadMachines, saveStates } from './stateTable.js';

/** Stores what the monitor found for each `{machine, state, outcome}`, alerts included. */
export async function saveOutcomes(tx, monitored) {
  await saveStates(tx, monitored);
  await saveProblems(tx, monitored);
  await findSilentRelays(tx, monitored);
  await alertUsers(tx, monitored);
}

/** Applies one of rules/detection/interventions.js to those of the machines that are in service. */
export async function interveneIn(tx, machineIds, intervention) {
  const { now } = tx;
  // A command may run while no server does. Silence then proves nothing, and is left to the server.
  const isUnattended = isAway(tx);
  const graces = isUnattended ? gracesOnceResumed(tx) : gracesOf(tx);
  const loaded = await loadMachines(tx, machineIds);
  for (const each of loaded) {
    const { machine, state } = each;
    each.outcome = intervene(state, intervention, { machine, now, graces });
    if (isUnattended && state.nextDeadline !== null) state.nextDeadline = now;
  }
  await saveOutcomes(tx, loaded);
}

/**
 * The one path from reports and deadlines to alerts, inside one transaction.
 *
 * Each submission is one request: `{machineIds, sender, received}`, with what `readReport` made of
 * each report, to which this adds any further `fault` or `warnings`. `dueIds` are machines with a
 * deadline to pass.
 */
export async function detect(tx, submissions, dueIds) {
  const { now } = tx;
  const ids = new Set(dueIds);
  for (const { machineIds } of submissions) for (const id of machineIds) ids.add(id);
  const loaded = await loadThroughCache(tx, ids, dueIds);

  const sent = submissions.filter(({ sender }) => sender);
  await noteRelaysHeard(
    tx,
    sent.map(({ sender }) => sender),
  );
  await loadFormerZones(tx, sent, loaded);
  const requests = sent.flatMap((submission) => readSubmission(submission, loaded, now));
  const readings = requests.flatMap((request) => request.readings);
  await keepNewCleanings(tx, readings, (machineId) => loaded.get(machineId).state);
  for (const { machineId, revision } of readings) {
    if (revision) await reviseCleanings(tx, loaded.get(machineId).machine, revision);
  }

  const [monitored, graces] = [[], gracesOf(tx)];
  const monitor = (each, own) => {
    if (!each.outcome) monitored.push(each);
    each.outcome ??= emptyOutcome();
    monitorMachine(each.state, own, { machine: each.machine, now, graces }, each.outcome);
  };
  for (const request of requests) {
    gatherWarnings(request, now);
    monitor(request.each, request.readings);
    // Only refusals came, which changes what Machine detail says.
    if (request.readings.length === 0) request.each.outcome.changed = true;
  }
  for (const machineId of dueIds) monitor(loaded.get(machineId), []);
  await saveOutcomes(tx, monitored);
}
