import { SLOT_COUNT } from '../../rules/machines/slots.js';
import { integer, line, listOf, machineId, oneOf, orNull, time } from '../http/schemas.js';
import { compileSchema, describeFault } from '../http/validation.js';

const MOST_CLEANINGS = 1000;
const LONGEST_CLEANING_MIN = 7 * 24 * 60;

const fields = (properties, required) => ({ type: 'object', properties, required });
const percent = orNull({ type: 'number', description: 'Clamped to 0-100' });

const cleaning = fields(
  {
    at: time,
    durationMin: orNull({ type: 'number', minimum: 0, maximum: LONGEST_CLEANING_MIN }),
    result: oneOf(['complete', 'aborted']),
  },
  ['at', 'result'],
);

const slot = fields(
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
    cleanings: orNull(listOf(cleaning, MOST_CLEANINGS)),
    slots: orNull(listOf(slot, SLOT_COUNT)),
  },
  ['machineId'],
);

const validate = compileSchema({ schema: reportSchema });

/** What is wrong with a report, or undefined when it is fine. */
export function reportFault(report) {
  if (!validate(report)) return describeFault(validate.errors, 'A report');
  const isRepeat = ({ slot }, index, slots) => slots.findIndex((s) => s.slot === slot) < index;
  const repeat = report.slots?.find(isRepeat);
  return repeat && `slots has slot ${repeat.slot} twice`;
}
