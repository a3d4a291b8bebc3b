import { sql } from 'kysely';
import { dailyFigures, outlastsDay, spansOf } from '../../rules/rates.js';
import { addSpell, tallyDays } from '../../rules/tallies.js';
import { DAY } from '../../rules/time.js';
import { groupBy } from '../groupBy.js';
import { MACHINE_FIELDS } from '../machines/machineStore.js';
import { pagesOf } from '../storage/batches.js';
import { prepared } from '../storage/prepared.js';
import {
  cleanedBefore,
  loadEvents,
  nestedRows,
  parseRows,
  SCHEDULE_SELECTION,
  scheduleOf,
  selectDowntimes,
  timesAround,
} from './historyQueries.js';
import { blockOf, IS_UNTALLIED, unpackTallies } from './tallyBlocks.js';

const PAGE_SIZE = 512;
const SPELL_COLUMNS = ['slot', 'startedAt', 'endedAt'];

const selectPage = prepared((db, param) =>
  db
    .selectFrom('machineAccess as access')
    .crossJoin('machines')
    .select([...MACHINE_FIELDS, ...SCHEDULE_SELECTION])
    .select([
      sql`(select string_agg(tallies, ',') from "tallyBlocks" as blocks
        where blocks."machineId" = machines.id
        and block between ${param('firstBlock')} and ${param('lastBlock')})`.as('tallies'),
      nestedRows('spells', SPELL_COLUMNS, IS_UNTALLIED).as('spells'),
      sql`(select since from "staleTallies" as stale
        where stale."machineId" = machines.id)`.as('staleSince'),
    ])
    .whereRef('machines.id', '=', 'access.machineId')
    .where('access.userId', '=', param('userId'))
    .where('access.machineId', '>', param('afterId'))
    .orderBy('access.machineId')
    .limit(sql.lit(PAGE_SIZE)),
);

function storedTallies(row, span) {
  const tallies = unpackTallies(row.tallies, span);
  for (const spell of parseRows(row.spells, SPELL_COLUMNS)) addSpell(tallies, spell, span);
  return tallies;
}

const idsOf = (rows) => rows.map(({ id }) => id);

async function addMachines(store, rows, span, sum) {
  const isStale = ({ staleSince }) => staleSince !== null && staleSince < span.end;
  const looksBack = (row) => outlastsDay(row.cleaningIntervalHours) || row.pastSchedules !== null;
  const eventsOf = await loadEvents(store, idsOf(rows.filter(isStale)), span);
  const lastCleanings = await cleanedBefore(store, idsOf(rows.filter(looksBack)), span);
  for (const row of rows) {
    const history = scheduleOf(row);
    history.cleanedBefore = lastCleanings.get(row.id) ?? null;
    history.tallies = isStale(row) ? tallyDays(eventsOf(row.id), span) : storedTallies(row, span);
    sum.add(row, dailyFigures(history, span));
  }
}

/**
 * Feeds a sum of rules/summaries.js with the user's machines, and returns its result.
 * `days` is `{from, to}`, or undefined for each machine's own today.
 */
export async function sumFigures(store, { userId, days, now }, sum) {
  const todayInUtc = Math.floor(now / DAY);
  const { from, to } = days ?? { from: todayInUtc - 1, to: todayInUtc + 1 };
  const downtimes = await selectDowntimes(store, timesAround({ from, to }));
  const spanIn = spansOf(days, { now, downtimes });
  const scope = { userId, firstBlock: blockOf(from), lastBlock: blockOf(to) };
  const readPage = (last) => selectPage(store, { ...scope, afterId: last?.id ?? '' });
  for await (const rows of pagesOf(readPage, PAGE_SIZE)) {
    for (const [zone, own] of groupBy(rows, ({ timezone }) => timezone)) {
      await addMachines(store, own, spanIn(zone), sum);
    }
  }
  return sum.result();
}
