import { index, partOf, primary, required, zero } from './columns.js';
import { addColumns, rowId } from './format2.js';

export async function up(db, dialect) {
  await db.schema
    .createTable('stores')
    .addColumn('id', rowId(dialect), primary)
    .addColumn('accountId', 'text', required)
    .addColumn('accountName', 'text', required)
    .addColumn('storeNumber', 'text', required)
    .addColumn('territory', 'text')
    .addColumn('openHours', 'text')
    .addUniqueConstraint('stores_name', ['accountId', 'storeNumber'])
    .execute();

  // An event belongs to the placement whose times enclose it. A machine's first starts at 0.
  await db.schema
    .createTable('placements')
    .addColumn('id', rowId(dialect), primary)
    .addColumn('machineId', 'text', partOf('machines.id'))
    .addColumn('storeId', 'bigint', partOf('stores.id'))
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint')
    .addColumn('siteName', 'text', required)
    .addColumn('timezone', 'text', required)
    .addColumn('cleaningIntervalHours', 'integer', required)
    .addColumn('openHours', 'text')
    .execute();
  await index(db, 'placements', 'machine', ['machineId', 'startedAt']).execute();
  await index(db, 'placements', 'store', ['storeId']).execute();

  // A machine's row repeats where it is now, so that a report or a sync needs no join.
  await addColumns(db, 'machines', {
    storeId: 'bigint',
    territory: 'text',
    openHours: 'text',
    // When it came to its present account, which sees nothing from before.
    accountSince: ['bigint', zero],
  });
  await addColumns(db, 'machineAccess', { mutedUntil: 'bigint' });
  await addColumns(db, 'users', { name: 'text' });
}
