import { setTimeout as sleep } from 'node:timers/promises';
import { LAPSE } from '../detection/downtime.js';

/** How many machines or people one piece of queued work takes. */
export const PIECE_SIZE = 128;
const WRITE_FOR_MS = 20;
// Longer than another process waits between two tries for the write lock.
const REST_MS = 20;

/**
 * Calls `doPiece(tx)` until it returns false, in transactions so short that no request waits long.
 * Beside a running server, the write lock is left free between two of them.
 */
export async function workOff(database, doPiece, signal) {
  for (let isLeft = true; isLeft && !signal?.aborted;) {
    const isServing = await database.write(async (tx) => {
      const until = performance.now() + WRITE_FOR_MS;
      do isLeft = await doPiece(tx);
      while (isLeft && performance.now() < until);
      return tx.now - tx.service.aliveAt <= LAPSE;
    });
    if (isLeft && isServing) await sleep(REST_MS);
  }
}
