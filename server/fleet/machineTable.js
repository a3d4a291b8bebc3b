import { notFound } from '../errors.js';

/** The fields of a Machine, as a fleet file gives them. */
export const MACHINE_FIELDS = [
  'id',
  'storeNumber',
  'accountId',
  'accountName',
  'siteName',
  'timezone',
  'cleaningIntervalHours',
];

const inService = ({ db }) => db.selectFrom('machines').where('removedAt', 'is', null);

export const listMachines = (source) =>
  inService(source).select(MACHINE_FIELDS).orderBy('id').execute();

export async function requireMachine(source, id) {
  const machine = await inService(source).select('id').where('id', '=', id).executeTakeFirst();
  if (!machine) throw notFound(`There is no machine ${id}. "vmm machines list" shows them all.`);
}

export async function requireAccount(source, accountId) {
  const rows = await inService(source)
    .select('accountId')
    .distinct()
    .orderBy('accountId')
    .execute();
  const known = rows.map((row) => row.accountId);
  if (known.includes(accountId)) return;
  const hint = known.length > 0 ? ` The IDs include: ${known.slice(0, 20).join(', ')}` : '';
  throw notFound(`No machine has the account ID ${accountId}.${hint}`);
}

/** The IDs that `{account}` or `{machine}` picks, or else all. */
export async function machineIdsIn(source, { account, machine }) {
  if (machine !== undefined) {
    await requireMachine(source, machine);
    return [machine];
  }
  if (account !== undefined) await requireAccount(source, account);
  const rows = await inService(source)
    .select('id')
    .$if(account !== undefined, (query) => query.where('accountId', '=', account))
    .orderBy('id')
    .execute();
  return rows.map(({ id }) => id);
}
