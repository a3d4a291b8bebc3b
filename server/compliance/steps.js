import { takingTurns } from '../takingTurns.js';

// Long work is done in steps, and other requests run between them.

/** Yields what `read` gives for each step. PostgreSQL reads `ahead` more while the caller works on one. */
export async function* readAhead(steps, read, ahead = 1) {
  const giveWay = takingTurns();
  const readings = [];
  for await (const step of steps) {
    const reading = read(step);
    // A failure is thrown when its turn comes.
    reading.catch(() => {});
    if (readings.push(reading) <= ahead) continue;
    await giveWay();
    yield readings.shift();
  }
  yield* readings;
}

/** One list of all that some steps yield. */
export async function gather(lists) {
  const all = [];
  for await (const list of lists) all.push(...list);
  return all;
}
