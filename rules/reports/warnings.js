import { DAY, toIso } from '../time/units.js';

// A warning is `{part, message}`, where the part is the field of a report that it is about.

const MOST_KEPT = 10;
const SHOWN_FOR = DAY;

/** One report earns no more than a person would read. */
export function addWarning(target, part, message) {
  if (target.warnings.length < MOST_KEPT) target.warnings = [...target.warnings, { part, message }];
}

const carries = (report, part) => Boolean(report[part]) && report[part].length !== 0;

/** Keeps one request's warnings in the state. They replace those about the parts that it held. */
export function noteWarnings(state, reports, warnings, now) {
  if (state.warnings.length + warnings.length === 0) return;
  const stillStands = ({ part, lastAt }) =>
    lastAt > now - SHOWN_FOR &&
    !warnings.some((warning) => warning.part === part) &&
    !reports.some((report) => carries(report, part));
  const fresh = new Map(warnings.map((warning) => [warning.message, { ...warning, lastAt: now }]));
  state.warnings = [...fresh.values(), ...state.warnings.filter(stillStands)].slice(0, MOST_KEPT);
}

/** What is wrong with a machine's reports, newest first, as Machine detail shows it. */
export const toWarningRecords = ({ warnings }, now) =>
  warnings
    .filter(({ lastAt }) => lastAt > now - SHOWN_FOR)
    .map(({ message, lastAt }) => ({ message, lastAt: toIso(lastAt) }));
