/** An account's ID when the file gives none. Two names with the same one are the same name. */
export const accountIdFor = (accountName) =>
  accountName
    .toLowerCase()
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu)
    ?.join('-') ?? accountName;

/** An ID without what spreadsheets do to numbers: leading zeros, thousands marks and ".0". */
export const bareNumber = (text) =>
  text
    .normalize('NFKC')
    .replace(/^(\d+)[.,]00?$/, '$1')
    .replace(/^\d{1,3}([ .,']\d{3})+$/, (digits) => digits.replace(/\D/g, ''))
    .replace(/^0+(?=\d)/, '');

export const storeName = ({ accountName, storeNumber }) => `${accountName} #${storeNumber}`;
