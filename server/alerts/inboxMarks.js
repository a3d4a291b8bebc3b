import { isDueToClear, isDueToRead } from '../../rules/alerts/bulkMarks.js';
import { pagesOf, writeInBatches } from '../storage/batches.js';
import { markAlerts, selectAlertRows } from './alertTable.js';
import { inboxReader, NEWEST } from './inboxReader.js';

// A long inbox is marked a batch at a time, and other requests run in between.
const BATCH_SIZE = 500;

const selectMarks = (db) =>
  db.selectFrom('alerts').select(['id', 'createdAt', 'resolvedAt', 'read', 'cleared']);

/** Runs `mark(tx, rows)` on the rows of each batch that pass `isDue`. Returns how many did. */
async function markInBatches(database, readBatch, isDue, mark) {
  let updated = 0;
  for await (const batch of pagesOf(readBatch, BATCH_SIZE)) {
    const found = batch.filter(isDue).map(({ id }) => id);
    await writeInBatches(database, found, async (tx, ids) => {
      // Another request may have been quicker.
      const due = (await selectAlertRows(tx, ids)).filter(isDue);
      if (due.length > 0) await mark(tx, due);
      updated += due.length;
    });
  }
  return updated;
}

async function markInbox(database, userId, filters, isDue, mark) {
  const read = await inboxReader(database, userId, selectMarks(database.db), filters);
  return markInBatches(database, (last) => read(last ?? NEWEST, BATCH_SIZE), isDue, mark);
}

function setClearing(tx, rows, clearing) {
  const ids = rows.map(({ id }) => id);
  return tx.db.updateTable('alerts').set({ clearing }).where('id', 'in', ids).execute();
}

export const markAllRead = (database, userId, query) =>
  markInbox(database, userId, query, isDueToRead(query), (tx, rows) =>
    markAlerts(tx, rows, { read: true }),
  );

export const clearRead = (database, userId, query) =>
  markInbox(database, userId, {}, isDueToClear(query), async (tx, rows) => {
    await setClearing(tx, rows, query.clearing ?? null);
    await markAlerts(tx, rows, { cleared: true });
  });

export function undoClearing(database, userId, { clearing }) {
  const nextBatch = selectMarks(database.db)
    .select('clearing')
    .where('userId', '=', userId)
    .where('clearing', '=', clearing)
    .limit(BATCH_SIZE);
  return markInBatches(
    database,
    () => nextBatch.execute(),
    (row) => row.clearing === clearing,
    async (tx, rows) => {
      await setClearing(tx, rows, null);
      await markAlerts(tx, rows, { cleared: false });
    },
  );
}
