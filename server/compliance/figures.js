import { sql } from 'kysely';
import { daysAround, Span } from '../../rules/compliance/span.js';
import { lengthOf, subtract } from '../../rules/compliance/stretches.js';
import { tallyMachine } from '../../rules/compliance/tallies.js';
import { groupBy } from '../groupBy.js';
import { preparedForList } from '../storage/prepared.js';
import { takingTurns } from '../takingTurns.js';
import { loadDowntimes, loadPasts } from './pasts.js';
import { findPlaces } from './places.js';
import { blockOf, firstStaleDay, unpackTallies } from './tallyBlocks.js';

// What is read and added up between two turns of the event loop.
const PLACES_A_STEP = 512;
const STALE_MACHINE_DAYS_A_STEP = 2048;
const READS_AHEAD = 1;

// One statement, so that the blocks and their state are of one moment.
const selectStored = preparedForList((db, ids, param) =>
  db
    .selectFrom('placements')
    .crossJoin('tallyStates as state')
    .select(['id', 'state.machineId', 'goodUntil', 'talliedAt', 'growing'])
    .select(
      sql`(select string_agg(tallies, ',') from "tallyBlocks" where "placementId" = placements.id
        and block between ${param('firstBlock')} and ${param('lastBlock')})`.as('tallies'),
    )
    .whereRef('state.machineId', '=', 'placements.machineId')
    .where('id', 'in', ids),
);

/** The first day from which a machine's stored figures cannot be trusted. */
function staleFrom({ talliedAt, goodUntil }, now) {
  const isGood = talliedAt <= now && now < goodUntil;
  return isGood ? Infinity : firstStaleDay(Math.min(goodUntil, now));
}

/** A place's stored tallies, as far as they hold, with today's durations brought up to now. */
function storedTallies(place, row, { from, to, today }, { now, down }) {
  const tallies = unpackTallies(row.tallies, from, Math.min(to, staleFrom(row, now) - 1));
  const running = row.growing && place.endedAt === null && tallies.find(({ day }) => day === today);
  if (running) {
    const elapsed = lengthOf(subtract([{ start: row.talliedAt, end: now }], down));
    for (const figure of row.growing.split(',')) running[figure] += elapsed;
  }
  return tallies;
}

/** By machine ID: the tallies of its stale days, from the events. `rows` are from `selectStored`. */
async function freshTallies(database, rows, { around, now, downtimes, giveWay }) {
  const fresh = new Map();
  const stale = rows.filter((row) => staleFrom(row, now) <= around.to);
  for (const [from, own] of groupBy(stale, (row) => Math.max(staleFrom(row, now), around.from))) {
    const span = new Span({ from, to: around.to }, { now, downtimes });
    const machineIds = [...new Set(own.map(({ machineId }) => machineId))];
    const step = Math.ceil(STALE_MACHINE_DAYS_A_STEP / Math.max(1, around.to - from + 1));
    for (let start = 0; start < machineIds.length; start += step) {
      if (start > 0) await giveWay();
      const pasts = await loadPasts(database, machineIds.slice(start, start + step), span);
      for (const [id, past] of pasts) fresh.set(id, tallyMachine(past, span).tallies);
    }
  }
  return fresh;
}

/** Yields `[somePlaces, theirRows]`. PostgreSQL reads the next while these are added up. */
async function* withStored(database, places, { from, to }, giveWay) {
  const blocks = { firstBlock: blockOf(from), lastBlock: blockOf(to) };
  const reading = [];
  for (let start = 0; start < places.length; start += PLACES_A_STEP) {
    if (start > 0) await giveWay();
    const some = places.slice(start, start + PLACES_A_STEP);
    const ids = some.map(({ id }) => id);
    const read = selectStored(database, ids, blocks).then((rows) => [some, rows]);
    // A failure is thrown when its turn comes.
    read.catch(() => {});
    if (reading.push(read) > READS_AHEAD) yield reading.shift();
  }
  yield* reading;
}

/** Feeds a sum (see rules/compliance/summaries.js) with a scope's places, and returns its result. */
export async function sumFigures(database, scope, now, sum) {
  const downtimes = await loadDowntimes(database, sum.days, now);
  const span = new Span(sum.days, { now, downtimes });
  const places = await findPlaces(database, scope, span);
  const around = daysAround(sum.days, now);
  const giveWay = takingTurns();
  for await (const [some, rows] of withStored(database, places, around, giveWay)) {
    const fresh = await freshTallies(database, rows, { around, now, downtimes, giveWay });
    const rowOf = new Map(rows.map((row) => [row.id, row]));
    for (const place of some) {
      const days = span.in(place.timezone);
      const row = rowOf.get(place.id);
      const tallies = row ? storedTallies(place, row, days, span) : [];
      for (const tally of fresh.get(place.machineId) ?? []) {
        const isWanted = tally.day >= days.from && tally.day <= days.to;
        if (isWanted && tally.placement.id === place.id) tallies.push(tally);
      }
      sum.add(place, tallies, days);
    }
  }
  return sum.result();
}
