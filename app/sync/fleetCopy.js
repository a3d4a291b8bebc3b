import { assessMachine } from '../../rules/machines/assessment.js';
import { PACKED_TYPE, unpackAssessments } from '../../rules/machines/packMachines.js';
import { compareByPriority } from '../../rules/machines/priority.js';
import { toMs } from '../../rules/time/units.js';
import createSorter from './createSorter.js';
import KINDS, { layOver, machineIdsOf } from './edits/kinds.js';

// Unpacking more machines than this in one go would make a slow phone's list stutter.
const PAGE_SIZE = 1000;
const headers = { Accept: PACKED_TYPE };

// A server that does not know this packed format sends plain records.
const assessmentsIn = ({ parts, machines }, now) =>
  parts?.flatMap((part) => unpackAssessments(part, now)) ??
  machines.map((machine) => assessMachine(machine, now));

/** A sync, fetched a page at a time: the first page's fields, with all the `assessments`. */
async function fetchChanges(api, params, clock) {
  const fetchPage = async (after) =>
    (await api.get('/machines', { params: { ...params, after }, headers })).data;
  const first = await fetchPage();
  const [now, pages] = [toMs(first.serverTime), []];
  const clockOffset = now - clock();
  for (let page = first; page;) {
    const next = page.nextAfter && fetchPage(page.nextAfter);
    pages.push(assessmentsIn(page, now));
    page = await next;
  }
  return { ...first, now, clockOffset, assessments: pages.flat() };
}

/** This device's copy of the user's machines, each with its assessment, and of the server's clock. */
export default function createFleetCopy({ api, clock, saved }) {
  const stored = new Map();
  for (const assessment of saved?.assessments ?? []) stored.set(assessment.machine.id, assessment);
  let { cursor, now = null, clockOffset = 0 } = saved ?? {};
  const sortByPriority = createSorter(compareByPriority);
  let shown;
  let isShownOld = true;
  let shownEdits = '';

  function assess(machine) {
    stored.set(machine.id, assessMachine(machine, now));
    isShownOld = true;
  }

  /** Resolves to the IDs of the machines that changed or left. */
  async function pull() {
    // With no list on screen yet, one request is quickest.
    const limit = now === null ? undefined : PAGE_SIZE;
    const data = await fetchChanges(api, { since: cursor, limit }, clock);
    const removed = data.full ? [...stored.keys()] : data.removed;
    const wentBack = data.now < now;
    ({ cursor, now, clockOffset } = data);

    for (const id of removed) stored.delete(id);
    isShownOld ||= removed.length > 0;
    for (const { machine, validUntil } of stored.values()) {
      if (wentBack || validUntil <= now) assess(machine);
    }
    for (const assessment of data.assessments) stored.set(assessment.machine.id, assessment);
    isShownOld ||= data.assessments.length > 0;
    return new Set([...removed, ...data.assessments.map(({ machine }) => machine.id)]);
  }

  function withEdits(edits) {
    const byId = new Map(stored);
    for (const edit of edits) {
      const { keepsAssessment } = KINDS[edit.kind];
      for (const id of machineIdsOf(edit) ?? stored.keys()) {
        const before = byId.get(id);
        const machine = before && layOver('machine', before.machine, [edit]);
        if (machine === before?.machine) continue;
        byId.set(id, keepsAssessment ? { ...before, machine } : assessMachine(machine, now));
      }
    }
    return byId;
  }

  /** Whatever has not changed keeps its identity, so that its row need not be drawn again. */
  function view(edits) {
    // An edit shows the same whatever its status, but what it made is assessed anew as time passes.
    const editsKey = edits.map(({ id }) => `${id} at ${now}`).join();
    if (isShownOld || editsKey !== shownEdits) {
      const byId = withEdits(edits);
      shown = { assessments: sortByPriority([...byId.values()]), byId };
      [isShownOld, shownEdits] = [false, editsKey];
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
