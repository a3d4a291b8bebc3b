import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { tzOffset, tzScan } from '@date-fns/tz';
import { APP, ROOT } from '../../../scripts/run.js';

const FOLDERS = { 'linux x64': 'linux64-bin', 'darwin x64': 'osx-bin', 'darwin arm64': 'osx-bin' };
const FOLDER = FOLDERS[`${process.platform} ${process.arch}`];

/** False when the VM runs here, and otherwise why not: fit for a test's `skip` option. */
export const HERMES_MISSING = !FOLDER && `Hermes has no VM for ${process.platform} ${process.arch}`;

const ZONES = ['UTC', 'America/Chicago', 'Asia/Kolkata'];
const YEARS = { start: new Date('2026-01-01'), end: new Date('2029-01-01') };
const fromApp = createRequire(join(APP, 'package.json'));

/** For the VM's Intl: each zone's offsets as `[from, minutes]`, the latest first. */
const offsetsOf = (zone) => [
  ...tzScan(zone, YEARS)
    .map(({ date, offset }) => [date.getTime(), offset])
    .reverse(),
  [0, tzOffset(zone, YEARS.start)],
];

/** Metro and the app's own Babel preset, set to spell out the syntax that this older VM lacks. */
async function bundle(entry) {
  const metro = fromApp('metro');
  const { getDefaultConfig, mergeConfig } = fromApp('metro-config');
  const config = mergeConfig(await getDefaultConfig(APP), {
    watchFolders: [APP, join(ROOT, 'rules'), join(ROOT, 'memory'), dirname(entry)],
    resolver: {
      useWatchman: false,
      nodeModulesPaths: [join(APP, 'node_modules')],
      unstable_conditionNames: ['react-native'],
      // Only the server writes CSV, and its library needs Node.
      resolveRequest: (context, name, platform) =>
        name.startsWith('csv-')
          ? { type: 'empty' }
          : context.resolveRequest(context, name, platform),
    },
    transformer: { enableBabelRuntime: false },
    reporter: { update() {} },
    maxWorkers: 1,
  });
  const { code } = await metro.runBuild(config, { entry, platform: 'android', minify: false });
  return code;
}

/** Calls a module's default export with `input` in a real Hermes VM, and resolves with its result. */
export async function runInHermes(moduleUrl, input) {
  const offsets = Object.fromEntries(ZONES.map((zone) => [zone, offsetsOf(zone)]));
  const program = [
    `var ZONE_OFFSETS = ${JSON.stringify(offsets)};`,
    await readFile(new URL('hermesGlobals.js', import.meta.url), 'utf8'),
    await bundle(fileURLToPath(moduleUrl)),
    `__r(0).default(${JSON.stringify(input)}).then(
      (result) => print(JSON.stringify({ result })),
      (error) => print(JSON.stringify({ error: error.stack })));`,
  ];
  const folder = await mkdtemp(join(tmpdir(), 'vmm-hermes-'));
  try {
    await writeFile(join(folder, 'program.js'), program.join('\n'));
    const vm = join(APP, 'node_modules', 'hermes-engine-cli', FOLDER, 'hermes');
    const options = { cwd: folder, maxBuffer: Infinity };
    const { stdout } = await promisify(execFile)(vm, ['-O', '-w', 'program.js'], options);
    const { result, error } = JSON.parse(stdout || '{"error": "The program never finished"}');
    if (error) throw new Error(`In Hermes: ${error}`);
    return result;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
