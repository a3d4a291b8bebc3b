import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Client } from './client.js';
import { runVmm, startVmm } from './commandLine.js';
import { scratchDatabase } from './database.js';

/** Someone at the real command line, with a database that ends with the test `t`. */
export async function startOperator(t) {
  const { location, folder, drop } = await scratchDatabase();
  const servers = [];
  t.after(() => Promise.all(servers.map((server) => server.stop())).then(drop));
  const tryVmm = (words, options) => runVmm(location, words.split(' '), options);
  const succeed = async (words, options) => {
    const { code, stdout, stderr } = await tryVmm(words, options);
    assert.equal(code, 0, stderr);
    return { stdout: stdout.trim(), stderr };
  };
  const vmm = async (words, options) => (await succeed(words, options)).stdout;
  const file = async (name, content) => {
    await writeFile(join(folder, name), content);
    return join(folder, name);
  };
  async function serve() {
    servers.push(await startVmm(location));
    const server = servers.at(-1);
    return { ...server, client: (token) => new Client(() => server.url, token) };
  }
  async function refuses(words, cause, options) {
    const { code, stdout, stderr } = await tryVmm(words, options);
    assert.deepEqual([code, stdout], [1, ''], words);
    assert.match(stderr, cause);
    assert.doesNotMatch(stderr, /^\s+at /m);
  }
  const list = async (what) => JSON.parse(await vmm(`${what} list --json`));
  return { location, folder, succeed, vmm, file, serve, refuses, list };
}
