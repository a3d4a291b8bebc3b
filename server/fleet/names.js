/** An account's ID when the file gives none. Two names with the same one are the same name. */
export const accountIdFor = (accountName) =>
  accountName
    .toLowerCase()
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu)
    ?.join('-') ?? accountName;

/** What is left of a number that a spreadsheet has saved. */
export const withoutZeros = (text) => text.replace(/^0+(?=\d)/, '');

export const storeName = ({ accountName, storeNumber }) => `${accountName} #${storeNumber}`;
