import { cleaningKey } from '../../rules/reports/readings.js';
import { markStale } from './staleFigures.js';
import { preparedForRows } from '../storage/prepared.js';

const CLEANING_COLUMNS = [
  'machineId',
  'id',
  'statedAt',
  'at',
  'timing',
  'receivedAt',
  'durationMin',
  'result',
];

const insertCleanings = preparedForRows(CLEANING_COLUMNS, (db, rows) =>
  db
    .insertInto('cleanings')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['machineId', 'id']),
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
