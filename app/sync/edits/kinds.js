import accessEdits from './accessEdits.js';
import alertEdits from './alertEdits.js';
import cleaningEdits from './cleaningEdits.js';
import teamworkEdits from './teamworkEdits.js';

/**
 * One kind of edit. The last five say how it shows before the server's own data has it. They must
 * give the same result when that data has it already.
 * @typedef {object} EditKind
 * @property {(edit) => string} name For a refusal: "Your note on M-1".
 * @property {(api, edit) => Promise} send Must be harmless to repeat.
 * @property {(fields, state) => ?object} [prepare] The fields to store, or null if nothing changes.
 * @property {(edit, now) => ?string} [tooLate] Why it should no longer be sent.
 * @property {(edit) => ?string} [typedText] What the user would have to type again.
 * @property {boolean} [keepsAssessment] Its change to a machine has no bearing on `assessMachine`.
 * @property {(machine, edit) => object} [machine] For `machineIds`, `machineId`, or else all.
 * @property {(view, edit) => object} [inbox]
 * @property {(preferences, edit) => object} [preferences]
 * @property {(edit) => object} [timelineEntry]
 * @property {(log, edit) => object} [log] A machine's `{timezone, days, rows}`.
 */

/** @type {Object<string, EditKind>} */
const KINDS = { ...accessEdits, ...alertEdits, ...cleaningEdits, ...teamworkEdits };
export default KINDS;

/** `value` as it will be after the edits. `part` names the function of a kind that knows how. */
export const layOver = (part, value, edits) =>
  edits.reduce((result, edit) => KINDS[edit.kind][part]?.(result, edit) ?? result, value);

/** The machines that an edit is about, or undefined for all of them. */
export const machineIdsOf = ({ machineIds, machineId }) => machineIds ?? (machineId && [machineId]);

/** Which of the device's copies will bring an edit back from the server. */
export const copyOf = ({ kind }) =>
  ['inbox', 'preferences'].find((part) => KINDS[kind][part]) ?? 'fleet';
