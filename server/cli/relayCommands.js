import { Option } from 'commander';
import { addRelay, listRelays, removeRelay, rotateRelayToken } from '../fleet/relays.js';
import { jsonOption, requireOneOf, withDatabase } from './options.js';
import { print, printRecords, tell } from './output.js';

const add = async (database, name, { account }) => print(await addRelay(database, name, account));

const list = async (database, options) =>
  printRecords(await listRelays(database), ['name', 'accountId', 'createdAt'], options);

async function remove(database, name) {
  await removeRelay(database, name);
  tell(`Removed ${name}.`);
}

export default function relayCommands(program) {
  const relays = program
    .command('relays')
    .description('manage senders that report for many machines');
  requireOneOf(relays.command('add <name>').description('create a relay, and print its token'), [
    new Option('--all', 'it may report for every machine, future ones included'),
    new Option('--account <id>', "it may report for this account's machines"),
  ]).action(withDatabase(add, { creates: true }));
  relays
    .command('list')
    .description('print the relays')
    .addOption(jsonOption())
    .action(withDatabase(list));
  relays
    .command('rotate-token <name>')
    .description('print a new token; the old one stops working')
    .action(withDatabase(async (database, name) => print(await rotateRelayToken(database, name))));
  relays.command('remove <name>').description('remove a relay').action(withDatabase(remove));
}
