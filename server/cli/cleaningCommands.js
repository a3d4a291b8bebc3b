import { pipeline } from 'node:stream/promises';
import { InvalidArgumentError, Option } from 'commander';
import { requireOneOf, withDatabase } from './options.js';
import { progress } from './output.js';

function date(text) {
  const time = Date.parse(text);
  if (time >= 0 && new Date(time).toISOString().slice(0, 10) === text) return text;
  throw new InvalidArgumentError('It must be a date such as 2027-01-06.');
}

async function exportLog(database, options) {
  const { wholeLog } = await import('../compliance/wholeLog.js');
  const csv = await wholeLog(database, options, progress('Machines exported'));
  await pipeline(csv, process.stdout, { end: false });
}

export default function cleaningCommands(program) {
  const command = program
    .command('cleanings')
    .description('export the cleaning log')
    .command('export')
    .description('print the cleaning log as CSV, removed machines included')
    .option('--from <date>', "the first local day; by default each machine's first", date)
    .option('--to <date>', 'the last local day; by default today', date);
  requireOneOf(command, [
    new Option('--all', 'every machine'),
    new Option('--account <id>', "one account's machines"),
    new Option('--machine <id>', 'one machine'),
  ]).action(withDatabase(exportLog));
}
