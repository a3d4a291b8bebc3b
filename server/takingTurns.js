import { setImmediate as nextTurn } from 'node:timers/promises';

const IDLE_TURN_MS = 0.02;
const SHARE_MS = { least: 5, most: 200 };
// A large fleet's reports need most of the thread.
const OTHERS_SHARE = 4;

/**
 * Returns `giveWay()`, to await between the pieces of one long job. Other requests then run until
 * they are done, or have had `share` times as long as the piece took. One turn of the event loop
 * would not be enough, because Node accepts only one new connection in each.
 */
export function takingTurns(share = OTHERS_SHARE) {
  let pieceBeganAt = performance.now();
  return async function giveWay() {
    let turnAt = performance.now();
    const due = share * (turnAt - pieceBeganAt);
    const until = turnAt + Math.min(Math.max(due, SHARE_MS.least), SHARE_MS.most);
    // The turn that is under way may be past the point at which it looks for requests.
    await nextTurn();
    do {
      turnAt = performance.now();
      await nextTurn();
      pieceBeganAt = performance.now();
    } while (pieceBeganAt - turnAt >= IDLE_TURN_MS && pieceBeganAt < until);
  };
}

/** Yields a list `size` items at a time, and gives way in between. */
export async function* slicesOf(items, size) {
  const giveWay = takingTurns();
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await giveWay();
    yield items.slice(start, start + size);
  }
}
