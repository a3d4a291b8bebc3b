import { text } from 'node:stream/consumers';
import { InvalidArgumentError, Option } from 'commander';
import { ROLES } from '../../rules/access/credentials.js';
import { ALL } from '../../rules/access/grants.js';
import { unwatchedMachineIds } from '../access/accessLists.js';
import { revoke } from '../access/grants.js';
import { Fault, readName, tidy } from '../fleet/cells.js';
import { readDirectory } from '../fleet/directory.js';
import { readPeopleFile } from '../fleet/peopleFile.js';
import { importPeople, planPeople } from '../fleet/peopleImport.js';
import { describeScope } from '../fleet/scopes.js';
import { issueCode } from '../users/oneTimeCodes.js';
import { newPassword } from '../users/secrets.js';
import { addUser, listUsers, removeUser, requireUser, setPassword } from '../users/users.js';
import {
  dryRunOption,
  explainOutcome,
  runImport,
  tellCounts,
  tellIgnored,
  tellList,
  tellUnwatched,
} from './importing.js';
import { jsonOption, withDatabase } from './options.js';
import { count, few, print, printRecords, printSecrets, progress, tell } from './output.js';

const passwordOption = () =>
  new Option('--password-stdin', 'read the password from standard input instead of making one');

/** Calls `save(password)`, and prints the password if it was made here. */
async function withPassword({ passwordStdin }, save) {
  const password = passwordStdin
    ? (await text(process.stdin)).replace(/\r?\n$/, '')
    : newPassword();
  await save(password);
  if (!passwordStdin) print(password);
}

function personsName(typed) {
  const name = readName(tidy(typed));
  if (name instanceof Fault) throw new InvalidArgumentError(`It ${name.text}.`);
  return name || null;
}

async function add(database, email, options) {
  await withPassword(options, (password) =>
    addUser(database, { email, role: options.role, name: options.name, password }),
  );
  tell(`Added ${email}. Give access with "vmm access grant", or with a machine's code in the app.`);
}

async function tellPeople(database, plan, options) {
  const directory = await readDirectory(database);
  const linesOf = (people, list) =>
    people
      .filter((person) => person[list].length > 0)
      .map(
        (person) => `${person.email}: ${few(person[list].map((s) => describeScope(s, directory)))}`,
      );
  const [verb, known] = [
    options.dryRun ? 'Would give' : 'Gave',
    plan.filter(({ isNew }) => !isNew),
  ];
  tellList(`${verb} grants to`, 'user', linesOf(options.dryRun ? plan : known, 'gains'));
  tellList(
    `${options.dryRun ? 'Would take' : 'Took'} grants from`,
    'user',
    linesOf(known, 'losses'),
  );
  tellList(
    'Grants that the file lacks stay, unless you add --replace, with',
    'user',
    linesOf(known, 'kept'),
  );
  const without = plan.filter(({ scopes, kept }) => scopes.size + kept.length === 0);
  if (without.length > 0) {
    tell(
      `The file gives no machines to ${count(without.length, 'user')}: ` +
        `${few(without.map(({ email }) => email))}. For every machine, put "all" in the account column.`,
    );
  }
  const updated = known.filter(({ isChanged }) => isChanged).length;
  tellCounts(
    { added: plan.length - known.length, updated, unchanged: known.length - updated },
    options,
  );
}

async function save(database, people, options) {
  const plan = await importPeople(database, people, {
    replaces: options.replace,
    handOver: (added) => printSecrets(added, ['email', 'name', 'role', 'password'], options),
    onProgress: progress('Changes'),
  }).catch((error) => explainOutcome(database.explain(error)));
  await tellPeople(database, plan, options);
  tellUnwatched(await unwatchedMachineIds(database));
  if (plan.some(({ isNew }) => isNew)) tell('Pass the passwords on: they cannot be shown again.');
}

async function rehearse(database, people, options) {
  const plan = await planPeople(database, people, { replaces: options.replace });
  await tellPeople(database, plan, options);
}

async function importFile(file, options, command) {
  const people = await readPeopleFile(file, tellIgnored);
  const run = options.dryRun ? rehearse : save;
  await runImport(command, (database) => run(database, people, options));
}

async function replacePassword(database, email, options) {
  const { id } = await requireUser(database, email);
  await withPassword(options, (password) => setPassword(database, id, password));
  tell(`Replaced the password of ${email}, who is now signed out everywhere.`);
}

async function printCode(database, email) {
  print(await issueCode(database, (await requireUser(database, email)).id));
  tell(`${email} can sign in with it once, within 10 minutes, and then choose a new password.`);
}

async function list(database, options) {
  printRecords(await listUsers(database), ['id', 'email', 'role', 'createdAt', 'name'], options);
}

async function remove(database, email) {
  // This releases their claims, and spares other requests one long deletion.
  await revoke(database, (await requireUser(database, email)).id, [ALL], progress('Machines'));
  await removeUser(database, email);
  tell(`Removed ${email}.`);
}

export default function userCommands(program) {
  const users = program.command('users').description('add, import, list and remove users');
  users
    .command('add <email>')
    .description('create a user, and print the password that was made')
    .addOption(new Option('--role <role>', "the user's job").choices(ROLES).makeOptionMandatory())
    .option(
      '--name <name>',
      'what colleagues see beside a claim, a note or a cleaning',
      personsName,
    )
    .addOption(passwordOption())
    .action(withDatabase(add, { creates: true }));
  users
    .command('import <file>')
    .description(
      "add or update users and their grants from a CSV file, and print new users' passwords",
    )
    .addOption(dryRunOption())
    .option('--replace', "also end the listed users' grants that the file does not give")
    .addOption(jsonOption())
    .action(importFile);
  users
    .command('list')
    .description('print the users')
    .addOption(jsonOption())
    .action(withDatabase(list));
  users
    .command('set-password <email>')
    .description("replace a user's password, and end their sessions")
    .addOption(passwordOption())
    .action(withDatabase(replacePassword));
  users
    .command('issue-code <email>')
    .description('print a one-time code that the user can sign in with')
    .action(withDatabase(printCode));
  users
    .command('remove <email>')
    .description('remove a user with their sessions, access and alerts')
    .action(withDatabase(remove));
}
