// These scripts run before anything is installed, so they use only what Node.js has.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP = join(ROOT, 'app');

const STILL_WORKING_EVERY_MS = 15_000;

// npm hands its own flags down to scripts. Those of `npm install -g` or `npm pack --dry-run` must
// not steer the installs that a script makes in this checkout.
const OUTER_FLAGS =
  /^npm_config_(global|location|(local_)?prefix|dry_run|json|omit|package_lock|allow_scripts)$/i;

export const tell = (text) => process.stderr.write(`${text}\n`);

export const environmentWithout = (pattern) =>
  Object.fromEntries(Object.entries(process.env).filter(([name]) => !pattern.test(name)));

/** The command for the npm that started this script, which needs no shell on Windows. */
export function npm(...args) {
  const cli = process.env.npm_execpath;
  return cli?.endsWith('npm-cli.js') ? [process.execPath, cli, ...args] : ['npm', ...args];
}

export const node = (...args) => [process.execPath, ...args];

const start = ([program, ...args], options) =>
  spawn(program, args, { cwd: ROOT, env: environmentWithout(OUTER_FLAGS), ...options });

/** Runs a command with its output shown, and resolves with whether it succeeded. */
export async function succeeds(command, options) {
  const [code] = await once(start(command, { stdio: 'inherit', ...options }), 'close');
  return code === 0;
}

/** Runs a command with its output hidden: `{ok, output}`. */
export async function capture(command, options) {
  const child = start(command, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const [code] = await once(child, 'close');
  return { ok: code === 0, output };
}

/** Returns a function that gives the time since this call, as text. */
export function stopwatch() {
  const startedAt = performance.now();
  return () => `${Math.round((performance.now() - startedAt) / 1000)} s`;
}

/** A slow step. It shows that it is alive, and its own output only if it fails. */
export async function step(title, command, options) {
  const elapsed = stopwatch();
  tell(`${title}…`);
  const ticker = setInterval(() => tell(`${title}… ${elapsed()}`), STILL_WORKING_EVERY_MS);
  const { ok, output } = await capture(command, options).finally(() => clearInterval(ticker));
  if (!ok) throw new Error(`${output}\n${title} failed, for the reason above.`);
  tell(`${title}: done in ${elapsed()}`);
}

/** Runs a script's work, which may resolve with false to fail. Errors show without a stack. */
export async function main(work) {
  try {
    if ((await work(process.argv.slice(2))) === false) process.exitCode = 1;
  } catch (error) {
    tell(error.message);
    process.exitCode = 1;
  }
}
