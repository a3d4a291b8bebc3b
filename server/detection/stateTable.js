import { newMachineState } from '../../rules/detection/monitor.js';
import { MINUTE } from '../../rules/time/units.js';
import { prepared, preparedForList, preparedUpsert } from '../storage/prepared.js';
import { openProblemsOf } from './problemTable.js';
import { fromAges, fromSlotColumn, toAges, toSlotColumn } from './slotColumn.js';
import { markStale } from './staleFigures.js';

const STATE_COLUMNS = [
  'version',
  'lastHeartbeat',
  'updatedAt',
  'slots',
  'memory',
  'nextDeadline',
  'score',
  'firstHeartbeat',
  'onlineSince',
  'inServiceSince',
  'lastCleanedAt',
  'relay',
  'cleaningRoomAt',
  'quirks',
];

// Each heartbeat moves the next deadline on. Checking a machine too early is harmless, so the
// stored deadline, and with it an index, is left alone until it is this near.
const DEADLINE_LEAD = 5 * MINUTE;

// What is remembered only of a machine whose reports are unusual.
const NO_QUIRKS = { clock: null, warnings: Object.freeze([]), lateSlots: null };

const toQuirks = ({ clock, warnings, lateSlots }) =>
  clock || warnings.length > 0 || lateSlots ? JSON.stringify({ clock, warnings, lateSlots }) : null;

function toState(row, problems = []) {
  if (row.memory === null) {
    const { firstHeartbeat, lastCleanedAt, inServiceSince } = row;
    return { ...newMachineState(), firstHeartbeat, lastCleanedAt, inServiceSince };
  }
  const [clockErrorMs, ages] = JSON.parse(row.memory);
  const { clock, warnings, lateSlots } = row.quirks === null ? NO_QUIRKS : JSON.parse(row.quirks);
  return {
    firstHeartbeat: row.firstHeartbeat,
    lastHeartbeat: row.lastHeartbeat,
    onlineSince: row.onlineSince,
    inServiceSince: row.inServiceSince,
    lastCleanedAt: row.lastCleanedAt,
    updatedAt: row.updatedAt,
    relay: row.relay,
    clock,
    clockErrorMs,
    warnings,
    lateSlots,
    cleaningRoomAt: row.cleaningRoomAt,
    slots: fromSlotColumn(row.slots),
    takenAt: fromAges(ages, row.lastHeartbeat),
    problems,
    score: row.score,
    nextDeadline: row.nextDeadline,
  };
}

function toRow({ machine, state, outcome }, { version, now }) {
  const keepsDeadline =
    machine.nextDeadline > now + DEADLINE_LEAD && machine.nextDeadline <= state.nextDeadline;
  const ages = toAges(state.takenAt, state.lastHeartbeat);
  return {
    machineId: machine.id,
    version: outcome.changed ? version : machine.version,
    nextDeadline: keepsDeadline ? machine.nextDeadline : state.nextDeadline,
    score: state.score,
    firstHeartbeat: state.firstHeartbeat,
    lastHeartbeat: state.lastHeartbeat,
    onlineSince: state.onlineSince,
    inServiceSince: state.inServiceSince,
    lastCleanedAt: state.lastCleanedAt,
    relay: state.relay,
    cleaningRoomAt: state.cleaningRoomAt,
    quirks: toQuirks(state),
    updatedAt: state.updatedAt,
    slots: outcome.changed ? toSlotColumn(state.slots) : machine.slots,
    memory: JSON.stringify([state.clockErrorMs, ages]),
  };
}

const selectByIds = preparedForList((db, ids) =>
  db
    .selectFrom('machines')
    .innerJoin('machineStates', 'machineId', 'id')
    .select(['id', 'storeNumber', 'accountId', 'cleaningIntervalHours', 'reportTokenHash'])
    .select(['timezone', 'openHours', 'accountSince'])
    .select(STATE_COLUMNS)
    .where('id', 'in', ids)
    .where('removedAt', 'is', null),
);

const selectDue = prepared((db, param) =>
  db
    .selectFrom('machineStates')
    .select('machineId')
    .where('nextDeadline', '<=', param('now'))
    .orderBy('nextDeadline')
    .limit(param('limit')),
);

const upsertStates = preparedUpsert('machineStates', {
  key: ['machineId'],
  changing: STATE_COLUMNS,
});

/** `{machine, state}` for each of the machines that is in service. */
export async function loadMachines(source, ids) {
  const rows = await selectByIds(source, ids);
  const problemsOf = await openProblemsOf(source, ids);
  return rows.map((row) => ({ machine: row, state: toState(row, problemsOf.get(row.id)) }));
}

export const dueMachineIds = async (source, now, limit) =>
  (await selectDue(source, { now, limit })).map(({ machineId }) => machineId);

export async function saveStates(tx, monitored) {
  const [rows, begun] = [[], []];
  for (const each of monitored) {
    const row = toRow(each, tx);
    rows.push(row);
    if (row.firstHeartbeat !== each.machine.firstHeartbeat) {
      const at = Math.min(row.firstHeartbeat, each.machine.firstHeartbeat ?? Infinity);
      begun.push({ machineId: row.machineId, at });
    } else if (each.machine.lastHeartbeat === null && row.lastHeartbeat !== null) {
      begun.push({ machineId: row.machineId, at: row.inServiceSince });
    }
  }
  await upsertStates(tx, rows);
  await markStale(tx, begun);
}
