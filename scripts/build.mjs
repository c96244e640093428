// Builds what is out of date: `server`, `web`, or with no argument both.
import { buildServer } from './lib/build-server.mjs';
import { buildWeb } from './lib/build-web.mjs';
import { installIfNeeded } from './lib/install.mjs';

const BUILDS = { server: buildServer, web: buildWeb };
const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(BUILDS);
if (!names.every((name) => Object.hasOwn(BUILDS, name))) {
  console.error('Usage: node scripts/build.mjs [server] [web]');
  process.exit(1);
}

installIfNeeded();
for (const name of names) await BUILDS[name]();
