import { prepared } from '../storage/prepared.js';
import { loadMachines } from './stateTable.js';

// About 2 KB each. A full cache takes no more: machines report in turns, so the one that was used
// least recently is the next to be needed.
const MOST_MACHINES = 25_000;

const selectStamped = prepared((db, param) =>
  db.selectFrom('machineStates').select('machineId').where('version', '>', param('version')),
);

// Detection adds to an entry what holds for one transaction only.
const copyOf = ({ machine, state, stored }) => ({ machine, state, stored, outcome: null });

/**
 * As `loadMachines`, for detection, which saves all that it changes in them. Reading a machine back
 * costs more than judging its report, so it is kept until another write stamps its version.
 */
export async function loadThroughCache(tx, ids, dueIds) {
  const cache = (tx.kept.machines ??= { byId: new Map(), version: tx.version });
  if (cache.version < tx.version - 1) {
    for (const { machineId } of await selectStamped(tx, cache)) cache.byId.delete(machineId);
  }
  cache.version = tx.version;
  // A row that is due must be the one that is judged, or its deadline might never pass.
  for (const id of dueIds) cache.byId.delete(id);

  const [loaded, missing] = [new Map(), []];
  for (const id of ids) {
    const known = cache.byId.get(id);
    if (known) loaded.set(id, copyOf(known));
    else missing.push(id);
  }
  for (const each of await loadMachines(tx, missing)) {
    if (cache.byId.size < MOST_MACHINES) cache.byId.set(each.machine.id, copyOf(each));
    loaded.set(each.machine.id, each);
  }
  return loaded;
}

/** For a change to machines' rows that does not stamp them, or comes in detection's own write. */
export function forgetMachines(tx) {
  delete tx.kept.machines;
}
