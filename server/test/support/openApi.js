import { once } from 'node:events';
import { Agent, request as httpRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import Ajv from 'ajv';

function objectOf(parameters, place) {
  const own = parameters.filter((parameter) => parameter.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(own.map(({ name, schema }) => [name, schema])),
    required: own.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** Each route that the server documents. `schema` describes a request: `{params, query, body}`. */
export async function documentedRoutes(world) {
  const document = await world.client().get('/openapi.json');
  return Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([verb, operation]) => {
      const { parameters = [], requestBody, responses, security = document.security } = operation;
      const body = requestBody?.content['application/json'].schema;
      const properties = {
        params: objectOf(parameters, 'path'),
        query: objectOf(parameters, 'query'),
        ...(body && { body }),
      };
      const method = verb.toUpperCase();
      return {
        name: `${method} ${path.replace('/api/v1', '')}`,
        method,
        path,
        responses,
        tokenKind: Object.keys(security[0] ?? {})[0],
        schema: { type: 'object', properties, required: Object.keys(properties) },
      };
    }),
  );
}

const encode = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

export function urlOf({ path }, { params, query }) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${encode(name)}=${encode(value)}`),
  );
  const filled = path.replace(/\{(\w+)\}/g, (_, name) => encode(params[name] ?? ''));
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}

const agent = new Agent({ keepAlive: true });

/** Sends what fetch would tidy up or refuse: `{status, type, text}`. An event stream is cut short. */
export async function sendRaw(world, { method, url, token, headers, payload }) {
  const request = httpRequest(world.service.url, {
    method,
    path: url,
    agent,
    headers: {
      'content-type': 'application/json',
      'content-length': Buffer.byteLength(payload ?? ''),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const [response] = await once(request.end(payload), 'response');
  const type = response.headers['content-type']?.split(';')[0];
  if (type === 'text/event-stream') response.destroy();
  return {
    status: response.statusCode,
    type,
    text: response.destroyed ? '' : await text(response),
  };
}

export const sendRequest = (world, route, parts, token) =>
  sendRaw(world, {
    method: route.method,
    url: urlOf(route, parts),
    token,
    payload: JSON.stringify(parts.body),
  });

const ajv = new Ajv({
  strict: false,
  formats: {
    'date-time': /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/,
    date: /^\d{4}-\d\d-\d\d$/,
    'clock-time': /^\d\d:\d\d$/,
    line: true,
  },
});
const validators = new Map();

// A field that the document does not mention is a fault too, and may be a leak.
const closed = (schema) =>
  JSON.parse(JSON.stringify(schema), (key, value) =>
    value?.type === 'object' && value.properties
      ? { additionalProperties: false, ...value }
      : value,
  );

/** How a reply differs from what the route documents, or undefined. */
export function replyFault({ responses }, { status, type, text }) {
  const documented = responses[status] ?? (status >= 400 ? responses.default : undefined);
  if (!documented) return `the status ${status} is not documented`;
  if (!documented.content) return text ? 'it should have no body' : undefined;
  const { schema } = documented.content[type] ?? {};
  if (!schema) return `the type ${type} is not documented`;
  if (type !== 'application/json') return undefined;
  if (!validators.has(schema)) validators.set(schema, ajv.compile(closed(schema)));
  const validate = validators.get(schema);
  return validate(JSON.parse(text)) ? undefined : JSON.stringify(validate.errors[0]);
}
