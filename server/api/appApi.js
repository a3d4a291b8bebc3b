import sse from '@fastify/sse';
import accessRoutes from '../access/accessRoutes.js';
import preferenceRoutes from '../users/preferenceRoutes.js';
import sessionRoutes from '../users/sessionRoutes.js';
import { isTokenOf } from '../users/secrets.js';
import { findSession } from '../users/sessions.js';
import deliveryRoutes from '../alerts/deliveryRoutes.js';
import inboxRoutes from '../alerts/inboxRoutes.js';
import channelRoutes from '../channels/channelRoutes.js';
import complianceRoutes from '../compliance/complianceRoutes.js';
import { sessionEnded, unauthorized } from '../errors.js';
import eventRoutes from '../events/eventRoutes.js';
import machineRoutes from '../machines/machineRoutes.js';
import teamworkRoutes from '../teamwork/teamworkRoutes.js';
import { bearerToken } from '../http/bearer.js';
import healthRoutes from './healthRoutes.js';

// Under the 30 s after which many proxies drop a quiet connection.
const STREAM_HEARTBEAT_MS = 25_000;

const ROUTES = [
  sessionRoutes,
  accessRoutes,
  preferenceRoutes,
  machineRoutes,
  teamworkRoutes,
  inboxRoutes,
  deliveryRoutes,
  complianceRoutes,
  channelRoutes,
  eventRoutes,
  healthRoutes,
];

/** The routes for people. Each needs a session unless its schema has `security: []`. */
export default async function appApi(app, { services }) {
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.routeOptions.schema.security?.length === 0) return;
    const onSlideFailure = (err) => request.log.warn({ err }, 'could not extend a session');
    request.session = await findSession(services.database, bearerToken(request), onSlideFailure);
    if (request.session) return;
    throw isTokenOf('session', bearerToken(request)) ? sessionEnded() : unauthorized('session');
  });
  // Nobody is told of a change, or given a cursor past one, that a power cut could still undo.
  app.addHook('onSend', () => services.database.flushed());
  await app.register(sse, { heartbeatInterval: STREAM_HEARTBEAT_MS });
  for (const routes of ROUTES) routes(app, services);
}
