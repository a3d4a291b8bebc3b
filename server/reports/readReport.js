import { SLOT_COUNT } from '../../rules/machines/slots.js';
import { addWarning } from '../../rules/reports/warnings.js';
import { toIso } from '../../rules/time/units.js';
import { input } from '../http/schemas.js';
import { compileSchema, describeFault } from '../http/validation.js';
import { readTime } from './readTime.js';
import { cleaningSchema, MOST_CLEANINGS, reportSchema, slotSchema } from './reportSchema.js';

const NONE = Object.freeze([]);
// Firmware writes a zero where it has no date.
const NO_EXPIRY_BEFORE = '1971';
const LONGEST_QUOTE = 40;
const TIME_WANTED = 'a time such as 2027-01-06T14:00:00Z, or seconds since 1970';

const isValid = compileSchema({ schema: reportSchema });

function hasSoundSlots({ slots }) {
  let seen = 0;
  for (const { slot, expiresAt } of slots ?? NONE) {
    if (seen & (1 << slot) || (expiresAt && expiresAt < NO_EXPIRY_BEFORE)) return false;
    seen |= 1 << slot;
  }
  return true;
}

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

function quote(value) {
  const text = JSON.stringify(value).replace(/\p{Cc}/gu, ' ');
  return text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE).toWellFormed()}…` : text;
}

// A reader takes a field's value, and returns `{value}`, `{fault}`, or both if it mended the value.

/** Converts between numbers and text as the schema library does for a URL. */
function bySchema(schema, tidy = (text) => text) {
  const check = compileSchema({ schema: input({ value: schema }), httpPart: 'querystring' });
  return (given) => {
    // The library would make 0 of false and of null.
    if (typeof given === 'boolean' || (given === null && !schema.nullable)) {
      return { fault: `must be of type ${schema.type}` };
    }
    const data = { value: typeof given === 'string' ? tidy(given.trim()) : given };
    const { error } = check(data);
    return error ? { fault: describeFault(error).replace(/^value /, '') } : data;
  };
}

const readNumber = bySchema({ type: 'number', nullable: true }, (text) => text.replace(/ ?%$/, ''));

function readPercent(given) {
  const read = readNumber(given);
  if (!(read.value < 0 || read.value > 100)) return read;
  return { value: read.value < 0 ? 0 : 100, fault: 'is outside 0-100 and was clamped' };
}

const { maxLength: LONGEST_FLAVOR } = slotSchema.properties.flavorName;
const readText = bySchema({ type: 'string', nullable: true }, (text) =>
  text.replace(/\p{Cc}+/gu, ' ').trim(),
);

// A slot without a name raises no alert, so a name is mended where it can be. Firmware pads it with NULs.
function readFlavor(given) {
  const read = readText(given);
  if (!(read.value?.length > LONGEST_FLAVOR)) return read;
  const value = read.value.slice(0, LONGEST_FLAVOR).toWellFormed();
  return { value, fault: `was cut to ${LONGEST_FLAVOR} characters` };
}

const byTime =
  ({ nullable }, options) =>
  (given) => {
    const isBlank = given === null || (typeof given === 'string' && given.trim() === '');
    const value = isBlank && nullable ? null : readTime(given, options);
    return value === undefined ? { fault: `must be ${TIME_WANTED}` } : { value };
  };

const readDate = byTime(slotSchema.properties.expiresAt, { mayBeDate: true });

function readExpiry(given) {
  const read = readDate(given);
  const iso = read.value?.wallClock === undefined ? read.value : toIso(read.value.wallClock);
  return iso && iso < NO_EXPIRY_BEFORE ? { value: null, fault: 'was taken for unknown' } : read;
}

const REPORT = {
  machineId: bySchema(reportSchema.properties.machineId),
  at: byTime(reportSchema.properties.at),
  sentAt: byTime(reportSchema.properties.sentAt),
};
const SLOT = {
  slot: bySchema(slotSchema.properties.slot),
  flavorName: readFlavor,
  quantityPct: readPercent,
  expiresAt: readExpiry,
  parLevelPct: readPercent,
};
const CLEANING = {
  at: byTime(cleaningSchema.properties.at),
  result: bySchema(cleaningSchema.properties.result, (text) => text.toLowerCase()),
  durationMin: bySchema(cleaningSchema.properties.durationMin),
};

/** The fields that can be read, or null if a required one cannot. `warn(field, text)` hears why. */
function readFields(given, readers, { required }, warn) {
  const read = {};
  for (const [field, reader] of Object.entries(readers)) {
    const { value, fault } = given[field] === undefined ? {} : reader(given[field]);
    if (fault) warn(field, `${fault} (got ${quote(given[field])})`);
    if (value !== undefined) read[field] = value;
    else if (required.includes(field)) {
      if (!fault) warn(field, 'is missing');
      return null;
    }
  }
  return read;
}

function readList(given, part, { readers, schema, most }, warn) {
  const items = [given[part] ?? NONE].flat();
  if (items.length > most) warn(part, `${part} has over ${most} entries; the rest were not read`);
  return items.slice(0, most).flatMap((item, index) => {
    const path = `${part}[${index}]`;
    const warnOfField = (field, text) => warn(part, `${path}.${field} ${text}`);
    if (isObject(item)) return readFields(item, readers, schema, warnOfField) ?? [];
    warn(part, `${path} must be an object (got ${quote(item)})`);
    return [];
  });
}

// With room to spare, so that a stray entry does not push out slot 8.
const SLOTS = { readers: SLOT, schema: slotSchema, most: 2 * SLOT_COUNT };
const CLEANINGS = { readers: CLEANING, schema: cleaningSchema, most: MOST_CLEANINGS };

function readSlots(given, warn) {
  const bySlot = new Map();
  for (const slot of readList(given, 'slots', SLOTS, warn)) {
    if (bySlot.has(slot.slot))
      warn('slots', `slots has slot ${slot.slot} twice; the last was taken`);
    bySlot.set(slot.slot, slot);
  }
  return [...bySlot.values()];
}

function readPartByPart(given) {
  if (!isObject(given)) return { fault: 'A report must be of type object' };
  const read = { warnings: NONE };
  const warn = (part, message) => addWarning(read, part, message);
  const warnOfField = (field, text) => warn(field, `${field} ${text}`);
  const report = readFields(given, REPORT, reportSchema, warnOfField);
  if (!report) return { fault: read.warnings[0].message };
  report.cleanings = readList(given, 'cleanings', CLEANINGS, warn);
  report.slots = readSlots(given, warn);
  return { report, warnings: read.warnings };
}

/**
 * Returns `{report, warnings}`: all that can be read, and why the rest cannot. Only what names no
 * machine gives `{fault}`. A report that is as it should be costs one pass of its schema.
 */
export const readReport = (given) =>
  isValid(given) && hasSoundSlots(given)
    ? { report: given, warnings: NONE }
    : readPartByPart(given);
