import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { invalidInput } from '../errors.js';
import { shapeRefusal } from '../limits/jsonShape.js';
import reportRoutes from '../reports/reportRoutes.js';
import { VERSION } from '../version.js';
import appApi from './appApi.js';
import { drainOnClose } from './draining.js';
import { errorHandler } from './errorHandler.js';
import { logRequests, warnOfUntrustedProxy } from './requestLog.js';
import { compileSchema, describeFault } from '../http/validation.js';
import webApp from './webApp.js';

const prefix = '/api/v1';
// Room for the longest list that the app sends: 10,000 machine IDs.
const BODY_LIMIT = 2 ** 20;
// For routes that anyone may call.
const PUBLIC_BODY_LIMIT = 16 * 2 ** 10;
const REQUEST_TIMEOUT_MS = 60_000;

const OPENAPI = {
  info: { title: 'Vending Machine Monitoring', version: VERSION },
  components: {
    securitySchemes: {
      session: { type: 'http', scheme: 'bearer', description: 'From POST /sessions' },
      reporter: { type: 'http', scheme: 'bearer', description: "A machine's or a relay's token" },
    },
  },
  security: [{ session: [] }],
};

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // react-native-web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    baseUri: ["'none'"],
    objectSrc: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'self'"],
  },
};

// Every body is JSON, whatever type a small device or a curl command gives it.
function parseBodiesAsJson(app) {
  const parseJson = app.getDefaultJsonParser('ignore', 'ignore');
  const parse = (request, bytes, done) => {
    const refusal = shapeRefusal(bytes);
    if (refusal || bytes.length === 0) done(refusal ?? null);
    else parseJson(request, bytes.toString(), done);
  };
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, parse);
  app.addContentTypeParser('*', { parseAs: 'buffer' }, parse);
}

// Reports come by the thousand and no browser reads their replies, so they skip these.
async function forPeople(app, { services, webDir, trustProxy }) {
  if (!trustProxy) warnOfUntrustedProxy(app);
  app.addHook('onRoute', (route) => {
    if (route.schema?.security?.length === 0) route.bodyLimit = PUBLIC_BODY_LIMIT;
  });
  await app.register(helmet, {
    contentSecurityPolicy: CONTENT_SECURITY_POLICY,
    // The operator's other sites are not this service's to rule on.
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(compress, {
    encodings: ['gzip', 'identity'],
    globalDecompression: false,
    zlibOptions: { level: zlib.Z_BEST_SPEED, chunkSize: 64 * 1024 },
  });
  await app.register(appApi, { prefix, services });
  await app.register(webApp, { webDir });
}

/**
 * Builds the HTTP app without listening. `services` is what routes work with. `trustProxy` lists
 * the proxies whose X-Forwarded-For is believed.
 */
export async function buildApp(services, { webDir, trustProxy, shutdownGraceMs }) {
  const onError = errorHandler(services);
  const app = Fastify({
    loggerInstance: services.log,
    childLoggerFactory: (logger) => logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy,
    // A request that is already on its way is served, and its connection then closed.
    return503OnClosing: false,
    routerOptions: { maxParamLength: 1000 },
    // A person who follows a broken link gets the app, and a program gets the error.
    frameworkErrors: (error, request, reply) =>
      request.method === 'GET' && !request.url.startsWith('/api/')
        ? reply.redirect('/')
        : onError(error, request, reply),
    schemaErrorFormatter: (errors, part) => invalidInput(describeFault(errors, `The ${part}`)),
  });
  app.setErrorHandler(onError);
  app.setValidatorCompiler(compileSchema);
  // Reply schemas describe the API; the records are built to match, and need no second pass.
  app.setSerializerCompiler(() => JSON.stringify);
  parseBodiesAsJson(app);
  logRequests(app);
  drainOnClose(app, shutdownGraceMs);
  await app.register(swagger, { openapi: OPENAPI });
  await app.register(reportRoutes, { prefix, services });
  await app.register(forPeople, { services, webDir, trustProxy });
  return app;
}
