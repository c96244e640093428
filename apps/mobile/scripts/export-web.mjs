import { createHash } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { appFolder, expo, resolve } from './expo.mjs';

const out = join(appFolder, 'dist');
expo(['export', '--platform', 'web', '--output-dir', 'dist']);
// The barcode reader would otherwise fetch this from a CDN.
const reader = createRequire(resolve('barcode-detector'));
copyFileSync(reader.resolve('zxing-wasm/reader/zxing_reader.wasm'), join(out, 'zxing_reader.wasm'));

const names = readdirSync(out, { recursive: true })
  .filter((name) => statSync(join(out, name)).isFile() && name !== 'metadata.json')
  .sort();
const id = names.reduce((hash, name) => hash.update(readFileSync(join(out, name))), createHash('sha256')).digest('hex');
const files = names.map((name) => `/app/${name.replaceAll('\\', '/')}`);
const worker = readFileSync(join(appFolder, 'scripts/service-worker.js'), 'utf8');
writeFileSync(join(out, 'sw.js'), `const BUILD = ${JSON.stringify({ id, files })};\n${worker}`);
