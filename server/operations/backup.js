import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { open, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { invalidInput } from '../errors.js';
import { epochForCopy } from '../storage/cursor.js';

const PAGES_A_STEP = 2000;
// SQLite would apply what another database left in these to a new file of the same name.
const SIDE_FILES = ['-wal', '-journal'];

const createPrivateFile = (path) => writeFile(path, '', { flag: 'wx', mode: 0o600 });

async function flush(path) {
  const file = await open(path);
  await file.sync().finally(() => file.close());
}

async function withFile(path, work) {
  const file = new Database(path, { fileMustExist: true });
  try {
    return await work(file);
  } finally {
    file.close();
  }
}

function copyPages(source, target, onProgress) {
  // One read transaction for the whole copy. Without it, every write would start the copy again.
  source.exec('begin');
  if (!source.prepare("select 1 from sqlite_schema where name = 'service'").get()) {
    throw invalidInput('it is not a vmm database');
  }
  const progress = ({ totalPages, remainingPages }) => {
    onProgress(totalPages - remainingPages, totalPages);
    return PAGES_A_STEP;
  };
  return source.backup(target, { progress });
}

function sealCopy(copy) {
  copy.pragma('journal_mode = DELETE');
  if (copy.pragma('quick_check(1)', { simple: true }) !== 'ok') throw invalidInput('it is damaged');
  copy.prepare('update service set epoch = ?').run(epochForCopy());
}

/**
 * Copies a SQLite database, also one that is being written, to a new file that appears only once
 * it is whole and checked. The source is not migrated, so any version can copy any other's.
 */
export async function copyDatabase(from, to, onProgress = () => {}) {
  const inTheWay = ['', ...SIDE_FILES].map((suffix) => to + suffix).find(existsSync);
  if (inTheWay) throw invalidInput(`${inTheWay} exists, and is never overwritten. Move it away.`);
  await Promise.all([stat(from), stat(dirname(to))]);

  const partial = `${to}.partial-${randomBytes(4).toString('hex')}`;
  await createPrivateFile(partial);
  try {
    await withFile(from, (source) => copyPages(source, partial, onProgress));
    await withFile(partial, sealCopy);
    await flush(partial);
    // Claims the name first, since a rename would replace a file that has appeared meanwhile.
    await createPrivateFile(to);
    await rename(partial, to);
    if (process.platform !== 'win32') await flush(dirname(to));
  } catch (error) {
    throw invalidInput(`Cannot copy ${from} to ${to}: ${error.message}`);
  } finally {
    for (const suffix of ['', '-shm', ...SIDE_FILES]) await rm(partial + suffix, { force: true });
  }
}
