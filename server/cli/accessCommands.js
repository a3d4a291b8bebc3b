import { Option } from 'commander';
import { grantAccess, listAccess, revokeAccess } from '../access/machineAccess.js';
import { requireUser } from '../users/users.js';
import { machineIdsIn } from '../fleet/machineTable.js';
import { jsonOption, requireOneOf, withDatabase } from './options.js';
import { count, printRecords, progress, tell } from './output.js';

const COLUMNS = ['email', 'machineId', 'watched', 'muted', 'addedAt', 'grantedBy'];

function changeCommand(command, change, verb) {
  requireOneOf(command, [
    new Option('--all', 'every machine there is now'),
    new Option('--account <id>', "one account's machines"),
    new Option('--machine <id>', 'one machine'),
  ]).action(
    withDatabase(async (database, email, scope) => {
      const user = await requireUser(database, email);
      const machineIds = await machineIdsIn(database, scope);
      const changed = await change(database, user.id, machineIds, progress('Machines'));
      tell(`${user.email} ${verb} ${count(changed, 'machine')}.`);
    }),
  );
}

async function list(database, email, options) {
  const user = email === undefined ? undefined : await requireUser(database, email);
  printRecords(await listAccess(database, user?.id), COLUMNS, options);
}

export default function accessCommands(program) {
  const access = program.command('access').description('choose who sees which machines');
  const grant = access.command('grant <email>').description('give a user machines to watch');
  changeCommand(grant, grantAccess, 'gained');
  access
    .command('list [email]')
    .description("print everyone's access, or one user's")
    .addOption(jsonOption())
    .action(withDatabase(list));
  const revoke = access.command('revoke <email>').description('take machines from a user');
  changeCommand(revoke, revokeAccess, 'lost');
}
