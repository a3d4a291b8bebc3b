import { setTimeout as sleep } from 'node:timers/promises';
import { LAPSE } from '../detection/downtime.js';

/** How many machines or people one piece of queued work takes. */
export const PIECE_SIZE = 64;
const WRITE_FOR_MS = { besideServer: 10, alone: 1000 };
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
    const until = performance.now() + WRITE_FOR_MS[isServing ? 'besideServer' : 'alone'];
    do isLeft = await doPiece(tx);
    while (isLeft && performance.now() < until);
  }
  while (isLeft && !signal?.aborted) {
    await database.write(write);
    if (isLeft) await sleep(REST_MS);
  }
}
