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

/** The store number in a folded "#1234", "store 1234" or "store #1234", or else undefined. */
export const storeNumberIn = (query) => STORE_QUERY.exec(query)?.slice(1).find(Boolean);

const withoutZeros = (storeNumber) => storeNumber.replace(/^0+(?=.)/, '');

// A folded text holds no line break or tab, so no match runs from one field into the next, and tabs
// can mark out the store's number.
const searchText = (fields) => fields.map((field) => foldForSearch(field ?? '')).join('\n');

/** What a search looks at. */
export function searchFieldsOf({ id, storeNumber, accountName, siteName, territory }) {
  const store = withoutZeros(foldForSearch(storeNumber));
  return {
    names: `\t${store}\t\n${searchText([id, storeNumber, accountName])}`,
    place: searchText([siteName, territory]),
  };
}

/** Many texts as one, which is several times quicker to look through, and where each of them ends. */
function toColumn(texts) {
  let end = 0;
  return { text: texts.join('\n'), ends: texts.map(({ length }) => (end += length + 1)) };
}

/** Sets `marks[row]` for each of the column's texts that holds `wanted`, and says if any does. */
function mark(marks, { text, ends }, wanted) {
  let row = 0;
  for (let at = text.indexOf(wanted); at >= 0; at = text.indexOf(wanted, ends[row++])) {
    while (ends[row] <= at) row++;
    marks[row] = 1;
  }
  return row > 0;
}

/**
 * Returns a function from a typed search to the items that it finds, in their order, or to `items`
 * itself when it finds all. `fieldsOf(item)` is an item's `searchFieldsOf`.
 * A bare number means an ID, a store or an account, and never a house number. "#12" means store 12,
 * and while there is none, the stores that start so.
 */
export function createSearch(items, fieldsOf = searchFieldsOf) {
  const fields = items.map((item) => fieldsOf(item));
  const names = toColumn(fields.map((each) => each.names));
  const places = toColumn(fields.map((each) => each.place));

  return function search(typed) {
    const query = foldForSearch(typed);
    if (/^((store )?#)?$/.test(query)) return items;
    const marks = new Uint8Array(items.length);
    const store = storeNumberIn(query);
    const storeStart = store && `\t${withoutZeros(store)}`;
    mark(marks, names, query);
    const isNamesOnly = store ? mark(marks, names, `${storeStart}\t`) : /^\d+$/.test(query);
    if (!isNamesOnly) mark(marks, places, query);
    if (!isNamesOnly && store) mark(marks, names, storeStart);
    return marks.includes(0) ? items.filter((item, row) => marks[row] === 1) : items;
  };
}

/** One search. To search the same items again, keep a `createSearch`. */
export const searchMachines = (items, search, fieldsOf) =>
  search === '' ? items : createSearch(items, fieldsOf)(search);
