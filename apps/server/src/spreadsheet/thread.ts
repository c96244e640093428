import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const HEAP_MB = 256;
const DEADLINE_MS = 60_000;

/** A worker's one reply, or `too_large` if it runs out of memory or time. */
export async function askThread<Reply>(file: URL, job: object): Promise<Reply | 'too_large'> {
  const worker = new Worker(file, { workerData: job, resourceLimits: { maxOldGenerationSizeMb: HEAP_MB } });
  try {
    const [reply] = await once(worker, 'message', { signal: AbortSignal.timeout(DEADLINE_MS) });
    return reply as Reply;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR') return 'too_large';
    throw error;
  } finally {
    await worker.terminate();
  }
}
