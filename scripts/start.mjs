// Installs and builds whatever is missing, then becomes the server, so that signals reach it.
import { fileURLToPath } from 'node:url';
import { run } from './lib/run.mjs';

// In a process of its own, so that the server does not carry the build tools in memory.
run(process.execPath, [fileURLToPath(new URL('build.mjs', import.meta.url))]);
await import('../dist/server/main.js');
