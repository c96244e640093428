import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { npm, ROOT } from './run.mjs';

const packagesIn = (lockfile) => JSON.parse(readFileSync(join(ROOT, lockfile), 'utf8')).packages;

/** npm notes what it installed once it has finished, so an install that was cut short counts as none. */
const NOTE = 'node_modules/.package-lock.json';

function matchesLockfile() {
  const installed = packagesIn(NOTE);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional, devOptional }]) =>
      !path.includes('node_modules/') ||
      (installed[path] ? installed[path].version === version : optional || devOptional)
  );
}

export function installIfNeeded() {
  const fresh = !existsSync(join(ROOT, NOTE));
  if (!fresh && matchesLockfile()) return;
  console.log('Installing dependencies. The first time takes a few minutes.');
  npm(...(fresh ? ['ci'] : ['install', '--no-save']), '--include=dev', '--no-audit', '--no-fund');
}
