// Checks the source of every workspace.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { installIfNeeded } from './lib/install.mjs';
import { ROOT, run } from './lib/run.mjs';

installIfNeeded();
for (const group of ['packages', 'apps']) {
  for (const name of readdirSync(join(ROOT, group)).filter((entry) => !entry.startsWith('.'))) {
    console.log(`${group}/${name}`);
    run(process.execPath, ['node_modules/typescript/bin/tsc', '-p', join(group, name)]);
  }
}
