import Fastify from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { SECOND } from '../../rules/time/units.js';

const DURATION_BUCKETS = [0.005, 0.025, 0.1, 0.5, 2.5, 10];

function measureRequests(app, registers) {
  const durations = new Histogram({
    name: 'vmm_http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS,
    registers,
  });
  app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    // Labels come from the routes alone, so that no client can add to their number.
    const route = routeOptions.url ? { method, route: routeOptions.url } : { route: 'none' };
    durations.observe({ ...route, status: reply.statusCode }, reply.elapsedTime / SECOND);
  });

  const reports = new Counter({
    name: 'vmm_reports_total',
    help: 'Reports with a valid token. A request that is refused whole counts as one',
    labelNames: ['result'],
    registers,
  });
  const warnings = new Counter({
    name: 'vmm_report_warnings_total',
    help: 'Parts of accepted reports that could not be taken as sent',
    registers,
  });
  app.addHook('preSerialization', async ({ reporter }, { statusCode }, payload) => {
    if (reporter && statusCode === 200) {
      reports.inc({ result: 'accepted' }, payload.accepted);
      reports.inc({ result: 'rejected' }, payload.rejected.length);
      warnings.inc(payload.warnings.length);
    } else if (reporter && statusCode < 500) reports.inc({ result: 'rejected' });
    return payload;
  });
}

async function detectionLag({ db, clock }) {
  const { deadline } = await db
    .selectFrom('machineStates')
    .select((eb) => eb.fn.min('nextDeadline').as('deadline'))
    .executeTakeFirst();
  return Math.max(0, clock.now() - (deadline ?? Infinity)) / SECOND;
}

async function countMachines({ db }) {
  const { all, heard, online } = await db
    .selectFrom('machineStates')
    .select(({ fn }) => [
      fn.countAll().as('all'),
      fn.count('lastHeartbeat').as('heard'),
      fn.count('onlineSince').as('online'),
    ])
    .executeTakeFirst();
  return { online, offline: heard - online, no_data: all - heard };
}

function measureService({ database, engine, hub }, jobs, registers) {
  /** `read` gives a number, or with `label` a number for each of the label's values. */
  const gauge = (name, help, read, label) =>
    new Gauge({
      name,
      help,
      registers,
      labelNames: label ? [label] : [],
      async collect() {
        // The other metrics matter most when the database is down, so the scrape must not fail.
        const value = await read().catch(() => NaN);
        this.reset();
        if (!label) this.set(value);
        else for (const [key, each] of Object.entries(value)) this.set({ [label]: key }, each);
      },
    });

  const failures = async () =>
    Object.fromEntries(jobs.map(({ job }) => [job.name, Number(job.isFailing)]));
  gauge('vmm_detection_running', '1 while detection can write', async () => +engine.isRunning);
  gauge('vmm_detection_lag_seconds', 'Age of the oldest deadline', () => detectionLag(database));
  gauge('vmm_event_streams', 'Open event streams', async () => hub.streams.length);
  gauge('vmm_machines', 'Machines in service', () => countMachines(database), 'state');
  gauge('vmm_job_failing', '1 while a background job keeps failing', failures, 'task');
}

/** Measures `app`, and returns a server of its own for `/metrics`, so that no proxy exposes it. */
export function buildMetricsApp(app, services, jobs) {
  const register = new Registry();
  collectDefaultMetrics({ register });
  measureRequests(app, [register]);
  measureService(services, jobs, [register]);
  return Fastify({ forceCloseConnections: true }).get('/metrics', (request, reply) => {
    reply.type(register.contentType);
    return register.metrics();
  });
}
