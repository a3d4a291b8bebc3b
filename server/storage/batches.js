import { setTimeout as sleep } from 'node:timers/promises';
import { takingTurns } from '../takingTurns.js';

const BATCH_SIZE = 1024;
// Longer than another process waits between two tries for the write lock.
const LOCK_FREE_MS = 15;

// Work that nobody waits for must not tip a busy server over.
const BACKGROUND_REST = 6;

/** One write of many: afterwards the lock stays free for `rest` times as long as it was held. */
export async function writePolitely(database, work, rest = BACKGROUND_REST) {
  let beganAt;
  const result = await database.write((tx) => {
    beganAt = performance.now();
    return work(tx);
  });
  await sleep(Math.max(LOCK_FREE_MS, rest * (performance.now() - beganAt)));
  return result;
}

/**
 * Runs `work(tx, batch)` over a long list, a transaction at a time, so that reports keep being
 * stored meanwhile. For work that is safe to repeat after it stopped half-way.
 */
export async function writeInBatches(database, items, work, onProgress = () => {}) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const batch = items.slice(start, start + BATCH_SIZE);
    const write = (tx) => work(tx, batch);
    await (start + BATCH_SIZE < items.length
      ? writePolitely(database, write, 1)
      : database.write(write));
    onProgress(start + batch.length, items.length);
  }
}

/** Yields the pages of `readPage(lastRowOfPreviousPage)`, letting other requests run in between. */
export async function* pagesOf(readPage, pageSize) {
  const giveWay = takingTurns();
  for (let last; ; await giveWay()) {
    const rows = await readPage(last);
    if (rows.length > 0) yield rows;
    if (rows.length < pageSize) return;
    last = rows.at(-1);
  }
}
