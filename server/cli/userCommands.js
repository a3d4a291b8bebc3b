import { text } from 'node:stream/consumers';
import { Option } from 'commander';
import { ROLES } from '../../rules/credentials.js';
import { issueCode } from '../access/oneTimeCodes.js';
import { newPassword } from '../access/secrets.js';
import { addUser, listUsers, removeUser, requireUser, setPassword } from '../access/users.js';
import { jsonOption, withStore } from './options.js';
import { print, printRecords, tell } from './output.js';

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

async function add(store, email, options) {
  await withPassword(options, (password) =>
    addUser(store, { email, role: options.role, password }),
  );
  tell(`Added ${email}. Give access with "vmm access grant", or with a machine's code in the app.`);
}

async function replacePassword(store, email, options) {
  const { id } = await requireUser(store, email);
  await withPassword(options, (password) => setPassword(store, id, password));
  tell(`Replaced the password of ${email}, who is now signed out everywhere.`);
}

async function printCode(store, email) {
  print(await issueCode(store, (await requireUser(store, email)).id));
  tell(`${email} can sign in with it once, within 10 minutes, and then choose a new password.`);
}

async function list(store, options) {
  printRecords(await listUsers(store), ['id', 'email', 'role', 'createdAt'], options);
}

async function remove(store, email) {
  await removeUser(store, email);
  tell(`Removed ${email}.`);
}

export default function userCommands(program) {
  const users = program.command('users').description('add, list and remove users');
  users
    .command('add <email>')
    .description('create a user, and print the password that was made')
    .addOption(new Option('--role <role>', "the user's job").choices(ROLES).makeOptionMandatory())
    .addOption(passwordOption())
    .action(withStore(add, { creates: true }));
  users
    .command('list')
    .description('print the users')
    .addOption(jsonOption())
    .action(withStore(list));
  users
    .command('set-password <email>')
    .description("replace a user's password, and end their sessions")
    .addOption(passwordOption())
    .action(withStore(replacePassword));
  users
    .command('issue-code <email>')
    .description('print a one-time code that the user can sign in with')
    .action(withStore(printCode));
  users
    .command('remove <email>')
    .description('remove a user with their sessions, access and alerts')
    .action(withStore(remove));
}
