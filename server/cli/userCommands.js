import { text } from 'node:stream/consumers';
import { InvalidArgumentError, Option } from 'commander';
import { ROLES } from '../../rules/access/credentials.js';
import { ALL } from '../../rules/access/grants.js';
import { revoke } from '../access/grants.js';
import { Fault, readName, tidy } from '../fleet/cells.js';
import { issueCode } from '../users/oneTimeCodes.js';
import { newPassword } from '../users/secrets.js';
import { addUser, listUsers, removeUser, requireUser, setPassword } from '../users/users.js';
import { dryRunOption } from './importing.js';
import { jsonOption, withDatabase } from './options.js';
import { print, printRecords, progress, tell } from './output.js';
import { importPeopleFile } from './peopleImport.js';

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
    .action(importPeopleFile);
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
