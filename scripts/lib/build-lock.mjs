import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.mjs';

const readJson = (name) => JSON.parse(readFileSync(join(ROOT, name), 'utf8'));

/** Where Node finds `name` from the package at `from`: beside it, or in the nearest folder above. */
function locate(packages, from, name) {
  const path = `${from}${from && '/'}node_modules/${name}`;
  if (packages[path]) return path;
  return from ? locate(packages, from.replace(/\/?node_modules\/(@[^/]+\/)?[^/]+$/, ''), name) : undefined;
}

/** The places of these dependencies, and of all that they need in turn. */
function reach(packages, dependencies, needsOf) {
  const paths = new Set(Object.keys(dependencies).map((name) => locate(packages, '', name)));
  for (const path of paths) {
    for (const name of needsOf(packages[path])) paths.add(locate(packages, path, name) ?? path);
  }
  return paths;
}

const required = ({ dependencies = {}, peerDependencies = {}, peerDependenciesMeta = {} }) => [
  ...Object.keys(dependencies),
  ...Object.keys(peerDependencies).filter((name) => !peerDependenciesMeta[name]?.optional)
];
const wanted = (entry) => [...required(entry), ...Object.keys(entry.optionalDependencies ?? {})];

/** The server's part of the project's lock. Without `resolved`, each package comes from the installer's own registry. */
function packagesFor(dependencies) {
  const { packages } = readJson('package-lock.json');
  const essential = reach(packages, dependencies, required);
  const entryAt = (path) => ({
    ...packages[path],
    resolved: undefined,
    peer: undefined,
    optional: !essential.has(path) || undefined
  });
  return Object.fromEntries([...reach(packages, dependencies, wanted)].sort().map((path) => [path, entryAt(path)]));
}

/**
 * Makes `folder` a project in which `npm ci` installs the very versions that were tested. A shrinkwrap would not do:
 * npm ignores one in a package that it installs from a file.
 */
export function buildLock(folder = join(ROOT, 'dist')) {
  const { version, engines, dependencies, allowScripts, scarfSettings } = readJson('package.json');
  const name = 'oven-production-server';
  const project = { name, version, engines, dependencies };
  const files = {
    'package.json': { ...project, private: true, allowScripts, scarfSettings },
    'package-lock.json': { name, version, lockfileVersion: 3, packages: { '': project, ...packagesFor(dependencies) } }
  };
  mkdirSync(folder, { recursive: true });
  for (const [file, value] of Object.entries(files)) {
    writeFileSync(join(folder, file), `${JSON.stringify(value, null, 2)}\n`);
  }
}
