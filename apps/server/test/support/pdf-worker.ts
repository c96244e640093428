import { renameSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

const built = join(__dirname, '../../../../.cache/pdf.worker.mjs');
let fresh = false;

/** Stands in for `documents/worker-file.ts`. The process runs outside Jest, so its TypeScript is bundled on first use. */
export function workerFile() {
  if (fresh) return built;
  // Renamed into place, because test files run side by side.
  const outfile = `${built}.${process.pid}`;
  const entryPoints = [join(__dirname, '../../src/documents/render/pdf.worker.ts')];
  buildSync({ entryPoints, outfile, bundle: true, platform: 'node', format: 'esm', packages: 'external' });
  renameSync(outfile, built);
  fresh = true;
  return built;
}
