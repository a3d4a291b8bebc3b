/** Without it, Excel does not read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

// A spreadsheet shows 010261 as 10261, which may be another machine, MAR-01 as a date, and (12) as
// -12. Such text has digits, and no letters but those of a month, a time of day or an exponent.
const MONTH =
  'jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?';
const PART_OF_VALUE = `[\\d\\s.,:/()%$€£¥+-]|${MONTH}|\\d[et]|\\d ?[ap]m|\\d [ap]`;
const LOOKS_LIKE_VALUE = new RegExp(
  `^((?=.*\\d)(${PART_OF_VALUE})+|true|false|#(n/a|[a-z/0]+[!?]))$`,
  'i',
);
const SURVIVES_AS_NUMBER = /^(0|[1-9]\d{0,10})$/;

/** Marks what people wrote as text, where a spreadsheet would take it for something else. */
export const asText = (text) =>
  text && LOOKS_LIKE_VALUE.test(text) && !SURVIVES_AS_NUMBER.test(text) ? `'${text}` : text;
