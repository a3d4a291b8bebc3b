import { sql } from 'kysely';
import { clustered, index, required, zero } from './columns.js';
import { addColumns } from './format2.js';

async function rebuildCleanings(db, dialect) {
  await db.schema.dropIndex('cleanings_time').execute();
  await db.schema.alterTable('cleanings').renameTo('oldCleanings').execute();
  await db.schema
    .createTable('cleanings')
    .addColumn('machineId', 'text', (column) => column.notNull().references('machines.id'))
    // What makes it the same cleaning when it is sent again.
    .addColumn('id', 'text', required)
    // The sender's own word, the best time on the server's clock, and how that was found.
    .addColumn('statedAt', 'bigint', required)
    .addColumn('at', 'bigint', required)
    .addColumn('timing', 'text', required)
    .addColumn('receivedAt', 'bigint')
    .addColumn('durationMin', 'integer')
    .addColumn('result', 'text', required)
    // A clock that restarts states the same time again. These tell a new cleaning from a repeat.
    .addColumn('lastSentAt', 'bigint')
    .addColumn('repeats', 'integer')
    // These are set only on one that was recorded by hand. The name outlives its user.
    .addColumn('userId', 'text')
    .addColumn('name', 'text')
    .addColumn('note', 'text')
    .addColumn('withdrawnAt', 'bigint')
    .addPrimaryKeyConstraint('cleanings_id', ['machineId', 'id'])
    .$call(clustered(dialect))
    .execute();
  await sql`insert into cleanings ("machineId", id, "statedAt", at, timing, "durationMin", result)
    select "machineId",
      cast("statedAt" as text) || case when result = 'complete' then '' else '-aborted' end,
      "statedAt", at,
      case when at = "statedAt" then 'stated' else 'corrected' end, "durationMin", result
    from "oldCleanings"`.execute(db);
  await db.schema.dropTable('oldCleanings').execute();
  await index(db, 'cleanings', 'time', ['machineId', 'at']).execute();
}

export async function up(db, dialect) {
  await rebuildCleanings(db, dialect);
  await addColumns(db, 'machineStates', {
    // The relay that last reported for the machine, or null after its own token did.
    relay: 'text',
    // When the machine has its whole allowance of cleanings again.
    cleaningRoomAt: ['bigint', zero],
    // JSON: a wrong clock, warnings and a late backlog. Null for most machines.
    quirks: 'text',
  });
  await addColumns(db, 'relays', {
    lastSeenAt: 'bigint',
    usualGapMs: 'integer',
    silentSince: 'bigint',
  });
  // The part of an outage that the machine's backlog has since accounted for.
  await addColumns(db, 'problems', { accountedFrom: 'bigint', accountedUntil: 'bigint' });
  await addColumns(db, 'service', { graces: 'text', steppedBackFrom: 'bigint' });
  await db.schema.alterTable('service').dropColumn('resumedAt').execute();
}
