// Copies SQLite's write-ahead log into the main file when asked, on a connection of its own.
import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

const file = new Database(workerData, { fileMustExist: true });
file.pragma('fullfsync = ON');
file.pragma('synchronous = FULL');

parentPort.on('message', (message) => {
  if (message === 'checkpoint')
    return parentPort.postMessage(file.pragma('wal_checkpoint(PASSIVE)'));
  file.close();
  parentPort.close();
});
