import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { ROOT, run } from '../lib/run.mjs';

const PACKAGES = {
  mysqld: 'mysql-server=9',
  'valkey-server': 'valkey-server=9',
  weed: 'seaweedfs=4.18',
  caddy: 'caddy=2'
};

/** Gives the folder that holds the programs, installing them from conda-forge the first time. */
export function installServices() {
  const prefix = resolve(ROOT, process.env.SERVICES_DIR || '.cache/services');
  const bin = join(prefix, 'bin');
  if (Object.keys(PACKAGES).every((program) => existsSync(join(bin, program)))) return bin;

  if (spawnSync('micromamba', ['--version']).error) {
    console.error(
      'These tests install MySQL, Valkey, SeaweedFS and Caddy with micromamba, which is not on the PATH.\n' +
        `Install micromamba, or set SERVICES_DIR to a folder whose bin/ holds ${Object.keys(PACKAGES).join(', ')}.`
    );
    process.exit(1);
  }
  console.log(`Installing MySQL, Valkey, SeaweedFS and Caddy in ${prefix}.`);
  const verb = existsSync(join(prefix, 'conda-meta')) ? 'install' : 'create';
  const from = ['--override-channels', '--channel', 'conda-forge'];
  run('micromamba', [verb, '--yes', '--quiet', '--prefix', prefix, ...from, ...Object.values(PACKAGES)]);
  return bin;
}
