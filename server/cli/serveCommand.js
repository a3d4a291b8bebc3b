import { resolve } from 'node:path';
import { Option } from 'commander';
import { mailNotices, readMailSettings } from '../channels/mail/settings.js';
import { ntfyNotices, readNtfySettings } from '../channels/ntfy/settings.js';
import { VERSION } from '../version.js';
import { withChannelOptions } from './channelOptions.js';
import { tuneHeapForServing } from './heap.js';
import { metricsHostOption, metricsPortOption, trustProxyOption } from './operationOptions.js';
import { openChosenDatabase, portOption } from './options.js';
import { print, tell } from './output.js';
import { stopSignal } from './stopSignal.js';

// A request is told to retry rather than left waiting longer than this for a locked database.
const LOCK_WAIT_MS = 5000;

async function serve({ host, port, webDir: givenWebDir, logLevel, trustProxy }, command) {
  const { metricsHost, metricsPort } = command.opts();
  const metrics = metricsPort === undefined ? undefined : { host: metricsHost, port: metricsPort };
  const mail = readMailSettings(command.opts());
  const ntfy = readNtfySettings(command.opts());
  // Loaded here, so that the other commands start without the HTTP server's modules.
  const { createLog } = await import('../operations/log.js');
  const { startService } = await import('../service.js');
  const { DEFAULT_WEB_DIR, hasWebApp } = await import('../api/webApp.js');

  tuneHeapForServing();
  const webDir = resolve(givenWebDir ?? DEFAULT_WEB_DIR);
  const log = createLog(logLevel);
  const database = await openChosenDatabase(command, { creates: true, lockWaitMs: LOCK_WAIT_MS });
  try {
    const service = await startService(database, {
      host,
      port,
      webDir,
      log,
      mail,
      ntfy,
      trustProxy,
      metrics,
    });
    const stopping = stopSignal(log);
    const { url, metricsUrl } = service;
    log.info({ version: VERSION, database: database.dialect, url, metricsUrl }, 'started');
    if (!hasWebApp(webDir)) tell('The web app is not built, so only the API is served.');
    [mailNotices, ntfyNotices].flatMap((notices) => notices(command.opts())).forEach(tell);
    print(`Listening on ${url}`);
    await stopping;
    await service.stop();
    log.info('stopped');
  } finally {
    await database.close();
  }
}

export default function serveCommand(program) {
  withChannelOptions(program.command('serve'))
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
    .addOption(trustProxyOption())
    .addOption(metricsPortOption())
    .addOption(metricsHostOption())
    .action(serve);
}
