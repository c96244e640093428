// Keeps a small factory made by this release, which the tests of every later release must open.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { bundle } from './lib/build-server.mjs';
import { ROOT } from './lib/run.mjs';

const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const fixtures = join(ROOT, 'apps/server/test/fixtures');
const folder = join(fixtures, 'releases', version);
if (existsSync(folder)) {
  console.error(`${folder} exists. The fixture of a released version never changes.`);
  process.exit(1);
}

await bundle([join(fixtures, 'make.ts')], join(ROOT, '.cache/fixture'));
await (await import('../.cache/fixture/make.js')).makeFixture(folder);
console.log(`Made ${folder}`);
