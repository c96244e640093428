// The detector takes a tenth of a second, for which every other request would wait on the server's own thread.
import { parentPort, workerData } from 'node:worker_threads';
import { chardet } from 'jschardet';

export interface EncodingJob {
  sample: Uint8Array;
  /** By the detector's names for them. */
  candidates: string[];
}

const { sample, candidates } = workerData as EncodingJob;
const options = { includeEncodings: candidates, compatNames: false, maxBytes: sample.length };
parentPort?.postMessage(chardet.detect(sample, options).encoding ?? '');
