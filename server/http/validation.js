import Ajv from 'ajv';

const LATE_DAY = String.raw`(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31`;
const LEAP_YEAR = String.raw`\d\d(?:0[48]|[2468][048]|[13579][26])|(?:[02468][048]|[13579][26])00`;
// Only days that exist, since Date.parse would take 30 February for 2 March.
const DATE = String.raw`(?:\d{4}-(?:(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])|${LATE_DAY})|(?:${LEAP_YEAR})-02-29)`;
const CLOCK = String.raw`(?:[01]\d|2[0-3]):[0-5]\d`;
const OFFSET = String.raw`(?:[Zz]|[+-](?:[01]\d|2[0-3]):?[0-5]\d)`;
// Counting days from a year near 0 or 9999 would leave the four digits.
const DATE_ONLY = new RegExp(`^(?=19|2)${DATE}$`);
const DATE_TIME = new RegExp(
  String.raw`^${DATE}[Tt ]${CLOCK}(?::[0-5]\d(?:\.\d{1,12})?)?${OFFSET}$`,
);

const FORMATS = {
  'date-time': {
    validate: DATE_TIME,
    wanted: 'an ISO 8601 time with an offset, such as 2027-01-06T14:00:00Z',
  },
  date: {
    validate: DATE_ONLY,
    wanted: 'a date such as 2027-01-06',
  },
  'clock-time': { validate: new RegExp(`^${CLOCK}$`), wanted: 'a time of day such as 22:00' },
  // PostgreSQL cannot store a NUL, and no name has a use for control characters.
  line: { validate: /^\P{Cc}*$/u, wanted: 'text without control characters' },
  prose: {
    validate: /^[\P{Cc}\t\r\n]*$/u,
    wanted: 'text without control characters, other than tabs and line breaks',
  },
};

const newAjv = (options) =>
  new Ajv({ formats: FORMATS, allowUnionTypes: true, useDefaults: true, ...options });

const forBodies = newAjv({ removeAdditional: true });
// A URL holds only text, so its numbers and booleans are converted. A body's never are.
const forUrls = newAjv({ coerceTypes: true });

// Ajv converts "1e999" to Infinity and then skips its range, so what it made is checked again.
function compileForUrl(schema) {
  const validate = forUrls.compile(schema);
  return (data) => (validate(data) && validate(data)) || { error: validate.errors };
}

export const compileSchema = ({ schema, httpPart = 'body' }) =>
  httpPart === 'body' ? forBodies.compile(schema) : compileForUrl(schema);

/** "slots[0].quantityPct must be number": the first of Ajv's errors, as a sentence. */
export function describeFault([{ instancePath, keyword, params, message }], whole) {
  const field =
    instancePath
      .slice(1)
      .replace(/\/(\d+)/g, '[$1]')
      .replaceAll('/', '.') || whole;
  if (keyword === 'format') return `${field} must be ${FORMATS[params.format].wanted}`;
  if (keyword === 'enum') return `${field} must be one of: ${params.allowedValues.join(', ')}`;
  if (keyword === 'type') return `${field} must be of type ${[params.type].flat().join(' or ')}`;
  return `${field} ${message.replace('NOT', 'not')}`;
}
