// Phone keyboards type a curly apostrophe where a spreadsheet has a straight one.
export const foldForSearch = (text) => text.trim().toLowerCase().replace(/[‘’]/g, "'");

// A search box cannot hold a line break, so no match runs from one field into the next.
export const searchText = (fields) => foldForSearch(fields.join('\n'));

/** A machine matches when this text includes the folded query. */
export const machineSearchText = ({ id, storeNumber, accountName }) =>
  searchText([id, storeNumber, accountName]);
