// Builds the web app of the first release, for the browser test of the upgrade. It is built once, from the git history
// and with its own lockfile, and only the result is kept.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT, run } from './lib/run.mjs';

const RELEASE = { version: '1.0.0', commit: '3dbab71' };

const output = join(ROOT, '.cache/releases', RELEASE.version);
if (existsSync(output)) process.exit(0);
console.log(`Building the web app of ${RELEASE.version}. This happens once, and needs the git history.`);
// Inside this repository, the bundler would find today's packages before the release's own.
const cwd = mkdtempSync(join(tmpdir(), 'ovens-release-'));
process.on('exit', () => rmSync(cwd, { recursive: true, force: true }));
execFileSync('git', ['archive', '--output', join(cwd, 'source.tar'), RELEASE.commit], { cwd: ROOT, stdio: 'inherit' });
run('tar', ['-xf', 'source.tar'], { cwd });

// The app needs none of the server's packages, and nothing that has to be compiled.
const install = [
  'ci',
  '-w',
  '@ovens/mobile',
  '--omit=dev',
  '--ignore-scripts',
  '--prefer-offline',
  '--no-audit',
  '--no-fund'
];
const options = { cwd, shell: process.platform === 'win32' };
run('npm', install, options);
run('npm', ['run', 'export:web', '-w', '@ovens/mobile'], options);
cpSync(join(cwd, 'apps/mobile/dist'), `${output}.partial`, { recursive: true });
renameSync(`${output}.partial`, output);
