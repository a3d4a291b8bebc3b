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
const STALE_MACHINE_DAYS_A_STEP = 4000;

// One statement, so that the blocks and their state are of one moment.
const selectStored = preparedForList((db, ids, param) =>
  db
    .selectFrom('placements')
    .crossJoin('tallyStates as state')
    .select(['id', 'goodUntil', 'talliedAt', 'growing'])
    .select(
      sql`(select string_agg(tallies, ',') from "tallyBlocks" where "placementId" = placements.id
        and block between ${param('firstBlock')} and ${param('lastBlock')})`.as('tallies'),
    )
    .whereRef('state.machineId', '=', 'placements.machineId')
    .where('id', 'in', ids),
);

/** Brings today's durations from when they were stored up to now. */
function grow(today, { talliedAt, growing }, { now, down }) {
  const elapsed = lengthOf(subtract([{ start: talliedAt, end: now }], down));
  for (const figure of growing.split(',')) today[figure] += elapsed;
}

/** A place's stored `tallies`, as far as they hold, and the first day from which they do not. */
function readStored(place, row, span) {
  if (!row) return { place, tallies: [], staleFrom: Infinity };
  const { from, to, today } = span.in(place.timezone);
  const isGood = row.talliedAt <= span.now && span.now < row.goodUntil;
  const staleFrom = isGood ? Infinity : firstStaleDay(Math.min(row.goodUntil, span.now));
  const tallies = unpackTallies(row.tallies, from, Math.min(to, staleFrom - 1));
  const running = row.growing && place.endedAt === null && tallies.find(({ day }) => day === today);
  if (running) grow(running, row, span);
  return { place, tallies, staleFrom: staleFrom > to ? Infinity : staleFrom };
}

/** Adds the tallies of their stale days to some results of `readStored`, from the events. */
async function tallyStale(database, stale, { span, downtimes, giveWay }) {
  const { now } = span;
  const around = daysAround(span.days, now);
  for (const [from, own] of groupBy(stale, ({ staleFrom }) => Math.max(staleFrom, around.from))) {
    const staleSpan = new Span({ from, to: around.to }, { now, downtimes });
    const step = Math.ceil(STALE_MACHINE_DAYS_A_STEP / Math.max(1, around.to - from + 1));
    for (let start = 0; start < own.length; start += step) {
      if (start > 0) await giveWay();
      const some = own.slice(start, start + step);
      const machineIds = [...new Set(some.map(({ place }) => place.machineId))];
      const pasts = await loadPasts(database, machineIds, staleSpan);
      for (const { place, tallies } of some) {
        const days = span.in(place.timezone);
        const isWanted = ({ placement, day }) =>
          placement.id === place.id && day >= days.from && day <= days.to;
        tallies.push(
          ...tallyMachine(pasts.get(place.machineId), staleSpan).tallies.filter(isWanted),
        );
      }
    }
  }
}

/** Feeds a sum (see rules/compliance/summaries.js) with a scope's places, and returns its result. */
export async function sumFigures(database, scope, now, sum) {
  const downtimes = await loadDowntimes(database, sum.days, now);
  const span = new Span(sum.days, { now, downtimes });
  const places = await findPlaces(database, scope, span);
  const { from, to } = daysAround(sum.days, now);
  const blocks = { firstBlock: blockOf(from), lastBlock: blockOf(to) };
  const giveWay = takingTurns();
  for (let start = 0; start < places.length; start += PLACES_A_STEP) {
    if (start > 0) await giveWay();
    const some = places.slice(start, start + PLACES_A_STEP);
    const rows = await selectStored(
      database,
      some.map(({ id }) => id),
      blocks,
    );
    const rowOf = new Map(rows.map((row) => [row.id, row]));
    const read = some.map((place) => readStored(place, rowOf.get(place.id), span));
    const stale = read.filter(({ staleFrom }) => staleFrom < Infinity);
    await tallyStale(database, stale, { span, downtimes, giveWay });
    for (const { place, tallies } of read) sum.add(place, tallies, span.in(place.timezone));
  }
  return sum.result();
}
