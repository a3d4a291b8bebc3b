// The far end of a SideConnection.
import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';
import { statementsOf } from './statements.js';

const file = new Database(workerData, { fileMustExist: true });
file.pragma('fullfsync = ON');
file.pragma('synchronous = FULL');
const statements = statementsOf(file);

parentPort.on('message', (request) => {
  if (request === 'close') {
    file.close();
    return parentPort.close();
  }
  try {
    parentPort.postMessage({ rows: statements.memo(request.sql).all(request.parameters) });
  } catch ({ message, code }) {
    parentPort.postMessage({ fault: { message, code } });
  }
});
