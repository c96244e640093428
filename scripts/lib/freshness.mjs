import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT } from './run.mjs';

const NOT_SOURCE = /^(\..*|node_modules|dist|generated|android|ios|test|__tests__|expo-env\.d\.ts|.*\.spec\.tsx?)$/;
const STAMP = '.built-from';

/** The source files in a folder, at any depth. */
export function filesIn(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => (entry.isDirectory() ? filesIn(join(folder, entry.name)) : join(folder, entry.name)))
    .sort();
}

function digestOf(sources) {
  const hash = createHash('sha256').update(readFileSync(join(ROOT, 'package-lock.json')));
  for (const file of sources.flatMap((folder) => filesIn(join(ROOT, folder)))) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Runs `build` unless `output` was made from these very sources. The stamp is written last. */
export async function buildIfStale(output, sources, build) {
  const [stamp, digest] = [join(output, STAMP), digestOf(sources)];
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await build();
  writeFileSync(stamp, digest);
}
