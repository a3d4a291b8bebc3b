import { invalidInput } from '../errors.js';
import { withDatabase } from './options.js';
import { count, progress, tell } from './output.js';

function sqlitePath(command, advice) {
  const { database } = command.optsWithGlobals();
  if (database !== '' && !database.includes('://')) return database;
  throw invalidInput(`--database (or VMM_DATABASE) must be a SQLite path. ${advice}`);
}

async function copy(from, to) {
  const { copyDatabase } = await import('../operations/backup.js');
  await copyDatabase(from, to, progress('Pages'));
}

async function backup(file, options, command) {
  await copy(sqlitePath(command, 'Back up PostgreSQL with pg_dump.'), file);
  tell(`Saved ${file}.`);
}

async function restore(file, options, command) {
  const database = sqlitePath(command, 'Restore PostgreSQL with pg_restore.');
  await copy(file, database);
  tell(`Restored ${database}. Phones fetch everything again at their next sync.`);
}

async function move(url, options, command) {
  sqlitePath(command, 'It names the database to move from.');
  const { isPostgresUrl } = await import('../storage/database.js');
  if (!isPostgresUrl(url)) throw invalidInput('The target must be a postgres:// URL');
  const { moveToPostgres } = await import('../operations/moveToPostgres.js');
  await withDatabase(async (database) => {
    const rows = await moveToPostgres(database, url, progress('Rows'));
    tell(`Copied ${count(rows, 'row')}. Now set VMM_DATABASE to the URL, and start the server.`);
  })(command);
}

export default function databaseCommands(program) {
  program
    .command('backup <file>')
    .description('write a consistent copy of a SQLite database, also while the server runs')
    .action(backup);
  program
    .command('restore <file>')
    .description('create the SQLite database from a backup; never overwrites one')
    .action(restore);
  program
    .command('move-to-postgres <url>')
    .description('copy a SQLite database, with its server stopped, into an empty PostgreSQL one')
    .action(move);
}
