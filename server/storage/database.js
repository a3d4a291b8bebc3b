import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, sql } from 'kysely';
import { LARGEST_SKEW, systemClock } from '../clock.js';
import { invalidInput, Refusal, unavailable } from '../errors.js';
import { migrate } from './migrate.js';
import { prepared } from './prepared.js';

const LOCK_RETRY_MS = 10;

// The first statement of every write. It takes the one write lock, so versions commit in order.
const beginWrite = prepared((db, param) =>
  db
    .updateTable('service')
    .set({
      version: sql`version + 1`,
      writtenAt: sql`case when "writtenAt" - ${param('now')} between 0 and ${sql.lit(LARGEST_SKEW)}
        then "writtenAt" else ${param('now')} end`,
    })
    .returningAll(),
);

const readService = prepared((db) => db.selectFrom('service').selectAll());

/**
 * The database. Read through `db`; change it only inside `write`. Emits `announced` after a commit
 * that clients should hear of at once.
 */
class Database extends EventEmitter {
  #lastWrite = Promise.resolve();
  /** The refusal that the last write met, if the database was unavailable. */
  #outage;
  #isClosed = false;
  #kept = {};
  /** The version of the last commit that was made through this object. */
  #ownVersion;

  constructor(backend, { clock, lockWaitMs }) {
    super();
    this.db = new Kysely({ dialect: backend.dialect });
    Object.assign(this, { backend, dialect: backend.name, clock, lockWaitMs });
    /** The source for prepared reads of many rows, which then run beside the thread that serves. */
    this.bulk = { db: this.db, dialect: this.dialect, readAside: backend.readAside };
  }

  /** Lets a prepared read skip the queue for SQLite's connection while that is free. */
  get runAtOnce() {
    return this.backend.isIdle?.() ? this.backend.runAtOnce : undefined;
  }

  /** The one row of facts about the whole service, its `version` and `epoch` among them. */
  async service() {
    return (await readService(this))[0];
  }

  /**
   * Runs `work(tx)` as the only writer and resolves once the commit is durable. `tx` has `db`,
   * `now`, the `version` to stamp on changed rows, `service`, `announce()` and `kept`, an object
   * that lasts from write to write, until one fails or another program has written.
   * `work` must use `tx.db`, never the database's own `db`, and wait for nothing but the database.
   */
  async write(work) {
    const giveUpAt = performance.now() + this.lockWaitMs;
    const attempt = { began: false, announced: false };
    try {
      const result = await this.#inTurn(() => this.#commitOnceUnlocked(work, attempt, giveUpAt));
      this.#outage = undefined;
      await attempt.flushed;
      if (attempt.announced) this.emit('announced');
      return result;
    } catch (error) {
      this.#outage = error?.code === 'unavailable' ? error : undefined;
      throw error;
    }
  }

  /** Resolves once every commit that a read could have seen is durable. */
  async flushed() {
    await this.backend.flusher?.settled();
  }

  /** The job that keeps SQLite's log short. */
  async checkpoint() {
    await this.backend.checkpoint?.((task) => this.#inTurn(task));
  }

  #inTurn(task) {
    const result = this.#lastWrite.then(task);
    this.#lastWrite = result.catch(() => {});
    return result;
  }

  async #commitOnceUnlocked(work, attempt, giveUpAt) {
    const { flusher } = this.backend;
    if (flusher?.fault) throw flusher.fault;
    // Each try at a dead database takes seconds, so a queue of them would only grow.
    if (this.#outage && performance.now() >= giveUpAt) throw this.#outage;
    for (;;) {
      try {
        const result = await this.db.transaction().execute((db) => this.#run(db, work, attempt));
        this.#ownVersion = attempt.version;
        attempt.flushed = flusher?.flush();
        return result;
      } catch (error) {
        if (attempt.began || !this.backend.isLocked(error)) throw this.explain(error);
        if (performance.now() >= giveUpAt) throw this.explain(error);
        await sleep(LOCK_RETRY_MS);
      }
    }
  }

  async #run(db, work, attempt) {
    const source = { db, dialect: this.dialect, runAtOnce: this.backend.runAtOnce };
    const [service] = await beginWrite(source, { now: this.clock.now() });
    attempt.began = true;
    const announce = () => (attempt.announced = true);
    const { version, writtenAt: now } = service;
    if (version - 1 !== this.#ownVersion) this.#kept = {};
    [this.#ownVersion, attempt.version] = [undefined, version];
    const result = await work({ ...source, service, version, now, announce, kept: this.#kept });
    if (attempt.announced) await this.backend.announce(db);
    return result;
  }

  /** Turns a passing database fault into a clear refusal, and returns any other error as it is. */
  explain(error) {
    if (error instanceof Refusal) return error;
    const reason = this.#isClosed ? 'The server is stopping' : this.backend.outageReason(error);
    return reason ? unavailable(reason, error) : error;
  }

  async close() {
    this.#isClosed = true;
    await this.#lastWrite;
    await this.backend.close?.();
    await this.db.destroy();
  }
}

export const isPostgresUrl = (location) => /^postgres(ql)?:\/\//.test(location);

// Each driver is loaded only when it is used, to spare memory and start-up time.
async function openBackend(location) {
  if (isPostgresUrl(location)) return (await import('./postgres.js')).postgresBackend(location);
  if (location.includes('://')) throw new Error('it must be a file path or a postgres:// URL');
  return (await import('./sqlite.js')).sqliteBackend(location);
}

/** Opens a SQLite path or a `postgres://` URL, and brings its tables up to date. */
export async function openDatabase(
  location,
  { clock = systemClock, lockWaitMs = 5000, onUpgrade } = {},
) {
  let database;
  try {
    database = new Database(await openBackend(location), { clock, lockWaitMs });
    await migrate(database, onUpgrade);
    return database;
  } catch (error) {
    await database?.close();
    // A URL may hold a password.
    const name = location.includes('://') ? 'the database' : `the database ${location}`;
    throw invalidInput(`Cannot open ${name}: ${error.message || error.code}`);
  }
}
