import { sql } from 'kysely';
import { SECOND } from '../../rules/time/units.js';
import { liveSessionIds } from '../users/sessions.js';
import { prepared } from '../storage/prepared.js';
import { Pacer } from './pacer.js';

const selectStampedUsers = (column) =>
  prepared((db, param) =>
    db.selectFrom('users').select('id as userId').where(column, '>', param('since')),
  );
const usersWithAlertChanges = selectStampedUsers('alertsVersion');
const usersWithAccessChanges = selectStampedUsers('accessVersion');

const SAMPLE_SIZE = 200;

const selectChangedAccess = (db, param) =>
  db
    .selectFrom('machineStates as state')
    .crossJoin('machineAccess as access')
    .select('userId')
    .whereRef('access.machineId', '=', 'state.machineId')
    .where('state.version', '>', param('since'));
const someUsersWithMachineChanges = prepared((db, param) =>
  selectChangedAccess(db, param).limit(sql.lit(SAMPLE_SIZE)),
);
const allUsersWithMachineChanges = prepared((db, param) =>
  selectChangedAccess(db, param).distinct(),
);

const usersWithClosedWindows = prepared((db, param) =>
  db
    .selectFrom('alerts')
    .select('userId')
    .where('stage', 'is not', null)
    .where('ringAt', '>', param('from'))
    .where('ringAt', '<=', param('to'))
    .whereRef('ringAt', '>', 'createdAt'),
);

/**
 * Tells connected devices when to sync. It learns of changes only from the database, so it makes
 * no difference whether this server, another or a command made them.
 */
export class EventHub {
  /** By user: a set of `{sessionId, send(event), close()}`. */
  #streams = new Map();
  /** The users who are owed a `machines` event, and when those of the last second got theirs. */
  #owed = new Set();
  #toldAt = new Map();
  #pacer = new Pacer((userId, event) => {
    for (const stream of this.#streams.get(userId) ?? []) stream.send(event);
  });

  constructor(database, { version }) {
    this.database = database;
    this.seen = { alerts: version, machines: version, rings: database.clock.now() };
  }

  get streams() {
    return [...this.#streams.values()].flatMap((streams) => [...streams]);
  }

  /** Returns the function that ends the subscription. */
  subscribe(userId, stream) {
    const streams = this.#streams.get(userId) ?? new Set();
    this.#streams.set(userId, streams.add(stream));
    return () => {
      if (streams.delete(stream) && streams.size === 0) this.#streams.delete(userId);
    };
  }

  #tell(userId, event) {
    if (this.#streams.has(userId)) this.#pacer.add(userId, event);
  }

  #sendAlerts(rows) {
    for (const userId of new Set(rows.map((row) => row.userId))) this.#tell(userId, 'alerts');
  }

  /** The rows that `find(database, {since})` gives for what was committed since it was last asked. */
  async #changes(kind, find) {
    const { version } = await this.database.service();
    const since = this.seen[kind];
    const rows =
      version !== since && this.#streams.size > 0 ? await find(this.database, { since }) : [];
    this.seen[kind] = version;
    return rows;
  }

  async sendAlertChanges() {
    this.#sendAlerts(await this.#changes('alerts', usersWithAlertChanges));
  }

  #usersWithMachineChanges = async (database, values) => {
    // In a busy fleet, the first few changes often concern everyone who is connected.
    const some = await someUsersWithMachineChanges(database, values);
    const found = new Set(some.map(({ userId }) => userId));
    const isKnown = (userId) => found.has(userId) || this.#owed.has(userId);
    const isEnough = some.length < SAMPLE_SIZE || [...this.#streams.keys()].every(isKnown);
    const rows = isEnough ? some : await allUsersWithMachineChanges(database, values);
    return rows.concat(await usersWithAccessChanges(database, values));
  };

  /** A first change goes out at once. More within a second wait for its end. */
  async sendMachineChanges() {
    const rows = await this.#changes('machines', this.#usersWithMachineChanges);
    for (const { userId } of rows) this.#owed.add(userId);
    const now = this.database.clock.now();
    for (const [userId, at] of this.#toldAt)
      if (Math.abs(now - at) >= SECOND) this.#toldAt.delete(userId);
    for (const userId of this.#owed) {
      if (this.#toldAt.has(userId)) continue;
      this.#owed.delete(userId);
      this.#toldAt.set(userId, now);
      this.#tell(userId, 'machines');
    }
  }

  /** A flavor alert may ring once its grouping window closes, which changes no row. */
  async sendClosedWindows() {
    const span = { from: this.seen.rings, to: this.database.clock.now() };
    if (this.#streams.size > 0) this.#sendAlerts(await usersWithClosedWindows(this.database, span));
    this.seen.rings = span.to;
  }

  async closeEndedSessions() {
    const { streams } = this;
    const sessionIds = streams.map(({ sessionId }) => sessionId);
    const live = await liveSessionIds(this.database, sessionIds);
    for (const stream of streams) if (!live.has(stream.sessionId)) stream.close();
  }

  closeAll() {
    this.#pacer.stop();
    for (const stream of this.streams) stream.close();
  }
}
