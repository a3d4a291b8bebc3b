import { toCleaningRecord, toOutageRecord } from '../../rules/machines/machineRecords.js';
import { toWarningRecords } from '../../rules/reports/warnings.js';
import { DAY, toIso } from '../../rules/time/units.js';
import { recentDays } from '../compliance/logs.js';
import { loadMachines } from '../detection/stateTable.js';
import { notFound } from '../errors.js';
import { REALLY_HAPPENED } from '../teamwork/timeline.js';
import { visiblePast } from '../teamwork/visiblePast.js';
import { selectMachinesOf, toRecords } from './machineRecords.js';

// One more than the 7 local days shown, whatever the zone.
const CLEANINGS_SINCE = 8 * DAY;
const MOST_CLEANINGS = 500;
const MOST_OUTAGES = 10;

export async function machineDetail(database, userId, machineId, now) {
  const row = await selectMachinesOf(database.db, userId)
    .where('access.machineId', '=', machineId)
    .executeTakeFirst();
  const [loaded] = row ? await loadMachines(database, [machineId]) : [];
  if (!loaded) throw notFound('You have no machine with this ID');
  const select = await visiblePast(database, { userId, machineId });
  const cleanings = select('cleanings', 'at').where('at', '>', now - CLEANINGS_SINCE);
  const outages = select('problems', 'startedAt')
    .where('type', '=', 'offline')
    .where(REALLY_HAPPENED);
  return {
    ...(await toRecords(database, [row], now))[0],
    serverTime: toIso(now),
    clockErrorMs: loaded.state.clockErrorMs,
    warnings: toWarningRecords(loaded.state, now),
    cleanings: (await cleanings.limit(MOST_CLEANINGS).execute()).map(toCleaningRecord),
    outages: (await outages.limit(MOST_OUTAGES).execute()).map(toOutageRecord),
    cleaningDays: await recentDays(database, userId, row, now),
  };
}
