import { summaryAlertIds } from '../alerts/offerTable.js';
import { preparedForList } from '../storage/prepared.js';

const selectLive = preparedForList((db, ids, param) =>
  db
    .selectFrom('alerts')
    .select('id')
    .where('id', 'in', ids)
    .where('userId', '=', param('userId'))
    .where('stage', 'is not', null)
    .limit(1),
);

/** Of a device's `{id, summaryId}`, the IDs of those with an alert that is still open and unread. */
export async function currentIds(database, userId, notifications) {
  const current = [];
  for (const { id, summaryId } of notifications) {
    const members = summaryId ? await summaryAlertIds(database, userId, summaryId) : [];
    const alertIds = /^\d{1,15}$/.test(id) ? [Number(id), ...members] : members;
    if ((await selectLive(database, alertIds, { userId })).length > 0) current.push(id);
  }
  return current;
}
