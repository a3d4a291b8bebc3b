import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { tallyMachine } from '../../rules/compliance/tallies.js';
import { DAY, MINUTE } from '../../rules/time/units.js';
import { isAway } from '../detection/downtime.js';
import { groupBy } from '../groupBy.js';
import { writePolitely } from '../storage/batches.js';
import { prepared, preparedForList, preparedForRows, preparedUpsert } from '../storage/prepared.js';
import { loadPasts, loadSpan } from './pasts.js';
import { blockOf, firstDayOf, firstStaleDay, packTallies, STORED_FIGURES } from './tallyBlocks.js';

// Bounds on one transaction, so that reports never wait long.
const MOST_MACHINES = 256;
const MOST_MACHINE_DAYS = 2000;

// Requests are slow while many machines are stale, so a server with little else to do rests less.
const IDLE_TEST_MS = 10;
const IDLE_BELOW = 0.25;
const REST_WHEN_IDLE = 0.5;

const NEVER = Number.MAX_SAFE_INTEGER;

const selectStale = prepared((db, param) =>
  db
    .selectFrom('tallyStates as tallies')
    .select(['machineId', 'goodUntil'])
    .select(
      sql`(select "firstHeartbeat" from "machineStates" as state
        where state."machineId" = tallies."machineId")`.as('firstHeartbeat'),
    )
    .where(
      sql`("goodUntil", "machineId")`,
      '>',
      sql`(${param('goodUntil')}, ${param('machineId')})`,
    )
    .where('goodUntil', '<=', param('now'))
    .orderBy('goodUntil')
    .orderBy('machineId')
    .limit(param('limit')),
);

const deleteBlocks = preparedForList((db, ids, param) =>
  db.deleteFrom('tallyBlocks').where('placementId', 'in', ids).where('block', '>=', param('block')),
);
const insertBlocks = preparedForRows(['placementId', 'block', 'tallies'], (db, rows) =>
  db.insertInto('tallyBlocks').values(rows),
);
const saveStates = preparedUpsert('tallyStates', {
  key: ['machineId'],
  changing: ['goodUntil', 'talliedAt', 'growing'],
});

const firstStaleBlock = ({ goodUntil }) => blockOf(firstStaleDay(goodUntil));

/** As many of the machines as one transaction can take, and at least one. */
function takeBatch(machines, now) {
  let days = 0;
  return machines.filter((machine) => {
    const hasRoom = days < MOST_MACHINE_DAYS;
    const firstDay = firstDayOf(firstStaleBlock(machine));
    days += Math.max(0, now / DAY - Math.max(firstDay, (machine.firstHeartbeat ?? now) / DAY));
    return hasRoom;
  });
}

async function tallyFrom(tx, block, machineIds) {
  const span = await loadSpan(tx, { from: firstDayOf(block), to: Infinity }, tx.now);
  // Straight after a stall, its downtime may not be on record yet.
  const sureUntil = isAway(tx) ? tx.service.aliveAt : NEVER;
  const [placementIds, blocks, states] = [[], [], []];
  for (const [machineId, past] of await loadPasts(tx, machineIds, span)) {
    const { tallies, growing, goodUntil } = tallyMachine(past, span);
    placementIds.push(...past.placements.map(({ id }) => id));
    blocks.push(...packTallies(tallies));
    states.push({
      machineId,
      goodUntil: Math.min(goodUntil, sureUntil),
      talliedAt: tx.now,
      growing: growing.filter((figure) => STORED_FIGURES.includes(figure)).join(),
    });
  }
  await deleteBlocks(tx, placementIds, { block });
  await insertBlocks(tx, blocks);
  await saveStates(tx, states);
}

/** Returns the last machine that it got to. */
async function refreshBatch(tx, after) {
  const stale = await selectStale(tx, { ...after, limit: MOST_MACHINES });
  const machines = takeBatch(stale, tx.now);
  for (const [block, own] of groupBy(machines, firstStaleBlock)) {
    await tallyFrom(
      tx,
      block,
      own.map(({ machineId }) => machineId),
    );
  }
  return machines.at(-1);
}

/** Figures that were stored while the server's clock was ahead tell of time that has not passed. */
async function distrustFuture(database, now) {
  const isAhead = (query) => query.where('talliedAt', '>', now + MINUTE);
  const ahead = isAhead(database.db.selectFrom('tallyStates')).select('machineId').limit(1);
  if (!(await ahead.executeTakeFirst())) return;
  const goodUntil = sql`case when "goodUntil" < ${now} then "goodUntil" else ${now} end`;
  await database.write(({ db }) =>
    isAhead(db.updateTable('tallyStates')).set({ goodUntil, talliedAt: 0 }).execute(),
  );
}

async function isIdle() {
  const before = performance.eventLoopUtilization();
  await sleep(IDLE_TEST_MS);
  return performance.eventLoopUtilization(before).utilization < IDLE_BELOW;
}

/** The job that brings stored figures up to date with events and time, a few machines at once. */
export async function refreshTallies(database, signal) {
  const now = database.clock.now();
  await distrustFuture(database, now);
  let after = { goodUntil: -NEVER, machineId: '', now };
  while (!signal?.aborted && (await selectStale(database, { ...after, limit: 1 })).length > 0) {
    const rest = (await isIdle()) ? REST_WHEN_IDLE : undefined;
    after = { ...after, ...(await writePolitely(database, (tx) => refreshBatch(tx, after), rest)) };
  }
}
