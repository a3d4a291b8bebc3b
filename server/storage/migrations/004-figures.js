import { sql } from 'kysely';
import { clustered, index, partOf, required } from './columns.js';

export async function up(db, dialect) {
  // One machine's tallies for 8 local days. They can always be worked out again from its events.
  await db.schema
    .createTable('tallyBlocks')
    .addColumn('machineId', 'text', partOf('machines.id'))
    .addColumn('block', 'integer', required)
    .addColumn('tallies', 'text', required)
    .addPrimaryKeyConstraint('tallyBlocks_key', ['machineId', 'block'])
    .$call(clustered(dialect))
    .execute();

  // Machines whose events changed, at `since` or later, after their tallies were stored.
  await db.schema
    .createTable('staleTallies')
    .addColumn('machineId', 'text', (column) => partOf('machines.id')(column).primaryKey())
    .addColumn('since', 'bigint', required)
    .$call(clustered(dialect))
    .execute();

  // What held until a change of interval, or until a removal, which also ends a `firstHeartbeat`.
  await db.schema
    .createTable('pastSchedules')
    .addColumn('machineId', 'text', partOf('machines.id'))
    .addColumn('version', 'bigint', required)
    .addColumn('endedAt', 'bigint', required)
    .addColumn('intervalHours', 'integer', required)
    .addColumn('firstHeartbeat', 'bigint')
    .addPrimaryKeyConstraint('pastSchedules_key', ['machineId', 'version'])
    .$call(clustered(dialect))
    .execute();

  // The spells that tallies leave out: those still open, and those longer than a week.
  await index(db, 'spells', 'untallied', ['machineId', 'endedAt'])
    .where(sql`("endedAt" is null or "endedAt" - "startedAt" > 604800000)`)
    .execute();
  await index(db, 'machines', 'store', ['accountId', 'storeNumber']).execute();
}
