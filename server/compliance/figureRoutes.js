import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MOST_FIGURE_DAYS } from '../../rules/compliance/cleaningLog.js';
import { toDay } from '../../rules/time/days.js';
import { summaryRange } from '../../rules/compliance/figureRequests.js';
import { TODAY } from '../../rules/compliance/span.js';
import { PERIODS, sumByAccount, sumByStore } from '../../rules/compliance/summaries.js';
import { boolean, input, listOf, oneOf, record, replies } from '../http/schemas.js';
import { sumFigures } from './figures.js';
import { checkedDays, requestedScope } from './requests.js';
import { date, FILTERS, storeCounts, summary } from './schemas.js';

async function* toJsonChunks(lists) {
  let separator = '';
  yield '{"summaries":[';
  for (const summaries of lists) {
    yield separator + JSON.stringify(summaries).slice(1, -1);
    separator = ',';
    await nextTurn();
  }
  yield ']}';
}

export default function figureRoutes(app, { database, engine }) {
  const sumFor = async (request, sum) =>
    sumFigures(database, requestedScope(request), await engine.catchUp(), sum);

  const summaries = {
    summary: "Figures by account for a date, a range of dates, or each machine's own today",
    querystring: input({ date, from: date, to: date, combined: boolean, ...FILTERS }),
    response: replies({ 200: record({ summaries: listOf(summary) }) }),
  };
  app.get('/daily-summaries', { schema: summaries }, async (request, reply) => {
    const range = summaryRange(request.query);
    const days = range ? checkedDays(range, MOST_FIGURE_DAYS) : TODAY;
    const lists = await sumFor(request, sumByAccount(days, request.query));
    reply.type('application/json');
    return Readable.from(toJsonChunks(lists), { objectMode: false });
  });

  const periods = listOf(record({ from: date, to: date }));
  const stores = {
    summary: "Each store's cleanings over the 7 days or 4 weeks that end on a date",
    querystring: input({ period: oneOf(Object.keys(PERIODS)), date, ...FILTERS }, [
      'period',
      'date',
    ]),
    response: replies({ 200: record({ periods, stores: listOf(storeCounts) }) }),
  };
  app.get('/compliance/stores', { schema: stores }, (request) =>
    sumFor(request, sumByStore(request.query.period, toDay(request.query.date))),
  );
}
