import { Option } from 'commander';
import { readScope } from '../../rules/access/grants.js';
import { listAccess, listGrants } from '../access/accessLists.js';
import { grant, revoke, wideScopesOf } from '../access/grants.js';
import { invalidInput } from '../errors.js';
import { readDirectory } from '../fleet/directory.js';
import { finishChanges } from '../fleet/importSteps.js';
import { requireMachine } from '../fleet/machineTable.js';
import { describeScope, scopesNamed } from '../fleet/scopes.js';
import { requireUser } from '../users/users.js';
import { jsonOption, withDatabase } from './options.js';
import { count, few, printRecords, progress, tell } from './output.js';

const ACCESS_COLUMNS = [
  'email',
  'machineId',
  'watched',
  'muted',
  'addedAt',
  'grantedBy',
  'through',
];

const SCOPE_FLAGS = [
  ['--account <id>', "an account's machines, or the account of each --store after it"],
  ['--store <number>', "a store's machines"],
  ['--territory <name>', "the machines of a territory's stores"],
  ['--machine <id>', 'one machine, for as long as it stays with its account'],
];

/** Each `--store` belongs to the `--account` before it, or to the only one. */
function pairStores(flags) {
  const accounts = flags.filter(({ account }) => account !== undefined);
  let current = accounts.length === 1 ? accounts[0] : undefined;
  const used = new Set();
  const others = flags.flatMap((flag) => {
    if (flag.account !== undefined) current = flag;
    if (flag.store === undefined) return flag.account === undefined ? [flag] : [];
    if (!current && accounts.length > 0) throw invalidInput('Put each --store after its --account');
    used.add(current);
    return [{ ...current, ...flag }];
  });
  const whole = accounts.filter((account) => !used.has(account));
  // It could be read as narrowing the other flags, so it must not silently give a whole account.
  if (whole.length > 0 && others.length > 0) {
    throw invalidInput(
      `--account ${whole[0].account} has no --store after it. For a whole account, run the command ` +
        'with --account alone.',
    );
  }
  return [...whole, ...others];
}

/** `change(database, user, scopes)` gets the scopes of the flags, which may repeat. */
function addScopedAction(command, change) {
  const flags = [];
  const options = SCOPE_FLAGS.map(([flag, meaning]) => new Option(flag, `${meaning}; may repeat`));
  const names = options.map((option) => option.name());
  command.addOption(new Option('--all', 'every machine, now and later').conflicts(names));
  for (const option of options) {
    command
      .addOption(option)
      .on(`option:${option.name()}`, (value) => flags.push({ [option.name()]: value }));
  }
  command.hook('preAction', () => {
    if (command.opts().all || flags.length > 0) return;
    command.error(`error: give one of --all, ${SCOPE_FLAGS.map(([flag]) => flag).join(', ')}`);
  });
  const action = async (database, email, { all }) => {
    const user = await requireUser(database, email);
    await finishChanges(database);
    const namings = all ? [{ all }] : pairStores(flags);
    await change(
      database,
      user,
      await scopesNamed(database, namings, await wideScopesOf(database, user.id)),
    );
  };
  command.action(withDatabase(action));
}

async function grantScopes(database, { id, email }, scopes) {
  const gained = await grant(database, id, scopes, progress('Machines'));
  tell(`${email} gained ${count(gained, 'machine')}.`);
}

async function revokeScopes(database, { id, email }, scopes) {
  const { lost, overlaps } = await revoke(database, id, scopes, progress('Machines'));
  tell(`${email} lost ${count(lost, 'machine')}.`);
  const directory = await readDirectory(database);
  const describe = (scope) => describeScope(scope, directory);
  for (const { scope, grants, isException } of overlaps) {
    const others = few(grants.map(describe));
    tell(
      isException
        ? `Their grant for ${others} stands, except for ${describe(scope)}.`
        : `They STILL see machines of ${describe(scope)}, through their grant for ${others}. ` +
            'Revoke that, or run this command again to make an exception to it.',
    );
  }
}

const userIdOf = async (database, email) => email && (await requireUser(database, email)).id;

async function printAccess(database, email, options) {
  const machineId = options.machine;
  if (machineId !== undefined) await requireMachine(database, machineId);
  const rows = await listAccess(database, { userId: await userIdOf(database, email), machineId });
  const directory = await readDirectory(database);
  const records = rows.map(({ scopes, ...row }) => ({
    ...row,
    through: scopes.map((scope) => describeScope(scope, directory)).join('; '),
  }));
  printRecords(records, ACCESS_COLUMNS, options);
}

async function printGrants(database, email, options) {
  const directory = await readDirectory(database);
  const records = (await listGrants(database, await userIdOf(database, email))).map((row) => ({
    email: row.email,
    kind: readScope(row.scope).kind,
    scope: describeScope(row.scope, directory),
    exception: row.isException === 1,
  }));
  printRecords(records, ['email', 'kind', 'scope', 'exception'], options);
}

export default function accessCommands(program) {
  const access = program.command('access').description('choose who sees which machines');
  addScopedAction(
    access
      .command('grant <email>')
      .description('give a user the machines of a scope, now and later'),
    grantScopes,
  );
  addScopedAction(
    access.command('revoke <email>').description('take the machines of a scope from a user'),
    revokeScopes,
  );
  access
    .command('list [email]')
    .description('print who sees which machine, and why')
    .option('--machine <id>', 'only those who see this machine')
    .addOption(jsonOption())
    .action(withDatabase(printAccess));
  access
    .command('grants [email]')
    .description("print everyone's standing grants, or one user's")
    .addOption(jsonOption())
    .action(withDatabase(printGrants));
}
