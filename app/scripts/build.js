// Usage: build.js web|phones [FOLDER]. Needs no network, and neither Apple's nor Google's SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const APP = path.resolve(__dirname, '..');
// Hermes ships no bytecode compiler for Linux on Arm.
const HAS_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const TARGETS = {
  web: { folder: '../web', flags: ['--platform', 'web'] },
  phones: {
    folder: 'dist',
    flags: [
      '--platform',
      'android',
      '--platform',
      'ios',
      ...(HAS_COMPILER ? [] : ['--no-bytecode']),
    ],
  },
};

function fail(message) {
  console.error(message);
  process.exit(1);
}

/** The folder is replaced, so it must hold nothing but an earlier build. */
function isReplaceable(folder) {
  const names = fs.existsSync(folder) ? fs.readdirSync(folder) : [];
  return names.length === 0 || (names.includes('_expo') && names.includes('metadata.json'));
}

const [name, givenFolder] = process.argv.slice(2);
const target = TARGETS[name] ?? fail('Usage: build.js web|phones [FOLDER]');
const folder = givenFolder
  ? path.resolve(process.env.INIT_CWD ?? '.', givenFolder)
  : path.resolve(APP, target.folder);
if (!isReplaceable(folder)) fail(`${folder} holds other files. Give a new or empty folder.`);

// Expo exports only inside the project. Staging also keeps the last build when this one fails.
fs.mkdirSync(path.join(APP, '.expo'), { recursive: true });
const staging = fs.mkdtempSync(path.join(APP, '.expo', 'export-'));
try {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...target.flags, '--output-dir', staging],
    { cwd: APP, stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: 1, EXPO_NO_TELEMETRY: 1 } },
  );
  fs.rmSync(folder, { recursive: true, force: true });
  fs.cpSync(staging, folder, { recursive: true });
  console.log(`Built ${folder}`);
  if (name === 'phones' && !HAS_COMPILER) console.log('SKIPPED bytecode: no compiler runs here.');
} catch (error) {
  console.error(`The ${name} build failed: ${error.message}`);
  process.exitCode = 1;
} finally {
  fs.rmSync(staging, { recursive: true, force: true });
}
