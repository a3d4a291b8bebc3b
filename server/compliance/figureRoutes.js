import { Readable } from 'node:stream';
import { MOST_FIGURE_DAYS } from '../../rules/compliance/cleaningLog.js';
import { toDay } from '../../rules/time/days.js';
import { summaryRange } from '../../rules/compliance/figureRequests.js';
import { TODAY } from '../../rules/compliance/span.js';
import { PERIODS, sumByAccount, sumByStore } from '../../rules/compliance/summaries.js';
import { boolean, input, listOf, oneOf, record, replies } from '../http/schemas.js';
import { slicesOf, takingTurns } from '../takingTurns.js';
import { sumFigures } from './figures.js';
import { checkedDays, requestedScope } from './requests.js';
import { date, FILTERS, storeCounts, summary } from './schemas.js';

const STORES_A_STEP = 2048;

/** Yields the JSON of `fields`, and of one more whose items come as `lists`. */
async function* jsonParts(fields, name, lists) {
  const giveWay = takingTurns();
  const ending = ']}';
  let separator = '';
  yield JSON.stringify({ ...fields, [name]: [] }).slice(0, -ending.length);
  for await (const items of lists) {
    yield separator + JSON.stringify(items).slice(1, -1);
    separator = ',';
    await giveWay();
  }
  yield ending;
}

function sendJson(reply, parts) {
  reply.type('application/json');
  return Readable.from(parts, { objectMode: false });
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
    return sendJson(reply, jsonParts({}, 'summaries', lists));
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
  app.get('/compliance/stores', { schema: stores }, async (request, reply) => {
    const sum = sumByStore(request.query.period, toDay(request.query.date));
    const { stores: all, ...rest } = await sumFor(request, sum);
    return sendJson(reply, jsonParts(rest, 'stores', slicesOf(all, STORES_A_STEP)));
  });
}
