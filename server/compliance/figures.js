import { sql } from 'kysely';
import { dailyFigures, HOURS_A_DAY, spansOf } from '../../rules/compliance/rates.js';
import { addSpell, tallyDays } from '../../rules/compliance/tallies.js';
import { DAY } from '../../rules/time/units.js';
import { groupBy } from '../groupBy.js';
import { MACHINE_FIELDS } from '../fleet/machineTable.js';
import { pagesOf } from '../storage/batches.js';
import { prepared } from '../storage/prepared.js';
import {
  loadEvents,
  nestedRows,
  parseRows,
  SCHEDULE_SELECTION,
  scheduleOf,
  selectDowntimes,
  timesAround,
} from './eventQueries.js';
import { blockOf, IS_UNTALLIED, unpackTallies } from './tallyBlocks.js';

const PAGE_SIZE = 1024;
const SPELL_COLUMNS = ['slot', 'startedAt', 'endedAt'];

// With an interval over a day, what is expected depends on the cleaning before the first day.
// That day starts between `earliest` and `latest`, by zone, so each candidate is read.
function earlierCleanings(earliest, latest) {
  const isLong = (column) => sql`${sql.ref(column)} > ${sql.lit(HOURS_A_DAY)}`;
  const lastBefore = sql`(select at from cleanings where "machineId" = machines.id
    and result = 'complete' and at < ${earliest} order by at desc limit 1)`;
  const isCandidate = sql`result = 'complete'
    and at >= coalesce(${lastBefore}, ${earliest}) and at < ${latest}`;
  return sql`case when ${isLong('cleaningIntervalHours')} or exists (select 1 from "pastSchedules"
      where "machineId" = machines.id and ${isLong('intervalHours')})
    then ${nestedRows('cleanings', ['at'], isCandidate)} end`;
}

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
      earlierCleanings(param('earliest'), param('latest')).as('cleanings'),
      sql`(select since from "staleTallies" as stale
        where stale."machineId" = machines.id)`.as('staleSince'),
    ])
    .whereRef('machines.id', '=', 'access.machineId')
    .where('access.userId', '=', param('userId'))
    .where('access.machineId', '>', param('afterId'))
    // Without this, PostgreSQL joins each page from the first machine on.
    .where('machines.id', '>', param('afterId'))
    .orderBy('access.machineId')
    .limit(sql.lit(PAGE_SIZE)),
);

function storedTallies(row, span) {
  const tallies = unpackTallies(row.tallies, span);
  for (const spell of parseRows(row.spells, SPELL_COLUMNS)) addSpell(tallies, spell, span);
  return tallies;
}

const lastCleaningBefore = (row, { start }) =>
  parseRows(row.cleanings, ['at']).reduce(
    (last, { at }) => (at < start ? Math.max(at, last ?? at) : last),
    null,
  );

async function addMachines(database, rows, span, sum) {
  const isStale = ({ staleSince }) => staleSince !== null && staleSince < span.end;
  const staleIds = rows.filter(isStale).map(({ id }) => id);
  const eventsOf = await loadEvents(database, staleIds, span);
  for (const row of rows) {
    const history = scheduleOf(row);
    history.cleanedBefore = lastCleaningBefore(row, span);
    history.tallies = isStale(row) ? tallyDays(eventsOf(row.id), span) : storedTallies(row, span);
    sum.add(row, dailyFigures(history, span));
  }
}

/**
 * Feeds a sum of rules/summaries.js with the user's machines, and returns its result.
 * `days` is `{from, to}`, or undefined for each machine's own today.
 */
export async function sumFigures(database, { userId, days, now }, sum) {
  const todayInUtc = Math.floor(now / DAY);
  const { from, to } = days ?? { from: todayInUtc - 1, to: todayInUtc + 1 };
  const downtimes = await selectDowntimes(database, timesAround({ from, to }));
  const spanIn = spansOf(days, { now, downtimes });
  const { start: earliest, end: latest } = timesAround({ from, to: days ? from : to });
  const scope = { userId, earliest, latest, firstBlock: blockOf(from), lastBlock: blockOf(to) };
  const readPage = (last) => selectPage(database, { ...scope, afterId: last?.id ?? '' });
  for await (const rows of pagesOf(readPage, PAGE_SIZE)) {
    for (const [zone, own] of groupBy(rows, ({ timezone }) => timezone)) {
      await addMachines(database, own, spanIn(zone), sum);
    }
  }
  return sum.result();
}
