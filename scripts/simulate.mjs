// Runs many seeds of the sync simulation against the fake, or tells the story of one.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const seeds = process.argv[2] ?? '1-10000';
const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(seeds) ?? [];
if (!first || Number(last) < Number(first)) {
  console.error(`Give one seed or a range, such as 417 or 1-10000, not "${seeds}".`);
  process.exit(2);
}

const folder = mkdtempSync(join(tmpdir(), 'oven-simulation-'));
try {
  const outfile = join(folder, 'long-run.mjs');
  await build({
    entryPoints: [fileURLToPath(new URL('../packages/sync/test/simulation/long-run.ts', import.meta.url))],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm'
  });
  process.exitCode =
    spawnSync(process.execPath, ['--max-semi-space-size=64', outfile, seeds], { stdio: 'inherit' }).status ?? 1;
} finally {
  rmSync(folder, { recursive: true });
}
