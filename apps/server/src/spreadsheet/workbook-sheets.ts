import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { LIMITS, refuse } from '@ovens/domain';
import { megabytes } from '../common/refusal.filter';
import type { Sheet } from './sheet';
import { workbookWorkerFile } from './workbook-file';
import type { WorkbookJob, WorkbookReply } from './workbook.worker';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const HEAP_MB = 256;
const DEADLINE_MS = 60_000;

export const isWorkbook = (file: Buffer) => file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);

async function readInThread(job: WorkbookJob): Promise<WorkbookReply> {
  const resourceLimits = { maxOldGenerationSizeMb: HEAP_MB };
  const worker = new Worker(workbookWorkerFile(), { workerData: job, resourceLimits });
  try {
    const [reply] = await once(worker, 'message', { signal: AbortSignal.timeout(DEADLINE_MS) });
    return reply as WorkbookReply;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR') return 'too_large';
    throw error;
  } finally {
    await worker.terminate();
  }
}

/** The sheets of an .xlsx that are not hidden. */
export async function workbookSheets(file: Buffer): Promise<Sheet[]> {
  const { workbookBytes: mostBytes, importColumns: mostColumns, importRows } = LIMITS;
  // There is room for title rows, and for the header to be repeated on every printed page.
  const mostLines = 2 * importRows;
  const reply = await readInThread({ file, mostBytes, mostColumns, mostLines });
  if (reply === 'too_large') throw refuse('workbook_too_large', { max: megabytes(mostBytes) });
  if (reply === 'too_wide') throw refuse('csv_too_wide', { max: mostColumns });
  if (reply === 'unreadable') throw refuse('workbook_unreadable');
  return reply.map(({ name, lines }) => ({
    name,
    *lines() {
      yield* lines;
      if (lines.length === mostLines) throw refuse('csv_too_many_rows', { max: importRows });
    }
  }));
}
