// Runs a command on the data. Unlike `start.mjs`, it does not wait for the web app to be built.
import { fileURLToPath } from 'node:url';
import { run } from './lib/run.mjs';

run(process.execPath, [fileURLToPath(new URL('build.mjs', import.meta.url)), 'server']);
await import('../dist/server/main.js');
