import { assessMachine } from '../../rules/machines/assessment.js';
import { compareByPriority } from '../../rules/machines/priority.js';
import { SECOND, toMs } from '../../rules/time/units.js';
import { layOver, machineIdsOf } from './edits/kinds.js';

// A busy server can take this long to begin on a whole fleet.
const WHOLE_FLEET = { timeout: 30 * SECOND };

/** This device's copy of the user's machines, each with its assessment, and of the server's clock. */
export default function createFleetCopy({ api, clock, saved }) {
  const stored = new Map();
  for (const assessment of saved?.assessments ?? []) stored.set(assessment.machine.id, assessment);
  let { cursor, now = null, clockOffset = 0 } = saved ?? {};
  let shown = { assessments: [], byId: new Map() };
  let isShownOld = true;
  let shownEdits = [];

  function assess(machine) {
    stored.set(machine.id, assessMachine(machine, now));
    isShownOld = true;
  }

  /** Resolves to the IDs of the machines that changed or left. */
  async function pull() {
    const options = cursor ? { params: { since: cursor } } : WHOLE_FLEET;
    const { data } = await api.get('/machines', options);
    const removed = data.full ? [...stored.keys()] : data.removed;
    const wentBack = toMs(data.serverTime) < now;
    cursor = data.cursor;
    now = toMs(data.serverTime);
    clockOffset = now - clock();

    for (const id of removed) stored.delete(id);
    isShownOld ||= removed.length > 0;
    for (const { machine, validUntil } of stored.values()) {
      if (wentBack || validUntil <= now) assess(machine);
    }
    data.machines.forEach(assess);
    return new Set([...removed, ...data.machines.map(({ id }) => id)]);
  }

  function withEdits(edits) {
    const byId = new Map(stored);
    for (const edit of edits) {
      for (const id of machineIdsOf(edit) ?? stored.keys()) {
        const before = byId.get(id)?.machine;
        const machine = before && layOver('machine', before, [edit]);
        if (machine !== before) byId.set(id, assessMachine(machine, now));
      }
    }
    return byId;
  }

  /** Whatever has not changed keeps its identity, so that its row need not be drawn again. */
  function view(edits) {
    if (isShownOld || edits.length + shownEdits.length > 0) {
      const byId = withEdits(edits);
      // Those that stay are in order already, which makes the sort quick.
      const assessments = shown.assessments.filter((each) => byId.get(each.machine.id) === each);
      byId.forEach((each, id) => shown.byId.get(id) !== each && assessments.push(each));
      shown = { assessments: assessments.sort(compareByPriority), byId };
      [isShownOld, shownEdits] = [false, edits];
    }
    return { ...shown, now };
  }

  return {
    pull,
    view,
    serverNow: () => Math.max(now, clock() + clockOffset),
    snapshot: () => ({ assessments: [...stored.values()], cursor, now, clockOffset }),
  };
}
