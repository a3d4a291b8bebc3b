import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { toIso } from '../../rules/time/units.js';
import { invalidInput } from '../errors.js';
import { time } from '../http/schemas.js';
import { compileSchema, describeFault } from '../http/validation.js';
import { reportFault } from '../reports/reportSchema.js';
import { Replay } from './replay.js';

const PROGRESS_EVERY = 10_000;

function parseUntil(until) {
  const validate = compileSchema({ schema: time });
  if (!validate(until)) throw invalidInput(describeFault(validate.errors, '--until'));
  return Date.parse(until);
}

function readReport(text, replay, previousAt) {
  let report;
  try {
    report = JSON.parse(text);
  } catch {
    return { fault: 'it is not JSON; a recording is UTF-8 text with one report on each line' };
  }
  const fault = reportFault(report);
  if (fault) return { fault };
  if (!report.at) return { fault: 'a report in a recording must have "at"' };
  if (!replay.knows(report.machineId)) {
    return { fault: `machine ${report.machineId} is not in the fleet file` };
  }
  const at = Date.parse(report.at);
  if (at < previousAt) {
    return { fault: `${report.at} is before ${toIso(previousAt)}; reports must be in time order` };
  }
  return { report, at };
}

/** Streams a recording through a Replay, and returns its `alerts` and the count of `reports`. */
export async function replayRecording(machines, path, { until, onProgress, onNotice }) {
  const end = until === undefined ? undefined : parseUntil(until);
  const replay = new Replay(machines);
  const input = path === '-' ? process.stdin : createReadStream(path);
  let [line, reports, lastAt] = [0, 0, -Infinity];
  const notice = (machineId, text) => onNotice(`Line ${line}: ${machineId}: ${text}`);

  try {
    for await (const typed of createInterface({ input, crlfDelay: Infinity })) {
      line++;
      // Trimming also drops a byte-order mark.
      const text = typed.trim();
      if (text === '') continue;
      const { report, at, fault } = readReport(text, replay, lastAt);
      if (fault) throw invalidInput(`${path}, line ${line}: ${fault}`);
      if (at > end) break;
      replay.receive(report, at, notice);
      lastAt = at;
      if (++reports % PROGRESS_EVERY === 0) onProgress(reports);
    }
  } finally {
    input.destroy();
  }
  replay.runUntil(end ?? lastAt);
  return { alerts: replay.alerts, reports };
}
