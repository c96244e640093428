// npm runs this when it packs the project, when it installs it from a git URL, and after any install in a checkout.
// Only the first two need a build. In the second, npm is working for another project.
import { realpathSync } from 'node:fs';
import { buildLock } from './lib/build-lock.mjs';
import { ROOT } from './lib/run.mjs';

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
if (command === 'pack' || realpathSync(project) !== realpathSync(ROOT)) {
  await import('./build.mjs');
  buildLock();
}
