import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { invalidInput } from '../errors.js';
import reportRoutes from '../reports/reportRoutes.js';
import { VERSION } from '../version.js';
import appApi from './appApi.js';
import { errorHandler } from './errorHandler.js';
import { compileSchema, describeFault } from './validation.js';
import webApp from './webApp.js';

const prefix = '/api/v1';
// Room for the longest list that the app sends: 10,000 machine IDs.
const BODY_LIMIT = 2 ** 20;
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
  const parse = (request, text, done) =>
    text === '' ? done(null) : parseJson(request, text, done);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, parse);
  app.addContentTypeParser('*', { parseAs: 'string' }, parse);
}

// Reports come by the thousand and no browser reads their replies, so they skip these.
async function forPeople(app, { services, webDir }) {
  await app.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
  await app.register(compress, {
    encodings: ['gzip', 'identity'],
    globalDecompression: false,
    zlibOptions: { level: zlib.Z_BEST_SPEED, chunkSize: 64 * 1024 },
  });
  await app.register(appApi, { prefix, services });
  await app.register(webApp, { webDir });
}

/** Builds the HTTP app without listening. `services` is what routes work with. */
export async function buildApp(services, { webDir }) {
  const onError = errorHandler(services.store);
  const app = Fastify({
    loggerInstance: services.log,
    childLoggerFactory: (logger) => logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: onError,
    schemaErrorFormatter: (errors, part) => invalidInput(describeFault(errors, `The ${part}`)),
  });
  app.setErrorHandler(onError);
  app.setValidatorCompiler(compileSchema);
  // Reply schemas describe the API; the records are built to match, and need no second pass.
  app.setSerializerCompiler(() => JSON.stringify);
  parseBodiesAsJson(app);
  await app.register(swagger, { openapi: OPENAPI });
  await app.register(reportRoutes, { prefix, services });
  await app.register(forPeople, { services, webDir });
  return app;
}
