import { hash } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { build } from 'esbuild';
import { cutIcons } from './cut-icons.mjs';
import { appFolder, expo, resolve } from './expo.mjs';

const out = join(appFolder, 'dist');
process.env.CUT_ICONS = await cutIcons();
expo(['export', '--platform', 'web', '--output-dir', 'dist']);
// The barcode reader would otherwise fetch this from a CDN.
const reader = createRequire(resolve('barcode-detector'));
copyFileSync(reader.resolve('zxing-wasm/reader/zxing_reader.wasm'), join(out, 'zxing_reader.wasm'));

const files = readdirSync(out, { recursive: true })
  .filter((name) => statSync(join(out, name)).isFile() && name !== 'metadata.json')
  .sort()
  .map((name) => ({
    url: `/app/${name.replaceAll('\\', '/')}`,
    revision: hash('sha256', readFileSync(join(out, name))).slice(0, 16)
  }));
await build({
  entryPoints: [join(appFolder, 'scripts/service-worker.js')],
  outfile: join(out, 'sw.js'),
  bundle: true,
  minify: true,
  define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' }
});
