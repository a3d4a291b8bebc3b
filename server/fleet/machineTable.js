import { notFound } from '../errors.js';
import { listStores } from './storeTable.js';

/** The fields of a Machine, as a fleet file gives them. */
export const MACHINE_FIELDS = [
  'id',
  'storeNumber',
  'accountId',
  'accountName',
  'siteName',
  'timezone',
  'cleaningIntervalHours',
  'territory',
  'openHours',
];

const inService = ({ db }) => db.selectFrom('machines').where('removedAt', 'is', null);

export const listMachines = (source) =>
  inService(source).select(MACHINE_FIELDS).orderBy('id').execute();

export async function requireMachine(source, id, { orRemoved = false } = {}) {
  const machines = orRemoved ? source.db.selectFrom('machines') : inService(source);
  const machine = await machines.select('id').where('id', '=', id).executeTakeFirst();
  if (!machine) throw notFound(`There is no machine ${id}. "vmm machines list" shows them all.`);
}

/** What an import is compared with: every machine, removed ones included, and every store. */
export const readFleet = async ({ db }) => ({
  machines: await db
    .selectFrom('machines')
    .select([...MACHINE_FIELDS, 'removedAt'])
    .execute(),
  stores: await listStores({ db }),
});
