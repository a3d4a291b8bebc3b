import { bearerToken } from '../http/bearer.js';
import { integer, listOf, record, replies, string } from '../http/schemas.js';
import { faultLog } from './faultLog.js';
import { MOST_REPORTS, noteUnreadable, receiveReports } from './receive.js';
import { Reporters } from './reporters.js';
import { reportSchema } from './reportSchema.js';

const BODY_LIMIT = 5 * 2 ** 20;

const UNREADABLE = {
  FST_ERR_CTP_INVALID_JSON_BODY: 'The body is not valid JSON',
  FST_ERR_CTP_BODY_TOO_LARGE: 'The body is over 5 MB',
};

const faults = listOf(record({ index: integer, message: string }));

const schema = {
  summary: 'Report for one machine or many; answered once the change is durable',
  security: [{ reporter: [] }],
  body: { oneOf: [reportSchema, listOf(reportSchema, MOST_REPORTS)] },
  response: replies({
    200: record({
      accepted: integer,
      rejected: faults,
      warnings: faults,
    }),
  }),
};

export default async function reportRoutes(app, { services }) {
  const { database, engine, log } = services;
  const reporters = new Reporters(database);
  const reception = { engine, reporters, logFaults: faultLog(log, database.clock) };
  app.decorateRequest('reporter', null);
  app.post('/reports', {
    schema,
    bodyLimit: BODY_LIMIT,
    // Each report is checked on its own, so that a bad one does not block the others.
    validatorCompiler: () => () => true,
    // Before the body is read, so that a stranger cannot make the server parse 5 MB.
    onRequest: async (request, reply) => {
      reply.header('x-content-type-options', 'nosniff');
      request.reporter = await reporters.find(bearerToken(request));
    },
    onError: async ({ reporter }, reply, { code }) => {
      if (code in UNREADABLE) await noteUnreadable(reception, reporter, UNREADABLE[code]);
    },
    handler: ({ reporter, body }) => receiveReports(reception, reporter, body),
  });
}
