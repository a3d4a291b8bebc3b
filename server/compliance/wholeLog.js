import { rangeFault } from '../../rules/compliance/figureRequests.js';
import { knownSince, selectPlaces, wasThere } from '../../rules/compliance/places.js';
import { Span } from '../../rules/compliance/span.js';
import { dayAt, toDay } from '../../rules/time/days.js';
import { DAY } from '../../rules/time/units.js';
import { LAPSE } from '../detection/downtime.js';
import { invalidInput, notFound } from '../errors.js';
import { logCsv } from './csvFiles.js';
import { logsOf } from './logs.js';
import { loadDowntimes } from './pasts.js';
import { firstKnownAt, listPages } from './places.js';
import { gather } from './gather.js';

/** The first and last local day of any of these places. */
function daysKnown(places, now) {
  const days = { from: Infinity, to: -Infinity };
  for (const place of places) {
    days.from = Math.min(days.from, dayAt(knownSince(place, now), place.timezone));
    days.to = Math.max(days.to, dayAt(place.endedAt ?? now, place.timezone));
  }
  return days;
}

/** The command may run while no server does, and that downtime is not on record until it ends. */
async function spanOf(database, days, now) {
  const downtimes = await loadDowntimes(database, days, now);
  const { aliveAt } = await database.service();
  if (aliveAt !== null && now - aliveAt > LAPSE)
    downtimes.push({ startedAt: aliveAt, endedAt: now });
  return new Span(days, { now, downtimes });
}

async function* withProgress(lists, onProgress) {
  let done = 0;
  for await (const logs of lists) {
    yield logs;
    onProgress((done += new Set(logs.map(({ id }) => id)).size));
  }
}

/** The CSV text of an `account`, a `machine` or the fleet, with or without a `from` and a `to`. */
export async function wholeLog(database, { account, machine, from, to }, onProgress) {
  const fault = from && to && rangeFault({ from, to }, Infinity);
  if (fault) throw invalidInput(fault);
  const scope = { accountId: account, machineIds: machine === undefined ? undefined : [machine] };
  const since = from ? (toDay(from) - 1) * DAY : Number.MIN_SAFE_INTEGER;
  const all = await gather(listPages(database, scope, [firstKnownAt(since)]));
  const named = machine ?? account;
  if (named !== undefined && all.length === 0) {
    const kind = machine === undefined ? 'account ID' : 'ID';
    throw notFound(`No machine, in service or removed, has the ${kind} ${named}`);
  }
  if (all.length === 0) return logCsv([]);

  const now = database.clock.now();
  const asked = { from: from ? toDay(from) : -Infinity, to: to ? toDay(to) : Infinity };
  const daysOf = (places) => {
    const known = daysKnown(places, now);
    return { from: Math.max(asked.from, known.from), to: Math.min(asked.to, known.to) };
  };
  const span = await spanOf(database, daysOf(all), now);
  const places = selectPlaces(all, span).filter((place) => wasThere(place, span));
  const logs = logsOf(database, places, span, { daysOf, hasWholeStores: machine === undefined });
  return logCsv(withProgress(logs, onProgress));
}
