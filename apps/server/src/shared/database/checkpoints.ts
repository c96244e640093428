import { Worker } from 'node:worker_threads';
import { sql } from 'kysely';
import type { Log } from '../log';
import type { Engine } from './engine';
import { sqliteFileIn } from './sqlite';
import { checkpointWorkerFile } from './worker-file';

/** If writes never pause, the log never starts afresh. At this length the writer copies the last few pages itself. */
const MOST_PAGES = 4_000;

/**
 * SQLite copies its log into the database at the end of some commit, and everyone would wait for that. This has a
 * thread do it first. It gives a function that ends the thread.
 */
export async function checkpointInBackground({ writer }: Engine, dataDir: string, log: Log) {
  await sql.raw(`pragma wal_autocheckpoint = ${MOST_PAGES}`).execute(writer);
  const worker = new Worker(checkpointWorkerFile(), { workerData: sqliteFileIn(dataDir) });
  const ended = new Promise((resolve) => worker.once('exit', resolve));
  worker.on('error', (err) => log.warn({ err }, 'checkpoints are left to the writer'));
  return async () => {
    worker.postMessage('end');
    await ended;
  };
}
