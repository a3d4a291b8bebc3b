import { sql } from 'kysely';
import { index, partOf, primary, required, zero } from './columns.js';
import { addColumns, insertAll, pagesBy, rowId } from './format2.js';

const HOUR = 3_600_000;

const createProblems = (db, dialect) =>
  db.schema
    .createTable('problems')
    .addColumn('id', rowId(dialect), primary)
    .addColumn('machineId', 'text', partOf('machines.id'))
    .addColumn('type', 'text', required)
    .addColumn('slot', 'integer')
    .addColumn('flavorName', 'text')
    .addColumn('expiresAt', 'bigint')
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint')
    .addColumn('endedBy', 'text')
    .addColumn('clearsAt', 'bigint')
    .execute();

// Format 1 kept past outages (slot 0) and expired slots as spells.
const copyPastSpells = (db) =>
  sql`insert into problems (id, "machineId", type, slot, "startedAt", "endedAt", "endedBy")
    select row_number() over (order by "machineId", slot, "startedAt"), "machineId",
      case when slot = 0 then 'offline' else 'flavor_expired' end, nullif(slot, 0),
      "startedAt", "endedAt", 'fixed'
    from spells where "endedAt" is not null`.execute(db);

// It kept open conditions in each machine's `memory`, with no start but that of a spell.
function openProblemsOf(row, alerts) {
  const [, , open, openSpells] = JSON.parse(row.memory);
  const slots = JSON.parse(row.slots ?? '[]');
  const dueAt = (row.lastCleanedAt ?? row.firstHeartbeat) + row.cleaningIntervalHours * HOUR;
  return open.map(({ type, slot, clearsAt }) => {
    const [flavorName = null, , expiry] = slot === null ? [] : slots.slice((slot - 1) * 4);
    const expiresAt = expiry ? Date.parse(expiry) : null;
    const tellsOfIt = ({ conditions }) =>
      JSON.parse(conditions).some((each) => each.open && each.type === type && each.slot === slot);
    const knownStart = {
      offline: openSpells[0],
      cleaning_due: dueAt,
      cleaning_overdue: dueAt + 4 * HOUR,
      flavor_expired: openSpells[slot] ?? expiresAt,
      flavor_expiring: expiresAt && expiresAt - 48 * HOUR,
    }[type];
    const startedAt = knownStart ?? alerts.find(tellsOfIt)?.createdAt ?? row.updatedAt;
    return { machineId: row.id, type, slot, flavorName, expiresAt, startedAt, clearsAt };
  });
}

async function copyOpenConditions(db) {
  let { lastId } = await db
    .selectFrom('problems')
    .select(sql`coalesce(max(id), 0)`.as('lastId'))
    .executeTakeFirst();
  const machines = db
    .selectFrom('machines')
    .innerJoin('machineStates', 'machineId', 'id')
    .select(['id', 'cleaningIntervalHours', 'memory', 'slots'])
    .select(['firstHeartbeat', 'lastCleanedAt', 'updatedAt'])
    .where('memory', 'like', '%"type"%');
  for await (const rows of pagesBy('id', machines)) {
    const alertsOf = new Map(rows.map(({ id }) => [id, []]));
    const alerts = await db
      .selectFrom('alerts')
      .select(['machineId', 'createdAt', 'conditions'])
      .where('machineId', 'in', [...alertsOf.keys()])
      .where('resolvedAt', 'is', null)
      .where('type', 'like', 'flavor%')
      .orderBy('createdAt')
      .execute();
    for (const alert of alerts) alertsOf.get(alert.machineId).push(alert);
    const problems = rows.flatMap((row) => openProblemsOf(row, alertsOf.get(row.id)));
    await insertAll(
      db,
      'problems',
      problems.map((problem) => ({ id: ++lastId, ...problem })),
    );
  }
  await db.updateTable('service').set({ lastProblemId: lastId }).execute();
}

export async function up(db, dialect) {
  await addColumns(db, 'service', { lastProblemId: ['bigint', zero] });
  // No problem starts before this time, which is still to come while the machine is paused.
  await addColumns(db, 'machineStates', { inServiceSince: ['bigint', zero] });
  await createProblems(db, dialect);
  await copyPastSpells(db);
  await copyOpenConditions(db);
  await db.schema.dropTable('spells').execute();

  await index(db, 'problems', 'machine', ['machineId', 'startedAt']).execute();
  await index(db, 'problems', 'open', ['machineId'])
    .where(sql`"endedAt" is null`)
    .execute();
  await index(db, 'problems', 'age', ['endedAt', 'id'])
    .where(
      sql`("endedAt" is not null and ("endedAt" - "startedAt" < 43200000 or type <> 'offline'))`,
    )
    .execute();
}
