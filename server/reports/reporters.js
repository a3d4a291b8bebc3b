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
  #machineIds = new Map();

  constructor(database) {
    this.database = database;
  }

  async find(token) {
    const hash = hashToken(token);
    if (!isTokenOf('relay', token)) {
      return { machineId: this.#machineIds.get(hash) ?? (await this.#lookUpMachine(hash)), hash };
    }
    const [relay] = await selectRelay(this.database, { hash });
    if (!relay) throw unauthorized('machine or relay');
    return relay;
  }

  /** After anything was refused: throws if the real cause is that the token has been replaced. */
  async recheck(reporter) {
    if (!isRelay(reporter)) await this.#lookUpMachine(reporter.hash);
  }

  async #lookUpMachine(hash) {
    this.#machineIds.delete(hash);
    const [machine] = await selectMachine(this.database, { hash });
    if (!machine) throw unauthorized('machine or relay');
    this.#machineIds.set(hash, machine.id);
    return machine.id;
  }
}
