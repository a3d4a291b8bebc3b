import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const VMM = fileURLToPath(new URL('../../bin/vmm.js', import.meta.url));

const environment = (location, env) => ({ ...process.env, VMM_DATABASE: location, ...env });

/** Runs `vmm` to its end: `{code, stdout, stderr}`. */
export const runVmm = (location, args, { input = '', env } = {}) =>
  new Promise((resolve) => {
    const options = { env: environment(location, env), maxBuffer: 2 ** 28 };
    const child = execFile(process.execPath, [VMM, ...args], options, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
    // A command that refuses its arguments exits without reading.
    child.stdin.on('error', () => {}).end(input);
  });

/** Starts a serving command: `{url, pid, stdout, stderr, stop(signal)}`, once it listens. */
export async function startVmm(location, args = ['serve', '--port', '0'], { env } = {}) {
  const child = spawn(process.execPath, [VMM, ...args], { env: environment(location, env) });
  const exit = once(child, 'close');
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exit.then(([code]) => code);
  };
  const server = { pid: child.pid, stdout: '', stderr: '', stop };
  child.stderr.on('data', (text) => (server.stderr += text));
  server.url = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      server.stdout += `${line}\n`;
      if (line.startsWith('Listening on ')) resolve(line.slice('Listening on '.length));
    });
    exit.then(() => reject(new Error(`vmm exited before it listened:\n${server.stderr}`)));
  });
  return server;
}
