import { takingTurns } from '../takingTurns.js';

// PostgreSQL, and SQLite for `database.bulk`, read while the caller works on what came before.

/** A failure is thrown when its turn comes, and not at all if the caller has left by then. */
function begin(reading) {
  reading.catch(() => {});
  return reading;
}

/** Yields what `read` gives for each step, with `ahead` more on their way. */
export async function* readAhead(steps, read, ahead = 1) {
  const giveWay = takingTurns();
  const readings = [];
  for await (const step of steps) {
    if (readings.push(begin(read(step))) <= ahead) continue;
    await giveWay();
    yield readings.shift();
  }
  yield* readings;
}

/**
 * Yields the pages of `readPage(source, lastRowOfPreviousPage)`, with the next on its way. Most
 * lists end with their first page, which is therefore read at once.
 */
export async function* bulkPages(database, readPage, pageSize) {
  const giveWay = takingTurns();
  for (let rows = await readPage(database); rows.length > 0; await giveWay()) {
    const next = rows.length < pageSize ? [] : begin(readPage(database.bulk, rows.at(-1)));
    yield rows;
    rows = await next;
  }
}
