import { closeSync, openSync } from 'node:fs';
import Database from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { LogFlusher } from './logFlusher.js';
import { SideConnection } from './sideConnection.js';
import { statementsOf } from './statements.js';

const OPEN_WAIT_MS = 5000;
// With a long log, a page that changed many times is copied to the main file only once.
const LONG_LOG_PAGES = 8000;

const OUTAGES = {
  SQLITE_BUSY: 'The database is locked by another program',
  SQLITE_FULL: 'The disk that holds the database is full',
  SQLITE_IOERR: 'The disk that holds the database is full or failing',
  SQLITE_READONLY: 'The database cannot be written',
  SQLITE_CANTOPEN: 'The database cannot be opened',
};
const mainCode = (error) => /^SQLITE_[A-Z]+/.exec(error.code)?.[0];

function openFile(path) {
  // SQLite would create the file readable by everyone, and gives its side files the same mode.
  closeSync(openSync(path, 'a', 0o600));
  const file = new Database(path, { timeout: OPEN_WAIT_MS });
  file.pragma('journal_mode = WAL');
  // A server checkpoints well before this, on another thread.
  file.pragma(`wal_autocheckpoint = ${4 * LONG_LOG_PAGES}`);
  // The LogFlusher makes each commit durable. SQLite still flushes around its checkpoints.
  file.pragma('synchronous = NORMAL');
  file.pragma('fullfsync = ON');
  file.pragma('foreign_keys = ON');
  // A statement that writes many rows keeps an undo log, which would otherwise spill to a file.
  file.pragma('temp_store = MEMORY');
  // Waiting inside SQLite would stop the whole process, so `write` waits between tries instead.
  file.pragma('busy_timeout = 0');
  return file;
}

export function sqliteBackend(path) {
  const file = openFile(path);
  const statements = statementsOf(file);
  // Reading opens the log, which lies beside the file that any link points to.
  file.pragma('schema_version');
  const [{ file: realPath }] = file.pragma('database_list');
  const flusher = new LogFlusher(`${realPath}-wal`);
  const side = new SideConnection(realPath);
  const database = {
    prepare: (sql) => statements.memo(sql),
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
  };
  return {
    name: 'sqlite',
    dialect: new SqliteDialect({ database }),
    isLocked: (error) => mainCode(error) === 'SQLITE_BUSY',
    outageReason: (error) => OUTAGES[mainCode(error)],
    isIdle: () => !file.inTransaction,
    /** For a transaction, which has the one connection to itself, or for a read between two. */
    runAtOnce(sql, parameters) {
      const statement = statements.memo(sql);
      if (statement.reader) return statement.all(parameters);
      statement.run(...parameters);
      return [];
    },
    readAside: (sql, parameters) => side.read(sql, parameters),
    flusher,
    /** The second pass copies only what came during the first, and lets the log start afresh. */
    async checkpoint(whileNoneWrites) {
      const [{ log, checkpointed }] = file.pragma('wal_checkpoint(NOOP)');
      if (log - checkpointed < LONG_LOG_PAGES) return;
      await side.checkpoint();
      await whileNoneWrites(() => side.checkpoint());
    },
    close: () => Promise.all([flusher.close(), side.close()]),
    // One file has one server, and it polls for what commands change.
    announce: async () => {},
    joinServers: async () => ({ alone: true, leave: async () => {} }),
  };
}
