import { rangeFault } from '../../rules/compliance/figureRequests.js';
import { knownSince, selectPlaces, wasThere } from '../../rules/compliance/places.js';
import { Span } from '../../rules/compliance/span.js';
import { toDay } from '../../rules/time/days.js';
import { DAY } from '../../rules/time/units.js';
import { LAPSE } from '../detection/downtime.js';
import { invalidInput, notFound } from '../errors.js';
import { logCsv } from './csvFiles.js';
import { logsOf } from './logs.js';
import { loadDowntimes } from './pasts.js';
import { firstKnownAt, listPlaces } from './places.js';

// A UTC date is at most one day off the local one.
const dayBefore = (time) => Math.floor(time / DAY) - 1;
const dayAfter = (time) => Math.floor(time / DAY) + 1;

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
  const all = await listPlaces(database, scope, [firstKnownAt(since)]);
  const named = machine ?? account;
  if (named !== undefined && all.length === 0) {
    const kind = machine === undefined ? 'account ID' : 'ID';
    throw notFound(`No machine, in service or removed, has the ${kind} ${named}`);
  }

  const now = database.clock.now();
  const firstDayOf = (places) =>
    dayBefore(places.reduce((first, place) => Math.min(first, knownSince(place, now)), now));
  const days = {
    from: from ? toDay(from) : firstDayOf(all),
    to: Math.min(to ? toDay(to) : Infinity, dayAfter(now)),
  };
  const span = await spanOf(database, days, now);
  const places = selectPlaces(all, span).filter((place) => wasThere(place, span));
  const daysOf = (own) => ({
    from: Math.max(days.from, firstDayOf(own)),
    to: Math.min(days.to, dayAfter(own.at(-1).endedAt ?? now)),
  });
  return logCsv(withProgress(logsOf(database, places, span, { daysOf }), onProgress));
}
