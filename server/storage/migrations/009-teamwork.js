import { sql } from 'kysely';
import { clustered, index, partOf, required } from './columns.js';

// Each row keeps its author's name, which outlives the user.
const signedTable = (db, dialect, name) =>
  db.schema
    .createTable(name)
    .addColumn('machineId', 'text', partOf('machines.id'))
    .addColumn('id', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('name', 'text', required)
    .addPrimaryKeyConstraint(`${name}_key`, ['machineId', 'userId', 'id'])
    .$call(clustered(dialect));

export async function up(db, dialect) {
  await signedTable(db, dialect, 'claims')
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint')
    .addColumn('endedBy', 'text')
    .execute();
  await index(db, 'claims', 'open', ['machineId', 'startedAt'])
    .where(sql`"endedAt" is null`)
    .execute();

  // While a pause lasts, `endedAt` is its planned end.
  await signedTable(db, dialect, 'pauses')
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint', required)
    .addColumn('reason', 'text', required)
    .execute();

  await signedTable(db, dialect, 'notes')
    .addColumn('at', 'bigint', required)
    .addColumn('receivedAt', 'bigint', required)
    .addColumn('text', 'text', required)
    .execute();
  await index(db, 'notes', 'time', ['machineId', 'at']).execute();
}
