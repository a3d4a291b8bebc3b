import { territoryKey } from '../../rules/access/grants.js';
import { invalidInput, notFound } from '../errors.js';
import { groupBy } from '../groupBy.js';
import { accountIdFor, bareNumber, storeName } from './names.js';
import { listStores } from './storeTable.js';

const HINTS_SHOWN = 20;

const hint = (label, names) =>
  names.length === 0
    ? ''
    : ` The ${label} include: ${names.sort().slice(0, HINTS_SHOWN).join(', ')}`;

/** Finds accounts, stores and territories as people name them, or says why it cannot. */
class Directory {
  constructor(stores) {
    this.accountNames = new Map(stores.map((store) => [store.accountId, store.accountName]));
    this.idsByName = groupBy(this.accountNames, ([, name]) => accountIdFor(name));
    this.storesByNumber = groupBy(stores, ({ storeNumber }) => bareNumber(storeNumber));
    this.territories = new Map(stores.map(({ territory }) => [territoryKey(territory), territory]));
    this.territories.delete(null);
  }

  #accountIds(text) {
    if (this.accountNames.has(text)) return [text];
    const named = this.idsByName.get(accountIdFor(text))?.map(([id]) => id);
    return named ?? [accountIdFor(text)].filter((id) => this.accountNames.has(id));
  }

  hasAccount(text) {
    return this.#accountIds(text).length > 0;
  }

  /** The ID of the account that has this ID or name. */
  account(text) {
    const ids = this.#accountIds(text);
    if (ids.length === 1) return ids[0];
    if (ids.length > 1) {
      throw invalidInput(`Several accounts are named ${text}. Give its ID: ${ids.join(' or ')}`);
    }
    const known = hint('IDs', [...this.accountNames.keys()]);
    throw notFound(`No machine has the account ID ${text}.${known}`);
  }

  /** The account may be left out and the number reformatted, as long as only one store fits. */
  store(account, typed) {
    const accountId = account === undefined ? undefined : this.account(account);
    const numbered = (number) =>
      (this.storesByNumber.get(bareNumber(number)) ?? []).filter(
        (store) => store.accountId === (accountId ?? store.accountId),
      );
    const number = numbered(typed).length > 0 ? typed : typed.replace(/^(store)? ?#? ?/i, '');
    const alike = numbered(number);
    const exact = accountId && alike.find(({ storeNumber }) => storeNumber === number);
    if (exact || alike.length === 1) return exact || alike[0];
    if (alike.length > 1) {
      const names = alike.slice(0, HINTS_SHOWN).map(storeName).join(' or ');
      throw invalidInput(`Store ${typed} could be ${names}. Give its account and exact number.`);
    }
    const owner = accountId ? `${this.accountNames.get(accountId)} has` : 'There is';
    throw notFound(`${owner} no store ${typed}. "vmm machines list" shows the stores.`);
  }

  territory(name) {
    const territory = this.territories.get(territoryKey(name));
    if (territory) return territory;
    const known = hint('territories', [...this.territories.values()]);
    const advice = " Territories come from the fleet file's territory column.";
    throw notFound(`No store is in the territory ${name}.${known || advice}`);
  }
}

export const readDirectory = async (source) => new Directory(await listStores(source));
