import { Readable } from 'node:stream';
import { GRID_PAGE, LOG_LIMITS, MOST_FIGURE_DAYS } from '../../rules/compliance/cleaningLog.js';
import { logRequestFault, toDays } from '../../rules/compliance/figureRequests.js';
import { toIso } from '../../rules/time/units.js';
import { invalidInput } from '../errors.js';
import { input, line, listOf, machineId, orNull, record, replies, time } from '../http/schemas.js';
import { checkedDays } from './figureRoutes.js';
import { listLogs, logsOf, machinePages, selectMachines, toCsv } from './logs.js';
import { csvFile, date, log } from './schemas.js';

const range = { from: date, to: date };
const name = line(1000);
const logRequest = input(
  { ...range, machineIds: { ...listOf(machineId, LOG_LIMITS.machines), minItems: 1 } },
  ['from', 'to', 'machineIds'],
);

function sendCsv(reply, { from, to }, lists) {
  reply.type('text/csv; charset=utf-8');
  reply.header('content-disposition', `attachment; filename="cleaning-log-${from}-to-${to}.csv"`);
  return Readable.from(toCsv(lists), { objectMode: false });
}

export default function logRoutes(app, { database, engine }) {
  const grid = {
    summary: "The logs of a store's machines, a page at a time",
    querystring: input({ accountId: name, storeNumber: name, ...range, cursor: machineId }, [
      'accountId',
      'storeNumber',
      'from',
      'to',
    ]),
    response: replies({ 200: record({ machines: listOf(log), nextCursor: orNull(machineId) }) }),
  };
  app.get('/compliance/grid', { schema: grid }, async ({ session: { userId }, query }) => {
    const { accountId, storeNumber, cursor } = query;
    const days = checkedDays(query, MOST_FIGURE_DAYS);
    const now = await engine.catchUp();
    const read = selectMachines(database, { userId, accountId, storeNumber });
    const found = await read(GRID_PAGE + 1, cursor);
    const machines = await listLogs(database, found.slice(0, GRID_PAGE), days, now);
    return { machines, nextCursor: found.length > GRID_PAGE ? machines.at(-1).id : null };
  });

  async function requestedLogs({ session: { userId }, body }) {
    const fault = logRequestFault(body);
    if (fault) throw invalidInput(fault);
    const now = await engine.catchUp();
    const { machineIds } = body;
    const found = await selectMachines(database, { userId, machineIds })(machineIds.length);
    const byId = new Map(found.map((machine) => [machine.id, machine]));
    const inOrder = [...new Set(machineIds)].flatMap((id) => byId.get(id) ?? []);
    return {
      serverTime: toIso(now),
      machines: await listLogs(database, inOrder, toDays(body), now),
    };
  }

  const asJson = {
    summary: 'The cleaning log of the given machines, in their order',
    body: logRequest,
    response: replies({ 200: record({ serverTime: time, machines: listOf(log) }) }),
  };
  app.post('/cleaning-log', { schema: asJson }, requestedLogs);

  const asCsv = { ...asJson, response: replies({ 200: csvFile }) };
  app.post('/cleaning-log.csv', { schema: asCsv }, async (request, reply) =>
    sendCsv(reply, request.body, [(await requestedLogs(request)).machines]),
  );

  const whole = {
    summary: "The cleaning log of all the user's machines, or of one account's",
    querystring: input({ ...range, accountId: name }, ['from', 'to']),
    response: asCsv.response,
  };
  app.get('/cleaning-log.csv', { schema: whole }, async ({ session, query }, reply) => {
    const days = checkedDays(query, LOG_LIMITS.days);
    const pages = machinePages(database, { userId: session.userId, accountId: query.accountId });
    return sendCsv(reply, query, logsOf(database, pages, days, await engine.catchUp()));
  });
}
