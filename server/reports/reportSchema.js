import { SLOT_COUNT } from '../../rules/machines/slots.js';
import { integer, line, listOf, machineId, oneOf, orNull, time } from '../http/schemas.js';

// A report as it should be. readReport.js makes what it can of any other.

export const MOST_CLEANINGS = 1000;
const LONGEST_CLEANING_MIN = 7 * 24 * 60;

const fields = (properties, required) => ({ type: 'object', properties, required });
const percent = orNull({ type: 'number', minimum: 0, maximum: 100 });

export const cleaningSchema = fields(
  {
    at: time,
    durationMin: orNull({ type: 'number', minimum: 0, maximum: LONGEST_CLEANING_MIN }),
    result: oneOf(['complete', 'aborted']),
  },
  ['at', 'result'],
);

export const slotSchema = fields(
  {
    slot: { ...integer, minimum: 1, maximum: SLOT_COUNT },
    flavorName: orNull(line(100)),
    quantityPct: percent,
    expiresAt: orNull(time),
    parLevelPct: percent,
  },
  ['slot'],
);

export const reportSchema = fields(
  {
    machineId,
    at: orNull(time),
    sentAt: orNull(time),
    cleanings: orNull(listOf(cleaningSchema, MOST_CLEANINGS)),
    slots: orNull(listOf(slotSchema, SLOT_COUNT)),
  },
  ['machineId'],
);
