import { clustered, index, partOf, primary, required, zero } from './columns.js';

async function createMachines(db, dialect) {
  await db.schema
    .createTable('machines')
    .addColumn('id', 'text', primary)
    .addColumn('storeNumber', 'text', required)
    .addColumn('accountId', 'text', required)
    .addColumn('accountName', 'text', required)
    .addColumn('siteName', 'text', required)
    .addColumn('timezone', 'text', required)
    .addColumn('cleaningIntervalHours', 'integer', required)
    // A removed machine keeps its row, for its cleaning log, and loses its secrets.
    .addColumn('accessCodeHash', 'text')
    .addColumn('reportTokenHash', 'text', (column) => column.unique())
    .addColumn('removedAt', 'bigint')
    .$call(clustered(dialect))
    .execute();

  await db.schema
    .createTable('machineStates')
    .addColumn('machineId', 'text', (column) => partOf('machines.id')(column).primaryKey())
    .addColumn('version', 'bigint', required)
    .addColumn('nextDeadline', 'bigint')
    .addColumn('score', 'integer', zero)
    .addColumn('firstHeartbeat', 'bigint')
    .addColumn('lastHeartbeat', 'bigint')
    .addColumn('onlineSince', 'bigint')
    .addColumn('lastCleanedAt', 'bigint')
    .addColumn('updatedAt', 'bigint')
    .addColumn('slots', 'text')
    .addColumn('memory', 'text')
    .execute();
  await index(db, 'machineStates', 'deadline', ['nextDeadline']).execute();
  await index(db, 'machineStates', 'version', ['version']).execute();
}

async function createAccess(db, dialect) {
  await db.schema
    .createTable('machineAccess')
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('machineId', 'text', partOf('machines.id'))
    .addColumn('watched', 'integer', required)
    .addColumn('muted', 'integer', required)
    .addColumn('addedAt', 'bigint', required)
    .addColumn('byCode', 'integer', required)
    .addColumn('version', 'bigint', required)
    .addPrimaryKeyConstraint('machineAccess_key', ['userId', 'machineId'])
    .$call(clustered(dialect))
    .execute();
  await index(db, 'machineAccess', 'machine', ['machineId']).execute();

  await db.schema
    .createTable('revocations')
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('machineId', 'text', required)
    .addColumn('version', 'bigint', required)
    .addPrimaryKeyConstraint('revocations_key', ['userId', 'machineId'])
    .$call(clustered(dialect))
    .execute();
}

async function createHistory(db, dialect) {
  await db.schema
    .createTable('cleanings')
    .addColumn('machineId', 'text', (column) => column.notNull().references('machines.id'))
    // The machine's own word, and that time on the server's clock.
    .addColumn('statedAt', 'bigint', required)
    .addColumn('at', 'bigint', required)
    .addColumn('durationMin', 'integer')
    .addColumn('result', 'text', required)
    .addPrimaryKeyConstraint('cleanings_key', ['machineId', 'statedAt'])
    .$call(clustered(dialect))
    .execute();
  await index(db, 'cleanings', 'time', ['machineId', 'at']).execute();

  // An outage has slot 0; slots 1 to 8 are spells of holding expired flavor.
  await db.schema
    .createTable('spells')
    .addColumn('machineId', 'text', partOf('machines.id'))
    .addColumn('slot', 'integer', required)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint')
    .addPrimaryKeyConstraint('spells_key', ['machineId', 'slot', 'startedAt'])
    .$call(clustered(dialect))
    .execute();

  await db.schema
    .createTable('downtimes')
    .addColumn('startedAt', 'bigint', primary)
    .addColumn('endedAt', 'bigint', required)
    .execute();
}

export async function up(db, dialect) {
  await createMachines(db, dialect);
  await createAccess(db, dialect);
  await createHistory(db, dialect);
}
