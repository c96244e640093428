import { cpSync, readdirSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { buildIfStale } from './freshness.mjs';
import { npm, ROOT } from './run.mjs';

const COMPRESSIBLE = /\.(js|css|json|svg|ttf|wasm)$/;
/** The highest setting takes twice as long, for one percent. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } };

async function compress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
}

/** The app's web build, with compressed copies that the server sends as they are. */
export function buildWeb() {
  const output = join(ROOT, 'dist/web');
  return buildIfStale(output, ['apps/mobile', 'packages/domain', 'packages/sync'], async () => {
    console.log('Building the web app. This takes about a minute.');
    npm('run', 'export:web', '-w', '@ovens/mobile');
    rmSync(output, { recursive: true, force: true });
    cpSync(join(ROOT, 'apps/mobile/dist'), output, { recursive: true });
    const files = readdirSync(output, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
    await Promise.all(
      files
        .filter(({ name }) => COMPRESSIBLE.test(name))
        .map(({ parentPath, name }) => compress(join(parentPath, name)))
    );
  });
}
