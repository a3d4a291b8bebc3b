import { setLastCleaned } from '../../rules/detection/interventions.js';
import { toCleaningRecord } from '../../rules/machines/machineRecords.js';
import { handCleaning, handCleaningFault, signedId } from '../../rules/teamwork/teamwork.js';
import { lastCleanedAt } from '../detection/cleaningTable.js';
import { markStale } from '../detection/staleFigures.js';
import { invalidInput, notFound } from '../errors.js';
import { actOn, addSigned, tellColleagues } from './actions.js';
import { isVisibleAt } from './visiblePast.js';

const own = (query, { machineId, userId }, id) =>
  query.where('machineId', '=', machineId).where('id', '=', signedId(userId, id));

const findOwn = (tx, target, id) =>
  own(tx.db.selectFrom('cleanings').selectAll(), target, id).executeTakeFirst();

/** Brings the machine's state and figures into line with a cleaning that came or went. */
async function recount(tx, cleaning) {
  const { machineId } = cleaning;
  const machine = await tx.db
    .selectFrom('machines')
    .select(['id', 'accountSince'])
    .where('id', '=', machineId)
    .executeTakeFirst();
  await markStale(tx, [cleaning]);
  await tellColleagues(tx, [machineId], setLastCleaned(await lastCleanedAt(tx, machine)));
  return toCleaningRecord(cleaning);
}

export const recordCleaning = (database, target, given) =>
  actOn(database, target, async (tx, signature) => {
    const sentBefore = await findOwn(tx, target, given.id);
    if (sentBefore) return toCleaningRecord(sentBefore);
    const fault = handCleaningFault(given.at, tx.now);
    if (fault) throw invalidInput(fault);
    const cleaning = handCleaning(target.machineId, given, signature, tx.now);
    if (!(await isVisibleAt(tx, target, cleaning.at))) {
      throw invalidInput('The machine was not at this store at that time');
    }
    return recount(tx, await addSigned(tx, 'cleanings', 'receivedAt', cleaning));
  });

export const withdrawCleaning = (database, target, id) =>
  actOn(database, target, async (tx) => {
    const cleaning = await findOwn(tx, target, id);
    if (!cleaning || !(await isVisibleAt(tx, target, cleaning.at))) {
      throw notFound('You have recorded no cleaning with this ID');
    }
    if (cleaning.withdrawnAt !== null) return toCleaningRecord(cleaning);
    await own(tx.db.updateTable('cleanings').set({ withdrawnAt: tx.now }), target, id).execute();
    return recount(tx, { ...cleaning, withdrawnAt: tx.now });
  });
