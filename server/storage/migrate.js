import { Migrator, sql } from 'kysely';
import * as accounts from './migrations/001-accounts.js';
import * as machines from './migrations/002-machines.js';
import * as alerts from './migrations/003-alerts.js';
import * as figures from './migrations/004-figures.js';
import * as operations from './migrations/005-operations.js';
import * as stores from './migrations/006-stores.js';
import * as problems from './migrations/007-problems.js';
import * as reports from './migrations/008-reports.js';
import * as teamwork from './migrations/009-teamwork.js';
import * as delivery from './migrations/010-delivery.js';
import * as inbox from './migrations/011-inbox.js';
import * as rates from './migrations/012-rates.js';
import * as channels from './migrations/013-channels.js';
import * as stock from './migrations/014-stock.js';

// A released migration never changes: add the next one.
const MIGRATIONS = {
  '001-accounts': accounts,
  '002-machines': machines,
  '003-alerts': alerts,
  '004-figures': figures,
  '005-operations': operations,
  // Format 2
  '006-stores': stores,
  '007-problems': problems,
  '008-reports': reports,
  '009-teamwork': teamwork,
  '010-delivery': delivery,
  '011-inbox': inbox,
  '012-rates': rates,
  '013-channels': channels,
  // Format 3
  '014-stock': stock,
};

const OPEN_WAIT_MS = 30_000;

const NAMES = Object.keys(MIGRATIONS);

async function runMigrations(db, dialect, onStep) {
  const toMigration = (name) => ({
    up(tx) {
      onStep(name);
      return MIGRATIONS[name].up(tx, dialect, (part) => onStep(name, part));
    },
  });
  const migrations = Object.fromEntries(NAMES.map((name) => [name, toMigration(name)]));
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

// Kysely runs PostgreSQL's migrations in a transaction under a lock, but not SQLite's.
async function runMigrationsAtomically({ db }, onStep) {
  await sql`pragma busy_timeout = ${sql.lit(OPEN_WAIT_MS)}`.execute(db);
  await sql`begin immediate`.execute(db);
  // After a failure the database is closed, which rolls back.
  await runMigrations(db, 'sqlite', onStep);
  await sql`commit`.execute(db);
  await sql`pragma busy_timeout = 0`.execute(db);
}

// Servers that start together wait for the one that is migrating.
async function runMigrationsInTurn({ db, dialect, backend }, onStep) {
  for (const giveUpAt = performance.now() + OPEN_WAIT_MS; ;) {
    try {
      return await backend.withoutTimeLimit(() => runMigrations(db, dialect, onStep));
    } catch (error) {
      if (!backend.isLocked(error) || performance.now() > giveUpAt) throw error;
    }
  }
}

async function appliedMigrations({ db }) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  return (await db.selectFrom('kysely_migration').select('name').execute()).map(({ name }) => name);
}

/** Upgrades in one transaction. `tell(text)` hears how far that is, unless the database is new. */
export async function migrate(database, tell = () => {}) {
  const applied = await appliedMigrations(database);
  if (applied.some((name) => !(name in MIGRATIONS))) {
    throw new Error('a newer version of vmm wrote it. Upgrade vmm, or restore an older backup.');
  }
  const left = NAMES.filter((name) => !applied.includes(name));
  if (left.length === 0) return;
  const say = applied.length > 0 ? tell : () => {};
  const onStep = (name, part = name.replace(/^\d+-/, '')) =>
    say(`  Step ${left.indexOf(name) + 1} of ${left.length}: ${part}`);
  const beganAt = performance.now();
  say('Upgrading the database. If this is interrupted, it stays as it was.');
  await (database.dialect === 'sqlite' ? runMigrationsAtomically : runMigrationsInTurn)(
    database,
    onStep,
  );
  say(`Upgraded the database in ${((performance.now() - beganAt) / 1000).toFixed(1)} s.`);
}
