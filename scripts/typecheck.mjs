// Checks the source of every workspace, and of the server's benchmark.
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { installIfNeeded } from './lib/install.mjs';
import { ROOT, run } from './lib/run.mjs';

installIfNeeded();
for (const group of ['packages', 'apps', 'bench']) {
  for (const name of readdirSync(join(ROOT, group)).filter((entry) =>
    existsSync(join(ROOT, group, entry, 'tsconfig.json'))
  )) {
    console.log(`${group}/${name}`);
    run(process.execPath, ['node_modules/typescript/bin/tsc', '-p', join(group, name)]);
  }
}
