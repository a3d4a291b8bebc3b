import { SECOND } from '../../rules/time/units.js';

const REPEAT_AFTER = 10 * SECOND;

// The route's pattern, never the URL, headers or body: those may hold a secret.
const describe = (request, status) => ({
  method: request.method,
  route: request.routeOptions?.url,
  status,
  address: request.ip,
  userId: request.session?.userId,
});

function levelOf(status) {
  if (status === 500) return 'error';
  return status === 429 || status === 503 ? 'warn' : 'info';
}

/**
 * Returns `(request, refusal, error)`. An outage or a flood refuses thousands of requests alike,
 * so each route and code gets one line in ten seconds, and the next says how many were `skipped`.
 */
export function refusalLog(log, clock) {
  const recent = new Map();
  return (request, { status, code, message, cause }, error) => {
    const key = `${request.routeOptions?.url} ${code}`;
    const last = recent.get(key);
    if (last && clock.monotonic() - last.at < REPEAT_AFTER) {
      last.skipped += 1;
      return;
    }
    recent.set(key, { at: clock.monotonic(), skipped: 0 });
    const fields = { ...describe(request, status), code, skipped: last?.skipped || undefined };
    const err = status === 500 ? error : cause;
    // Any other message may repeat what the client sent.
    const text = status === 503 ? message : 'request refused';
    log[levelOf(status)]({ ...fields, err }, status === 500 ? 'fault' : text);
  };
}

/** At the debug level, a line for every request. At any other it costs nothing. */
export function logRequests(app) {
  if (!app.log.isLevelEnabled('debug')) return;
  app.addHook('onResponse', async (request, reply) => {
    const ms = Math.round(reply.elapsedTime);
    app.log.debug({ ...describe(request, reply.statusCode), ms }, 'request');
  });
}

/** Without --trust-proxy, everyone behind a proxy shares its address and so its rate limits. */
export function warnOfUntrustedProxy(app) {
  let hasWarned = false;
  app.addHook('onRequest', async ({ headers, ip }) => {
    if (hasWarned || !headers['x-forwarded-for']) return;
    hasWarned = true;
    app.log.warn({ address: ip }, 'X-Forwarded-For is ignored; behind a proxy, set --trust-proxy');
  });
}
