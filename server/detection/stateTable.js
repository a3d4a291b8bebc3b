import { sql } from 'kysely';
import { newMachineState } from '../../rules/detection/monitor.js';
import { MINUTE } from '../../rules/time/units.js';
import { prepared, preparedForList, preparedUpsert } from '../storage/prepared.js';
import { openProblemsOf } from './problemTable.js';
import {
  fromAges,
  fromSlotColumn,
  hasStock,
  levelsOf,
  SLOTS,
  stockOf,
  toAges,
} from './slotColumn.js';
import { markStale } from './staleFigures.js';

// Most reports change little, so a row is written in up to three parts.
const HEARTBEAT = ['lastHeartbeat', 'memory'];
const NEWS = [...HEARTBEAT, 'version', 'updatedAt', 'levels'];
const STANDING = [
  'nextDeadline',
  'quirks',
  'score',
  'firstHeartbeat',
  'onlineSince',
  'inServiceSince',
  'lastCleanedAt',
  'relay',
  'cleaningRoomAt',
];

// Each heartbeat moves the next deadline on. Checking a machine too early is harmless, so the
// stored deadline, and with it an index, is left alone until it is this near.
const DEADLINE_LEAD = 5 * MINUTE;

// What is remembered only of a machine whose reports are unusual.
const NO_QUIRKS = { clock: null, warnings: Object.freeze([]), lateSlots: null };

const toQuirks = ({ clock, warnings, lateSlots }) =>
  clock || warnings.length > 0 || lateSlots ? JSON.stringify({ clock, warnings, lateSlots }) : null;

function toState(row, slots, problems = []) {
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
    slots,
    takenAt: fromAges(ages, row.lastHeartbeat),
    problems,
    score: row.score,
    nextDeadline: row.nextDeadline,
  };
}

const toMachine = (row) => ({
  id: row.id,
  storeNumber: row.storeNumber,
  accountId: row.accountId,
  accountSince: row.accountSince,
  cleaningIntervalHours: row.cleaningIntervalHours,
  timezone: row.timezone,
  openHours: row.openHours,
  reportTokenHash: row.reportTokenHash,
});

/** The columns that seldom change, from a row or from a state. */
const toStanding = (from, nextDeadline, quirks) => ({
  nextDeadline,
  quirks,
  score: from.score,
  firstHeartbeat: from.firstHeartbeat,
  onlineSince: from.onlineSince,
  inServiceSince: from.inServiceSince,
  lastCleanedAt: from.lastCleanedAt,
  relay: from.relay,
  cleaningRoomAt: from.cleaningRoomAt,
  hasReported: from.lastHeartbeat !== null,
});

function standingOf(state, stored, now) {
  const keepsDeadline =
    stored.nextDeadline > now + DEADLINE_LEAD && stored.nextDeadline <= state.nextDeadline;
  return toStanding(state, (keepsDeadline ? stored : state).nextDeadline, toQuirks(state));
}

function isSame(standing, stored) {
  for (const column in standing) if (standing[column] !== stored[column]) return false;
  return true;
}

const toRow = ({ machine, state, outcome }, version) => ({
  machineId: machine.id,
  lastHeartbeat: state.lastHeartbeat,
  memory: JSON.stringify([state.clockErrorMs, toAges(state.takenAt, state.lastHeartbeat)]),
  version,
  updatedAt: state.updatedAt,
  levels: outcome.changed ? JSON.stringify(levelsOf(state.slots)) : null,
});

const selectByIds = preparedForList((db, ids) =>
  db
    .selectFrom('machines')
    .innerJoin('machineStates as state', 'machineId', 'id')
    .select(['id', 'storeNumber', 'accountId', 'cleaningIntervalHours', 'reportTokenHash'])
    .select(['timezone', 'openHours', 'accountSince'])
    .select(['lastHeartbeat', 'memory', 'updatedAt', SLOTS, ...STANDING])
    .where('id', 'in', ids)
    .where('removedAt', 'is', null),
);

// Bounds one transaction, so that other requests get a turn between two of them.
const DEADLINES_A_COMMIT = 128;

const selectDue = prepared((db, param) =>
  db
    .selectFrom('machineStates')
    .select('machineId')
    .where('nextDeadline', '<=', param('now'))
    .orderBy('nextDeadline')
    // With a parameter here, SQLite would compile the statement again for every run.
    .limit(sql.lit(DEADLINES_A_COMMIT)),
);

// The row is always there. An upsert is how both databases update many rows in one statement.
const [saveHeartbeats, saveNews, saveStandings] = [HEARTBEAT, NEWS, STANDING].map((changing) =>
  preparedUpsert('machineStates', {
    key: ['machineId'],
    fixed: changing.includes('version') ? [] : ['version'],
    changing,
  }),
);

const saveStock = preparedUpsert('machineStock', { key: ['machineId'], changing: ['stock'] });

/** `{machine, state, stored}` for each of the machines that is in service. */
export async function loadMachines(source, ids) {
  const rows = await selectByIds(source, ids);
  const problemsOf = await openProblemsOf(source, ids);
  return rows.map((row) => {
    const slots = fromSlotColumn(row.slots);
    return {
      machine: toMachine(row),
      state: toState(row, slots, problemsOf.get(row.id)),
      stored: { standing: toStanding(row, row.nextDeadline, row.quirks), stock: stockOf(slots) },
    };
  });
}

export const dueMachineIds = async (source, now) =>
  (await selectDue(source, { now })).map(({ machineId }) => machineId);

/** When the time that the machine's figures cover has come to begin, if this save changes that. */
function beginning(standing, stored) {
  if (standing.firstHeartbeat !== stored.firstHeartbeat) {
    return Math.min(standing.firstHeartbeat, stored.firstHeartbeat ?? Infinity);
  }
  return standing.hasReported && !stored.hasReported ? standing.inServiceSince : undefined;
}

export async function saveStates(tx, monitored) {
  const { now, version } = tx;
  const [heartbeats, news, stocks, standings, begun] = [[], [], [], [], []];
  for (const each of monitored) {
    const { state, stored, outcome } = each;
    const row = toRow(each, version);
    (outcome.changed ? news : heartbeats).push(row);
    if (outcome.changed && !hasStock(state.slots, stored.stock)) {
      stored.stock = stockOf(state.slots);
      stocks.push({ machineId: row.machineId, stock: JSON.stringify(stored.stock) });
    }
    const standing = standingOf(state, stored.standing, now);
    if (isSame(standing, stored.standing)) continue;
    const at = beginning(standing, stored.standing);
    if (at !== undefined) begun.push({ machineId: row.machineId, at });
    standings.push({ machineId: row.machineId, version, ...standing });
    stored.standing = standing;
  }
  await saveHeartbeats(tx, heartbeats);
  await saveNews(tx, news);
  await saveStock(tx, stocks);
  await saveStandings(tx, standings);
  await markStale(tx, begun);
}
