import { stringify } from 'csv-stringify/sync';

const PROGRESS_EVERY_MS = 1000;

/** Results go to standard output, and everything else to standard error. */
export const print = (text) => process.stdout.write(`${text}\n`);
export const tell = (text) => process.stderr.write(`${text}\n`);

export function printRecords(records, columns, { json }) {
  if (json) print(JSON.stringify(records));
  else {
    const cast = { boolean: String };
    process.stdout.write(
      stringify(records, { header: true, columns, cast, escape_formulas: true }),
    );
  }
}

export const count = (number, noun) =>
  `${number.toLocaleString('en')} ${noun}${number === 1 ? '' : 's'}`;

/** Returns `(done, total?)`, which speaks at most once a second, so a quick command stays quiet. */
export function progress(label) {
  let spokeAt = performance.now();
  return (done, total) => {
    if (performance.now() - spokeAt < PROGRESS_EVERY_MS) return;
    spokeAt = performance.now();
    const outOf = total === undefined ? '' : ` of ${total.toLocaleString('en')}`;
    tell(`${label}: ${done.toLocaleString('en')}${outOf}`);
  };
}
