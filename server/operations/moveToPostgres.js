import { Kysely, sql } from 'kysely';
import { invalidInput } from '../errors.js';
import { epochForCopy } from '../storage/cursor.js';
import { postgresBackend } from '../storage/postgres.js';
import { openDatabase } from '../storage/database.js';
import { countRows, tableNames, tablesParentsFirst } from '../storage/tables.js';

const ROWS_A_STATEMENT = 2000;
// Everything else belongs to one of these, or is a server's own bookkeeping.
const CONTENT_TABLES = ['users', 'machines', 'relays'];

const notEmpty = (reason) =>
  invalidInput(`The PostgreSQL database is not empty: ${reason}. Create a new one for the move.`);

/** What a running server stored after the copy began would be lost, so the file is held alone. */
async function holdAlone({ db, backend }) {
  try {
    await sql`pragma locking_mode = exclusive`.execute(db);
    await sql`begin exclusive`.execute(db);
    await sql`commit`.execute(db);
  } catch (error) {
    if (!backend.isLocked(error)) throw error;
    throw invalidInput('The SQLite database is in use. Stop "vmm serve" before the move.');
  }
}

// Looked at before it is migrated, so that another program's database gains no tables.
async function refuseForeignTables(url, ownTables) {
  const db = new Kysely({ dialect: postgresBackend(url).dialect });
  const tables = await tableNames({ db, dialect: 'postgres' })
    .catch(({ message, code }) => {
      throw invalidInput(`Cannot open the PostgreSQL database: ${message || code}`);
    })
    .finally(() => db.destroy());
  const foreign = tables.find((table) => !ownTables.includes(table));
  if (foreign) throw notEmpty(`it has a table ${foreign}`);
}

// PostgreSQL reads bytes from JSON as hexadecimal text.
const withBytesAsText = (key, value) =>
  value?.type === 'Buffer' ? `\\x${Buffer.from(value.data).toString('hex')}` : value;

async function copyTable(source, tx, table, onRows) {
  const insert = async (rows) => {
    const json = JSON.stringify(rows, withBytesAsText);
    await sql`insert into ${sql.table(table)}
      select * from json_populate_recordset(null::${sql.table(table)}, ${json})`.execute(tx.db);
    onRows(rows.length);
  };
  const rows = [];
  for await (const row of source.db.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) === ROWS_A_STATEMENT) await insert(rows.splice(0));
  }
  await insert(rows);
}

async function copyTables(source, tx, tables, onRows) {
  for (const table of CONTENT_TABLES) {
    if ((await countRows(tx, table)) > 0) throw notEmpty(`it has ${table}`);
  }
  for (const table of tables.toReversed()) await tx.db.deleteFrom(table).execute();
  for (const table of tables) await copyTable(source, tx, table, onRows);
  await tx.db.updateTable('service').set({ epoch: epochForCopy() }).execute();
  // Without statistics, the first minutes of service would run on bad query plans.
  await sql`analyze ${sql.join(tables.map((table) => sql.table(table)))}`.execute(tx.db);
}

/** Copies every table of a SQLite database in one transaction, and returns the number of rows. */
export async function moveToPostgres(source, url, onProgress) {
  await holdAlone(source);
  const tables = await tablesParentsFirst(source);
  await refuseForeignTables(url, tables);
  let [total, done] = [0, 0];
  for (const table of tables) total += await countRows(source, table);
  const onRows = (count) => onProgress((done += count), total);

  const target = await openDatabase(url);
  let presence;
  try {
    presence = await target.backend.joinServers(() => {});
    if (!presence.alone) throw notEmpty('a server is running on it');
    const copy = () => target.write((tx) => copyTables(source, tx, tables, onRows));
    await target.backend.withoutTimeLimit(copy);
    return done;
  } finally {
    await presence?.leave();
    await target.close();
  }
}
