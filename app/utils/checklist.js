import { compare } from '../../rules/machines/priority';
import { foldForSearch } from '../../rules/machines/search';
import { formatDateTime, plural } from './format';
import { groupByStore, storeIdOf } from './machineList';
import { claimText, dotted, pausedUntilText, storeName } from './machineStatus';
import { wordsOf } from './tasks';

// A checklist is a list of stops. A stop is one store, with a visit to each of its machines.

/** `{id, machine, visits, tasks}` for each store, where a visit is `{assessment, tasks}`. */
export const stopsOf = (assessments, tasksAt) =>
  groupByStore(assessments).map((store) => {
    const { machine } = store[0];
    const visits = store
      .map((assessment) => ({ assessment, tasks: tasksAt(assessment) }))
      .filter(({ assessment, tasks }) => tasks.length > 0 || assessment.paused);
    return { id: storeIdOf(machine), machine, visits, tasks: visits.flatMap(({ tasks }) => tasks) };
  });

// Above any score, so that a store with something critical comes before those with only warnings.
const CRITICAL_URGENCY = 1000;

/** The urgency of each store's worst machine, or what it was in `earlier` if that is higher. */
export function peakUrgencies(earlier, assessments) {
  const peaks = new Map(earlier);
  for (const { machine, severity, score } of assessments) {
    const id = storeIdOf(machine);
    const urgency = score + (severity === 'critical' ? CRITICAL_URGENCY : 0);
    peaks.set(id, Math.max(urgency, peaks.get(id) ?? 0));
  }
  return peaks;
}

/** Most needed first: `{flavorName, total, left}`, where `left` leaves out what is ticked. */
export function totalsByFlavor(stops, isDone) {
  const totals = new Map();
  for (const task of stops.flatMap(({ tasks }) => tasks)) {
    if (task.kind !== 'restock') continue;
    const key = foldForSearch(task.flavorName);
    if (!totals.has(key)) totals.set(key, { flavorName: task.flavorName, total: 0, left: 0 });
    totals.get(key).total++;
    if (!isDone(task)) totals.get(key).left++;
  }
  return [...totals.values()].sort(
    (a, b) => b.total - a.total || compare(a.flavorName, b.flavorName),
  );
}

export const nothingLeftText = (isLive) =>
  isLive ? 'Nothing to do here' : 'No issues here at the last sync';

/** What the checklist's screen says, as text for a message. */
export function checklistText({ title, scope, stops, isDone, now, isLive }) {
  const toLoad = totalsByFlavor(stops, isDone).filter(({ left }) => left > 0);
  const slots = toLoad.reduce((count, { left }) => count + left, 0);
  const taskLine = (task) => {
    const words = wordsOf(task, now);
    return `[${isDone(task) ? 'x' : ' '}] ${words.title}: ${words.note}`;
  };
  const visitLines = ({ assessment: { machine, paused }, tasks }) => [
    dotted(
      machine.id,
      paused && pausedUntilText(machine, now),
      machine.claim && claimText(machine.claim, null, now),
    ),
    ...tasks.map(taskLine),
  ];
  const stopLines = ({ machine, visits }) => [
    '',
    dotted(storeName(machine), machine.siteName),
    ...(visits.length > 0 ? visits.flatMap(visitLines) : [nothingLeftText(isLive)]),
  ];
  return [
    dotted(title, scope),
    `Data from ${formatDateTime(now)}`,
    ...(slots > 0 ? ['', `To load, for ${plural(slots, 'slot')}:`] : []),
    ...toLoad.map(({ flavorName, left }) => `${left} × ${flavorName}`),
    ...stops.flatMap(stopLines),
  ].join('\n');
}
