import { fstatSync, fsyncSync, writeFileSync } from 'node:fs';
import { csvLines } from '../../rules/csvLines.js';
import { invalidInput } from '../errors.js';

const PROGRESS_EVERY_MS = 1000;
const NAMES_SHOWN = 20;

/** Results go to standard output, and everything else to standard error. */
export const print = (text) => process.stdout.write(`${text}\n`);
export const tell = (text) => process.stderr.write(`${text}\n`);

const formatRecords = (records, columns, { json }) =>
  json
    ? `${JSON.stringify(records)}\n`
    : csvLines([columns, ...records.map((record) => columns.map((name) => record[name]))], '\n');

export const printRecords = (...table) => process.stdout.write(formatRecords(...table));

async function writeWhole(text) {
  const { stdout } = process;
  if (fstatSync(stdout.fd).isFile()) {
    // The stream would take a write that a full disk cut short for a whole one.
    writeFileSync(stdout.fd, text);
    return fsyncSync(stdout.fd);
  }
  // The program's own listener would end it before the caller could report the failure.
  stdout.removeAllListeners('error').on('error', () => {});
  await new Promise((resolve, reject) => {
    stdout.write(text, (error) => (error ? reject(error) : resolve()));
  });
}

/** As `printRecords`, for what exists nowhere else: fails unless all of it was written. */
export const printSecrets = (...table) =>
  writeWhole(formatRecords(...table)).catch(({ code }) => {
    throw invalidInput(`Cannot write the output (${code})`);
  });

/** The first of many names, and how many more there are. */
export function few(names) {
  const more = names.length - NAMES_SHOWN;
  const shown = names.slice(0, NAMES_SHOWN).join(', ');
  return more > 0 ? `${shown} and ${more.toLocaleString('en')} more` : shown;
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
