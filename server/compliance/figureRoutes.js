import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MOST_FIGURE_DAYS } from '../../rules/compliance/cleaningLog.js';
import { toDay } from '../../rules/time/days.js';
import { rangeFault, summaryRange, toDays } from '../../rules/compliance/figureRequests.js';
import { PERIODS, sumByAccount, sumByStore } from '../../rules/compliance/summaries.js';
import { invalidInput } from '../errors.js';
import { boolean, input, listOf, oneOf, record, replies } from '../http/schemas.js';
import { sumFigures } from './figures.js';
import { date, storeCounts, summary } from './schemas.js';

/** The days of a range of dates, which is refused if it has more than `mostDays`. */
export function checkedDays(range, mostDays) {
  const fault = rangeFault(range, mostDays);
  if (fault) throw invalidInput(fault);
  return toDays(range);
}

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
  const sumFor = async ({ userId }, days, sum) =>
    sumFigures(database, { userId, days, now: await engine.catchUp() }, sum);

  const summaries = {
    summary: "Figures by account for a date, a range of dates, or each machine's own today",
    querystring: input({ date, from: date, to: date, combined: boolean }),
    response: replies({ 200: record({ summaries: listOf(summary) }) }),
  };
  app.get('/daily-summaries', { schema: summaries }, async ({ session, query }, reply) => {
    const range = summaryRange(query);
    const days = range && checkedDays(range, MOST_FIGURE_DAYS);
    const lists = await sumFor(session, days, sumByAccount(query));
    reply.type('application/json');
    return Readable.from(toJsonChunks(lists), { objectMode: false });
  });

  const periods = listOf(record({ from: date, to: date }));
  const stores = {
    summary: "Each store's cleanings over the 7 days or 4 weeks that end on a date",
    querystring: input({ period: oneOf(Object.keys(PERIODS)), date }, ['period', 'date']),
    response: replies({ 200: record({ periods, stores: listOf(storeCounts) }) }),
  };
  app.get('/compliance/stores', { schema: stores }, async ({ session, query }) => {
    const sum = sumByStore(query.period, toDay(query.date));
    return sumFor(session, sum.days, sum);
  });
}
