import { Engine } from './detection/engine.js';
import { invalidInput } from './errors.js';
import { EventHub } from './events/eventHub.js';
import { buildApp } from './http/app.js';
import { DEFAULT_WEB_DIR } from './http/webApp.js';
import { Job } from './job.js';

const LISTEN_FAULTS = {
  EADDRINUSE: 'the port is in use. Stop what uses it, or choose another with --port.',
  EACCES: 'this user may not use the port. Choose one above 1023 with --port.',
  EADDRNOTAVAIL: 'this computer has no such address. Check --host.',
  ENOTFOUND: 'the host name is not known. Check --host.',
};

/** By name: how often each job runs in milliseconds, and its work. */
const schedule = ({ engine, hub }) => ({
  deadlines: [250, () => engine.tick()],
  alertEvents: [250, () => hub.sendAlertChanges()],
  windowEvents: [500, () => hub.sendClosedWindows()],
  machineEvents: [1000, () => hub.sendMachineChanges()],
  endedSessions: [1000, () => hub.closeEndedSessions()],
});

async function listen(app, host, port) {
  try {
    await app.listen({ host, port, backlog: 4096 });
  } catch (error) {
    const cause = LISTEN_FAULTS[error.code] ?? error.message;
    throw invalidInput(`Cannot listen on ${host}:${port}: ${cause}`);
  }
  return `http://${host.includes(':') ? `[${host}]` : host}:${app.server.address().port}`;
}

/**
 * Runs the whole service on an open store, and returns `{url, app, runJobs, stop}` with the
 * services. Without `timers`, background work happens only in `runJobs()`.
 */
export async function startService(store, options) {
  const { log, host = '127.0.0.1', port = 0, webDir = DEFAULT_WEB_DIR, timers = true } = options;
  const engine = new Engine(store);
  const hub = new EventHub(store, await store.service());
  const services = { store, log, engine, hub };
  const jobs = Object.entries(schedule(services)).map(([name, [everyMs, work]]) => ({
    everyMs,
    job: new Job(name, work, log),
  }));
  const { job: alertEvents } = jobs.find(({ job }) => job.name === 'alertEvents');
  const onAnnouncement = () => alertEvents.run();
  store.on('announced', onAnnouncement);

  const app = await buildApp(services, { webDir });
  // Listening comes first, so that a second start on a busy port is not taken for a restart.
  const url = await listen(app, host, port);
  let presence;

  async function stop() {
    await app.close();
    store.off('announced', onAnnouncement);
    await Promise.all(jobs.map(({ job }) => job.stop()));
    await engine.stop().catch((err) => log.warn({ err }, 'could not record the time of stopping'));
    await presence?.leave();
  }

  try {
    presence = await store.backend.joinServers(onAnnouncement);
    await engine.start(presence);
  } catch (error) {
    app.server.closeAllConnections();
    await Promise.all([app.close(), presence?.leave()]);
    throw error;
  }
  if (timers) for (const { job, everyMs } of jobs) job.every(everyMs);

  async function runJobs() {
    for (const { job } of jobs) await job.run();
  }
  return { ...services, url, app, runJobs, stop };
}
