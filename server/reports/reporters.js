import { hashToken, isTokenOf } from '../users/secrets.js';
import { isRelay } from '../detection/senders.js';
import { unauthorized } from '../errors.js';
import { prepared } from '../storage/prepared.js';

const selectMachine = prepared((db, param) =>
  db.selectFrom('machines').select('id').where('reportTokenHash', '=', param('hash')),
);

const selectRelay = prepared((db, param) =>
  db
    .selectFrom('relays')
    .select(['name', 'accountId', 'lastSeenAt'])
    .where('tokenHash', '=', param('hash')),
);

/**
 * Finds the sender that a token belongs to. Machines' tokens are remembered, which spares each report a read.
 * That is safe because the token is checked again where the report is stored.
 */
export class Reporters {
  #machines = new Map();

  constructor(database) {
    this.database = database;
  }

  async find(token) {
    if (!isTokenOf('relay', token)) return this.#machines.get(token) ?? this.#lookUpMachine(token);
    const [relay] = await selectRelay(this.database, { hash: hashToken(token) });
    if (!relay) throw unauthorized('machine or relay');
    return relay;
  }

  /** After anything was refused: throws if the real cause is that the token has been replaced. */
  async recheck(reporter) {
    if (!isRelay(reporter)) await this.#lookUpMachine(reporter.token);
  }

  async #lookUpMachine(token) {
    this.#machines.delete(token);
    const hash = hashToken(token);
    const [machine] = await selectMachine(this.database, { hash });
    if (!machine) throw unauthorized('machine or relay');
    const reporter = { machineId: machine.id, hash, token };
    this.#machines.set(token, reporter);
    return reporter;
  }
}
