import { sql } from 'kysely';
import { liveSessionIds } from '../access/sessions.js';
import { prepared } from '../storage/prepared.js';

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

  constructor(store, { version }) {
    this.store = store;
    this.seen = { alerts: version, machines: version, rings: store.clock.now() };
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

  #send(event, rows) {
    for (const userId of new Set(rows.map((row) => row.userId))) {
      for (const stream of this.#streams.get(userId) ?? []) stream.send(event);
    }
  }

  async #sendChanges(event, queries) {
    const { version } = await this.store.service();
    const since = this.seen[event];
    if (version !== since && this.#streams.size > 0) {
      const found = [];
      for (const query of queries) found.push(await query(this.store, { since }));
      this.#send(event, found.flat());
    }
    this.seen[event] = version;
  }

  sendAlertChanges() {
    return this.#sendChanges('alerts', [usersWithAlertChanges]);
  }

  sendMachineChanges() {
    // In a busy fleet, the first few changes often concern everyone who is connected.
    const usersWithMachineChanges = async (store, values) => {
      const some = await someUsersWithMachineChanges(store, values);
      const found = new Set(some.map(({ userId }) => userId));
      const isEnough =
        some.length < SAMPLE_SIZE || [...this.#streams.keys()].every((id) => found.has(id));
      return isEnough ? some : allUsersWithMachineChanges(store, values);
    };
    return this.#sendChanges('machines', [usersWithMachineChanges, usersWithAccessChanges]);
  }

  /** A flavor alert may ring once its grouping window closes, which changes no row. */
  async sendClosedWindows() {
    const span = { from: this.seen.rings, to: this.store.clock.now() };
    if (this.#streams.size > 0)
      this.#send('alerts', await usersWithClosedWindows(this.store, span));
    this.seen.rings = span.to;
  }

  async closeEndedSessions() {
    const { streams } = this;
    const sessionIds = streams.map(({ sessionId }) => sessionId);
    const live = await liveSessionIds(this.store, sessionIds);
    for (const stream of streams) if (!live.has(stream.sessionId)) stream.close();
  }

  closeAll() {
    for (const stream of this.streams) stream.close();
  }
}
