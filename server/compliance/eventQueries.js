import { sql } from 'kysely';
import { DAY } from '../../rules/time/units.js';
import { groupBy } from '../groupBy.js';
import { prepared, preparedForList } from '../storage/prepared.js';

/** Times that enclose the days `from` to `to` in every zone. */
export const timesAround = ({ from, to }) => ({ start: (from - 1) * DAY, end: (to + 2) * DAY });

/** A column that holds the machine's rows of a table, so that one statement sees one moment. */
export function nestedRows(table, columns, condition = sql`true`) {
  const values = columns.map((name) => sql`coalesce(cast(${sql.ref(name)} as text), 'null')`);
  return sql`(select string_agg('[' || ${sql.join(values, sql` || ',' || `)} || ']', ',')
    from ${sql.table(table)} as nested
    where nested."machineId" = machines.id and ${condition})`;
}

const NONE = Object.freeze([]);

/** Reads a column made by `nestedRows`. */
export const parseRows = (text, columns) =>
  text === null
    ? NONE
    : JSON.parse(`[${text}]`).map((values) =>
        Object.fromEntries(columns.map((name, index) => [name, values[index]])),
      );

const SCHEDULE_COLUMNS = ['version', 'endedAt', 'intervalHours', 'firstHeartbeat'];

/** Not a join, because a removed machine has no state. */
export const FIRST_HEARTBEAT = sql`(select "firstHeartbeat" from "machineStates" as state
  where state."machineId" = machines.id)`.as('firstHeartbeat');

/** For a query on "machines": the columns that `scheduleOf` reads. */
export const SCHEDULE_SELECTION = [
  FIRST_HEARTBEAT,
  nestedRows('pastSchedules', SCHEDULE_COLUMNS).as('pastSchedules'),
];

export const scheduleOf = (row) => ({
  intervalHours: row.cleaningIntervalHours,
  firstHeartbeat: row.firstHeartbeat,
  pastSchedules: parseRows(row.pastSchedules, SCHEDULE_COLUMNS).toSorted(
    (a, b) => a.version - b.version,
  ),
});

export const selectDowntimes = prepared((db, param) =>
  db
    .selectFrom('downtimes')
    .selectAll()
    .where('endedAt', '>', param('start'))
    .where('startedAt', '<', param('end')),
);

const selectCleanings = preparedForList((db, ids, param) =>
  db
    .selectFrom('cleanings')
    .selectAll()
    .where('machineId', 'in', ids)
    .where('at', '>=', param('since'))
    .where('at', '<', param('until'))
    .orderBy('machineId')
    .orderBy('at')
    .orderBy('statedAt'),
);

const selectSpells = preparedForList((db, ids, param) =>
  db
    .selectFrom('spells')
    .selectAll()
    .where('machineId', 'in', ids)
    .where('startedAt', '<', param('until'))
    .where((eb) => eb('endedAt', 'is', null).or('endedAt', '>', param('since'))),
);

const selectCleanedBefore = preparedForList((db, ids, param) =>
  db
    .selectFrom('machines')
    .select((eb) => [
      'id',
      eb
        .selectFrom('cleanings')
        .select('at')
        .whereRef('machineId', '=', 'machines.id')
        .where('at', '<', param('since'))
        .where('result', '=', 'complete')
        .orderBy('at', 'desc')
        .limit(sql.lit(1))
        .as('at'),
    ])
    .where('id', 'in', ids),
);

/** By machine ID: the time of the last complete cleaning before `start`, or null. */
export const cleanedBefore = async (source, ids, { start }) =>
  new Map((await selectCleanedBefore(source, ids, { since: start })).map(({ id, at }) => [id, at]));

/** Returns `eventsOf(machineId)`: its `{cleanings, spells}` from `start` until `end`. */
export async function loadEvents(source, ids, { start, end }) {
  const load = async (select) =>
    groupBy(await select(source, ids, { since: start, until: end }), ({ machineId }) => machineId);
  const [cleanings, spells] = [await load(selectCleanings), await load(selectSpells)];
  return (id) => ({ cleanings: cleanings.get(id) ?? NONE, spells: spells.get(id) ?? NONE });
}
