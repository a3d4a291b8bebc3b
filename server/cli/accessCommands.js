import { Option } from 'commander';
import { grantAccess, listAccess, revokeAccess } from '../access/machineAccess.js';
import { requireUser } from '../access/users.js';
import { machineIdsIn } from '../machines/machineStore.js';
import { jsonOption, requireOneOf, withStore } from './options.js';
import { count, printRecords, progress, tell } from './output.js';

const COLUMNS = ['email', 'machineId', 'watched', 'muted', 'addedAt', 'grantedBy'];

function changeCommand(command, change, verb) {
  requireOneOf(command, [
    new Option('--all', 'every machine there is now'),
    new Option('--account <id>', "one account's machines"),
    new Option('--machine <id>', 'one machine'),
  ]).action(
    withStore(async (store, email, scope) => {
      const user = await requireUser(store, email);
      const machineIds = await machineIdsIn(store, scope);
      const changed = await change(store, user.id, machineIds, progress('Machines'));
      tell(`${user.email} ${verb} ${count(changed, 'machine')}.`);
    }),
  );
}

async function list(store, email, options) {
  const user = email === undefined ? undefined : await requireUser(store, email);
  printRecords(await listAccess(store, user?.id), COLUMNS, options);
}

export default function accessCommands(program) {
  const access = program.command('access').description('choose who sees which machines');
  const grant = access.command('grant <email>').description('give a user machines to watch');
  changeCommand(grant, grantAccess, 'gained');
  access
    .command('list [email]')
    .description("print everyone's access, or one user's")
    .addOption(jsonOption())
    .action(withStore(list));
  const revoke = access.command('revoke <email>').description('take machines from a user');
  changeCommand(revoke, revokeAccess, 'lost');
}
