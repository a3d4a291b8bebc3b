import { resolve } from 'node:path';
import { Option } from 'commander';
import { openDatabase, portOption } from './options.js';
import { print, tell } from './output.js';

// A request is told to retry rather than left waiting longer than this for a locked database.
const LOCK_WAIT_MS = 5000;

async function serve({ host, port, webDir: givenWebDir, logLevel }, command) {
  // Loaded here, so that the other commands start without the HTTP server's modules.
  const { pino } = await import('pino');
  const { startService } = await import('../service.js');
  const { DEFAULT_WEB_DIR, hasWebApp } = await import('../http/webApp.js');

  const webDir = resolve(givenWebDir ?? DEFAULT_WEB_DIR);
  const log = pino({ level: logLevel }, process.stderr);
  const store = await openDatabase(command, { creates: true, lockWaitMs: LOCK_WAIT_MS });
  try {
    const service = await startService(store, { host, port, webDir, log });
    const stopping = new Promise((stop) => process.once('SIGINT', stop).once('SIGTERM', stop));
    if (!hasWebApp(webDir)) tell('The web app is not built, so only the API is served.');
    print(`Listening on ${service.url}`);
    await stopping;
    await service.stop();
  } finally {
    await store.close();
  }
}

export default function serveCommand(program) {
  program
    .command('serve')
    .description('run the service: the API, detection and the web app')
    .addOption(
      new Option('--host <address>', 'the address to listen on')
        .env('VMM_HOST')
        .default('127.0.0.1'),
    )
    .addOption(portOption(8080).env('VMM_PORT'))
    .addOption(new Option('--web-dir <folder>', 'another build of the web app').env('VMM_WEB_DIR'))
    .addOption(
      new Option('--log-level <level>', 'the least important log lines to write')
        .choices(['debug', 'info', 'warn', 'error', 'silent'])
        .env('VMM_LOG_LEVEL')
        .default('info'),
    )
    .action(serve);
}
