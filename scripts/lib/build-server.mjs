import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { buildIfStale, filesIn } from './freshness.mjs';
import { ROOT } from './run.mjs';

const SERVER = join(ROOT, 'apps/server');
const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/** Jest runs the same source as CommonJS, so it may use these two. */
const BANNER = `import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);
const __dirname = import.meta.dirname;`;

/** Nest finds a constructor's arguments by decorator metadata, which SWC writes and esbuild does not. */
async function decorators() {
  const { transformFile } = await import('@swc/core');
  const options = { ...readJson(join(SERVER, 'swc.json')), swcrc: false, sourceMaps: 'inline' };
  return {
    name: 'decorators',
    setup: (build) =>
      build.onLoad({ filter: /apps[\\/]server[\\/].+\.ts$/ }, async ({ path }) => ({
        contents: (await transformFile(path, options)).code
      }))
  };
}

/** Bundles entry points with the workspace packages. The root's dependencies stay outside, to be installed. */
export async function bundle(entries, outdir) {
  const { build } = await import('esbuild');
  rmSync(outdir, { recursive: true, force: true });
  await build({
    entryPoints: Object.fromEntries(entries.map((entry) => [basename(entry, '.ts'), entry])),
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    sourcesContent: false,
    external: Object.keys(readJson(join(ROOT, 'package.json')).dependencies),
    banner: { js: BANNER },
    plugins: [await decorators()],
    logLevel: 'warning'
  });
  writeFileSync(join(outdir, 'package.json'), '{ "type": "module" }\n');
}

/** `main.js`, and beside it one file for each `*.worker.ts`. */
export function buildServer(output = join(ROOT, 'dist/server')) {
  return buildIfStale(output, ['apps/server', 'packages/domain', 'scripts/lib'], () => {
    console.log('Building the server.');
    const workers = filesIn(join(SERVER, 'src')).filter((file) => file.endsWith('.worker.ts'));
    return bundle([join(SERVER, 'src/main.ts'), ...workers], output);
  });
}
