import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { tallyMachine } from '../../rules/compliance/tallies.js';
import { DAY, MINUTE } from '../../rules/time/units.js';
import { isAway } from '../detection/downtime.js';
import { groupBy } from '../groupBy.js';
import { pagesOf, writePolitely } from '../storage/batches.js';
import { prepared, preparedForList, preparedForRows, preparedUpsert } from '../storage/prepared.js';
import { loadPasts, loadSpan } from './pasts.js';
import { blockOf, firstDayOf, firstStaleDay, packTallies, STORED_FIGURES } from './tallyBlocks.js';

// Bounds on one transaction, so that reports never wait long.
const MOST_MACHINES = 256;
const MOST_MACHINE_DAYS = 2000;

// A round's machines are taken in the order of their rows, so a transaction writes few pages.
const MACHINES_A_ROUND = 8192;

// Figures are slow while many machines are stale, but reports matter more. So the job rests little,
// and then waits the longer, the busier the server is.
const REST = 0.5;
const WAIT_MS = { least: 10, most: 800 };

const NEVER = Number.MAX_SAFE_INTEGER;

const selectStaleAfter = prepared((db, param) =>
  db
    .selectFrom('tallyStates')
    .select(['machineId', 'goodUntil'])
    .where(
      sql`("goodUntil", "machineId")`,
      '>',
      sql`(${param('goodUntil')}, ${param('machineId')})`,
    )
    .where('goodUntil', '<=', param('now'))
    .orderBy('goodUntil')
    .orderBy('machineId')
    .limit(sql.lit(MACHINES_A_ROUND)),
);

const selectStates = preparedForList((db, ids) =>
  db
    .selectFrom('tallyStates as tallies')
    .select(['machineId', 'goodUntil'])
    .select(
      sql`(select "firstHeartbeat" from "machineStates" as state
        where state."machineId" = tallies."machineId")`.as('firstHeartbeat'),
    )
    .where('machineId', 'in', ids),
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

const idsOf = (rows) => rows.map(({ machineId }) => machineId);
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

/** Returns those of the machines that it had no room for. */
async function refreshBatch(tx, machineIds) {
  const states = await selectStates(tx, machineIds);
  // Another server may have got to some first.
  const stale = states.filter(({ goodUntil }) => goodUntil <= tx.now);
  const machines = takeBatch(stale, tx.now);
  for (const [block, own] of groupBy(machines, firstStaleBlock)) {
    await tallyFrom(tx, block, idsOf(own));
  }
  return idsOf(stale.slice(machines.length));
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

async function waitWhileBusy() {
  const before = performance.eventLoopUtilization();
  for (;;) {
    await sleep(WAIT_MS.least);
    const { idle, active, utilization } = performance.eventLoopUtilization(before);
    if (idle + active >= WAIT_MS.most * utilization ** 2) return;
  }
}

/** The job that brings stored figures up to date with events and time, a few machines at once. */
export async function refreshTallies(database, signal) {
  const now = database.clock.now();
  await distrustFuture(database, now);
  const readRound = (last = { goodUntil: -NEVER, machineId: '' }) =>
    selectStaleAfter(database, { ...last, now });
  for await (const round of pagesOf(readRound, MACHINES_A_ROUND)) {
    const waiting = idsOf(round).sort();
    while (waiting.length > 0) {
      if (signal?.aborted) return;
      await waitWhileBusy();
      const batch = waiting.splice(0, MOST_MACHINES);
      waiting.unshift(...(await writePolitely(database, (tx) => refreshBatch(tx, batch), REST)));
    }
  }
}
