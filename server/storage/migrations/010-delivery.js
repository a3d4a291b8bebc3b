import { sql } from 'kysely';
import { clustered, index, partOf, primary, required, zero } from './columns.js';
import { addColumns, insertAll, pagesBy, rowId } from './format2.js';

const MINUTE = 60_000;
// Format 1 kept these as spells, which are problems by now. A second record would count twice.
const HAD_SPELLS = ['offline', 'flavor_expired'];

const kindOf = ({ machineId, type, slot }, isOpen) => `${type} ${slot} ${isOpen} ${machineId}`;

/** Finds the problem that a condition tells of, and makes one where only alerts remember it. */
class Matcher {
  made = [];
  /** By ID, the flavors of problems that were spells, which had none. */
  named = new Map();
  /** By kind, oldest first: `{problem, userIds}`, with the users whose alerts point at it. */
  #known = new Map();

  constructor(problems, nextId) {
    this.nextId = nextId;
    for (const problem of problems) this.#add(problem);
  }

  /** Alerts must come oldest first. */
  problemOf({ type, slot, flavorName, open }, { machineId, userId, createdAt, resolvedAt }) {
    const about = { machineId, type, slot, flavorName };
    const known = this.#known.get(kindOf(about, open)) ?? [];
    if (open && known.length > 0) return known[0].problem;

    // Format 1 did not keep when one member of an open alert had ended.
    const endedAt = resolvedAt ?? createdAt + MINUTE;
    while (known[0]?.problem.endedAt < createdAt) known.shift();
    const isIt = ({ problem, userIds }) =>
      problem.startedAt <= endedAt && problem.endedAt >= createdAt && !userIds.has(userId);
    const { problem, userIds } = known.find(isIt) ?? this.#make(about, createdAt, endedAt);
    userIds.add(userId);
    if (flavorName && !problem.flavorName) this.named.set(problem.id, flavorName);
    return problem;
  }

  #add(problem) {
    const kind = kindOf(problem, problem.endedAt === null);
    const entry = { problem, userIds: new Set() };
    if (!this.#known.get(kind)?.push(entry)) this.#known.set(kind, [entry]);
    return entry;
  }

  #make(about, startedAt, endedAt) {
    const ending = HAD_SPELLS.includes(about.type)
      ? { endedAt: startedAt, endedBy: 'retracted' }
      : { endedAt, endedBy: 'fixed' };
    this.made.push({ id: this.nextId(), ...about, startedAt, ...ending });
    return this.#add(this.made.at(-1));
  }
}

function reasonOf({ deliveredAt, suppressedReason, inAppOnly, stage, resolvedAt }, conditions) {
  if (deliveredAt !== null) return null;
  if (suppressedReason !== 'none') return suppressedReason;
  if (inAppOnly) return 'not_allowed';
  if (stage !== null) return null;
  if (conditions.every(({ outranked }) => outranked)) return 'outranked';
  return resolvedAt === null ? 'read' : 'fixed';
}

function convert(alert, matcher) {
  const conditions = JSON.parse(alert.conditions);
  const toMember = (each) => [matcher.problemOf(each, alert).id, Number(each.outranked), 1];
  const reason = reasonOf(alert, conditions);
  const isCurrent = conditions.some(({ open, outranked }) => open && !outranked);
  return {
    id: alert.id,
    members: JSON.stringify(conditions.map(toMember)),
    reason,
    heldBack: Number(reason === 'throttled' && isCurrent && !alert.read && !alert.cleared),
  };
}

/** Fills `convertedAlerts` with what SQL alone cannot work out. */
async function pointAtProblems(db) {
  let { lastProblemId } = await db.selectFrom('service').select('lastProblemId').executeTakeFirst();
  const nextId = () => ++lastProblemId;
  for await (const page of pagesBy('id', db.selectFrom('machines').select('id'))) {
    const inPage = (table) =>
      db
        .selectFrom(table)
        .where('machineId', '>=', page[0].id)
        .where('machineId', '<=', page.at(-1).id);
    const alerts = await inPage('alerts')
      .select(['id', 'userId', 'machineId', 'createdAt', 'resolvedAt', 'conditions', 'stage'])
      .select(['deliveredAt', 'suppressedReason', 'inAppOnly', 'read', 'cleared'])
      .execute();
    if (alerts.length === 0) continue;
    const problems = await inPage('problems')
      .select(['id', 'machineId', 'type', 'slot', 'flavorName', 'startedAt', 'endedAt'])
      .orderBy('startedAt')
      .execute();
    const matcher = new Matcher(problems, nextId);
    const converted = alerts
      .sort((a, b) => a.createdAt - b.createdAt || a.id - b.id)
      .map((alert) => convert(alert, matcher));
    await insertAll(db, 'problems', matcher.made);
    for (const [id, flavorName] of matcher.named) {
      await db.updateTable('problems').set({ flavorName }).where('id', '=', id).execute();
    }
    await insertAll(db, 'convertedAlerts', converted);
  }
  await db.updateTable('service').set({ lastProblemId }).execute();
}

