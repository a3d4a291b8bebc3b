import { readFleetFile } from '../fleet/fleetFile.js';
import { machinesOf } from '../fleet/importPlan.js';
import { tellIgnored } from './importing.js';
import { count, print, progress, tell } from './output.js';

async function replay(recording, { fleet, until, notifications }) {
  const { replayRecording } = await import('../replay/recording.js');
  const machines = machinesOf(await readFleetFile(fleet, tellIgnored));
  const onProgress = progress('Reports');
  const result = await replayRecording(machines, recording, { until, onProgress, onNotice: tell });
  for (const line of notifications ? result.notifications : result.alerts) {
    print(JSON.stringify(line));
  }
  tell(`${count(result.reports, 'report')} raised ${count(result.alerts.length, 'alert')}.`);
}

export default function replayCommand(program) {
  program
    .command('replay')
    .description('print the alerts that a recording would have raised; stores nothing')
    .argument('<reports>', 'JSON Lines of reports in time order, or - for standard input')
    .requiredOption('--fleet <file>', 'the machines, as for "machines import"')
    .option('--until <time>', 'run the clock to this ISO 8601 time instead of the last report')
    .option('--notifications', 'print what a connected phone showed, in place of the alerts')
    .action(replay);
}
