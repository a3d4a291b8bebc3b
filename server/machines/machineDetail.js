import { lastWeek } from '../../rules/days.js';
import { toCleaningRecord, toMachineRecord, toOutageRecord } from '../../rules/records.js';
import { OUTAGE } from '../../rules/spells.js';
import { DAY, toIso } from '../../rules/time.js';
import { listLogs, selectMachines } from '../compliance/logs.js';
import { fromSlotColumn } from '../detection/slotColumn.js';
import { loadMachines } from '../detection/stateStore.js';
import { notFound } from '../errors.js';
import { selectMachinesOf } from './fleetSync.js';

// One more than the 7 local days shown, whatever the zone.
const CLEANINGS_SINCE = 8 * DAY;
const MOST_CLEANINGS = 500;
const MOST_OUTAGES = 10;

const recentCleanings = ({ db }, machineId, now) =>
  db
    .selectFrom('cleanings')
    .selectAll()
    .where('machineId', '=', machineId)
    .where('at', '>', now - CLEANINGS_SINCE)
    .orderBy('at', 'desc')
    .limit(MOST_CLEANINGS)
    .execute();

const recentOutages = ({ db }, machineId) =>
  db
    .selectFrom('spells')
    .select(['startedAt', 'endedAt'])
    .where('machineId', '=', machineId)
    .where('slot', '=', OUTAGE)
    .orderBy('startedAt', 'desc')
    .limit(MOST_OUTAGES)
    .execute();

async function recentDays(store, { id, timezone }, now) {
  const machines = await selectMachines(store, { machineIds: [id] })(1);
  const [log] = await listLogs(store, machines, lastWeek(now, timezone), now);
  return log.days;
}

export async function machineDetail(store, userId, machineId, now) {
  const row = await selectMachinesOf(store.db, userId)
    .where('access.machineId', '=', machineId)
    .executeTakeFirst();
  const [loaded] = row ? await loadMachines(store, [machineId]) : [];
  if (!loaded) throw notFound('You have no machine with this ID');
  return {
    ...toMachineRecord(row, row, row),
    slots: fromSlotColumn(row.slots),
    serverTime: toIso(now),
    clockErrorMs: loaded.state.clockErrorMs,
    cleanings: (await recentCleanings(store, machineId, now)).map(toCleaningRecord),
    outages: (await recentOutages(store, machineId)).map(toOutageRecord),
    cleaningDays: await recentDays(store, row, now),
  };
}
