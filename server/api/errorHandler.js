import { Refusal } from '../errors.js';
import { refusalLog } from './requestLog.js';

const STATUS_CODES = { 404: 'not_found', 413: 'too_large', 414: 'too_large', 429: 'rate_limited' };

function toRefusal(error, request) {
  if (error instanceof Refusal) return error;
  const status = error.statusCode;
  if (!(status >= 400 && status < 500)) {
    return new Refusal('internal', 'The server hit a fault, which it has logged', { status: 500 });
  }
  const messages = {
    FST_ERR_CTP_INVALID_JSON_BODY: 'The body is not valid JSON',
    FST_ERR_CTP_BODY_TOO_LARGE: `The body is over ${request.routeOptions?.bodyLimit} bytes`,
  };
  const message = messages[error.code] ?? error.message;
  return new Refusal(STATUS_CODES[status] ?? 'invalid_input', message, { status });
}

export function errorHandler({ database, log }) {
  const logRefusal = refusalLog(log, database.clock);
  return (error, request, reply) => {
    const refusal = toRefusal(database.explain(error), request);
    const { code, message, status, retryAfterSeconds } = refusal;
    logRefusal(request, refusal, error);
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    if (status === 401) reply.header('www-authenticate', 'Bearer');
    return reply.code(status).type('application/json').send({ code, message });
  };
}
