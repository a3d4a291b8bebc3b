import { toReadings } from '../../rules/reports/readings.js';
import { forbidden, invalidInput } from '../errors.js';
import { isRelay, mayReportFor } from './reporters.js';
import { reportFault } from './reportSchema.js';

export const MOST_REPORTS = 1000;

/** Stores one report or a list, and resolves with the reply once the change is durable. */
export async function receiveReports({ database, engine, log }, reporters, reporter, body) {
  const arrivedAt = database.clock.now();
  const isList = Array.isArray(body);
  const reports = isList ? body : [body];
  if (reports.length > MOST_REPORTS) {
    throw invalidInput(`A request holds at most ${MOST_REPORTS} reports, not ${reports.length}`);
  }
  const faults = reports.map(reportFault);
  const isMalformed = Boolean(faults[0]);

  const notices = [];
  const onNotice = (machineId, text) => notices.push(`${machineId}: ${text}`);
  const read = (findMachine) => {
    const allowed = reports.filter((report, index) => {
      if (faults[index]) return false;
      if (mayReportFor(reporter, findMachine(report.machineId))) return true;
      // The same words for a machine that does not exist, so a token cannot probe for IDs.
      faults[index] = `This token may not report for a machine with the ID ${report.machineId}`;
      return false;
    });
    return toReadings(allowed, { arrivedAt, fromRelay: isRelay(reporter), onNotice });
  };
  const machineIds = reports.filter((_, index) => !faults[index]).map((report) => report.machineId);
  if (machineIds.length > 0) await engine.submit({ machineIds, read });
  if (machineIds.length === 0 || faults.some(Boolean)) await reporters.recheck(reporter);
  if (!isList && faults[0]) throw (isMalformed ? invalidInput : forbidden)(faults[0]);

  if (notices.length > 0) {
    log.warn(
      { count: notices.length, first: notices.slice(0, 10) },
      'report values were corrected',
    );
  }
  const rejected = faults.flatMap((message, index) => (message ? { index, message } : []));
  return { accepted: reports.length - rejected.length, rejected };
}
