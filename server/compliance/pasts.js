import { sql } from 'kysely';
import { LONGEST_KEPT_BACKLOG } from '../../rules/compliance/lapses.js';
import { Span, timesAround } from '../../rules/compliance/span.js';
import { FAULT_TYPES } from '../../rules/compliance/tallies.js';
import { groupBy } from '../groupBy.js';
import { prepared, preparedForList } from '../storage/prepared.js';

/** However few days of a machine's past are read, it costs about this many. */
export const LEAST_DAYS = 4;

// A long downtime matters afterwards too, since it decides whether the next cleaning was late.
const selectDowntimes = prepared((db, param) =>
  db
    .selectFrom('downtimes')
    .select(['startedAt', 'endedAt'])
    .where('startedAt', '<', param('until'))
    .where(
      sql`("endedAt" > ${param('since')} or "endedAt" - "startedAt" > ${sql.lit(LONGEST_KEPT_BACKLOG)})`,
    ),
);

export const loadDowntimes = (source, days, now) => selectDowntimes(source, timesAround(days, now));

export const loadSpan = async (source, days, now) =>
  new Span(days, { now, downtimes: await loadDowntimes(source, days, now) });

const selectPlacements = preparedForList((db, ids) =>
  db
    .selectFrom('placements')
    .innerJoin('stores', 'stores.id', 'placements.storeId')
    .selectAll('placements')
    .select(['accountId', 'accountName', 'storeNumber'])
    .where('machineId', 'in', ids)
    .orderBy('machineId')
    .orderBy('placements.id'),
);

const selectStarts = preparedForList((db, ids, param) =>
  db
    .selectFrom('machineStates as state')
    .select(['machineId', 'firstHeartbeat', 'lastHeartbeat'])
    .select((eb) =>
      eb
        .selectFrom('cleanings')
        .select('at')
        .whereRef('cleanings.machineId', '=', 'state.machineId')
        .where('at', '<', param('since'))
        .where('result', '=', 'complete')
        .where('withdrawnAt', 'is', null)
        .orderBy('at', 'desc')
        .limit(sql.lit(1))
        .as('cleanedBefore'),
    )
    .where('machineId', 'in', ids),
);

const selectCleanings = preparedForList((db, ids, param) =>
  db
    .selectFrom('cleanings')
    .select(['machineId', 'id', 'at', 'timing', 'receivedAt', 'durationMin', 'result'])
    .select(['userId', 'name', 'note', 'withdrawnAt'])
    .where('machineId', 'in', ids)
    .where('at', '>=', param('since'))
    .where('at', '<', param('until'))
    .orderBy('machineId')
    .orderBy('at')
    .orderBy('id'),
);

// The index "problems_faults" has the same condition and expression, which must be literal.
const IS_FAULT = sql`type in (${sql.join(FAULT_TYPES.map((type) => sql.lit(type)))})`;
const END = sql`coalesce("endedAt", ${sql.lit(Number.MAX_SAFE_INTEGER)})`;

const selectProblems = preparedForList((db, ids, param) =>
  db
    .selectFrom('problems')
    .select(['machineId', 'type', 'slot', 'flavorName'])
    .select(['startedAt', 'endedAt', 'endedBy', 'accountedFrom', 'accountedUntil'])
    .where('machineId', 'in', ids)
    .where(IS_FAULT)
    .where(END, '>=', param('since'))
    // The sum keeps the database from choosing the index by start, which reads all earlier ones.
    .where(sql`"startedAt" + 0`, '<', param('until')),
);

const selectPauses = preparedForList((db, ids) =>
  db
    .selectFrom('pauses')
    .select(['machineId', 'startedAt', 'endedAt', 'reason', 'name'])
    .where('machineId', 'in', ids),
);

export const byMachine = (rows) => groupBy(rows, ({ machineId }) => machineId);

/** By machine ID: its Past (see rules/compliance/tallies.js) around a span. */
export async function loadPasts(source, machineIds, span) {
  const allPlacements = await selectPlacements(source, machineIds);
  const times = span.timesAt(allPlacements);
  const load = async (select) => byMachine(await select(source, machineIds, times));
  const [starts, cleanings, problems, pauses] = await Promise.all(
    [selectStarts, selectCleanings, selectProblems, selectPauses].map(load),
  );
  const placements = byMachine(allPlacements);
  const pastOf = (id) => ({
    firstHeartbeat: starts.get(id)?.[0].firstHeartbeat ?? null,
    lastHeartbeat: starts.get(id)?.[0].lastHeartbeat ?? null,
    cleanedBefore: starts.get(id)?.[0].cleanedBefore ?? null,
    placements: placements.get(id) ?? [],
    cleanings: cleanings.get(id) ?? [],
    problems: problems.get(id) ?? [],
    pauses: pauses.get(id) ?? [],
  });
  return new Map(machineIds.map((id) => [id, pastOf(id)]));
}