const createAlerts = (db, dialect) =>
  db.schema
    .createTable('alerts')
    .addColumn('id', rowId(dialect), primary)
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('machineId', 'text', partOf('machines.id'))
    .addColumn('version', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('ringAt', 'bigint', required)
    .addColumn('resolvedAt', 'bigint')
    .addColumn('endedBy', 'text')
    .addColumn('silentRelay', 'text')
    .addColumn('stage', 'text')
    .addColumn('reason', 'text')
    .addColumn('heldBack', 'integer', required)
    .addColumn('toldAt', 'bigint')
    .addColumn('toldBy', 'text')
    .addColumn('leadId', 'bigint')
    .addColumn('failedChannel', 'text')
    .addColumn('read', 'integer', required)
    .addColumn('cleared', 'integer', required)
    .addColumn('type', 'text', required)
    .addColumn('severity', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('conditionKey', 'text', required)
    .addColumn('members', 'text', required)
    .execute();

// Format 1 did not keep which setting muted an alert, so this names the one that mutes it now.
const mutingSetting = sql`coalesce((
  select case when watched = 0 then 'unwatched'
    when muted = 0 and preferences like '%"' || old.type || '":false%' then 'type_off' end
  from "machineAccess" as access join users on users.id = access."userId"
  where access."userId" = old."userId" and access."machineId" = old."machineId"), 'muted')`;

const mailOffer = sql`select 1 from offers where "alertId" = old.id and "deviceId" = 'email'`;

const copyAlerts = (db) =>
  sql`insert into alerts (id, "userId", "machineId", version, "createdAt", "ringAt", "resolvedAt",
      read, cleared, type, severity, message, "conditionKey", members, "heldBack", "toldAt",
      "endedBy", stage, reason, "leadId", "toldBy", "failedChannel")
    select old.id, "userId", "machineId", version, "createdAt", "ringAt", "resolvedAt",
      read, cleared, type, severity, message, "conditionKey", members, "heldBack", "deliveredAt",
      case when "resolvedAt" is not null then 'fixed' end,
      case when stage is null then null when "deliveredAt" is null then 'waiting' else 'told' end,
      case when reason = 'muted' then ${mutingSetting} else reason end,
      case when "deliveredAt" is not null then old.id end,
      case when "deliveredAt" is null then null
        when exists (${mailOffer} and "shownAt" = "deliveredAt") then 'email' else 'app' end,
      case when "inAppOnly" = 1 and exists (${mailOffer} and refused = 1) then 'email' end
    from "oldAlerts" as old join "convertedAlerts" as converted on converted.id = old.id`.execute(
    db,
  );

async function rebuildAlerts(db, dialect) {
  await db.schema
    .createTable('convertedAlerts')
    .addColumn('id', rowId(dialect), primary)
    .addColumn('members', 'text')
    .addColumn('reason', 'text')
    .addColumn('heldBack', 'integer')
    .execute();
  await pointAtProblems(db);
  await db.schema.alterTable('alerts').renameTo('oldAlerts').execute();
  await createAlerts(db, dialect);
  await copyAlerts(db);
  for (const table of ['oldAlerts', 'convertedAlerts']) await db.schema.dropTable(table).execute();

  await index(db, 'alerts', 'machine', ['machineId', 'userId', 'resolvedAt']).execute();
  await index(db, 'alerts', 'changes', ['userId', 'version']).execute();
  for (const [purpose, columns, condition] of [
    ['history', ['userId', 'createdAt', 'id'], sql`cleared = 0`],
    ['age', ['resolvedAt', 'id'], sql`"resolvedAt" is not null`],
    ['stage', ['userId', 'id', 'stage', 'severity', 'type', 'reason'], sql`stage is not null`],
    ['ring', ['ringAt'], sql`stage is not null`],
    ['held', ['userId'], sql`"heldBack" = 1`],
    ['throttled', ['userId', 'ringAt'], sql`reason = 'throttled'`],
  ]) {
    await index(db, 'alerts', purpose, columns).where(condition).execute();
  }
}

// An offer is now a notification, which can tell of many alerts.
async function convertOffers(db) {
  await addColumns(db, 'offers', { kind: 'text', isNews: ['integer', zero], alertIds: 'text' });
  await sql`update offers set "alertIds" = '[' || "alertId" || ']',
    "isNews" = case when throttled = 0 then 1 else "holdsPlace" end,
    kind = case when throttled = 0 then 'overdue'
      else coalesce((select severity from alerts where id = "alertId"), 'critical') end`.execute(
    db,
  );
  for (const column of ['throttled', 'holdsPlace']) {
    await db.schema.alterTable('offers').dropColumn(column).execute();
  }
}

// The alerts that each device has shown or refused.
async function createAnswers(db, dialect) {
  await db.schema
    .createTable('answers')
    .addColumn('alertId', 'bigint', partOf('alerts.id'))
    .addColumn('deviceId', 'text', required)
    .addPrimaryKeyConstraint('answers_key', ['alertId', 'deviceId'])
    .$call(clustered(dialect))
    .execute();
  await sql`insert into answers ("alertId", "deviceId")
    select "alertId", "deviceId" from offers join alerts on alerts.id = "alertId"
    where stage is not null and ("shownAt" is not null or refused = 1)`.execute(db);
}

export async function up(db, dialect) {
  await rebuildAlerts(db, dialect);
  await convertOffers(db);
  await createAnswers(db, dialect);
}
