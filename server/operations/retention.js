import { sql } from 'kysely';
import { DAY } from '../../rules/time/units.js';
import { SESSION_LIFETIME } from '../users/sessions.js';
import { pagesOf, writePolitely } from '../storage/batches.js';

const BATCH_SIZE = 500;

const isResolved = sql`"resolvedAt" is not null`;

// An outage of 12 hours or more may be why a day reads "no data" and not "missed", so it is kept
// with the cleanings. The index "problems_age" has the same condition.
const notInCleaningLog = sql`("endedAt" is not null and ("endedAt" - "startedAt" < 43200000 or type <> 'offline'))`;

/**
 * A row goes `keep` after the time in the first column of `order`, which is unique as a whole.
 * `among` repeats a partial index's condition, without which a delete reads the whole table.
 */
const RULES = [
  { table: 'alerts', order: ['resolvedAt', 'id'], keep: 90 * DAY, among: isResolved },
  { table: 'offers', order: ['offeredAt', 'alertId', 'deviceId'], keep: 7 * DAY },
  {
    table: 'problems',
    order: ['endedAt', 'id'],
    keep: 400 * DAY,
    among: notInCleaningLog,
  },
  { table: 'sessions', order: ['lastUsedAt', 'id'], keep: SESSION_LIFETIME },
  { table: 'oneTimeCodes', order: ['expiresAt', 'userId'], keep: 0 },
  { table: 'attempts', order: ['expiresAt', 'counter', 'id'], keep: 0 },
];

/** A clock that jumped ahead by mistake looks like a downtime, so a recent one ages nothing yet. */
async function trustedNow({ db, clock }) {
  const now = clock.now();
  const recent = await db
    .selectFrom('downtimes')
    .selectAll()
    .where('endedAt', '>', now - DAY)
    .execute();
  return recent.reduce((time, { startedAt, endedAt }) => time - (endedAt - startedAt), now);
}

async function purge(database, { table, order, keep, among = sql`true` }, signal) {
  const cutoff = (await trustedNow(database)) - keep;
  const position = sql`(${sql.join(order.map((column) => sql.ref(column)))})`;
  const positionOf = (row) => sql`(${sql.join(order.map((column) => row[column]))})`;
  const readPage = (last) =>
    order
      .reduce((query, column) => query.orderBy(column), database.db.selectFrom(table))
      .select(order)
      .where(order[0], '<', cutoff)
      .where(among)
      .$if(Boolean(last), (query) => query.where(position, '>', positionOf(last)))
      .limit(BATCH_SIZE)
      .execute();

  let removed = 0;
  for await (const rows of pagesOf(readPage, BATCH_SIZE)) {
    if (signal.aborted) break;
    // The condition is judged again under the write lock, as a row may have come back to life.
    const { numDeletedRows } = await writePolitely(database, ({ db }) =>
      db
        .deleteFrom(table)
        .where(position, '>=', positionOf(rows[0]))
        .where(position, '<=', positionOf(rows.at(-1)))
        .where(among)
        .executeTakeFirst(),
    );
    removed += Number(numDeletedRows);
  }
  return removed;
}

/** Removes what is past its time, a short transaction at a time, until done or `signal` aborts. */
export async function applyRetention({ database, log }, signal) {
  const removed = {};
  for (const rule of RULES) {
    const count = await purge(database, rule, signal);
    if (count > 0) removed[rule.table] = count;
  }
  if (Object.keys(removed).length > 0) log.info({ removed }, 'removed records past retention');
}
