import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { toInstant } from '../../rules/reports/readings.js';
import { toIso } from '../../rules/time/units.js';
import { invalidInput } from '../errors.js';
import { readReport } from '../reports/readReport.js';
import { readTime } from '../reports/readTime.js';
import { Replay } from './replay.js';

const PROGRESS_EVERY = 10_000;

function parseUntil(until) {
  const time = readTime(until);
  if (typeof time === 'string') return Date.parse(time);
  throw invalidInput(
    '--until must be an ISO 8601 time with an offset, such as 2027-01-06T14:00:00Z',
  );
}

/** The instant of a report, which in an hour that comes twice is the one that keeps the order. */
function instantOf({ at }, zone, previousAt) {
  const earlier = toInstant(at, zone, -Infinity);
  return earlier >= previousAt ? earlier : toInstant(at, zone);
}

function readLine(text, zones, previousAt) {
  let given;
  try {
    given = JSON.parse(text);
  } catch ({ message }) {
    const wanted = 'a recording is UTF-8 text with one report on each line';
    return { fault: `it is not JSON; ${wanted} (${message.replace(/\p{Cc}/gu, ' ')})` };
  }
  const { report, warnings, fault } = readReport(given);
  if (fault) return { fault };
  if (!report.at) {
    const cause = warnings.find(({ part }) => part === 'at')?.message;
    return { fault: cause ?? 'a report in a recording must have "at"' };
  }
  const zone = zones.get(report.machineId);
  if (!zone) return { fault: `machine ${report.machineId} is not in the fleet file` };
  const at = instantOf(report, zone, previousAt);
  if (at < previousAt) {
    return { fault: `${toIso(at)} is before ${toIso(previousAt)}; reports must be in time order` };
  }
  // The recording's own times are the clock, so nothing in it can show them to be wrong.
  return { report: { ...report, at: toIso(at), sentAt: null }, at, warnings };
}

/** Streams a recording through a Replay, and returns its `alerts`, `notifications` and count of `reports`. */
export async function replayRecording(machines, path, { until, onProgress, onNotice }) {
  const end = until === undefined ? undefined : parseUntil(until);
  const replay = new Replay(machines);
  const zones = new Map(machines.map(({ id, timezone }) => [id, timezone]));
  const input = path === '-' ? process.stdin : createReadStream(path);
  let [line, reports, lastAt] = [0, 0, -Infinity];

  try {
    for await (const typed of createInterface({ input, crlfDelay: Infinity })) {
      line++;
      // Trimming also drops a byte-order mark.
      const text = typed.trim();
      if (text === '') continue;
      const { report, at, warnings, fault } = readLine(text, zones, lastAt);
      if (fault) throw invalidInput(`${path}, line ${line}: ${fault}`);
      if (at > end) break;
      for (const { message } of [...warnings, ...(replay.receive(report, at) ?? [])]) {
        onNotice(`Line ${line}: ${report.machineId}: ${message}`);
      }
      lastAt = at;
      if (++reports % PROGRESS_EVERY === 0) onProgress(reports);
    }
  } finally {
    input.destroy();
  }
  replay.runUntil(end ?? lastAt);
  return { alerts: replay.alerts, notifications: replay.notifications, reports };
}
