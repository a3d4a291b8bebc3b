import { hashToken, isTokenOf } from '../users/secrets.js';
import { unauthorized } from '../errors.js';
import { prepared } from '../storage/prepared.js';

// A reporter is `{machineId, hash}` for a machine's own token, or `{accountId}` for a relay's,
// where null means every account.

const selectMachine = prepared((db, param) =>
  db.selectFrom('machines').select('id').where('reportTokenHash', '=', param('hash')),
);

const selectRelay = prepared((db, param) =>
  db.selectFrom('relays').select('accountId').where('tokenHash', '=', param('hash')),
);

export const isRelay = (reporter) => reporter.machineId === undefined;

/** `machine` is its row as the storing transaction sees it, if there is one. */
export function mayReportFor(reporter, machine) {
  if (!machine) return false;
  if (!isRelay(reporter)) return reporter.hash === machine.reportTokenHash;
  return reporter.accountId === null || reporter.accountId === machine.accountId;
}

/**
 * Finds who a token belongs to. Machines' tokens are remembered, which spares each report a read.
 * That is safe because `mayReportFor` checks the token again where the report is stored.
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
