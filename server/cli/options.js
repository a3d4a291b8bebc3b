import { existsSync } from 'node:fs';
import { InvalidArgumentError, Option } from 'commander';
import { invalidInput } from '../errors.js';
import { tell } from './output.js';

// A command can afford to wait out a busy server or another command.
const LOCK_WAIT_MS = 30_000;

export const databaseOption = () =>
  new Option('--database <location>', 'a SQLite path or a postgres:// URL')
    .env('VMM_DATABASE')
    .default('vmm.db');

export const wholeNumber = (min, max) => (text) => {
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new InvalidArgumentError(`It must be a whole number from ${min} to ${max}.`);
};

export const portOption = (defaultPort) =>
  new Option('--port <number>', 'the port to listen on; 0 picks a free one')
    .argParser(wholeNumber(0, 65535))
    .default(defaultPort);

export const jsonOption = () => new Option('--json', 'print a JSON array instead of CSV');

/** Adds options of which the command needs exactly one. */
export function requireOneOf(command, options) {
  const names = options.map((option) => option.attributeName());
  for (const option of options) {
    command.addOption(option.conflicts(names.filter((name) => name !== option.attributeName())));
  }
  return command.hook('preAction', () => {
    if (names.some((name) => command.getOptionValue(name) !== undefined)) return;
    command.error(`error: give one of ${options.map(({ flags }) => flags).join(', ')}`);
  });
}

export const isMissingFile = (location) =>
  location !== '' && !location.includes('://') && !existsSync(location);

/** Opens the command's database. Only a command that `creates` may start a new SQLite file. */
export async function openChosenDatabase(command, how = {}) {
  const { creates = false, lockWaitMs = LOCK_WAIT_MS } = how;
  const { location = command.optsWithGlobals().database } = how;
  const { openDatabase } = await import('../storage/database.js');
  if (location === '') throw invalidInput('--database (or VMM_DATABASE) is empty');
  if (!creates && isMissingFile(location)) {
    throw invalidInput(`There is no database at ${location}. Set --database or VMM_DATABASE.`);
  }
  return openDatabase(location, { lockWaitMs, onUpgrade: tell });
}

/** An action that gets the open database before its arguments and options. */
export const withDatabase =
  (action, how) =>
  async (...args) => {
    const database = await openChosenDatabase(args.at(-1), how);
    try {
      await action(database, ...args);
    } catch (error) {
      throw database.explain(error);
    } finally {
      await database.close();
    }
  };
