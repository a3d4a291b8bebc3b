import { sql } from 'kysely';
import { TIMELINE_PAGE, timelinePage, toPosition } from '../../rules/teamwork/timeline.js';
import { requireAccess } from './actions.js';
import { visiblePast } from './visiblePast.js';

export const REALLY_HAPPENED = sql`coalesce("endedBy", '') <> 'retracted'`;

export async function readTimeline(database, target, cursor) {
  await requireAccess(database, target.userId, target.machineId);
  const select = await visiblePast(database, target);
  const position = toPosition(cursor);
  const read = (table, column, condition = sql`true`) =>
    select(table, column)
      .where(column, '<=', position.at)
      .where(condition)
      .limit(position.skip + TIMELINE_PAGE + 1)
      .execute();
  const rowsByKind = {
    note: await read('notes', 'at'),
    cleaning: await read('cleanings', 'at', sql`"userId" is not null`),
    pause: await read('pauses', 'startedAt'),
    claim: await read('claims', 'startedAt'),
    problem: await read('problems', 'startedAt', REALLY_HAPPENED),
  };
  return timelinePage(rowsByKind, position);
}
