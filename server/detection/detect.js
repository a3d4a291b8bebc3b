import { emptyOutcome, monitorMachine } from '../../rules/detection/monitor.js';
import { alertUsers } from '../alerts/raising.js';
import { groupBy } from '../groupBy.js';
import { keepNewCleanings, saveSpells } from './eventTables.js';
import { loadMachines, saveStates } from './stateTable.js';

/** Stores what the monitor found for each `{machine, state, outcome}`, alerts included. */
export async function saveOutcomes(tx, monitored) {
  await saveStates(tx, monitored);
  await saveSpells(tx, monitored);
  await alertUsers(tx, monitored);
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
    const intervalHours = each.machine.cleaningIntervalHours;
    const context = { now: tx.now, intervalHours, resumedAt: tx.service.resumedAt };
    monitorMachine(each.state, readings, context, each.outcome);
  };
  for (const readings of requests) {
    for (const [id, own] of groupBy(readings, ({ machineId }) => machineId)) monitor(id, own);
  }
  for (const machineId of dueIds) monitor(machineId, []);
  await saveOutcomes(tx, monitored);
}
