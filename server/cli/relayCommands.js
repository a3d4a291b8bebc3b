import { Option } from 'commander';
import { addRelay, listRelays, removeRelay, rotateRelayToken } from '../access/relays.js';
import { jsonOption, requireOneOf, withStore } from './options.js';
import { print, printRecords, tell } from './output.js';

const add = async (store, name, { account }) => print(await addRelay(store, name, account));

const list = async (store, options) =>
  printRecords(await listRelays(store), ['name', 'accountId', 'createdAt'], options);

async function remove(store, name) {
  await removeRelay(store, name);
  tell(`Removed ${name}.`);
}

export default function relayCommands(program) {
  const relays = program
    .command('relays')
    .description('manage senders that report for many machines');
  requireOneOf(relays.command('add <name>').description('create a relay, and print its token'), [
    new Option('--all', 'it may report for every machine, future ones included'),
    new Option('--account <id>', "it may report for this account's machines"),
  ]).action(withStore(add, { creates: true }));
  relays
    .command('list')
    .description('print the relays')
    .addOption(jsonOption())
    .action(withStore(list));
  relays
    .command('rotate-token <name>')
    .description('print a new token; the old one stops working')
    .action(withStore(async (store, name) => print(await rotateRelayToken(store, name))));
  relays.command('remove <name>').description('remove a relay').action(withStore(remove));
}
