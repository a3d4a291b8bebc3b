import { tallyDays } from '../../rules/compliance/tallies.js';
import { DAY } from '../../rules/time/units.js';
import { groupBy } from '../groupBy.js';
import { writePolitely } from '../storage/batches.js';
import { prepared, preparedForList, preparedForRows } from '../storage/prepared.js';
import { FIRST_HEARTBEAT, loadEvents, selectDowntimes, timesAround } from './eventQueries.js';
import { blockOf, firstDayOf, isTallied, packTallies } from './tallyBlocks.js';

// Bounds on one transaction, so that reports never wait long.
const MOST_MACHINES = 256;
const MOST_MACHINE_DAYS = 2000;

const NO_END = Number.MAX_SAFE_INTEGER;

// SQLite keeps the order of a cross join, so this starts from the few machines that are stale.
const selectStale = prepared((db, param) =>
  db
    .selectFrom('staleTallies')
    .crossJoin('machines')
    .select(['id', 'timezone', 'since'])
    .select(FIRST_HEARTBEAT)
    .whereRef('machines.id', '=', 'staleTallies.machineId')
    .where('staleTallies.machineId', '>', param('afterId'))
    .where('removedAt', 'is', null)
    .orderBy('staleTallies.machineId')
    .limit(param('limit')),
);

const deleteBlocks = preparedForList((db, ids, param) =>
  db.deleteFrom('tallyBlocks').where('machineId', 'in', ids).where('block', '>=', param('block')),
);
const insertBlocks = preparedForRows(['machineId', 'block', 'tallies'], (db, rows) =>
  db.insertInto('tallyBlocks').values(rows),
);
const deleteMarks = preparedForList((db, ids) =>
  db.deleteFrom('staleTallies').where('machineId', 'in', ids),
);

const firstStaleBlock = ({ since }) => blockOf(Math.floor(since / DAY) - 1);

/** As many of the machines as one transaction can take, and at least one. */
function takeBatch(machines, now) {
  let days = 0;
  return machines.filter(({ since, firstHeartbeat }) => {
    const hasRoom = days < MOST_MACHINE_DAYS;
    const start = Math.max(since, firstHeartbeat ?? now);
    days += Math.max(0, now / DAY - firstDayOf(firstStaleBlock({ since: start })));
    return hasRoom;
  });
}

async function tallyFrom(tx, block, machines) {
  const ids = machines.map(({ id }) => id);
  const days = { from: firstDayOf(block), to: Infinity };
  const times = { ...timesAround(days), end: NO_END };
  const downtimes = await selectDowntimes(tx, times);
  const eventsOf = await loadEvents(tx, ids, times);
  const rows = machines.flatMap(({ id, timezone: zone }) => {
    const { cleanings, spells } = eventsOf(id);
    const events = { cleanings, spells: spells.filter(isTallied) };
    return packTallies(id, tallyDays(events, { zone, ...days, downtimes }));
  });
  await deleteBlocks(tx, ids, { block });
  await insertBlocks(tx, rows);
  await deleteMarks(tx, ids);
}

/** Returns the last ID that it got to. */
async function refreshBatch(tx, afterId) {
  const machines = takeBatch(await selectStale(tx, { afterId, limit: MOST_MACHINES }), tx.now);
  for (const [block, own] of groupBy(machines, firstStaleBlock)) await tallyFrom(tx, block, own);
  return machines.at(-1)?.id ?? afterId;
}

/** The job that brings stored tallies up to date with the events, a few machines at a time. */
export async function refreshTallies(database, signal) {
  let afterId = '';
  while (!signal?.aborted && (await selectStale(database, { afterId, limit: 1 })).length > 0) {
    afterId = await writePolitely(database, (tx) => refreshBatch(tx, afterId));
  }
}
