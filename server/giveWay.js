import { setImmediate as nextTurn } from 'node:timers/promises';

const IDLE_TURN_MS = 0.05;
const LONGEST_MS = 20;

/**
 * Lets other requests run between two pieces of long work, until they are done or 20 ms pass.
 * One turn of the event loop is not enough: Node accepts a single new connection in each.
 */
export async function giveWay() {
  const startedAt = performance.now();
  // The turn that is under way may be past the point at which it looks for requests.
  await nextTurn();
  for (let turnAt = performance.now(); turnAt - startedAt < LONGEST_MS;) {
    await nextTurn();
    const now = performance.now();
    if (now - turnAt < IDLE_TURN_MS) return;
    turnAt = now;
  }
}
