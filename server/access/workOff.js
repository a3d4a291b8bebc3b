import { setTimeout as sleep } from 'node:timers/promises';
import { LAPSE } from '../detection/downtime.js';
import { workBriefly } from '../storage/batches.js';

const WRITE_ALONE_FOR_MS = 1000;
// Long enough for another process to try for the write lock twice.
const REST_MS = 25;

/**
 * Calls `doPiece(tx)` until it returns false. Beside a running server its transactions are so short
 * that no request waits long, and the write lock is left free between two of them.
 */
export async function workOff(database, doPiece, signal) {
  let isLeft = true;
  async function write(tx) {
    const isServing = tx.now - tx.service.aliveAt <= LAPSE;
    isLeft = await workBriefly(() => doPiece(tx), isServing ? undefined : WRITE_ALONE_FOR_MS);
  }
  while (isLeft && !signal?.aborted) {
    await database.write(write);
    if (isLeft) await sleep(REST_MS);
  }
}
