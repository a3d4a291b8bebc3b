import { cleaningKey } from '../../rules/reports/readings.js';
import {
  isVoidSpell,
  OFFLINE_AFTER,
  OUTAGE,
  outagesCorrectedBy,
} from '../../rules/detection/spells.js';
import { markStale } from './staleFigures.js';
import { prepared, preparedForRows, preparedUpsert } from '../storage/prepared.js';

const CLEANING_COLUMNS = ['machineId', 'statedAt', 'at', 'durationMin', 'result'];

const insertCleanings = preparedForRows(CLEANING_COLUMNS, (db, rows) =>
  db
    .insertInto('cleanings')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['machineId', 'statedAt']),
);

/** Stores the readings' cleanings, and leaves in each reading only those not seen before. */
export async function keepNewCleanings(tx, readings) {
  const withCleanings = readings.filter(({ cleanings }) => cleanings.length > 0);
  if (withCleanings.length === 0) return;
  const sent = withCleanings.flatMap(({ cleanings }) => cleanings);
  const fresh = new Set((await insertCleanings(tx, sent)).map(cleaningKey));
  for (const reading of withCleanings) {
    reading.cleanings = reading.cleanings.filter((cleaning) => fresh.delete(cleaningKey(cleaning)));
  }
  await markStale(
    tx,
    withCleanings.flatMap(({ cleanings }) => cleanings),
  );
}

const upsertSpells = preparedUpsert('spells', {
  key: ['machineId', 'slot', 'startedAt'],
  changing: ['endedAt'],
});

const deleteSpell = prepared((db, param) =>
  db
    .deleteFrom('spells')
    .where('machineId', '=', param('machineId'))
    .where('slot', '=', param('slot'))
    .where('startedAt', '=', param('startedAt')),
);

const selectOutages = prepared((db, param) =>
  db
    .selectFrom('spells')
    .select(['startedAt', 'endedAt'])
    .where('machineId', '=', param('machineId'))
    .where('slot', '=', OUTAGE)
    .where('startedAt', '<', param('to'))
    .where('endedAt', '>', param('from')),
);

async function writeSpells(tx, spells) {
  const latest = new Map(spells.map((s) => [`${s.slot} ${s.startedAt} ${s.machineId}`, s]));
  const kept = [];
  for (const spell of latest.values()) {
    if (isVoidSpell(spell)) await deleteSpell(tx, spell);
    else kept.push(spell);
  }
  await upsertSpells(tx, kept);
  await markStale(tx, spells);
}

async function correctOutages(tx, machineId, heartbeats) {
  const from = Math.min(...heartbeats);
  const to = Math.max(...heartbeats) + OFFLINE_AFTER;
  let outages = await selectOutages(tx, { machineId, from, to });
  const updates = [];
  for (const heartbeat of heartbeats) {
    const corrected = outagesCorrectedBy(heartbeat, outages);
    const isUntouched = (outage) => !corrected.some((c) => c.startedAt === outage.startedAt);
    outages = [...outages.filter(isUntouched), ...corrected.filter((c) => !isVoidSpell(c))];
    updates.push(...corrected.map((spell) => ({ machineId, ...spell })));
  }
  await writeSpells(tx, updates);
}

export async function saveSpells(tx, monitored) {
  const spells = monitored.flatMap(({ machine, outcome }) =>
    outcome.spells.map((spell) => ({ machineId: machine.id, ...spell })),
  );
  if (spells.length > 0) await writeSpells(tx, spells);
  for (const { machine, outcome } of monitored) {
    const { lateHeartbeats } = outcome;
    if (lateHeartbeats.length > 0) await correctOutages(tx, machine.id, lateHeartbeats);
  }
}
