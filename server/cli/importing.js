import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Option } from 'commander';
import { isMissingFile, withDatabase } from './options.js';
import { count, few, tell } from './output.js';

// What the two import commands share.

export const dryRunOption = () =>
  new Option('--dry-run', 'say what would change, and change nothing');

/** Runs `action(database)`. A dry run leaves no new database behind. */
export async function runImport(command, action) {
  const { dryRun, database } = command.optsWithGlobals();
  if (!dryRun || !isMissingFile(database)) return withDatabase(action, { creates: true })(command);
  const folder = await mkdtemp(join(tmpdir(), 'vmm-dry-run-'));
  const inScratch = withDatabase(action, { creates: true, location: join(folder, 'empty.db') });
  await inScratch(command).finally(() => rm(folder, { recursive: true }));
}

export const tellIgnored = (headers) =>
  tell(`Ignored ${count(headers.length, 'column')}: ${headers.join(', ')}.`);

/** Says a heading such as "Moved 2 machines:" and its lines, if there are any. */
export function tellList(verb, noun, lines) {
  if (lines.length === 0) return;
  tell([`${verb} ${count(lines.length, noun)}:`, ...lines].join('\n  '));
}

export function tellCounts({ added, updated, unchanged }, { dryRun }) {
  const counts = `${added} added, ${updated} updated, ${unchanged} unchanged.`;
  tell(dryRun ? `Dry run, so nothing was changed. It would be: ${counts}` : counts);
}

export function tellUnwatched(machineIds) {
  if (machineIds.length === 0) return;
  tell(
    `Nobody watches ${count(machineIds.length, 'machine')}: ${few(machineIds)}. ` +
      '"vmm machines list --unwatched" lists such machines, and "vmm access grant" gives access.',
  );
}

/** Adds to a failure whether the import stands, which says whether its secrets must be kept. */
export function explainOutcome(error) {
  const outcome = error.mayBeAccepted
    ? 'The import may have taken effect, so keep what it printed. Running it again finishes it.'
    : 'Nothing was imported.';
  throw new Error(`${outcome}\n${error.message}`, { cause: error });
}
