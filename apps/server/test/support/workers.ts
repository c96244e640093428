// Stands in for the modules that name a worker's file. A worker runs outside Jest, so its TypeScript is bundled on first use.
import { renameSync } from 'node:fs';
import { basename, join } from 'node:path';
import { buildSync } from 'esbuild';
import { dependencies } from '../../../../package.json';

const external = Object.keys(dependencies);
const fresh = new Set();

function bundled(source) {
  const built = join(__dirname, '../../../../.cache', `${basename(source, '.ts')}.mjs`);
  if (fresh.has(source)) return built;
  // Renamed into place, because test files run side by side.
  const outfile = `${built}.${process.pid}`;
  const entryPoints = [join(__dirname, '../../src', source)];
  buildSync({ entryPoints, outfile, bundle: true, platform: 'node', format: 'esm', external });
  renameSync(outfile, built);
  fresh.add(source);
  return built;
}

export const workerFile = () => bundled('documents/render/pdf.worker.ts');
export const pictureWorkerFile = () => bundled('shared/files/picture.worker.ts');
export const encodingWorkerFile = () => bundled('spreadsheet/encoding.worker.ts');
export const workbookWorkerFile = () => bundled('spreadsheet/workbook.worker.ts');
export const checkpointWorkerFile = () => bundled('shared/database/checkpoint.worker.ts');
