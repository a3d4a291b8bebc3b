import { placeSearchText, searchTerms } from '../../rules/alerts/alertSearch.js';
import { foldForSearch } from '../../rules/machines/search.js';
import { pagesOf } from '../storage/batches.js';
import { prepared } from '../storage/prepared.js';

const PAGE_SIZE = 2000;
// More machines than this have enough alerts that a walk from the newest soon fills a page.
const MOST_MACHINES = 200;

const selectPhrases = prepared((db, param) =>
  db
    .selectFrom('alertPhrases')
    .select('phrase')
    .where('phrase', '>', param('after'))
    .orderBy('phrase')
    .limit(PAGE_SIZE),
);

// Past places count too, since an alert stays at the store where it was raised.
const selectPlaces = prepared((db, param) =>
  db
    .selectFrom('placementAccess as seen')
    .crossJoin('placements')
    .crossJoin('stores')
    .whereRef('placements.id', '=', 'seen.placementId')
    .whereRef('stores.id', '=', 'placements.storeId')
    .select(['seen.machineId', 'placementId', 'storeNumber', 'accountName', 'siteName'])
    .where('userId', '=', param('userId'))
    .where(({ eb, refTuple, tuple }) =>
      eb(
        refTuple('seen.machineId', 'placementId'),
        '>',
        tuple(param('machineId'), param('placementId')),
      ),
    )
    .orderBy('seen.machineId')
    .orderBy('placementId')
    .limit(PAGE_SIZE),
);

async function termsInNoPhrase(database, terms) {
  const readPage = (last) => selectPhrases(database, { after: last?.phrase ?? '' });
  let left = terms;
  for await (const rows of pagesOf(readPage, PAGE_SIZE)) {
    const phrases = rows.map(({ phrase }) => foldForSearch(phrase)).join('\n');
    left = left.filter((term) => !phrases.includes(term));
  }
  return left;
}

/**
 * The only machines whose alerts a search can find, or null when it does not come down to a few.
 * A term that is in no alert's words has to name a place, and places are far fewer than alerts.
 */
export async function machinesSearched(database, userId, search) {
  const terms = searchTerms(search);
  const placeTerms = terms.length > 0 ? await termsInNoPhrase(database, terms) : [];
  if (placeTerms.length === 0) return null;

  const readPage = (last = { machineId: '', placementId: 0 }) =>
    selectPlaces(database, { ...last, userId });
  const found = new Set();
  for await (const places of pagesOf(readPage, PAGE_SIZE)) {
    for (const place of places) {
      const text = placeSearchText(place);
      if (placeTerms.every((term) => text.includes(term))) found.add(place.machineId);
    }
    if (found.size > MOST_MACHINES) return null;
  }
  return [...found];
}
