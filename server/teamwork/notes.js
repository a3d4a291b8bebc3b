import { lookAgain } from '../../rules/detection/interventions.js';
import { noteFault, noteTime, toNoteRecord } from '../../rules/teamwork/teamwork.js';
import { invalidInput } from '../errors.js';
import { actOn, addSigned, requireAccess, tellColleagues } from './actions.js';
import { visiblePast, visibleTimes } from './visiblePast.js';

// Older ones are on the timeline.
const MOST_NOTES = 200;

export async function listNotes(database, target) {
  await requireAccess(database, target.userId, target.machineId);
  const select = await visiblePast(database, target);
  return { notes: (await select('notes', 'at').limit(MOST_NOTES).execute()).map(toNoteRecord) };
}

export async function addNote(database, target, { id, text, at: writtenAt }) {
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
    // It never goes back into the past of a store that the user cannot see.
    const at = Math.max(noteTime(writtenAt, tx.now), (await visibleTimes(tx, target)).at(-1).from);
    await addSigned(tx, 'notes', 'receivedAt', {
      machineId,
      id,
      at,
      receivedAt: tx.now,
      text,
      ...signature,
    });
    await tellColleagues(tx, [machineId], lookAgain);
  });
  return listNotes(database, target);
}
