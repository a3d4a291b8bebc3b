import { offencesFault } from '../../rules/compliance/figureRequests.js';
import {
  MEASURES,
  newestOffences,
  offencesOf,
  OFFENDER_DAYS,
  offenderDays,
  sumOffenders,
} from '../../rules/compliance/offenders.js';
import { invalidInput } from '../errors.js';
import { input, integer, listOf, machineId, oneOf, record, replies } from '../http/schemas.js';
import { offendersCsv } from './csvFiles.js';
import { sumFigures } from './figures.js';
import { pastsOf } from './logs.js';
import { loadSpan } from './pasts.js';
import { findPages } from './places.js';
import { requestedScope, sendCsv } from './requests.js';
import { csvFile, FILTERS, name, offence, offender } from './schemas.js';
import { gather } from './gather.js';

const days = { type: 'integer', enum: OFFENDER_DAYS };
const ranking = input({
  by: oneOf(['machine', 'store']),
  days,
  sort: oneOf(Object.keys(MEASURES)),
  ...FILTERS,
});

export default function offenderRoutes(app, { database, engine }) {
  const rank = async (request, limit) =>
    sumFigures(
      database,
      requestedScope(request),
      await engine.catchUp(),
      sumOffenders(request.query, limit),
    );

  const worst = {
    summary: 'The machines or stores with the most trouble in the last 7 or 30 days',
    querystring: ranking,
    response: replies({ 200: record({ rows: listOf(offender), total: integer }) }),
  };
  app.get('/compliance/offenders', { schema: worst }, (request) => rank(request));

  const all = { ...worst, summary: 'All of them, as CSV', response: replies({ 200: csvFile }) };
  app.get('/compliance/offenders.csv', { schema: all }, async (request, reply) => {
    const { rows } = await rank(request, Infinity);
    return sendCsv(reply, 'repeat-offenders', offendersCsv(rows));
  });

  const events = {
    summary: "The problems and lapses behind a machine's or a store's row, newest first",
    querystring: input({ days, machineId, accountId: name, storeNumber: name }),
    response: replies({ 200: record({ events: listOf(offence), total: integer }) }),
  };
  app.get('/compliance/offenders/events', { schema: events }, async (request) => {
    const fault = offencesFault(request.query);
    if (fault) throw invalidInput(fault);
    const span = await loadSpan(database, offenderDays(request.query), await engine.catchUp());
    const found = await gather(findPages(database, requestedScope(request), span, ['storeNumber']));
    const lists = [];
    for await (const machines of pastsOf(database, found, span)) {
      lists.push(machines.flatMap(({ past, places }) => offencesOf(past, places, span)));
    }
    return newestOffences(lists.flat());
  });
}
