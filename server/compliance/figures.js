import { sql } from 'kysely';
import { Span } from '../../rules/compliance/span.js';
import { lengthOf, subtract } from '../../rules/compliance/stretches.js';
import { tallyMachine } from '../../rules/compliance/tallies.js';
import { groupBy } from '../groupBy.js';
import { preparedForList } from '../storage/prepared.js';
import { readAhead } from '../storage/readingAhead.js';
import { takingTurns } from '../takingTurns.js';
import { LEAST_DAYS, loadDowntimes, loadPasts } from './pasts.js';
import { findPages } from './places.js';
import { blockOf, firstStaleDay, TallyReader } from './tallyBlocks.js';

// What is read and added up between two turns of the event loop.
const STALE_MACHINE_DAYS_A_STEP = 2048;
const READS_AHEAD = 3;
// Fewer are read at once, and so never wait behind another's fleet.
const BULK_PLACES = 256;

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
    .where('id', 'in', ids)
    // Without these bounds, PostgreSQL reads every machine's state for each list.
    .where('state.machineId', '>=', param('firstMachine'))
    .where('state.machineId', '<=', param('lastMachine')),
);

/** The first day from which a machine's stored figures cannot be trusted. */
function staleFrom({ talliedAt, goodUntil }, now) {
  const isGood = talliedAt <= now && now < goodUntil;
  return isGood ? Infinity : firstStaleDay(Math.min(goodUntil, now));
}

/** A place's stored tallies, as far as they hold, with today's durations brought up to now. */
function storedTallies(reader, place, row, { from, to, today }, { now, down }) {
  const tallies = reader.read(row.tallies, from, Math.min(to, staleFrom(row, now) - 1));
  const running =
    row.growing && place.endedAt === null && tallies.findLast(({ day }) => day === today);
  if (running) {
    const elapsed = lengthOf(subtract([{ start: row.talliedAt, end: now }], down));
    for (const figure of row.growing.split(',')) running[figure] += elapsed;
  }
  return tallies;
}

/** By machine ID: the tallies of its stale days, from the events. `rows` are from `selectStored`. */
async function freshTallies(database, rows, { from: first, to }, { now, downtimes }) {
  const giveWay = takingTurns();
  const fresh = new Map();
  const stale = rows.filter((row) => staleFrom(row, now) <= to);
  for (const [from, own] of groupBy(stale, (row) => Math.max(staleFrom(row, now), first))) {
    const span = new Span({ from, to }, { now, downtimes });
    const machineIds = [...new Set(own.map(({ machineId }) => machineId))];
    const step = Math.ceil(STALE_MACHINE_DAYS_A_STEP / Math.max(LEAST_DAYS, to - from + 1));
    for (let start = 0; start < machineIds.length; start += step) {
      await giveWay();
      const pasts = await loadPasts(database, machineIds.slice(start, start + step), span);
      for (const [id, past] of pasts) fresh.set(id, tallyMachine(past, span).tallies);
    }
  }
  return fresh;
}

/** The days `{from, to}` that the span has in any of these places' zones, up to today. */
function daysAt(places, span) {
  const days = [...new Set(places.map(({ timezone }) => timezone))].map((zone) => span.in(zone));
  return {
    from: Math.min(...days.map(({ from }) => from)),
    to: Math.max(...days.map(({ to, today }) => Math.min(to, today))),
  };
}

async function readStored(database, places, span) {
  const wanted = daysAt(places, span);
  const ids = places.map(({ id }) => id);
  const rows = await selectStored(ids.length < BULK_PLACES ? database : database.bulk, ids, {
    firstBlock: blockOf(wanted.from),
    lastBlock: blockOf(wanted.to),
    firstMachine: places[0]?.machineId,
    lastMachine: places.at(-1)?.machineId,
  });
  return { places, wanted, rows };
}

/** Feeds a sum (see rules/compliance/summaries.js) with a scope's places, and returns its result. */
export async function sumFigures(database, scope, now, sum) {
  const downtimes = await loadDowntimes(database, sum.days, now);
  const span = new Span(sum.days, { now, downtimes });
  const pages = findPages(database, scope, span, sum.names);
  const reader = new TallyReader();
  const read = (places) => readStored(database, places, span);
  for await (const { places, wanted, rows } of readAhead(pages, read, READS_AHEAD)) {
    const fresh = await freshTallies(database, rows, wanted, { now, downtimes });
    const rowOf = new Map(rows.map((row) => [row.id, row]));
    for (const place of places) {
      const days = span.in(place.timezone);
      const row = rowOf.get(place.id);
      const tallies = row ? storedTallies(reader, place, row, days, span) : [];
      for (const tally of fresh.get(place.machineId) ?? []) {
        const isWanted = tally.day >= days.from && tally.day <= days.to;
        if (isWanted && tally.placement.id === place.id) tallies.push(tally);
      }
      sum.add(place, tallies, days);
    }
  }
  return sum.result();
}
