import { lookAgain } from '../../rules/detection/interventions.js';
import { noteFault, toNoteRecord } from '../../rules/teamwork/teamwork.js';
import { invalidInput } from '../errors.js';
import { actOn, addSigned, requireAccess, tellColleagues } from './actions.js';
import { visiblePast } from './visiblePast.js';

// Older ones are on the timeline.
const MOST_NOTES = 200;

export async function listNotes(database, target) {
  await requireAccess(database, target.userId, target.machineId);
  const select = await visiblePast(database, target);
  return { notes: (await select('notes', 'at').limit(MOST_NOTES).execute()).map(toNoteRecord) };
}

export async function addNote(database, target, { id, text }) {
  const { machineId, userId } = target;
  await actOn(database, target, async (tx, signature) => {
    const fault = noteFault(text);
    if (fault) throw invalidInput(fault);
    const sentBefore = await tx.db
      .selectFrom('notes')
      .select('id')
      .where((eb) => eb.and({ machineId, userId, id }))
      .executeTakeFirst();
    if (sentBefore) return;
    await addSigned(tx, 'notes', 'at', { machineId, id, at: tx.now, text, ...signature });
    await tellColleagues(tx, [machineId], lookAgain);
  });
  return listNotes(database, target);
}
