// Copies SQLite's write-ahead log into the database, in a thread of its own.
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const LOOK_EVERY_MS = 50;
/** Each copy waits for the disk twice, so a few pages are not worth one. */
const FEWEST_PAGES = 400;

const connection = new Sqlite(String(workerData), { fileMustExist: true });
connection.pragma('synchronous = FULL');
const countPages = connection.prepare<[], { log: number; checkpointed: number }>('pragma wal_checkpoint(NOOP)');

const timer = setInterval(() => {
  try {
    const pages = countPages.get();
    if (pages && pages.log >= FEWEST_PAGES && pages.checkpointed < pages.log) {
      connection.pragma('wal_checkpoint(PASSIVE)');
    }
  } catch (error) {
    // The log keeps every page that was not copied, as on a full disk, and the next look tries again.
    if (!(error instanceof Sqlite.SqliteError)) throw error;
  }
}, LOOK_EVERY_MS);

parentPort?.once('message', () => {
  clearInterval(timer);
  connection.close();
});
