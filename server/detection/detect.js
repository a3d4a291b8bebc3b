import { intervene } from '../../rules/detection/interventions.js';
import { monitorMachine } from '../../rules/detection/monitor.js';
import { emptyOutcome } from '../../rules/detection/problems.js';
import { alertUsers } from '../alerts/raising.js';
import { groupBy } from '../groupBy.js';
import { keepNewCleanings } from './cleaningTable.js';
import { saveProblems } from './problemTable.js';
import { loadMachines, saveStates } from './stateTable.js';

/** Stores what the monitor found for each `{machine, state, outcome}`, alerts included. */
export async function saveOutcomes(tx, monitored) {
  await saveStates(tx, monitored);
  await saveProblems(tx, monitored);
  await alertUsers(tx, monitored);
}

const contextOf = ({ now, service }, machine) => ({ machine, now, resumedAt: service.resumedAt });

/** Applies one of rules/detection/interventions.js to those of the machines that are in service. */
export async function interveneIn(tx, machineIds, intervention) {
  const loaded = await loadMachines(tx, machineIds);
  for (const each of loaded) {
    each.outcome = intervene(each.state, intervention, contextOf(tx, each.machine));
  }
  await saveOutcomes(tx, loaded);
}

/**
 * The one path from reports and deadlines to alerts, inside one transaction.
 *
 * Each submission is one request: `{machineIds, read(findMachine)}`, where `read` returns the
 * readings that its sender may give. `dueIds` are machines with a deadline to pass.
 */
export async function detect(tx, submissions, dueIds) {
  const ids = new Set(dueIds);
  for (const { machineIds } of submissions) for (const id of machineIds) ids.add(id);
  const loaded = new Map((await loadMachines(tx, [...ids])).map((each) => [each.machine.id, each]));

  const requests = submissions.map(({ read }) => read((id) => loaded.get(id)?.machine));
  await keepNewCleanings(tx, requests.flat());

  const monitored = [];
  const monitor = (machineId, readings) => {
    const each = loaded.get(machineId);
    if (!each.outcome) monitored.push(Object.assign(each, { outcome: emptyOutcome() }));
    monitorMachine(each.state, readings, contextOf(tx, each.machine), each.outcome);
  };
  for (const readings of requests) {
    for (const [id, own] of groupBy(readings, ({ machineId }) => machineId)) monitor(id, own);
  }
  for (const machineId of dueIds) monitor(machineId, []);
  await saveOutcomes(tx, monitored);
}
