import { endMutes } from './access/machineAccess.js';
import { finishAbandonedChanges, finishChanges } from './fleet/importSteps.js';
import { openChannels } from './channels/channels.js';
import { refreshTallies } from './compliance/refreshTallies.js';
import { Engine } from './detection/engine.js';
import { invalidInput } from './errors.js';
import { EventHub } from './events/eventHub.js';
import { buildApp } from './api/app.js';
import { DEFAULT_WEB_DIR } from './api/webApp.js';
import { Job } from './job.js';
import { RateLimits } from './limits/rateLimits.js';
import { applyRetention } from './operations/retention.js';
import { expireClaims } from './teamwork/claims.js';

const LISTEN_FAULTS = {
  EADDRINUSE: 'the port is in use. Stop what uses it, or choose another with --port.',
  EACCES: 'this user may not use the port. Choose one above 1023 with --port.',
  EADDRNOTAVAIL: 'this computer has no such address. Check --host.',
  ENOTFOUND: 'the host name is not known. Check --host.',
};

/** By name: how often each job runs in milliseconds, and its work. */
const schedule = ({ database, log, engine, hub, channels }) => ({
  deadlines: [250, () => engine.tick()],
  alertEvents: [250, () => hub.sendAlertChanges()],
  windowEvents: [500, () => hub.sendClosedWindows()],
  machineEvents: [200, () => hub.sendMachineChanges()],
  tallies: [5000, (signal) => refreshTallies(database, signal)],
  changes: [1000, (signal) => finishAbandonedChanges(database, signal)],
  mutes: [1000, () => endMutes(database)],
  claims: [5000, () => expireClaims(database)],
  endedSessions: [1000, () => hub.closeEndedSessions()],
  retention: [300_000, (signal) => applyRetention({ database, log }, signal)],
  outbox: [100, () => channels.sendAlerts()],
  checkpoints: [250, () => database.checkpoint()],
});

const loadMetrics = () => import('./operations/metrics.js');

async function listen(app, host, port, flagPrefix = '--') {
  try {
    await app.listen({ host, port, backlog: 4096 });
  } catch (error) {
    const cause = LISTEN_FAULTS[error.code]?.replace('--', flagPrefix) ?? error.message;
    throw invalidInput(`Cannot listen on ${host}:${port}: ${cause}`);
  }
  return `http://${host.includes(':') ? `[${host}]` : host}:${app.server.address().port}`;
}

/**
 * Runs the whole service on an open database, and returns `{url, app, runJobs, stop}` with the
 * services. Without `timers`, background work happens only in `runJobs()`.
 */
export async function startService(database, options) {
  const { log, host = '127.0.0.1', port = 0, webDir = DEFAULT_WEB_DIR, timers = true } = options;
  // An import or a revocation that was cut short must not leave anyone seeing too much.
  await finishChanges(database);
  const engine = new Engine(database);
  const hub = new EventHub(database, await database.service());
  const channels = await openChannels({ database, log, hub }, options);
  const { mailer } = channels;
  const services = {
    limits: new RateLimits(database),
    database,
    log,
    engine,
    hub,
    channels,
    mailer,
  };
  const jobs = Object.entries(schedule(services)).map(([name, [everyMs, work]]) => ({
    everyMs,
    job: new Job(name, work, log),
  }));
  const { job: alertEvents } = jobs.find(({ job }) => job.name === 'alertEvents');
  const onAnnouncement = () => alertEvents.run();
  database.on('announced', onAnnouncement);

  const app = await buildApp(services, { ...options, webDir });
  const metricsApp = options.metrics && (await loadMetrics()).buildMetricsApp(app, services, jobs);
  // Listening comes first, so that a second start on a busy port is not taken for a restart.
  const url = await listen(app, host, port);
  channels.listensAt(url);
  let presence, metricsUrl;

  async function stop() {
    await Promise.all([app.close(), metricsApp?.close()]);
    database.off('announced', onAnnouncement);
    await Promise.all([channels.stop(), ...jobs.map(({ job }) => job.stop())]);
    await engine.stop().catch((err) => log.warn({ err }, 'could not record the time of stopping'));
    await presence?.leave();
  }

  try {
    metricsUrl =
      metricsApp &&
      (await listen(metricsApp, options.metrics.host, options.metrics.port, '--metrics-'));
    presence = await database.backend.joinServers(onAnnouncement);
    await engine.start(presence);
    await presence.admitOthers?.();
  } catch (error) {
    app.server.closeAllConnections();
    await Promise.all([app.close(), metricsApp?.close(), presence?.leave()]);
    throw error;
  }
  if (timers) for (const { job, everyMs } of jobs) job.every(everyMs);

  async function runJobs() {
    for (const { job } of jobs) await job.run();
    await channels.idle();
  }
  return { ...services, url, metricsUrl, app, runJobs, stop };
}
