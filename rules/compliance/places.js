import { searchFieldsOf, searchMachines } from '../machines/search.js';

// A place is a placement with its store's names. Lists of them are by machine, then oldest first.

export const PLACE_NAMES = ['accountId', 'accountName', 'storeNumber', 'siteName', 'territory'];

const overlaps = ({ startedAt, endedAt, timezone }, span) => {
  const { start, end } = span.in(timezone);
  return (startedAt || -Infinity) < end && (endedAt ?? Infinity) > Math.max(start, startedAt);
};

/** The places that lie in the span, and that a search finds as it would in the machine list. */
export function selectPlaces(places, span, search) {
  const inSpan = places.filter((place) => overlaps(place, span));
  if (!search) return inSpan;
  const items = inSpan.map((place) => {
    const { machineId: id, storeNumber, accountName, siteName, territory } = place;
    return { place, fields: searchFieldsOf({ id, storeNumber, accountName, siteName, territory }) };
  });
  return searchMachines(items, search, ({ fields }) => fields).map(({ place }) => place);
}

/**
 * A first placement reaches back without end, so a machine joins its first store's logs only from
 * `firstKnownAt`, its first report or run. Until it has one, it is in those that reach today.
 */
export const knownSince = ({ startedAt, firstKnownAt }, now) => startedAt || (firstKnownAt ?? now);

export const wasThere = (place, span) =>
  knownSince(place, span.now) < Math.min(span.in(place.timezone).end, place.endedAt ?? Infinity);

/** Yields each machine's places. */
export function* eachMachine(places) {
  for (let start = 0, end = 0; start < places.length; start = end) {
    while (places[end]?.machineId === places[start].machineId) end++;
    yield places.slice(start, end);
  }
}

/** By store ID: how many machines were at these places in the span. */
export function countMachines(places, span, counts = new Map()) {
  let [machineId, storeIds] = [undefined, []];
  for (const place of places) {
    if (place.machineId !== machineId) [machineId, storeIds] = [place.machineId, []];
    if (storeIds.includes(place.storeId) || !wasThere(place, span)) continue;
    storeIds.push(place.storeId);
    counts.set(place.storeId, (counts.get(place.storeId) ?? 0) + 1);
  }
  return counts;
}

/** The places of up to `size` machines after the one that `cursor` names. */
export function pageOfPlaces(places, size, cursor) {
  const ids = places
    .map(({ machineId }) => machineId)
    .filter((id, index, all) => id !== all[index - 1]);
  // The machine at the cursor may have left the list since.
  const after = ids.indexOf(cursor) + 1 || (cursor ? ids.filter((id) => id < cursor).length : 0);
  const done = Math.min(after + size, ids.length);
  const startOf = (id) =>
    id === undefined ? places.length : places.findIndex(({ machineId }) => machineId === id);
  return {
    places: places.slice(startOf(ids[after]), startOf(ids[done])),
    done,
    total: ids.length,
    nextCursor: done < ids.length ? ids[done - 1] : null,
  };
}

/** The places in the order in which their machines are first named. */
export function inOrderOf(machineIds, places) {
  const placesOf = new Map([...eachMachine(places)].map((own) => [own[0].machineId, own]));
  return [...new Set(machineIds)].flatMap((id) => placesOf.get(id) ?? []);
}
