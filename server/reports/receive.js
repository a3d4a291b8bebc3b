import { toReadings } from '../../rules/readings.js';
import { hashToken, isTokenOf } from '../access/secrets.js';
import { forbidden, invalidInput } from '../errors.js';
import { prepared } from '../storage/prepared.js';
import { reportFault } from './reportSchema.js';

export const MOST_REPORTS = 1000;

const selectMachine = prepared((db, param) =>
  db.selectFrom('machines').select('id as machineId').where('reportTokenHash', '=', param('hash')),
);

const selectRelay = prepared((db, param) =>
  db.selectFrom('relays').select('accountId').where('tokenHash', '=', param('hash')),
);

/** `{machineId}` for a machine's token, `{accountId}` for a relay's (null: all), or undefined. */
export async function findReporter(store, token) {
  const select = isTokenOf('relay', token) ? selectRelay : selectMachine;
  return (await select(store, { hash: hashToken(token) }))[0];
}

const isRelay = (reporter) => reporter.machineId === undefined;

function mayReportFor(reporter, machine) {
  if (!machine) return false;
  if (!isRelay(reporter)) return reporter.machineId === machine.id;
  return reporter.accountId === null || reporter.accountId === machine.accountId;
}

/** Stores one report or a list, and resolves with the reply once the change is durable. */
export async function receiveReports({ store, engine, log }, reporter, body) {
  const arrivedAt = store.clock.now();
  const isList = Array.isArray(body);
  const reports = isList ? body : [body];
  if (reports.length > MOST_REPORTS) {
    throw invalidInput(`A request holds at most ${MOST_REPORTS} reports, not ${reports.length}`);
  }
  const faults = reports.map(reportFault);
  if (!isList && faults[0]) throw invalidInput(faults[0]);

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
  if (!isList && faults[0]) throw forbidden(faults[0]);

  if (notices.length > 0) {
    log.warn(
      { count: notices.length, first: notices.slice(0, 10) },
      'report values were corrected',
    );
  }
  const rejected = faults.flatMap((message, index) => (message ? { index, message } : []));
  return { accepted: reports.length - rejected.length, rejected };
}
