import { isRetracted } from '../detection/problems.js';
import { compare } from '../machines/priority.js';
import { HOUR, toIso } from '../time/units.js';
import { asText } from './csv.js';
import { tallyMachine } from './tallies.js';

/** What offenders can be ranked by. */
export const MEASURES = {
  outages: 'Outages',
  offlineMs: 'Hours offline',
  flavorOutMs: 'Hours with a flavor out',
  lapses: 'Lapses',
  meanFixMs: 'Time to fix',
};
export const OFFENDER_DAYS = [7, 30];
const MOST_ROWS = 100;
const MOST_EVENTS = 200;

export const offenderDays = ({ days = OFFENDER_DAYS[0] }) => ({ last: Number(days) });

const newRow = (machineId) => ({
  machineId,
  place: null,
  machines: 0,
  isCurrent: false,
  outages: 0,
  offlineMs: 0,
  flavorOutMs: 0,
  lapses: 0,
  fixes: 0,
  fixMs: 0,
  meanFixMs: null,
});

function toRecord(row) {
  const { machineId, machines, isCurrent, outages, offlineMs, flavorOutMs, lapses, fixes } = row;
  const { accountId, accountName, storeNumber, siteName } = row.place;
  return {
    machineId,
    accountId,
    accountName,
    storeNumber,
    siteName,
    machines,
    isCurrent,
    outages,
    offlineMs,
    flavorOutMs,
    lapses,
    fixes,
    meanFixMs: row.meanFixMs,
  };
}

const worstFirst = (sort) => (a, b) =>
  b[sort] - a[sort] ||
  b.outages - a.outages ||
  b.offlineMs - a.offlineMs ||
  b.flavorOutMs - a.flavorOutMs ||
  b.lapses - a.lapses ||
  b.meanFixMs - a.meanFixMs ||
  compare(a.place.machineId, b.place.machineId);

/** A sum (see summaries.js) whose result is `{rows, total}`: the worst `limit`, worst first. */
export function sumOffenders(query, limit = MOST_ROWS) {
  const { by = 'machine', sort = 'outages' } = query;
  const rows = new Map();
  const measures = Object.keys(MEASURES);
  return {
    days: offenderDays(query),
    names: ['accountId', 'accountName', 'storeNumber', 'siteName'],
    add(place, tallies, { from }) {
      const key = by === 'store' ? place.storeId : place.machineId;
      if (!rows.has(key)) rows.set(key, newRow(by === 'store' ? null : key));
      const row = rows.get(key);
      if (row.place?.machineId !== place.machineId) row.machines++;
      row.place = place;
      row.isCurrent ||= place.endedAt === null;
      for (const tally of tallies) {
        row.outages += tally.outages + (tally.day === from ? tally.outagesCarriedIn : 0);
        row.offlineMs += tally.offlineMs;
        row.flavorOutMs += tally.flavorOutMs;
        row.lapses += tally.lapses;
        row.fixes += tally.fixes;
        row.fixMs += tally.fixMs;
      }
      if (row.fixes > 0) row.meanFixMs = Math.round(row.fixMs / row.fixes);
    },
    result() {
      const offenders = [...rows.values()].filter((row) => measures.some((each) => row[each]));
      const worst = offenders.sort(worstFirst(sort)).slice(0, limit);
      return { rows: worst.map(toRecord), total: offenders.length };
    },
  };
}

const inHours = (ms) => (ms === null ? null : Math.round((100 * ms) / HOUR) / 100);

export const OFFENDER_CSV_HEADER = [
  ...['Account', 'Store', 'Site', 'Machine', 'Machines', 'Outages', 'Hours offline'],
  ...['Hours with a flavor empty or expired', 'Lapses', 'Problems fixed', 'Mean hours to fix'],
];

export const offenderCsvRow = (row) => [
  asText(row.accountName),
  asText(row.storeNumber),
  asText(row.siteName),
  asText(row.machineId),
  row.machines,
  row.outages,
  inHours(row.offlineMs),
  inHours(row.flavorOutMs),
  row.lapses,
  row.fixes,
  inHours(row.meanFixMs),
];

/** The problems and lapses behind one machine's figures at some of its `places`. */
export function offencesOf(past, places, span) {
  const touches = ({ startedAt, endedAt }, place) =>
    startedAt < (place.endedAt ?? Infinity) &&
    (endedAt ?? Infinity) > Math.max(place.startedAt, span.in(place.timezone).start);
  const problems = past.problems
    .filter((problem) => !isRetracted(problem))
    .map((problem) => ({ ...problem, place: places.findLast((each) => touches(problem, each)) }));
  const lapses = tallyMachine(past, span).tallies.flatMap(({ dueTimes, placement }) => {
    const place = places.find(({ id }) => id === placement.id);
    return dueTimes.map((startedAt) => ({ type: 'lapse', startedAt, place }));
  });
  return [...problems, ...lapses].filter(({ place }) => place);
}

/** The reply for a list of `offencesOf`. */
export const newestOffences = (offences) => ({
  total: offences.length,
  events: offences
    .sort((a, b) => b.startedAt - a.startedAt || compare(a.type, b.type) || a.slot - b.slot)
    .slice(0, MOST_EVENTS)
    .map(({ type, place, startedAt, ...rest }) => ({
      type,
      machineId: place.machineId,
      storeNumber: place.storeNumber,
      timezone: place.timezone,
      slot: rest.slot ?? null,
      flavorName: rest.flavorName ?? null,
      startedAt: toIso(startedAt),
      endedAt: toIso(rest.endedAt ?? null),
      endedBy: rest.endedBy ?? null,
    })),
});
