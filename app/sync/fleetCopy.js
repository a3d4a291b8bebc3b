import { assessMachine } from '../../rules/machines/assessment.js';
import { compareByPriority } from '../../rules/machines/priority.js';
import { MINUTE, toMs } from '../../rules/time/units.js';
import { isTimeout } from '../api/errors.js';

// A whole fleet, or a night's changes to it, can take this long on a weak signal.
const LONG_TIMEOUT = 2 * MINUTE;

/** This device's copy of the user's machines, with watch and mute changes that are on their way. */
export default function createFleetCopy(api, saved) {
  const index = (list) => new Map(list.map((machine) => [machine.id, machine]));
  let machines = index(saved?.machines ?? []);
  let cursor = saved?.cursor;
  let now = saved?.now ?? null;
  let view = { assessments: [], byId: new Map(), now };
  let isSlow = !cursor;
  const edits = new Set();

  const isEdited = (machine, { ids }) => !ids || ids.has(machine.id);
  function withEdit(machine, edit) {
    if (!isEdited(machine, edit)) return machine;
    const differs = Object.entries(edit.access).some(([key, value]) => machine[key] !== value);
    return differs ? { ...machine, ...edit.access } : machine;
  }

  /** Resolves to whether anything changed. */
  async function pull() {
    const patience = isSlow && { timeout: LONG_TIMEOUT };
    const { data } = await api
      .get('/machines', { params: { since: cursor }, ...patience })
      .catch((error) => {
        // Not for good: on a dead line, notifications would always wait behind this request.
        isSlow = !cursor || (!isSlow && isTimeout(error));
        throw error;
      });
    isSlow = false;
    if (data.full) machines = new Map();
    for (const id of data.removed) machines.delete(id);
    for (const machine of data.machines) machines.set(machine.id, machine);
    cursor = data.cursor;
    now = toMs(data.serverTime);
    return data.full || data.removed.length + data.machines.length > 0;
  }

  /** Whatever has not changed keeps its identity, so that its row need not be drawn again. */
  function assess() {
    const pending = [...edits];
    const byId = new Map();
    let changed = machines.size !== view.byId.size;
    for (const [id, stored] of machines) {
      const machine = pending.reduce(withEdit, stored);
      const last = view.byId.get(id);
      const holds = last?.machine === machine && view.now <= now && now < last.validUntil;
      byId.set(id, holds ? last : assessMachine(machine, now));
      changed ||= !holds;
    }
    view = changed
      ? { assessments: [...byId.values()].sort(compareByPriority), byId, now }
      : { ...view, now };
    return view;
  }

  /** Shows `access` on the given machines (all, without `ids`) until the edit is settled. */
  function beginEdit(ids, access) {
    const edit = { ids: ids && new Set(ids), access };
    edits.add(edit);
    return function settle(wasAccepted) {
      edits.delete(edit);
      if (!wasAccepted) return;
      for (const [id, machine] of machines) machines.set(id, withEdit(machine, edit));
    };
  }

  return {
    pull,
    assess,
    beginEdit,
    snapshot: () => ({ machines: [...machines.values()], cursor, now }),
  };
}
