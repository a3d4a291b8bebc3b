import { subscribe } from 'node:diagnostics_channel';
import { setImmediate as nextTurn } from 'node:timers/promises';

const IDLE_TURN_MS = 0.02;
const SHORT_PIECE_MS = 5;
const SHARE_MS = { least: 5, most: 200 };
// Node accepts one new connection in each turn, so those that queued up need many turns.
const ACCEPTING_MS = 20;
// A large fleet's reports need most of the thread.
const OTHERS_SHARE = 4;

/** The jobs that are giving way, as `{share, until, resume}`. The most pressing is first. */
const waiting = [];
let isResuming = false;
let acceptedAt = 0;
subscribe('net.server.socket', () => (acceptedAt = performance.now()));

/** Lets requests run until a job has waited its time, or they are done. Gives that job's place. */
async function nextToResume() {
  // The turn that is under way may be past the point at which it looks for requests.
  await nextTurn();
  for (;;) {
    const turnAt = performance.now();
    await nextTurn();
    const now = performance.now();
    const grace = acceptedAt > turnAt ? ACCEPTING_MS : 0;
    const overdue = waiting.findIndex(({ until }) => until + grace <= now);
    if (overdue >= 0) return overdue;
    if (now - turnAt < IDLE_TURN_MS) return 0;
  }
}

// One at a time, so that a request waits for one piece however many jobs there are.
async function resumeInTurns() {
  isResuming = true;
  while (waiting.length > 0) waiting.splice(await nextToResume(), 1)[0].resume();
  isResuming = false;
}

/**
 * Returns `giveWay()`, to await between the pieces of one long job. Other requests then run until
 * they are done, or have had `share` times as long as the piece took. Among jobs, those that give a
 * smaller share go first.
 */
export function takingTurns(share = OTHERS_SHARE) {
  let pieceBeganAt = performance.now();
  return async function giveWay() {
    const now = performance.now();
    const due = share * (now - pieceBeganAt);
    const until = now + Math.min(Math.max(due, SHARE_MS.least), SHARE_MS.most);
    await new Promise((resume) => {
      waiting.push({ share, until, resume });
      waiting.sort((a, b) => a.share - b.share);
      if (!isResuming) resumeInTurns();
    });
    pieceBeganAt = performance.now();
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

/** Runs a generator to its result. It gives way at a `yield` only if it has worked for a while. */
export async function runInTurns(steps) {
  const giveWay = takingTurns();
  for (let until = performance.now() + SHORT_PIECE_MS; ;) {
    const { done, value } = steps.next();
    if (performance.now() >= until) {
      await giveWay();
      until = performance.now() + SHORT_PIECE_MS;
    }
    if (done) return value;
  }
}
