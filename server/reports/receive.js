import { isRelay } from '../detection/senders.js';
import { forbidden, invalidInput, Refusal } from '../errors.js';
import { readReport } from './readReport.js';
import { MOST_CLEANINGS } from './reportSchema.js';

export const MOST_REPORTS = 1000;
// Bounds how long one request can keep other machines' reports waiting.
const MOST_CLEANINGS_IN_ALL = 10_000;

const cleaningsIn = (report) =>
  Array.isArray(report?.cleanings) ? Math.min(report.cleanings.length, MOST_CLEANINGS) : 0;

function sizeRefusal(reports) {
  if (reports.length > MOST_REPORTS) {
    return invalidInput(`A request holds at most ${MOST_REPORTS} reports, not ${reports.length}`);
  }
  const count = reports.reduce((sum, report) => sum + cleaningsIn(report), 0);
  if (count <= MOST_CLEANINGS_IN_ALL) return undefined;
  const message = `A request holds at most ${MOST_CLEANINGS_IN_ALL} cleanings, not ${count}`;
  return new Refusal('too_large', `${message}. Send them in smaller parts.`, { status: 413 });
}

function toReply(received) {
  const [rejected, warnings] = [[], []];
  received.forEach((each, index) => {
    if (each.fault) rejected.push({ index, message: each.fault });
    else for (const { message } of each.warnings) warnings.push({ index, message });
  });
  return { accepted: received.length - rejected.length, rejected, warnings };
}

async function submit({ engine, reporters, logFaults }, sender, received) {
  const machineIds = [];
  for (const { report } of received) if (report) machineIds.push(report.machineId);
  // A machine is told of on its own page even when it misspells its ID.
  if (!isRelay(sender) && !machineIds.includes(sender.machineId)) machineIds.push(sender.machineId);
  // Ten cleanings are about the work of one report.
  const size = received.reduce(
    (sum, { report }) => sum + 1 + Math.floor(cleaningsIn(report) / 10),
    0,
  );
  if (machineIds.length > 0) await engine.submit({ machineIds, sender, received, size });

  const reply = toReply(received);
  if (reply.accepted === 0 || reply.rejected.length > 0) await reporters.recheck(sender);
  if (reply.rejected.length + reply.warnings.length > 0) logFaults(sender, received, reply);
  return reply;
}

/** A sender that cannot be read will not read its reply either, so the fault is told to people. */
export const noteUnreadable = (reception, sender, fault) => submit(reception, sender, [{ fault }]);

/** Stores one report or a list, and resolves with the reply once the change is durable. */
export async function receiveReports(reception, sender, body) {
  const isList = Array.isArray(body);
  const reports = isList ? body : [body];
  const refusal = sizeRefusal(reports);
  const received = refusal ? [{ fault: refusal.message }] : reports.map(readReport);
  const reply = await submit(reception, sender, received);
  if (refusal) throw refusal;
  if (isList || reply.accepted > 0) return reply;
  throw (received[0].report ? forbidden : invalidInput)(received[0].fault);
}
