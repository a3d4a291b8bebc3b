import { setTimeout as sleep } from 'node:timers/promises';
import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';

const CHANNEL = 'vmm_changes';
// Each running server holds this advisory lock in shared mode. The number spells "vmm".
const PRESENCE_LOCK = 0x766d6d;
const CONNECT_MS = 5000;
const RECONNECT_MS = 1000;
// A connection that says nothing for this long in mid-query has lost its server.
const SILENCE_MS = 15_000;
const LOCK_TIMEOUT_MS = 1000;
const LOCK_NOT_AVAILABLE = '55P03';

// Times and sums arrive as bigint or numeric, and all of them fit a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const connectionSettings = (connectionString) => ({
  connectionString,
  types,
  keepAlive: true,
  keepAliveInitialDelayMillis: SILENCE_MS,
  connectionTimeoutMillis: CONNECT_MS,
});

/** By statement, since a pooler such as PgBouncer refuses these as parameters of the connection. */
function configureSession(client, lockTimeoutMs) {
  const statements = [
    `set lock_timeout = ${lockTimeoutMs}`,
    // A server that froze or lost its network must not keep the write lock from the others.
    'set idle_in_transaction_session_timeout = 10000',
    'set synchronous_commit = on',
    // Queries here are short, and compiling one to machine code takes longer than running it.
    'set jit = off',
  ];
  return client.query({ text: statements.join('; '), query_timeout: CONNECT_MS });
}

function outageReason({ code = '', message, routine }) {
  if (code === LOCK_NOT_AVAILABLE) return 'The database is locked by another program';
  if (code === '53100') return 'The disk that holds the database is full';
  if (code === '25006') return 'The database cannot be written';
  // SQLSTATE classes for connections, resources, shutdown and I/O; then the socket's own errors.
  const isDown = /^(08(?!P01)|25P03|53|57|58|E[A-Z]+$|EAI_)/.test(code);
  // The driver gives its own connection errors no code.
  const isCut = code === '' && /connection|timeout/i.test(message);
  // PgBouncer calls each of its faults a protocol violation. PostgreSQL's own name a routine.
  const isPoolerFault = code === '08P01' && !routine;
  return isDown || isCut || isPoolerFault ? 'The database cannot be reached' : undefined;
}

// A broken connection also fails the query that is using it, which is where it gets reported.
const ignore = () => {};

async function joinServers(settings, onAnnouncement) {
  let client;
  let hasLeft = false;

  async function connect() {
    client = new pg.Client(settings);
    client.on('error', ignore).on('notification', onAnnouncement);
    await client.connect();
    await configureSession(client, SILENCE_MS);
    const { rows } = await client.query('select pg_try_advisory_lock($1) as alone', [
      PRESENCE_LOCK,
    ]);
    await client.query('select pg_advisory_lock_shared($1)', [PRESENCE_LOCK]);
    await client.query(`listen ${CHANNEL}`);
    client.once('end', reconnect);
    return rows[0].alone;
  }

  // The first server keeps the others waiting until it has recorded the downtime. Losing the
  // connection frees the lock as well.
  const admitOthers = () =>
    client.query('select pg_advisory_unlock($1)', [PRESENCE_LOCK]).catch(ignore);

  async function reconnect() {
    while (!hasLeft) {
      try {
        if (await connect()) await admitOthers();
        return;
      } catch {
        await client.end();
        await sleep(RECONNECT_MS, undefined, { ref: false });
      }
    }
  }

  const leave = () => {
    hasLeft = true;
    return client.end();
  };
  try {
    const alone = await connect();
    return { alone, leave, admitOthers: alone ? admitOthers : undefined };
  } catch (error) {
    await leave();
    throw error;
  }
}

/**
 * Cuts a busy connection that has gone silent, so that its request fails and can be retried. The
 * driver's own query timeout would return it to the pool with its transaction still open.
 * Returns a function that runs slow work, such as a migration, without the limit.
 */
function cutSilentConnections(pool) {
  let limitMs = SILENCE_MS;
  pool.on('connect', ({ connection: { stream } }) => stream.on('timeout', () => stream.destroy()));
  pool.on('acquire', ({ connection }) => connection.stream.setTimeout(limitMs));
  pool.on('release', (error, { connection }) => connection.stream.setTimeout(0));
  return (work) => {
    limitMs = 0;
    return work().finally(() => (limitMs = SILENCE_MS));
  };
}

export function postgresBackend(url) {
  const settings = connectionSettings(url);
  const onConnect = (client) => configureSession(client.on('error', ignore), LOCK_TIMEOUT_MS);
  const pool = new pg.Pool({ ...settings, onConnect }).on('error', ignore);
  return {
    name: 'postgres',
    dialect: new PostgresDialect({ pool }),
    isLocked: (error) => error.code === LOCK_NOT_AVAILABLE,
    outageReason,
    withoutTimeLimit: cutSilentConnections(pool),
    announce: (transaction) => sql`notify ${sql.id(CHANNEL)}`.execute(transaction),
    joinServers: (onAnnouncement) => joinServers(settings, onAnnouncement),
  };
}
