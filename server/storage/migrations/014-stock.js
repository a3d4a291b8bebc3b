import { index, partOf, required, zero } from './columns.js';
import { insertAll, pagesBy } from './format2.js';

// Nearly every report changes levels, and few change the rest of a slot. Without that rest, a
// machine's row is a quarter of the size, and a commit writes fewer pages.

const ofMachine = (column) => partOf('machines.id')(column).primaryKey();

async function createTables(db) {
  await db.schema
    .createTable('machineStates')
    .addColumn('machineId', 'text', ofMachine)
    .addColumn('version', 'bigint', required)
    .addColumn('nextDeadline', 'bigint')
    .addColumn('score', 'integer', zero)
    .addColumn('firstHeartbeat', 'bigint')
    .addColumn('lastHeartbeat', 'bigint')
    .addColumn('onlineSince', 'bigint')
    .addColumn('inServiceSince', 'bigint', zero)
    .addColumn('lastCleanedAt', 'bigint')
    .addColumn('cleaningRoomAt', 'bigint', zero)
    .addColumn('updatedAt', 'bigint')
    .addColumn('relay', 'text')
    .addColumn('levels', 'text')
    .addColumn('memory', 'text')
    .addColumn('quirks', 'text')
    .execute();

  // JSON: each slot's flavor, expiry and par.
  await db.schema
    .createTable('machineStock')
    .addColumn('machineId', 'text', ofMachine)
    .addColumn('stock', 'text', required)
    .execute();
}

// Format 2 had one list: flavor, level, expiry and par, eight times over.
const isLevel = (value, at) => at % 4 === 1;
const isStock = (value, at) => !isLevel(value, at);
const pick = (slots, isWanted) => slots && JSON.stringify(JSON.parse(slots).filter(isWanted));

export async function up(db) {
  // Shrinking the rows in place would leave them spread over as many pages as before.
  await db.schema.alterTable('machineStates').renameTo('wideStates').execute();
  await createTables(db);
  for await (const rows of pagesBy('machineId', db.selectFrom('wideStates').selectAll())) {
    const states = rows.map(({ slots, ...state }) => ({ ...state, levels: pick(slots, isLevel) }));
    const stock = rows
      .filter(({ slots }) => slots !== null)
      .map(({ machineId, slots }) => ({ machineId, stock: pick(slots, isStock) }));
    await insertAll(db, 'machineStates', states);
    await insertAll(db, 'machineStock', stock);
  }
  await db.schema.dropTable('wideStates').execute();
  await index(db, 'machineStates', 'deadline', ['nextDeadline']).execute();
  await index(db, 'machineStates', 'version', ['version']).execute();
}
