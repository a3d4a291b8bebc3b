import { setTimeout as sleep } from 'node:timers/promises';
import { takingTurns } from '../takingTurns.js';

/** How many machines, people or alerts one piece of long work takes. */
export const PIECE_SIZE = 64;
// A transaction takes pieces for this long. A count would not do, as their cost varies widely.
const WRITE_FOR_MS = 10;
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

/** Calls `doPiece()` until it returns false or the time is up. Returns whether work is left. */
export async function workBriefly(doPiece, ms = WRITE_FOR_MS) {
  const until = performance.now() + ms;
  while (await doPiece()) if (performance.now() >= until) return true;
  return false;
}

/**
 * Runs `work(tx, batch)` over a long list in short transactions, so that reports keep being stored
 * meanwhile. For work that is safe to repeat after it stopped half-way.
 */
export async function writeInBatches(database, items, work, onProgress = () => {}) {
  const giveWay = takingTurns();
  let done = 0;
  async function doPiece(tx) {
    const batch = items.slice(done, done + PIECE_SIZE);
    await work(tx, batch);
    done += batch.length;
    return done < items.length;
  }
  while (done < items.length) {
    if (done > 0) await giveWay();
    await database.write((tx) => workBriefly(() => doPiece(tx)));
    onProgress(done, items.length);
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
