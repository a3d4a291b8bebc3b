// Letters that Unicode does not split into a plain letter and an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i' };
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’ʼ`]/g;
const NOT_PLAIN = /[^ -~]|['`]|^ | {2}| $/;
const STORE_QUERY = /^(?:(?:store ?)?# ?(\S+)|store ?(\S*\d\S*))$/;

/** Takes out what people type differently: case, accents, apostrophes and the kind of space. */
export function foldForSearch(text) {
  // Nearly all of a fleet's names are plain, and its first search folds every one.
  if (!NOT_PLAIN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(/[ßæœøđłı]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

// A folded query holds no line break, so no match runs from one field into the next.
export const searchText = (fields) => fields.map((field) => foldForSearch(field ?? '')).join('\n');

/** The store number in a folded "#1234", "store 1234" or "store #1234", or else undefined. */
export const storeNumberIn = (query) => STORE_QUERY.exec(query)?.slice(1).find(Boolean);

const withoutZeros = (storeNumber) => storeNumber.replace(/^0+(?=.)/, '');

/** What `searchMachines` looks at. */
export const searchFieldsOf = ({ id, storeNumber, accountName, siteName, territory }) => ({
  store: withoutZeros(foldForSearch(storeNumber)),
  names: searchText([id, storeNumber, accountName]),
  place: searchText([siteName, territory]),
});

/**
 * The items that a typed search finds, in their order. `fieldsOf(item, index)` is its `searchFieldsOf`.
 * A bare number means an ID, a store or an account, and never a house number. "#12" means store 12,
 * and while there is none, the stores that start so.
 */
export function searchMachines(items, search, fieldsOf = searchFieldsOf) {
  const query = foldForSearch(search);
  if (query === '') return items;
  const where = (test) => items.filter((item, index) => test(fieldsOf(item, index)));
  if (/^\d+$/.test(query)) return where(({ names }) => names.includes(query));

  const hasText = ({ names, place }) => names.includes(query) || place.includes(query);
  const typed = storeNumberIn(query);
  if (typed === undefined) return /^(store )?#$/.test(query) ? items : where(hasText);
  const number = withoutZeros(typed);
  return items.some((item, index) => fieldsOf(item, index).store === number)
    ? where(({ store, names }) => store === number || names.includes(query))
    : where((fields) => fields.store.startsWith(number) || hasText(fields));
}
