import { text } from 'node:stream/consumers';
import { LRUCache } from 'lru-cache';
import { GRID_PAGE, LOG_LIMITS, MOST_FIGURE_DAYS } from '../../rules/compliance/cleaningLog.js';
import { logPageSize, logRequestFault, toDays } from '../../rules/compliance/figureRequests.js';
import { inOrderOf, pageOfPlaces, wasThere } from '../../rules/compliance/places.js';
import { MINUTE, toIso } from '../../rules/time/units.js';
import { invalidInput } from '../errors.js';
import { input, listOf, machineId, record, replies, string, time } from '../http/schemas.js';
import { logCsv } from './csvFiles.js';
import { logsOf } from './logs.js';
import { loadSpan } from './pasts.js';
import { earlyEnoughFor, findPages, firstKnownAt } from './places.js';
import { checkedDays, requestedScope, sendCsv } from './requests.js';
import { csvFile, date, FILTERS, log, name, paging } from './schemas.js';
import { gather } from './gather.js';

const range = { from: date, to: date };
const logScope = { ...range, ...FILTERS, storeNumber: name, machineId };
const logRequest = input(
  { ...range, machineIds: { ...listOf(machineId, LOG_LIMITS.machines), minItems: 1 } },
  ['from', 'to', 'machineIds'],
);
const pageOfLogs = replies({ 200: record({ serverTime: time, machines: listOf(log), ...paging }) });

// The places of exports that are between two pages. There is room for one of the largest fleet.
const UNDER_WAY = {
  maxSize: 120_000,
  sizeCalculation: ({ length }) => length,
  ttl: MINUTE,
  ttlAutopurge: true,
};

const sendLogs = (reply, { from, to }, lists) =>
  sendCsv(reply, `cleaning-log-${from}-to-${to}`, logCsv(lists));

const withMachines = async ({ lists, ...rest }) => ({ machines: await gather(lists), ...rest });

export default function logRoutes(app, { database, engine }) {
  async function find(scope, days, isWanted = () => true) {
    const span = await loadSpan(database, days, await engine.catchUp());
    const columns = [firstKnownAt(earlyEnoughFor(span))];
    const places = [];
    for await (const page of findPages(database, scope, span, columns)) {
      places.push(...page.filter((place) => isWanted(place, span)));
    }
    return { span, places };
  }

  /** For an export, which leaves out machines that came later. */
  const findExported = (request) =>
    find(requestedScope(request), checkedDays(request.query, LOG_LIMITS.days), wasThere);

  /** A page's `lists` of logs, which are read as they are taken, and its other fields. */
  function openPage({ span, places, ...page }, inScope) {
    const lists = logsOf(database, places, span, { inScope });
    return { lists, serverTime: toIso(span.now), ...page };
  }

  const grid = {
    summary: "The logs of a store's machines, a page at a time",
    querystring: input({ accountId: name, storeNumber: name, ...range, cursor: machineId }, [
      'accountId',
      'storeNumber',
      'from',
      'to',
    ]),
    response: pageOfLogs,
  };
  app.get('/compliance/grid', { schema: grid }, async ({ session: { userId }, query }) => {
    const { accountId, storeNumber, cursor } = query;
    const days = checkedDays(query, MOST_FIGURE_DAYS);
    const { span, places } = await find({ userId, accountId, storeNumber }, days);
    return withMachines(openPage({ span, ...pageOfPlaces(places, GRID_PAGE, cursor) }, places));
  });

  const underWay = new LRUCache(UNDER_WAY);

  // Listing a fleet costs as much as writing a page, so the first page's list serves the rest.
  async function exportPage(request) {
    const { userId } = request.session;
    const { cursor, ...wanted } = request.query;
    const key = JSON.stringify([userId, wanted]);
    const inScope = (cursor && underWay.get(key)) || (await findExported(request)).places;
    const { places, ...page } = pageOfPlaces(inScope, logPageSize(wanted), cursor);
    if (page.nextCursor) underWay.set(key, inScope);
    else underWay.delete(key);

    // The user may have lost some of them since.
    const machineIds = places.map(({ machineId }) => machineId);
    const isListed = ({ id }) => places.some((place) => place.id === id);
    const current = await find({ userId, machineIds }, toDays(wanted), isListed);
    return openPage({ ...current, ...page }, inScope);
  }

  const page = {
    summary: "The cleaning log of the user's machines, or some of them, a page at a time",
    querystring: input({ ...logScope, cursor: machineId }, ['from', 'to']),
    response: pageOfLogs,
  };
  app.get('/cleaning-log', { schema: page }, (request) => exportPage(request).then(withMachines));

  const part = {
    summary: 'The same pages as parts of one CSV file, for a client that cannot stream',
    querystring: page.querystring,
    response: replies({ 200: record({ serverTime: time, csv: string, ...paging }) }),
  };
  app.get('/cleaning-log/csv-parts', { schema: part }, async (request) => {
    const { lists, ...rest } = await exportPage(request);
    return { csv: await text(logCsv(lists, { isStart: !request.query.cursor })), ...rest };
  });

  const whole = {
    summary: 'The same as one CSV file, streamed',
    querystring: input(logScope, ['from', 'to']),
    response: replies({ 200: csvFile }),
  };
  app.get('/cleaning-log.csv', { schema: whole }, async (request, reply) => {
    const { span, places } = await findExported(request);
    return sendLogs(reply, request.query, logsOf(database, places, span));
  });

  async function namedLogs({ session: { userId }, body }) {
    const fault = logRequestFault(body);
    if (fault) throw invalidInput(fault);
    const { machineIds } = body;
    const { span, places } = await find({ userId, machineIds }, toDays(body));
    const lists = logsOf(database, inOrderOf(machineIds, places), span);
    return { lists, serverTime: toIso(span.now) };
  }

  const asJson = {
    summary: 'The cleaning log of the given machines, in their order',
    body: logRequest,
    response: replies({ 200: record({ serverTime: time, machines: listOf(log) }) }),
  };
  app.post('/cleaning-log', { schema: asJson }, (request) => namedLogs(request).then(withMachines));

  const asCsv = { ...asJson, response: whole.response };
  app.post('/cleaning-log.csv', { schema: asCsv }, async (request, reply) =>
    sendLogs(reply, request.body, (await namedLogs(request)).lists),
  );
}
