import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** With this URL of a PostgreSQL server set, the suite makes its databases there. */
export const POSTGRES_URL = process.env.VMM_TEST_POSTGRES;

async function administer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database and a scratch folder: `{location, folder, drop}`. */
export async function scratchDatabase(postgresUrl = POSTGRES_URL) {
  const folder = await mkdtemp(join(tmpdir(), 'vmm-test-'));
  const removeFolder = () => rm(folder, { recursive: true, force: true });
  if (!postgresUrl) return { location: join(folder, 'test.db'), folder, drop: removeFolder };

  const name = `vmm_test_${randomBytes(6).toString('hex')}`;
  await administer(postgresUrl, `create database ${name}`);
  const drop = () =>
    Promise.all([administer(postgresUrl, `drop database ${name} with (force)`), removeFolder()]);
  return { location: new URL(`/${name}`, postgresUrl).href, folder, drop };
}
